// The `speech` service of the simulator, with conditions that a test sets directly.

import { createTypedSpeech, DEFAULT_SPEECH_CONDITIONS } from '#dev/stand-ins/speech/typed-speech.js'

export function createFakeSpeech ({ clock }) {
  const conditions = { ...DEFAULT_SPEECH_CONDITIONS }
  return { ...createTypedSpeech({ clock, getConditions: () => conditions }), conditions }
}
