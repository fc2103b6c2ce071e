// Levels cannot tell how loud a mix is: four microphones that hear the same waveform are 6 dB louder together than four
// that are metres apart. So a few short windows of a take are decoded and compared.

import { computeDotProduct, sumValues } from '#core/foundation/common/numbers.js'
import { decodeClipAudio, listLoudWindows } from '#core/library/levels/clip-audio.js'
import { convertToClipAudioMs, convertToTakeMs } from '#core/library/takes/take.js'

const WINDOW_MS = 250
const WINDOW_COUNT = 24
// A correlation needs no low-pass filter before samples are skipped.
const SAMPLE_STRIDE = 5

/** Resolves to `{ clips, product, maxProduct }` for each pair of `clips` in each window. */
export async function measureClipPairs ({ transcoder, clips, levels, yieldThread }) {
  // Windows are chosen round-robin from each clip's loud windows, so that every speaker is sampled and no window
  // repeats.
  const startTimesMs = clips.flatMap((clip, clipIndex) => {
    const options = { startMs: 0, endMs: clip.durationMs, windowMs: WINDOW_MS, windowCount: WINDOW_COUNT }
    return listLoudWindows(levels.getClipLevels(clip), options).sort((left, right) => left - right)
      .filter((_, index) => index % clips.length === clipIndex).map((clipMs) => convertToTakeMs(clip, clipMs))
  })
  const pairs = []
  for (const takeMs of startTimesMs) {
    const windows = await Promise.all(clips.map(async (clip) => {
      const range = { startMs: convertToClipAudioMs(clip, takeMs), durationMs: WINDOW_MS, stride: SAMPLE_STRIDE }
      const samples = await decodeClipAudio(transcoder, clip, range)
      return { clip, samples, norm: Math.sqrt(computeDotProduct(samples, samples)) }
    }))
    pairs.push(...windows.filter(({ norm }) => norm > 0).flatMap((left, index, others) =>
      others.slice(index + 1).map((right) => ({
        clips: [left.clip, right.clip],
        product: computeDotProduct(left.samples, right.samples),
        maxProduct: left.norm * right.norm
      }))))
    await yieldThread()
  }
  return pairs
}

/** The mean correlation of `pairs`, from -1 to 1, when each clip is heard at `getGain(clip)`. */
export function computeCorrelation (pairs, getGain) {
  const sumField = (name) => sumValues(pairs, (pair) => getGain(pair.clips[0]) * getGain(pair.clips[1]) * pair[name])
  return sumField('product') / sumField('maxProduct') || 0
}
