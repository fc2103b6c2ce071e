// What the checks of both stores share.

import { warn } from 'firebase-functions/logger'

import { createRefusal } from '../refusal.js'

// The timeout of a request to a store. It is below the app's REQUEST_TIMEOUT_MS of 10 s, so the app receives the
// refusal.
export const STORE_TIMEOUT_MS = 8000

export const decodeBase64 = (text) => Buffer.from(text, 'base64')

export function requireSetting (settings, name) {
  if (!settings[name]) throw createRefusal('store-not-configured', `setting ${name} is empty`)
  return settings[name]
}

export function assertField (purchase, name, expected, reason = 'invalid-purchase') {
  if (purchase[name] === expected) return
  throw createRefusal(reason, `${name} is ${JSON.stringify(purchase[name])}, expected ${expected}`)
}

/** Returns the refusal for a failed request to a store. `status` is undefined if no answer came. */
export function convertStoreFailure (status, error) {
  const message = `the store's HTTP status is ${status}`
  // The error's own message can contain the request's address, and so the purchase's id.
  warn(`a store request failed with ${error.constructor.name}: ${message}`)
  if ([401, 403].includes(status)) return createRefusal('store-not-configured', message)
  return createRefusal([400, 404, 410].includes(status) ? 'invalid-purchase' : 'store-unavailable', message)
}
