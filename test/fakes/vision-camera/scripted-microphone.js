// TallycutCapture's microphone, after Microphone and AudioMonitor in Swift and Kotlin.

import { AppError } from '#core/foundation/common/app-error.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { AUDIO_LEVEL_INTERVAL_MS, MICROPHONE_SAMPLE_RATE_HZ } from '#core/foundation/services/camera.js'
import { readKotlinSource, readSwiftSource } from '#test/support/native-sources.js'

const USB_MICROPHONE = { id: 'usb-audio', name: 'VideoMic', kind: 'usb' }
const BLUETOOTH_MICROPHONE = { id: 'bluetooth-audio', name: 'Headset', kind: 'bluetooth' }
const RESETS_INPUT_AT_STOP = {
  ios: readSwiftSource('Common/AudioSessionOwner.swift').includes('if !isRunning { inputId = nil }'),
  android: readKotlinSource('capture/MicrophoneRouter.kt').includes('Microphone.preferredDevice = null')
}
const CHUNK_SAMPLE_COUNT = MICROPHONE_SAMPLE_RATE_HZ * AUDIO_LEVEL_INTERVAL_MS / 1000

export function createScriptedMicrophone ({ phone, clock, emitEvent }) {
  let cancelFunctions = []
  let hasCommunicationDevice = false

  // On Android a preferred Bluetooth input is silent unless its headset is the communication device (the reference of
  // AudioManager.setCommunicationDevice). Only `selectMicrophone` sets that device, and a stop clears it.
  const isInputSilent = () =>
    phone.platform === 'android' && phone.microphoneId === BLUETOOTH_MICROPHONE.id && !hasCommunicationDevice

  function deliverChunk () {
    if (phone.isMicrophoneInUse || isInputSilent()) return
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
    hasCommunicationDevice = false
    if (RESETS_INPUT_AT_STOP[phone.platform]) phone.microphoneId = null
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
    listMicrophones: () =>
      [phone.hasUsbMicrophone && USB_MICROPHONE, phone.hasBluetoothMicrophone && BLUETOOTH_MICROPHONE].filter(Boolean),
    selectMicrophone (microphoneId) {
      phone.microphoneId = microphoneId
      hasCommunicationDevice = microphoneId === BLUETOOTH_MICROPHONE.id
    },
    setAudioSamplesEnabled (isEnabled) { phone.areSamplesEnabled = isEnabled }
  }
}
