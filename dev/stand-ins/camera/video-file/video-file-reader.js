// Decodes a user's video file as an endless loop on the scene's clock, so phones with files of one length stay in step.

import { ALL_FORMATS, AudioSampleSink, BlobSource, Input, VideoSampleSink } from 'mediabunny'

import { SCENE_SAMPLE_RATE_HZ } from '#dev/scene/scene-audio.js'

import { createSampleCursor } from './sample-cursor.js'

async function assertDecodable (track, advice) {
  if (!track || await track.canDecode()) return
  const codecName = (await track.getCodec())?.toUpperCase() ?? await track.getInternalCodecId()
  throw new Error(`This browser cannot decode its ${track.type} codec, ${codecName}. ${advice}`)
}

async function readTracks (input) {
  if (!await input.canRead()) throw new Error('It is not an MP4, QuickTime, WebM or Matroska file.')
  const [videoTrack, audioTrack] = await Promise.all([input.getPrimaryVideoTrack(), input.getPrimaryAudioTrack()])
  if (!videoTrack) throw new Error('It has no video track, or it is incomplete.')
  await assertDecodable(videoTrack, 'Convert it to H.264.')
  await assertDecodable(audioTrack, 'Convert its sound to Opus.')
  return { videoTrack, audioTrack }
}

function mixToMono (audioSample) {
  const { numberOfFrames, numberOfChannels } = audioSample
  const interleavedSamples = new Float32Array(numberOfFrames * numberOfChannels)
  audioSample.copyTo(interleavedSamples, { planeIndex: 0, format: 'f32' })
  const samples = new Float32Array(numberOfFrames)
  interleavedSamples.forEach((value, index) => {
    samples[Math.floor(index / numberOfChannels)] += value / numberOfChannels
  })
  return samples
}

/** Returns silence for a `position` outside `samples`. */
function interpolateSample (samples, position) {
  const index = Math.floor(position)
  const value = samples[index] ?? 0
  return value + ((samples[index + 1] ?? value) - value) * (position - index)
}

function createAudioReader (cursor, getPositionSeconds) {
  return async function readSamples (startSceneUs, sampleCount) {
    const samples = new Float32Array(sampleCount)
    let block = null
    let blockSamples = null
    for (let index = 0; index < sampleCount; index++) {
      const seconds = getPositionSeconds(startSceneUs + index * 1e6 / SCENE_SAMPLE_RATE_HZ)
      if (!block || seconds < block.timestamp || seconds >= block.timestamp + block.duration) {
        const nextBlock = await cursor?.getSample(seconds)
        if (!nextBlock) break
        if (nextBlock !== block) blockSamples = mixToMono(nextBlock)
        block = nextBlock
      }
      samples[index] = interpolateSample(blockSamples, (seconds - block.timestamp) * block.sampleRate)
    }
    return samples
  }
}

/** Rejects with an error whose message tells the user why `file` cannot be decoded. The reads must not overlap. */
export async function openVideoFile (file) {
  const input = new Input({ source: new BlobSource(file), formats: ALL_FORMATS })
  try {
    const { videoTrack, audioTrack } = await readTracks(input)
    const startSeconds = Math.max(0, await videoTrack.getFirstTimestamp())
    const durationSeconds = await videoTrack.computeDuration() - startSeconds
    if (!(durationSeconds > 0)) throw new Error('Its video track is empty.')
    const getPositionSeconds = (sceneUs) => startSeconds + sceneUs / 1e6 % durationSeconds
    const videoCursor = createSampleCursor(new VideoSampleSink(videoTrack))
    const audioCursor = audioTrack && createSampleCursor(new AudioSampleSink(audioTrack))

    return {
      readSamples: createAudioReader(audioCursor, getPositionSeconds),
      /** The caller closes the frame. */
      async readFrame (sceneUs) {
        const seconds = getPositionSeconds(sceneUs)
        const createError = (cause) => new Error(`Its video is damaged at ${seconds.toFixed(1)} s.`, { cause })
        const frame = await videoCursor.getSample(seconds).catch((cause) => { throw createError(cause) })
        if (!frame) throw createError()
        return frame.clone()
      },
      close: () => Promise.allSettled([videoCursor.close(), audioCursor?.close()]).then(() => input.dispose())
    }
  } catch (error) {
    input.dispose()
    throw error
  }
}
