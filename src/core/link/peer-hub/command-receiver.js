// Runs each command's handler once, however often the command arrives, and answers every repeat with the same result.
// A result is kept until its sender reports that it has settled the command, so memory is bounded.

import { AppError, serializeError } from '#core/foundation/common/app-error.js'
import {
  ANY_SCHEMA, COUNT_SCHEMA, defineObject, defineOpenObject, defineString, UUID_SCHEMA
} from '#core/foundation/common/schema.js'
import { createViolationError, MAX_CONTENT_BYTES } from './frame-codec.js'

export const COMMAND_RESULT_TYPE = 'link/command-result'

/** The exclusive limit of `number - firstPendingNumber`. It bounds the results that are kept for one sender. */
export const MAX_COMMAND_SPAN = 1024

/** The answer to a command. The hub adds it to the table of message types. */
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

export function createCommandReceiver ({ logger, sendMessage }) {
  const handlersByType = new Map()
  const streamsByDeviceId = new Map()

  function advanceStream (deviceId, { senderId, firstPendingNumber }) {
    if (streamsByDeviceId.get(deviceId)?.senderId !== senderId) {
      streamsByDeviceId.set(deviceId, { senderId, firstPendingNumber, outcomesByNumber: new Map() })
    }
    const stream = streamsByDeviceId.get(deviceId)
    stream.firstPendingNumber = Math.max(stream.firstPendingNumber, firstPendingNumber)
    for (const number of stream.outcomesByNumber.keys()) {
      if (number < stream.firstPendingNumber) stream.outcomesByNumber.delete(number)
    }
    return stream
  }

  async function runHandler ({ type, isSupported }, event) {
    try {
      const handler = isSupported && handlersByType.get(type)
      if (!handler) throw new AppError('link/command-unsupported', `command ${type} has no handler`)
      return { result: await handler(event) }
    } catch (error) {
      if (!(error instanceof AppError)) logger.error(`handler of command ${type} failed`, error)
      return { error: serializeError(error) }
    }
  }

  return {
    onCommand (type, handler) {
      handlersByType.set(type, handler)
      return () => { if (handlersByType.get(type) === handler) handlersByType.delete(type) }
    },

    async handleCommand ({ type, command, isSupported }, event) {
      const { deviceId } = event.peer
      const { senderId, number } = command
      const { firstPendingNumber, outcomesByNumber } = advanceStream(deviceId, command)
      // A repeat that a slower transport delivers after the sender has settled the command.
      if (number < firstPendingNumber) return
      if (number - firstPendingNumber >= MAX_COMMAND_SPAN) {
        return event.closeConnection(createViolationError(`command ${number} is too far past ${firstPendingNumber}`))
      }
      if (!outcomesByNumber.has(number)) {
        outcomesByNumber.set(number, null)
        outcomesByNumber.set(number, await runHandler({ type, isSupported }, event))
      }
      const outcome = outcomesByNumber.get(number)
      if (outcome) sendMessage(deviceId, COMMAND_RESULT_TYPE, { senderId, number, ...outcome })
    }
  }
}
