export const APP_TEXTS = {
  'app/unexpected': {
    title: 'That did not work',
    message: 'Try again, and restart Tallycut if it keeps happening. Your recordings are kept.'
  },
  'storage/full': { title: 'Storage is full', message: 'Free up space on this device, then try again.' },
  'storage/drive-missing': { title: 'The drive is not connected', message: 'Plug the SSD in, then try again.' },
  'storage/not-found': { title: 'A file is missing', message: 'It may have been deleted or moved to another drive.' },
  'storage/read-failed': { title: 'A file could not be read', message: 'Try again. Nothing was changed.' },
  'storage/write-failed': { title: 'Could not save', message: 'Check the free space on this device, then try again.' },
  'storage/unreadable-record': {
    tone: 'warning',
    title: 'Some saved data could not be opened',
    message: 'It has been kept as it is. If a newer Tallycut saved it, update the app to open it.'
  }
}
