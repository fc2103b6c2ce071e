// Feeds frames to a renderer. Every frame is released before the source's callback returns, and rendering takes at most
// a share of the JavaScript thread, which also handles the switcher and the link.

// The tolerance by which a frame may precede its due time and still be rendered. It admits every frame of a 30 fps
// source despite jitter, and every second frame of a 60 fps source.
const FRAME_JITTER_US = 8333
const PAUSE_AFTER_ERROR_US = 1_000_000
const FRAME_TIMEOUT_MS = 1500

/**
 * Starts once `loadEngine` has resolved. `onTimeout` is called once for each gap in the frames.
 * Returns the function that stops the loop.
 */
export function startFrameLoop ({
  clock, loadEngine, subscribeFrames, fps = 30, getThreadShare = () => 0.5, renderFrame, onTimeout, onError
}) {
  let dueAtUs = -Infinity
  let isStopped = false
  let cancelTimeout = null
  let unsubscribe = null

  function restartTimeout () {
    cancelTimeout?.()
    cancelTimeout = clock.scheduleTimeout(onTimeout, FRAME_TIMEOUT_MS)
  }

  function handleFrame (engine, frame) {
    const startUs = clock.getMonotonicUs()
    try {
      if (startUs < dueAtUs) return
      renderFrame(engine, frame)
      const renderUs = clock.getMonotonicUs() - startUs
      dueAtUs = startUs + Math.max(1e6 / fps - FRAME_JITTER_US, renderUs / getThreadShare())
    } catch (error) {
      dueAtUs = startUs + PAUSE_AFTER_ERROR_US
      onError(error)
    } finally {
      frame.release?.()
      restartTimeout()
    }
  }

  loadEngine().then((engine) => {
    if (isStopped) return
    restartTimeout()
    unsubscribe = subscribeFrames((frame) => handleFrame(engine, frame))
  }).catch((error) => isStopped || onError(error))

  return function stopFrameLoop () {
    isStopped = true
    unsubscribe?.()
    cancelTimeout?.()
  }
}
