// Preview and monitor frames. Each subscription asks for a frame only when it has finished with the previous one, and
// all pixel work runs on native threads.

import { waitForDelay } from '#core/foundation/common/timers.js'

export function createFrameSubscriptions ({ pipeline, clock, logger, isPreviewMirrored }) {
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
        const frame = await pipeline.captureJpeg(options)
        if (subscription.isActive) listener(frame)
      })
    },

    subscribeMonitorFrames (listener) {
      return repeatUntilUnsubscribed((subscription) => pipeline.processNextBuffer((frame) => new Promise((resolve) => {
        if (subscription.isActive) listener({ ...frame, isPreviewMirrored: isPreviewMirrored(), release: resolve })
        else resolve()
      })))
    }
  }
}
