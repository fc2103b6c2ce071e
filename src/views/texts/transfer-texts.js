import { formatGaps } from './coverage-texts.js'

const getDelayTexts = (slot) => ({
  recording: { tone: 'info', title: `Camera ${slot} sends after this take`, message: 'Its recording comes first.' },
  overheated: { title: `Camera ${slot} is too hot`, message: 'It makes its copy once it has cooled down.' },
  driveMissing: {
    title: `Plug the SSD into camera ${slot}`,
    message: 'Its copy is made from the recording on that SSD.'
  },
  storageFull: {
    title: `Free up space on camera ${slot}`,
    message: 'It has no room to make its copy. Its recording is safe.'
  },
  repairing: {
    title: `Camera ${slot} is repairing its recording`,
    message: 'Keep Tallycut open on it. Its copy follows once the file is whole.'
  },
  vaultLocked: { title: `Unlock the vault on camera ${slot}`, message: 'Its copy is sent as soon as it is unlocked.' },
  failed: {
    title: `Camera ${slot} could not make its copy`,
    message: 'Keep Tallycut open on it. It tries again by itself.'
  }
})

export const TRANSFER_TEXTS = {
  'takes/still-recording': { tone: 'warning', title: 'This take is still recording', message: 'Stop it first.' },
  'takes/rebuilt': ({ number }) => ({
    tone: 'warning',
    title: `Take ${number} was rebuilt`,
    message: 'Its saved details could not be read, so they were restored from its files. Check your last edits.'
  }),
  'takes/clip-lost': ({ slot, reason }) => ({
    tone: 'warning',
    title: `A recording of camera ${slot} is ${reason === 'damaged' ? 'damaged' : 'gone'}`,
    message: reason === 'damaged'
      ? 'No copy can be made. The file is still in Recordings on that phone.'
      : 'It was removed from that phone before its copy arrived.'
  }),
  'takes/clip-refused': {
    tone: 'warning',
    title: 'A recording did not fit in this take',
    message: 'A take holds four cameras, with 500 clips each. The file is still in Recordings on its phone.'
  },
  'takes/clip-unidentified': {
    tone: 'warning',
    title: 'Camera numbers and sync may be wrong',
    message: 'This take was rebuilt from its files. Open the shoot with its cameras nearby to put them right.'
  },
  'transfers/host-recording': {
    tone: 'info',
    title: 'Copies are finished after this take',
    message: 'The recording on this phone comes first.'
  },
  'transfers/complete': ({ number }) => ({
    tone: 'info',
    title: `Take ${number} is ready to edit`,
    message: 'All its copies have arrived.'
  }),
  'transfers/incomplete': ({ number, hasVideo, gaps = [] }) => ({
    tone: 'warning',
    title: `Take ${number} ${hasVideo ? 'is ready, with gaps' : 'has no video'}`,
    message: hasVideo ? `${formatGaps(gaps)}.` : 'No camera recorded any of it.'
  }),
  'transfers/shoot-closed': {
    tone: 'warning',
    title: 'Open the shoot to get the copies',
    message: 'Copies travel only while the shoot is open on both devices. ' +
      'On a camera that has left, tap this device under Copies to send.'
  },
  'transfers/camera-disconnected': ({ slot }) => ({
    tone: 'warning',
    title: `Keep camera ${slot} nearby`,
    message: 'With the shoot open on both devices, its copy goes on from where it stopped.'
  }),
  'transfers/no-wifi': ({ slot }) => ({
    tone: 'warning',
    title: `Keep camera ${slot} nearby, with Wi-Fi on`,
    message: 'Copies are too big for Bluetooth. No network is needed.'
  }),
  'transfers/host-storage-low': {
    tone: 'warning',
    title: 'Copies paused: free up space here',
    message: 'The storage left on this device is kept for recording. The cameras keep their copies until there is room.'
  },
  'transfers/proxy-delayed': ({ slot, reason }) => {
    // A camera with a newer release may give a reason that this one does not know.
    const texts = getDelayTexts(slot)
    return { tone: 'warning', ...texts[Object.hasOwn(texts, reason) ? reason : 'failed'] }
  },
  'transfers/failed': ({ slot }) => ({
    tone: 'warning',
    title: `Retrying camera ${slot}`,
    message: 'Its copy did not arrive whole. The recording is safe on the camera.'
  })
}
