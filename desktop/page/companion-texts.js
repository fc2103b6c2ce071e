// The companion's own codes in the user's words, and those that it words differently from a phone.

import { CODE_TEXTS, getCodeText } from '#views/texts/code-texts.js'
import { formatBytes } from '#views/texts/format.js'

export const OPEN_DESKTOP_STEP = 'On the phone, open Tallycut › Settings › Desktop.'

const UNREADABLE_FILE_TEXT = {
  title: 'The phone could not read a file',
  message: 'Check it in Settings › Recordings on the phone, then try again. The other files are imported.'
}

export const COMPANION_TEXTS = {
  ...CODE_TEXTS,
  'companion/stopped': {
    title: 'Tallycut is not running on this computer',
    message: 'Start it again with npm run desktop. Imports continue where they stopped.'
  },
  'companion/invalid-token': {
    title: 'This address is incomplete or out of date',
    message: 'Open the whole address that Tallycut printed when it started. It changes at every start.'
  },

  'phone/invalid-address': { message: 'Type it as the phone shows it, such as 192.168.1.23.' },
  'phone/cable-no-answer': { tone: 'info', title: 'A phone is plugged in', message: OPEN_DESKTOP_STEP },
  'phone/adb-unauthorized': {
    tone: 'warning',
    title: 'An Android phone needs your permission',
    message: 'Unlock it, and allow USB debugging for this computer.'
  },
  'phone/older': {
    title: 'A phone has an older Tallycut',
    message: 'Update Tallycut on the phone. Its pairing and its takes are kept.'
  },
  'phone/newer': {
    title: 'A phone has a newer Tallycut',
    message: 'Update Tallycut on this computer. Its pairings and its imports are kept.'
  },
  'phone/version-mismatch': {
    title: 'The Tallycut versions differ',
    message: 'Update Tallycut on the phone and on this computer.'
  },
  'phone/catalog-too-large': { title: 'The phone has too many takes to list', message: 'Delete old takes on it.' },

  'pairing/unreachable': { title: 'The phone did not answer', message: `${OPEN_DESKTOP_STEP} Then click Pair again.` },
  'pairing/link-dropped': { title: 'The connection dropped', message: `${OPEN_DESKTOP_STEP} Then click Pair again.` },
  'pairing/not-open': { title: 'The phone has stopped pairing', message: 'Tap Start again on it, then click Pair.' },
  'pairing/busy': { title: 'The phone is pairing with another computer', message: 'Click Pair when it has finished.' },
  'pairing/rejected': { title: 'Pairing was rejected', message: 'Nothing was saved. To try again, click Pair.' },

  'import/disconnected': {
    tone: 'warning',
    title: 'The phone is disconnected',
    message: 'Check the cable or Wi-Fi, and keep Settings › Desktop open on it. The import continues where it stopped.'
  },
  'import/disk-full': ({ neededBytes }) => ({
    title: 'The disk is full',
    message: `Free up ${neededBytes ? `more than ${formatBytes(neededBytes)}` : 'space'} on it. ` +
      'Nothing is lost, and a started import continues by itself.'
  }),
  'import/write-failed': {
    title: 'Could not write to the import folder',
    message: 'Check that its drive is connected and that you may write to it, then try again. Nothing is lost.'
  },
  'import/directory-moved': {
    title: 'The import folder was moved, renamed or deleted',
    message: 'Put it back, or start Tallycut again with --output and its new path.'
  },
  'import/invalid-directory': { message: 'There is nothing at this path. Type the whole path, such as ~/Downloads.' },
  'import/directory-busy': { message: 'Another folder is being read. Wait for it, or stop it.' },
  'import/too-many-files': ({ maxCount }) => ({
    title: `This folder has more than ${maxCount.toLocaleString('en')} items`,
    message: 'Choose the folder inside it that holds the recordings.'
  }),
  'import/unreadable-source': { title: 'A file could not be read', message: 'Check its drive, and add it again.' },
  'import/file-too-large': {
    title: 'The file is too large for this drive',
    message: 'A FAT32 drive holds files up to 4 GB. Choose another drive with --output.'
  },
  'import/open-failed': { title: 'Could not open the folder', message: 'Its path is shown under the take.' },
  'import/unreadable-manifest': ({ name }) => ({
    tone: 'warning',
    title: `The record of the folder ${name} could not be read`,
    message: 'The folder is left as it is. Importing that take again makes a new folder.'
  }),
  'import/damaged-original': ({ name }) => ({
    tone: 'warning',
    title: `${name} differs from the recording on its phone`,
    message: 'It came from a folder. The phone’s file is imported under a new name. When it has arrived, open the ' +
      'timeline again in your editing program.'
  }),
  'import/unreadable-video': ({ name }) => ({
    tone: 'warning',
    title: 'A damaged recording is left out of the timelines',
    message: `${name} is an exact copy of the phone’s file, but its video cannot be read. A repair tool may recover it.`
  }),
  'vault/locked': {
    tone: 'warning',
    title: 'Unlock the vault on the phone',
    message: 'Some of these files are in its vault. They are imported as soon as it is unlocked.'
  },
  'storage/drive-missing': {
    tone: 'warning',
    title: 'Plug the SSD into the phone',
    message: 'Some of these files are on it. Connect the phone over Wi-Fi if the drive takes its only port.'
  },
  'file/hash-mismatch': {
    title: 'A file arrived damaged',
    message: 'It did not match the original, so it was not kept. The original is still on the phone. Try again.'
  },
  'file/source-failed': UNREADABLE_FILE_TEXT,
  'file/unavailable': UNREADABLE_FILE_TEXT
}

export const getCompanionText = (problem) => getCodeText(problem, COMPANION_TEXTS)
