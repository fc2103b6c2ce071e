// Plays one window of a render plan's audio through Web Audio.

import { sliceByRange } from '#core/foundation/common/sorted-search.js'
import { OUTPUT_SAMPLE_RATE_HZ } from '#core/foundation/services/audio.js'

import { sliceGainPoints } from './gain-points.js'

/**
 * Resolves to the part of each audio item that lies in the window of output samples, decoded and with its fades.
 * The window itself fades in and out over `windowFadeSampleCount`.
 */
export function decodeAudioWindow ({ decodeAudio, audioPlan, startSample, endSample, windowFadeSampleCount = 0 }) {
  const items = audioPlan.tracks
    .flatMap((track) => sliceByRange(track, 'outputStartSample', startSample, endSample - 1))
    .filter((item) => item.outputStartSample + item.sampleCount > startSample)

  return Promise.all(items.map(async (item) => {
    const outputStartSample = Math.max(startSample, item.outputStartSample)
    const itemOffset = outputStartSample - item.outputStartSample
    const channels = await decodeAudio({
      path: item.path,
      startSample: item.sourceStartSample + itemOffset,
      sampleCount: Math.min(item.sampleCount - itemOffset, endSample - outputStartSample)
    })
    for (const samples of channels) {
      applyFades(samples, itemOffset, item.sampleCount, audioPlan.fadeSampleCount)
      applyFades(samples, outputStartSample - startSample, endSample - startSample, windowFadeSampleCount)
    }
    const outputEndSample = outputStartSample + channels[0].length
    const gainPoints = audioPlan.gainPoints && sliceGainPoints(audioPlan.gainPoints, outputStartSample, outputEndSample)
    return { outputStartSample, gain: item.gain, gainPoints, channels }
  }))
}

// Applies a linear fade-in and fade-out to a range of `rangeSampleCount` samples, of which `samples` start at `offset`.
function applyFades (samples, offset, rangeSampleCount, fadeSampleCount) {
  const endIndex = rangeSampleCount - offset
  for (let index = 0; index < Math.min(samples.length, fadeSampleCount - offset); index++) {
    samples[index] *= (offset + index) / fadeSampleCount
  }
  for (let index = Math.max(0, endIndex - fadeSampleCount); index < samples.length; index++) {
    samples[index] *= (endIndex - index) / fadeSampleCount
  }
}

/** Schedules the result of `decodeAudioWindow`. Output sample 0 falls on sample `originSample` of the context. */
export function scheduleAudioWindow ({ context, destination, chunks, originSample }) {
  for (const { outputStartSample, gain, gainPoints, channels } of chunks) {
    const buffer = context.createBuffer(channels.length, channels[0].length, OUTPUT_SAMPLE_RATE_HZ)
    channels.forEach((samples, channelIndex) => buffer.copyToChannel(samples, channelIndex))
    const gainNode = context.createGain()
    gainNode.gain.value = gain * (gainPoints?.[0].gain ?? 1)
    gainPoints?.forEach((point, index) => {
      const methodName = index === 0 ? 'setValueAtTime' : 'linearRampToValueAtTime'
      gainNode.gain[methodName](gain * point.gain, (originSample + point.sample) / OUTPUT_SAMPLE_RATE_HZ)
    })
    gainNode.connect(destination)
    const sourceNode = context.createBufferSource()
    sourceNode.buffer = buffer
    sourceNode.connect(gainNode)
    sourceNode.start((originSample + outputStartSample) / OUTPUT_SAMPLE_RATE_HZ)
  }
}
