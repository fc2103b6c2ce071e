// TallycutCapture's microphone, after Microphone and AudioMonitor in Swift and Kotlin.

import { AppError } from '#core/foundation/common/app-error.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { AUDIO_LEVEL_INTERVAL_MS, MICROPHONE_SAMPLE_RATE_HZ } from '#core/foundation/services/camera.js'

const USB_MICROPHONE = { id: 'usb-audio', name: 'VideoMic', kind: 'usb' }
const CHUNK_SAMPLE_COUNT = MICROPHONE_SAMPLE_RATE_HZ * AUDIO_LEVEL_INTERVAL_MS / 1000

export function createScriptedMicrophone ({ phone, clock, emitEvent }) {
  let cancelFunctions = []

  function deliverChunk () {
    if (phone.isMicrophoneInUse) return
    const capturedAtUs = clock.getMonotonicUs() - AUDIO_LEVEL_INTERVAL_MS * 1000
    const samples =
      phone.captureAudio({ capturedAtUs, sampleRateHz: MICROPHONE_SAMPLE_RATE_HZ, sampleCount: CHUNK_SAMPLE_COUNT })
    emitEvent('captureAudioLevel', {
      rms: Math.hypot(...samples) / Math.sqrt(samples.length) / 32768,
      peak: Math.max(...samples.map(Math.abs)) / 32768
    })
    if (!phone.areSamplesEnabled) return
    emitEvent('captureAudioSamples', { pcmBase64: Buffer.from(samples.buffer).toString('base64'), capturedAtUs })
  }

  function stopMicrophone () {
    for (const cancel of cancelFunctions.splice(0)) cancel()
    phone.isMicrophoneRunning = false
    // A Bluetooth input that stayed preferred would be silent for the next client, because Android needs its headset to
    // be the communication device (the reference of AudioManager.setCommunicationDevice).
    phone.microphoneId = null
  }

  return {
    stopMicrophone,
    startMicrophone () {
      if (phone.permissions.getStatus('microphone') !== 'authorized') {
        throw new AppError('native/failed', 'the microphone permission is not granted')
      }
      phone.audioSession.assertActivation()
      stopMicrophone()
      phone.isMicrophoneRunning = true
      cancelFunctions = [
        scheduleInterval(clock, deliverChunk, AUDIO_LEVEL_INTERVAL_MS),
        scheduleInterval(
          clock, () => emitEvent('captureMicrophoneState', { isInterrupted: phone.isMicrophoneInUse }), 1000
        )
      ]
      phone.audioSession.reportCategoryChange()
    },
    listMicrophones: () => phone.hasUsbMicrophone ? [USB_MICROPHONE] : [],
    selectMicrophone (microphoneId) { phone.microphoneId = microphoneId },
    setAudioSamplesEnabled (isEnabled) { phone.areSamplesEnabled = isEnabled }
  }
}
