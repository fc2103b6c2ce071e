import { quoteName } from './device-labels.js'

const MOVE_CLOSER = 'Move the devices closer together, with no walls or people between them.'

export const LINK_TEXTS = {
  'link/peer-connecting': {
    tone: 'info',
    title: 'Looking for this device',
    message: 'Open Tallycut on it and keep it nearby. It connects by itself.'
  },
  'link/peer-lost': {
    title: 'Out of reach',
    message: 'Bring it closer, unlock it and open Tallycut. It reconnects by itself, and cameras keep recording.'
  },
  'link/peer-unresponsive': {
    tone: 'warning',
    title: 'Not answering',
    message: 'Check that it is nearby and unlocked, with Tallycut on its screen.'
  },
  'link/bluetooth-only': {
    tone: 'warning',
    title: 'On Bluetooth only',
    message: 'Roll, Cut and tally work, but previews, sound and copies need Wi-Fi. Turn Wi-Fi on and move closer.'
  },
  'link/slow': { tone: 'warning', title: 'Weak signal', message: `Tally and previews may lag. ${MOVE_CLOSER}` },
  'link/syncing': { tone: 'info', title: 'Syncing timecode', message: 'Wait a few seconds before you roll.' },
  'link/sync-poor': {
    tone: 'warning',
    title: 'Timecode is only roughly in sync',
    message: `Angles may be a frame apart. ${MOVE_CLOSER}`
  },
  'link/protocol-violation': ({ name, isLocalFault }) => ({
    tone: 'warning',
    title: `Protocol error with ${name ? quoteName(name) : 'the other device'}`,
    message: `${isLocalFault ? 'It refused a message from this device' : 'A message from it was refused'}. ` +
      'Recording is not stopped. Update Tallycut on both. Settings › Diagnostics has the details.'
  }),
  'link/command-timeout': {
    title: 'Not confirmed',
    message: 'The other device did not answer. Check its screen, move closer and try again.'
  },
  'link/command-unsupported': {
    title: 'The other device is not ready',
    message: 'Check that it is still in the shoot and that its Tallycut is up to date, then try again.'
  },
  'file/unavailable': {
    title: 'The camera is not offering this file',
    message: 'Open Tallycut on that camera and check that it still has the recording.'
  },
  'file/source-failed': {
    title: 'The camera could not read its file',
    message: 'Check its storage, and plug its SSD back in if it used one. What has arrived is kept.'
  },
  'file/hash-mismatch': {
    title: 'A copy arrived damaged',
    message: 'It was discarded and has to be sent again. The recording on the camera is untouched.'
  }
}
