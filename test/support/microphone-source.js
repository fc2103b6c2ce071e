// Feeds a fake camera's sample subscribers as a phone's microphone does: each chunk arrives when it is complete.

import { MICROPHONE_SAMPLE_RATE_HZ } from '#core/foundation/services/camera.js'

export const CHUNK_US = 25_000
export const CHUNK_SAMPLE_COUNT = MICROPHONE_SAMPLE_RATE_HZ * CHUNK_US / 1e6
export const TONE_AMPLITUDE = 0.5

/** Returns a `createSamples` for a sine wave. */
export const createTone = (frequencyHz) => (chunkIndex) =>
  Int16Array.from({ length: CHUNK_SAMPLE_COUNT }, (_, index) => {
    const seconds = (chunkIndex * CHUNK_SAMPLE_COUNT + index) / MICROPHONE_SAMPLE_RATE_HZ
    return 32767 * TONE_AMPLITUDE * Math.sin(2 * Math.PI * frequencyHz * seconds)
  })

/** Chunk `chunkIndex` is captured at `chunkIndex * CHUNK_US` of local time. `createSamples` returns its Int16Array. */
export function startMicrophoneSource ({ camera, clock }, createSamples) {
  function scheduleChunk (chunkIndex) {
    clock.scheduleTimeout(() => {
      scheduleChunk(chunkIndex + 1)
      for (const { listener } of camera.subscribers.AudioSamples) {
        listener({ pcmBytes: new Uint8Array(createSamples(chunkIndex).buffer), capturedAtUs: chunkIndex * CHUNK_US })
      }
    }, ((chunkIndex + 1) * CHUNK_US - clock.getMonotonicUs()) / 1000)
  }

  scheduleChunk(Math.ceil(clock.getMonotonicUs() / CHUNK_US))
}
