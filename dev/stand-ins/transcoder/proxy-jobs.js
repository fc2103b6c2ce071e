// The transcoder's `createProxy` and `probeMedia` on mediabunny and WebCodecs.

import { Conversion, Output } from 'mediabunny'

import { subscribeAbort } from '#core/foundation/common/abort.js'
import { buildBox } from '#core/foundation/mp4/box-writer.js'
import { LEVELS_BOX_TYPE } from '#core/foundation/mp4/levels-box.js'
import { OUTPUT_SAMPLE_RATE_HZ } from '#core/foundation/services/audio.js'
import { getExactFps } from '#core/foundation/timecode/frame-rate.js'
import { convertUsToSamples } from '#dev/stand-ins/sample-count.js'

import { measureLevels } from './analyzer.js'
import { createAppendTarget, createFragmentedFormat, VIDEO_ENCODING } from './media-io.js'
import { readSource } from './read-source.js'

const RATE_SAMPLE_PACKET_COUNT = 30
const RATE_TOLERANCE_FPS = 0.01

function convertFile ({ mediaStore, sourcePath, outputPath, video, trim, signal, onProgress }) {
  return readSource({ mediaStore, path: sourcePath, signal }, async ({ input }) => {
    const target = createAppendTarget({ mediaStore, path: outputPath })
    const output = new Output({ format: createFragmentedFormat(), target })
    const conversion = await Conversion.init({ input, output, video, trim, audio: { forceTranscode: Boolean(trim) } })
    conversion.onProgress = (fraction) => onProgress?.(fraction)
    signal?.throwIfAborted()
    await conversion.execute().finally(subscribeAbort(signal, () => conversion.cancel()))
  })
}

/** A recording that already has the take's frame rate is encoded as a proxy would be, so its packets are copied. */
export async function createProxy ({ proxyPath, fps, startFrame = 0, ...options }) {
  const frameRate = getExactFps(fps)
  const { averagePacketRate } = await readSource({ ...options, path: options.sourcePath }, ({ track }) =>
    track.computePacketStats(RATE_SAMPLE_PACKET_COUNT))
  const trim = startFrame > 0 ? { start: startFrame / frameRate } : undefined
  const isCopied = !trim && Math.abs(averagePacketRate - frameRate) < RATE_TOLERANCE_FPS
  const video = isCopied ? {} : { ...VIDEO_ENCODING, frameRate }
  await convertFile({ ...options, outputPath: proxyPath, video, trim })
  const proxy = { ...options, path: proxyPath }
  const sampleCount = convertUsToSamples((await probeMedia(proxy)).durationUs, OUTPUT_SAMPLE_RATE_HZ)
  await options.mediaStore.append(proxyPath, buildBox(LEVELS_BOX_TYPE, await measureLevels({ ...proxy, sampleCount })))
}

export const probeMedia = (options) => readSource(options, async ({ track }) => ({
  durationUs: Math.round(1e6 * await track.computeDuration()),
  width: await track.getDisplayWidth(),
  height: await track.getDisplayHeight()
}))
