// What the checks of both stores share.

import { warn } from 'firebase-functions/logger'

import { createRefusal } from '../refusal.js'

// Within the 10 s after which the app gives up.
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
