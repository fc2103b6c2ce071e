// The stored form of a Take. take-parts.js gives each field its one writer.
//
// - `startTC` is the time of day at frame 0, in frames.
// - `isStopUnknown` marks a take that was closed without a Cut, so its duration follows its clips.
// - `status` is `receiving` until every camera is complete or skipped, and `exported` while the take matches its
//   `exportSignature`.
// - `edits` apply in order, to take frames with `endFrame` excluded. A `cut` only splits a segment. A `reswitch` from
//   Auto cut has `switches` inside its range. A moved cut has `replacedCutFrame`, which removes any split at that
//   frame.
// - `clipOffsets` are the user's positions, and `originals` the cameras' reports, both by clip id. A clip without a
//   report is stored and not imported.
// - A camera `isSkipped` after "Continue without camera", and its proxies still join the take. `lossReason` says why
//   one of its recordings will not arrive, and `resendTakeIds` is a pending request for new proxies.
// - A clip is playable once it has a `proxyPath`, and its duration and size are then the proxy's. It has a
//   `sourceTakeId` if it was recorded for an earlier take. The host never opens `fullFilePath`.
// - `hasRefusedClip` says that a recording exceeded the take's limit of cameras or of clips.

import { AUDIO_GAP_PROPERTIES } from '#core/capture/recordings/audio-gaps.js'
import {
  ALIGNMENT_PROPERTIES, HOST_CLOCK_SCHEMA, RAW_TIMES_SCHEMA
} from '#core/device/clock-evidence/placement-schemas.js'
import { HOST_ROLES } from '#core/foundation/common/roles.js'
import {
  BOOLEAN_SCHEMA, COUNT_SCHEMA, defineArray, defineDictionary, defineEnum, defineNullable, defineObject, NUMBER_SCHEMA,
  SLOT_SCHEMA, STRING_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { FINGERPRINT_SCHEMA } from '#core/foundation/storage/file-fingerprint.js'
import { CAMERA_FPS_VALUES, TAKE_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'

// A take's journal and messages have these fields too.
export const TAKE_FPS_SCHEMA = defineEnum(TAKE_FPS_VALUES)
export const ORIENTATION_SCHEMA = defineEnum(['landscape', 'portrait'])
export const MARKER_SOURCE_SCHEMA = defineEnum(['voice', 'button', 'watch'])
export const ORIGINAL_PROPERTIES = { isStored: BOOLEAN_SCHEMA, isImported: BOOLEAN_SCHEMA }

export const EDIT_TYPES = ['cut', 'delete', 'trimStart', 'trimEnd', 'reswitch', 'restore']
export const MAX_NAME_LENGTH = 80

const SWITCHES_SCHEMA = defineArray(defineObject({ atFrame: COUNT_SCHEMA, slot: SLOT_SCHEMA }))

const EDIT_SCHEMA = defineObject(
  { type: defineEnum(EDIT_TYPES), startFrame: COUNT_SCHEMA, endFrame: COUNT_SCHEMA },
  { slot: SLOT_SCHEMA, switches: SWITCHES_SCHEMA, replacedCutFrame: COUNT_SCHEMA, projectStep: COUNT_SCHEMA }
)

const MARKER_SCHEMA = defineObject(
  { id: STRING_SCHEMA, atMs: NUMBER_SCHEMA, source: MARKER_SOURCE_SCHEMA },
  { label: STRING_SCHEMA }
)

const CAMERA_SCHEMA = defineObject(
  { slot: SLOT_SCHEMA, deviceId: UUID_SCHEMA, name: STRING_SCHEMA },
  {
    wasLost: BOOLEAN_SCHEMA,
    isClipListFinal: BOOLEAN_SCHEMA,
    isSkipped: BOOLEAN_SCHEMA,
    lossReason: defineEnum(['missing', 'damaged']),
    resendTakeIds: defineArray(UUID_SCHEMA)
  }
)

const PROXY_FILE_PROPERTIES =
  { proxyPath: defineNullable(STRING_SCHEMA), proxyBytesReceived: COUNT_SCHEMA, proxyBytesTotal: COUNT_SCHEMA }

const PARTIAL_PROXY_SCHEMA = defineObject(
  { ...PROXY_FILE_PROPERTIES, proxyId: UUID_SCHEMA, isProxyVerified: BOOLEAN_SCHEMA, remainderStartMs: NUMBER_SCHEMA })

const CLIP_SCHEMA = defineObject({
  id: UUID_SCHEMA,
  slot: SLOT_SCHEMA,
  deviceId: UUID_SCHEMA,
  fullFilePath: STRING_SCHEMA,
  ...PROXY_FILE_PROPERTIES,
  offsetMs: NUMBER_SCHEMA,
  skewPpm: NUMBER_SCHEMA,
  durationMs: NUMBER_SCHEMA,
  width: COUNT_SCHEMA,
  height: COUNT_SCHEMA,
  hasExternalMic: BOOLEAN_SCHEMA
}, {
  rawTimes: RAW_TIMES_SCHEMA,
  ...ALIGNMENT_PROPERTIES,
  proxyId: defineNullable(UUID_SCHEMA),
  rejectedProxyId: UUID_SCHEMA,
  partialProxy: defineNullable(PARTIAL_PROXY_SCHEMA),
  fingerprint: FINGERPRINT_SCHEMA,
  fps: defineEnum(CAMERA_FPS_VALUES),
  sourceTakeId: UUID_SCHEMA,
  ...AUDIO_GAP_PROPERTIES,
  levelsFileBytes: COUNT_SCHEMA,
  hasBluetoothMic: BOOLEAN_SCHEMA,
  audioDelayMs: NUMBER_SCHEMA,
  measuredAudioDelay:
    defineObject({ delayMs: defineNullable(NUMBER_SCHEMA), referenceCount: COUNT_SCHEMA, isReviewed: BOOLEAN_SCHEMA }),
  isUnidentified: BOOLEAN_SCHEMA,
  isProxyComplete: BOOLEAN_SCHEMA,
  isProxyVerified: BOOLEAN_SCHEMA
})

export const TAKE_FORMAT = {
  version: 2,
  // Every field that version 2 adds is optional.
  migrations: { 1: (take) => take },
  schema: defineObject({
    id: UUID_SCHEMA,
    sessionId: UUID_SCHEMA,
    number: COUNT_SCHEMA,
    createdAt: STRING_SCHEMA,
    hostRole: defineEnum(HOST_ROLES),
    fps: TAKE_FPS_SCHEMA,
    orientation: ORIENTATION_SCHEMA,
    startTC: COUNT_SCHEMA,
    isStopped: BOOLEAN_SCHEMA,
    durationMs: NUMBER_SCHEMA,
    frameCount: COUNT_SCHEMA,
    status: defineEnum(['recording', 'receiving', 'ready', 'exported']),
    exportedAt: defineNullable(STRING_SCHEMA),
    initialSlot: SLOT_SCHEMA,
    switches: SWITCHES_SCHEMA,
    edits: defineArray(EDIT_SCHEMA),
    redoEdits: defineArray(EDIT_SCHEMA),
    markers: defineArray(MARKER_SCHEMA),
    soundMode: defineEnum(['single', 'follow', 'mix']),
    soundCameraSlot: defineNullable(SLOT_SCHEMA),
    mixLevels: defineDictionary(NUMBER_SCHEMA),
    cameras: defineArray(CAMERA_SCHEMA),
    clips: defineArray(CLIP_SCHEMA)
  }, {
    name: STRING_SCHEMA,
    isStarred: BOOLEAN_SCHEMA,
    clipOffsets: defineDictionary(NUMBER_SCHEMA),
    isStopUnknown: BOOLEAN_SCHEMA,
    limitMs: COUNT_SCHEMA,
    hasRefusedClip: BOOLEAN_SCHEMA,
    isLoudnessNormalized: BOOLEAN_SCHEMA,
    hostClock: HOST_CLOCK_SCHEMA,
    exportSignature: STRING_SCHEMA,
    originals: defineDictionary(defineObject(ORIGINAL_PROPERTIES))
  })
}
