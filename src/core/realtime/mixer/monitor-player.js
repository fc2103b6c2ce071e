// Keeps one output and one jitter buffer for each playing channel, and none while nothing plays.

import { createJitterBuffer } from './jitter-buffer.js'

// The delay from muting an output to closing it. It exceeds the jitter buffer's maximum delay, so no audio is cut off.
const DRAIN_MS = 500

const getOutputId = ({ secondOutput }) => secondOutput?.id ?? null

/** `openOutput(outputId)` resolves to a SampleOutput; null is the stereo output. */
export function createMonitorPlayer ({ clock, openOutput, onError }) {
  const tracksBySlot = new Map()

  async function startTrack (channel) {
    const track = { channel, output: null, jitterBuffer: null }
    const isCurrent = () => tracksBySlot.get(channel.slot) === track
    tracksBySlot.set(channel.slot, track)
    try {
      const output = await openOutput(getOutputId(channel))
      if (!isCurrent()) return output.close()
      output.setLevels(track.channel)
      Object.assign(track, { output, jitterBuffer: createJitterBuffer({ output }) })
    } catch (error) {
      if (isCurrent()) onError(channel.slot, error)
    }
  }

  function updateTrack (track, channel) {
    if (channel.gain !== track.channel.gain || channel.pan !== track.channel.pan) track.output?.setLevels(channel)
    track.channel = channel
  }

  function stopTrack ({ channel: { slot, pan }, output }) {
    tracksBySlot.delete(slot)
    if (!output) return
    output.setLevels({ gain: 0, pan })
    clock.scheduleTimeout(output.close, DRAIN_MS)
  }

  return {
    playChunk: (chunk) => tracksBySlot.get(chunk.slot)?.jitterBuffer?.addChunk(chunk),

    /** Silences every track at once, without a fade. */
    closeOutputs () {
      for (const { output } of tracksBySlot.values()) output?.close()
      tracksBySlot.clear()
    },

    /** A channel that is no longer listed fades out. */
    setChannels (channels) {
      for (const [slot, track] of tracksBySlot) {
        const channel = channels.find((candidate) => candidate.slot === slot)
        if (channel && getOutputId(channel) === getOutputId(track.channel)) updateTrack(track, channel)
        else stopTrack(track)
      }
      channels.filter(({ slot }) => !tracksBySlot.has(slot)).forEach(startTrack)
    }
  }
}
