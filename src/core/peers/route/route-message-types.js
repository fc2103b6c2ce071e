// A member repeats its status, and the host answers with its plan until the member has the latest revision.
// A member's `revision` is that of the last plan it received, or 0. `isGroupActive` says that the member, or in a plan
// the group's owner, has an address in the group. `retryCount` counts the user's retries, and a change of it restarts
// every member's attempts. `problemCode` says why the member is on BLE.

import { HOST_ROLES, MEMBER_ROLES } from '#core/foundation/common/roles.js'
import {
  BOOLEAN_SCHEMA, COUNT_SCHEMA, defineArray, defineEnum, defineInteger, defineLiteral, defineNullable, defineObject,
  definePattern, defineVariant, UUID_SCHEMA
} from '#core/foundation/common/schema.js'

export const MAX_ADDRESS_COUNT = 8

const IP_ADDRESS_SCHEMA = definePattern(/^((25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(\.(?!$)|$)){4}$/)
const PORT_SCHEMA = defineInteger(1, 65_535)
const GROUP_MODE_SCHEMA = defineEnum(['direct-5', 'direct-2.4', 'hotspot'])

const NETWORK_SCHEMA = defineObject({
  isWifiOn: BOOLEAN_SCHEMA,
  canCreateGroup: BOOLEAN_SCHEMA,
  hasPeerToPeer: BOOLEAN_SCHEMA,
  is5GhzSupported: BOOLEAN_SCHEMA,
  addresses: defineArray(
    defineObject({ ipAddress: IP_ADDRESS_SCHEMA, prefixLength: defineInteger(0, 32) }),
    MAX_ADDRESS_COUNT
  )
})

const ROUTE_SCHEMA = defineVariant('kind', [
  defineObject({ kind: defineEnum(['shared-network', 'peer-to-peer']) }),
  defineObject({ kind: defineLiteral('group'), ownerId: UUID_SCHEMA, mode: GROUP_MODE_SCHEMA })
])

const COMMON_PROPERTIES = {
  revision: COUNT_SCHEMA,
  network: NETWORK_SCHEMA,
  route: defineNullable(ROUTE_SCHEMA),
  group: defineNullable(defineObject({
    ssid: definePattern(/^[ -~]{1,32}$/),
    passphrase: definePattern(/^[ -~]{8,63}$/),
    ownerAddress: IP_ADDRESS_SCHEMA
  })),
  isGroupActive: BOOLEAN_SCHEMA
}

export const ROUTE_MESSAGE_TYPES = {
  'route/status': {
    channel: 'control',
    senders: MEMBER_ROLES,
    schema: defineObject({
      ...COMMON_PROPERTIES,
      failedStage: defineNullable(defineEnum(['create', 'join', 'connect'])),
      problemCode: defineNullable(definePattern(/^route\/[a-z-]{1,32}$/))
    })
  },
  'route/plan': {
    channel: 'control',
    senders: HOST_ROLES,
    schema: defineObject(
      { ...COMMON_PROPERTIES, port: defineNullable(PORT_SCHEMA), retryCount: COUNT_SCHEMA },
      { isLocalNetworkDenied: BOOLEAN_SCHEMA }
    )
  }
}
