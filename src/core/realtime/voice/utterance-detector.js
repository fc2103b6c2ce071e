// Finds short sounds that have a pause on both sides. Only those reach the recogniser, so it idles through continuous
// speech, and each is dated from the microphone's timestamps however long recognition takes.

import { concatBytes, createDataView } from '#core/foundation/common/bytes.js'
import { PCM_FULL_SCALE } from '#core/foundation/services/audio-outputs.js'
import { MICROPHONE_SAMPLE_RATE_HZ } from '#core/foundation/services/camera.js'

// The minimum silence on each side of an utterance. It is longer than the pause at a comma.
const PAUSE_US = 500_000
const MIN_DURATION_US = 60_000
const MAX_DURATION_US = 1_200_000
const HISTORY_US = PAUSE_US + MAX_DURATION_US
const MAX_CHUNK_GAP_US = 100_000
// A pause is 15 dB below the sound's own peak, so neither the gain nor a steady background needs calibration.
const PAUSE_POWER_RATIO = 10 ** (-15 / 10)
const MIN_PEAK_POWER = PCM_FULL_SCALE ** 2 * 10 ** (-75 / 10)
// A one-pole high-pass filter at about 500 Hz suppresses hum and rumble.
const HIGH_PASS_COEFFICIENT = 0.82

function measurePower (pcmBytes) {
  const view = createDataView(pcmBytes)
  let previousSample = view.getInt16(0, true)
  let filteredSample = 0
  let squareSum = 0
  for (let offset = 2; offset < pcmBytes.length; offset += 2) {
    const sample = view.getInt16(offset, true)
    filteredSample = HIGH_PASS_COEFFICIENT * (filteredSample + sample - previousSample)
    squareSum += filteredSample * filteredSample
    previousSample = sample
  }
  return squareSum / (pcmBytes.length / 2)
}

/** Returns the start of the sound that ends with the last of `frames`, or null unless it is short and isolated. */
function findOnsetUs (frames, trailingFrames) {
  const lastFrame = frames.at(-1)
  let peakPower = 0
  let onsetUs = lastFrame.startUs
  for (let index = frames.length - 1; index >= 0 && frames[index].endUs > onsetUs - PAUSE_US; index--) {
    const { power, startUs } = frames[index]
    peakPower = Math.max(peakPower, power)
    if (power >= peakPower * PAUSE_POWER_RATIO) onsetUs = startUs
  }

  const isAbovePause = ({ power }) => power >= peakPower * PAUSE_POWER_RATIO
  const durationUs = lastFrame.endUs - onsetUs
  const isIsolated = frames[0].startUs <= onsetUs - PAUSE_US && isAbovePause(lastFrame) &&
    !trailingFrames.some(isAbovePause)
  const isWordLength = durationUs >= MIN_DURATION_US && durationUs <= MAX_DURATION_US
  return isIsolated && isWordLength && peakPower >= MIN_PEAK_POWER ? onsetUs : null
}

/**
 * Calls `onUtterance({ pcmBytes, spokenAtUs })`. `pcmBytes` includes both pauses, so a quiet word beside a loud one
 * is transcribed with it.
 */
export function createUtteranceDetector ({ onUtterance }) {
  let frames = []
  // The latest PAUSE_US of audio. Each frame is examined once, as it moves from here to `frames`.
  let trailingFrames = []

  function examineFrame (frame) {
    frames.push(frame)
    while (frames[0].endUs < frame.startUs - HISTORY_US) frames.shift()
    const spokenAtUs = findOnsetUs(frames, trailingFrames)
    if (spokenAtUs === null) return
    const utteranceFrames = [...frames.filter(({ endUs }) => endUs > spokenAtUs - PAUSE_US), ...trailingFrames]
    onUtterance({ pcmBytes: concatBytes(...utteranceFrames.map(({ pcmBytes }) => pcmBytes)), spokenAtUs })
  }

  return {
    addChunk ({ pcmBytes, capturedAtUs: startUs }) {
      if (pcmBytes.length === 0) return
      // Audio that was not captured is not a pause.
      if (Math.abs(startUs - (trailingFrames.at(-1)?.endUs ?? startUs)) > MAX_CHUNK_GAP_US) {
        frames = []
        trailingFrames = []
      }
      const endUs = startUs + pcmBytes.length / 2 * 1e6 / MICROPHONE_SAMPLE_RATE_HZ
      trailingFrames.push({ pcmBytes, startUs, endUs, power: measurePower(pcmBytes) })
      while (trailingFrames[0].endUs <= endUs - PAUSE_US) examineFrame(trailingFrames.shift())
    }
  }
}
