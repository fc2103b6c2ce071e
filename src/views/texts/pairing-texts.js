// Pairing failures, worded for the screen that shows them. `name` is the other device, `isHost` is true on the host's
// screen, and `isRemote` is true when the other device ended the attempt. `isDesktopPairing` is true between a phone
// and the desktop companion.

import { quoteName } from './device-labels.js'

const formatSubject = (name) => name ? quoteName(name) : 'The other device'
const formatObject = (name) => name ? quoteName(name) : 'the other device'

function formatRetryStep ({ name, isHost, isDesktopPairing }) {
  if (isDesktopPairing) return 'To try again, click Pair on the computer.'
  return `To try again, pick ${isHost ? `this host on ${formatObject(name)}` : `${formatObject(name)} below`}.`
}

const defineRetryText = (title, formatCause) => (params) =>
  ({ title, message: `${formatCause(params)} Nothing was saved. ${formatRetryStep(params)}` })

/** A refusal that the host's user resolves by `step`. */
const defineRefusalText = (title, step) => ({ name, isHost }) => ({
  title,
  message: isHost
    ? `${formatSubject(name)} could not join. To add it, ${step}`
    : `This device could not join. On ${formatObject(name)}, ${step}`
})

export const PAIRING_TEXTS = {
  'pairing/rejected': defineRetryText('Pairing was rejected', ({ name, isRemote }) =>
    `Reject was tapped on ${isRemote ? formatObject(name) : 'this device'}.`),
  'pairing/codes-differ': defineRetryText('The codes did not match', ({ isDesktopPairing }) =>
    'A different device may have answered. Hold the two side by side, and check the ' +
    (isDesktopPairing ? 'device’s ID.' : 'host code.')),
  'pairing/timeout': defineRetryText('Time ran out', () => 'Both devices must confirm within 60 seconds.'),
  'pairing/link-dropped': defineRetryText('The connection dropped', () =>
    'Keep both devices close together, with Tallycut open.'),
  'pairing/cancelled': defineRetryText('Pairing was cancelled', ({ name }) =>
    `${formatSubject(name)} left the pairing screen.`),
  'pairing/protocol-error': defineRetryText('The device could not be verified', () =>
    'Its messages failed the security check.'),

  'pairing/unreachable': (params) => ({
    title: 'Could not connect',
    message: `Move closer, and check that Tallycut is open on the host. ${formatRetryStep(params)}`
  }),
  'pairing/not-open': ({ name }) => ({
    title: 'The host is not adding devices',
    message: `Open Add a device on ${formatObject(name)}, then pick it again.`
  }),
  'pairing/busy': ({ name }) => ({
    title: 'The host is busy',
    message: `${formatSubject(name)} is pairing other devices. Pick it again when they have joined.`
  }),
  'pairing/too-many-attempts': {
    title: 'Pairing stopped after 5 failed attempts',
    message: 'If they were not all yours, someone nearby may be interfering. Start again when you are ready.'
  },
  'pairing/version-mismatch': ({ name, isPeerNewer, isDesktopPairing }) => {
    const otherDevice = name ? quoteName(name) : `the ${isDesktopPairing ? 'computer' : 'device'} that is connecting`
    return {
      title: `Update Tallycut on ${isPeerNewer ? 'this device' : otherDevice}`,
      message: `Its version is too old for ${isPeerNewer ? otherDevice : 'this device'}. Pairings and takes are kept.`
    }
  },
  'pairing/refused': ({ name }) => ({
    title: `${formatSubject(name)} did not let this device join`,
    message: 'Check its screen for the reason, or update Tallycut on this device to see it here.'
  }),

  'pairing/shoot-full':
    defineRefusalText('Four cameras have already joined', 'remove a camera in Shoot setup. A Remote can still join.'),
  'pairing/take-full': defineRefusalText(
    'This take has no free camera number',
    'cut the take. A camera that left keeps its number until then.'
  ),
  'pairing/free-limit': defineRefusalText(
    'The free tier allows one camera',
    'get Pro, or remove the other camera in Shoot setup. A Remote can still join.'
  ),
  'pairing/remotes-full': defineRefusalText('Four Remotes have already joined', 'remove a Remote in Shoot setup.'),
  'pairing/wrong-role': {
    title: 'These two roles cannot connect',
    message: 'Open one device as Lead Camera or Deck, and the other as Camera or Remote.'
  },

  'pairing/not-paired': ({ name, isHost }) => ({
    tone: 'warning',
    title: `Not paired with ${formatObject(name)}`,
    message: isHost
      ? 'It is new, or one device has forgotten the other. Open Add a device here, then pick this host on it.'
      : 'It is new, or one device has forgotten the other. Open Add a device on it, then pick it here.',
    action: { label: 'Pair again', routeName: isHost ? 'HostPairing' : 'JoinPairing' }
  }),
  'pairing/unknown-device': ({ name }) => ({
    tone: 'warning',
    title: `${formatSubject(name)} is not paired yet`,
    message: 'It tried to connect without a code. If it is yours, tap Join a shoot on it and pick this host.'
  }),
  'pairing/removed': ({ name }) => ({
    tone: 'warning',
    title: 'Removed from the shoot',
    message: `${formatSubject(name)} removed this device. It is still paired, so it can join again without a code.`
  }),

  'pairing/bluetooth-off': {
    title: 'Bluetooth is off',
    message: 'Turn on Bluetooth so the devices can find each other. Airplane mode can stay on.'
  },
  'pairing/bluetooth-denied': {
    title: 'Tallycut is not allowed to use Bluetooth',
    message: 'Allow Bluetooth (Nearby devices on Android) in the system settings so the devices can find each other.',
    hasSettingsLink: true
  },
  'pairing/bluetooth-unsupported': {
    title: 'This device lacks Bluetooth Low Energy',
    message: 'It cannot connect to other devices. It can still record on its own as a Camera.'
  },

  'membership/shoot-ended': ({ name }) => ({
    tone: 'info',
    title: `${formatSubject(name)} ended the shoot`,
    message: 'This device rejoins if the shoot is opened again. To work without it, leave in Shoot setup.'
  }),
  'membership/lead-locked': {
    tone: 'warning',
    title: 'Lead Camera needs Pro',
    message: 'Get Pro, or run the shoot from the Deck with one camera.'
  },
  'devices/empty-name': { title: 'The name is empty', message: 'Enter at least one visible character.' },
  'devices/keychain-unavailable': {
    title: 'This device’s key could not be read',
    message: 'Unlock the device and restart Tallycut to connect to others. Recording on its own still works.'
  }
}
