// Holds the newest frame and the unread sound of the webcam's streams.

import { SCENE_SAMPLE_RATE_HZ } from '#dev/scene/scene-sound.js'

const MAX_BUFFERED_SAMPLE_COUNT = SCENE_SAMPLE_RATE_HZ / 4

export function createWebcamReader () {
  let currentStreams = null
  let frame = null
  let bufferedSamples = []

  function keepFrame (nextFrame) {
    frame?.close()
    frame = nextFrame
  }

  function keepSound (audioData) {
    const samples = new Float32Array(audioData.numberOfFrames)
    audioData.copyTo(samples, { planeIndex: 0, format: 'f32-planar' })
    const step = audioData.sampleRate / SCENE_SAMPLE_RATE_HZ
    for (let position = 0; position < samples.length; position += step) {
      bufferedSamples.push(samples[Math.floor(position)])
    }
    bufferedSamples.splice(0, bufferedSamples.length - MAX_BUFFERED_SAMPLE_COUNT)
    audioData.close()
  }

  async function readStream (streams, kind, keepItem) {
    for await (const item of streams[kind]) {
      if (streams !== currentStreams) return item.close()
      keepItem(item)
    }
  }

  return {
    /** @param {{ video: ReadableStream, audio: ReadableStream } | null} streams */
    setStreams (streams) {
      currentStreams = streams
      keepFrame(null)
      bufferedSamples = []
      if (!streams) return
      readStream(streams, 'video', keepFrame)
      readStream(streams, 'audio', keepSound)
    },
    getFrame: () => frame,
    /** Returns null without a webcam, and silence until `sampleCount` samples are buffered. */
    readSamples (sampleCount) {
      if (!currentStreams) return null
      const samples = new Float32Array(sampleCount)
      if (bufferedSamples.length >= sampleCount) samples.set(bufferedSamples.splice(0, sampleCount))
      return samples
    }
  }
}
