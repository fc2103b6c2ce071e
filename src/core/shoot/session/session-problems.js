// Derives the shoot's problems from the camera states, as `{ code, params }` lists with the most urgent first.

import { isOverheated, LOW_STORAGE_BYTES } from '#core/device/device-status/device-status-slice.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { selectStorageShootProblems } from '#core/foundation/storage/storage-policy-slice.js'

import { RESOURCE_REASONS } from './camera-reasons.js'
import { selectCameraStates, selectHasHostContact } from './camera-state.js'
import { selectIsRolling, selectOnAirSlot, selectSharedState } from './session-selectors.js'
import { findShootRefusal, getNotReadyCode } from './start-refusal.js'

const LOW_STORAGE_MINUTES = 15
const CRITICAL_STORAGE_MINUTES = 5
const LOW_BATTERY_PCT = 20
const CRITICAL_BATTERY_PCT = 10

const isBelow = (value, threshold) => value !== null && value < threshold
const isKnown = ({ state }) => state !== 'unknown'

const isBatteryBelow = (thresholdPct) => ({ batteryPct, isCharging, reason }) =>
  reason !== 'batteryEmpty' && !isCharging && isBelow(batteryPct, thresholdPct)

const isStorageLow = ({ storageFreeMB, minutesLeft, reason }) => reason !== 'storageFull' &&
  (isBelow(storageFreeMB, LOW_STORAGE_BYTES / 1e6) || isBelow(minutesLeft, LOW_STORAGE_MINUTES))

// Each list of `[code, hasProblem]` is in order of urgency. A code that is listed twice counts at its first match.
const HEALTH_CHECKS = [
  ['session/camera-battery-low', isBatteryBelow(CRITICAL_BATTERY_PCT)],
  ['session/camera-storage-low', (camera) => isStorageLow(camera) && camera.minutesLeft < CRITICAL_STORAGE_MINUTES],
  ['session/camera-microphone-interrupted', ({ isMicrophoneInterrupted }) => isMicrophoneInterrupted],
  ['session/camera-microphone-lost', ({ isMicrophoneLost }) => isMicrophoneLost],
  ['session/camera-dropping-frames', ({ state, recentDropCount }) => state === 'recording' && recentDropCount > 0],
  ['session/camera-hot', (camera) => camera.reason !== 'overheated' && isOverheated(camera)],
  ['session/camera-battery-low', isBatteryBelow(LOW_BATTERY_PCT)],
  ['session/camera-storage-low', isStorageLow]
]

const PREFLIGHT_CHECKS = [
  ['session/camera-not-synced', ({ isSynced }) => !isSynced],
  ['session/camera-fps-unsupported', ({ isFpsSupported }) => !isFpsSupported],
  ...HEALTH_CHECKS
]

const CONTACT_CHECKS = [
  ['session/camera-left', ({ reason }) => reason === 'left'],
  ['session/camera-disconnected', ({ reason }) => reason === 'noContact']
]

function createCameraProblem (code, camera, extraParams) {
  const { slot, name, isLocal, reason, batteryPct, minutesLeft, recentDropCount, problemCode } = camera
  const params = { slot, name, isLocal, reason, batteryPct, minutesLeft, recentDropCount, problemCode }
  return { code, params: { ...params, ...extraParams } }
}

const findCameraProblems = (cameras, checks, extraParams) => checks.flatMap(([code, hasProblem], index) => cameras
  .filter((camera) => hasProblem(camera) &&
    checks.findIndex(([otherCode, isMatch]) => otherCode === code && isMatch(camera)) === index)
  .map((camera) => createCameraProblem(code, camera, extraParams)))

/** Empty while a take is rolling. */
export const selectPreflightProblems = createSelector(
  [selectSharedState, selectCameraStates, selectIsRolling, selectHasHostContact, selectStorageShootProblems],
  (shared, cameras, isRolling, hasHostContact, storageProblems) => {
    if (isRolling) return []
    const refusal = shared && hasHostContact && findShootRefusal(shared)
    const isDeckStorageLow = shared?.session.role === 'deck' && hasHostContact &&
      refusal?.code !== 'session/host-storage-full' && isBelow(shared.storageFreeMB, LOW_STORAGE_BYTES / 1e6)
    const blockedCameras = cameras.filter(({ state, reason }) => state === 'blocked' && reason !== 'refused')
    const isCoveredByRefusal = ({ deviceId, reason }) => refusal?.code === 'session/host-storage-full' &&
      reason === 'storageFull' && deviceId === shared.session.leadDeviceId
    return [
      ...refusal ? [refusal] : [],
      ...blockedCameras.filter((camera) => !isCoveredByRefusal(camera))
        .map((camera) => createCameraProblem(getNotReadyCode(camera.reason), camera)),
      ...findCameraProblems(cameras, CONTACT_CHECKS),
      ...findCameraProblems(cameras.filter(isKnown), hasHostContact ? PREFLIGHT_CHECKS : HEALTH_CHECKS),
      ...isDeckStorageLow ? [{ code: 'session/deck-storage-low', params: {} }] : [],
      ...storageProblems
    ]
  }
)

