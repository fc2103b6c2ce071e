// The `secretStore` service on react-native-keychain: one item for each secret, bound to this device.

import { AppError } from '#core/foundation/common/app-error.js'

const formatServiceName = (name) => `app.tallycut.${name}`

async function accessKeychain (name, access) {
  try {
    return await access()
  } catch (error) {
    throw new AppError('devices/keychain-unavailable', `secret ${name}: ${error.message}`, { cause: error })
  }
}

/** @returns {import('#core/foundation/services/secret-store.js').SecretStore} */
export function createKeychainSecretStore ({ keychain }) {
  return {
    getSecret: (name) => accessKeychain(name, async () => {
      const credentials = await keychain.getGenericPassword({ service: formatServiceName(name) })
      return credentials ? credentials.password : null
    }),

    setSecret: (name, value) => accessKeychain(name, async () => {
      // Readable without a prompt, because a camera reconnects with nobody holding it.
      const result = await keychain.setGenericPassword(name, value, {
        service: formatServiceName(name),
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH
      })
      if (!result) throw new Error('setGenericPassword returned false')
    })
  }
}
