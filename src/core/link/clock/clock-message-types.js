import { HOST_ROLES, MEMBER_ROLES } from '#core/foundation/common/roles.js'
import {
  COUNT_SCHEMA, defineNullable, defineObject, INSTANT_SCHEMA, UUID_SCHEMA
} from '#core/foundation/common/schema.js'

export const CLOCK_MESSAGE_TYPES = {
  'clock/ping': {
    channel: 'control',
    senders: MEMBER_ROLES,
    // `errorBoundUs` is the sender's own, for the host's connection sheet. It is null until the sender is in sync.
    schema: defineObject({ localSentUs: INSTANT_SCHEMA, errorBoundUs: defineNullable(COUNT_SCHEMA) })
  },
  'clock/pong': {
    channel: 'control',
    senders: HOST_ROLES,
    // All but `localSentUs` are the host's local time. `sessionOriginUs` is that of session time 0.
    schema: defineObject({
      localSentUs: INSTANT_SCHEMA,
      hostBootId: UUID_SCHEMA,
      hostReceivedUs: INSTANT_SCHEMA,
      hostSentUs: INSTANT_SCHEMA,
      sessionOriginUs: INSTANT_SCHEMA
    })
  }
}
