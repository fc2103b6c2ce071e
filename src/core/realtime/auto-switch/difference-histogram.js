// The distribution of the level difference between two microphones during speech. Each speaker makes one peak, and the
// two outer peaks belong to those microphones' own speakers.

import { clampValue } from '#core/foundation/common/numbers.js'

const BIN_DB = 0.25
const MAX_DIFFERENCE_DB = 50
const KERNEL_RADIUS_BINS = 4
const ZERO_INDEX = MAX_DIFFERENCE_DB / BIN_DB + KERNEL_RADIUS_BINS
// The minimum height of a peak, in 100 ms samples. A sound as short as a cough stays below it.
const MIN_PEAK_HEIGHT = 4
const MIN_PEAK_FRACTION = 0.12
const MAX_PEAK_HEIGHT = 100
const DECAY = 0.9

const convertToIndex = (db) => ZERO_INDEX + Math.round(clampValue(db, -MAX_DIFFERENCE_DB, MAX_DIFFERENCE_DB) / BIN_DB)

export function createDifferenceHistogram () {
  const heights = new Float32Array(2 * ZERO_INDEX + 1)
  let firstIndex = heights.length
  let lastIndex = 0
  let maxHeight = 0

  function findPeakDb (startIndex, step) {
    const minHeight = Math.max(MIN_PEAK_HEIGHT, MIN_PEAK_FRACTION * maxHeight)
    let index = startIndex
    while (heights[index] < minHeight || heights[index + step] > heights[index]) index += step
    return (index - ZERO_INDEX) * BIN_DB
  }

  return {
    /** Only the values on the same side of `boundaryDb` decay, so a monologue does not erase the listener's peak. */
    addValue (differenceDb, boundaryDb) {
      const centreIndex = convertToIndex(differenceDb)
      for (let offset = -KERNEL_RADIUS_BINS; offset <= KERNEL_RADIUS_BINS; offset++) {
        heights[centreIndex + offset] += 1 - Math.abs(offset) / (KERNEL_RADIUS_BINS + 1)
      }
      firstIndex = Math.min(firstIndex, centreIndex)
      lastIndex = Math.max(lastIndex, centreIndex)
      maxHeight = Math.max(maxHeight, heights[centreIndex])
      if (heights[centreIndex] < MAX_PEAK_HEIGHT) return
      const boundaryIndex = convertToIndex(boundaryDb)
      const side = centreIndex < boundaryIndex ? heights.subarray(0, boundaryIndex) : heights.subarray(boundaryIndex)
      side.set(side.map((height) => height * DECAY))
    },

    /** Returns null before the first peak. `lowDb` equals `highDb` while there is only one. */
    findOuterPeaks: () =>
      maxHeight < MIN_PEAK_HEIGHT ? null : { lowDb: findPeakDb(firstIndex, 1), highDb: findPeakDb(lastIndex, -1) }
  }
}
