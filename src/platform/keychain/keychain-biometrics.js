// The `biometrics` service on react-native-keychain. The system enforces the check: the app never holds the secret
// until the keychain has released it.

import { AppError } from '#core/foundation/common/app-error.js'

const SERVICE_NAME = 'app.tallycut.vault'
// Before Android 11, a prompt cannot offer a strong biometric together with the passcode.
const MIN_PASSCODE_API_LEVEL = 30
// The library replaces a key that it cannot load, and the new key fails to decrypt the item.
const WRONG_KEY_PATTERN = /Authentication tag verification failed/

/** @returns {import('#core/foundation/services/biometrics.js').Biometrics} */
export function createKeychainBiometrics ({ keychain, keystoreModule, Platform }) {
  const { ACCESS_CONTROL, ACCESSIBLE, ERROR_CODE, STORAGE_TYPE } = keychain
  const acceptsPasscode = Platform.OS === 'ios' || Platform.Version >= MIN_PASSCODE_API_LEVEL
  const readOptions = {
    service: SERVICE_NAME,
    accessControl: acceptsPasscode ? ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE : ACCESS_CONTROL.BIOMETRY_ANY,
    authenticationPrompt: { title: 'Unlock your Tallycut vault' }
  }
  const writeOptions = {
    ...readOptions,
    // WHEN_PASSCODE_SET would delete the item when the passcode is turned off.
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    // Without a named storage, Android can choose one that needs no authentication.
    storage: STORAGE_TYPE.AES_GCM
  }
  const codesByLibraryCode = {
    [ERROR_CODE.AUTH_CANCELED]: 'biometrics/cancelled',
    [ERROR_CODE.BIOMETRIC_NOT_ENROLLED]: 'biometrics/not-enrolled',
    [ERROR_CODE.PASSCODE_NOT_SET]: 'biometrics/not-enrolled'
  }

  const isEnrolled = async () =>
    Boolean(await (acceptsPasscode ? keychain.isPasscodeAuthAvailable() : keychain.getSupportedBiometryType()))

  // Removing Android's screen lock destroys the key and leaves the item. The library's key alias is the service name.
  const isKeyValid = async () => !keystoreModule || keystoreModule.isKeyValid(SERVICE_NAME)

  const hasSecret = async () =>
    await isEnrolled() && await isKeyValid() && keychain.hasGenericPassword({ service: SERVICE_NAME })

  function convertError (error) {
    const code = codesByLibraryCode[error.code] ?? 'biometrics/failed'
    throw new AppError(code, `keychain code ${error.code}: ${error.message}`, { cause: error })
  }

  async function assertEnrolled () {
    if (!await isEnrolled().catch(convertError)) throw new AppError('biometrics/not-enrolled', 'no screen lock is set')
  }

  return {
    isEnrolled: () => isEnrolled().catch(convertError),
    hasSecret: () => hasSecret().catch(convertError),

    async readSecret () {
      await assertEnrolled()
      // A read would generate a new key before its prompt, and `hasSecret` would be true after a cancellation.
      if (!await isKeyValid().catch(convertError)) return null
      const credentials = await keychain.getGenericPassword(readOptions).catch((error) =>
        error.code === ERROR_CODE.AUTH_INVALIDATED || WRONG_KEY_PATTERN.test(error.message)
          ? null
          : convertError(error))
      return credentials ? credentials.password : null
    },

    async replaceSecret (secret) {
      await assertEnrolled()
      // Android would otherwise reuse the invalidated key.
      await keychain.resetGenericPassword({ service: SERVICE_NAME }).catch(convertError)
      await keychain.setGenericPassword('vault', secret, writeOptions).catch(convertError)
    }
  }
}
