import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'

import { isLoanCancelled, MAX_ACTIVE_LOAN_COUNT } from '#core/device/entitlement/loan-rules.js'

import { buildCreateRequest, buildRefusal, createCaller, readIssuedLoans, seatLoans } from './emulator-rig.js'

const { cancelSeatLoan, createSeatLoan, redeemSeatLoan } = seatLoans

async function issueLoan () {
  const issuer = await buildCreateRequest()
  const { loan: { code } } = await createSeatLoan(issuer)
  const issuerRequest = { installId: issuer.installId, requestId: randomUUID(), code }
  return { issuer, issuerRequest, borrowerRequest: { ...createCaller(), code } }
}

test('a cancelled code cannot be redeemed and frees its seat, and a retry changes nothing', async () => {
  const { issuer, issuerRequest, borrowerRequest } = await issueLoan()
  const createNextLoan = () => createSeatLoan({ ...issuer, requestId: randomUUID() })
  for (let loanCount = 1; loanCount < MAX_ACTIVE_LOAN_COUNT; loanCount++) await createNextLoan()

  const { loan } = await cancelSeatLoan(issuerRequest)

  assert.equal(isLoanCancelled(loan), true)
  assert.deepEqual((await cancelSeatLoan(issuerRequest)).loan, loan)
  await assert.rejects(redeemSeatLoan(borrowerRequest), buildRefusal('failed-precondition', 'code-cancelled'))
  await createNextLoan()
  await assert.rejects(createNextLoan(), buildRefusal('resource-exhausted', 'too-many-loans'))
})

test('only the issuer can cancel a code, and only until it is redeemed', async () => {
  const { issuer, issuerRequest, borrowerRequest } = await issueLoan()
  await assert.rejects(cancelSeatLoan(borrowerRequest), buildRefusal('permission-denied', 'not-issuer'))
  await assert.rejects(
    cancelSeatLoan({ ...issuerRequest, code: '0'.repeat(12) }), buildRefusal('not-found', 'unknown-code')
  )
  await redeemSeatLoan(borrowerRequest)
  const expectedDocuments = await readIssuedLoans(issuer)

  await assert.rejects(cancelSeatLoan(issuerRequest), buildRefusal('failed-precondition', 'seat-in-use'))
  assert.deepEqual(await readIssuedLoans(issuer), expectedDocuments)
})
