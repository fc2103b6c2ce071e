// Short windows of a clip's audio. The levels choose them, so no more than a few seconds are ever decoded.

import { BLOCK_BYTES, BLOCK_MS } from '#core/foundation/audio/level-format.js'
import { OUTPUT_SAMPLE_RATE_HZ } from '#core/foundation/services/audio.js'

const MAX_CANDIDATE_COUNT = 50

export const convertMsToSamples = (durationMs) => Math.round(durationMs * OUTPUT_SAMPLE_RATE_HZ / 1000)

// Decibels are added, not powers, so that a knock on the microphone does not outweigh speech.
function sumLoudnessCodes ({ bytes }, startMs, durationMs) {
  const startBlock = Math.floor(startMs / BLOCK_MS)
  const endBlock = startBlock + durationMs / BLOCK_MS
  let sum = 0
  for (let block = startBlock; block < endBlock; block++) {
    sum += bytes[block * BLOCK_BYTES] ?? 0
  }
  return sum
}

/** Returns the start of a loud window in each of up to `windowCount` equal sections of the range, loudest first. */
export function listLoudWindows (levels, { startMs, endMs, windowMs, windowCount }) {
  const sectionCount = Math.max(0, Math.min(windowCount, Math.floor((endMs - startMs) / windowMs)))
  const sectionMs = (endMs - startMs) / sectionCount
  const hopMs = Math.max(windowMs / 4, sectionMs / MAX_CANDIDATE_COUNT)
  return Array.from({ length: sectionCount }, (_, sectionIndex) => {
    let loudest = { score: -1 }
    for (let offsetMs = 0; offsetMs === 0 || offsetMs + windowMs <= sectionMs; offsetMs += hopMs) {
      const clipMs = startMs + sectionIndex * sectionMs + offsetMs
      const score = sumLoudnessCodes(levels, clipMs, windowMs)
      if (score > loudest.score) loudest = { clipMs, score }
    }
    return loudest
  }).sort((left, right) => right.score - left.score).map(({ clipMs }) => clipMs)
}

/** Resolves to every `stride`th sample of the clip's two channels, added. Outside the clip they are zero. */
export async function decodeClipAudio (transcoder, clip, { startMs, durationMs, stride = 1 }) {
  const [startSample, sampleCount] = [startMs, durationMs].map(convertMsToSamples)
  const remainderSample = convertMsToSamples(clip.partialProxy?.remainderStartMs ?? 0)
  const samples = new Float32Array(Math.ceil(sampleCount / stride))
  for (const [path, fileStartSample, fileEndSample] of [
    [clip.partialProxy?.proxyPath, 0, remainderSample],
    [clip.proxyPath, remainderSample, convertMsToSamples(clip.durationMs)]
  ]) {
    const firstIndex = Math.ceil(Math.max(0, fileStartSample - startSample) / stride)
    const firstSample = startSample + firstIndex * stride
    const fileSampleCount = Math.min(startSample + sampleCount, fileEndSample) - firstSample
    if (fileSampleCount <= 0) continue
    const [left, right] =
      await transcoder.decodeAudio({ path, startSample: firstSample - fileStartSample, sampleCount: fileSampleCount })
    for (let offset = 0, index = firstIndex; offset < fileSampleCount; offset += stride) {
      samples[index++] = left[offset] + right[offset]
    }
  }
  return samples
}
