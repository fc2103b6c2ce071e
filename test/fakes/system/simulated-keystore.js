// A phone's keychain or keystore: the native modules of react-native-keychain 11.0.0, of
// react-native-encrypted-storage 4.0.3 with the project's patch, and TallycutKeystore.

import { KEYSTORE_MODULE } from '#platform/keychain/keystore-module.js'

import { createNativeError } from './native-error.js'

// DeviceAvailability.kt, `isDevicePasscodeAvailable`.
const MIN_PASSCODE_API_LEVEL = 30

/** A test may change `state` at any time. `promptErrorCode` is how the next authentication prompts fail. */
export function createSimulatedKeystore ({ platform, apiLevel }) {
  const state = { hasScreenLock: true, isUnavailable: false, promptErrorCode: null, promptCount: 0 }
  const keychainItems = new Map()
  const encryptedItems = new Map()

  function assertAvailable (code) {
    if (state.isUnavailable) throw createNativeError(code, 'the keystore is unavailable')
  }

  function authenticateUser ({ accessControl }) {
    if (!accessControl) return
    if (!state.hasScreenLock) throw createNativeError('E_PASSCODE_NOT_SET', 'no screen lock is set')
    state.promptCount++
    if (state.promptErrorCode) throw createNativeError(state.promptErrorCode, 'the authentication failed')
  }

  const createKeychainModule = () => ({
    isPasscodeAuthAvailable: async () =>
      state.hasScreenLock && (platform === 'ios' || apiLevel >= MIN_PASSCODE_API_LEVEL),
    getSupportedBiometryType: async () =>
      state.hasScreenLock ? { ios: 'FaceID', android: 'Fingerprint' }[platform] : null,

    // Android keeps an item outside the keystore, which holds only its key (KeychainModule.kt).
    async hasGenericPasswordForOptions ({ service }) {
      if (platform === 'ios') assertAvailable('E_STORAGE_ACCESS_ERROR')
      return keychainItems.has(service)
    },

    // A read replaces a missing key before it prompts (CipherStorageBase.kt, `extractGeneratedKey`).
    async getGenericPasswordForOptions ({ service }) {
      const item = keychainItems.get(service)
      if (item || platform === 'ios') assertAvailable('E_STORAGE_ACCESS_ERROR')
      if (!item) return false
      if (item.keyState === 'destroyed') item.keyState = 'replaced'
      authenticateUser(item)
      if (item.keyState === 'replaced') {
        throw createNativeError('E_INTERNAL_ERROR', 'Decryption failed: Authentication tag verification failed.')
      }
      return { service, username: item.username, password: item.password, storage: item.storage }
    },

    // Android authenticates to encrypt, too.
    async setGenericPasswordForOptions (options, username, password) {
      assertAvailable('E_STORAGE_ACCESS_ERROR')
      if (platform === 'android') authenticateUser(options)
      keychainItems.set(options.service, { ...options, username, password, keyState: 'valid' })
      return { service: options.service, storage: options.storage }
    },

    async resetGenericPasswordForOptions ({ service }) {
      assertAvailable('E_STORAGE_ACCESS_ERROR')
      keychainItems.delete(service)
      return true
    }
  })

  const createEncryptedStorageModule = () => ({
    // RNEncryptedStorage.m resolves an absent item with nil.
    async getItem (key) {
      assertAvailable('EUNSPECIFIED')
      return encryptedItems.get(key) ?? (platform === 'ios' ? undefined : null)
    },
    async setItem (key, value) {
      assertAvailable('EUNSPECIFIED')
      encryptedItems.set(key, value)
      return value
    }
  })

  function isKeyValid (alias) {
    assertAvailable('native/failed')
    return keychainItems.has(alias) && keychainItems.get(alias).keyState !== 'destroyed'
  }

  return {
    encryptedItems,
    keychainItems,
    state,

    /** On Android this destroys the keys that need authentication, and leaves their items. */
    removeScreenLock () {
      state.hasScreenLock = false
      if (platform === 'ios') return
      for (const item of keychainItems.values()) if (item.accessControl) item.keyState = 'destroyed'
    },

    install (host) {
      host.registerModule('RNKeychainManager', createKeychainModule())
      host.registerModule('RNEncryptedStorage', createEncryptedStorageModule())
      host.registerAppModule(KEYSTORE_MODULE, { isKeyValid })
    }
  }
}
