// A shoot in which each camera hears its own tone.

import { OfflineAudioContext, StereoPannerNode } from 'node-web-audio-api'

import { OUTPUT_SAMPLE_RATE_HZ } from '#core/foundation/services/audio.js'
import { selectLocalSlot } from '#core/peers/membership/membership-slice.js'
import { createTone, startMicrophoneSource } from '#test/support/microphone-source.js'
import { createCheckedRig } from '#test/support/test-rig.js'

// No tone has a zero crossing at every chunk boundary, which would hide a click.
export const TONES_HZ = [310, 490, 730, 1130]

export async function setUpMixerShoot (context, { conditions, ...shootOptions } = {}) {
  const rig = createCheckedRig(context, { delayMs: 3, ...conditions })
  const shoot = await rig.setUpShoot({ hostRole: 'deck', ...shootOptions })
  for (const device of rig.devices) {
    const slot = device.select(selectLocalSlot)
    if (slot) startMicrophoneSource(device.services, createTone(TONES_HZ[slot - 1]))
  }
  return { ...rig, ...shoot, mixer: shoot.host.controllers.mixer }
}

export const isSendingAudio = (device) => device.services.camera.subscribers.AudioSamples.size > 0

/**
 * Gives `device` a real Web Audio context whose time follows its clock from now. The result renders `durationMs` of
 * the graph that the app has built by then, and resolves to the left and the right channel.
 */
export function attachAudioRenderer ({ services: { audio, clock } }, durationMs) {
  const context = new OfflineAudioContext(2, durationMs * OUTPUT_SAMPLE_RATE_HZ / 1000, OUTPUT_SAMPLE_RATE_HZ)
  const startUs = clock.getMonotonicUs()
  audio.context = Object.defineProperty(context, 'currentTime', { get: () => (clock.getMonotonicUs() - startUs) / 1e6 })
  // Rendering comes last, so a real `disconnect` would erase the past too. A gate closes at that time instead.
  context.createStereoPanner = () => {
    const [panner, gate] = [new StereoPannerNode(context), context.createGain()]
    panner.connect(gate)
    return Object.assign(panner, {
      connect: (destination) => gate.connect(destination),
      disconnect: () => gate.gain.setValueAtTime(0, context.currentTime)
    })
  }

  return async () => {
    const buffer = await context.startRendering()
    return [0, 1].map((channelIndex) => buffer.getChannelData(channelIndex).slice())
  }
}

/** The amplitude of each slot's tone in the 100 ms from `startMs`, to two decimals. */
export function measureTones (samples, startMs) {
  const window =
    samples.subarray(startMs * OUTPUT_SAMPLE_RATE_HZ / 1000, (startMs + 100) * OUTPUT_SAMPLE_RATE_HZ / 1000)
  return TONES_HZ.map((frequencyHz) => {
    const computeCorrelation = (wave) =>
      window.reduce((sum, sample, index) =>
        sum + sample * wave(2 * Math.PI * frequencyHz * index / OUTPUT_SAMPLE_RATE_HZ), 0)
    const amplitude = 2 * Math.hypot(computeCorrelation(Math.sin), computeCorrelation(Math.cos)) / window.length
    return Math.round(100 * amplitude) / 100
  })
}
