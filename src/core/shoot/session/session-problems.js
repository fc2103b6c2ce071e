// Names what is wrong with the shoot, as `{ code, params }` lists with the most urgent first.

import { createSelector } from '@reduxjs/toolkit'

import { isOverheated, LOW_STORAGE_BYTES, MIN_RECORDING_BYTES } from '#core/device/device-status/device-status-slice.js'
import { getTierLimits } from '#core/device/entitlement/tier-limits.js'
import { selectStorageShootProblems } from '#core/foundation/storage/storage-policy-slice.js'

import {
  selectCameras, selectIsRolling, selectOnAirSlot, selectSharedState, selectTakeState
} from './session-selectors.js'

const LOW_STORAGE_MINUTES = 15
const LOW_BATTERY_PCT = 20

const isBelow = (value, threshold) => value !== null && value < threshold
const isConnected = ({ connection }) => connection === 'connected'
const isStorageFull = ({ storageFreeMB }) => isBelow(storageFreeMB, MIN_RECORDING_BYTES / 1e6)

const isStorageLow = (device) => !isStorageFull(device) &&
  (isBelow(device.storageFreeMB, LOW_STORAGE_BYTES / 1e6) || isBelow(device.minutesLeft, LOW_STORAGE_MINUTES))

const RESOURCE_CHECKS = {
  'session/camera-hot': isOverheated,
  'session/camera-battery-low': ({ batteryPct, isCharging }) => !isCharging && isBelow(batteryPct, LOW_BATTERY_PCT),
  'session/camera-storage-low': isStorageLow
}

const AUDIO_CHECKS = {
  'session/camera-microphone-interrupted': ({ isMicrophoneInterrupted }) => isMicrophoneInterrupted
}

const RECORDING_CHECKS = {
  'session/camera-storage-full': isStorageFull,
  'session/camera-not-ready': (camera) => !camera.isReady && !isStorageFull(camera)
}

const PREFLIGHT_CHECKS = {
  ...RECORDING_CHECKS,
  'session/camera-not-synced': ({ isSynced }) => !isSynced,
  'session/camera-fps-unsupported': ({ isFpsSupported }) => !isFpsSupported,
  ...AUDIO_CHECKS,
  ...RESOURCE_CHECKS
}

const ALERT_CHECKS = {
  'session/camera-unconfirmed': ({ recordingState }) => recordingState === 'unconfirmed',
  'session/camera-stopped': ({ recordingState }) => recordingState === 'stopped',
  'session/camera-interrupted': ({ recordingState }) => recordingState === 'interrupted',
  'session/camera-microphone-lost': ({ isMicrophoneLost }) => isMicrophoneLost,
  ...AUDIO_CHECKS,
  ...RESOURCE_CHECKS
}

function createCameraProblem (code, { slot, name, batteryPct, minutesLeft, problemCode }) {
  return { code, params: { slot, name, batteryPct, minutesLeft, problemCode } }
}

const findCameraProblems = (cameras, checks) => Object.entries(checks).flatMap(([code, hasProblem]) =>
  cameras.filter(hasProblem).map((camera) => createCameraProblem(code, camera)))

/** Returns the reason why the host cannot start a take, or null. One camera's problem never blocks the others. */
export function findStartRefusal ({ session, tier, storageFreeMB, cameras }) {
  const { canLead, maxCameraCount } = getTierLimits(tier)
  const connectedCameras = cameras.filter(isConnected)
  if (session.role === 'lead' && !canLead) return { code: 'session/lead-locked', params: {} }
  if (connectedCameras.length > maxCameraCount) return { code: 'session/camera-limit', params: { maxCameraCount } }
  if (connectedCameras.length === 0) return { code: 'session/no-cameras', params: {} }
  if (isStorageFull({ storageFreeMB })) return { code: 'session/host-storage-full', params: { role: session.role } }
  const problems = connectedCameras.map((camera) => findCameraProblems([camera], RECORDING_CHECKS)[0])
  return problems.every(Boolean) ? problems[0] : null
}

function findPreflightProblems (shared) {
  const { session, storageFreeMB, cameras } = shared
  const refusal = findStartRefusal(shared)
  const isDeckStorageLow = session.role === 'deck' && isStorageLow({ storageFreeMB, minutesLeft: null })
  return [
    ...refusal && !(refusal.code in RECORDING_CHECKS) ? [refusal] : [],
    ...findCameraProblems(cameras, { 'session/camera-disconnected': (camera) => !isConnected(camera) }),
    ...findCameraProblems(cameras.filter(isConnected), PREFLIGHT_CHECKS),
    ...isDeckStorageLow ? [{ code: 'session/deck-storage-low', params: {} }] : []
  ]
}

/** Empty while a take is rolling. */
export const selectPreflightProblems = createSelector(
  [selectSharedState, selectIsRolling, selectStorageShootProblems],
  (shared, isRolling, storageProblems) =>
    shared && !isRolling ? [...findPreflightProblems(shared), ...storageProblems] : []
)

function selectLostOnAirCamera (state) {
  const isOnAir = ({ slot }) => slot === selectOnAirSlot(state)
  // A camera that left the shoot is listed only in the take.
  const camera = selectCameras(state).find(isOnAir) ?? selectTakeState(state)?.cameras.find(isOnAir)
  return camera && (camera.isSilent || !isConnected(camera)) ? camera : null
}

/** Empty unless a take is rolling. */
export const selectAlerts = createSelector(
  [selectCameras, selectIsRolling, selectLostOnAirCamera],
  (cameras, isRolling, lostOnAirCamera) => {
    if (!isRolling) return []
    const alerts = findCameraProblems(cameras.filter(isConnected), ALERT_CHECKS)
    return lostOnAirCamera ? [createCameraProblem('session/on-air-camera-lost', lostOnAirCamera), ...alerts] : alerts
  }
)
