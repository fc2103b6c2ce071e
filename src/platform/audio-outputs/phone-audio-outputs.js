// The `audioOutputs` service on our native module.

import { PCM_FULL_SCALE } from '#core/foundation/services/audio-outputs.js'

export function createPhoneAudioOutputs ({ outputsModule, crypto, logger }) {
  let nextHandle = 0

  return {
    getOutputs: outputsModule.getOutputs,
    onOutputsChange: (listener) => outputsModule.addEventListener('audioOutputsChanged', listener),
    setSecondOutputsEnabled: outputsModule.setSecondOutputsEnabled,

    async openSecondOutput (outputId) {
      const handle = nextHandle++
      const logError = (error) => logger.error(`second output ${outputId} failed`, error)
      let sampleGain = 0
      await outputsModule.openOutput(handle, outputId)

      return {
        getPositionSample: () => outputsModule.getPositionSample(handle),
        // The gain is constant within a block. Consecutive blocks crossfade, so a change causes no click.
        setLevels ({ gain }) { sampleGain = gain / PCM_FULL_SCALE },
        playBlock ({ samples, startSample }) {
          const samplesBase64 =
            crypto.encodeBase64(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength))
          outputsModule.mixSamples(handle, samplesBase64, startSample, sampleGain).catch(logError)
        },
        close () { outputsModule.closeOutput(handle).catch(logError) }
      }
    }
  }
}
