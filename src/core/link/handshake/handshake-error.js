// Why a handshake ends. Each reason is also the error code `pairing/<reason>`.

import { AppError } from '#core/foundation/common/app-error.js'

/** The reasons that a Reject frame can carry. */
const REJECT_REASONS = [
  'rejected', 'codes-differ', 'timeout', 'cancelled', 'protocol-error',
  'shoot-full', 'take-full', 'free-limit', 'remotes-full', 'wrong-role', 'not-paired', 'removed'
]

export const createHandshakeError = (reason, message, params) => new AppError(`pairing/${reason}`, message, { params })

export const createProtocolError = (message) => createHandshakeError('protocol-error', message)

/** Returns the error for a peer's Reject frame, `refused` if its reason is unknown. `params.isRemote` marks it. */
export function createRemoteError (sentReason) {
  const reason = REJECT_REASONS.includes(sentReason) ? sentReason : 'refused'
  return createHandshakeError(reason, `peer sent reject reason ${reason}`, { isRemote: true })
}

/** Returns the reason to send to the peer for a local `error`, or undefined if there is none. */
export const findRejectReason = (error) =>
  REJECT_REASONS.find((reason) => error.code === `pairing/${reason}` && !error.params.isRemote)

/** Returns `parse()`. Whatever it throws is the fault of the peer's bytes, so it becomes a protocol error. */
export function parsePeerInput (inputName, parse) {
  try {
    return parse()
  } catch (error) {
    throw createProtocolError(`${inputName} is invalid: ${error.message}`)
  }
}
