import { RECOVERY_CODE_LENGTH } from '#core/library/vault/recovery-codes.js'

import { formatBytes } from './format.js'

function describeEncryptionFailure ({ reason, requiredBytes = 0 }) {
  if (reason === 'vault/no-space') return `It needs ${formatBytes(requiredBytes)} free. Free up some space.`
  if (reason === 'storage/full') return 'Storage is full. Free up some space.'
  if (reason === 'vault/key-missing') return 'The vault could not make its key. If this lasts, restart the device.'
  return 'Its encrypted copy could not be written.'
}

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
    message: `It needs ${formatBytes(requiredBytes)} free to open a file. The file is safe.`
  }),
  'vault/not-encrypted': (params) => ({
    tone: 'warning',
    title: 'A vault file is not encrypted yet',
    message: `${describeEncryptionFailure(params)} The file is kept out of your photo library, and Tallycut keeps ` +
      'trying.'
  }),
  'vault/settings-unreadable': {
    tone: 'warning',
    title: 'The vault’s settings could not be read',
    message: 'To be safe, new captures may go to the vault instead of your photo library. Open Settings, Vault, ' +
      'unlock it and check the switch.'
  },
  'vault/key-missing': {
    tone: 'warning',
    title: 'The vault could not make its key',
    message: 'New captures stay out of your photo library, and are encrypted as soon as it can. If this lasts, ' +
      'restart the device.'
  },
  'vault/key-lost': {
    title: 'Earlier items need your recovery code',
    message: 'Removing the screen lock destroys the vault’s key. The code restores it on the device that gave it.',
    action: { label: 'Type the recovery code', routeName: 'RestoreVault', isGlobal: true }
  },
  'vault/recovery-code-issued': {
    tone: 'warning',
    title: 'Your vault now has a recovery code',
    message: 'Write it down. You need it if the screen lock is ever removed.',
    action: { label: 'Show the code', routeName: 'Vault', isGlobal: true }
  },
  'vault/malformed-code': {
    title: 'That is not a recovery code',
    message: `A recovery code has ${RECOVERY_CODE_LENGTH} letters and digits, and no U. Check your copy.`
  },
  'vault/wrong-code': {
    title: 'The code does not match',
    message: 'That is not this device’s code. Check each character.'
  },
  'vault/device-unprotected': ({ slot = null, name = 'A phone', reason }) => {
    const subject = slot === null ? name : `Camera ${slot} (${name})`
    const [state, message] = reason === 'noScreenLock'
      ? ['has no screen lock', 'Set one before you roll. Until then it cannot lock or open this shoot’s vault takes.']
      : ['cannot encrypt', 'It could not make a key for this shoot’s vault takes. Restart it before you roll.']
    return { tone: 'warning', title: `${subject} ${state}`, message }
  },
  'vault/damaged': {
    title: 'This vault item is damaged',
    message: 'Its file was changed or cut short after it was encrypted, so it cannot be opened.'
  }
}
