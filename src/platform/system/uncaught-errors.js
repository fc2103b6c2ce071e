// Sends uncaught exceptions and unhandled rejections to the diagnostics log. Neither ends the app.

/** @param {{ globals: { ErrorUtils: object, HermesInternal?: object } }} options */
export function logUncaughtErrors ({ globals: { ErrorUtils, HermesInternal }, logger }) {
  // React Native reports each exception from a timer, an event or a microtask as fatal, and its own handler then ends a
  // release build, with any recording. Its event loop continues once this one returns (RuntimeScheduler_Modern.cpp).
  ErrorUtils.setGlobalHandler((error) => logger.error('uncaught exception', error))

  // React Native enables this only in a debug build (Libraries/Core/polyfillPromise.js).
  HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (rejectionId, error) => logger.error('unhandled rejection', error),
    onHandled: () => {}
  })
}
