/**
 * The `biometrics` service: one secret that the system releases only after a biometric or the device's passcode. It is
 * in no backup and never reaches another device.
 *
 * Errors: `biometrics/not-enrolled` (the device has no screen lock), `biometrics/cancelled`, `biometrics/failed`.
 *
 * @typedef {object} Biometrics
 * @property {() => Promise<boolean>} isEnrolled Never prompts. Whether the device has a screen lock.
 * @property {() => Promise<boolean>} hasSecret Never prompts. False while the device has no screen lock, and once the
 *   system has destroyed the secret.
 * @property {() => Promise<string | null>} readSecret Prompts. Null if there is none, or the system has destroyed it.
 * @property {(secret: string) => Promise<void>} replaceSecret Destroys the previous secret. Only Android prompts.
 */

export {}
