// The microphone's input choice, level and samples. The requested input is used whenever it is present.

import { createEmitter } from '#core/foundation/common/emitter.js'
import { BUILT_IN_MICROPHONE } from '#core/foundation/services/camera-settings.js'
import { convertToDbfs } from '#core/foundation/services/camera.js'

// The maximum delay from the microphone's last sample to the native report of its interruption.
const MAX_DETECTION_DELAY_MS = 1000

const joinIds = (microphones) => microphones.map(({ id }) => id).join('\n')

export function createMicrophone ({ captureModule, crypto, logger, emitEvent }) {
  const levels = createEmitter()
  const chunks = createEmitter()
  let selection = null
  let wasInterrupted = false

  const listMicrophones = async () => [BUILT_IN_MICROPHONE, ...await captureModule.listMicrophones()]

  async function selectInput (requestedId) {
    const previous = selection
    const microphones = await listMicrophones()
    const microphone = microphones.find(({ id }) => id === requestedId) ?? BUILT_IN_MICROPHONE
    // Both systems move to a newly attached input by themselves, so a changed list also renews the choice.
    const signature = joinIds([microphone, ...microphones])
    const isChanged = signature !== previous?.signature
    if (isChanged) await captureModule.selectMicrophone(microphone.id)
    selection = { requestedId, signature }
    if (isChanged && previous) emitEvent({ type: 'microphoneChanged', microphone, microphones })
  }

  function updateSampleDelivery () {
    captureModule.setAudioSamplesEnabled(chunks.getListenerCount() > 0)
      .catch((error) => logger.error('setAudioSamplesEnabled failed', error))
  }

  captureModule.addEventListener('captureMicrophoneState', ({ isInterrupted }) => {
    if (!selection || isInterrupted === wasInterrupted) return
    wasInterrupted = isInterrupted
    const delayMs = isInterrupted ? MAX_DETECTION_DELAY_MS : 0
    emitEvent({ type: 'microphoneInterruptionChanged', isInterrupted, delayMs })
  })
  captureModule.addEventListener('captureAudioLevel', ({ rms, peak }) => {
    if (selection) levels.emit({ rmsDbfs: convertToDbfs(rms), peakDbfs: convertToDbfs(peak) })
  })
  captureModule.addEventListener('captureAudioSamples', ({ pcmBase64, capturedAtUs }) => {
    if (selection) chunks.emit({ pcmBytes: crypto.decodeBase64(pcmBase64), capturedAtUs })
  })

  return {
    listMicrophones,
    selectInput,
    refreshInput: () => selectInput(selection.requestedId),
    start: () => captureModule.startMicrophone(),
    async stop () {
      selection = null
      wasInterrupted = false
      // Voice commands may keep the microphone running, and a Bluetooth input would keep its headset in call mode.
      await captureModule.selectMicrophone(BUILT_IN_MICROPHONE.id)
        .catch((error) => logger.warn('the built-in microphone was not selected', error))
      await captureModule.stopMicrophone()
    },
    subscribeAudioLevel: levels.subscribe,
    subscribeAudioSamples (listener) {
      const unsubscribe = chunks.subscribe(listener)
      updateSampleDelivery()
      return () => {
        unsubscribe()
        updateSampleDelivery()
      }
    }
  }
}
