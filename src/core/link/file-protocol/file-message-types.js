// The receiver pulls a file, which may still be growing, but no byte of one `fileId` ever changes. A `file/request`
// with a new `requestId` moves the sender to `offset`, and one with the same id only raises `limitOffset`. The last
// chunk has the `sha256` of the whole file. On a mismatch, the receiver deletes its copy and downloads it once more.

import { PEER_ROLES, PHONE_ROLES } from '#core/foundation/common/roles.js'
import { COUNT_SCHEMA, defineObject, defineString, SHA256_SCHEMA } from '#core/foundation/common/schema.js'
import { MAX_CHUNK_BYTES } from '#core/link/peer-hub/chunk-plan.js'

const FILE_ID_SCHEMA = defineString(128)
// A transfer continues after either device changes its role. The sender's `resolveSource` authorizes each request.
const RECEIVER_ROLES = PEER_ROLES
const SENDER_ROLES = PHONE_ROLES

const defineType = (channel, senders, properties, optionalProperties) => ({
  channel,
  senders,
  maxBodyBytes: 1024,
  schema: defineObject({ fileId: FILE_ID_SCHEMA, ...properties }, optionalProperties)
})

export const FILE_MESSAGE_TYPES = {
  'file/request': defineType('control', RECEIVER_ROLES, {
    requestId: COUNT_SCHEMA,
    offset: COUNT_SCHEMA,
    limitOffset: COUNT_SCHEMA
  }),
  'file/close': defineType('control', RECEIVER_ROLES, {}),
  'file/error': defineType('control', SENDER_ROLES, { requestId: COUNT_SCHEMA, code: defineString(64) }),
  'file/chunk': {
    ...defineType('file', SENDER_ROLES, { requestId: COUNT_SCHEMA, offset: COUNT_SCHEMA, sizeBytes: COUNT_SCHEMA }, {
      sha256: SHA256_SCHEMA
    }),
    maxPayloadBytes: MAX_CHUNK_BYTES
  }
}
