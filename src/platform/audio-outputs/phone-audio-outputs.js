// The `audioOutputs` service on our native module.

import { PCM_FULL_SCALE } from '#core/foundation/services/audio-outputs.js'

export function createPhoneAudioOutputs ({ outputsModule, AudioManager, crypto, logger }) {
  let areSecondOutputsEnabled = false
  let nextHandle = 0

  return {
    getOutputs: outputsModule.getOutputs,
    onOutputsChange: (listener) => outputsModule.addEventListener('audioOutputsChanged', listener),
    /** While true, the `audio` adapter must leave the audio session alone. */
    isSessionHeld: () => areSecondOutputsEnabled,

    setSecondOutputsEnabled (isEnabled) {
      areSecondOutputsEnabled = isEnabled
      // The library would otherwise put its own category back at its next activation.
      if (isEnabled) AudioManager.disableSessionManagement()
      return outputsModule.setSecondOutputsEnabled(isEnabled)
    },

    async openSecondOutput (outputId) {
      const handle = nextHandle++
      const logError = (error) => logger.error(`second output ${outputId} failed`, error)
      let sampleGain = 0
      await outputsModule.openOutput(handle, outputId)

      return {
        getPositionSample: () => outputsModule.getPositionSample(handle),
        // Blocks crossfade, so a gain for each block changes smoothly.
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
