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
