// The `speech` service on the TallycutSpeech module. The audio comes from the capture module's microphone, so the
// recogniser never competes with a recording for the input.

import { AppError } from '#core/foundation/common/app-error.js'

/** `captureModule` is a client from `shareMicrophone`. */
export function createPhoneSpeech ({
  speechModule, captureModule, reactNative: { PermissionsAndroid, Platform }, permissionQueue, crypto
}) {
  return {
    getCapabilities: async () => ({ isSupported: await speechModule.isSupported() }),

    async prepareRecognizer ({ locale, canPrompt }) {
      if (!await speechModule.isSupported()) {
        throw new AppError('voice/unsupported', `${Platform.OS} ${Platform.Version} has no usable on-device recogniser`)
      }
      if (canPrompt && Platform.OS === 'android') {
        await permissionQueue.enqueueTask(() => PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO))
      }
      await speechModule.prepareRecognizer(locale, canPrompt)
    },

    async startListening (listener) {
      await captureModule.startMicrophone()
      await captureModule.setAudioSamplesEnabled(true)
      const unsubscribe = captureModule.addEventListener('captureAudioSamples', ({ pcmBase64, capturedAtUs }) => {
        listener({ pcmBytes: crypto.decodeBase64(pcmBase64), capturedAtUs })
      })
      return async () => {
        unsubscribe()
        await Promise.all([captureModule.setAudioSamplesEnabled(false), captureModule.stopMicrophone()])
      }
    },

    transcribeAudio: ({ pcmBytes, locale, hints }) =>
      speechModule.transcribeAudio(crypto.encodeBase64(pcmBytes), locale, hints)
  }
}
