import { formatBytes, formatFps } from './format.js'

export const EDITOR_TEXTS = {
  'editor/no-picture': ({ slot }) => ({
    tone: 'info',
    title: `Camera ${slot} has no picture here`,
    message: 'Choose another camera, or move to a part that it recorded.'
  }),
  'editor/empty-edit': ({ number }) => ({
    tone: 'info',
    title: `That would delete the whole of take ${number}`,
    message: 'Split it or select a shorter range, then delete that part.'
  }),
  'editor/clip-outside-take': {
    tone: 'info',
    title: 'The clip cannot move that far',
    message: 'None of it would be left in the video. Move it the other way.'
  },
  'editor/too-few-microphones': {
    tone: 'info',
    title: 'Auto cut needs two speakers’ cameras',
    message: 'It compares their microphones, and has only one here besides any wide camera. Switch by hand.'
  },
  'editor/no-speech': {
    tone: 'info',
    title: 'Auto cut heard nobody speaking',
    message: 'Your edit is unchanged. Try a longer range, or switch by hand.'
  },
  'editor/no-speech-onset': ({ slot }) => ({
    tone: 'info',
    title: 'No speech starts near this cut',
    message: `Camera ${slot} heard nobody begin here. Drag the cut instead.`
  }),
  'projects/take-not-ready': ({ number }) => ({
    tone: 'info',
    title: `Take ${number} cannot be joined yet`,
    message: 'Its copies have not all arrived, or it has no video. Open it to see which, or join the others.'
  }),
  'projects/frame-rates-differ': ({ number, fps, otherNumber, otherFps }) => ({
    tone: 'warning',
    title: 'These takes have different frame rates',
    message: `Take ${number} is ${formatFps(fps)} fps and take ${otherNumber} is ${formatFps(otherFps)} fps. ` +
      'A video has one rate, so choose takes that share it.'
  }),
  'editor/player-failed': ({ slot }) => ({
    title: `Camera ${slot} cannot play`,
    message: 'Reopen the take, or tap Export to check its copy.'
  }),
  'editor/damaged-proxy': ({ slot }) => ({
    title: `The copy from camera ${slot} is damaged`,
    message: 'Use another camera for its picture and sound, or replace the copy when you export. Your edit is kept.'
  }),
  'editor/proxy-removed': ({ slot }) => ({
    tone: 'info',
    title: 'The damaged copy is removed',
    message: `Export now with the other cameras, or open the shoot with camera ${slot} nearby to get a new copy.`
  }),
  'editor/measuring': {
    tone: 'info',
    title: 'Measuring the sound',
    message: 'This happens once for an older take. A long one needs a minute or two.'
  },
  'editor/no-audio-match': ({ slot }) => ({
    tone: 'warning',
    title: `Camera ${slot}’s sound matches no other camera’s`,
    message: 'The clip was not moved. Find a moment that two cameras saw, and move it by frames.'
  }),
  'editor/clip-synced': ({ slot, movedMs }) => ({
    tone: 'info',
    title: `Camera ${slot} is in sync`,
    message: movedMs
      ? `The clip moved ${(Math.abs(movedMs) / 1000).toFixed(3)} s ${movedMs > 0 ? 'later' : 'earlier'}.`
      : 'The clip was already in the right position.'
  }),
  'audio/unavailable': { title: 'Sound is not available', message: 'End any call that is using it, then try again.' },

  'export/no-video': {
    title: 'There is no video to export',
    message: 'Bring the cameras nearby to collect their copies.'
  },
  'export/no-space': ({ requiredBytes, freeBytes }) => ({
    title: 'Not enough storage to export',
    message: `The video needs about ${formatBytes(requiredBytes)}, and as much again in your photo library. ` +
      `${formatBytes(freeBytes)} is free. Free up space, then try again. Your edit is kept.`
  }),
  'export/recording': {
    tone: 'warning',
    title: 'This phone is recording',
    message: 'Export once the take has stopped.'
  },
  'export/busy': {
    tone: 'info',
    title: 'Another export is still running',
    message: 'Wait for it to finish, or open that take or project and cancel it.'
  },
  'transcoder/cancelled': { tone: 'info', title: 'Export cancelled', message: 'No file was saved. Your edit is kept.' },
  'transcoder/damaged-source': {
    title: 'A video file is damaged',
    message: 'Use another camera for that part. The full files on the cameras are not changed.'
  },
  'transcoder/interrupted': {
    title: 'The video was interrupted',
    message: 'Try again, and keep Tallycut on screen until it finishes. Nothing is lost.'
  },
  'transcoder/failed': {
    title: 'The video could not be made',
    message: 'Close other apps, then try again. Nothing is lost.'
  },

  'photo-library/denied': {
    title: 'Tallycut cannot add to your photo library',
    message: 'Allow it to add photos in the system settings, then try again.',
    hasSettingsLink: true
  },
  'photo-library/save-failed': {
    title: 'Could not save to your photo library',
    message: 'Check the free space on this device, then try again.'
  },
  'documents/save-failed': {
    title: 'Could not save to Files',
    message: 'Check the free space there, or choose another place.'
  },
  'documents/read-failed': {
    title: 'That file could not be opened',
    message: 'Download it to this device, then choose it again.'
  },
  'share/failed': { title: 'Could not share', message: 'Check the free space on this device, then try again.' }
}
