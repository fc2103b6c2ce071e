// Errors that the app expects. Views turn `code` into user text; `message` is for developers.

export class AppError extends Error {
  /**
   * @param {string} code `domain/reason`, for example `storage/full`.
   * @param {string} message Technical description that names the parameters and values.
   * @param {{ params?: object, cause?: unknown }} [options] `params` are JSON values for the user text.
   */
  constructor (code, message, { params = {}, cause } = {}) {
    super(message, { cause })
    this.name = 'AppError'
    this.code = code
    this.params = params
  }
}

/** Returns the `{ code, params }` form of an error that the store and the link carry. */
export function serializeError (error, fallbackCode = 'app/unexpected') {
  return error instanceof AppError ? { code: error.code, params: error.params } : { code: fallbackCode, params: {} }
}

/** Logs an AppError as an expected fault, and any other error as a defect. */
export function logError (logger, message, error) {
  if (error instanceof AppError) logger.warn(message, error)
  else logger.error(message, error)
}
