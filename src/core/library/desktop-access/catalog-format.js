// The form of a catalog. A desktop's manifest stores its recordings, edits and projects too.

import { AUDIO_GAP_PROPERTIES } from '#core/capture/recordings/audio-gaps.js'
import { CLIP_TAKE_SCHEMA, SOLO_TAKE_PROPERTIES } from '#core/capture/recordings/recording-format.js'
import { pickProperties } from '#core/foundation/common/objects.js'
import {
  BOOLEAN_SCHEMA, COUNT_SCHEMA, DATE_SCHEMA, defineArray, defineEnum, defineNullable, defineObject, definePattern,
  NUMBER_SCHEMA, SLOT_SCHEMA, STRING_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { FINGERPRINT_SCHEMA } from '#core/foundation/storage/file-fingerprint.js'
import { CAMERA_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'
import { TAKE_FORMAT } from '#core/library/takes/take-format.js'
import { CLIP_TIMING_PROPERTIES } from '#core/library/transfers/transfer-message-types.js'

export const pickDeclared = (object, schema) => pickProperties(object, Object.keys(schema.entries))

const EXTENSION_SCHEMA = definePattern(/^[a-z0-9]{1,5}$/)
/** `fps` is the rate at which the camera recorded, which its frame times do not always show. */
const ORIGINAL_PROPERTIES =
  { ...AUDIO_GAP_PROPERTIES, fps: defineEnum(CAMERA_FPS_VALUES), fingerprint: FINGERPRINT_SCHEMA }

export const CLIP_SCHEMA = defineObject(
  { ...CLIP_TIMING_PROPERTIES, hasExternalMic: BOOLEAN_SCHEMA, take: CLIP_TAKE_SCHEMA },
  { ...ORIGINAL_PROPERTIES, ...SOLO_TAKE_PROPERTIES }
)

/** `clip` is null for a photo. `importerIds` are the desktops that have confirmed a copy. */
export const RECORDING_SCHEMA = defineObject({
  id: UUID_SCHEMA,
  createdAt: DATE_SCHEMA,
  extension: EXTENSION_SCHEMA,
  sizeBytes: COUNT_SCHEMA,
  hasCopy: BOOLEAN_SCHEMA,
  clip: defineNullable(CLIP_SCHEMA)
}, { importerIds: defineArray(UUID_SCHEMA) })

const CAMERA_SCHEMA = defineObject({
  slot: SLOT_SCHEMA,
  deviceId: UUID_SCHEMA,
  name: STRING_SCHEMA,
  /** Null until the camera has given its host the final list. */
  clipIds: defineNullable(defineArray(UUID_SCHEMA))
})

/** `audioDelayMs` is how much later than its video the clip's audio is in the file. */
export const PLACEMENT_SCHEMA = defineObject(
  { id: UUID_SCHEMA, ...pickProperties(CLIP_TIMING_PROPERTIES, ['offsetMs', 'skewPpm']) },
  { audioDelayMs: NUMBER_SCHEMA, isAligned: BOOLEAN_SCHEMA }
)

/** `startMs` is in clip time. A partial file is followed by the clip's remainder. */
export const PROXY_FILE_PROPERTIES = {
  id: definePattern(/^proxy-[0-9a-f-]{36}$/),
  sizeBytes: COUNT_SCHEMA,
  startMs: CLIP_TIMING_PROPERTIES.durationMs,
  isPartial: BOOLEAN_SCHEMA
}

/** What a host knows of a clip's original, and the proxy files that it holds. */
export const CLIP_FILES_SCHEMA = defineObject({
  id: UUID_SCHEMA,
  deviceId: UUID_SCHEMA,
  extension: EXTENSION_SCHEMA,
  durationMs: CLIP_TIMING_PROPERTIES.durationMs,
  hasExternalMic: BOOLEAN_SCHEMA,
  proxyFiles: defineArray(defineObject(PROXY_FILE_PROPERTIES))
}, ORIGINAL_PROPERTIES)

export const EDIT_SCHEMA = defineObject({
  ...pickProperties(TAKE_FORMAT.schema.entries, [
    'id', 'number', 'name', 'fps', 'orientation', 'startTC', 'frameCount', 'initialSlot', 'switches', 'edits',
    'markers', 'soundMode', 'soundCameraSlot', 'mixLevels'
  ]),
  createdAt: DATE_SCHEMA,
  cameras: defineArray(CAMERA_SCHEMA)
}, {
  // The host has the clock evidence of every phone, so these replace each camera's own placement.
  clipPlacements: defineArray(PLACEMENT_SCHEMA),
  clipFiles: defineArray(CLIP_FILES_SCHEMA),
  // Present if the take's loudness is normalized. It changes whenever the result of `desktop/get-gains` may.
  gainSignature: STRING_SCHEMA
})

export const PROJECT_SCHEMA =
  defineObject({ id: UUID_SCHEMA, name: STRING_SCHEMA, createdAt: DATE_SCHEMA, takeIds: defineArray(UUID_SCHEMA) })

export const CATALOG_FORMAT = {
  version: 1,
  schema: defineObject(
    { recordings: defineArray(RECORDING_SCHEMA), edits: defineArray(EDIT_SCHEMA) },
    { projects: defineArray(PROJECT_SCHEMA), thumbnailTakeIds: defineArray(UUID_SCHEMA) }
  )
}
