// The `transcoder` service on virtual time, over the files of fake-media-file.js. A remux adds no index.

import assert from 'node:assert/strict'

import { AppError } from '#core/foundation/common/app-error.js'
import { encodeUtf8 } from '#core/foundation/common/bytes.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { convertFrameToUs, convertUsToFrame } from '#core/foundation/timecode/frame-rate.js'

import { createFakeAnalyzer } from './fake-analyzer.js'
import { createFakeMediaWriter, readFakeMedia } from './fake-media-file.js'

export const FAKE_PROXY_BYTES_PER_SECOND = 6000

const EXPORT_STEP_COUNT = 4

export function getProxyMetadata ({ width, height, firstFrameTrueUs }, fps) {
  return { ...width > height ? { width: 1920, height: 1080 } : { width: 1080, height: 1920 }, fps, firstFrameTrueUs }
}

/**
 * @param {object} options
 * @param {number} [options.speed] Seconds of media for each second of work.
 * @param {(proxyPath: string) => unknown} [options.onProxyComplete] Awaited, so a test can read the whole file.
 * @param {(path: string) => Promise<void>} [options.indexRecording] Does nothing by default: fake media has no index.
 */
export function createFakeTranscoder ({
  clock, mediaStore, speed = 5, remuxDelayMs = 20, proxyBytesPerSecond = FAKE_PROXY_BYTES_PER_SECOND, onProxyComplete,
  indexRecording = async () => {}
}) {
  const calls = []
  const encodedPartKeys = []
  const analyzerCalls = []
  const errorsByMethod = {}

  async function simulateWork (method, delayMs, signal) {
    await waitForDelay(clock, delayMs)
    if (signal?.aborted) throw new AppError('transcoder/cancelled', `${method} was aborted`)
    if (errorsByMethod[method]) throw errorsByMethod[method]
  }

  function recordCall (method, fields) {
    analyzerCalls.push({ method, ...fields })
    if (errorsByMethod[method]) throw errorsByMethod[method]
  }

  return {
    ...createFakeAnalyzer({ mediaStore, recordCall }),

    async createProxy ({ sourcePath, proxyPath, fps, startFrame = 0, signal, onProgress }) {
      calls.push({ method: 'createProxy', sourcePath, proxyPath, fps, startFrame })
      const source = await readFakeMedia(mediaStore, sourcePath)
      const metadata = getProxyMetadata(source, fps)
      metadata.firstFrameTrueUs += convertFrameToUs(startFrame, fps)
      const writer = createFakeMediaWriter({
        mediaStore, path: proxyPath, metadata, bytesPerSecond: proxyBytesPerSecond
      })
      const frameCount = Math.max(1, convertUsToFrame(source.durationUs, fps) - startFrame)
      for (let endFrame = 0; endFrame < frameCount;) {
        await simulateWork('createProxy', 1000 / speed, signal)
        endFrame = Math.min(frameCount, endFrame + Math.round(fps))
        await writer.appendFrames(endFrame)
        onProgress?.(endFrame / frameCount)
      }
      await onProxyComplete?.(proxyPath)
    },

    async remuxProxy ({ path, sizeBytes }) {
      calls.push({ method: 'remuxProxy', path })
      await simulateWork('remuxProxy', remuxDelayMs)
      if (await mediaStore.getSizeBytes(path) > sizeBytes) await mediaStore.truncate(path, sizeBytes)
      await readFakeMedia(mediaStore, path)
    },

    indexRecording,

    async probeMedia (path) {
      const { durationUs, width, height } = await readFakeMedia(mediaStore, path)
      return { durationUs, width, height }
    },

    /** The output holds the plan as JSON. */
    /** Each step is a part, which `encodedPartKeys` lists whenever it is encoded. */
    async exportVideo ({ plan, outputPath, partCache, signal, onProgress, runStep = (step) => step(signal) }) {
      calls.push({ method: 'exportVideo', plan, outputPath })
      const planBytes = encodeUtf8(JSON.stringify(plan))
      const delayMs = plan.durationUs / 1000 / speed / EXPORT_STEP_COUNT
      await mediaStore.put(outputPath, planBytes)
      for (let step = 1; step <= EXPORT_STEP_COUNT; step++) {
        const entry = { key: String(step), path: `${outputPath}.part`, signal }
        if (await partCache?.restorePart(entry)) {
          assert.deepEqual(await mediaStore.get(entry.path), planBytes)
          await mediaStore.remove(entry.path)
        } else {
          await runStep((stepSignal) => simulateWork('exportVideo', delayMs, stepSignal), signal)
          encodedPartKeys.push(entry.key)
          await partCache?.storePart({ ...entry, path: outputPath })
        }
        onProgress?.(step / EXPORT_STEP_COUNT)
      }
      return { copiedFrameCount: 0 }
    },

    // Test controls.
    calls,
    encodedPartKeys,
    /** Those of `measureLevels` and `createThumbnail`. */
    analyzerCalls,
    /** `method` rejects with `error` at its next step, until `error` is set to null. */
    setError (method, error) { errorsByMethod[method] = error }
  }
}
