// Holds the newest frame and the unread audio of the webcam's streams.

import { VideoSample } from 'mediabunny'

import { SCENE_SAMPLE_RATE_HZ } from '#dev/scene/scene-audio.js'

const MAX_BUFFERED_SAMPLE_COUNT = SCENE_SAMPLE_RATE_HZ / 4

export function createWebcamReader () {
  let audioStream = null
  let frame = null
  let bufferedSamples = []

  function replaceFrame (nextFrame) {
    frame?.close()
    frame = nextFrame
  }

  function bufferAudio (audioData) {
    const samples = new Float32Array(audioData.numberOfFrames)
    audioData.copyTo(samples, { planeIndex: 0, format: 'f32-planar' })
    const step = audioData.sampleRate / SCENE_SAMPLE_RATE_HZ
    for (let position = 0; position < samples.length; position += step) {
      bufferedSamples.push(samples[Math.floor(position)])
    }
    bufferedSamples.splice(0, bufferedSamples.length - MAX_BUFFERED_SAMPLE_COUNT)
    audioData.close()
  }

  async function readAudio (stream) {
    for await (const audioData of stream) {
      if (stream !== audioStream) return audioData.close()
      bufferAudio(audioData)
    }
  }

  return {
    /** Null closes the webcam. */
    setAudioStream (stream) {
      audioStream = stream
      replaceFrame(null)
      bufferedSamples = []
      if (stream) readAudio(stream)
    },
    setFrame: (nextFrame) => audioStream ? replaceFrame(new VideoSample(nextFrame)) : nextFrame.close(),
    getFrame: () => frame,
    /** Returns null without a webcam, and silence until `sampleCount` samples are buffered. */
    readSamples (sampleCount) {
      if (!audioStream) return null
      const samples = new Float32Array(sampleCount)
      if (bufferedSamples.length >= sampleCount) samples.set(bufferedSamples.splice(0, sampleCount))
      return samples
    }
  }
}
