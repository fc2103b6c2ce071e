import { PHONE_ROLES } from '#core/foundation/common/roles.js'
import { defineArray, defineEnum, defineObject, INSTANT_SCHEMA, UUID_SCHEMA } from '#core/foundation/common/schema.js'
import { SLOTS } from '#core/foundation/common/slots.js'
import { NAME_SCHEMA } from '#core/link/handshake/device-identity.js'

const OUTCOME_SCHEMA =
  defineObject({ name: NAME_SCHEMA, status: defineEnum(['taken', 'failed', 'unconfirmed', 'unsupported']) })

export const VOICE_MESSAGE_TYPES = {
  'voice/photo': {
    channel: 'control',
    senders: PHONE_ROLES,
    schema: defineObject({ sessionId: UUID_SCHEMA, spokenAtUs: INSTANT_SCHEMA }),
    resultSchema: defineObject({ outcomes: defineArray(OUTCOME_SCHEMA, SLOTS.length) }),
    isCommand: true
  }
}
