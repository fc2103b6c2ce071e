// Finds where speech starts on a camera's microphone, so that a cut to that camera can snap to it.

import { findNearestValue } from '#core/foundation/common/numbers.js'
import { getExactFps } from '#core/foundation/timecode/frame-rate.js'

const STEP_MS = 25
// In blocks of STEP_MS: a pause, the rise, and then the start of a word, most of which is loud. A click is shorter.
const PAUSE_BLOCK_COUNT = 8
const RISE_BLOCK_COUNT = 2
const WORD_BLOCK_COUNT = 8
const MIN_LOUD_BLOCK_COUNT = 5
const MIN_RISE_DB = 12
const MIN_SPEECH_DB = -60

function isOnset (loudness, index) {
  const pause = loudness.subarray(index - RISE_BLOCK_COUNT - PAUSE_BLOCK_COUNT, index - RISE_BLOCK_COUNT)
  const thresholdDb = Math.max(MIN_SPEECH_DB, Math.max(...pause) + MIN_RISE_DB)
  return loudness[index] >= thresholdDb &&
    loudness.subarray(index, index + WORD_BLOCK_COUNT).filter((db) => db >= thresholdDb).length >= MIN_LOUD_BLOCK_COUNT
}

/** Returns the take frame, within `radiusFrames` of `takeFrame`, of the nearest start of speech on `slot`, or null. */
export function findSpeechOnset ({ levels, clips, fps, slot, takeFrame, radiusFrames }) {
  // A second on each side holds the pause and the word.
  const [startFrame, endFrame] = [-1, 1].map((sign) => takeFrame + sign * (radiusFrames + fps))
  const stepFrames = STEP_MS * getExactFps(fps) / 1000
  // A fixed grid gives the same frame from every `takeFrame`.
  const gridFrame = Math.floor(startFrame / stepFrames) * stepFrames
  const loudness = levels.readLoudness({ clips, fps, slot, startFrame: gridFrame, endFrame, stepMs: STEP_MS })
  const onsetFrames = []
  for (let index = PAUSE_BLOCK_COUNT + RISE_BLOCK_COUNT; index < loudness.length; index++) {
    if (!isOnset(loudness, index)) continue
    const frame = Math.floor(gridFrame + index * stepFrames)
    if (Math.abs(frame - takeFrame) <= radiusFrames) onsetFrames.push(frame)
    index += PAUSE_BLOCK_COUNT
  }
  return onsetFrames.length > 0 ? findNearestValue(onsetFrames, takeFrame) : null
}
