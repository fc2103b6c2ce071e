import { quoteName } from './device-labels.js'
import { formatCount, formatDuration } from './format.js'

const ACTION_LABELS = { start: 'Roll', stop: 'Cut', marker: 'Mark', switch: 'The switch', 'cancel-countdown': 'Cancel' }
const EARLY_END_CAUSES = {
  storageFull: 'storage was full', driveRemoved: 'the SSD was unplugged', batteryEmpty: 'the battery was empty'
}

function describeLimit ({ limitMs, recordedMs, isLimitLifted }) {
  const isWhole = recordedMs === undefined
  const savedText = isWhole ? 'It is saved.' : 'The camera was not recording for the rest.'
  const tierText = isLimitLifted
    ? 'It began before you had Pro. From now on takes have no limit.'
    : 'Free takes are limited to 3 minutes, and Pro takes have no limit.'
  return {
    tone: 'warning',
    title: isWhole
      ? `The take stopped at ${formatDuration(limitMs)}`
      : `The take ended with only ${formatDuration(recordedMs)} recorded`,
    message: `${savedText} ${tierText}`,
    ...!isLimitLifted && { action: { label: 'See Pro', routeName: 'Pro' } }
  }
}

export const SESSION_TEXTS = {
  'session/no-cameras': { tone: 'info', title: 'No camera is connected', message: 'Add one, or bring one closer.' },
  'session/lead-locked': {
    title: 'Lead Camera needs Pro',
    message: 'Recordings are kept. Get Pro on the Lead’s phone, or shoot with the Deck and one camera.'
  },
  'session/camera-limit': ({ maxCameraCount }) => ({
    title: `The free tier records ${formatCount(maxCameraCount, 'camera')}`,
    message: 'Remove the other cameras, or get Pro on the phone that runs the shoot.'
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
  'session/host-lost': ({ name, role }) => ({
    tone: 'warning',
    title: `No contact with the ${role === 'deck' ? 'Deck' : 'Lead'}`,
    message: `Move closer to ${quoteName(name)}, and keep Tallycut open on both. Cameras that are recording go on.`
  }),
  'session/limit-reached': describeLimit,
  'session/take-ended-early': ({ number, reason }) => ({
    title: `Take ${number} ended early: ${EARLY_END_CAUSES[reason] ?? 'the camera stopped'}`,
    message: 'What it recorded until then is kept. Press record to start a new take.'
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
    title: `Not confirmed: ${ACTION_LABELS[action]}`,
    message: `${ACTION_LABELS[action]} got no answer, and will not happen later. Move closer and check the take.`
  }),
  'session/not-synced': { title: 'Not connected yet', message: 'Wait for the Lead or Deck, then try again.' },
  'session/not-rolling': { tone: 'info', title: 'No take is rolling', message: 'Roll first, then mark.' },
  'session/fps-locked': { tone: 'info', title: 'The frame rate is locked', message: 'Change it after Cut.' }
}
