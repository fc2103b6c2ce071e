// Lines up the microphones' levels in time. A level that is 200 ms late belongs to another syllable, which changes it
// by more than the distance to the speaker does. Every microphone hears the same syllables, so the lag between two is
// where their rises and falls correlate best.

import { clampValue } from '#core/foundation/common/numbers.js'

const MAX_LAG_SAMPLE_COUNT = 6
const HISTORY_SAMPLE_COUNT = 2 * MAX_LAG_SAMPLE_COUNT + 1
const CORRELATION_DECAY = 0.99
const MAX_STEP_DB = 8
// Another lag replaces the present one only if its correlation, in dB², is higher by this much.
const LAG_HYSTERESIS = 100

// The maximum change of the noise floor per sample. It falls quickly and rises slowly.
const FLOOR_RISE_DB = 0.02
const FLOOR_FALL_DB = 3
// A first sample can be speech, or digital silence from a microphone that is starting.
const MIN_FLOOR_DBFS = -80
const MAX_INITIAL_FLOOR_DBFS = -45

function describeLevel ({ slot, rmsDbfs }, previous) {
  const dbfs = Math.max(rmsDbfs, MIN_FLOOR_DBFS)
  if (!previous) return { slot, dbfs, stepDb: 0, repeatCount: 0, floorDbfs: Math.min(dbfs, MAX_INITIAL_FLOOR_DBFS) }
  return {
    slot,
    dbfs,
    stepDb: clampValue(dbfs - previous.dbfs, -MAX_STEP_DB, MAX_STEP_DB),
    repeatCount: dbfs === previous.dbfs ? previous.repeatCount + 1 : 0,
    floorDbfs: previous.floorDbfs + clampValue(dbfs - previous.floorDbfs, -FLOOR_FALL_DB, FLOOR_RISE_DB)
  }
}

/** Returns how many samples `channel` is behind `reference`, which is negative if it is ahead. */
function updateLag (channel, reference) {
  const estimate = channel.lagEstimates[reference.history[0].slot] ??=
    { correlations: Array(HISTORY_SAMPLE_COUNT).fill(0), bestIndex: MAX_LAG_SAMPLE_COUNT }
  const { correlations } = estimate
  for (let index = 0; index < correlations.length; index++) {
    const lag = index - MAX_LAG_SAMPLE_COUNT
    const product = channel.history[Math.max(0, -lag)].stepDb * reference.history[Math.max(0, lag)].stepDb
    correlations[index] = correlations[index] * CORRELATION_DECAY + product
  }
  const maximum = Math.max(...correlations)
  if (maximum > correlations[estimate.bestIndex] + LAG_HYSTERESIS) estimate.bestIndex = correlations.indexOf(maximum)
  return estimate.bestIndex - MAX_LAG_SAMPLE_COUNT
}

export function createLevelAligner () {
  const channelsBySlot = {}

  function appendLevel (level) {
    // `history` is newest first.
    const channel = channelsBySlot[level.slot] ??=
      { history: Array(HISTORY_SAMPLE_COUNT).fill(describeLevel(level)), lagEstimates: {} }
    channel.history.unshift(describeLevel(level, channel.history[0]))
    channel.history.pop()
    return channel
  }

  return {
    /** Returns each microphone's `{ slot, dbfs, stepDb, repeatCount, floorDbfs }` of `delaySampleCount` samples ago. */
    alignLevels (levels) {
      const channels = levels.map(appendLevel)
      const lags = channels.map((channel, index) => index === 0 ? 0 : updateLag(channel, channels[0]))
      const maxLag = Math.max(0, ...lags)
      return {
        alignedLevels: channels.map(({ history }, index) => history[maxLag - lags[index]]),
        delaySampleCount: maxLag - Math.min(0, ...lags)
      }
    }
  }
}
