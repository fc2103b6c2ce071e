import { formatBytes } from './format.js'

export const VAULT_TEXTS = {
  'biometrics/not-enrolled': {
    title: 'The vault needs a screen lock',
    message: 'Set up a passcode and a face or fingerprint in this device’s settings, then try again.'
  },
  'biometrics/cancelled': { tone: 'info', title: 'The check was cancelled' },
  'biometrics/failed': { title: 'Could not confirm that it is you', message: 'Nothing has changed. Try again.' },

  'vault/locked': { tone: 'warning', title: 'The vault is locked', message: 'Unlock it, then try again.' },
  'vault/cancelled': { tone: 'info', title: 'Stopped before the file was decrypted' },
  'vault/no-photo-library': {
    tone: 'warning',
    title: 'Vault items stay out of your photo library',
    message: 'Save it to Files or share it instead.'
  },
  'vault/no-space': ({ requiredBytes = 0 }) => ({
    title: 'The vault needs more space',
    message: `It needs ${formatBytes(requiredBytes)} free to encrypt or open a file. The file is safe.`
  }),
  'vault/settings-unreadable': {
    tone: 'warning',
    title: 'The vault’s settings could not be read',
    message: 'To be safe, new captures may go to the vault instead of your photo library. Open Settings, Vault, ' +
      'unlock it and check the switch.'
  },
  'vault/key-missing': {
    tone: 'warning',
    title: 'New captures are not encrypted yet',
    message: 'They are kept out of your photo library. Check that this device has a screen lock, then unlock the ' +
      'vault in Settings.'
  },
  'vault/key-lost': {
    title: 'The vault’s earlier key is gone',
    message: 'This happens when the screen lock is removed, or on a new device. Earlier items cannot be opened.'
  },
  'vault/damaged': {
    title: 'This vault item is damaged',
    message: 'Its file was changed or cut short after it was encrypted, so it cannot be opened.'
  }
}
