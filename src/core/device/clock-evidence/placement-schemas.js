// What a placement is derived from, in records and in messages.

import {
  BOOLEAN_SCHEMA, COUNT_SCHEMA, defineArray, defineInteger, defineNullable, defineNumber, defineObject, UUID_SCHEMA
} from '#core/foundation/common/schema.js'

/** The largest magnitude of a time or an offset: about 70 years, so that a sum of three is still a safe integer. */
export const MAX_CLOCK_TIME_US = 2 ** 51
export const CLOCK_TIME_SCHEMA = defineInteger(-MAX_CLOCK_TIME_US, MAX_CLOCK_TIME_US)

/** A recording's first frame: in the local time of `bootId`, and in session time as its camera estimated it. */
export const RAW_TIMES_SCHEMA = defineObject({
  sessionId: UUID_SCHEMA, bootId: UUID_SCHEMA, firstFrameUs: CLOCK_TIME_SCHEMA, sessionUs: CLOCK_TIME_SCHEMA
})

/** `originUs` is the local time of frame 0 in that boot. `errorUs` is null while it rests on the wall clock. */
export const HOST_BOOT_PROPERTIES =
  { bootId: UUID_SCHEMA, originUs: CLOCK_TIME_SCHEMA, errorUs: defineNullable(COUNT_SCHEMA) }

/** A take's frame 0: in session time, and in each boot of its host from Roll to Cut. */
export const HOST_CLOCK_SCHEMA = defineObject({
  deviceId: UUID_SCHEMA, sessionUs: CLOCK_TIME_SCHEMA, boots: defineArray(defineObject(HOST_BOOT_PROPERTIES))
})

/** Optional wherever they are stored. `errorMs` is one standard deviation, and null for an unaligned clip. */
export const ALIGNMENT_PROPERTIES = { isAligned: BOOLEAN_SCHEMA, errorMs: defineNullable(defineNumber(0)) }
