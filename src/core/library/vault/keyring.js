// The vault's keys. Each private key is in `encryptedStore`, wrapped by the secret that `biometrics` guards, and is
// never removed: a file names its public key, so it stays readable after the settings are lost or the pair changes.
// A key that is needed while nobody can pass a prompt is provisional: it is in `secretStore` until the next unlock.

import { AppError } from '#core/foundation/common/app-error.js'
import { areBytesEqual, decodeHex, encodeHex } from '#core/foundation/common/bytes.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { KEY_BYTES } from '#core/foundation/services/crypto.js'

import { unwrapSecret, wrapSecret } from './wrapped-secret.js'

const PROVISIONAL_KEY_NAME = 'vault-provisional-key'
const DOWNLOAD_KEY_NAME = 'vault-download-key'
// Android's keychain refuses an empty value.
const ERASED_SECRET = 'erased'

const getItemKey = (publicKey) => `vault-key/${encodeHex(publicKey)}`

export const createLockedError = (subject) => new AppError('vault/locked', `${subject} needs the vault to be unlocked`)

export function createKeyring ({ biometrics, crypto, encryptedStore, secretStore }) {
  const secretQueue = createSerialQueue()
  /** Null while locked. The first is the secret of `biometrics`, and the others were restored by a recovery code. */
  let wrappingKeys = null
  let replacementCount = 0
  let downloadKey = null

  function requireWrappingKeys () {
    if (!wrappingKeys) throw createLockedError('a private key')
    return wrappingKeys
  }

  async function readUnguardedKey (name) {
    const secret = await secretStore.getSecret(name)
    return secret === null || secret === ERASED_SECRET ? null : decodeHex(secret)
  }

  const ensureUnguardedKey = (name) => secretQueue.enqueueTask(async () => {
    if (!await readUnguardedKey(name)) await secretStore.setSecret(name, encodeHex(crypto.getRandomBytes(KEY_BYTES)))
    const key = await readUnguardedKey(name)
    if (!key) throw new Error('the new secret was not read back')
    return key
  }).catch((cause) => { throw new AppError('vault/key-missing', `secret ${name}: ${cause.message}`, { cause }) })

  async function findPrivateKey (publicKey) {
    const wrappedText = await encryptedStore.getItem(getItemKey(publicKey))
    if (wrappedText !== null) {
      return requireWrappingKeys()
        .map((key) => unwrapSecret({ crypto, key, wrappedText, associatedData: publicKey })).find(Boolean)
    }
    const privateKey = await readUnguardedKey(PROVISIONAL_KEY_NAME)
    return privateKey && areBytesEqual(crypto.derivePublicKey(privateKey), publicKey) && privateKey
  }

  async function getPrivateKey (publicKey) {
    const privateKey = await findPrivateKey(publicKey)
    if (privateKey) return privateKey
    throw new AppError('vault/key-lost', `${getItemKey(publicKey)} is absent or has another wrapping key`)
  }

  /** Resolves to the public key, once `privateKey` has been wrapped, stored and read back. */
  async function storePrivateKey (privateKey) {
    const publicKey = crypto.derivePublicKey(privateKey)
    const [key] = requireWrappingKeys()
    const wrappedText = wrapSecret({ crypto, key, secret: privateKey, associatedData: publicKey })
    await encryptedStore.setItem(getItemKey(publicKey), wrappedText)
    if (await encryptedStore.getItem(getItemKey(publicKey)) === wrappedText) return publicKey
    throw new AppError('vault/key-missing', `${getItemKey(publicKey)} was not read back`)
  }

  /** False on a phone that was restored from a backup, or whose screen lock was removed. */
  const hasWrappedKey = async (publicKey) =>
    await biometrics.hasSecret() && await encryptedStore.getItem(getItemKey(publicKey)) !== null

  return {
    /** Only a provisional key is available while the vault is locked. */
    getPrivateKey: (publicKey) => secretQueue.enqueueTask(() => getPrivateKey(publicKey)),
    getWrappingKey: () => requireWrappingKeys()[0],
    addWrappingKeys (keys) { requireWrappingKeys().push(...keys) },
    getDownloadKey: async () => (downloadKey ??= await ensureUnguardedKey(DOWNLOAD_KEY_NAME)),
    isUnlocked: () => wrappingKeys !== null,
    lockKeys () { wrappingKeys = null },
    createKeyPair: () => storePrivateKey(crypto.getRandomBytes(KEY_BYTES)),

    /** Prompts. `onSecretMissing` is awaited before a new secret replaces one that is absent or destroyed. */
    async unlockKeys ({ onSecretMissing }) {
      let secret = await biometrics.readSecret()
      if (secret === null) {
        await onSecretMissing()
        replacementCount++
        await biometrics.replaceSecret(encodeHex(crypto.getRandomBytes(KEY_BYTES)))
        secret = await biometrics.readSecret()
      }
      if (secret === null) throw new AppError('biometrics/failed', 'the new secret was not read back')
      wrappingKeys = [decodeHex(secret)]
    },

    wrapProvisionalKey: () => secretQueue.enqueueTask(async () => {
      const privateKey = await readUnguardedKey(PROVISIONAL_KEY_NAME)
      if (!privateKey) return
      await storePrivateKey(privateKey)
      await secretStore.setSecret(PROVISIONAL_KEY_NAME, ERASED_SECRET)
    }),

    /**
     * Never prompts. Chooses the hexadecimal `preferredPublicKey` if its private key exists, and else the provisional
     * key, which it makes if needed. `isUsable()` says whether the chosen key's private key still exists.
     *
     * @returns {Promise<{ publicKey: Uint8Array, isUsable: () => Promise<boolean> }>}
     */
    async getEncryptionKey (preferredPublicKey) {
      const initialReplacementCount = replacementCount
      const isPreferred = preferredPublicKey !== null && await hasWrappedKey(decodeHex(preferredPublicKey))
      const provisionalKey = isPreferred ? null : await ensureUnguardedKey(PROVISIONAL_KEY_NAME)
      const publicKey = isPreferred ? decodeHex(preferredPublicKey) : crypto.derivePublicKey(provisionalKey)
      async function isUsable () {
        if (provisionalKey && areBytesEqual(provisionalKey, await readUnguardedKey(PROVISIONAL_KEY_NAME))) return true
        return await hasWrappedKey(publicKey) && replacementCount === initialReplacementCount
      }
      return { publicKey, isUsable }
    }
  }
}
