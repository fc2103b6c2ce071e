// Plays one window of a render plan's sound through Web Audio. Consecutive windows join without a seam.

import { sliceByRange } from '#core/editor/sorted-search.js'
import { AUDIO_SAMPLE_RATE } from '#core/services/audio.js'

// Keeps an implementation that truncates time * sampleRate from starting one sample early.
const ROUNDING_MARGIN_SECONDS = 1e-9

/** Resolves to the part of each audio item that lies in the window of output samples, decoded and with its fades. */
export function decodeAudioWindow ({ decodeAudio, audioPlan, startSample, endSample }) {
  const items = audioPlan.tracks
    .flatMap((track) => sliceByRange(track, 'outputStartSample', startSample, endSample - 1))
    .filter((item) => item.outputStartSample + item.sampleCount > startSample)

  return Promise.all(items.map(async (item) => {
    const itemOffset = Math.max(0, startSample - item.outputStartSample)
    const channels = await decodeAudio({
      path: item.path,
      startSample: item.sourceStartSample + itemOffset,
      sampleCount: Math.min(item.sampleCount, endSample - item.outputStartSample) - itemOffset
    })
    for (const samples of channels) applyFades(samples, itemOffset, item.sampleCount, audioPlan.fadeSampleCount)
    return { outputStartSample: item.outputStartSample + itemOffset, gain: item.gain, channels }
  }))
}

function applyFades (samples, itemOffset, itemSampleCount, fadeSampleCount) {
  const itemEndIndex = itemSampleCount - itemOffset
  for (let index = 0; index < Math.min(samples.length, fadeSampleCount - itemOffset); index++) {
    samples[index] *= (itemOffset + index) / fadeSampleCount
  }
  for (let index = Math.max(0, itemEndIndex - fadeSampleCount); index < samples.length; index++) {
    samples[index] *= (itemEndIndex - index) / fadeSampleCount
  }
}

/** Schedules the result of `decodeAudioWindow`. Output sample 0 falls on sample `originSample` of the context. */
export function scheduleAudioWindow ({ context, destination, chunks, originSample }) {
  for (const { outputStartSample, gain, channels } of chunks) {
    const buffer = context.createBuffer(channels.length, channels[0].length, AUDIO_SAMPLE_RATE)
    channels.forEach((samples, channelIndex) => buffer.copyToChannel(samples, channelIndex))
    const gainNode = context.createGain()
    gainNode.gain.value = gain
    gainNode.connect(destination)
    const sourceNode = context.createBufferSource()
    sourceNode.buffer = buffer
    sourceNode.connect(gainNode)
    sourceNode.start((originSample + outputStartSample) / AUDIO_SAMPLE_RATE + ROUNDING_MARGIN_SECONDS)
  }
}
