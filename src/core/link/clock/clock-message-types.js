import { HOST_ROLES, MEMBER_ROLES } from '#core/foundation/common/roles.js'
import { COUNT_SCHEMA, defineNullable, defineObject, INSTANT_SCHEMA } from '#core/foundation/common/schema.js'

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
    schema: defineObject({ localSentUs: INSTANT_SCHEMA, hostReceivedUs: INSTANT_SCHEMA, hostSentUs: INSTANT_SCHEMA })
  }
}
