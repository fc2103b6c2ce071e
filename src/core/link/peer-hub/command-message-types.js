// The answer to a command. The hub adds it to the table of message types.

import {
  ANY_SCHEMA, COUNT_SCHEMA, defineObject, defineOpenObject, defineString, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { MAX_CONTENT_BYTES } from './frame-codec.js'

export const COMMAND_RESULT_TYPE = 'link/command-result'

/** A command's number exceeds its sender's oldest unsettled one by less than this. */
export const MAX_COMMAND_SPAN = 1024

export const COMMAND_MESSAGE_TYPES = {
  [COMMAND_RESULT_TYPE]: {
    channel: 'control',
    maxBodyBytes: MAX_CONTENT_BYTES,
    schema: defineObject({ senderId: UUID_SCHEMA, number: COUNT_SCHEMA }, {
      result: ANY_SCHEMA,
      error: defineObject({ code: defineString(64), params: defineOpenObject({}) })
    })
  }
}
