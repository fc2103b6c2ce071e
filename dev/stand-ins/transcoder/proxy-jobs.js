// The transcoder's `createProxy` and `probeMedia` on mediabunny and WebCodecs.

import { Conversion, Output } from 'mediabunny'

import { subscribeAbort } from '#core/foundation/common/abort.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createDamagedSourceError } from '#core/foundation/services/transcoder.js'
import { getExactFps } from '#core/foundation/timecode/frame-rate.js'
import { createAppendTarget, createFragmentedFormat, openMediaInput, VIDEO_ENCODING } from './media-io.js'

const RATE_SAMPLE_PACKET_COUNT = 30
const RATE_TOLERANCE_FPS = 0.01

/** Runs `readVideo({ input, track })` on the file's video track, and gives every failure its `transcoder/*` code. */
async function readSource ({ mediaStore, path, signal }, readVideo) {
  const input = openMediaInput({ mediaStore, path })
  let track = null
  try {
    track = await input.getPrimaryVideoTrack()
    if (!track) throw new Error('the file has no video track')
    return await readVideo({ input, track })
  } catch (error) {
    if (signal?.aborted) throw new AppError('transcoder/cancelled', `the job on path ${path} was aborted`)
    if (!track) throw createDamagedSourceError(path, error)
    throw error instanceof AppError ? error : new AppError('transcoder/failed', error.message, { cause: error })
  } finally {
    input.dispose()
  }
}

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
  return convertFile({ ...options, outputPath: proxyPath, video, trim })
}

export const probeMedia = (options) => readSource(options, async ({ track }) => ({
  durationUs: Math.round(1e6 * await track.computeDuration()),
  width: await track.getDisplayWidth(),
  height: await track.getDisplayHeight()
}))
