// Divides a long computation, so that the screen keeps drawing and responding.

import { AppError } from './app-error.js'
import { waitForDelay } from './timers.js'

const DEFAULT_SLICE_US = 12_000

/**
 * Returns `yieldThread()`, which the computation awaits between its steps. It lets other tasks run once a slice is used
 * up, and rejects with `transcoder/cancelled` after `signal` aborts.
 */
export function createTimeSlicer ({ clock, signal, sliceUs = DEFAULT_SLICE_US }) {
  let sliceEndUs = clock.getMonotonicUs() + sliceUs

  return async function yieldThread () {
    if (clock.getMonotonicUs() >= sliceEndUs) {
      await waitForDelay(clock, 0)
      sliceEndUs = clock.getMonotonicUs() + sliceUs
    }
    if (signal?.aborted) throw new AppError('transcoder/cancelled', 'signal was aborted')
  }
}
