// What a phone with a defect sends: a message type that its role may not send, which a correct hub skips.

import { MESSAGE_TYPES } from '#core/message-types.js'

/** The type's `senders` are restored before the message is delivered, so the receiver still applies them. */
export function sendForbiddenMessage (hub, deviceId, type, body) {
  const messageType = MESSAGE_TYPES[type]
  const { senders } = messageType
  messageType.senders = undefined
  hub.sendMessage(deviceId, type, body)
  messageType.senders = senders
}
