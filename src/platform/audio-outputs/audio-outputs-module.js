// The output route, and playback on outputs other than the main one. JavaScript chooses each open output's `handle`.
// `getOutputs` and `audioOutputsChanged` give the outputs of core/foundation/services/audio-outputs.js.
// `mixSamples` adds 16 kHz mono 32-bit floats at `startSample`. It discards a block that starts before
// `getPositionSample`, or ends more than one second after it.

export const AUDIO_OUTPUTS_MODULE = {
  name: 'TallycutAudioOutputs',
  platforms: ['ios', 'android'],
  methods: {
    getOutputs: [],
    setSecondOutputsEnabled: ['isEnabled'],
    openOutput: ['handle', 'outputId'],
    mixSamples: ['handle', 'samplesBase64', 'startSample', 'gain'],
    closeOutput: ['handle']
  },
  syncMethods: { getPositionSample: ['handle'] },
  events: ['audioOutputsChanged']
}
