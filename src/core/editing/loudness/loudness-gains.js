// "Even out the sound" for one take's part of a plan. Each microphone gets one gain for the whole take, so its dynamics
// stay as they were recorded. One master gain then brings the part, with its envelope, to the target.

import { convertDbToGain } from '#core/foundation/audio/level-format.js'
import { clampValue } from '#core/foundation/common/numbers.js'

import { computeEnvelope, computePauseDepths } from './gain-envelope.js'
import { computeIntegratedLufs } from './integrated-loudness.js'
import { predictOutputLevels } from './output-levels.js'

const TARGET_LUFS = -16
const TOLERANCE_DB = 0.1
const MAX_ITERATION_COUNT = 5
const MAX_BOOST_DB = 40
// The maximum gain that compensates for loudness that the envelope removes. Audio that is mostly peaks stays under the
// target, because more gain would only compress it.
const MAX_MAKEUP_DB = 6
// The lower bound of the secant method's slope, in decibels of loudness per decibel of gain.
const MIN_SLOPE = 0.3

/** The gain that brings a microphone's speech to the target. Without a signal, it is never raised. */
export const computeMicrophoneGain = ({ hasSignal, speechLufs }) =>
  convertDbToGain(Math.min(TARGET_LUFS - speechLufs, hasSignal ? MAX_BOOST_DB : 0))

/** The envelope depends on the master gain, so that gain is found by the secant method. */
async function findMasterGain ({ levels, headroomDb, yieldThread }) {
  const pauseDepths = computePauseDepths(levels)

  async function evaluateGain (gainDb) {
    await yieldThread()
    const { gains, powers } = computeEnvelope(levels, pauseDepths, convertDbToGain(gainDb))
    await yieldThread()
    return { gainDb, gains, errorDb: TARGET_LUFS - computeIntegratedLufs(powers) }
  }

  let result = await evaluateGain(0)
  const maxGainDb = Math.min(headroomDb, Math.max(0, result.errorDb) + MAX_MAKEUP_DB)
  for (let iteration = 0, slope = 1; iteration < MAX_ITERATION_COUNT && result.errorDb < Infinity; iteration++) {
    const stepDb = Math.min(result.errorDb / slope, maxGainDb - result.gainDb)
    if (Math.abs(stepDb * slope) < TOLERANCE_DB) break
    const next = await evaluateGain(result.gainDb + stepDb)
    slope = clampValue((result.errorDb - next.errorDb) / stepDb, MIN_SLOPE, 1)
    result = next
  }
  return result
}

/**
 * `sources` are LevelSources without their gains. Resolves to the gain of each source's item, and to the envelope's
 * gain at each step boundary. The items' own gains only set the balance between them.
 */
export async function computeLoudnessGains ({ sources: itemSources, yieldThread, ...part }) {
  const highestGain = itemSources.reduce((highest, { item }) => Math.max(highest, item.gain), 0)
  const sources = itemSources.map((source) =>
    ({ ...source, mixGain: source.item.gain / highestGain, microphoneGain: computeMicrophoneGain(source.profile) }))
  const levels = await predictOutputLevels({ ...part, sources, yieldThread })
  const highestBoost = sources.reduce((highest, source) => Math.max(highest, source.mixGain * source.microphoneGain), 0)
  const headroomDb = MAX_BOOST_DB - 20 * Math.log10(highestBoost)
  const { gainDb, gains } = await findMasterGain({ levels, headroomDb, yieldThread })
  const masterGain = convertDbToGain(gainDb)
  return {
    envelopeGains: gains,
    itemGains: sources.map(({ mixGain, microphoneGain, profile }) =>
      mixGain * microphoneGain * (profile.hasSignal ? masterGain : 1))
  }
}
