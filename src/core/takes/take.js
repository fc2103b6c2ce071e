// The rules of a Take: its defaults, and the status that follows from its clips.

export const getTakeDirectory = (takeId) => `takes/${takeId}`

export const listCameraClips = (take, deviceId) => take.clips.filter((clip) => clip.deviceId === deviceId)

/** True once the camera has listed all its clips and each of them is playable. */
export const isCameraComplete = (take, { deviceId, isClipListFinal = false }) =>
  isClipListFinal && listCameraClips(take, deviceId).every((clip) => clip.proxyPath)

export const isTakeEditable = ({ status }) => status === 'ready' || status === 'exported'

function deriveStatus (take) {
  if (!take.isStopped) return 'recording'
  if (!take.cameras.every((camera) => camera.isSkipped || isCameraComplete(take, camera))) return 'receiving'
  return take.exportedAt ? 'exported' : 'ready'
}

export function applyTakeChanges (take, changes) {
  const nextTake = { ...take, ...changes }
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
