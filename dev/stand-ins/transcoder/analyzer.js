// The transcoder's `measureLevels` and `createThumbnail` on mediabunny and WebCodecs.

import { CanvasSink, EncodedPacketSink } from 'mediabunny'

import { OUTPUT_SAMPLE_RATE_HZ } from '#core/foundation/services/audio.js'

import { readAudioSamples } from './decode-audio.js'
import { createLevelMeter } from './level-meter.js'
import { readSource } from './read-source.js'

const WINDOW_SAMPLE_COUNT = 10 * OUTPUT_SAMPLE_RATE_HZ
const JPEG_QUALITY = 0.7

export const measureLevels = (options) => readSource(options, async ({ input }) => {
  const { path, sampleCount, signal } = options
  const meter = createLevelMeter()
  for (let startSample = 0; startSample < sampleCount; startSample += WINDOW_SAMPLE_COUNT) {
    signal?.throwIfAborted()
    const range = { path, startSample, sampleCount: Math.min(WINDOW_SAMPLE_COUNT, sampleCount - startSample) }
    meter.addSamples(...await readAudioSamples(input, range))
  }
  meter.finishBlock()
  return meter.takeBytes()
})

export const createThumbnail = ({ atUs, longEdgePx, isExact, ...options }) => readSource(options, async ({ track }) => {
  const isLandscape = await track.getDisplayWidth() > await track.getDisplayHeight()
  const keyPacket = isExact ? null : await new EncodedPacketSink(track).getKeyPacket(atUs / 1e6, { metadataOnly: true })
  const sink = new CanvasSink(track, isLandscape ? { width: longEdgePx } : { height: longEdgePx })
  const { canvas } = await sink.getCanvas(keyPacket?.timestamp ?? atUs / 1e6)
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1]
})
