// Divides a long computation, so that the screen keeps drawing and responding.

import { AppError } from './app-error.js'
import { waitForDelay } from './timers.js'

const SLICE_US = 12_000

/**
 * Returns `yieldThread()`, which the computation awaits between its steps. It lets other tasks run once a slice is used
 * up, and rejects with `transcoder/cancelled` after `signal` aborts.
 */
export function createTimeSlicer ({ clock, signal }) {
  let sliceEndUs = clock.getMonotonicUs() + SLICE_US

  return async function yieldThread () {
    if (clock.getMonotonicUs() >= sliceEndUs) {
      await waitForDelay(clock, 0)
      sliceEndUs = clock.getMonotonicUs() + SLICE_US
    }
    if (signal?.aborted) throw new AppError('transcoder/cancelled', 'signal was aborted')
  }
}
