// Sends uncaught exceptions and unhandled rejections to the diagnostics log.

import { waitForDelay } from '#core/foundation/common/timers.js'

const STORE_TIMEOUT_MS = 500

/** @param {{ globals: { ErrorUtils: object, HermesInternal?: object } }} options */
export function logUncaughtErrors ({ globals: { ErrorUtils, HermesInternal }, clock, logger }) {
  const defaultHandler = ErrorUtils.getGlobalHandler()

  // In a release build, React Native's handler ends the process, so the entry is stored first.
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    if (!isFatal) return logger.error('uncaught exception', error)
    await Promise.race([logger.fatal('uncaught exception', error), waitForDelay(clock, STORE_TIMEOUT_MS)])
    defaultHandler(error, isFatal)
  })

  // React Native enables this only in a debug build (Libraries/Core/polyfillPromise.js).
  HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (rejectionId, error) => logger.error('unhandled rejection', error),
    onHandled: () => {}
  })
}
