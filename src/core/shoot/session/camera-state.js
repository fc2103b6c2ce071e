// Each camera's state and its reason. Every screen, the watch, the mixer and Auto read it from here.
//
//   ready      Roll would record.
//   blocked    Roll would not record: a reason of camera-reasons.js, or `refused` by the host.
//   starting   It is `opening`, `syncing` its clock, or (with a null reason) waiting for a take's first frame.
//   recording  Frames are being written.
//   stopped    A take is rolling without it: a reason of camera-reasons.js, `stoppedLocally` or `unconfirmed`.
//   unknown    There is no evidence: `noContact` with the camera, `hostLost`, or it `left` the rolling take.

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import {
  isConnected, selectHost, selectLocalSlot, selectNeedsCamera, selectRole
} from '#core/peers/membership/membership-slice.js'

import { getFaultReason, isExpectedToRecord } from './camera-reasons.js'
import { selectLocalCameraStatus, UNKNOWN_CAMERA_STATUS } from './camera-status.js'
import { selectCameras, selectIsRolling, selectOnAirSlot, selectTakeState } from './session-selectors.js'
import { selectIsStartRefused } from './start-refusal.js'

const SHOOT_STATE_ORDER = ['recording', 'ready', 'starting', 'unknown']

const createState = (state, reason = null) => ({ state, reason })

function deriveIdleState (camera, isStartRefused) {
  if (!isExpectedToRecord(camera)) return createState('blocked', getFaultReason(camera))
  if (isStartRefused) return createState('blocked', 'refused')
  if (camera.problemCode === 'camera/not-open') return createState('starting', 'opening')
  return camera.isSynced ? createState('ready') : createState('starting', 'syncing')
}

function deriveRollingState (camera) {
  const { recordingState, problemCode } = camera
  if (recordingState === 'recording') return createState('recording')
  if (recordingState === 'stopped' && problemCode === null) return createState('stopped', 'stoppedLocally')
  if (recordingState === 'stopped' || recordingState === 'interrupted' || !camera.isReady) {
    return createState('stopped', getFaultReason(camera))
  }
  return recordingState === 'unconfirmed' ? createState('stopped', 'unconfirmed') : createState('starting')
}

function deriveState (camera, { isRolling, isStartRefused, hasHostContact }) {
  if (!camera.isLocal) {
    if (!hasHostContact) return createState('unknown', 'hostLost')
    if (camera.connection === 'left') return createState('unknown', 'left')
    if (!isConnected(camera) || camera.isSilent) return createState('unknown', 'noContact')
  }
  if (isRolling) return deriveRollingState(camera)
  return deriveIdleState(camera, isStartRefused || !hasHostContact)
}

/** False on a member whose host is not connected or has missed its heartbeats. */
export function selectHasHostContact (state) {
  const host = selectHost(state)
  return !host || (isConnected(host) && !state.session.isHostSilent)
}

/** This device's own evidence replaces the host's copy of it, which may be late or absent. */
const selectLocalCamera = createSelector(
  [selectCameras, selectNeedsCamera, selectLocalDevice, selectLocalSlot, selectLocalCameraStatus],
  (cameras, hasCamera, localDevice, localSlot, status) => {
    if (!hasCamera) return null
    const { id, name } = localDevice
    const listedCamera = cameras.find(({ isLocal }) => isLocal) ??
      { ...UNKNOWN_CAMERA_STATUS, deviceId: id, name, slot: localSlot ?? 1, isLocal: true }
    const isUnconfirmed =
      listedCamera.recordingState === 'unconfirmed' && ['idle', 'starting'].includes(status.recordingState)
    return { ...listedCamera, ...status, ...isUnconfirmed && { recordingState: 'unconfirmed' } }
  }
)

const selectRollingTakeCameras = (state) => selectIsRolling(state) ? selectTakeState(state).cameras : null

/** By slot: the fields of `selectCameras`, with `state` and `reason`. A switch does not change it. */
export const selectCameraStates = createSelector(
  [selectCameras, selectLocalCamera, selectRollingTakeCameras, selectIsStartRefused, selectHasHostContact],
  (cameras, localCamera, takeCameras, isStartRefused, hasHostContact) => {
    const members = cameras.filter(({ isLocal }) => !isLocal).concat(localCamera ?? [])
    const formerMembers = (takeCameras ?? [])
      .filter(({ deviceId, slot }) => members.every((member) => member.deviceId !== deviceId && member.slot !== slot))
      .map((camera) => ({ ...UNKNOWN_CAMERA_STATUS, ...camera, connection: 'left', isLocal: false }))
    const context = { isRolling: takeCameras !== null, isStartRefused, hasHostContact }
    return [...members, ...formerMembers]
      .sort((left, right) => left.slot - right.slot)
      .map((camera) => ({ ...camera, ...deriveState(camera, context) }))
  }
)

/** Undefined on a Deck or Remote. */
export const selectLocalCameraState = (state) => selectCameraStates(state).find(({ isLocal }) => isLocal)

/** Whether the camera records the rolling take or would record the next, as far as is known. */
export const isCameraUsable = (camera) => ['ready', 'starting', 'recording'].includes(camera?.state)

/** The best state of any camera: the shoot is `recording` while one camera is. */
export function selectShootState (state) {
  if (!selectHasHostContact(state)) return 'unknown'
  const cameras = selectCameraStates(state)
  return SHOOT_STATE_ORDER.find((name) => cameras.some((camera) => camera.state === name)) ??
    (selectIsRolling(state) ? 'stopped' : 'blocked')
}

/** What this device's REC indicator shows: its own state on a Camera, and the shoot's on the other roles. */
export const selectIndicatorState = (state) =>
  selectRole(state) === 'camera' ? selectLocalCameraState(state).state : selectShootState(state)

/** Without its host, a camera does not know which slot is on air. */
export const selectIsLocalSlotOnAir = (state) =>
  selectIsRolling(state) && selectHasHostContact(state) && selectOnAirSlot(state) === selectLocalSlot(state)

export const selectIsTallyOn = (state) => selectIsLocalSlotOnAir(state) && isCameraUsable(selectLocalCameraState(state))
