// The TallycutAudioOutputs module, after TallycutAudioOutputs.swift and TallycutAudioOutputsModule.kt.

import { AppError } from '#core/foundation/common/app-error.js'
import { MICROPHONE_SAMPLE_RATE_HZ } from '#core/foundation/services/camera.js'
import { AUDIO_OUTPUTS_MODULE } from '#platform/audio-outputs/audio-outputs-module.js'

export function installAudioOutputsModule ({ host, phone, clock }) {
  // An iOS route has further outputs only in the multi-route category, which the microphone excludes.
  function getOutputs () {
    const hasSecondOutputs = phone.platform === 'android' ||
      (phone.areSecondOutputsEnabled && !phone.isMicrophoneRunning)
    return { ...phone.audioOutputs, ...(!hasSecondOutputs && { secondOutputs: [] }) }
  }

  const reportOutputs = () => emitEvent('audioOutputsChanged', getOutputs())

  const { emitEvent } = host.registerAppModule(AUDIO_OUTPUTS_MODULE, {
    getOutputs,
    setSecondOutputsEnabled (isEnabled) {
      if (isEnabled === phone.areSecondOutputsEnabled) return
      phone.areSecondOutputsEnabled = isEnabled
      phone.audioSession.reportCategoryChange()
    },
    openOutput (handle, outputId) {
      if (!getOutputs().secondOutputs.some(({ id }) => id === outputId)) {
        throw new AppError('audio/unavailable', `outputId ${outputId} is not connected`)
      }
      phone.openOutputs.set(handle, { outputId, openedAtUs: clock.getMonotonicUs(), blocks: [] })
    },
    mixSamples (handle, samplesBase64, startSample, gain) {
      const samples = new Float32Array(new Uint8Array(Buffer.from(samplesBase64, 'base64')).buffer)
      phone.openOutputs.get(handle)?.blocks.push({ startSample, samples: samples.map((sample) => sample * gain) })
    },
    closeOutput (handle) { phone.openOutputs.delete(handle) },
    getPositionSample (handle) {
      const output = phone.openOutputs.get(handle)
      return output ? Math.floor((clock.getMonotonicUs() - output.openedAtUs) * MICROPHONE_SAMPLE_RATE_HZ / 1e6) : 0
    }
  })

  phone.audioSession.subscribeCategoryChange(reportOutputs)
  host.onExit(phone.subscribeControl('audioOutputs', reportOutputs))
}
