const REPAIR_REASONS = {
  'storage/full': 'Storage is full. Free up some space.',
  'vault/no-space': 'It needs as much free space as its own size.',
  'storage/drive-missing': 'It is on another SSD. Plug that one in.',
  'storage/write-failed': 'Its file could not be written.'
}

export const CAMERA_TEXTS = {
  'camera/permission-denied': {
    title: 'Camera access is off',
    message: 'Allow Tallycut to use the camera, then come back.',
    hasSettingsLink: true
  },
  'camera/microphone-denied': {
    title: 'Microphone access is off',
    message: 'Allow Tallycut to use the microphone, then come back.',
    hasSettingsLink: true
  },
  'camera/unavailable': { title: 'The camera is not available', message: 'Close any other app that is using it.' },
  'camera/not-open': { title: 'The camera is not ready', message: 'Wait for the picture, then try again.' },
  'camera/format-unsupported': { title: 'This camera does not have that format', message: 'Choose another one.' },
  'camera/invalid-settings': { title: 'That value is out of range', message: 'The previous setting is kept.' },
  'camera/busy': { tone: 'warning', title: 'Not while recording', message: 'Try again after the take.' },
  'camera/not-recording': {
    title: 'The camera did not start',
    message: 'It is trying again. If it keeps failing, restart Tallycut.'
  },
  'camera/recording-failed': {
    title: 'The recording was interrupted',
    message: 'What was recorded is kept.'
  },
  'camera/photo-failed': { title: 'The photo was not taken', message: 'Try again.' },

  'photos/saved-privately': { tone: 'info', title: 'Photo saved in the vault' },
  'photos/storage-full': { title: 'Not enough storage for a photo', message: 'Free up space, then try again.' },
  'photos/original-kept': {
    tone: 'warning',
    title: 'The photo could not be cropped or converted',
    message: 'It is in Recordings, as the camera took it.'
  },
  'photos/unavailable': {
    tone: 'warning',
    title: 'This lens cannot take a photo now',
    message: 'Try again after the take, or choose another lens.'
  },
  'photos/unviewable': { title: 'This photo cannot be shown here', message: 'Save it to Files or share it.' },

  'recordings/storage-full': {
    title: 'Not enough storage to record',
    message: 'Free up space to go on. Anything already recorded is kept.'
  },
  'recordings/drive-missing': {
    title: 'The SSD is not connected',
    message: 'Plug it in, or record to this device instead. Anything already recorded is kept on the SSD.'
  },
  'recordings/battery-empty': {
    title: 'The battery is too low to record',
    message: 'Plug this device in to go on. Anything already recorded is kept.'
  },
  'recordings/damaged': {
    title: 'A recording could not be repaired',
    message: 'It is listed in Settings, under Recordings, where you can save it for a repair tool.'
  },
  'recordings/unrecovered': {
    tone: 'warning',
    title: 'This recording was cut short',
    message: 'It plays once it has been repaired. If it is on an SSD, plug that SSD in.'
  },
  'recordings/repair-failed': ({ reason }) => ({
    tone: 'warning',
    title: 'A recording is waiting to be repaired',
    message: `${REPAIR_REASONS[reason] ?? 'Its file could not be read.'} The file is kept, and Tallycut keeps trying.`
  }),
  'recordings/unplayable': {
    title: 'This recording cannot be played here',
    message: 'Save it to Files and open it on a computer.'
  },
  'recordings/saved': ({ type }) =>
    ({ tone: 'info', title: `${type === 'photo' ? 'Photo' : 'Video'} saved to your photo library` }),
  'recordings/no-space-for-copy': {
    tone: 'warning',
    title: 'No room for a copy in your photo library',
    message: 'The recording is safe. Free up space, then save it from Settings, under Recordings.'
  }
}
