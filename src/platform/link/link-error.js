// Gives a failure of a radio library or native module the code that the Link contract states.

import { AppError } from '#core/foundation/common/app-error.js'

const SPECIFIC_CODES = ['link/cancelled', 'link/join-denied', 'link/local-network-denied']

export function convertToLinkError (code, error) {
  return SPECIFIC_CODES.includes(error.code) ? error : new AppError(code, error.message, { cause: error })
}

export function createTimeoutError (operationName, timeoutMs) {
  return new Error(`${operationName} exceeded timeoutMs ${timeoutMs}`)
}
