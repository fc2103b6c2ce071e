// Makes a fake camera deliver preview frames at the requested size and rate.

// A 320×180 JPEG of a real scene at quality 0.6 is about 10 KB.
const BYTES_PER_PIXEL_AT_FULL_QUALITY = 0.3
const IDLE_POLL_MS = 20

/** Returns the function that stops it. */
export function startPreviewSource ({ camera, clock }) {
  let cancelTimeout = null

  function emitFrame () {
    const [subscriber] = camera.subscribers.PreviewFrames
    cancelTimeout = clock.scheduleTimeout(emitFrame, subscriber ? 1000 / subscriber.options.fps : IDLE_POLL_MS)
    if (!subscriber) return
    const { maxEdgePx: width, quality } = subscriber.options
    const height = width * 9 / 16
    const jpegBytes = new Uint8Array(Math.round(width * height * quality * BYTES_PER_PIXEL_AT_FULL_QUALITY))
    subscriber.listener({ jpegBytes, width, height, capturedAtUs: clock.getMonotonicUs() })
  }

  emitFrame()
  return () => cancelTimeout()
}
