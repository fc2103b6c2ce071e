// One reference-counted AudioContext: created on first use, and suspended while nothing holds it.

import { AppError } from '#core/foundation/common/app-error.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { OUTPUT_SAMPLE_RATE_HZ } from '#core/foundation/services/audio.js'

export function createContextPool ({ AudioContext, logger, onActiveChange }) {
  const queue = createSerialQueue()
  let context = null
  let holderCount = 0

  async function removeHolder () {
    if (--holderCount > 0) return
    onActiveChange?.(false)
    await context.suspend()
  }

  function release () {
    queue.enqueueTask(removeHolder).catch((error) => logger.warn('AudioContext.suspend failed', error))
  }

  return {
    acquireContext: () => queue.enqueueTask(async () => {
      try {
        context ??= new AudioContext({ sampleRate: OUTPUT_SAMPLE_RATE_HZ })
        await context.resume()
      } catch (cause) {
        throw new AppError('audio/unavailable', `AudioContext did not start: ${cause.message}`, { cause })
      }
      if (++holderCount === 1) onActiveChange?.(true)
      return { context, release }
    })
  }
}
