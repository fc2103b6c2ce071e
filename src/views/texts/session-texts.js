import { quoteName } from './device-labels.js'
import { formatCount, formatDuration, formatMinutes } from './format.js'

const ACTION_LABELS = { start: 'Roll', stop: 'Cut', marker: 'Mark' }

export const SESSION_TEXTS = {
  'session/no-cameras': { tone: 'info', title: 'No camera is connected', message: 'Add one, or bring one closer.' },
  'session/lead-locked': {
    title: 'Lead Camera needs Pro',
    message: 'Your recordings are kept. Get Pro in Settings, or shoot with the Deck and one camera.'
  },
  'session/camera-limit': ({ maxCameraCount }) => ({
    title: `The free tier records ${formatCount(maxCameraCount, 'camera')}`,
    message: 'Remove the other cameras, or get Pro in Settings.'
  }),
  'session/host-storage-full': ({ role }) => ({
    title: `The ${role === 'deck' ? 'Deck' : 'Lead'} has under 200 MB free`,
    message: 'Free up space on it, then roll again.'
  }),
  'session/recording-not-started': {
    title: 'This phone could not start recording',
    message: 'Try again. If it fails again, restart Tallycut.'
  },
  'session/deck-storage-low': {
    tone: 'warning',
    title: 'The Deck has under 1 GB free',
    message: 'Free up space on it, so that the copies of this take fit.'
  },
  'session/camera-disconnected': ({ slot, name }) => ({
    tone: 'warning',
    title: `Camera ${slot} is not connected`,
    message: `Bring ${name} closer, with Tallycut open. It joins the take when it is back.`
  }),
  'session/camera-storage-full': ({ slot, name }) => ({
    title: `Camera ${slot} has under 200 MB free`,
    message: `It will not record. Free up space on ${name}.`
  }),
  'session/camera-not-ready': ({ slot, name }) => ({
    title: `Camera ${slot} cannot record`,
    message: `The screen of ${name} says what it needs.`
  }),
  'session/camera-not-synced': ({ slot }) => ({
    tone: 'warning',
    title: `Camera ${slot} is not in sync yet`,
    message: 'Wait a moment before you roll.'
  }),
  'session/camera-fps-unsupported': ({ slot, name }) => ({
    tone: 'warning',
    title: `Camera ${slot} does not have this frame rate`,
    message: `Choose another rate, or ${name} records at its nearest one.`
  }),
  'session/camera-hot': ({ slot, name }) => ({
    tone: 'warning',
    title: `Camera ${slot} is hot`,
    message: `Move ${name} into the shade and take off its case.`
  }),
  'session/camera-battery-low': ({ slot, name, batteryPct }) => ({
    tone: 'warning',
    title: `Camera ${slot} has ${batteryPct}% battery`,
    message: `Plug ${name} in.`
  }),
  'session/camera-storage-low': ({ slot, name, minutesLeft }) => ({
    tone: 'warning',
    title: `Camera ${slot} has ${formatMinutes(minutesLeft)} of storage left`,
    message: `Free up space on ${name}, or lower its resolution before the next take.`
  }),
  'session/on-air-camera-lost': ({ slot, name }) => ({
    title: `Camera ${slot} is on air, but lost`,
    message: `Switch to another angle. If ${name} is only out of range, it keeps recording.`
  }),
  'session/camera-unconfirmed': ({ slot, name }) => ({
    title: `Camera ${slot} has not confirmed recording`,
    message: `Check the screen of ${name} before you use this angle.`
  }),
  'session/camera-stopped': ({ slot, name, problemCode }) => ({
    title: `Camera ${slot} stopped recording`,
    message: problemCode
      ? `Check the storage and battery of ${name}. It starts again when it can.`
      : `It was stopped on its own screen. Press record on ${name} to start it again.`
  }),
  'session/camera-left': ({ slot, name }) => ({
    title: `Camera ${slot} left the shoot`,
    message: `The take goes on without it. Join again on ${name} to send what it recorded.`
  }),
  'session/camera-interrupted': ({ slot, name }) => ({
    title: `Camera ${slot} was interrupted`,
    message: `Bring Tallycut back to the front on ${name}. It starts again by itself.`
  }),
  'session/camera-microphone-interrupted': ({ slot, name }) => ({
    tone: 'warning',
    title: `Camera ${slot} has no sound`,
    message: `End the call on ${name}, or close the app that is using its microphone.`
  }),
  'session/camera-microphone-lost': ({ slot, name }) => ({
    tone: 'warning',
    title: `Camera ${slot} lost its microphone`,
    message: `${name} records on with its built-in one. Plug the microphone back in.`
  }),
  // A warning stays until it is dismissed, and the user may be in front of the camera.
  'session/limit-reached': ({ limitMs }) => ({
    tone: 'warning',
    title: `The take stopped at ${formatDuration(limitMs)}`,
    message: 'It is saved. Free takes are limited to 3 minutes, and Pro takes have no limit.',
    action: { label: 'See Pro', routeName: 'Pro' }
  }),
  'session/take-closed': ({ number }) => ({
    tone: 'warning',
    title: `Take ${number} was never cut`,
    message: 'It is saved up to where its recordings end.'
  }),
  'session/events-refused': ({ name }) => ({
    tone: 'warning',
    title: `Changes from ${name ? quoteName(name) : 'another device'} were ignored`,
    message: 'This phone could not confirm that it made them, so your takes are as they were. ' +
      'If this keeps happening, forget that device.'
  }),
  'session/not-confirmed': ({ action }) => ({
    title: 'Not confirmed',
    message: `${ACTION_LABELS[action]} got no answer, and will not happen later. Move closer and check the take.`
  }),
  'session/not-synced': { title: 'Not connected yet', message: 'Wait for the Lead or Deck, then try again.' },
  'session/not-rolling': { tone: 'info', title: 'No take is rolling', message: 'Roll first, then mark.' },
  'session/fps-locked': { tone: 'info', title: 'The frame rate is locked', message: 'Change it after Cut.' }
}
