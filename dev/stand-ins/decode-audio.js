// The transcoder's `decodeAudio` on mediabunny.
// The stand-in cameras record at AUDIO_SAMPLE_RATE, so nothing is resampled.

import { AudioSampleSink } from 'mediabunny'

import { AUDIO_CHANNEL_COUNT, AUDIO_SAMPLE_RATE } from '#core/services/audio.js'

import { createDamagedSourceError, openMediaInput } from './media-io.js'

// An Opus decoder needs this much earlier sound before its output is exact.
const PREROLL_SECONDS = 0.2

function copyBlock (block, channels, offset) {
  const frameOffset = Math.max(0, -offset)
  const frameCount = Math.min(block.numberOfFrames, channels[0].length - offset) - frameOffset
  if (frameCount <= 0) return
  channels.forEach((samples, channelIndex) => {
    const planeIndex = Math.min(channelIndex, block.numberOfChannels - 1)
    block.copyTo(samples.subarray(offset + frameOffset), { format: 'f32-planar', planeIndex, frameOffset, frameCount })
  })
}

export async function readAudioSamples (input, { path, startSample, sampleCount }) {
  const channels = Array.from({ length: AUDIO_CHANNEL_COUNT }, () => new Float32Array(sampleCount))
  try {
    const track = await input.getPrimaryAudioTrack()
    if (!track) return channels
    const startSeconds = startSample / AUDIO_SAMPLE_RATE - PREROLL_SECONDS
    let offset = null
    for await (const block of new AudioSampleSink(track).samples(startSeconds)) {
      offset ??= Math.round(block.timestamp * AUDIO_SAMPLE_RATE) - startSample
      copyBlock(block, channels, offset)
      offset += block.numberOfFrames
      block.close()
      if (offset >= sampleCount) break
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
