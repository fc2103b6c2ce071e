// What the host writes to the journal for Roll, for Mark and for a change of cameras. Each is a pure function.

import { getTierLimits } from '#core/device/entitlement/tier-limits.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { clampValue } from '#core/foundation/common/numbers.js'
import { isConnected } from '#core/peers/membership/membership-slice.js'
import { convertSessionUsToTimecodeFrame } from '#core/shoot/session/session-timecode.js'

/** The time difference below which two voice markers count as one utterance that several phones recognised. */
export const VOICE_MERGE_WINDOW_MS = 1000
// The maximum age of a marker on arrival. It is far above the slowest speech recognition plus COMMAND_DEADLINE_MS.
const MAX_MARKER_AGE_US = 30e6

const isSameUtterance = (left, right) =>
  left.source === 'voice' && right.source === 'voice' && Math.abs(left.atMs - right.atMs) < VOICE_MERGE_WINDOW_MS

/** It also lists a camera that is out of reach but in `recordingDeviceIds`, because it may have missed the last Cut. */
export function createTakeHeader ({ shared, recordingDeviceIds, id, createdAt, startUs, boot }) {
  const { session, tier, fps, openingSlot, nextTakeNumber, cameras } = shared
  return {
    id,
    sessionId: session.id,
    hostDeviceId: session.leadDeviceId,
    hostRole: session.role,
    number: nextTakeNumber,
    createdAt,
    startUs,
    boot,
    startTC: convertSessionUsToTimecodeFrame(session, startUs, fps),
    fps,
    orientation: cameras.find(({ slot }) => slot === openingSlot).orientation,
    initialSlot: openingSlot,
    tier,
    limitMs: getTierLimits(tier).maxTakeDurationMs,
    cameras: cameras
      .filter((camera) => isConnected(camera) || recordingDeviceIds.includes(camera.deviceId))
      .map(({ deviceId, slot, name }) => ({ deviceId, slot, name }))
  }
}

/**
 * Returns null for a duplicate. `atUs` and `nowUs` are session time. A marker that was pressed before Cut still counts
 * when it arrives after it; a later one throws `session/not-rolling`. One that is too old to come from a press throws
 * `session/command-expired`.
 */
export function createMarkerEvent ({ header, markers, stopUs }, { markerId, atUs, nowUs, source }) {
  if (stopUs !== null && atUs >= stopUs) {
    throw new AppError('session/not-rolling', `atUs ${atUs} is not before stopUs ${stopUs}`)
  }
  if (nowUs - atUs > MAX_MARKER_AGE_US) {
    throw new AppError('session/command-expired', `atUs ${atUs} is over ${MAX_MARKER_AGE_US} before nowUs ${nowUs}`)
  }
  const elapsedUs = clampValue(atUs - header.startUs, 0, Math.max(0, nowUs - header.startUs))
  const marker = { id: markerId, atMs: Math.floor(elapsedUs / 1000), source }
  const isDuplicate = markers.some((other) => other.id === markerId || isSameUtterance(other, marker))
  return isDuplicate ? null : { type: 'marker', marker }
}

/**
 * Returns the events that bring a rolling take's `cameras` up to date with `cameraMembers`. A camera records only once
 * it is listed, so the host waits for the clips of every camera that may have any, and for no other.
 */
export function listCameraEvents (cameras, cameraMembers) {
  const connectedMembers = cameraMembers.filter(isConnected)
  const newOrRenamedCameras = connectedMembers.flatMap(({ deviceId, slot, name }) => {
    const camera = cameras.find((other) => other.deviceId === deviceId)
    // A member can be in another phone's slot when a take is adopted, until it has reconnected in a free one.
    if (!camera && cameras.some((other) => other.slot === slot)) return []
    return camera?.name === name ? [] : { deviceId, slot, wasLost: false, ...camera, name }
  })
  const lostCameras = cameras
    .filter(({ deviceId, wasLost }) => !wasLost && connectedMembers.every((member) => member.deviceId !== deviceId))
    .map((camera) => ({ ...camera, wasLost: true }))
  return [...newOrRenamedCameras, ...lostCameras].map((camera) => ({ type: 'camera', camera }))
}
