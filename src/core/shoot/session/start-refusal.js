// Whether the host would refuse Roll, from the shared state, so that every role knows it.

import { MIN_RECORDING_BYTES } from '#core/device/device-status/device-status-slice.js'
import { getTierLimits } from '#core/device/entitlement/tier-limits.js'
import { isConnected } from '#core/peers/membership/membership-slice.js'

import { getFaultReason, RESOURCE_REASONS } from './camera-reasons.js'
import { selectSharedState } from './session-selectors.js'

/** Returns the refusal that no single camera causes, or null. */
export function findShootRefusal ({ session, tier, storageFreeMB, cameras }) {
  const { canLead, maxCameraCount } = getTierLimits(tier)
  const cameraCount = cameras.filter(isConnected).length
  if (session.role === 'lead' && !canLead) return { code: 'session/lead-locked', params: {} }
  if (cameraCount > maxCameraCount) return { code: 'session/camera-limit', params: { maxCameraCount } }
  if (cameraCount === 0) return { code: 'session/no-cameras', params: {} }
  const isStorageFull = storageFreeMB !== null && storageFreeMB < MIN_RECORDING_BYTES / 1e6
  return isStorageFull ? { code: 'session/host-storage-full', params: { role: session.role } } : null
}

export const getNotReadyCode = (reason) =>
  reason === 'storageFull' ? 'session/camera-storage-full' : 'session/camera-not-ready'

/** Returns the reason why the host cannot start a take, or null. One member's problem never blocks the others. */
export function findStartRefusal (shared) {
  const cameras = shared.cameras.filter(isConnected)
  const shootRefusal = findShootRefusal(shared)
  if (shootRefusal || cameras.some(({ isReady }) => isReady)) return shootRefusal
  const [{ slot, name }] = cameras
  const reason = getFaultReason(cameras[0])
  return { code: getNotReadyCode(reason), params: { slot, name, reason } }
}

export function selectIsStartRefused (state) {
  const shared = selectSharedState(state)
  if (!shared) return false
  const hostCamera = shared.cameras.find(({ deviceId }) => deviceId === shared.session.leadDeviceId)
  return findStartRefusal(shared) !== null || RESOURCE_REASONS.includes(hostCamera && getFaultReason(hostCamera))
}
