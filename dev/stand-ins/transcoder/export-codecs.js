// The ExportCodecs on mediabunny and WebCodecs. The audio goes through the same Web Audio code as playback, and is Opus
// because Chromium has no AAC encoder.

import { AudioBufferSource, BufferTarget, EncodedVideoPacketSource, Output, Quality } from 'mediabunny'

import { decodeAudioWindow, scheduleAudioWindow } from '#core/editing/playback/audio-window.js'
import { connectLimiter } from '#core/editing/playback/limiter.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { concatBytes } from '#core/foundation/common/bytes.js'
import { readExactRange } from '#core/foundation/services/media-store.js'
import { listSourcePaths } from '#core/foundation/services/transcoder.js'

import { readAudioSamples } from './decode-audio.js'
import { encodeVideoPart, splitVideoPlan } from './export-parts.js'
import { convertToTranscoderError, createFragmentedFormat, openMediaInput } from './media-io.js'

const AUDIO_WINDOW_SECONDS = 20
// The look-ahead of libopus at 48 kHz. As on a phone, the encoder's priming replaces the first samples.
const PRIMING_SAMPLE_COUNT = 312

async function encodeVideo ({ inputs, output, video, reportProgress }) {
  const source = new EncodedVideoPacketSource('avc')
  const frameSeconds = video.frameRate.denominator / video.frameRate.numerator
  output.addVideoTrack(source, { frameRate: 1 / frameSeconds })
  await output.start()
  let encodedFrameCount = 0
  const onFrame = () => reportProgress(encodedFrameCount++ / video.frameCount)
  const tasks = splitVideoPlan(video).map((part) => encodeVideoPart({ inputs, video: part, frameSeconds, onFrame }))
  await Promise.allSettled(tasks)
  for (const { packet, metadata } of (await Promise.all(tasks)).flat()) await source.add(packet, metadata)
}

async function encodeAudio ({ inputs, output, audio, reportProgress }) {
  const source = new AudioBufferSource({ codec: 'opus', quality: new Quality({ bitrate: audio.bitsPerSecond }) })
  output.addAudioTrack(source)
  await output.start()
  const { sampleCount, sampleRate } = audio
  for (let sample = PRIMING_SAMPLE_COUNT; sample < sampleCount; sample += AUDIO_WINDOW_SECONDS * sampleRate) {
    reportProgress(sample / sampleCount)
    await source.add(await renderAudioWindow({ inputs, audioPlan: audio, startSample: sample }))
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

/** @returns {import('#core/foundation/services/transcoder.js').ExportCodecs} */
export const createExportCodecs = ({ mediaStore }) => ({
  async encodeTrack ({ outputPath, ...job }, { signal, onProgress }) {
    const inputs = new Map(listSourcePaths(job).map((path) => [path, openMediaInput({ mediaStore, path })]))
    const output = new Output({ format: createFragmentedFormat(), target: new BufferTarget() })

    function reportProgress (fraction) {
      if (signal.aborted) throw new AppError('transcoder/cancelled', `outputPath ${outputPath} was aborted`)
      onProgress?.(fraction)
    }

    try {
      await (job.video ? encodeVideo : encodeAudio)({ ...job, inputs, output, reportProgress })
      await output.finalize()
      await mediaStore.put(outputPath, new Uint8Array(output.target.buffer))
    } catch (error) {
      if (output.state === 'started') await output.cancel()
      throw convertToTranscoderError(error)
    } finally {
      for (const input of inputs.values()) input.dispose()
    }
  },

  async appendRanges (outputPath, ranges) {
    const reads = ranges.map(({ path, offset, sizeBytes }) => readExactRange(mediaStore, path, offset, sizeBytes))
    await mediaStore.append(outputPath, concatBytes(...await Promise.all(reads)))
  }
})
