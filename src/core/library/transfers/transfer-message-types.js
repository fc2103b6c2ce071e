// The commands with which a host learns of a camera's recordings. "Host" and "camera" are the roles that the two phones
// had in the take, so a phone in any role may send them.
//
// - `transfer/list-clips`, from the host, releases clips, rejects damaged proxies, asks again for the released
//   recordings of `resendTakeIds`, and reads the offers that changed after `cursor`. A null or unknown cursor lists
//   every offer. After the last page a stopped take has all its clips, unless it is `activeTakeId` or its number is at
//   least `recordingTakeNumber`, the take whose file the camera still writes.
// - `transfer/clips-changed`, from the camera, prompts that request.
// - `transfer/find-take`, from the camera, looks up the take of a file that has lost its record.
//
// In an offer, `proxyId` is null until an encode starts, and `proxyBytesTotal` is an estimate until `isProxyComplete`.
// With a `partialProxy`, those three describe the remainder, which starts at `remainderStartMs` in clip time.

import { AUDIO_GAP_PROPERTIES } from '#core/capture/recordings/audio-gaps.js'
import { RAW_TIMES_SCHEMA } from '#core/device/clock-evidence/placement-schemas.js'
import { PHONE_ROLES } from '#core/foundation/common/roles.js'
import {
  BOOLEAN_SCHEMA, COUNT_SCHEMA, DATE_SCHEMA, defineArray, defineEnum, defineNullable, defineNumber, defineObject,
  definePattern, defineString, SLOT_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { FINGERPRINT_SCHEMA } from '#core/foundation/storage/file-fingerprint.js'
import { CAMERA_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'
import { MAX_DESCRIBED_CLIP_COUNT } from '#core/library/takes/clip-fields.js'
import { TAKE_FPS_SCHEMA } from '#core/library/takes/take-format.js'

export const MAX_LISTED_CLIP_COUNT = 16
export const MAX_REQUEST_ID_COUNT = 32
const MAX_TIME_MS = 1e10

// Not an enum, because a read blocker of the storage policy is passed on as it is.
const DELAY_REASON_SCHEMA = defineNullable(definePattern(/^[a-zA-Z]{1,32}$/))
const CURSOR_SCHEMA = defineObject({ listId: UUID_SCHEMA, revision: COUNT_SCHEMA })
const IDS_SCHEMA = defineArray(UUID_SCHEMA, MAX_REQUEST_ID_COUNT)

export const CLIP_TIMING_PROPERTIES = {
  offsetMs: defineNumber(-MAX_TIME_MS, MAX_TIME_MS),
  skewPpm: defineNumber(-10_000, 10_000),
  durationMs: defineNumber(0, MAX_TIME_MS)
}

const OFFER_SCHEMA = defineObject({
  id: UUID_SCHEMA,
  take: defineObject({ id: UUID_SCHEMA, number: COUNT_SCHEMA, createdAt: DATE_SCHEMA }),
  status: defineEnum(['recording', 'unrecovered', 'complete', 'damaged']),
  delayReason: DELAY_REASON_SCHEMA,
  slot: SLOT_SCHEMA,
  fullFilePath: defineString(128),
  ...CLIP_TIMING_PROPERTIES,
  width: COUNT_SCHEMA,
  height: COUNT_SCHEMA,
  hasExternalMic: BOOLEAN_SCHEMA,
  proxyId: defineNullable(UUID_SCHEMA),
  proxyBytesTotal: COUNT_SCHEMA,
  isProxyComplete: BOOLEAN_SCHEMA
}, {
  ...AUDIO_GAP_PROPERTIES,
  rawTimes: RAW_TIMES_SCHEMA,
  isAligned: BOOLEAN_SCHEMA,
  hasBluetoothMic: BOOLEAN_SCHEMA,
  fingerprint: FINGERPRINT_SCHEMA,
  fps: defineEnum(CAMERA_FPS_VALUES),
  partialProxy: defineObject({
    proxyId: UUID_SCHEMA,
    proxyBytesTotal: COUNT_SCHEMA,
    remainderStartMs: CLIP_TIMING_PROPERTIES.durationMs,
    isEvicted: BOOLEAN_SCHEMA
  })
})

const FOUND_TAKE_SCHEMA = defineObject({
  take: defineNullable(defineObject({
    ...OFFER_SCHEMA.entries.take.entries, slot: SLOT_SCHEMA, fps: TAKE_FPS_SCHEMA, startTC: COUNT_SCHEMA
  })),
  clips: defineArray(defineObject({
    id: UUID_SCHEMA,
    fullFilePath: defineString(128),
    offsetMs: CLIP_TIMING_PROPERTIES.offsetMs,
    skewPpm: CLIP_TIMING_PROPERTIES.skewPpm,
    hasExternalMic: BOOLEAN_SCHEMA,
    isProxyNeeded: BOOLEAN_SCHEMA
  }, { rawTimes: RAW_TIMES_SCHEMA }), MAX_DESCRIBED_CLIP_COUNT)
})

export const TRANSFER_MESSAGE_TYPES = {
  'transfer/find-take': {
    channel: 'control',
    senders: PHONE_ROLES,
    isCommand: true,
    maxBodyBytes: 48_000,
    schema: defineObject({ number: COUNT_SCHEMA }),
    resultSchema: FOUND_TAKE_SCHEMA
  },
  'transfer/list-clips': {
    channel: 'control',
    senders: PHONE_ROLES,
    isCommand: true,
    maxBodyBytes: 48_000,
    schema: defineObject({
      cursor: defineNullable(CURSOR_SCHEMA),
      releasedClipIds: IDS_SCHEMA,
      rejectedProxyIds: IDS_SCHEMA,
      resendTakeIds: IDS_SCHEMA
    }, { isEnding: BOOLEAN_SCHEMA }),
    resultSchema: defineObject({
      cursor: CURSOR_SCHEMA,
      hasMore: BOOLEAN_SCHEMA,
      clips: defineArray(OFFER_SCHEMA, MAX_LISTED_CLIP_COUNT),
      removedClipIds: IDS_SCHEMA,
      activeTakeId: defineNullable(UUID_SCHEMA),
      recordingTakeNumber: defineNullable(COUNT_SCHEMA),
      delayReason: DELAY_REASON_SCHEMA
    })
  },
  'transfer/clips-changed': { channel: 'control', senders: PHONE_ROLES, isCommand: true, schema: defineObject({}) }
}
