// What a camera owes to its hosts, as pure functions of the state.

import { estimateProxyBytes } from '#core/capture/camera/data-rates.js'
import { getRemainderStartMs, listStoredProxies } from '#core/capture/recordings/partial-proxy.js'
import { selectSpareBytes } from '#core/capture/recordings/recording-space.js'
import { getProxyPath, isProxyComplete } from '#core/capture/recordings/recording.js'
import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'
import { selectDeviceStatus, selectIsDriveMounted } from '#core/device/device-status/device-status-slice.js'
import { createSortedSelector } from '#core/foundation/common/entity-changes.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { getPathVolume } from '#core/foundation/services/media-store.js'
import { selectReadBlocker } from '#core/foundation/storage/storage-policy-slice.js'

import { selectCanCarryProxy, selectTranscodes } from './transfers-slice.js'

export const selectRecordingsOldestFirst =
  createSortedSelector((state) => state.recordings, (left, right) => left.createdAt < right.createdAt ? -1 : 1)

/** The recordings whose proxy no host has confirmed, oldest first. */
export const selectUnsentRecordings = createSelector([selectRecordingsOldestFirst], (recordings) =>
  recordings.filter(({ isProxyNeeded }) => isProxyNeeded))

export const selectUnsentClips = (state, hostDeviceId) => selectUnsentRecordings(state)
  .filter(({ status, take }) => status !== 'recording' && take.hostDeviceId === hostDeviceId)

export const selectHasUnsentClips = (state, hostDeviceId) => selectUnsentClips(state, hostDeviceId).length > 0

/** Unlike `selectHasUnsentClips`, it also counts a recording whose file is still open. */
export const selectHasUnsentRecordings = (state, hostDeviceId) =>
  selectUnsentRecordings(state).some(({ take }) => take.hostDeviceId === hostDeviceId)

/** Returns why the file that the next step of `recording`'s transfer needs cannot be read, or null. */
export function selectSourceBlocker (state, recording) {
  const { path, proxy } = recording
  const blocker = listStoredProxies(recording).map(({ id }) => selectReadBlocker(state, getProxyPath(id))).find(Boolean)
  if (blocker || isProxyComplete(proxy)) return blocker ?? null
  return getPathVolume(path) === 'ssd' && !selectIsDriveMounted(state) ? 'driveMissing' : selectReadBlocker(state, path)
}

/** Returns why no recording can be transcoded now, or null. A take needs the encoder and the disk for itself. */
export function selectEncoderBlocker (state) {
  const active = selectActiveRecording(state)
  if (active && active.state !== 'stopped') return 'recording'
  if (selectSpareBytes(state) < 0) return 'storageFull'
  return selectDeviceStatus(state).thermalState === 'critical' ? 'overheated' : null
}

function selectDelayReason (state, recording) {
  if (recording.status === 'recording' || recording.status === 'damaged') return null
  const problem = !recording.proxy && selectTranscodes(state)[recording.id]?.problem
  const failureReason = problem ? (problem.code === 'storage/full' ? 'storageFull' : 'failed') : null
  return selectSourceBlocker(state, recording) ?? (recording.status === 'unrecovered' ? 'repairing' : failureReason)
}

/** Returns why no unsent clip can be sent to the connected host `hostDeviceId` now, or null. */
export function selectUploadBlocker (state, hostDeviceId) {
  const blockers = selectUnsentClips(state, hostDeviceId).map((recording) => selectDelayReason(state, recording) ??
    (recording.proxy ? null : selectEncoderBlocker(state) ?? 'transcoding'))
  if (!blockers.includes(null)) return blockers[0] ?? null
  return selectCanCarryProxy(state, hostDeviceId) ? null : 'noWifi'
}

/** The size of `recording.proxy`, estimated until it is complete. */
export const selectProxyBytes = (state, recording) =>
  recording.proxy?.sizeBytes ?? selectTranscodes(state)[recording.id]?.estimatedBytes ??
  estimateProxyBytes(recording.durationMs - getRemainderStartMs(recording))

function describePartialProxy (recording) {
  const { id, sizeBytes, isEvicted } = recording.partialProxy
  return { proxyId: id, proxyBytesTotal: sizeBytes, remainderStartMs: getRemainderStartMs(recording), isEvicted }
}

/**
 * Returns `recording` as an item of `transfer/list-clips`, or null if it is not offered. A rolling one is offered from
 * its first frame, which is when its width is known, and a damaged one so that its take can report the loss.
 */
export function selectOffer (state, recording) {
  const { id, take, status, path, offsetMs, skewPpm, durationMs, width, height, audioGaps, rawTimes, proxy } = recording
  const hasNoFrame = status !== 'complete' && width === 0 && !recording.isRebuilt
  if (status !== 'damaged' && (!recording.isProxyNeeded || hasNoFrame)) return null
  return {
    id,
    take: { id: take.id, number: take.number, createdAt: take.createdAt },
    status,
    delayReason: selectDelayReason(state, recording),
    slot: take.slot,
    fullFilePath: path,
    offsetMs,
    skewPpm,
    durationMs,
    width,
    height,
    hasExternalMic: recording.hasExternalMic,
    proxyId: proxy?.id ?? null,
    proxyBytesTotal: selectProxyBytes(state, recording),
    isProxyComplete: isProxyComplete(proxy),
    ...recording.partialProxy && { partialProxy: describePartialProxy(recording) },
    ...recording.fingerprint && { fingerprint: recording.fingerprint },
    ...recording.fingerprint && !recording.isRebuilt && { fps: recording.fps },
    ...recording.hasBluetoothMic && { hasBluetoothMic: true },
    ...audioGaps && { audioGaps },
    ...rawTimes ? { rawTimes } : recording.isAligned === false && { isAligned: false }
  }
}

const selectRollingRecordings =
  createSelector([selectUnsentRecordings], (recordings) => recordings.filter(({ status }) => status === 'recording'))

/** The part of a `transfer/list-clips` result that describes the camera, and so changes no offer. */
export function selectCameraActivity (state, hostDeviceId) {
  const recording = selectRollingRecordings(state).find(({ take }) => take.hostDeviceId === hostDeviceId)
  return {
    activeTakeId: selectActiveRecording(state)?.takeId ?? null,
    recordingTakeNumber: recording?.take.number ?? null,
    delayReason: selectEncoderBlocker(state)
  }
}
