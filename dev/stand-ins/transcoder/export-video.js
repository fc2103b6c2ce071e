// The transcoder's `exportVideo` on mediabunny and WebCodecs. The sound goes through the same Web Audio code as
// playback, and is Opus because Chromium has no AAC encoder.

import {
  AudioBufferSource, BufferTarget, EncodedVideoPacketSource, Mp4OutputFormat, Output, Quality
} from 'mediabunny'

import { decodeAudioWindow, scheduleAudioWindow } from '#core/editing/playback/audio-window.js'
import { connectLimiter } from '#core/editing/playback/limiter.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { listSourcePaths } from '#core/foundation/services/transcoder.js'
import { readAudioSamples } from './decode-audio.js'
import { encodeVideoPart, splitVideoPlan } from './export-parts.js'
import { openMediaInput } from './media-io.js'

const AUDIO_WINDOW_SECONDS = 20

const createAudioEncoder = ({ bitsPerSecond }) =>
  new AudioBufferSource({ codec: 'opus', quality: new Quality({ bitrate: bitsPerSecond }) })

export async function exportVideo ({ mediaStore, plan: { video, audio }, outputPath, signal, onProgress }) {
  const inputs = new Map(listSourcePaths({ video, audio }).map((path) => [path, openMediaInput({ mediaStore, path })]))
  const videoSource = new EncodedVideoPacketSource('avc')
  const audioSource = createAudioEncoder(audio)
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() })
  const frameSeconds = video.frameRate.denominator / video.frameRate.numerator
  output.addVideoTrack(videoSource, { frameRate: 1 / frameSeconds })
  output.addAudioTrack(audioSource)
  let encodedFrameCount = 0
  let hasEnded = false

  function assertRunning () {
    if (signal?.aborted || hasEnded) throw new AppError('transcoder/cancelled', `export to ${outputPath} was aborted`)
  }

  function handleFrame () {
    assertRunning()
    onProgress?.(encodedFrameCount++ / video.frameCount)
  }

  async function encodeAudio () {
    for (let startSample = 0; startSample < audio.sampleCount; startSample += AUDIO_WINDOW_SECONDS * audio.sampleRate) {
      assertRunning()
      await audioSource.add(await renderAudioWindow({ inputs, audioPlan: audio, startSample }))
    }
  }

  try {
    await output.start()
    const encodePart = (part) => encodeVideoPart({ inputs, video: part, frameSeconds, onFrame: handleFrame })
    const tasks = [encodeAudio(), ...splitVideoPlan(video).map(encodePart)]
    const [, ...parts] = await Promise.all(tasks).finally(() => {
      hasEnded = true
      return Promise.allSettled(tasks)
    })
    for (const { packet, metadata } of parts.flat()) await videoSource.add(packet, metadata)
    await output.finalize()
    await mediaStore.put(outputPath, new Uint8Array(output.target.buffer))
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
  const { inputNode } = connectLimiter(context, audioPlan)
  scheduleAudioWindow({ context, destination: inputNode, chunks, originSample: -startSample })
  return context.startRendering()
}
