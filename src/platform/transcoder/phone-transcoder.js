// The `transcoder` service on a phone. JavaScript reads and writes the MP4 indexes and describes each job; the native
// module only decodes, draws, mixes, encodes and copies bytes. A job that fails leaves no output.

import { probeSource } from '#core/editing/export/assembly/video-sources.js'
import { writeExport } from '#core/editing/export/assembly/write-export.js'
import { subscribeAbort } from '#core/foundation/common/abort.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createMp4Indexer, isMp4Indexed } from '#core/foundation/mp4/mp4-indexer.js'
import { OUTPUT_CHANNEL_COUNT } from '#core/foundation/services/audio.js'
import { assertValidPath } from '#core/foundation/services/media-store.js'
import { createDamagedSourceError, listSourcePaths } from '#core/foundation/services/transcoder.js'
import { diagnoseWriteFailure } from '#platform/storage/write-failure.js'

import { indexRecording } from './index-recording.js'
import { buildProxyJob } from './proxy-job.js'
import { writeIndex } from './write-index.js'

const CONTRACT_CODE_PATTERN = /^transcoder\/|^storage\/full$/

/** Gives the module's `transcoder/damaged-source` its `params.path`. */
function attributeError (error, sourcePaths) {
  if (error.code !== 'transcoder/damaged-source') return error
  return createDamagedSourceError(sourcePaths.find((path) => error.message.includes(`path ${path}:`)), error)
}

/** @returns {import('#core/foundation/services/transcoder.js').Transcoder} */
export function createPhoneTranscoder ({ transcoderModule, mediaStore, crypto, system, logger, platform }) {
  let nextJobId = 1

  const buildIndex = (path) => createMp4Indexer({ mediaStore, path }).buildIndex()
  const applyIndex = (path, index) => writeIndex({ transcoderModule, mediaStore, crypto }, path, index)
  const probeMedia = (path) => probeSource({ mediaStore, path })

  const diagnoseFailure = (path, error) => CONTRACT_CODE_PATTERN.test(error.code)
    ? error
    : diagnoseWriteFailure({ mediaStore, path, error, fallbackCode: 'transcoder/failed' })

  async function writeOutput (path, writeFile) {
    try {
      await mediaStore.remove(path)
      return await writeFile()
    } catch (error) {
      const failure = await diagnoseFailure(path, error)
      await mediaStore.remove(path).catch((cause) => logger.warn(`path ${path} was not removed`, cause))
      throw failure
    }
  }

  async function renderFile (job, { signal, onProgress }) {
    const jobId = nextJobId++
    const createError = (code, cause) => new AppError(code, `outputPath ${job.outputPath} was not finished`, { cause })
    const cancelJob = () => transcoderModule.cancelJob(jobId).catch((error) => logger.error('cancelJob failed', error))
    let wasSuspended = system.isSuspended()
    const subscriptions = [
      subscribeAbort(signal, cancelJob),
      system.onSuspensionChange(() => { wasSuspended = true }),
      transcoderModule.addEventListener('transcoderProgress', (event) =>
        event.jobId === jobId && onProgress?.(event.fraction))
    ]
    try {
      if (!signal?.aborted) await transcoderModule.renderFile(jobId, JSON.stringify(job))
    } catch (error) {
      // A reclaimed codec fails with the same errors as a damaged source, so a suspension during the job decides.
      const isInterrupted = wasSuspended && error.code !== 'storage/full'
      const sourcePaths = listSourcePaths(job)
      if (!signal?.aborted) {
        throw isInterrupted ? createError('transcoder/interrupted', error) : attributeError(error, sourcePaths)
      }
    } finally {
      for (const unsubscribe of subscriptions) unsubscribe()
    }
    if (signal?.aborted) throw createError('transcoder/cancelled')
  }

  const codecs = {
    encodeTrack: (job, options) => writeOutput(job.outputPath, () => renderFile(job, options)),
    // The free space is read before the export removes its working files, after which a full disk is undetectable.
    appendRanges: (path, ranges) => transcoderModule.appendRanges(path, JSON.stringify(ranges)).catch(async (error) => {
      throw await diagnoseFailure(path, attributeError(error, ranges.map((range) => range.path)))
    })
  }

  return {
    probeMedia,

    createProxy: ({ sourcePath: path, proxyPath, ...options }) => writeOutput(proxyPath, async () => {
      const job = buildProxyJob({ ...options, crypto, path, source: await probeMedia(path) })
      await renderFile({ ...job, outputPath: proxyPath }, options)
    }),

    exportVideo: (options) => writeOutput(options.outputPath, () => writeExport({ ...options, mediaStore, codecs })),

    async remuxProxy ({ path, sizeBytes }) {
      const throwDamagedSource = (error) => { throw createDamagedSourceError(path, error) }
      try {
        if (await mediaStore.getSizeBytes(path) > sizeBytes) {
          if (await isMp4Indexed({ mediaStore, path, sizeBytes })) return await mediaStore.flush(path)
          await mediaStore.truncate(path, sizeBytes)
        }
        await applyIndex(path, await buildIndex(path).catch(throwDamagedSource))
      } catch (error) {
        throw await diagnoseFailure(path, error)
      }
    },

    async indexRecording (path) {
      // AVFoundation reads the fragments of its own unfinished files.
      if (platform === 'ios') return
      await indexRecording({ transcoderModule, mediaStore, crypto }, path)
        .catch(async (error) => {
          // A malformed file would fail every retry too.
          if (error instanceof RangeError) return logger.warn(`path ${path} cannot be indexed`, error)
          throw await diagnoseWriteFailure({ mediaStore, path, error, fallbackCode: 'storage/write-failed' })
        })
    },

    async decodeAudio ({ path, startSample, sampleCount }) {
      assertValidPath(path)
      const samplesBase64 = await transcoderModule.decodeAudio(path, startSample, sampleCount).catch((error) => {
        if (CONTRACT_CODE_PATTERN.test(error.code)) throw attributeError(error, [path])
        throw new AppError('transcoder/failed', error.message, { cause: error })
      })
      const bytes = crypto.decodeBase64(samplesBase64)
      const channelBytes = sampleCount * Float32Array.BYTES_PER_ELEMENT
      return Array.from({ length: OUTPUT_CHANNEL_COUNT }, (_, index) =>
        new Float32Array(new Uint8Array(bytes.subarray(index * channelBytes, (index + 1) * channelBytes)).buffer))
    }
  }
}
