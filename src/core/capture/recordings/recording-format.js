// The stored form of a Recording: one full-quality file on this device. Its `id` is also the id of its clips.
//
// - `status` is `unrecovered` while the file waits for its repair or its drive.
// - `hasCopy` and `copies` describe full-quality copies outside the app. Version 1 has only `hasCopy`.
// - `isRebuilt` marks a record that was rebuilt from its file.
// - `take.hostDeviceId` is null for a solo take.
// - `isProxyNeeded` holds until the host releases the clip. `isProxyDeleted` is true once that host has deleted its
//   proxy of the clip.
// - `proxy.sizeBytes` is null while the proxy is being written.

import { PHOTO_FORMATS } from '#core/capture/photos/photo-settings.js'
import {
  ALIGNMENT_PROPERTIES, HOST_CLOCK_SCHEMA, RAW_TIMES_SCHEMA
} from '#core/device/clock-evidence/placement-schemas.js'
import {
  BOOLEAN_SCHEMA, COUNT_SCHEMA, DATE_SCHEMA, defineArray, defineEnum, defineLiteral, defineNullable, defineObject,
  defineVariant, NUMBER_SCHEMA, SLOT_SCHEMA, STRING_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { CODECS, COLOURS } from '#core/foundation/services/camera-settings.js'
import { FINGERPRINT_SCHEMA } from '#core/foundation/storage/file-fingerprint.js'
import { CAMERA_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'

import { AUDIO_GAP_PROPERTIES } from './audio-gaps.js'
import { COPY_LOCATIONS } from './recording-copies.js'

const FILE_PROPERTIES = {
  id: UUID_SCHEMA,
  createdAt: STRING_SCHEMA,
  path: STRING_SCHEMA,
  status: defineEnum(['recording', 'unrecovered', 'complete', 'damaged']),
  sizeBytes: COUNT_SCHEMA,
  width: COUNT_SCHEMA,
  height: COUNT_SCHEMA,
  hasCopy: BOOLEAN_SCHEMA
}

const OPTIONAL_FILE_PROPERTIES = {
  isRebuilt: BOOLEAN_SCHEMA,
  copies: defineArray(defineObject({ location: defineEnum(COPY_LOCATIONS) }, { deviceId: UUID_SCHEMA }))
}

export const CLIP_TAKE_SCHEMA = defineObject({
  id: UUID_SCHEMA,
  number: COUNT_SCHEMA,
  createdAt: DATE_SCHEMA,
  hostDeviceId: defineNullable(UUID_SCHEMA),
  slot: defineNullable(SLOT_SCHEMA),
  fps: defineEnum(CAMERA_FPS_VALUES),
  startTC: COUNT_SCHEMA
})

const VIDEO_PROPERTIES = {
  type: defineLiteral('video'),
  fps: defineEnum(CAMERA_FPS_VALUES),
  colour: defineEnum(COLOURS),
  codec: defineEnum(CODECS),
  hasExternalMic: BOOLEAN_SCHEMA,
  durationMs: NUMBER_SCHEMA,
  offsetMs: NUMBER_SCHEMA,
  skewPpm: NUMBER_SCHEMA,
  take: CLIP_TAKE_SCHEMA,
  isProxyNeeded: BOOLEAN_SCHEMA,
  proxy: defineNullable(defineObject({ id: UUID_SCHEMA, sizeBytes: defineNullable(COUNT_SCHEMA) }))
}

const TRANSFER_PROPERTIES = {
  isProxyDeleted: BOOLEAN_SCHEMA,
  fingerprint: FINGERPRINT_SCHEMA,
  partialProxy: defineNullable(
    defineObject({ id: UUID_SCHEMA, sizeBytes: COUNT_SCHEMA, frameCount: COUNT_SCHEMA, isEvicted: BOOLEAN_SCHEMA }))
}

const AUDIO_PROPERTIES = { ...AUDIO_GAP_PROPERTIES, hasBluetoothMic: BOOLEAN_SCHEMA }

// A recording without them keeps its stored placement.
const TIMING_PROPERTIES = { rawTimes: RAW_TIMES_SCHEMA, hostClock: HOST_CLOCK_SCHEMA, ...ALIGNMENT_PROPERTIES }

/** A solo take has no Take record, so its recordings hold its markers. `atMs` counts from the take's frame 0. */
export const SOLO_TAKE_PROPERTIES = {
  markers: defineArray(defineObject({ id: UUID_SCHEMA, atMs: COUNT_SCHEMA, source: STRING_SCHEMA }))
}

const PHOTO_PROPERTIES = { type: defineLiteral('photo'), format: defineEnum(PHOTO_FORMATS) }

const defineRecording = (properties, optionalProperties) =>
  defineObject({ ...FILE_PROPERTIES, ...properties }, { ...OPTIONAL_FILE_PROPERTIES, ...optionalProperties })

export const RECORDING_FORMAT = {
  version: 2,
  // Version 2 added only optional properties.
  migrations: { 1: (data) => data },
  schema: defineVariant('type', [
    defineRecording(VIDEO_PROPERTIES, {
      ...TIMING_PROPERTIES, ...AUDIO_PROPERTIES, ...SOLO_TAKE_PROPERTIES, ...TRANSFER_PROPERTIES
    }),
    defineRecording(PHOTO_PROPERTIES)
  ])
}
