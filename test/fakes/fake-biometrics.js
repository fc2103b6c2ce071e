// The `biometrics` service with a scripted prompt.

import { createBiometrics } from '#dev/stand-ins/biometrics.js'

export function createFakeBiometrics () {
  /** `answer` may be a promise. Setting `secret` to null destroys it, as removing Android's screen lock does. */
  const state = { isEnrolled: true, answer: 'succeed', promptCount: 0, secret: null }
  const secretStore = { getSecret: async () => state.secret, async setSecret (name, secret) { state.secret = secret } }

  function showPrompt () {
    state.promptCount++
    return state.answer
  }

  return { ...createBiometrics({ secretStore, isEnrolled: () => state.isEnrolled, showPrompt }), state }
}
