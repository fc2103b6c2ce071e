// The transcoder's `decodeAudio` on mediabunny. The stand-in cameras record at AUDIO_SAMPLE_RATE, so nothing is resampled.

import { AudioBufferSink } from 'mediabunny'

import { AUDIO_CHANNEL_COUNT, AUDIO_SAMPLE_RATE } from '#core/services/audio.js'

import { createDamagedSourceError, openMediaInput } from './media-io.js'

// An Opus decoder needs this much earlier sound before its output is exact.
const PREROLL_SECONDS = 0.2

export async function readAudioSamples (input, { path, startSample, sampleCount }) {
  const channels = Array.from({ length: AUDIO_CHANNEL_COUNT }, () => new Float32Array(sampleCount))
  try {
    const track = await input.getPrimaryAudioTrack()
    if (!track) return channels
    const buffers = new AudioBufferSink(track).buffers(startSample / AUDIO_SAMPLE_RATE - PREROLL_SECONDS)
    let offset = null
    for await (const { buffer, timestamp } of buffers) {
      offset ??= Math.round(timestamp * AUDIO_SAMPLE_RATE) - startSample
      if (offset >= sampleCount) break
      channels.forEach((samples, channelIndex) => {
        const sourceIndex = Math.min(channelIndex, buffer.numberOfChannels - 1)
        buffer.copyFromChannel(samples.subarray(Math.max(0, offset)), sourceIndex, Math.max(0, -offset))
      })
      offset += buffer.length
    }
    return channels
  } catch (error) {
    throw createDamagedSourceError(path, error)
  }
}

export async function decodeAudio ({ mediaStore, ...range }) {
  const input = openMediaInput({ mediaStore, path: range.path })
  return readAudioSamples(input, range).finally(() => input.dispose())
}
