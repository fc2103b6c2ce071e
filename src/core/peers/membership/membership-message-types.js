// Messages about who is in the shoot.

import { BOOLEAN_SCHEMA, defineObject } from '#core/foundation/common/schema.js'

import { MEMBER_ROLES } from './roles.js'

export const MEMBERSHIP_MESSAGE_TYPES = {
  /** The member's user left the shoot, so its slot is free. `isPaired` is false if they also deleted the host. */
  'membership/leave': { channel: 'control', senders: MEMBER_ROLES, schema: defineObject({ isPaired: BOOLEAN_SCHEMA }) }
}
