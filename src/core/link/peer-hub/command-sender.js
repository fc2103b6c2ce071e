// Repeats each command, across drops and transports, until its result arrives, it times out or it is aborted.

import { subscribeAbort } from '#core/foundation/common/abort.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { parseKnownFields } from '#core/foundation/common/schema.js'
import { computeBackoffMs } from '#core/foundation/common/timers.js'
import { createUuid } from '#core/foundation/common/uuid.js'
import { MAX_COMMAND_SPAN } from './command-receiver.js'
import { canCarryMedia } from './connection-selection.js'
import { createViolationError } from './frame-codec.js'
import { canSendType, encodeMessage } from './message-validation.js'

const DEFAULT_TIMEOUT_MS = 10_000
const RETRY_BACKOFF = { minMs: 100, maxMs: 1000 }

export function createCommandSender ({ clock, crypto, messageTypes, getActiveConnection }) {
  const streamsByDeviceId = new Map()

  function getStream (deviceId) {
    if (!streamsByDeviceId.has(deviceId)) {
      streamsByDeviceId.set(deviceId, { senderId: createUuid(crypto), nextNumber: 0, pendingCommands: new Map() })
    }
    return streamsByDeviceId.get(deviceId)
  }

  function transmitCommand (deviceId, command, attemptIndex = 0) {
    command.cancelRetry?.()
    const connection = getActiveConnection(deviceId)
    if (!connection) return
    const { type } = command.message
    if (!connection.canCarryType(type)) {
      const params = { capability: messageTypes[type].capability }
      return command.settleCommand(new AppError('link/capability-missing', `peer cannot run ${type}`, { params }))
    }
    // The local role may have changed to one that cannot send this type, which the peer would treat as a violation.
    if (!canSendType(messageTypes[type], connection.localRole)) return command.abortCommand()
    const delayMs = computeBackoffMs(attemptIndex, RETRY_BACKOFF) + connection.getStats().roundTripUs / 1000
    command.cancelRetry = clock.scheduleTimeout(() => transmitCommand(deviceId, command, attemptIndex + 1), delayMs)
    const { peer, scheduler } = connection
    // On BLE a copy that is still unacknowledged is queued, and each further copy would lengthen that queue.
    const isQueued = attemptIndex > 0 && !canCarryMedia(peer.transport) && scheduler.getAckedBytes() < command.endBytes
    if (isQueued) return
    scheduler.sendMessage(command.message)
    command.endBytes = scheduler.getSentBytes()
  }

  function sendCommand (deviceId, type, body = {}, { timeoutMs = DEFAULT_TIMEOUT_MS, signal } = {}) {
    return new Promise((resolve, reject) => {
      const { senderId, nextNumber: number, pendingCommands } = getStream(deviceId)
      const [firstPendingNumber = number] = pendingCommands.keys()
      if (number - firstPendingNumber >= MAX_COMMAND_SPAN) {
        throw new AppError('link/queue-overflow', `command ${firstPendingNumber} is unsettled at command ${number}`)
      }
      const message = encodeMessage(messageTypes, { type, body, command: { senderId, number, firstPendingNumber } })
      const command = { message, settleCommand, abortCommand }
      const cancelTimeout = clock.scheduleTimeout(() => {
        settleCommand(new AppError('link/command-timeout', `command ${type} exceeds timeoutMs ${timeoutMs}`))
      }, timeoutMs)

      function abortCommand () {
        settleCommand(new AppError('link/cancelled', `command ${type} was aborted`))
      }

      function settleCommand (error, result) {
        pendingCommands.delete(number)
        cancelTimeout()
        command.cancelRetry?.()
        command.unsubscribeAbort?.()
        if (error) reject(error)
        else resolve(result)
      }

      command.unsubscribeAbort = subscribeAbort(signal, abortCommand)
      if (signal?.aborted) return
      pendingCommands.set(getStream(deviceId).nextNumber++, command)
      transmitCommand(deviceId, command)
    })
  }

  return {
    sendCommand,

    handleResult ({ peer, body: { senderId, number, result, error }, closeConnection }) {
      const stream = streamsByDeviceId.get(peer.deviceId)
      const command = stream?.senderId === senderId && stream.pendingCommands.get(number)
      if (!command) return
      const { type } = command.message
      if (error) return command.settleCommand(new AppError(error.code, `peer refused command ${type}`, error))
      const { resultSchema } = messageTypes[type]
      if (!resultSchema) return command.settleCommand(null)
      const { value, violation, isUnknownEnumValue } = parseKnownFields(resultSchema, result)
      if (!violation) return command.settleCommand(null, value)
      const message = `result of command ${type} is invalid: ${violation}`
      if (isUnknownEnumValue) command.settleCommand(new AppError('link/command-unsupported', message))
      else closeConnection(createViolationError(message))
    },

    retransmitCommands ({ deviceId }) {
      streamsByDeviceId.get(deviceId)?.pendingCommands.forEach((command) => transmitCommand(deviceId, command))
    },

    dispose () {
      streamsByDeviceId.forEach(({ pendingCommands }) => pendingCommands.forEach((command) => command.abortCommand()))
    }
  }
}
