// Logs changes of the store. Only the fields that are listed here are read, and none of them is a name, id or code.

import { selectCamera, selectCameraSettings } from '#core/capture/camera/camera-slice.js'
import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'
import { selectDeviceStatus } from '#core/device/device-status/device-status-slice.js'
import { selectExport } from '#core/editing/export/export-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectNotices } from '#core/foundation/notices/notices-slice.js'
import { selectRole } from '#core/peers/membership/membership-slice.js'
import { selectRouteState } from '#core/peers/route/route-slice.js'
import { selectRollingTake } from '#core/shoot/session/session-selectors.js'

const listCodes = (problems) => problems.map(({ code }) => code).join(',') || null

/** `[message, selector, getFields]`. An entry is logged when the fields change. */
const TOPICS = [
  ['role', selectRole, (role) => ({ role })],
  ['route', selectRouteState, ({ kind, problems }) => ({ kind, problems: listCodes(problems) })],
  ['notices', selectNotices, (notices) => ({ codes: listCodes(notices) })],
  ['device', selectDeviceStatus, ({ thermalState, isCharging, freeBytes }) =>
    ({ thermalState, isCharging, hasDrive: freeBytes.ssd !== null })],
  ['camera', selectCamera, ({ status, problem, isMicrophoneInterrupted }) =>
    ({ status, problem: problem?.code ?? null, isMicrophoneInterrupted })],
  ['format', (state) => selectCamera(state).status === 'ready' && selectCameraSettings(state),
    ({ resolution, fps, colour, codec, destination }) => resolution && { resolution, fps, colour, codec, destination }],
  ['take', selectRollingTake, (take) => take
    ? { state: 'rolling', number: take.number, fps: take.fps, orientation: take.orientation }
    : { state: 'stopped' }],
  ['recording', selectActiveRecording, (recording) =>
    ({ state: recording?.state ?? 'ended', problem: recording?.problem?.code ?? null })],
  ['export', selectExport, ({ status, problem }) => ({ status, problem: problem?.code ?? null })]
]

/** Returns the function that stops it. */
export function startStateLogging ({ store, logger }) {
  const disposer = createDisposer()
  for (const [message, selector, getFields] of TOPICS) {
    disposer.add(subscribeToSelector(store, selector, (value, previousValue) => {
      const fields = getFields(value)
      if (fields && !isSameJson(fields, getFields(previousValue))) logger.info(message, fields)
    }))
  }
  return disposer.dispose
}
