// The format of a take's journal, on disk and on the link. A newer release may add fields to an event, and event types:
// both are valid here, so they are stored and relayed unchanged. A known field keeps its type and its set of values.
//
//   start   The first event, and only there.
//   camera  A camera joined, was renamed or was lost.
//   switch  Replaces a switch at the same frame.
//   undo    Removes the last switch if it is at that frame.
//   marker  There is one marker for each `id`.
//   clock   The host rebooted, or has a better origin for that boot. It can follow the stop.
//   stop    `stopUs` is the exclusive end of the take.

import { CLOCK_TIME_SCHEMA, HOST_BOOT_PROPERTIES } from '#core/device/clock-evidence/placement-schemas.js'
import { HOST_ROLES } from '#core/foundation/common/roles.js'
import {
  BOOLEAN_SCHEMA, COUNT_SCHEMA, DATE_SCHEMA, defineArray, defineEnum, defineLiteral, defineNullable, defineObject,
  defineOpenObject, definePattern, defineString, defineVariant, INSTANT_SCHEMA, SLOT_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { SLOTS } from '#core/foundation/common/slots.js'
import { MARKER_SOURCE_SCHEMA, ORIENTATION_SCHEMA, TAKE_FPS_SCHEMA } from '#core/library/takes/take-format.js'

/** The maximum number of events in one batch, which BLE must be able to carry. */
export const MAX_BATCH_EVENTS = 50
/** The maximum JSON size of a batch's events. It fits one message, whatever fields a newer release adds. */
export const MAX_BATCH_BYTES = 8192
/** The maximum number of segments in a journal. Each run of the host's app during a take adds one. */
export const MAX_SEGMENTS = 128

export const TIER_SCHEMA = defineEnum(['free', 'pro', 'lent'])
export const CAMERA_IDENTITY_PROPERTIES = { deviceId: UUID_SCHEMA, slot: SLOT_SCHEMA, name: defineString(128) }
const TAKE_CAMERA_PROPERTIES = { ...CAMERA_IDENTITY_PROPERTIES, wasLost: BOOLEAN_SCHEMA }

export const TAKE_HEADER_SCHEMA = defineOpenObject({
  id: UUID_SCHEMA,
  sessionId: UUID_SCHEMA,
  hostDeviceId: UUID_SCHEMA,
  // A solo camera hosts its own takes.
  hostRole: defineEnum([...HOST_ROLES, 'camera']),
  number: COUNT_SCHEMA,
  createdAt: DATE_SCHEMA,
  startUs: INSTANT_SCHEMA,
  startTC: COUNT_SCHEMA,
  fps: TAKE_FPS_SCHEMA,
  orientation: ORIENTATION_SCHEMA,
  initialSlot: SLOT_SCHEMA,
  tier: TIER_SCHEMA,
  limitMs: defineNullable(COUNT_SCHEMA),
  cameras: defineArray(defineOpenObject(CAMERA_IDENTITY_PROPERTIES), SLOTS.length)
}, {
  // The host's boot at Roll, and the local time of frame 0 in it.
  boot: defineOpenObject({ bootId: UUID_SCHEMA, originUs: CLOCK_TIME_SCHEMA })
})

const EVENT_PROPERTIES = {
  switch: { atFrame: COUNT_SCHEMA, slot: SLOT_SCHEMA },
  undo: { atFrame: COUNT_SCHEMA },
  marker: { marker: defineOpenObject({ id: UUID_SCHEMA, atMs: COUNT_SCHEMA, source: MARKER_SOURCE_SCHEMA }) },
  camera: { camera: defineOpenObject(TAKE_CAMERA_PROPERTIES) },
  clock: { boot: defineOpenObject(HOST_BOOT_PROPERTIES) },
  start: { take: TAKE_HEADER_SCHEMA },
  stop: { stopUs: INSTANT_SCHEMA }
}

// It excludes the known types, so a malformed event of a known type stays invalid.
const UNKNOWN_TYPE_SCHEMA = definePattern(new RegExp(`^(?!(${Object.keys(EVENT_PROPERTIES).join('|')})$).{1,64}$`))

const EVENT_SCHEMA = defineVariant('type', [
  ...Object.entries(EVENT_PROPERTIES)
    .map(([type, properties]) => defineOpenObject({ type: defineLiteral(type), ...properties })),
  defineOpenObject({ type: UNKNOWN_TYPE_SCHEMA })
])

/** Consecutive events of one segment. */
export const BATCH_SCHEMA = defineObject({
  segmentId: COUNT_SCHEMA,
  startIndex: COUNT_SCHEMA,
  events: defineArray(EVENT_SCHEMA, MAX_BATCH_EVENTS)
})

/** How many events of each segment a device holds. */
export const VERSION_VECTOR_SCHEMA =
  defineArray(defineObject({ segmentId: COUNT_SCHEMA, eventCount: COUNT_SCHEMA }), MAX_SEGMENTS)

export const TAKE_SUMMARY_SCHEMA = defineObject({
  takeId: UUID_SCHEMA,
  versionVector: VERSION_VECTOR_SCHEMA,
  cameras: defineArray(defineObject(TAKE_CAMERA_PROPERTIES)),
  onAirSlot: SLOT_SCHEMA,
  stopUs: defineNullable(INSTANT_SCHEMA)
})
