// The commands with which a host and a camera agree on a take's clips. docs/transfers.md describes them.

import { HOST_ROLES } from '#core/foundation/common/roles.js'
import {
  BOOLEAN_SCHEMA, COUNT_SCHEMA, defineArray, defineNullable, defineNumber, defineObject, definePattern, defineString,
  UUID_SCHEMA
} from '#core/foundation/common/schema.js'

export const MAX_LISTED_CLIP_COUNT = 16
export const MAX_CAMERA_CLIP_COUNT = 500
export const MAX_TIME_MS = 1e10

// Not an enum, because a read blocker of the storage policy is passed on as it is.
const DELAY_REASON_SCHEMA = definePattern(/^[a-zA-Z]{1,32}$/)
const TAKE_ID_SCHEMA = defineObject({ takeId: UUID_SCHEMA })

export const CLIP_TIMING_PROPERTIES = {
  offsetMs: defineNumber(-MAX_TIME_MS, MAX_TIME_MS),
  skewPpm: defineNumber(-10_000, 10_000),
  durationMs: defineNumber(0, MAX_TIME_MS)
}

const CLIP_SCHEMA = defineObject({
  id: UUID_SCHEMA,
  fullFilePath: defineString(128),
  ...CLIP_TIMING_PROPERTIES,
  width: COUNT_SCHEMA,
  height: COUNT_SCHEMA,
  hasExternalMic: BOOLEAN_SCHEMA,
  proxyId: defineNullable(UUID_SCHEMA),
  proxyBytesTotal: COUNT_SCHEMA,
  isProxyComplete: BOOLEAN_SCHEMA
})

export const TRANSFER_MESSAGE_TYPES = {
  'transfer/list-clips': {
    channel: 'control',
    senders: HOST_ROLES,
    isCommand: true,
    maxBodyBytes: 48_000,
    schema: defineObject({
      takeId: UUID_SCHEMA,
      durationMs: defineNullable(defineNumber(0, MAX_TIME_MS)),
      receivedClipIds: defineArray(UUID_SCHEMA, MAX_CAMERA_CLIP_COUNT),
      rejectedProxyIds: defineArray(UUID_SCHEMA, MAX_CAMERA_CLIP_COUNT)
    }),
    resultSchema: defineObject({
      isFinal: BOOLEAN_SCHEMA,
      clips: defineArray(CLIP_SCHEMA, MAX_LISTED_CLIP_COUNT),
      delayReason: defineNullable(DELAY_REASON_SCHEMA)
    })
  },
  'transfer/clips-changed': { channel: 'control', senders: ['camera'], isCommand: true, schema: TAKE_ID_SCHEMA },
  'transfer/take-deleted': { channel: 'control', senders: HOST_ROLES, isCommand: true, schema: TAKE_ID_SCHEMA }
}
