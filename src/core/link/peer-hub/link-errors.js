import { AppError } from '#core/foundation/common/app-error.js'

/** The error that closes a connection whose peer broke the protocol. */
export const createViolationError = (message, cause) => new AppError('link/protocol-violation', message, { cause })
