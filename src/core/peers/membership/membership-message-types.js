// Messages about who is in the shoot.

import { HOST_ROLES, MEMBER_ROLES } from '#core/foundation/common/roles.js'
import { BOOLEAN_SCHEMA, defineArray, defineObject, defineString, UUID_SCHEMA } from '#core/foundation/common/schema.js'

export const MEMBERSHIP_MESSAGE_TYPES = {
  /** The member's user left the shoot, so its slot is free. `isPaired` is false if they also deleted the host. */
  'membership/leave': { channel: 'control', senders: MEMBER_ROLES, schema: defineObject({ isPaired: BOOLEAN_SCHEMA }) },
  /** The host's user left the shoot. Members keep looking for the host, in case it opens the shoot again. */
  'membership/end': { channel: 'control', senders: HOST_ROLES, schema: defineObject({}) },
  /** To a Remote: each capability that the host has and one of its cameras lacks. */
  'membership/set-missing-capabilities': {
    channel: 'control',
    senders: HOST_ROLES,
    isCommand: true,
    schema: defineObject({
      entries: defineArray(defineObject({ deviceId: UUID_SCHEMA, capability: defineString(64) }))
    })
  }
}
