// The catalog: a phone's finished recordings and the edits of its takes, as a desktop sees them. It holds no path.

import { AUDIO_GAP_PROPERTIES } from '#core/capture/recordings/audio-gaps.js'
import { CLIP_TAKE_SCHEMA, SOLO_TAKE_PROPERTIES } from '#core/capture/recordings/recording-format.js'
import {
  BOOLEAN_SCHEMA, COUNT_SCHEMA, DATE_SCHEMA, defineArray, defineNullable, defineObject, definePattern, SLOT_SCHEMA,
  STRING_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { listPlacedClips } from '#core/library/takes/placed-clips.js'
import { TAKE_FORMAT } from '#core/library/takes/take-format.js'
import { CLIP_TIMING_PROPERTIES } from '#core/library/transfers/transfer-message-types.js'

const pickProperties = (object, names) =>
  Object.fromEntries(names.filter((name) => name in object).map((name) => [name, object[name]]))
const pickDeclared = (object, schema) => pickProperties(object, Object.keys(schema.entries))

const CLIP_SCHEMA = defineObject(
  { ...CLIP_TIMING_PROPERTIES, hasExternalMic: BOOLEAN_SCHEMA, take: CLIP_TAKE_SCHEMA },
  { ...AUDIO_GAP_PROPERTIES, ...SOLO_TAKE_PROPERTIES }
)
const CAMERA_SCHEMA = defineObject({
  slot: SLOT_SCHEMA,
  deviceId: UUID_SCHEMA,
  name: STRING_SCHEMA,
  /** Null until the camera has given its host the final list. */
  clipIds: defineNullable(defineArray(UUID_SCHEMA))
})

/** `audioDelayMs` is how much later than its video the clip's audio is in the file. */
const PLACEMENT_SCHEMA = defineObject(
  { id: UUID_SCHEMA, ...pickProperties(CLIP_TIMING_PROPERTIES, ['offsetMs', 'skewPpm']) },
  { audioDelayMs: CLIP_TIMING_PROPERTIES.durationMs }
)

/** `clip` is null for a photo. `importerIds` are the desktops that have confirmed a copy. */
export const RECORDING_SCHEMA = defineObject({
  id: UUID_SCHEMA,
  createdAt: DATE_SCHEMA,
  extension: definePattern(/^[a-z0-9]{1,5}$/),
  sizeBytes: COUNT_SCHEMA,
  hasCopy: BOOLEAN_SCHEMA,
  clip: defineNullable(CLIP_SCHEMA)
}, { importerIds: defineArray(UUID_SCHEMA) })

export const EDIT_SCHEMA = defineObject({
  ...pickProperties(TAKE_FORMAT.schema.entries, [
    'id', 'number', 'fps', 'orientation', 'startTC', 'frameCount', 'initialSlot', 'switches', 'edits', 'markers',
    'soundMode', 'soundCameraSlot', 'mixLevels'
  ]),
  createdAt: DATE_SCHEMA,
  cameras: defineArray(CAMERA_SCHEMA)
}, {
  // The host has the clock evidence of every phone, so these replace each camera's own placement.
  clipPlacements: defineArray(PLACEMENT_SCHEMA)
})

export const CATALOG_FORMAT = {
  version: 1,
  schema: defineObject({ recordings: defineArray(RECORDING_SCHEMA), edits: defineArray(EDIT_SCHEMA) })
}

function describeRecording (recording) {
  const clip =
    recording.type === 'video'
      ? { ...pickDeclared(recording, CLIP_SCHEMA), take: pickDeclared(recording.take, CLIP_TAKE_SCHEMA) }
      : null
  const importerIds = recording.copies?.flatMap(({ deviceId }) => deviceId ?? [])
  return pickDeclared(
    { ...recording, clip, importerIds, extension: recording.path.split('.').pop().toLowerCase() },
    RECORDING_SCHEMA
  )
}

function describeEdit (take) {
  const cameras = take.cameras.map(({ slot, deviceId, name, isClipListFinal }) => {
    const clips = take.clips.filter((clip) => clip.deviceId === deviceId && !clip.isUnidentified)
    return { slot, deviceId, name, clipIds: isClipListFinal ? clips.map(({ id }) => id) : null }
  })
  const hasPlacements = take.hostClock || take.clipOffsets ||
    take.clips.some(({ sourceTakeId, audioDelayMs }) => sourceTakeId || audioDelayMs)
  const clipPlacements =
    hasPlacements ? listPlacedClips(take).map((clip) => pickDeclared(clip, PLACEMENT_SCHEMA)) : undefined
  return pickDeclared({ ...take, cameras, clipPlacements }, EDIT_SCHEMA)
}

/** A damaged recording is listed too, because a repair tool on the desktop may still recover it. */
export const buildCatalog = (recordings, takes) => ({
  recordings: recordings.filter(({ status }) => status === 'complete' || status === 'damaged').map(describeRecording),
  edits: takes.filter(({ isStopped }) => isStopped).map(describeEdit)
})
