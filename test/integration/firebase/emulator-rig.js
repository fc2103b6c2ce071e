// The app's real `seatLoans` adapter and an administrator's view of Firestore, both on the emulators. Test files share
// the emulators, so each test uses ids of its own and clears nothing.

import { randomUUID } from 'node:crypto'
import { after } from 'node:test'

import { initializeTestEnvironment } from '@firebase/rules-unit-testing'
import { setLogLevel } from 'firebase/firestore'

import { LOAN_COLLECTION } from '#core/device/entitlement/loan-rules.js'
import { waitForEmulators } from '#dev/firebase/emulators.js'
import { signPurchase } from '#dev/stand-ins/store/purchase-signer.js'
import { computeHash } from '#functions/requests.js'
import { createFirebaseSeatLoans } from '#platform/seat-loans/firebase-seat-loans.js'

const settings = await waitForEmulators()
const { host, port } = settings.emulators.firestore

export const testEnvironment =
  await initializeTestEnvironment({ projectId: settings.projectId, firestore: { host, port } })
export const seatLoans = createFirebaseSeatLoans({ loadSettings: async () => settings })

// The SDK logs every denied write.
setLogLevel('silent')
after(() => testEnvironment.cleanup())

/** Resolves to the result of `callback(loanCollection)`, which the rules do not restrict. */
export async function accessLoans (callback) {
  let result
  await testEnvironment.withSecurityRulesDisabled(async (context) => {
    result = await callback(context.firestore().collection(LOAN_COLLECTION))
  })
  return result
}

// `get` answers from the empty cache if the emulator takes 10 s, as a cold one can on a busy machine.
const readServerSnapshot = (query) => new Promise((resolve, reject) => {
  const unsubscribe = query.onSnapshot({ includeMetadataChanges: true }, (snapshot) => {
    if (snapshot.metadata.fromCache) return
    unsubscribe()
    resolve(snapshot)
  }, reject)
})

// No test starts before the emulator has answered a query.
await accessLoans((loans) => readServerSnapshot(loans.where('issuerInstallId', '==', '')))

/** Resolves to the data of every loan that `installId` issued. */
export const readIssuedLoans = ({ installId }) => accessLoans(async (loans) => {
  const { docs } = await readServerSnapshot(loans.where('issuerInstallId', '==', computeHash(installId)))
  return docs.map((snapshot) => snapshot.data())
})

export const createCaller = () => ({ installId: randomUUID(), requestId: randomUUID() })

/** Returns a valid `createSeatLoan` request for a new purchase; `purchaseFields` go to `signPurchase`. */
export async function buildCreateRequest (purchaseFields) {
  const signedPurchase = await signPurchase({ store: 'app-store', purchaseId: randomUUID(), ...purchaseFields })
  return { ...createCaller(), days: 7, signedPurchase }
}

export const buildRefusal = (errorCode, reason) => ({ code: 'seat-loan/refused', params: { errorCode, reason } })
