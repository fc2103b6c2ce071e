// The parts of a Take, and every operation on each. An operation is `(take, argument)` and returns the fields that
// change. It copies only its own part's fields from `argument`, so its caller cannot reach another part.

import { normalizeLabel } from '#core/foundation/common/text.js'
import { convertUsToFrame } from '#core/foundation/timecode/frame-rate.js'

import { computeExportSignature } from './export-signature.js'
import { MAX_NAME_LENGTH } from './take-format.js'
import { findCamera, findProxyFile, isSameClip, isTakeEditable } from './take.js'

const JOURNAL_CAMERA_FIELDS = ['slot', 'deviceId', 'name', 'wasLost']
const EDIT_FIELDS =
  ['edits', 'redoEdits', 'soundMode', 'soundCameraSlot', 'mixLevels', 'isLoudnessNormalized', 'clipOffsets']

const pickFields = (object, names) =>
  Object.fromEntries(Object.entries(object).filter(([name]) => names.includes(name)))

const updateMatches = (items, isMatch, changes) => items.map((item) => isMatch(item) ? { ...item, ...changes } : item)

const updateCamera = (cameras, deviceId, changes) =>
  updateMatches(cameras, (camera) => camera.deviceId === deviceId, changes)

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
  closeTake: (take, { cameras, switches, markers, durationUs, limitMs, hostClock }) => ({
    ...durationUs === null && limitMs && { limitMs },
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
  /** Adds or replaces `clip`, and adds its `camera` if needed. A take that can be edited does not wait for it. */
  putClip (take, { camera, clip }) {
    const cameras = findCamera(take, clip.deviceId) ? take.cameras : mergeCameras(take, [camera])
    const isLate = isTakeEditable(take) && !clip.proxyPath && !camera.isSkipped
    return {
      clips: [...take.clips.filter((other) => !isSameClip(other, clip)), clip]
        .sort((left, right) => left.slot - right.slot || left.offsetMs - right.offsetMs),
      cameras: isLate ? updateCamera(cameras, clip.deviceId, { isSkipped: true }) : cameras
    }
  },

  /** Changes whichever of the clip's proxy files has `proxyId` by now. Has no effect if that one was replaced. */
  updateProxyFile: (take, { clip, proxyId, changes }) => ({
    clips: take.clips.map((other) => {
      const file = isSameClip(other, clip) && findProxyFile(other, proxyId)
      if (!file) return other
      return file === other ? { ...other, ...changes } : { ...other, partialProxy: { ...file, ...changes } }
    })
  }),

  /** `lossReason` says why a clip that the take needed will not arrive. */
  removeClip: ({ clips, cameras }, { clip, lossReason }) => ({
    clips: clips.filter((other) => !isSameClip(other, clip)),
    cameras: lossReason ? updateCamera(cameras, clip.deviceId, { lossReason }) : cameras
  }),

  /** A phone recorded during the take, which has no slot for it or too many of its clips. */
  markRefusedClip: () => ({ hasRefusedClip: true }),

  /** The take continues without the camera, which is asked to offer its recordings of `sourceTakeId` again. */
  requestResend (take, { deviceId, sourceTakeId }) {
    const resendTakeIds = [...new Set([...findCamera(take, deviceId)?.resendTakeIds ?? [], sourceTakeId])]
    return { cameras: updateCamera(take.cameras, deviceId, { isClipListFinal: false, isSkipped: true, resendTakeIds }) }
  },

  finalizeClipList: ({ cameras }, deviceId) => ({
    cameras: cameras.map((camera) => {
      const { resendTakeIds, ...fields } = camera
      return camera.deviceId === deviceId ? { ...fields, isClipListFinal: true } : camera
    })
  }),

  skipCamera: (take, slot) =>
    ({ cameras: updateMatches(take.cameras, (camera) => camera.slot === slot, { isSkipped: true }) })
}

const PLACEMENT_OPERATIONS = {
  /** `placements` has a ClipPlacement, or null, for each of the take's clips. */
  placeClips: ({ clips }, placements) =>
    ({ clips: clips.map((clip, index) => placements[index] ? { ...clip, ...placements[index] } : clip) })
}

const LEVELS_OPERATIONS = {
  /** `sizeBytes` is 0 if there is no such file. */
  setLevelsFile: ({ clips }, { clip, sizeBytes }) =>
    ({ clips: updateMatches(clips, (other) => isSameClip(other, clip), { levelsFileBytes: sizeBytes }) })
}

/** The delay of a Bluetooth microphone. `audioDelayMs` is what playback, export and the desktop correct. */
const AUDIO_DELAY_OPERATIONS = {
  /** `delayMs` is null if none of `referenceCount` other clips matched. */
  setMeasuredDelay: ({ clips }, { clip, delayMs, referenceCount }) => ({
    clips: updateMatches(clips, (other) => isSameClip(other, clip),
      { audioDelayMs: delayMs ?? 0, measuredAudioDelay: { delayMs, referenceCount, isReviewed: false } })
  }),

  reviewDelay: ({ clips }, { clip, isApplied }) => ({
    clips: clips.map((other) => {
      if (!isSameClip(other, clip) || !other.measuredAudioDelay?.delayMs) return other
      const measuredAudioDelay = { ...other.measuredAudioDelay, isReviewed: true }
      return { ...other, measuredAudioDelay, audioDelayMs: isApplied ? measuredAudioDelay.delayMs : 0 }
    })
  })
}

/** What the user changes in the Editor. */
const EDIT_OPERATIONS = {
  updateEdit: (take, changes) => pickFields(changes, EDIT_FIELDS),

  /** An empty `label` removes the label. */
  labelMarker: (take, { markerId, label }) =>
    ({ markers: updateMatches(take.markers, ({ id }) => id === markerId, { label: label || undefined }) })
}

const LABEL_OPERATIONS = {
  /** An empty `name` removes the name. */
  renameTake: (take, name) => ({ name: normalizeLabel(name, MAX_NAME_LENGTH) || undefined }),
  setTakeStarred: (take, isStarred) => ({ isStarred })
}

const EXPORT_OPERATIONS = {
  /** `signature` is that of the take when it was rendered, which may have changed since. */
  markExported: (take, { exportedAt, signature = computeExportSignature(take) }) =>
    ({ exportedAt, exportSignature: signature })
}

/** What each camera last reported of its full-quality files. */
const COPY_OPERATIONS = {
  setOriginal: ({ originals }, { clipId, isStored, isImported }) =>
    ({ originals: { ...originals, [clipId]: { isStored, isImported } } }),

  /** An original changes after its clip was collected if it gets its index late. */
  setFingerprint: ({ clips }, { clip, fingerprint }) =>
    ({ clips: updateMatches(clips, (other) => isSameClip(other, clip), { fingerprint }) })
}

export const TAKE_OPERATIONS_BY_PART = {
  journal: JOURNAL_OPERATIONS,
  collection: COLLECTION_OPERATIONS,
  placement: PLACEMENT_OPERATIONS,
  levels: LEVELS_OPERATIONS,
  audioDelay: AUDIO_DELAY_OPERATIONS,
  edit: EDIT_OPERATIONS,
  label: LABEL_OPERATIONS,
  export: EXPORT_OPERATIONS,
  copies: COPY_OPERATIONS
}
