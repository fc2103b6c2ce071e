// The gain, at most 1, at each boundary between two steps of OutputLevels. It falls ahead of a peak, so that the
// limiter has nothing to do, and it takes back the microphones' boost in a long pause.

import { ACTIVITY, STEP_SAMPLE_COUNT } from './output-levels.js'

// The peak amplitude limit, -2.5 dBFS. The 1.5 dB up to -1 dBFS is headroom for the overshoot of the proxy's and the
// export's encoders.
export const MAX_PEAK = 0.75
// The largest increase of the gain from one step to the next: 3 dB.
const RELEASE_FACTOR = 1.41

// The timing of the gain reduction in a pause, in steps. `holdCount` delays the fall until a word's reverberation has
// ended, and `leadCount` completes the rise ahead of the breath before the next word.
const PAUSE = { minCount: 30, holdCount: 10, fallCount: 10, riseCount: 5, leadCount: 4 }

/** Returns how far each boundary is into a pause, from 0 to 1. Audio without any signal is one pause. */
export function computePauseDepths ({ activities }) {
  const stepCount = activities.length
  const depths = new Float32Array(stepCount + 1)
  if (!activities.includes(ACTIVITY.signal)) return depths.fill(1)
  for (let start = activities.indexOf(ACTIVITY.quietFloor), end; start >= 0;) {
    for (end = start; activities[end] === ACTIVITY.quietFloor;) end++
    for (let index = start; end - start >= PAUSE.minCount && index <= end; index++) {
      const fallDepth = start === 0 ? 1 : (index - start - PAUSE.holdCount) / PAUSE.fallCount
      const riseDepth = end === stepCount ? 1 : (end - index - PAUSE.leadCount) / PAUSE.riseCount
      depths[index] = Math.max(0, Math.min(1, fallDepth, riseDepth))
    }
    start = activities.indexOf(ACTIVITY.quietFloor, end)
  }
  return depths
}

/** Returns the `gains` at the boundaries, and the `powers` of the steps under them. `masterGain` scales the signal. */
export function computeEnvelope ({ signal, noise, microphoneGains }, pauseDepths, masterGain) {
  const [signalPeaks, signalPowers, noisePeaks, noisePowers] = [signal.peaks, signal.powers, noise.peaks, noise.powers]
  const stepCount = signalPeaks.length
  const gains = new Float32Array(stepCount + 1)
  const powers = new Float32Array(stepCount)
  let previousPeak = 0
  let previousGain = 1
  for (let index = 0; index <= stepCount; index++) {
    const step = index < stepCount ? index : index - 1
    const peak = masterGain * signalPeaks[step] + noisePeaks[step]
    let gain = MAX_PEAK / (peak > previousPeak ? peak : previousPeak)
    if (gain > 1) gain = 1
    if (pauseDepths[index] > 0) gain = Math.min(gain, (masterGain * microphoneGains[step]) ** -pauseDepths[index])
    else if (gain > RELEASE_FACTOR * previousGain) gain = RELEASE_FACTOR * previousGain
    gains[index] = gain
    if (index > 0) {
      powers[index - 1] = (masterGain * masterGain * signalPowers[index - 1] + noisePowers[index - 1]) *
        (gain * gain + gain * previousGain + previousGain * previousGain) / 3
    }
    previousPeak = peak
    previousGain = gain
  }
  return { gains, powers }
}

/** Returns `gains` as a plan's `gainPoints`. They keep `marginSampleCount` from each end, where parts crossfade. */
export function listGainPoints (gains, { startSample, endSample, marginSampleCount }) {
  const createPoint = (sample, gain) => ({ sample, gain: Math.floor(gain * 1e4) / 1e4 })
  const points = [createPoint(startSample + marginSampleCount, gains[0])]
  const lastSample = endSample - marginSampleCount
  for (let index = 1; startSample + index * STEP_SAMPLE_COUNT < lastSample; index++) {
    if (gains[index] === gains[index - 1] && gains[index] === gains[index + 1]) continue
    points.push(createPoint(startSample + index * STEP_SAMPLE_COUNT, gains[index]))
  }
  points.push(createPoint(lastSample, Math.min(...gains.subarray(-2))))
  return points
}
