import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { test } from 'node:test'

import { assertFails } from '@firebase/rules-unit-testing'

import { generateLoanCode } from '#core/device/entitlement/loan-rules.js'

import { accessLoans, testEnvironment } from './emulator-rig.js'

const LOAN = { days: 7, issuerInstallId: 'issuer', redeemedBy: null, expiresAt: null }
const code = generateLoanCode(randomBytes)
await accessLoans((loans) => loans.doc(code).set(LOAN))

const CLIENTS = {
  'a client without sign-in': testEnvironment.unauthenticatedContext().firestore(),
  'a client signed in as the issuer': testEnvironment.authenticatedContext(LOAN.issuerInstallId).firestore()
}

for (const [name, firestore] of Object.entries(CLIENTS)) {
  const loans = firestore.collection('seatLoans')

  test(`${name} may get a loan by its code`, async () => {
    assert.deepEqual((await loans.doc(code).get()).data(), LOAN)
  })

  test(`${name} may not list loans`, async () => {
    const queries = [
      loans, loans.limit(1), loans.where('issuerInstallId', '==', 'issuer'), firestore.collectionGroup('seatLoans')
    ]
    for (const query of queries) await assertFails(query.get())
  })

  test(`${name} may not create, update or delete a loan`, async () => {
    await assertFails(loans.doc(generateLoanCode(randomBytes)).set(LOAN))
    await assertFails(loans.doc(code).set({ ...LOAN, days: 14 }))
    await assertFails(loans.doc(code).update({ redeemedBy: 'borrower' }))
    await assertFails(loans.doc(code).delete())
  })

  test(`${name} may not read or write anything else`, async () => {
    for (const path of ['users/issuer', `seatLoans/${code}/notes/1`, `users/issuer/seatLoans/${code}`]) {
      await assertFails(firestore.doc(path).get())
      await assertFails(firestore.doc(path).set(LOAN))
    }
  })
}
