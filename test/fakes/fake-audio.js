// The `audio` and `audioOutputs` services without sound. They report each block that is scheduled.

import { createEmitter } from '#core/foundation/common/emitter.js'
import { OUTPUT_SAMPLE_RATE_HZ } from '#core/foundation/services/audio.js'
import { MICROPHONE_SAMPLE_RATE_HZ } from '#core/foundation/services/camera.js'

const ignoreCall = () => {}
const createNode = (parameterName) => ({
  [parameterName]: { setValueAtTime: ignoreCall, linearRampToValueAtTime: ignoreCall },
  connect: ignoreCall,
  disconnect: ignoreCall
})

/** The context's time is the device's local time. */
export function createFakeAudio ({ clock }) {
  const interruption = createEmitter()
  const block = createEmitter()
  const context = {
    sampleRate: OUTPUT_SAMPLE_RATE_HZ,
    get currentTime () { return clock.getMonotonicUs() / 1e6 },
    createGain: () => createNode('gain'),
    createStereoPanner: () => createNode('pan'),
    createWaveShaper: () => createNode('curve'),
    createBuffer: () => ({ copyToChannel (samples) { this.samples = samples } }),
    createBufferSource: () => ({
      ...createNode('playbackRate'),
      start (startSeconds) { block.emit({ samples: this.buffer.samples, startUs: startSeconds * 1e6 }) }
    })
  }

  const audio = {
    onInterruption: interruption.subscribe,
    async acquireContext () {
      const lease = { context: audio.context, release }
      audio.leases.add(lease)
      audio.counts.acquired++
      function release () {
        audio.leases.delete(lease)
        audio.counts.released++
      }
      return lease
    },

    // Test controls.
    context,
    /** The result of each unreleased `acquireContext`. */
    leases: new Set(),
    counts: { acquired: 0, released: 0 },
    emitInterruption: interruption.emit,
    onBlock: block.subscribe
  }
  return audio
}

export function createFakeAudioOutputs ({ clock }) {
  const change = createEmitter()
  const openOutputs = new Set()
  let outputs = { hasHeadphones: false, secondOutputs: [] }

  return {
    getOutputs: async () => outputs,
    onOutputsChange: change.subscribe,
    setSecondOutputsEnabled: async () => {},
    async openSecondOutput (outputId) {
      const output = {
        outputId,
        blocks: [],
        getPositionSample: () => Math.ceil(clock.getMonotonicUs() * MICROPHONE_SAMPLE_RATE_HZ / 1e6),
        playBlock: (block) => output.blocks.push(block),
        setLevels: ({ gain }) => { output.gain = gain },
        close: () => openOutputs.delete(output)
      }
      openOutputs.add(output)
      return output
    },

    // Test controls.
    openOutputs,
    setOutputs (changes) {
      outputs = { ...outputs, ...changes }
      change.emit(outputs)
    }
  }
}
