// Places a clip on its take: takeMs = offsetMs + clipMs * (1 + skewPpm / 1e6).
//
// The first frame is converted to session time once, as soon as the clock is synced, because a later conversion would
// extrapolate backwards. The skew is the slope from there to the present, so both ends of a long clip are exact.

// Over less time, the estimator's own skew is more accurate than the slope.
const MIN_SLOPE_DURATION_US = 60e6
// A larger difference means that one of the clocks paused or stepped.
const MAX_SKEW_DEVIATION_PPM = 100

export function createClipTiming ({ timeBase, takeStartUs, firstFrameUs }) {
  let firstFrameSessionUs = null
  let isAnchored = false
  let skewPpm = 0

  function measureSkewPpm (nowUs) {
    const elapsedUs = nowUs - firstFrameUs
    if (elapsedUs < MIN_SLOPE_DURATION_US) return timeBase.getSkewPpm()
    const slopePpm = ((timeBase.convertToSessionUs(nowUs) - firstFrameSessionUs) / elapsedUs - 1) * 1e6
    return Math.abs(slopePpm - timeBase.getSkewPpm()) <= MAX_SKEW_DEVIATION_PPM ? slopePpm : skewPpm
  }

  return {
    /** False while `offsetMs` rests on an unsynced clock. */
    isAnchored: () => isAnchored,

    measureTiming (nowUs) {
      if (!isAnchored) {
        isAnchored = timeBase.isSynced()
        firstFrameSessionUs = timeBase.convertToSessionUs(firstFrameUs)
      }
      skewPpm = measureSkewPpm(nowUs)
      return { offsetMs: (firstFrameSessionUs - takeStartUs) / 1000, skewPpm }
    }
  }
}
