// Preview and monitor frames. Each subscription asks for a frame only when it has finished with the previous one, and
// all pixel work runs on native threads.

import { waitForDelay } from '#core/foundation/common/timers.js'

// A frame's `orientation` is how its pixels are turned, so the correction is the inverse.
const ROTATION_DEGREES = { up: 0, left: 90, down: 180, right: 270 }

export function createFrameSubscriptions ({ frameSource, clock, logger, isPreviewMirrored }) {
  function repeatUntilUnsubscribed (deliverFrame) {
    const subscription = { isActive: true }
    async function runLoop () {
      while (subscription.isActive) {
        await deliverFrame(subscription).catch((error) => logger.warn('a camera frame was not delivered', error))
      }
    }
    runLoop()
    return () => { subscription.isActive = false }
  }

  return {
    subscribePreviewFrames (options, listener) {
      let dueAtUs = -Infinity
      return repeatUntilUnsubscribed(async (subscription) => {
        const nowUs = clock.getMonotonicUs()
        dueAtUs = Math.max(dueAtUs + 1e6 / options.fps, nowUs)
        if (dueAtUs > nowUs) await waitForDelay(clock, (dueAtUs - nowUs) / 1000)
        if (!subscription.isActive) return
        const { image, capturedAtUs } = await frameSource.captureImage()
        const frame = await encodePreview(image, options).finally(() => image.dispose())
        if (subscription.isActive) listener({ ...frame, capturedAtUs })
      })
    },

    subscribeMonitorFrames (listener) {
      return repeatUntilUnsubscribed((subscription) => frameSource.processNextFrame(async (frame) => {
        if (!subscription.isActive) return
        const buffer = frame.getNativeBuffer()
        const { width, height, orientation } = frame
        const rotationDegrees = ROTATION_DEGREES[orientation]
        const geometry = { width, height, rotationDegrees, isPreviewMirrored: isPreviewMirrored() }
        await new Promise((resolve) => listener({ ...geometry, nativeBuffer: buffer.pointer, release: resolve }))
          .finally(() => buffer.release())
      }))
    }
  }
}

async function encodePreview (image, { maxEdgePx, quality }) {
  const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height))
  const [width, height] = [Math.round(image.width * scale), Math.round(image.height * scale)]
  const smallImage = await image.resizeAsync(width, height)
  const encoding = smallImage.toEncodedImageDataAsync('jpg', Math.round(quality * 100))
  const { buffer } = await encoding.finally(() => smallImage.dispose())
  return { jpegBytes: new Uint8Array(buffer), width, height }
}
