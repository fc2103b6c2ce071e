// The vault's keys. Each private key is in `encryptedStore`, wrapped by the secret that `biometrics` guards, and is
// never overwritten: a file names its public key, so it stays readable after the settings are lost or the pair changes.

import { AppError } from '#core/foundation/common/app-error.js'
import { concatBytes, decodeHex, encodeHex } from '#core/foundation/common/bytes.js'
import { KEY_BYTES, NONCE_BYTES } from '#core/foundation/services/crypto.js'

const getItemKey = (publicKey) => `vault-key/${encodeHex(publicKey)}`

export const createLockedError = (subject) => new AppError('vault/locked', `${subject} needs the vault to be unlocked`)

export function createKeyring ({ biometrics, crypto, encryptedStore }) {
  let wrappingKey = null

  function requireWrappingKey () {
    if (!wrappingKey) throw createLockedError('a private key')
    return wrappingKey
  }

  async function getPrivateKey (publicKey) {
    const item = await encryptedStore.getItem(getItemKey(publicKey))
    const key = requireWrappingKey()
    try {
      const bytes = decodeHex(item)
      const [nonce, ciphertext] = [bytes.slice(0, NONCE_BYTES), bytes.slice(NONCE_BYTES)]
      return crypto.decrypt({ key, nonce, ciphertext, associatedData: publicKey })
    } catch (cause) {
      throw new AppError('vault/key-lost', `${getItemKey(publicKey)} is absent or has another wrapping key`, { cause })
    }
  }

  return {
    getPrivateKey,
    isUnlocked: () => wrappingKey !== null,
    lockKeys () { wrappingKey = null },

    /** Prompts. `onSecretMissing` is awaited before a new secret replaces one that is absent or destroyed. */
    async unlockKeys ({ onSecretMissing }) {
      let secret = await biometrics.readSecret()
      if (secret === null) {
        await onSecretMissing()
        await biometrics.replaceSecret(encodeHex(crypto.getRandomBytes(KEY_BYTES)))
        secret = await biometrics.readSecret()
      }
      if (secret === null) throw new AppError('biometrics/failed', 'the new secret was not read back')
      wrappingKey = decodeHex(secret)
    },

    /** Resolves to the public key of a new pair, once its private key has been stored and read back. */
    async createKeyPair () {
      const privateKey = crypto.getRandomBytes(KEY_BYTES)
      const publicKey = crypto.derivePublicKey(privateKey)
      const nonce = crypto.getRandomBytes(NONCE_BYTES)
      const key = requireWrappingKey()
      const ciphertext = crypto.encrypt({ key, nonce, plaintext: privateKey, associatedData: publicKey })
      await encryptedStore.setItem(getItemKey(publicKey), encodeHex(concatBytes(nonce, ciphertext)))
      await getPrivateKey(publicKey)
      return publicKey
    },

    /** Never prompts. Rejects on a phone that was restored from a backup, or whose screen lock was removed. */
    async assertPrivateKeyExists (publicKey) {
      if (await biometrics.hasSecret() && await encryptedStore.getItem(getItemKey(publicKey)) !== null) return
      throw new AppError('vault/key-missing', `publicKey ${encodeHex(publicKey)} has no private key on this device`)
    }
  }
}
