// The parts of a Take, and every operation on each. An operation is `(take, argument)` and returns the fields that
// change. It copies only its own part's fields from `argument`, so its caller cannot reach another part.

import { convertUsToFrame } from '#core/foundation/timecode/frame-rate.js'

import { isSameProxy } from './take.js'

const JOURNAL_CAMERA_FIELDS = ['slot', 'deviceId', 'name', 'wasLost']
const EDIT_FIELDS = ['edits', 'redoEdits', 'soundMode', 'soundCameraSlot', 'mixLevels']

const pickFields = (object, names) =>
  Object.fromEntries(Object.entries(object).filter(([name]) => names.includes(name)))

const updateMatches = (items, isMatch, changes) => items.map((item) => isMatch(item) ? { ...item, ...changes } : item)

function mergeCameras (take, cameras) {
  const camerasById = new Map(take.cameras.map((camera) => [camera.deviceId, camera]))
  for (const camera of cameras) {
    const fields = pickFields(camera, JOURNAL_CAMERA_FIELDS)
    camerasById.set(camera.deviceId, { ...camerasById.get(camera.deviceId), ...fields })
  }
  return [...camerasById.values()].sort((left, right) => left.slot - right.slot)
}

/** What happened during the take: its cameras, switches, markers and stop. */
const JOURNAL_OPERATIONS = {
  updateCameras: (take, cameras) => ({ cameras: mergeCameras(take, cameras) }),

  /** `durationUs` is null if nobody stopped the take. A marker keeps its label. */
  closeTake: (take, { cameras, switches, markers, durationUs, hostClock }) => ({
    ...hostClock && { hostClock },
    isStopped: true,
    isStopUnknown: durationUs === null,
    cameras: mergeCameras(take, cameras),
    switches: switches.map(({ atFrame, slot }) => ({ atFrame, slot })),
    markers: markers.map(({ id, atMs, source }) =>
      ({ ...take.markers.find((marker) => marker.id === id), id, atMs, source })),
    ...durationUs !== null && {
      durationMs: Math.round(durationUs / 1000),
      frameCount: convertUsToFrame(durationUs, take.fps)
    }
  }),

  reopenTake: () => ({ isStopped: false, isStopUnknown: false })
}

/** The clips, and whether the take still waits for each camera. */
const COLLECTION_OPERATIONS = {
  setCameraClips: (take, { deviceId, clips, isFinal }) => ({
    clips: [...take.clips.filter((clip) => clip.deviceId !== deviceId), ...clips]
      .sort((left, right) => left.slot - right.slot || left.offsetMs - right.offsetMs),
    cameras: updateMatches(take.cameras, (camera) => isFinal && camera.deviceId === deviceId, { isClipListFinal: true })
  }),

  /** Has no effect if the proxy of `clip` has been replaced. */
  updateClip: (take, { clip, changes }) =>
    ({ clips: updateMatches(take.clips, (other) => isSameProxy(other, clip), changes) }),

  /** The take continues without the clip, and its camera is asked for it again. */
  removeClip: ({ clips, cameras }, { proxyPath, deviceId }) => ({
    clips: clips.filter((clip) => clip.proxyPath !== proxyPath),
    cameras:
      updateMatches(cameras, (camera) => camera.deviceId === deviceId, { isClipListFinal: false, isSkipped: true })
  }),

  skipCamera: (take, slot) =>
    ({ cameras: updateMatches(take.cameras, (camera) => camera.slot === slot, { isSkipped: true }) })
}

const PLACEMENT_OPERATIONS = {
  /** `placements` has a ClipPlacement, or null, for each of the take's clips. */
  placeClips: ({ clips }, placements) =>
    ({ clips: clips.map((clip, index) => placements[index] ? { ...clip, ...placements[index] } : clip) })
}

/** What the user changes in the Editor. */
const EDIT_OPERATIONS = {
  updateEdit: (take, changes) => pickFields(changes, EDIT_FIELDS),

  /** An empty `label` removes the label. */
  labelMarker: (take, { markerId, label }) =>
    ({ markers: updateMatches(take.markers, ({ id }) => id === markerId, { label: label || undefined }) })
}

export const TAKE_OPERATIONS_BY_PART = {
  journal: JOURNAL_OPERATIONS,
  collection: COLLECTION_OPERATIONS,
  placement: PLACEMENT_OPERATIONS,
  edit: EDIT_OPERATIONS,
  export: { markExported: (take, exportedAt) => ({ exportedAt }) }
}
