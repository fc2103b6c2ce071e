// The TallycutSpeech module, after TallycutSpeech.swift and TallycutSpeechModule.kt. It recognises nothing: each
// transcript is the next of `phone.transcripts`.

import { AppError } from '#core/foundation/common/app-error.js'
import { SPEECH_MODULE } from '#platform/speech/speech-module.js'

const PERMISSION_NAMES = { ios: ['microphone', 'speech'], android: ['microphone'] }

export function installSpeechModule ({ host, phone }) {
  const { permissions, platform } = phone

  function assertPermissions () {
    const name = PERMISSION_NAMES[platform].find((name) => permissions.getStatus(name) !== 'authorized')
    if (name) throw new AppError('voice/permission-denied', `the ${name} permission is not granted`)
  }

  host.registerAppModule(SPEECH_MODULE, {
    isSupported: () => phone.isSpeechSupported,
    async prepareRecognizer (locale, canPrompt) {
      phone.speechCalls.push({ locale, canPrompt })
      if (canPrompt && platform === 'ios' && await permissions.requestPermission('microphone')) {
        await permissions.requestPermission('speech')
      }
      assertPermissions()
    },
    transcribeAudio (pcmBase64, locale, hints) {
      phone.speechCalls.push({ pcmBase64, locale, hints })
      assertPermissions()
      if (pcmBase64 === '') throw new AppError('voice/failed', 'pcm of 0 bytes cannot be buffered')
      return phone.transcripts.shift() ?? ''
    }
  })
}
