import { HOST_ROLES, MEMBER_ROLES } from '#core/foundation/common/roles.js'
import { defineObject, INSTANT_SCHEMA, UUID_SCHEMA } from '#core/foundation/common/schema.js'

export const VOICE_MESSAGE_TYPES = {
  'voice/photo': {
    channel: 'control',
    senders: [...HOST_ROLES, ...MEMBER_ROLES],
    schema: defineObject({ sessionId: UUID_SCHEMA, spokenAtUs: INSTANT_SCHEMA }),
    isCommand: true
  }
}
