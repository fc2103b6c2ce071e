export const SPEECH_MODULE = {
  name: 'TallycutSpeech',
  platforms: ['ios', 'android'],
  methods: {
    isSupported: [],
    // Android prompts for the microphone through PermissionsAndroid, so there `canPrompt` only offers the model.
    prepareRecognizer: ['locale', 'canPrompt'],
    // `pcmBase64` is 16 kHz mono, signed 16-bit little-endian. Resolves to the transcript.
    transcribeAudio: ['pcmBase64', 'locale', 'hints']
  }
}
