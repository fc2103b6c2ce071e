// Feeds monitor frames to a renderer. Every frame is released before the camera's callback returns, and rendering takes
// at most half of the JavaScript thread, which also handles the switcher and the link.

// Passes every frame at 30 fps despite jitter, and every second one at 60 fps.
const MIN_FRAME_INTERVAL_US = 25_000
const PAUSE_AFTER_ERROR_US = 1_000_000
const FRAME_TIMEOUT_MS = 1500

/** `onTimeout` is called once for each gap in the frames. Returns the function that stops the loop. */
export function startFrameLoop ({ cameraService, clock, renderFrame, onTimeout, onError }) {
  let dueAtUs = -Infinity
  let cancelTimeout = clock.scheduleTimeout(onTimeout, FRAME_TIMEOUT_MS)

  const unsubscribe = cameraService.subscribeMonitorFrames((frame) => {
    const startUs = clock.getMonotonicUs()
    cancelTimeout()
    try {
      if (startUs < dueAtUs) return
      renderFrame(frame)
      dueAtUs = startUs + Math.max(MIN_FRAME_INTERVAL_US, 2 * (clock.getMonotonicUs() - startUs))
    } catch (error) {
      dueAtUs = startUs + PAUSE_AFTER_ERROR_US
      onError(error)
    } finally {
      frame.release()
      cancelTimeout = clock.scheduleTimeout(onTimeout, FRAME_TIMEOUT_MS)
    }
  })

  return function stopFrameLoop () {
    unsubscribe()
    cancelTimeout()
  }
}
