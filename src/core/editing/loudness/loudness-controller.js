// Gives a render plan's audio its final gains. Playback and export both call it, so they sound the same. It is not part
// of building a plan, because it reads every level of the edit and a plan is rebuilt on each change.

import { getMixLevel } from '#core/editing/editor/audio-sources.js'
import { rejectOnAbort } from '#core/foundation/common/abort.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { createTimeSlicer } from '#core/foundation/common/time-slicer.js'
import { convertMsToSamples } from '#core/library/levels/clip-audio.js'
import { listPlayableClips } from '#core/library/takes/placed-clips.js'
import { listProxyPaths } from '#core/library/takes/take.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'

import { listGainPoints, MAX_PEAK } from './gain-envelope.js'
import { computeLoudnessGains, computeMicrophoneGain } from './loudness-gains.js'
import { computeCorrelation, measureClipPairs } from './microphone-correlation.js'

// The limiter's maximum output amplitude: -1.5 dBFS.
const LIMITER_CEILING = 0.84
const MEASURING_NOTICE_DELAY_MS = 1500

export function createLoudnessController ({ store, clock, transcoder, notices, loadLevels }) {
  /** `{ timings, pairs }`. They are measured again only when a clip moves. */
  const clipPairsByTakeId = new Map()
  let latest = { audioPlan: null }

  async function loadAudibleLevels ({ clips, audibleClips, signal, yieldThread }) {
    const cameraClips = clips.filter(({ deviceId }) => audibleClips.some((clip) => clip.deviceId === deviceId))
    const cancelNotice = clock.scheduleTimeout(() => notices.showNotice('editor/measuring'), MEASURING_NOTICE_DELAY_MS)
    return rejectOnAbort(loadLevels(cameraClips, { requiredClips: audibleClips }), signal)
      .finally(cancelNotice).finally(yieldThread)
  }

  async function measureMixCorrelation ({ take, audibleClips, levels, yieldThread }) {
    const clips = audibleClips.filter((clip) => levels.getProfile(clip).hasSignal)
    if (take.soundMode !== 'mix' || clips.length < 2) return null
    const timings = clips.map((clip) => [clip.proxyPath, clip.offsetMs, clip.skewPpm, clip.audioDelayMs])
    if (!isSameJson(timings, clipPairsByTakeId.get(take.id)?.timings)) {
      const pairs = await measureClipPairs({ transcoder, clips, levels, yieldThread })
      clipPairsByTakeId.set(take.id, { timings, pairs })
    }
    const getGain = (clip) => getMixLevel(take.mixLevels, clip.slot) * computeMicrophoneGain(levels.getProfile(clip))
    return computeCorrelation(clipPairsByTakeId.get(take.id).pairs, getGain)
  }

  /** Resolves to `{ items, itemGains, gainPoints }`, or to null if the part has no audio. */
  async function normalizePart ({ audioPlan, part: { takeId, startSample, endSample, gain }, signal, yieldThread }) {
    const take = selectTakeById(store.getState(), takeId)
    const clips = take ? listPlayableClips(take) : []
    const clipsByPath = new Map(clips.flatMap((clip) => listProxyPaths([clip]).map((path) => [path, clip])))
    const items = audioPlan.tracks.flat().filter(({ path, outputStartSample, sampleCount }) => {
      const middleSample = outputStartSample + sampleCount / 2
      return middleSample >= startSample && middleSample < endSample && clipsByPath.has(path)
    })
    if (items.length === 0) return null
    const audibleClips = clips.filter((clip) => items.some(({ path }) => clipsByPath.get(path) === clip))
    const levels = await loadAudibleLevels({ clips, audibleClips, signal, yieldThread })
    if (audibleClips.every((clip) => levels.getClipLevels(clip).blockCount === 0)) return null

    const sources = items.map((item) => {
      const clip = clipsByPath.get(item.path)
      const fileStartMs = item.path === clip.proxyPath ? clip.partialProxy?.remainderStartMs ?? 0 : 0
      const clipStartSample = convertMsToSamples(fileStartMs) + item.sourceStartSample
      return { item, clipStartSample, levels: levels.getClipLevels(clip), profile: levels.getProfile(clip) }
    })
    const correlation = await measureMixCorrelation({ take, audibleClips, levels, yieldThread })
    const { itemGains, envelopeGains } =
      await computeLoudnessGains({ sources, startSample, endSample, correlation, yieldThread })
    const marginSampleCount = audioPlan.fadeSampleCount / 2
    const gainPoints = listGainPoints(envelopeGains, { startSample, endSample, marginSampleCount })
    return { items, itemGains: itemGains.map((itemGain) => gain * itemGain), gainPoints }
  }

  async function normalizePlan (audioPlan, signal) {
    const yieldThread = createTimeSlicer({ clock, signal })
    const gainsByItem = new Map()
    let gainPoints = []
    for (const part of audioPlan.normalizedParts ?? []) {
      const result = await normalizePart({ audioPlan, part, signal, yieldThread })
      if (!result) continue
      result.items.forEach((item, index) => gainsByItem.set(item, result.itemGains[index]))
      gainPoints = gainPoints.concat(surroundWithUnityGain(result.gainPoints, part, audioPlan))
    }
    if (gainsByItem.size === 0) return audioPlan
    const tracks =
      audioPlan.tracks.map((track) => track.map((item) => ({ ...item, gain: gainsByItem.get(item) ?? item.gain })))
    return { ...audioPlan, tracks, gainPoints, limiterThreshold: MAX_PEAK, limiterCeiling: LIMITER_CEILING }
  }

  return {
    /** Resolves to `audioPlan` with the gains of its `normalizedParts`. Rejects as the transcoder does. */
    async prepareAudioPlan (audioPlan, { signal } = {}) {
      if (isSameJson(audioPlan, latest.audioPlan)) return latest.preparedPlan
      const preparedPlan = await normalizePlan(audioPlan, signal)
      latest = { audioPlan, preparedPlan }
      return preparedPlan
    }
  }
}

/** A neighbouring take that is not normalized must not inherit the gain at this part's end. */
function surroundWithUnityGain (points, { startSample, endSample }, { normalizedParts, sampleCount, fadeSampleCount }) {
  const followsPlainTake = startSample > 0 && !normalizedParts.some((part) => part.endSample === startSample)
  const precedesPlainTake = endSample < sampleCount && !normalizedParts.some((part) => part.startSample === endSample)
  return (followsPlainTake ? [{ sample: startSample - fadeSampleCount / 2, gain: 1 }] : [])
    .concat(points, precedesPlainTake ? { sample: endSample + fadeSampleCount / 2, gain: 1 } : [])
}
