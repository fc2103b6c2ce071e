import { DEFAULT_SPEECH_CONDITIONS } from '#dev/stand-ins/speech/typed-speech.js'

import { SelectInput } from './inputs.jsx'

export const VOICE_CONTROLS = {
  title: 'Voice',
  getDefaults: () => DEFAULT_SPEECH_CONDITIONS,
  controls: [
    {
      name: 'speechErrorCode',
      label: 'Recogniser',
      Input: SelectInput,
      options: new Map([
        [null, 'Ready'],
        ['voice/permission-denied', 'Denied'],
        ['voice/model-missing', 'Model missing'],
        ['voice/unsupported', 'Android 12']
      ])
    },
    {
      name: 'recognitionDelayMs',
      label: 'Answers in',
      Input: SelectInput,
      options: new Map([[DEFAULT_SPEECH_CONDITIONS.recognitionDelayMs, '150 ms'], [3000, '3 s'], [8000, '8 s']])
    }
  ]
}
