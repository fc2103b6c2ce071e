// The audio track of an export, encoded in parts so that an interruption repeats at most one. A packet depends on the
// audio around it, so each part is encoded with a margin on both sides, and the margins' packets are left out.

import { AppError } from '#core/foundation/common/app-error.js'
import { findFloorIndex } from '#core/foundation/common/sorted-search.js'
import { listSampleEntries } from '#core/foundation/mp4/boxes.js'

// A whole number of AAC packets (1024 samples) and of Opus packets (960), so all parts share one packet grid.
const MARGIN_SAMPLE_COUNT = 15_360
// The length of one encoded part: 64 s.
export const PART_SAMPLE_COUNT = 200 * MARGIN_SAMPLE_COUNT
// By sample entry type: the packets in this range before sample 0 prime the decoder, and the edit list skips them. Opus
// predicts each packet's energy from the previous one, so a decoder that starts inside the margin's silence overshoots.
const PRIMING_SAMPLE_COUNTS = { mp4a: 2048, Opus: MARGIN_SAMPLE_COUNT }

/** Returns the plan for a range of the output, which may reach outside it. Items keep their length, for their fades. */
function sliceAudioPlan ({ tracks, gainPoints = [], normalizedParts, ...format }, startSample, endSample) {
  const findPointIndex = (sample) => findFloorIndex(gainPoints, 'sample', sample)
  return {
    ...format,
    sampleCount: endSample - startSample,
    tracks: tracks.map((items) => items
      .filter((item) => item.outputStartSample < endSample && item.outputStartSample + item.sampleCount > startSample)
      .map((item) => ({ ...item, outputStartSample: item.outputStartSample - startSample }))),
    gainPoints: gainPoints.slice(Math.max(0, findPointIndex(startSample)), findPointIndex(endSample) + 2)
      .map(({ sample, gain }) => ({ sample: sample - startSample, gain }))
  }
}

// A closure in `createSpan` would keep the part's loaded packets in memory.
const createEndTicksGetter = (originSample, endSample) => ({ endTicks }) => Math.min(originSample + endTicks, endSample)

/** `originSample` is the output position of the part's time 0. An audio track's ticks are its samples. */
async function createSpan ({ index, originSample, startSample, endSample }) {
  const getPacket = await index.loadSamples(0, index.sampleCount)
  const getStartSample = (packetIndex) => originSample + getPacket(packetIndex).startTicks
  let startIndex = 0
  let endIndex = index.sampleCount
  while (startIndex < endIndex && getStartSample(startIndex) < startSample) startIndex++
  while (startIndex < endIndex && getStartSample(endIndex - 1) >= endSample) endIndex--
  if (startIndex === endIndex) {
    throw new AppError('transcoder/failed', `path ${index.path} has no packet after startSample ${startSample}`)
  }
  const getEndTicks = createEndTicksGetter(originSample, endSample)
  return { index, startIndex, endIndex, startTicks: getStartSample(startIndex), getEndTicks }
}

/** Resolves to a Track with its `spans`. It calls `onProgress(encodedSeconds, totalSeconds)`. */
export async function encodeAudioTrack ({ audio, encodePart, onProgress }) {
  const reportSample = (sample) => onProgress(sample / audio.sampleRate, audio.sampleCount / audio.sampleRate)
  const spans = []
  let track = null
  reportSample(0)

  for (let startSample = 0; startSample < audio.sampleCount; startSample += PART_SAMPLE_COUNT) {
    const endSample = Math.min(startSample + PART_SAMPLE_COUNT, audio.sampleCount)
    const originSample = startSample - MARGIN_SAMPLE_COUNT
    const part = await encodePart(
      { audio: sliceAudioPlan(audio, originSample, endSample + MARGIN_SAMPLE_COUNT) },
      (fraction) => reportSample(startSample + fraction * (endSample - startSample))
    )
    track ??= part.track
    const firstSample = startSample === 0 ? -PRIMING_SAMPLE_COUNTS[listSampleEntries(track.trak)[0].type] : startSample
    spans.push(await createSpan({ index: part.index, originSample, startSample: firstSample, endSample }))
  }
  return { ...track, spans }
}
