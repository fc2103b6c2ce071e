// One microphone's SampleOutput on the Web Audio graph: sources → gain → stereo panner → destination.

import { PCM_FULL_SCALE } from '#core/foundation/services/audio-outputs.js'
import { MICROPHONE_SAMPLE_RATE_HZ } from '#core/foundation/services/camera.js'

const RAMP_SECONDS = 0.008

/** Returns a setter whose first value applies at once, and whose later ones ramp, one after another. */
function createRampedSetter (context, parameter) {
  let lastValue = null
  let rampEndSeconds = 0

  return (value) => {
    if (lastValue === null) {
      parameter.value = value
    } else if (value !== lastValue) {
      const startSeconds = Math.max(context.currentTime, rampEndSeconds)
      rampEndSeconds = startSeconds + RAMP_SECONDS
      parameter.setValueAtTime(lastValue, startSeconds)
      parameter.linearRampToValueAtTime(value, rampEndSeconds)
    }
    lastValue = value
  }
}

export async function openStereoOutput ({ audio }) {
  const { context, release } = await audio.acquireContext()
  const gainNode = context.createGain()
  const pannerNode = context.createStereoPanner()
  const setGain = createRampedSetter(context, gainNode.gain)
  const setPan = createRampedSetter(context, pannerNode.pan)
  const getPositionSample = () => Math.ceil(context.currentTime * MICROPHONE_SAMPLE_RATE_HZ)
  let levels = { gain: 0, pan: 0 }
  let endSample = 0
  gainNode.connect(pannerNode)
  pannerNode.connect(context.destination)

  function applyLevels () {
    setGain(levels.gain / PCM_FULL_SCALE)
    setPan(levels.pan)
  }

  return {
    getPositionSample,

    // react-native-audio-api ignores a buffer's own sample rate, so `playbackRate` does the resampling.
    playBlock ({ samples, startSample }) {
      applyLevels()
      const buffer = context.createBuffer(1, samples.length, context.sampleRate)
      buffer.copyToChannel(samples, 0)
      const sourceNode = context.createBufferSource()
      sourceNode.buffer = buffer
      sourceNode.playbackRate.value = MICROPHONE_SAMPLE_RATE_HZ / context.sampleRate
      sourceNode.connect(gainNode)
      sourceNode.start(startSample / MICROPHONE_SAMPLE_RATE_HZ)
      endSample = startSample + samples.length
    },

    // That library does not run a node without input, whose bounded queue of parameter events would overflow.
    setLevels (nextLevels) {
      levels = nextLevels
      if (getPositionSample() < endSample) applyLevels()
    },

    close () {
      pannerNode.disconnect()
      release()
    }
  }
}
