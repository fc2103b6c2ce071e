// A transfer rate over the last few samples of a byte counter.

const SAMPLE_COUNT = 8

export function createRateMeter (clock) {
  let samples = []

  return {
    addSample (totalBytes) {
      // An idle period would hold the rate down after the transfer resumes.
      const isIdle = samples.at(-2)?.totalBytes === totalBytes
      samples = [...samples.slice(isIdle ? -1 : 1 - SAMPLE_COUNT), { totalBytes, atUs: clock.getMonotonicUs() }]
    },

    getBytesPerSecond () {
      const [first, last] = [samples[0], samples.at(-1)]
      return first === last ? 0 : Math.round((last.totalBytes - first.totalBytes) * 1e6 / (last.atUs - first.atUs))
    }
  }
}
