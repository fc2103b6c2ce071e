// A phone's codecs on ffmpeg. Virtual time stands still while ffmpeg runs.

import { appendFileSync, mkdirSync } from 'node:fs'
import { dirname } from 'node:path'

import { AppError } from '#core/foundation/common/app-error.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { measureSamples } from '#dev/stand-ins/transcoder/level-meter.js'

import { probeVideo, runTool, splitArguments } from './ffmpeg.js'
import { buildFootageSource } from './footage.js'
import { decodeInterleavedAudio, mixJobAudio } from './job-audio.js'
import { encodeJob } from './job-renderer.js'
import { decodeJpegFrame, insertLevelsBox, splitChannels } from './media-analysis.js'
import { createMovieWriter } from './movie-writer.js'

// A job's output grows in this many steps, at this speed in virtual time.
const JOB_STEP_COUNT = 10
const JOB_FRAMES_PER_SECOND = 150
const JOB_SAMPLES_PER_SECOND = 20 * 48_000

/** `clip` is an element of `listFootageClips`, or absent for generated footage. */
export function createFfmpegEncoders ({ device, phone, time, clip }) {
  const { resolveMediaPath, encoderOptions } = device
  const jpegPromises = new Map()

  function appendBytes (path, bytes) {
    device.assertFreeSpace?.()
    mkdirSync(dirname(resolveMediaPath(path)), { recursive: true })
    appendFileSync(resolveMediaPath(path), bytes)
  }

  /** Every image of one size is the same: the footage's first frame. */
  function encodeJpeg ({ width, height }) {
    const key = `${width}x${height}`
    if (!jpegPromises.has(key)) {
      const source = buildFootageSource({ clip, cameraNumber: device.number, width, height, frameRate: 30 })
      const outputArguments = splitArguments(`-vf ${source.filter} -s ${key} -frames:v 1 -q:v 8 -f mjpeg -`)
      jpegPromises.set(key, time.pauseDuringIo(runTool('ffmpeg', [...source.inputArguments, ...outputArguments])))
    }
    return jpegPromises.get(key)
  }

  const readSource = (readFile, path, ...args) => readFile(resolveMediaPath(path), ...args).catch((error) => {
    throw new AppError('transcoder/damaged-source', `path ${path}: ${error.message}`)
  })
  const decodeSource = (...args) => readSource(decodeInterleavedAudio, ...args)

  async function renderBytes (job) {
    const samples = job.audio && await mixJobAudio(job.audio, decodeSource)
    const bytes = await encodeJob({ job, samples, resolveMediaPath, encoderOptions }).catch(async (error) => {
      for (const { path } of job.video?.items ?? []) await readSource(probeVideo, path)
      throw error
    })
    return job.hasLevels ? insertLevelsBox(bytes, measureSamples(...splitChannels(samples))) : bytes
  }

  return {
    encodeJpeg,
    createMovieWriter: (options) => createMovieWriter({ device, phone, time, clip, appendBytes }, options),
    probeVideo: (filePath) => time.pauseDuringIo(probeVideo(filePath)),
    /** ffmpeg writes neither HEIF nor DNG, so every photo holds a JPEG. */
    writePhoto: async (path, size) => appendBytes(path, await encodeJpeg(size)),

    async decodeAudio ({ path, startSample, sampleCount }) {
      return splitChannels(await time.pauseDuringIo(decodeSource(path, startSample, sampleCount)))
    },
    decodeFrame: ({ path, ...options }) => time.pauseDuringIo(readSource(decodeJpegFrame, path, options)),

    async renderJob ({ job, signal, reportProgress }) {
      const bytes = await time.pauseDuringIo(renderBytes(job))
      const durationMs = 1000 *
        (job.video ? job.video.frameCount / JOB_FRAMES_PER_SECOND : job.audio.sampleCount / JOB_SAMPLES_PER_SECOND)
      const getOffset = (stepIndex) => Math.round(bytes.length * stepIndex / JOB_STEP_COUNT)
      for (let stepIndex = 0; stepIndex < JOB_STEP_COUNT; stepIndex++) {
        await waitForDelay(device.clock, durationMs / JOB_STEP_COUNT)
        signal.throwIfAborted()
        appendBytes(job.outputPath, bytes.subarray(getOffset(stepIndex), getOffset(stepIndex + 1)))
        reportProgress((stepIndex + 1) / JOB_STEP_COUNT)
      }
    }
  }
}
