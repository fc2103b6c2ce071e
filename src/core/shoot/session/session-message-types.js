// The session's messages.
//
//   report          What a member holds. Its `revision` is null on connecting. `interruptedTakeId` echoes the shared
//                   state's, so that a report from before a sleep resumes nothing.
//   state, patch    The whole shared state, and its changes since `revision - 1`.
//   events          Events that the receiver lacks. A member acts on the `summary`, or once `hasMore` is false.
//   events-request  The member holds events that the host lacks.
//   release         The host has all of the take or has deleted it, so the member may delete its copy.
//
// The host refuses a command after its `deadlineUs`. Each command names the take, marker or countdown that it concerns,
// so a repeat has no effect even after the host restarts.

import { HOST_ROLES, MEMBER_ROLES, PHONE_ROLES } from '#core/foundation/common/roles.js'
import {
  BOOLEAN_SCHEMA, COUNT_SCHEMA, DATE_SCHEMA, defineArray, defineEnum, defineNullable, defineObject, definePattern,
  defineString, INSTANT_SCHEMA, SLOT_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { SLOTS } from '#core/foundation/common/slots.js'
import { ORIENTATION_MODES } from '#core/foundation/services/camera-settings.js'
import { MARKER_SOURCE_SCHEMA, ORIENTATION_SCHEMA, TAKE_FPS_SCHEMA } from '#core/library/takes/take-format.js'
import {
  BATCH_SCHEMA, CAMERA_IDENTITY_PROPERTIES, TAKE_SUMMARY_SCHEMA, TIER_SCHEMA, VERSION_VECTOR_SCHEMA
} from '#core/shoot/journal/journal-schemas.js'

export const MAX_REPORTED_JOURNALS = 4
export const COMMAND_DEADLINE_MS = 2000
export const COMMAND_TIMEOUT_MS = COMMAND_DEADLINE_MS + 500

export const SESSION_SCHEMA = defineObject({
  id: UUID_SCHEMA,
  leadDeviceId: UUID_SCHEMA,
  role: defineEnum([...HOST_ROLES, 'camera']),
  // The host's time of day at session time 0, in nanoseconds.
  timecodeOrigin: definePattern(/^\d{1,14}$/),
  createdAt: DATE_SCHEMA
})

const FORMAT_NAME_SCHEMA = defineString(16)
const FORMAT_NAMES_SCHEMA = defineArray(FORMAT_NAME_SCHEMA, 16)

const CAMERA_STATUS_PROPERTIES = {
  batteryPct: defineNullable(COUNT_SCHEMA),
  isCharging: BOOLEAN_SCHEMA,
  storageFreeMB: defineNullable(COUNT_SCHEMA),
  minutesLeft: defineNullable(COUNT_SCHEMA),
  thermalState: defineEnum(['nominal', 'fair', 'serious', 'critical']),
  orientation: ORIENTATION_SCHEMA,
  orientationMode: defineEnum(ORIENTATION_MODES),
  heldOrientation: defineNullable(ORIENTATION_SCHEMA),
  resolution: defineNullable(FORMAT_NAME_SCHEMA),
  colour: defineNullable(FORMAT_NAME_SCHEMA),
  formatOptions: defineNullable(defineObject({ resolution: FORMAT_NAMES_SCHEMA, colour: FORMAT_NAMES_SCHEMA })),
  supportsLiveProxy: defineNullable(BOOLEAN_SCHEMA),
  isSynced: BOOLEAN_SCHEMA,
  isReady: BOOLEAN_SCHEMA,
  isFpsSupported: BOOLEAN_SCHEMA,
  isMicrophoneInterrupted: BOOLEAN_SCHEMA,
  isMicrophoneLost: BOOLEAN_SCHEMA,
  problemCode: defineNullable(defineString(64)),
  problemReason: defineNullable(defineString(32)),
  // The remaining fields describe the recording of `takeId`.
  takeId: defineNullable(UUID_SCHEMA),
  recordingState: defineEnum(['idle', 'starting', 'unconfirmed', 'recording', 'interrupted', 'stopped']),
  recentDropCount: COUNT_SCHEMA
}

const CAMERA_PROPERTIES = {
  ...CAMERA_IDENTITY_PROPERTIES,
  ...CAMERA_STATUS_PROPERTIES,
  connection: defineEnum(['connecting', 'connected', 'lost']),
  // Still connected, but missing its heartbeats.
  isSilent: BOOLEAN_SCHEMA
}

const SHARED_PROPERTIES = {
  session: SESSION_SCHEMA,
  tier: TIER_SCHEMA,
  fps: TAKE_FPS_SCHEMA,
  openingSlot: defineNullable(SLOT_SCHEMA),
  nextTakeNumber: COUNT_SCHEMA,
  // The host was away from this take, and does not know whether it continues.
  interruptedTakeId: defineNullable(UUID_SCHEMA),
  storageFreeMB: defineNullable(COUNT_SCHEMA)
}

const OPTIONAL_SHARED_PROPERTIES = { countdownEndUs: defineNullable(INSTANT_SCHEMA) }

export const SHARED_STATE_SCHEMA = defineObject(
  { ...SHARED_PROPERTIES, cameras: defineArray(defineObject(CAMERA_PROPERTIES), SLOTS.length) },
  OPTIONAL_SHARED_PROPERTIES
)

const PATCH_SCHEMA = defineObject(
  { cameras: defineArray(defineObject({}, CAMERA_PROPERTIES), SLOTS.length) },
  { ...SHARED_PROPERTIES, ...OPTIONAL_SHARED_PROPERTIES }
)

const JOURNAL_VERSION_PROPERTIES = { takeId: UUID_SCHEMA, versionVector: VERSION_VECTOR_SCHEMA }
const REPORTED_JOURNAL_SCHEMA = defineObject(JOURNAL_VERSION_PROPERTIES, { summaryVector: VERSION_VECTOR_SCHEMA })

const defineMessage = (senders, properties, optionalProperties) =>
  ({ channel: 'control', senders, schema: defineObject(properties, optionalProperties) })

const defineCommand = (properties) => ({
  ...defineMessage(MEMBER_ROLES, { sessionId: UUID_SCHEMA, deadlineUs: INSTANT_SCHEMA, ...properties }),
  isCommand: true
})

export const SESSION_MESSAGE_TYPES = {
  'session/state': defineMessage(HOST_ROLES, { revision: COUNT_SCHEMA, shared: SHARED_STATE_SCHEMA }),
  'session/patch': defineMessage(HOST_ROLES, { revision: COUNT_SCHEMA, patch: PATCH_SCHEMA }),
  'session/report': defineMessage(MEMBER_ROLES, {
    revision: defineNullable(COUNT_SCHEMA),
    journals: defineArray(REPORTED_JOURNAL_SCHEMA, MAX_REPORTED_JOURNALS),
    cameraStatus: defineNullable(defineObject(CAMERA_STATUS_PROPERTIES))
  }, { interruptedTakeId: UUID_SCHEMA }),
  'session/events': defineMessage(PHONE_ROLES, {
    takeId: UUID_SCHEMA,
    batch: BATCH_SCHEMA,
    hasMore: BOOLEAN_SCHEMA
  }, { summary: TAKE_SUMMARY_SCHEMA }),
  'session/events-request': defineMessage(HOST_ROLES, JOURNAL_VERSION_PROPERTIES),
  'session/release': defineMessage(HOST_ROLES, { takeId: UUID_SCHEMA }),
  'session/start': defineCommand({ previousTakeId: defineNullable(UUID_SCHEMA) }),
  'session/stop': defineCommand({ takeId: UUID_SCHEMA }),
  'session/marker': defineCommand({
    takeId: UUID_SCHEMA,
    markerId: UUID_SCHEMA,
    atUs: INSTANT_SCHEMA,
    source: MARKER_SOURCE_SCHEMA
  }),
  'session/cancel-countdown': {
    ...defineCommand({ countdownEndUs: INSTANT_SCHEMA }),
    capability: 'countdown'
  },
  // A null `takeId` chooses the next take's opening angle.
  'session/switch': {
    ...defineCommand({ takeId: defineNullable(UUID_SCHEMA), slot: SLOT_SCHEMA, atUs: INSTANT_SCHEMA }),
    senders: ['remote'],
    capability: 'remote-switching'
  }
}

export const SESSION_COMMAND_TYPES =
  Object.keys(SESSION_MESSAGE_TYPES).filter((type) => SESSION_MESSAGE_TYPES[type].isCommand)
