// The `biometrics` service for the simulator and for tests. `showPrompt` resolves to `succeed`, `fail` or `cancel`.

import { AppError } from '#core/foundation/common/app-error.js'

const SECRET_NAME = 'biometrics'
const ERROR_CODES = { fail: 'biometrics/failed', cancel: 'biometrics/cancelled' }

/** Deletes the secret, as Android does when its screen lock is removed. */
export const destroyBiometricSecret = (secretStore) => secretStore.setSecret(SECRET_NAME, null)

export function createBiometrics ({ secretStore, isEnrolled, showPrompt }) {
  function assertEnrolled () {
    if (!isEnrolled()) throw new AppError('biometrics/not-enrolled', 'no screen lock is set')
  }

  return {
    isEnrolled: async () => isEnrolled(),
    hasSecret: async () => isEnrolled() && await secretStore.getSecret(SECRET_NAME) !== null,

    async readSecret () {
      assertEnrolled()
      const secret = await secretStore.getSecret(SECRET_NAME)
      const errorCode = secret && ERROR_CODES[await showPrompt()]
      if (errorCode) throw new AppError(errorCode, `showPrompt ended with ${errorCode}`)
      return secret
    },

    async replaceSecret (secret) {
      assertEnrolled()
      await secretStore.setSecret(SECRET_NAME, secret)
    }
  }
}
