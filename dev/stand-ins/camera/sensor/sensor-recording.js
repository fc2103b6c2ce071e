// One recording inside the sensor: which frames and samples belong to it, and the files that they go to.

import { convertFrameToUs } from '#core/foundation/timecode/frame-rate.js'
import { SCENE_SAMPLE_RATE_HZ } from '#dev/scene/scene-audio.js'
import { convertUsToSamples } from '#dev/stand-ins/sample-count.js'

import { openMp4Writer } from './mp4-writer.js'

/**
 * @param {object} options `files` is a list of `{ fps, paths }`, the full-quality one first. The paths of one entry
 *   receive the same bytes.
 * @param {object} sink Has `handleStart(recordingStart)` and `appendBytes(paths, bytes)`.
 */
export function createSensorRecording ({ startAtUs, isLandscape, files }, sink) {
  const { fps } = files[0]
  const { promise, resolve, reject } = Promise.withResolvers()
  let writers = []
  let firstFrameUs = null
  let firstFrameIndex = null
  let durationUs = 0
  let writtenFrameCount = 0
  let droppedFrameCount = 0
  let stopAtUs = Infinity
  let isVideoComplete = false
  let pendingChunks = []
  let audioEndUs = -Infinity

  async function openFiles ({ width, height }, frameIndex, capturedAtUs) {
    firstFrameUs = capturedAtUs
    firstFrameIndex = frameIndex
    writers = await Promise.all(files.map(({ fps, paths }) =>
      openMp4Writer({ fps, appendBytes: (bytes) => sink.appendBytes(paths, bytes) })))
    sink.handleStart({ firstFrameUs, width, height, fps })
  }

  // Audio stays in `pendingChunks` until the video covers it, so that both tracks end together.
  async function writeAudio () {
    const endUs = firstFrameUs + durationUs
    const dueChunks = pendingChunks.filter((chunk) => isVideoComplete || chunk.endUs <= endUs)
    pendingChunks = pendingChunks.slice(dueChunks.length)
    for (const chunk of dueChunks) {
      const startUs = Math.max(chunk.startUs, firstFrameUs)
      const range = [startUs, endUs]
        .map((instantUs) => Math.max(0, convertUsToSamples(instantUs - chunk.startUs, SCENE_SAMPLE_RATE_HZ)))
      const samples = chunk.samples.slice(...range)
      if (samples.length === 0) continue
      await Promise.all(writers.map((writer) => writer.addAudio(samples, startUs - firstFrameUs)))
    }
  }

  return {
    isLandscape,
    /** Resolves with `{ durationUs, droppedFrameCount }` once the files are closed. */
    resultPromise: promise,
    requestStop (instantUs) { stopAtUs = Math.min(stopAtUs, instantUs) },
    getNextBoundaryUs: () => firstFrameUs === null ? startAtUs : stopAtUs,

    /** Returns the canvas from `renderFrame()` if the frame was recorded. */
    async addFrame ({ frameIndex, capturedAtUs, isLost, renderFrame }) {
      isVideoComplete ||= capturedAtUs >= stopAtUs
      if (isVideoComplete || isLost || capturedAtUs < startAtUs) return null
      const canvas = renderFrame()
      if (firstFrameUs === null) await openFiles(canvas, frameIndex, capturedAtUs)
      const startUs = convertFrameToUs(frameIndex - firstFrameIndex, fps)
      durationUs = convertFrameToUs(frameIndex + 1 - firstFrameIndex, fps)
      droppedFrameCount = frameIndex - firstFrameIndex - writtenFrameCount++
      await Promise.all(writers.map((writer) => writer.addVideoFrame(canvas, startUs, durationUs)))
      return canvas
    },

    addAudio (chunk) {
      audioEndUs = chunk.endUs
      if (chunk.endUs > startAtUs) pendingChunks.push(chunk)
    },

    /** Writes the pending audio. Once both tracks are complete, it finalizes the files and returns true. */
    async flushFiles () {
      if (firstFrameUs !== null) await writeAudio()
      if (!isVideoComplete || audioEndUs < firstFrameUs + durationUs) return false
      Promise.all(writers.map((writer) => writer.finalize()))
        .then(() => resolve({ durationUs, droppedFrameCount }), reject)
      return true
    },

    async abortRecording (error) {
      await Promise.allSettled(writers.map((writer) => writer.cancel()))
      reject(error)
    }
  }
}
