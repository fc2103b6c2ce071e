// Chooses the offset from a chunk's capture time to its playout time. The two are on different clocks, so it works
// from recent arrivals alone, and follows any skew between them. All values are in samples.

import { clampValue } from '#core/foundation/common/numbers.js'
import { MICROPHONE_SAMPLE_RATE_HZ } from '#core/foundation/services/camera.js'

export const convertMsToMonitorSamples = (durationMs) => Math.round(durationMs * MICROPHONE_SAMPLE_RATE_HZ / 1000)

// The bounds of the playout delay, measured from the chunk with the lowest transit time.
const MIN_DELAY_SAMPLES = convertMsToMonitorSamples(70)
const MAX_DELAY_SAMPLES = convertMsToMonitorSamples(300)
const PEAK_MARGIN_SAMPLES = convertMsToMonitorSamples(15)
const CLOCK_STEP_SAMPLES = convertMsToMonitorSamples(2000)
const INTERVAL_SAMPLES = convertMsToMonitorSamples(1000)
const INTERVAL_COUNT = 8
// The number of recent intervals that must contain a stall before the playout delay grows to cover it.
const RECURRENCE_COUNT = 3

const createInterval = () => ({ sampleCount: 0, minOffset: Infinity, maxOffset: -Infinity })

export function createDelayEstimator () {
  let intervals, currentInterval, baseOffset, peakOffset

  function setIntervals (nextIntervals) {
    intervals = nextIntervals
    currentInterval = createInterval()
    baseOffset = Math.min(...intervals.map(({ minOffset }) => minOffset))
    const maxOffsets = intervals.map(({ maxOffset }) => maxOffset).sort((left, right) => right - left)
    peakOffset = maxOffsets[RECURRENCE_COUNT - 1] ?? -Infinity
  }

  setIntervals([])

  return {
    /** `arrivalOffset` is the output's position at the chunk's arrival minus its capture time. */
    estimateOffset (arrivalOffset, sampleCount) {
      // The camera restarted, or another one took its slot.
      if (Math.abs(arrivalOffset - baseOffset) > CLOCK_STEP_SAMPLES) setIntervals([])
      if (currentInterval.sampleCount >= INTERVAL_SAMPLES) {
        setIntervals([...intervals, currentInterval].slice(-INTERVAL_COUNT))
      }

      currentInterval.sampleCount += sampleCount
      currentInterval.minOffset = Math.min(currentInterval.minOffset, arrivalOffset)
      currentInterval.maxOffset = Math.max(currentInterval.maxOffset, arrivalOffset)
      baseOffset = Math.min(baseOffset, arrivalOffset)
      const targetOffset = peakOffset + PEAK_MARGIN_SAMPLES
      return clampValue(targetOffset, baseOffset + MIN_DELAY_SAMPLES, baseOffset + MAX_DELAY_SAMPLES)
    }
  }
}
