// The transcoder's `exportVideo` on mediabunny and WebCodecs. The sound goes through the same Web Audio code as
// playback, and is Opus because Chromium has no AAC encoder.

import {
  AudioBufferSource, CanvasSource, Mp4OutputFormat, Output, Quality, VideoSampleSink
} from 'mediabunny'

import { AppError } from '#core/common/app-error.js'
import { decodeAudioWindow, scheduleAudioWindow } from '#core/playback/audio-window.js'

import { readAudioSamples } from './decode-audio.js'
import { createAppendTarget, createDamagedSourceError, openMediaInput } from './media-io.js'

const AUDIO_WINDOW_SECONDS = 5

/** Returns the canvas and the source that encodes it with the settings of `video`, a plan's video part. */
export function createCanvasEncoder ({ width, height, bitsPerSecond, keyFrameIntervalSeconds }) {
  const canvas = new OffscreenCanvas(width, height)
  const quality = new Quality({ bitrate: bitsPerSecond })
  return {
    context: canvas.getContext('2d', { alpha: false }),
    source: new CanvasSource(canvas, { codec: 'avc', quality, keyFrameInterval: keyFrameIntervalSeconds })
  }
}

export async function exportVideo ({ mediaStore, plan: { video, audio }, outputPath, signal, onProgress }) {
  const paths = new Set([...video.items, ...audio.tracks.flat()].map(({ path }) => path))
  const inputs = new Map([...paths].map((path) => [path, openMediaInput({ mediaStore, path })]))
  const { context, source: videoSource } = createCanvasEncoder(video)
  const audioSource = new AudioBufferSource({ codec: 'opus', quality: new Quality({ bitrate: audio.bitsPerSecond }) })
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: createAppendTarget({ mediaStore, path: outputPath })
  })
  const frameSeconds = video.frameRate.denominator / video.frameRate.numerator
  output.addVideoTrack(videoSource, { frameRate: 1 / frameSeconds })
  output.addAudioTrack(audioSource)

  try {
    await output.start()
    let sampleCount = 0
    for await (const frame of drawFrames({ inputs, items: video.items, frameSeconds, context })) {
      if (signal?.aborted) throw new AppError('transcoder/cancelled', `export was aborted at frame ${frame}`)
      await videoSource.add(frame * frameSeconds, frameSeconds)
      if (sampleCount < Math.min(audio.sampleCount, (frame + 2) * frameSeconds * audio.sampleRate)) {
        const buffer = await renderAudioWindow({ inputs, audioPlan: audio, startSample: sampleCount })
        await audioSource.add(buffer)
        sampleCount += buffer.length
      }
      onProgress?.(frame / video.frameCount)
    }
    await output.finalize()
  } catch (error) {
    if (output.state === 'started') await output.cancel()
    throw error instanceof AppError ? error : new AppError('transcoder/failed', error.message, { cause: error })
  } finally {
    for (const input of inputs.values()) input.dispose()
  }
}

async function renderAudioWindow ({ inputs, audioPlan, startSample }) {
  const { channelCount, sampleCount, sampleRate } = audioPlan
  const endSample = Math.min(sampleCount, startSample + AUDIO_WINDOW_SECONDS * sampleRate)
  const decodeAudio = (range) => readAudioSamples(inputs.get(range.path), range)
  const chunks = await decodeAudioWindow({ decodeAudio, audioPlan, startSample, endSample })
  const context = new OfflineAudioContext(channelCount, endSample - startSample, sampleRate)
  scheduleAudioWindow({ context, destination: context.destination, chunks, originSample: -startSample })
  return context.startRendering()
}

// Yields each output frame's index once it is on the canvas. Each source has one decoder for the whole export.
async function * drawFrames ({ inputs, items, frameSeconds, context }) {
  const readers = new Map([...Map.groupBy(items, ({ path }) => path)].map(([path, pathItems]) =>
    [path, readVideoSamples({ input: inputs.get(path), path, items: pathItems, frameSeconds })]))
  try {
    for (const { path, outputStartFrame, frameCount, rectangle } of items) {
      context.fillRect(0, 0, context.canvas.width, context.canvas.height)
      for (let index = 0; index < frameCount; index++) {
        const { value: sample } = await readers.get(path).next()
        sample.draw(context, rectangle.x, rectangle.y, rectangle.width, rectangle.height)
        sample.close()
        yield outputStartFrame + index
      }
    }
  } finally {
    await Promise.all([...readers.values()].map((reader) => reader.return()))
  }
}

async function * readVideoSamples ({ input, path, items, frameSeconds }) {
  const timestamps = items.flatMap(({ sourceStartFrame, frameCount }) =>
    Array.from({ length: frameCount }, (_, index) => (sourceStartFrame + index + 0.5) * frameSeconds))
  try {
    const track = await input.getPrimaryVideoTrack()
    if (await track.computeDuration() < timestamps.at(-1) - frameSeconds) throw new Error('the video track ends early')
    for await (const sample of new VideoSampleSink(track).samplesAtTimestamps(timestamps)) {
      if (!sample) throw new Error('a video frame is missing')
      yield sample
    }
  } catch (error) {
    throw createDamagedSourceError(path, error)
  }
}
