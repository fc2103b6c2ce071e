// What a host still has to collect, and where it stores it, as pure functions.

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import { selectCameraSettings } from '#core/capture/camera/camera-slice.js'
import { estimateRecordingBytesPerSecond } from '#core/capture/camera/data-rates.js'
import { getProxyPath } from '#core/capture/recordings/recording.js'
import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import {
  LOW_STORAGE_BYTES, MIN_RECORDING_BYTES, selectHasFreeBytes
} from '#core/device/device-status/device-status-slice.js'
import { encodeHex, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { getTakeDirectory, isCameraComplete } from '#core/library/takes/take.js'
import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { selectRole } from '#core/peers/membership/membership-slice.js'

const RESERVED_RECORDING_SECONDS = 600

const isTakePending = weakMapMemoize((take) => !take.cameras.every((camera) => isCameraComplete(take, camera)))

/** Oldest first. Includes a rolling take, and a ready one that continued without a camera. */
export const selectPendingTakes = createSelector([selectAllTakes], (takes) =>
  takes.filter((take) => isTakePending(take)).sort((left, right) => left.number - right.number))

/** `{ take, clip }` for each clip that has a proxy on its camera and is not playable yet. */
export const selectPendingClips = createSelector([selectPendingTakes], (takes) =>
  takes.flatMap((take) => take.clips.filter((clip) => clip.proxyId && !clip.proxyPath).map((clip) => ({ take, clip }))))

/** A complete proxy comes with the clip's final timing, so nothing more is needed from the camera. */
export const isReadyToRemux = (clip) => Boolean(clip.isProxyComplete && clip.isProxyVerified)

/** File names are a hash, so a peer's ids never become a path. The host's own proxy starts where it was written. */
export function getClipPaths ({ crypto, localDeviceId, take, clip }) {
  const hash = encodeHex(crypto.computeSha256(encodeUtf8(`${clip.deviceId} ${clip.id} ${clip.proxyId}`))).slice(0, 32)
  const stem = `${getTakeDirectory(take.id)}/${hash}`
  const fragmentedPath = clip.deviceId === localDeviceId ? getProxyPath(clip.proxyId) : `${stem}.part.mp4`
  return { fragmentedPath, proxyPath: `${stem}.mp4` }
}

/** While the host records to internal storage: the space that transfers must leave to that recording. */
function selectRecordingReserveBytes (state) {
  const settings = selectCameraSettings(state)
  if (!selectIsRecording(state) || settings.destination !== 'internal') return null
  return LOW_STORAGE_BYTES + estimateRecordingBytesPerSecond(settings) * RESERVED_RECORDING_SECONDS
}

/** Between takes, downloads leave enough space for the next Roll. */
export function selectHasSpaceToDownload (state) {
  const recordsInternally = selectRole(state) === 'lead' && selectCameraSettings(state).destination === 'internal'
  const idleReserveBytes = recordsInternally ? LOW_STORAGE_BYTES : 2 * MIN_RECORDING_BYTES
  return selectHasFreeBytes(state, selectRecordingReserveBytes(state) ?? idleReserveBytes)
}

/** A temporary copy exists only while its job runs, so between takes it may use more of the disk. */
export const selectCopyReserveBytes = (state) => selectRecordingReserveBytes(state) ?? MIN_RECORDING_BYTES
