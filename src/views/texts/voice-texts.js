import { quoteName } from './device-labels.js'
import { formatCount } from './format.js'

const MODEL_INSTRUCTIONS = {
  ios: 'In the system settings, open General, then Keyboard. Add a keyboard for it and turn on Dictation while online.',
  android: 'Download it under On-device speech recognition in the system settings.'
}

export const VOICE_TEXTS = {
  'voice/permission-denied': {
    title: 'Voice commands are off',
    message: 'Allow Tallycut to use the microphone and speech recognition, then turn them on again.',
    hasSettingsLink: true
  },
  'voice/model-missing': ({ language, platform }) => ({
    tone: 'warning',
    title: `No offline speech model for ${language}`,
    message: `${MODEL_INSTRUCTIONS[platform]} Or choose another language. Tallycut never sends sound to a server.`
  }),
  'voice/unsupported': {
    tone: 'info',
    title: 'This device cannot listen',
    message: 'Voice commands need Android 13 or later with on-device speech recognition. ' +
      'Turn them on for another device in the shoot.'
  },
  'voice/failed': {
    tone: 'warning',
    title: 'Voice commands were interrupted',
    message: 'Tallycut keeps trying during a shoot. Use the buttons meanwhile.'
  },
  'voice/expired': {
    tone: 'warning',
    title: 'That command was recognised too late',
    message: 'Nothing happened. Say it again.'
  },
  'photos/group-result': ({ photoCount, isComplete }) => photoCount === 0
    ? { title: 'No photo was taken', message: 'Check that a camera is connected and ready, then say the word again.' }
    : {
        tone: isComplete ? 'info' : 'warning',
        title: `Photo taken on ${isComplete ? '' : 'only '}${formatCount(photoCount, 'camera')}`
      },
  'voice/photo-failed': ({ name }) => ({
    tone: 'warning',
    title: `${quoteName(name)} could not take the photo`,
    message: 'Its screen says why.'
  }),
  'voice/photo-unconfirmed': ({ name }) => ({
    tone: 'warning',
    title: `${quoteName(name)} did not confirm the photo`,
    message: 'Bring it closer, then say the word again.'
  })
}
