// The rules of a Take: its defaults, and the status that follows from its clips.

import { convertFrameToUs, convertUsToFrame } from '#core/foundation/timecode/frame-rate.js'

import { computeExportSignature, isExportCurrent } from './export-signature.js'

export const TAKES_DIRECTORY = 'takes'

export const getTakeDirectory = (takeId) => `${TAKES_DIRECTORY}/${takeId}`

/** Two takes' clips are the same if they are of one recording. */
export const isSameClip = (left, right) => left.id === right.id && left.deviceId === right.deviceId

// Both accept an undefined `take`.
export const findCamera = (take, deviceId) => take?.cameras.find((camera) => camera.deviceId === deviceId)
export const findClip = (take, clip) => take?.clips.find((other) => isSameClip(other, clip))

export const listCameraClips = (take, deviceId) => take.clips.filter((clip) => clip.deviceId === deviceId)

/** In take time. */
export const getClipEndMs = ({ offsetMs, durationMs, skewPpm }) => offsetMs + durationMs * (1 + skewPpm / 1e6)

/** The time in the clip's audio that is heard at `takeMs`. `audioDelayMs` is how much later than its video it is. */
export const convertToClipAudioMs = ({ offsetMs, skewPpm, audioDelayMs = 0 }, takeMs) =>
  (takeMs - offsetMs) / (1 + skewPpm / 1e6) + audioDelayMs

/** The inverse of `convertToClipAudioMs`. */
export const convertToTakeMs = ({ offsetMs, skewPpm, audioDelayMs = 0 }, clipAudioMs) =>
  offsetMs + (clipAudioMs - audioDelayMs) * (1 + skewPpm / 1e6)

/**
 * A clip's one or two proxy files, in order. Each has `proxyId`, `proxyPath`, `proxyBytesTotal`, `proxyBytesReceived`
 * and `isProxyVerified`. Both get their `proxyPath` together.
 */
export const listProxyFiles = (clip) => clip.partialProxy ? [clip.partialProxy, clip] : [clip]

/** Accepts an undefined `clip`. */
export const findProxyFile = (clip, proxyId) => clip && listProxyFiles(clip).find((file) => file.proxyId === proxyId)

export const listProxyPaths = (clips) => clips.flatMap(listProxyFiles).flatMap(({ proxyPath }) => proxyPath ?? [])

/** Where a playable clip with `levelsFileBytes` has its levels. Any other has them in its proxy, or has none yet. */
export const getLevelsPath = ({ proxyPath }) => `${proxyPath}.levels`

/** The clips' proxies and levels files. */
export const listClipFilePaths = (clips) =>
  [...listProxyPaths(clips), ...clips.filter(({ levelsFileBytes }) => levelsFileBytes).map(getLevelsPath)]

/** Whether "Even out the sound" is on. */
export const isLoudnessNormalized = (take) => take.isLoudnessNormalized ?? true

/** True once the camera has listed all its clips and each of them is playable. */
export const isCameraComplete = (take, { deviceId, isClipListFinal = false }) =>
  isClipListFinal && listCameraClips(take, deviceId).every((clip) => clip.proxyPath)

export const isTakeEditable = ({ status }) => status === 'ready' || status === 'exported'

/** Returns a problem for each way in which the take's clips differ from what its cameras recorded. */
export const listClipProblems = ({ cameras, clips, hasRefusedClip }) => [
  ...cameras.map(({ slot, lossReason: reason }) => reason && { code: 'takes/clip-lost', params: { slot, reason } }),
  hasRefusedClip && { code: 'takes/clip-refused', params: {} },
  clips.some(({ isUnidentified }) => isUnidentified) && { code: 'takes/clip-unidentified', params: {} }
].filter(Boolean)

function deriveStatus (take) {
  if (!take.isStopped) return 'recording'
  if (!take.cameras.every((camera) => camera.isSkipped || isCameraComplete(take, camera))) return 'receiving'
  return take.exportedAt && isExportCurrent(take) ? 'exported' : 'ready'
}

/** A take that nobody stopped ends with its last clip, switch or marker, and at its tier's limit at the latest. */
function deriveDuration ({ fps, clips, switches, markers, limitMs }) {
  const convertMsToFrame = (takeMs) => convertUsToFrame(Math.round(Math.max(0, takeMs) * 1000), fps)
  const endFrame = Math.max(
    (switches.at(-1)?.atFrame ?? 0) + 1,
    convertMsToFrame(markers.at(-1)?.atMs ?? 0) + 1,
    ...clips.map((clip) => convertMsToFrame(getClipEndMs(clip)))
  )
  const frameCount = limitMs ? Math.min(endFrame, convertMsToFrame(limitMs)) : endFrame
  return { frameCount, durationMs: Math.round(convertFrameToUs(frameCount, fps) / 1000) }
}

export const hasUnalignedStop = (take) => take.isStopped && take.hostClock?.boots.at(-1)?.errorUs === null

/** A stop that only the wall clock dates may be too early, so the take covers every clip whose position is known. */
function extendUnalignedStop (take) {
  const duration = deriveDuration({ ...take, clips: take.clips.filter(({ isAligned }) => isAligned) })
  return duration.frameCount > take.frameCount && duration
}

/** Any camera may add clips to a take that resumes, so the take waits for each of them again. */
const resetCollection = (cameras) => cameras.map((camera) => ({ ...camera, isClipListFinal: false, isSkipped: false }))

export function applyTakeChanges (take, changes) {
  const nextTake = { ...take, ...changes }
  if (take.isStopped && !nextTake.isStopped) nextTake.cameras = resetCollection(nextTake.cameras)
  if (hasUnalignedStop(nextTake)) Object.assign(nextTake, extendUnalignedStop(nextTake))
  if (nextTake.isStopUnknown) Object.assign(nextTake, deriveDuration(nextTake))
  // Format version 1 has no signature, so its export is taken to show the take as it was stored.
  if (nextTake.exportedAt) nextTake.exportSignature ??= computeExportSignature(take.exportedAt ? take : nextTake)
  return { ...nextTake, status: deriveStatus(nextTake) }
}

export const buildTake = (fields) => applyTakeChanges({
  orientation: 'landscape',
  isStopped: false,
  durationMs: 0,
  frameCount: 0,
  exportedAt: null,
  switches: [],
  edits: [],
  redoEdits: [],
  markers: [],
  soundMode: fields.hostRole === 'deck' ? 'mix' : 'single',
  soundCameraSlot: null,
  mixLevels: {},
  cameras: [],
  clips: []
}, fields)