function getStoppedCode (reason) {
  if (reason === 'unconfirmed') return 'session/camera-unconfirmed'
  const needsUser = reason === 'stoppedLocally' || RESOURCE_REASONS.includes(reason)
  return needsUser ? 'session/camera-stopped' : 'session/camera-interrupted'
}

/** The problems of the rolling take that need a reaction now. */
export const selectAlerts = createSelector(
  [selectCameraStates, selectIsRolling, selectOnAirSlot],
  (cameras, isRolling, onAirSlot) => {
    if (!isRolling) return []
    const outages = cameras.flatMap((camera) => {
      const isOnAir = camera.slot === onAirSlot
      if (camera.state === 'stopped') return createCameraProblem(getStoppedCode(camera.reason), camera, { isOnAir })
      const isLost = ['noContact', 'left'].includes(camera.reason)
      return isLost && isOnAir ? createCameraProblem('session/on-air-camera-lost', camera, { isOnAir }) : []
    })
    return [
      ...outages.sort((left, right) => right.params.isOnAir - left.params.isOnAir),
      ...findCameraProblems(cameras.filter(isKnown), HEALTH_CHECKS)
    ]
  }
)

/** The off-air cameras of the rolling take that are out of contact. */
export const selectAbsenceProblems = createSelector(
  [selectCameraStates, selectIsRolling, selectOnAirSlot],
  (cameras, isRolling, onAirSlot) =>
    findCameraProblems(cameras.filter(({ slot }) => isRolling && slot !== onAirSlot), CONTACT_CHECKS, { isRolling })
)

const MISMATCH_CODES = {
  orientation: 'session/camera-orientation-differs',
  colour: 'session/camera-colour-differs',
  resolution: 'session/camera-resolution-differs'
}

const isSideways = ({ heldOrientation }, orientationMode) =>
  heldOrientation !== null && orientationMode !== 'auto' && orientationMode !== heldOrientation

/** The camera whose value of `key` is the most frequent. In a tie it is the earliest one in `candidates`. */
function findMajorityCamera (cameras, candidates, key) {
  const countCameras = (camera) => cameras.filter((other) => other[key] === camera[key]).length
  return candidates.reduce((best, camera) => countCameras(camera) > countCameras(best) ? camera : best)
}

/** The opening camera's value, or else one that every camera has. Undefined if they share none. */
function findCommonValue (cameras, openingCamera, key) {
  const candidates = [openingCamera, ...cameras]
  // A camera that takes another orientation may have to be turned, so the most frequent one wins.
  if (key === 'orientation') {
    const { orientation } = findMajorityCamera(cameras, candidates, key)
    // No setting can turn a phone. `auto` is the fix if all are held alike, and a fixed orientation is sideways.
    if (!cameras.some((camera) => isSideways(camera, orientation))) return orientation
    return cameras.every(({ heldOrientation }) => heldOrientation === openingCamera.heldOrientation)
      ? 'auto'
      : undefined
  }
  return candidates.map((camera) => camera[key]).concat(openingCamera.formatOptions?.[key] ?? [])
    .find((value) => cameras.every(({ formatOptions }) => formatOptions?.[key].includes(value)))
}

/** The cameras outside the majority. In a tie, those that the fix changes, or else those unlike the opening camera. */
function findMismatches (cameras, openingCamera, [key, code]) {
  const value = findCommonValue(cameras, openingCamera, key)
  const candidates = [openingCamera, ...cameras]
  const referenceCamera =
    findMajorityCamera(cameras, [...candidates.filter((camera) => camera[key] === value), ...candidates], key)
  const params = {
    referenceSlot: referenceCamera.slot,
    openingSlot: openingCamera.slot,
    openingValue: openingCamera[key],
    fix: value ? { [key]: value } : null
  }
  return cameras.filter((camera) => camera[key] !== referenceCamera[key])
    .map((camera) => createCameraProblem(code, camera, { ...params, actual: camera[key] }))
}

/**
 * Between takes, the cameras whose video is sideways or differs from that of the others. Each has the
 * parameter `fix`: the settings that end it when every camera takes them, or null.
 */
export const selectMismatchProblems = createSelector(
  [selectCameraStates, selectOnAirSlot],
  (cameras, openingSlot) => {
    const readyCameras = cameras.filter(({ state }) => state === 'ready')
    const openingCamera = readyCameras.find(({ slot }) => slot === openingSlot)
    return [
      ...readyCameras.filter((camera) => isSideways(camera, camera.orientationMode))
        .map((camera) => createCameraProblem('session/camera-sideways', camera, { fix: { orientation: 'auto' } })),
      ...Object.entries(MISMATCH_CODES)
        .flatMap((entry) => openingCamera ? findMismatches(readyCameras, openingCamera, entry) : [])
    ]
  }
)
