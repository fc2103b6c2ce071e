import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { EventEmitter, once } from 'node:events'
import { test } from 'node:test'

import { DAY_MS, formatLoanCode } from '#core/device/entitlement/loan-rules.js'
import { computeHash } from '#functions/requests.js'

import {
  accessLoans, buildCreateRequest, buildRefusal, createCaller, readIssuedLoans, seatLoans
} from './emulator-rig.js'

const { createSeatLoan, redeemSeatLoan, subscribeLoans } = seatLoans
const CODE_USED = buildRefusal('already-exists', 'code-used')

async function issueLoan ({ ageMs, purchaseId = randomUUID() } = {}) {
  const issuer = await buildCreateRequest({ purchaseId })
  const { loan } = await createSeatLoan(issuer)
  if (ageMs) await accessLoans((loans) => loans.doc(loan.code).update({ issuedAt: new Date(Date.now() - ageMs) }))
  return { issuer, loan, request: { ...createCaller(), code: loan.code } }
}

test('the days count from redemption, and the code may be typed loosely', async () => {
  const { request } = await issueLoan({ ageMs: 6.9 * DAY_MS })
  const startMs = Date.now()

  const { loan, serverTime } =
    await redeemSeatLoan({ ...request, code: ` ${formatLoanCode(request.code).toLowerCase()} ` })

  const redeemedAtMs = Date.parse(loan.expiresAt) - loan.days * DAY_MS
  assert.ok(startMs <= redeemedAtMs && redeemedAtMs <= Date.parse(serverTime), `expiresAt is ${loan.expiresAt}`)
})

test('a document holds only hashes of the install ids, the request ids and the purchase id', async () => {
  const purchaseId = randomUUID()
  const { issuer, request } = await issueLoan({ purchaseId })
  await redeemSeatLoan(request)

  const [document] = await readIssuedLoans(issuer)

  assert.equal(document.redeemedBy, computeHash(request.installId))
  for (const secret of [issuer.installId, issuer.requestId, request.installId, request.requestId, purchaseId]) {
    assert.equal(JSON.stringify(document).includes(secret), false)
  }
})

test('a retry gets the same loan, and any second redemption fails', async () => {
  const { request } = await issueLoan()
  const { loan } = await redeemSeatLoan(request)

  for (const fields of [createCaller(), { requestId: randomUUID() }, { installId: randomUUID() }]) {
    await assert.rejects(redeemSeatLoan({ ...request, ...fields }), CODE_USED)
  }
  assert.deepEqual((await redeemSeatLoan(request)).loan, loan)
})

test('twenty concurrent redemptions have one redeemer', async () => {
  const { issuer, loan: { code } } = await issueLoan()
  const callers = Array.from({ length: 20 }, createCaller)

  const results = await Promise.allSettled(callers.map((caller) => redeemSeatLoan({ ...caller, code })))

  assert.deepEqual(results.flatMap(({ reason }) => reason?.params ?? []), Array(19).fill(CODE_USED.params))
  const redeemer = callers[results.findIndex(({ status }) => status === 'fulfilled')]
  assert.equal((await readIssuedLoans(issuer))[0].redeemedBy, computeHash(redeemer.installId))
})

test("a lapsed code and the issuer's own code are refused, and stay unredeemed", async () => {
  const lapsed = await issueLoan({ ageMs: 7 * DAY_MS })
  const own = await issueLoan()

  await assert.rejects(redeemSeatLoan(lapsed.request), buildRefusal('failed-precondition', 'code-lapsed'))
  await assert.rejects(
    redeemSeatLoan({ ...own.request, installId: own.issuer.installId }), buildRefusal(
      'failed-precondition', 'own-code'
    ))

  for (const { issuer } of [lapsed, own]) assert.equal((await readIssuedLoans(issuer))[0].redeemedBy, null)
})

test('an unknown code and a malformed one are refused', async () => {
  await assert.rejects(
    redeemSeatLoan({ ...createCaller(), code: '0000-0000-0000' }), buildRefusal('not-found', 'unknown-code')
  )
  for (const code of ['', 'ABCD/notes/1', 7, null, 'A'.repeat(100_000)]) {
    await assert.rejects(
      redeemSeatLoan({ ...createCaller(), code }), buildRefusal('invalid-argument', 'invalid-request')
    )
  }
})

test('a listener reports a loan and then its redemption, and skips a code that does not exist', async (context) => {
  const { loan, request } = await issueLoan()
  const events = new EventEmitter()
  context.after(subscribeLoans({
    codes: ['000000000000', loan.code],
    onLoan: (loan) => events.emit('loan', loan),
    onError: (error) => events.emit('error', error)
  }))
  assert.deepEqual(await once(events, 'loan'), [loan])

  const [[reportedLoan], response] = await Promise.all([once(events, 'loan'), redeemSeatLoan(request)])

  assert.deepEqual(reportedLoan, response.loan)
})
