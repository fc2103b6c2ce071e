// The `speech` service, hearing typed phrases. They pass through the app's own utterance detector as sound.

import { AppError } from '#core/foundation/common/app-error.js'
import { scheduleInterval, waitForDelay } from '#core/foundation/common/timers.js'
import { MICROPHONE_SAMPLE_RATE_HZ } from '#core/foundation/services/camera.js'
import { convertUsToSamples } from '#dev/stand-ins/sample-count.js'

import { decodePhrase, encodePhrase } from './phrase-audio.js'

const CHUNK_US = 50_000

export const DEFAULT_SPEECH_CONDITIONS = { speechErrorCode: null, recognitionDelayMs: 150 }

/** `getConditions` returns the current values of DEFAULT_SPEECH_CONDITIONS. */
export function createTypedSpeech ({ clock, getConditions }) {
  let phrases = []

  function assertAvailable () {
    const { speechErrorCode } = getConditions()
    if (speechErrorCode) throw new AppError(speechErrorCode, `speechErrorCode is ${speechErrorCode}`)
  }

  function renderChunk (capturedAtUs) {
    const chunk = new Int16Array(convertUsToSamples(CHUNK_US, MICROPHONE_SAMPLE_RATE_HZ))
    phrases = phrases.filter(({ endUs }) => endUs > capturedAtUs)
    for (const { startUs, samples } of phrases) {
      const offset = convertUsToSamples(startUs - capturedAtUs, MICROPHONE_SAMPLE_RATE_HZ)
      if (offset < chunk.length) {
        chunk.set(samples.subarray(Math.max(0, -offset), chunk.length - offset), Math.max(0, offset))
      }
    }
    return { pcmBytes: new Uint8Array(chunk.buffer), capturedAtUs }
  }

  return {
    getCapabilities: async () => ({ isSupported: getConditions().speechErrorCode !== 'voice/unsupported' }),
    prepareRecognizer: async () => assertAvailable(),

    async startListening (listener) {
      let nextChunkUs = clock.getMonotonicUs()
      const cancelInterval = scheduleInterval(clock, () => {
        for (; nextChunkUs + CHUNK_US <= clock.getMonotonicUs(); nextChunkUs += CHUNK_US) {
          listener(renderChunk(nextChunkUs))
        }
      }, CHUNK_US / 1000)
      return async () => cancelInterval()
    },

    async transcribeAudio ({ pcmBytes }) {
      await waitForDelay(clock, getConditions().recognitionDelayMs)
      assertAvailable()
      return decodePhrase(pcmBytes)
    },

    /** Not part of the service: `text` is spoken near this device, starting now. */
    speakPhrase (text) {
      const samples = encodePhrase(text)
      const startUs = clock.getMonotonicUs()
      phrases.push({ startUs, endUs: startUs + samples.length * 1e6 / MICROPHONE_SAMPLE_RATE_HZ, samples })
    }
  }
}
