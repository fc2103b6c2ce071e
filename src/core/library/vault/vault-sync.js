// The `vault/sync` command. It carries a phone's vault status, and tells a peer which of the takes and recordings that
// they share are in the vault. A Lead applies the same step to its own recordings, without a message.
// It is not an optional capability of the protocol, because a phone that ignored it would keep plaintext.

import { selectAllRecordings } from '#core/capture/recordings/recordings-slice.js'
import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToEntities } from '#core/foundation/common/entity-changes.js'
import { PHONE_ROLES } from '#core/foundation/common/roles.js'
import {
  BOOLEAN_SCHEMA, defineArray, defineEnum, defineNullable, defineObject, defineString, SLOT_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { SLOTS } from '#core/foundation/common/slots.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { findCamera } from '#core/library/takes/take.js'
import { selectTakeById, selectTakeEntities } from '#core/library/takes/takes-slice.js'
import { createPeerRequestQueue } from '#core/library/transfers/peer-request-queue.js'
import { selectTransports } from '#core/library/transfers/transfers-slice.js'
import { selectIsHost, selectRole } from '#core/peers/membership/membership-slice.js'

import { listTakeEntries, selectUnconfirmedEntries } from './vault-receipts.js'
import { selectIsVaultEnabled, selectVault, vaultSlice } from './vault-slice.js'

const SYNC_TYPE = 'vault/sync'
// The maximum number of ids in one command. On Bluetooth, a longer command would delay Roll and Cut.
const MAX_ID_COUNT = 8
const BLOCKER_SCHEMA = defineEnum(['noScreenLock', 'noKey'])
const DEVICE_SCHEMA =
  defineObject({ slot: defineNullable(SLOT_SCHEMA), name: defineString(128), reason: BLOCKER_SCHEMA })
const STATUS_SCHEMA = defineObject({
  isEnabled: BOOLEAN_SCHEMA,
  blocker: defineNullable(BLOCKER_SCHEMA),
  shoot: defineNullable(defineObject({
    isEnabled: BOOLEAN_SCHEMA,
    takeId: defineNullable(UUID_SCHEMA),
    unprotectedDevices: defineArray(DEVICE_SCHEMA, SLOTS.length + 1)
  }))
})

export const VAULT_MESSAGE_TYPES = {
  [SYNC_TYPE]: {
    channel: 'control',
    senders: PHONE_ROLES,
    isCommand: true,
    schema: defineObject({ status: defineNullable(STATUS_SCHEMA), ids: defineArray(UUID_SCHEMA, MAX_ID_COUNT) })
  }
}

const selectHostedShoot = (state) => selectIsHost(state) ? selectVault(state).shoot : null

/** Null is what a peer assumes on each new connection, so a shoot without a vault sends nothing. */
const selectStatus = createSelector(
  [selectIsVaultEnabled, (state) => selectVault(state).blocker, selectHostedShoot],
  (isEnabled, blocker, shoot) =>
    isEnabled || blocker || shoot?.isEnabled || shoot?.takeId ? { isEnabled, blocker, shoot } : null
)

/** Returns the unsubscribe function. */
export function subscribeVaultSync ({ store, clock, logger, hub, collections, isTakeDeleted }) {
  const disposer = createDisposer()
  const requests = createPeerRequestQueue({ store, clock, logger, sendRequest })
  const getPeers = () => selectVault(store.getState()).peers
  const enqueueEntries = (entries) => new Set(entries.map(({ deviceId }) => deviceId)).forEach(requests.enqueueRequest)

  function setPeerStatus (deviceId, status) {
    if (status || getPeers()[deviceId]) {
      store.dispatch(vaultSlice.actions.updateVault({ peers: { ...getPeers(), [deviceId]: status } }))
    }
  }

  function handleTake (take, previousTake) {
    if (take || !previousTake.isInVault || listTakeEntries(previousTake).length === 0) return
    const clips = previousTake.clips.map(({ deviceId, id }) => ({ deviceId, id }))
    collections.deletedTake.saveEntity({ id: previousTake.id, clips })
  }

  /** Resolves to whether the change is stored. */
  async function addTakeToVault (deviceId, id) {
    if (findCamera(selectTakeById(store.getState(), id), deviceId)) return collections.take.addToVault(id)
    const isNew = await isTakeDeleted(id) && !selectVault(store.getState()).deletedTakes[id]
    return isNew ? collections.deletedTake.saveEntity({ id, clips: [] }) : collections.deletedTake.flushEntity(id)
  }

  /** A peer can add only a take in which it was a camera, and a recording of which it was the host. */
  async function addIdsToVault (deviceId, ids) {
    const recordings = selectAllRecordings(store.getState())
      .filter(({ id, take }) => take?.hostDeviceId === deviceId && (ids.includes(id) || ids.includes(take.id)))
    const storedFlags = await Promise.all([
      ...ids.map((id) => addTakeToVault(deviceId, id)),
      ...recordings.map(({ id }) => collections.recording.addToVault(id))
    ])
    if (!storedFlags.every(Boolean)) throw new AppError('storage/write-failed', 'isInVault was not stored')
  }

  async function sendRequest (deviceId, signal) {
    const state = store.getState()
    const entries =
      selectUnconfirmedEntries(state).filter((entry) => entry.deviceId === deviceId).slice(0, MAX_ID_COUNT)
    const ids = entries.map(({ id }) => id)
    if (deviceId === selectLocalDeviceId(state)) await addIdsToVault(deviceId, ids)
    else await hub.sendCommand(deviceId, SYNC_TYPE, { status: selectStatus(state), ids }, { signal })
    store.batchUpdates(() => {
      for (const { type, recordId, receipt } of entries) collections[type].addReceipt(recordId, receipt)
    })
  }

  disposer.add(
    requests.dispose,
    hub.onCommand(SYNC_TYPE, ({ peer: { deviceId }, body: { status, ids } }) => {
      setPeerStatus(deviceId, status)
      return addIdsToVault(deviceId, ids)
    }),
    hub.onPeerConnected(({ deviceId }) => {
      setPeerStatus(deviceId, null)
      if (selectStatus(store.getState())) requests.enqueueRequest(deviceId)
    }),
    subscribeToSelector(store, selectStatus, () =>
      Object.keys(selectTransports(store.getState())).forEach(requests.enqueueRequest)),
    subscribeToSelector(store, selectUnconfirmedEntries, enqueueEntries),
    subscribeToEntities(store, selectTakeEntities, handleTake),
    // The status of a peer that is out of range counts until this phone leaves the shoot.
    subscribeToSelector(store, selectRole, () => {
      for (const deviceId of Object.keys(getPeers())) if (!hub.getPeer(deviceId)) setPeerStatus(deviceId, null)
    })
  )
  enqueueEntries(selectUnconfirmedEntries(store.getState()))
  return disposer.dispose
}
