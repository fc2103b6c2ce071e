// Every way in which a function refuses a request. The app shows the error code, and explains `details.reason`.

import { HttpsError } from 'firebase-functions/https'

const ERROR_CODES_BY_REASON = {
  'invalid-request': 'invalid-argument',
  'invalid-purchase': 'permission-denied',
  'purchase-refunded': 'permission-denied',
  'not-issuer': 'permission-denied',
  'store-not-configured': 'failed-precondition',
  'store-unavailable': 'aborted',
  'too-many-loans': 'resource-exhausted',
  'unknown-code': 'not-found',
  'code-used': 'already-exists',
  'code-lapsed': 'failed-precondition',
  'code-cancelled': 'failed-precondition',
  'seat-in-use': 'failed-precondition',
  'own-code': 'failed-precondition'
}

export const createRefusal = (reason, message) => new HttpsError(ERROR_CODES_BY_REASON[reason], message, { reason })
