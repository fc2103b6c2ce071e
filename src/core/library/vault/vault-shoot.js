// Puts a rolling take into the vault if the vault is on at its host or at any of its cameras, and finds the phones that
// could not protect such a take. The host derives this from its cameras' status, and members mirror the result.

import { selectAllRecordings, selectRecordingEntities } from '#core/capture/recordings/recordings-slice.js'
import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToEntities } from '#core/foundation/common/entity-changes.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'
import { selectHost, selectIsHost, selectRole } from '#core/peers/membership/membership-slice.js'

import { selectIsTakeInVault, selectVaultRecordings } from './vault-items.js'
import { PLAIN_SHOOT, selectIsNextTakeInVault, selectIsVaultEnabled, selectVault, vaultSlice } from './vault-slice.js'

// The polling interval of the screen lock's state, for which neither platform has a change event.
const CHECK_INTERVAL_MS = 5000

const selectIsCheckNeeded = (state) => selectVault(state).shoot.isEnabled && selectRole(state) !== 'remote'

function buildHostShoot ({ settings, blocker, peers }, cameras, localDevice, takeId) {
  const localStatus = { isEnabled: settings.isEnabled, blocker }
  const devices = [
    ...cameras.some(({ isLocal }) => isLocal) ? [] : [{ slot: null, name: localDevice.name, isLocal: true }], ...cameras
  ].map(({ deviceId, slot, name, isLocal }) => ({ slot, name, ...isLocal ? localStatus : peers[deviceId] }))
  const isEnabled = devices.some((device) => device.isEnabled)
  const unprotectedDevices = devices.filter((device) => isEnabled && device.blocker)
    .map(({ slot, name, blocker: reason }) => ({ slot, name, reason }))
  return { isEnabled, takeId, unprotectedDevices }
}

/** Returns the unsubscribe function. */
export function subscribeVaultShoot ({
  store, biometrics, clock, keyring, collections, selectCameras, selectRollingTake
}) {
  const disposer = createDisposer()
  const getVault = () => selectVault(store.getState())
  const selectRollingTakeId = (state) => selectRollingTake(state)?.id ?? null
  const selectVaultTakeId = (state) =>
    selectIsTakeInVault(state, selectRollingTakeId(state)) ? selectRollingTakeId(state) : null
  const selectHostShoot =
    createSelector([selectVault, selectCameras, selectLocalDevice, selectVaultTakeId], buildHostShoot)
  const selectShoot = (state) => selectIsHost(state)
    ? selectHostShoot(state)
    : selectVault(state).peers[selectHost(state)?.deviceId]?.shoot ?? PLAIN_SHOOT
  let cancelChecks = null

  function publishField (name, value) {
    if (!isSameJson(value, getVault()[name])) store.dispatch(vaultSlice.actions.updateVault({ [name]: value }))
  }

  /**
   * The id of the rolling take if it belongs in the vault, or null. A host waits for the take's record. A camera
   * ignores `shoot.isEnabled`, because it may have missed a Cut and still be recording an earlier take.
   */
  function selectJoiningTakeId (state) {
    const [takeId, { shoot }] = [selectRollingTakeId(state), selectVault(state)]
    const isJoining = selectIsHost(state)
      ? shoot.isEnabled && selectTakeById(state, takeId)
      : selectIsVaultEnabled(state) || shoot.takeId === takeId
    return isJoining ? takeId : null
  }

  function addTakeToVault (takeId) {
    if (takeId === null) return
    collections.take.addToVault(takeId)
    for (const { id, take } of selectAllRecordings(store.getState())) {
      if (take?.id === takeId) collections.recording.addToVault(id)
    }
  }

  /** A clip can still be open after its take has stopped, and its remaining frames must not stay in plaintext. */
  function addOpenClipsToVault (isEnabled) {
    for (const { id, take, status } of isEnabled ? selectAllRecordings(store.getState()) : []) {
      if (take && status === 'recording') collections.recording.addToVault(id)
    }
  }

  function handleRecording (recording, previousRecording) {
    if (previousRecording || !recording.take) return
    const state = store.getState()
    const isInVault = (recording.status === 'recording' && selectIsNextTakeInVault(state)) ||
      selectJoiningTakeId(state) === recording.take.id || selectIsTakeInVault(state, recording.take.id) ||
      selectVaultRecordings(state).some(({ take }) => take?.id === recording.take.id)
    if (isInVault) collections.recording.addToVault(recording.id)
  }

  /** Also makes this phone's key, so that a failure is known before Roll. */
  async function findBlocker () {
    await keyring.getEncryptionKey(getVault().settings.publicKey)
    return await biometrics.isEnrolled() ? null : 'noScreenLock'
  }

  const checkProtection = async () => publishField('blocker', await findBlocker().catch(() => 'noKey'))

  function updateChecks (isNeeded) {
    cancelChecks?.()
    if (!isNeeded) return publishField('blocker', null)
    checkProtection()
    const checkBetweenTakes = () => selectRollingTake(store.getState()) || checkProtection()
    cancelChecks = scheduleInterval(clock, checkBetweenTakes, CHECK_INTERVAL_MS)
  }

  disposer.add(
    () => cancelChecks?.(),
    subscribeToSelector(store, selectShoot, (shoot) => publishField('shoot', shoot)),
    subscribeToSelector(store, selectJoiningTakeId, addTakeToVault),
    subscribeToSelector(store, selectIsVaultEnabled, addOpenClipsToVault),
    subscribeToEntities(store, selectRecordingEntities, handleRecording),
    subscribeToSelector(store, selectIsCheckNeeded, updateChecks)
  )
  return disposer.dispose
}
