// Estimates what a path can deliver: the highest of its recent delivery rates. Stalls and idle periods lower single
// samples, never the estimate.

const SAMPLE_COUNT = 10
const MIN_SAMPLE_US = 50_000

export function createRateEstimator () {
  const samples = []
  let bytesPerUs = 0
  let sampleStartUs = -Infinity
  let sampleBytes = 0

  return {
    /** A sample spans at least `roundTripUs`, because a window-limited sender delivers in bursts. */
    recordDelivery (byteCount, nowUs, roundTripUs) {
      sampleBytes += byteCount
      const durationUs = Math.abs(nowUs - sampleStartUs)
      if (durationUs < Math.max(MIN_SAMPLE_US, roundTripUs)) return
      if (samples.push(sampleBytes / durationUs) > SAMPLE_COUNT) samples.shift()
      bytesPerUs = Math.max(...samples)
      sampleStartUs = nowUs
      sampleBytes = 0
    },
    getBytesPerUs: () => bytesPerUs
  }
}
