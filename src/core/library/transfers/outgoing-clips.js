// What a camera owes to its hosts, as pure functions of the state.

import { createSelector } from '@reduxjs/toolkit'

import { estimateProxyBytes } from '#core/capture/camera/data-rates.js'
import { getProxyPath, isProxyComplete } from '#core/capture/recordings/recording.js'
import { selectActiveRecording, selectAllRecordings } from '#core/capture/recordings/recordings-slice.js'
import { selectDeviceStatus, selectIsDriveMounted } from '#core/device/device-status/device-status-slice.js'
import { getPathVolume } from '#core/foundation/services/media-store.js'
import { selectReadBlocker } from '#core/foundation/storage/storage-policy-slice.js'

import { MAX_LISTED_CLIP_COUNT } from './transfer-message-types.js'
import { selectTranscodes } from './transfers-slice.js'

/** The recordings whose proxy no host has confirmed, oldest first. */
export const selectUnsentRecordings = createSelector([selectAllRecordings], (recordings) => recordings
  .filter(({ isProxyNeeded }) => isProxyNeeded)
  .sort((left, right) => left.createdAt < right.createdAt ? -1 : 1))

export const selectHasUnsentClips = (state, hostDeviceId) => selectUnsentRecordings(state)
  .some(({ status, take }) => status !== 'recording' && take.hostDeviceId === hostDeviceId)

export const isInTake = (recording, { hostDeviceId, takeId }) =>
  recording.take?.id === takeId && recording.take.hostDeviceId === hostDeviceId

/** Returns why the file that the next step of `recording`'s transfer needs cannot be read, or null. */
export const selectSourceBlocker = (state, { path, proxy }) =>
  selectReadBlocker(state, isProxyComplete(proxy) ? getProxyPath(proxy.id) : path)

/** Returns why `recording` cannot be transcoded now, or null. A take needs the encoder and the disk for itself. */
export function selectTranscodeBlocker (state, recording) {
  const active = selectActiveRecording(state)
  if (getPathVolume(recording.path) === 'ssd' && !selectIsDriveMounted(state)) return 'driveMissing'
  if (active && active.state !== 'stopped') return 'recording'
  const isOverheated = selectDeviceStatus(state).thermalState === 'critical'
  return selectSourceBlocker(state, recording) ?? (isOverheated ? 'overheated' : null)
}

function selectDelayReason (state, recording) {
  if (recording.proxy) return selectSourceBlocker(state, recording)
  if (recording.status === 'unrecovered' && getPathVolume(recording.path) === 'ssd') return 'driveMissing'
  const problem = selectTranscodes(state)[recording.id]?.problem
  const failureReason = problem && (problem.code === 'storage/full' ? 'storageFull' : 'failed')
  return selectTranscodeBlocker(state, recording) ?? failureReason
}

function describeClip (state, { id, path, offsetMs, skewPpm, durationMs, width, height, hasExternalMic, proxy }) {
  return {
    id,
    fullFilePath: path,
    offsetMs,
    skewPpm,
    durationMs,
    width,
    height,
    hasExternalMic,
    proxyId: proxy?.id ?? null,
    proxyBytesTotal: proxy?.sizeBytes ?? selectTranscodes(state)[id]?.estimatedBytes ?? estimateProxyBytes(durationMs),
    isProxyComplete: isProxyComplete(proxy)
  }
}

/** The result of `transfer/list-clips`. A clip is listed from its first frame, which is when its width is known. */
export function selectClipList (state, { hostDeviceId, takeId }) {
  const recordings = selectUnsentRecordings(state).filter((recording) => isInTake(recording, { hostDeviceId, takeId }))
  const startedRecordings = recordings.filter(({ width }) => width > 0)
  const isRecording =
    selectActiveRecording(state)?.takeId === takeId || recordings.some(({ status }) => status === 'recording')
  return {
    isFinal: !isRecording && startedRecordings.length <= MAX_LISTED_CLIP_COUNT,
    clips: startedRecordings.slice(0, MAX_LISTED_CLIP_COUNT).map((recording) => describeClip(state, recording)),
    delayReason: startedRecordings.map((recording) => selectDelayReason(state, recording)).find(Boolean) ?? null
  }
}
