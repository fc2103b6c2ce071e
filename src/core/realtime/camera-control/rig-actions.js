// A host's changes to every camera at once. Each is refused during a take, because it would be visible in the video.

import { pickProperties } from '#core/foundation/common/objects.js'
import { computeShutterUs, isManualValue } from '#core/foundation/services/camera-settings.js'
import { selectIsHost } from '#core/peers/membership/membership-slice.js'
import { selectCameraStates } from '#core/shoot/session/camera-state.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'

import { cameraControlSlice, selectMatchStatus } from './camera-control-slice.js'

const MATCHED_KEYS = ['colour', 'iso', 'shutterMode', 'shutter', 'wbKelvin', 'tint']

/** A manual value is exact, while its metering can be rounded or a frame behind. */
function describeLook ({ settings, metering }) {
  const { wbKelvin, tint } = isManualValue(settings.wbKelvin) ? settings : metering
  const shutterUs = isManualValue(settings.iso) ? computeShutterUs(settings) : metering.shutterUs
  return { colour: settings.colour, shutterMode: settings.shutterMode, shutterUs, wbKelvin, tint }
}

export function createRigActions ({ store, notices, client }) {
  /** `{ deviceId, changes }` for each camera of the last match. */
  let undoEntries = []

  const getStatus = () => selectMatchStatus(store.getState())
  const setStatus = (matchStatus) => store.dispatch(cameraControlSlice.actions.updateCameraControl({ matchStatus }))
  const listDeviceIds = () => selectCameraStates(store.getState()).map(({ deviceId }) => deviceId)
  const adjustCamera = (attempt, { deviceId, changes = {}, manualKeys = [] }) =>
    client.attemptOperation(attempt, deviceId, 'camera-control/adjust', { changes, manualKeys })

  const defineAction = (runAction) => async (argument) => {
    if (!selectIsHost(store.getState()) || getStatus() === 'busy') return
    const attempt = notices.startAttempt('cameraControl')
    if (selectIsRolling(store.getState())) attempt.showNotice('camera/busy')
    else await runAction(attempt, argument)
  }

  async function readUndoEntry (attempt, deviceId) {
    const { settings } = (await client.attemptOperation(attempt, deviceId, 'camera-control/read'))?.report ?? {}
    return settings && { deviceId, changes: pickProperties(settings, MATCHED_KEYS) }
  }

  /** Resolves with whether every camera took the whole look. */
  async function applyLook (attempt, sourceDeviceId, targetDeviceIds) {
    const source = await adjustCamera(attempt, { deviceId: sourceDeviceId, manualKeys: ['iso', 'wbKelvin'] })
    if (!source) return false
    const look = describeLook(source.report)
    const keys = [look.wbKelvin === null && 'wbKelvin', look.shutterUs === null && 'shutter'].filter(Boolean)
    if (keys.length > 0) {
      attempt.showNotice('camera-control/not-metered', { ...client.identifyCamera(sourceDeviceId), keys })
    }
    const results = await Promise.all(targetDeviceIds.map((deviceId) =>
      client.attemptOperation(attempt, deviceId, 'camera-control/match', look)))
    return keys.length === 0 && [source, ...results].every((result) => result?.unmetKeys.length === 0)
  }

  async function matchCameras (attempt, sourceDeviceId) {
    const [previousStatus, deviceIds] = [getStatus(), listDeviceIds()]
    setStatus('busy')
    const entries = (await Promise.all(deviceIds.map((deviceId) => readUndoEntry(attempt, deviceId)))).filter(Boolean)
    const targetDeviceIds = entries.map(({ deviceId }) => deviceId).filter((deviceId) => deviceId !== sourceDeviceId)
    if (targetDeviceIds.length === entries.length) return setStatus(previousStatus)

    undoEntries = entries
    if (await applyLook(attempt, sourceDeviceId, targetDeviceIds) && entries.length === deviceIds.length) {
      attempt.showNotice('camera-control/matched', client.identifyCamera(sourceDeviceId))
    }
    // Roll or leaving the shoot resets the status.
    if (getStatus() === 'busy') setStatus('matched')
  }

  async function undoMatch (attempt) {
    if (getStatus() !== 'matched') return
    setStatus('busy')
    const entries = undoEntries.filter(({ deviceId }) => listDeviceIds().includes(deviceId))
    const results = await Promise.all(entries.map((entry) => adjustCamera(attempt, entry)))
    // A camera that did not answer can be tried again.
    undoEntries = entries.filter((_, index) => !results[index])
    if (getStatus() === 'busy') setStatus(undoEntries.length > 0 ? 'matched' : 'idle')
  }

  return {
    /** Gives every camera the white balance, shutter and colour of the one with this device id, and holds them. */
    matchCameras: defineAction(matchCameras),
    undoMatch: defineAction(undoMatch),
    /** Takes any of `orientation`, `resolution` and `colour`. */
    setRigFormat: defineAction((attempt, changes) =>
      Promise.all(listDeviceIds().map((deviceId) => adjustCamera(attempt, { deviceId, changes }))))
  }
}
