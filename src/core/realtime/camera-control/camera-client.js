// Runs an operation on any camera of the shoot: directly on this device's own, and as a command on another.

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { AppError, logError } from '#core/foundation/common/app-error.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { selectIsHost } from '#core/peers/membership/membership-slice.js'
import { selectCameraStates } from '#core/shoot/session/camera-state.js'

import { cameraControlSlice, selectCameraReport } from './camera-control-slice.js'

// The timeout of a camera command. It exceeds the slowest operation: a change of format followed by the whole
// SEARCH_TIMEOUT_MS of camera-operations.js.
const COMMAND_TIMEOUT_MS = 6000

const REASONS_BY_CODE = {
  'camera/busy': 'recording',
  'camera/not-open': 'unavailable',
  'camera/unavailable': 'unavailable',
  'link/capability-missing': 'outdated',
  'link/command-unsupported': 'outdated',
  'link/command-timeout': 'noContact'
}

export const getRefusalReason = ({ code }) => REASONS_BY_CODE[code] ?? 'unsupported'

export function createCameraClient ({ store, logger, hub, runOperation }) {
  function sendCommand (deviceId, type, body) {
    if (!selectIsHost(store.getState()) || !hub.getPeer(deviceId)) {
      throw new AppError('link/command-timeout', `device ${deviceId} is not a connected camera of this host`)
    }
    return hub.sendCommand(deviceId, type, body, { timeoutMs: COMMAND_TIMEOUT_MS })
  }

  /** Settles as `runOperation` does, and stores the report. */
  async function requestOperation (deviceId, type, body = {}) {
    const isLocal = deviceId === selectLocalDevice(store.getState()).id
    const result = await (isLocal ? runOperation(type, body) : sendCommand(deviceId, type, body))
    if (!isSameJson(result.report, selectCameraReport(store.getState(), deviceId))) {
      store.dispatch(cameraControlSlice.actions.setReport({ deviceId, report: result.report }))
    }
    return result
  }

  function identifyCamera (deviceId) {
    const { slot = null, isLocal = false } =
      selectCameraStates(store.getState()).find((camera) => camera.deviceId === deviceId) ?? {}
    return { slot, isLocal }
  }

  return {
    identifyCamera,
    requestOperation,

    /** As `requestOperation`, but `attempt` shows what the camera could not do, and a refusal resolves with null. */
    async attemptOperation (attempt, deviceId, type, body) {
      try {
        const result = await requestOperation(deviceId, type, body)
        const { unmetKeys: keys } = result
        if (keys.length > 0) attempt.showNotice('camera-control/not-applied', { ...identifyCamera(deviceId), keys })
        return result
      } catch (error) {
        logError(logger, `${type} was refused`, error)
        attempt.showNotice('camera-control/refused', { ...identifyCamera(deviceId), reason: getRefusalReason(error) })
        return null
      }
    }
  }
}
