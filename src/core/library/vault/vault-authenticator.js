// Prompts for a biometric or the passcode, and then brings the keys up to date: afterwards the settings name a key pair
// that can be opened, every private key is behind the prompt, and the wrapping key has a recovery code.

import { decodeHex, encodeHex } from '#core/foundation/common/bytes.js'

import { selectVaultSettings } from './vault-slice.js'

export function createVaultAuthenticator ({ store, notices, keyring, settings, recoveryCodes }) {
  const getPublicKey = () => selectVaultSettings(store.getState()).publicKey

  /** `restoredCode` is a confirmed code of an earlier wrapping key. Resolves to `{ isCodeIssued, wasKeyLost }`. */
  return async function authenticateUser ({ restoredCode } = {}) {
    let wasKeyLost = false

    /** Nothing more is encrypted to a public key whose private key is gone. */
    async function discardPublicKey () {
      await settings.repairSettings()
      if (!getPublicKey()) return
      wasKeyLost = true
      if (!restoredCode) notices.showLongNotice('vault/key-lost')
      await settings.saveSettings({ publicKey: null })
    }

    await keyring.unlockKeys({ onSecretMissing: discardPublicKey })
    await settings.repairSettings()
    if (getPublicKey()) {
      await keyring.getPrivateKey(decodeHex(getPublicKey())).catch((error) => {
        if (error.code !== 'vault/key-lost') throw error
        return discardPublicKey()
      })
    }
    if (!getPublicKey()) await settings.saveSettings({ publicKey: encodeHex(await keyring.createKeyPair()) })

    await recoveryCodes.loadRecords()
    if (restoredCode && restoredCode !== recoveryCodes.getCurrentCode()) {
      await recoveryCodes.linkCode(restoredCode, { isConfirmed: true })
    }
    recoveryCodes.unlockLinkedKeys()
    if (restoredCode) notices.withdrawNotices('vault/key-lost')
    const hadCode = recoveryCodes.getCurrentCode() !== null
    // The items open without these two steps, and the next unlock repeats them.
    try {
      if (!hadCode) await recoveryCodes.issueCode()
      await keyring.wrapProvisionalKey()
    } catch (error) {
      notices.reportError(error)
    }
    return { isCodeIssued: !hadCode && recoveryCodes.getCurrentCode() !== null, wasKeyLost }
  }
}
