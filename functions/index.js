// The callable functions. There is no sign-in: a caller proves a purchase, or knows a code or an install id.

import { initializeApp } from 'firebase-admin/app'
import { getFirestore } from 'firebase-admin/firestore'
import { onCall } from 'firebase-functions/https'

import { createLoanHandlers } from './loan-handlers.js'
import { createPurchaseVerifier } from './purchase-verifier.js'
import { SECRET_NAMES } from './secret-names.js'

// The functions are public, so the instance count is what bounds their cost.
const CALLABLE_OPTIONS = { maxInstances: 5 }

const handlers = createLoanHandlers({
  firestore: getFirestore(initializeApp()),
  verifyPurchase: createPurchaseVerifier(process.env)
})

export const createSeatLoan =
  onCall({ ...CALLABLE_OPTIONS, secrets: SECRET_NAMES }, ({ data }) => handlers.createSeatLoan(data))
export const redeemSeatLoan = onCall(CALLABLE_OPTIONS, ({ data }) => handlers.redeemSeatLoan(data))
export const cancelSeatLoan = onCall(CALLABLE_OPTIONS, ({ data }) => handlers.cancelSeatLoan(data))
