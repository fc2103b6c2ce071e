// Measures how far a file's audio is from its video, by finding that audio in the scene's own.

import { renderSceneAudio, SCENE_SAMPLE_RATE_HZ } from '#dev/scene/scene-audio.js'
import { getPhoneAngle } from '#dev/scene/scene.js'

import { decodeAudio } from './video-probe.js'

const SEARCH_RANGE_MS = 500
const SAMPLE_STEP = 8

/** Returns the scene time of the audio at `startSeconds`, less `sceneMs`, the scene time of the video there. */
export function measureAudioOffsetMs (path, { startSeconds, endSeconds, sceneMs }) {
  const samplesPerMs = SCENE_SAMPLE_RATE_HZ / 1000
  const samples = decodeAudio(path, { startSeconds, endSeconds, sampleRateHz: SCENE_SAMPLE_RATE_HZ })
  const lagCount = 2 * SEARCH_RANGE_MS * samplesPerMs
  const reference = renderSceneAudio({
    angle: getPhoneAngle(1),
    startSceneUs: (sceneMs - SEARCH_RANGE_MS) * 1000,
    sampleCount: samples.length + lagCount
  })

  let best = { score: 0, lagSamples: NaN }
  for (let lagSamples = 0; lagSamples < lagCount; lagSamples += SAMPLE_STEP) {
    let [product, energy] = [0, 0]
    for (let index = 0; index < samples.length; index += SAMPLE_STEP) {
      product += samples[index] * reference[lagSamples + index]
      energy += reference[lagSamples + index] ** 2
    }
    const score = product / Math.sqrt(energy)
    if (score > best.score) best = { score, lagSamples }
  }
  return best.lagSamples / samplesPerMs - SEARCH_RANGE_MS
}
