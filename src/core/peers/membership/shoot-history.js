// What membership remembers across restarts: the last shoot, and each camera's slot and label.

import { selectDeviceById, selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { HOST_ROLES, PHONE_ROLES } from '#core/foundation/common/roles.js'
import {
  defineArray, defineDictionary, defineEnum, defineNullable, defineObject, SLOT_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { LEAD_SLOT } from '#core/foundation/common/slots.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { NAME_SCHEMA } from '#core/link/handshake/device-identity.js'

import { membershipSlice } from './membership-slice.js'

const RECORD_KEY = 'shoot-history'
const HOST_SCHEMA = defineObject({ deviceId: UUID_SCHEMA, name: NAME_SCHEMA, role: defineEnum(HOST_ROLES) })
const RECORD_FORMAT = {
  version: 2,
  migrations: {
    1: (history) => ({ ...history, lastShoot: history.lastShoot && { ...history.lastShoot, remoteIds: [] } })
  },
  schema: defineObject({
    lastShoot: defineNullable(defineObject({
      role: defineEnum(PHONE_ROLES),
      host: defineNullable(HOST_SCHEMA),
      cameraIds: defineArray(UUID_SCHEMA),
      remoteIds: defineArray(UUID_SCHEMA)
    })),
    slots: defineDictionary(SLOT_SCHEMA),
    labels: defineDictionary(NAME_SCHEMA)
  })
}

const pickHistory = ({ lastShoot, slots, labels }) => ({ lastShoot, slots, labels })

/** Loads the record, then saves it after each change. Resolves to the function that stops saving. */
export async function persistShootHistory ({ store, recordStore, notices }) {
  const emptyHistory = pickHistory(store.getState().membership)
  const storedHistory = await recordStore.loadRecord(RECORD_KEY, RECORD_FORMAT, emptyHistory)
  store.dispatch(membershipSlice.actions.updateMembership(storedHistory))

  return subscribeToSelector(store, (state) => state.membership, (membership, previousMembership) => {
    const history = pickHistory(membership)
    if (isSameJson(history, pickHistory(previousMembership))) return
    recordStore.saveRecord(RECORD_KEY, RECORD_FORMAT, history).catch(notices.reportError)
  })
}

/** Returns the members that a shoot starts with: a Lead itself, and the cameras whose slots it keeps. */
export function listInitialMembers (state, { role, cameraIds }) {
  const { slots, labels } = state.membership
  const createMember = ({ id, name }, fields) => ({ deviceId: id, name: labels[id] ?? name, ...fields })
  const lead = createMember(selectLocalDevice(state), { role, slot: LEAD_SLOT, connection: 'connected', isLocal: true })
  const cameras = cameraIds
    .map((deviceId) => selectDeviceById(state, deviceId))
    .filter((device) => device?.trusted && slots[device.id])
    .map((device) =>
      createMember(device, { role: 'camera', slot: slots[device.id], connection: 'connecting', isLocal: false }))
  return role === 'lead' ? [lead, ...cameras] : cameras
}
