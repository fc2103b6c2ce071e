// Makes a fake camera deliver preview frames at the requested size and rate.

// A 320×180 JPEG of a real scene at quality 0.6 is about 10 KB. Larger frames need fewer bytes for each pixel.
const MAX_FRAME_BYTES = 30_000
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
    const byteCount = Math.round(width * height * quality * BYTES_PER_PIXEL_AT_FULL_QUALITY)
    const jpegBytes = new Uint8Array(Math.min(byteCount, MAX_FRAME_BYTES))
    subscriber.listener({ jpegBytes, width, height, capturedAtUs: clock.getMonotonicUs() })
  }

  emitFrame()
  return () => cancelTimeout()
}
