// Holds the newest frame and the unread sound of the webcam's streams.

import { VideoSample } from 'mediabunny'

import { SCENE_SAMPLE_RATE_HZ } from '#dev/scene/scene-sound.js'

const MAX_BUFFERED_SAMPLE_COUNT = SCENE_SAMPLE_RATE_HZ / 4

export function createWebcamReader () {
  let soundStream = null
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

  async function readSound (stream) {
    for await (const audioData of stream) {
      if (stream !== soundStream) return audioData.close()
      keepSound(audioData)
    }
  }

  return {
    /** Null closes the webcam. */
    setSoundStream (stream) {
      soundStream = stream
      keepFrame(null)
      bufferedSamples = []
      if (stream) readSound(stream)
    },
    setFrame: (nextFrame) => soundStream ? keepFrame(new VideoSample(nextFrame)) : nextFrame.close(),
    getFrame: () => frame,
    /** Returns null without a webcam, and silence until `sampleCount` samples are buffered. */
    readSamples (sampleCount) {
      if (!soundStream) return null
      const samples = new Float32Array(sampleCount)
      if (bufferedSamples.length >= sampleCount) samples.set(bufferedSamples.splice(0, sampleCount))
      return samples
    }
  }
}
