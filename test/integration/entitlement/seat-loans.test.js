import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectRequest } from '#core/device/entitlement/entitlement-slice.js'
import { DAY_MS, formatLoanCode } from '#core/device/entitlement/loan-rules.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { FAKE_SIGNED_PURCHASE } from '#test/fakes/fake-billing.js'

import { createEntitlementRig, getEntitlement, getOutcomeCode } from './entitlement-rig.js'

test("a redeemed code gives Pro until its expiry, and the lender's listener sees it", async (context) => {
  const { server, lender, borrower, lendSeat } = await createEntitlementRig(context)
  const code = await lendSeat(14)
  context.after(lender.controllers.entitlement.subscribeLoans([code]))

  await borrower.controllers.entitlement.redeemSeat(` ${formatLoanCode(code).toLowerCase()} `)

  const loan = server.loans.get(code)
  assert.deepEqual(getEntitlement(borrower), { tier: 'lent', expiresAt: loan.expiresAt, lentCodes: [] })
  assert.deepEqual(getEntitlement(lender), { tier: 'pro', expiresAt: null, lentCodes: [loan] })
})

test('the whole shared message can be pasted as the code', async (context) => {
  const { borrower, lendSeat } = await createEntitlementRig(context)
  const message = `Tallycut Pro for 7 days: type ${formatLoanCode(await lendSeat(7))} before Jan 15, 2027.`
  await borrower.controllers.entitlement.redeemSeat(message)

  assert.equal(getEntitlement(borrower).tier, 'lent')
})

test('a second redemption on the same device is a new request, and its refusal keeps the seat', async (context) => {
  const { borrower, lendSeat } = await createEntitlementRig(context)
  const code = await lendSeat(14)
  await borrower.controllers.entitlement.redeemSeat(code)
  await borrower.controllers.entitlement.redeemSeat(code)

  assert.equal(getOutcomeCode(borrower, 'redeem'), 'seat-loan/refused')
  assert.equal(getEntitlement(borrower).tier, 'lent')
})

test('of two seats, the one that ends later counts', async (context) => {
  const { server, borrower, borrowSeat } = await createEntitlementRig(context)
  for (const days of [3, 14, 1]) await borrowSeat(days)

  assert.equal(getEntitlement(borrower).expiresAt, [...server.loans.values()][1].expiresAt)
})

test('a borrower cannot lend, and a malformed code is not sent', async (context) => {
  const { server, borrower, borrowSeat } = await createEntitlementRig(context)
  await borrowSeat(7)
  await borrower.controllers.entitlement.lendSeat(7)
  await borrower.controllers.entitlement.redeemSeat('../seatLoans')

  assert.equal(getOutcomeCode(borrower, 'lend'), 'seat-loan/purchase-required')
  assert.equal(getOutcomeCode(borrower, 'redeem'), 'seat-loan/malformed-code')
  assert.equal(server.requests.length, 2)
})

test('an unreachable server changes nothing', async (context) => {
  const { server, lender, borrower, lendSeat } = await createEntitlementRig(context)
  const code = await lendSeat(7)
  const expected = [lender, borrower].map(getEntitlement)
  server.network.isRequestLost = true

  await lender.controllers.entitlement.lendSeat(7)
  await borrower.controllers.entitlement.redeemSeat(code)

  assert.equal(getOutcomeCode(lender, 'lend'), 'seat-loan/unreachable')
  assert.equal(getOutcomeCode(borrower, 'redeem'), 'seat-loan/unreachable')
  assert.deepEqual([lender, borrower].map(getEntitlement), expected)
})

test('a call shows progress, times out after 10 s, and still applies a late answer', async (context) => {
  const { time, server, borrower, lendSeat } = await createEntitlementRig(context)
  const code = await lendSeat(7)
  server.network.responseDelayMs = 15_000

  borrower.controllers.entitlement.redeemSeat(code)
  await time.advanceClock(9999)
  assert.deepEqual(borrower.select(selectRequest, 'redeem'), { isBusy: true, outcome: null })
  await time.advanceClock(1)
  assert.deepEqual([getOutcomeCode(borrower, 'redeem'), getEntitlement(borrower).tier], ['seat-loan/timeout', 'free'])
  await time.advanceClock(5000)

  assert.deepEqual([getOutcomeCode(borrower, 'redeem'), getEntitlement(borrower).tier], ['seat-loan/redeemed', 'lent'])
})

test('a double tap, a retry after a timeout and the late answer together issue one loan', async (context) => {
  const { time, server, lender, lendSeat } = await createEntitlementRig(context)
  server.network.responseDelayMs = 15_000
  for (let tapCount = 0; tapCount < 2; tapCount++) lender.controllers.entitlement.lendSeat(7)
  await time.advanceClock(10_000)
  server.network.responseDelayMs = 0

  await lendSeat(7)
  await time.advanceClock(5000)

  assert.deepEqual([server.requests.length, server.loans.size, getEntitlement(lender).lentCodes.length], [2, 1, 1])
})

test('a loan whose answer was lost is recovered after a restart, whatever days are then chosen', async (context) => {
  const { server, lender, lendSeat } = await createEntitlementRig(context)
  server.network.isResponseLost = true
  await lender.controllers.entitlement.lendSeat(7)
  await lender.restartApp()
  server.network.isResponseLost = false

  await lendSeat(14)
  assert.deepEqual([getOutcomeCode(lender, 'lend'), server.loans.size], ['seat-loan/recovered', 1])
  await lendSeat(14)

  assert.deepEqual(getEntitlement(lender).lentCodes.map(({ days }) => days), [14, 7])
})

test('a seat whose answer was lost is recovered after a restart and an attempt with another code', async (context) => {
  const { server, borrower, lendSeat } = await createEntitlementRig(context)
  const codes = [await lendSeat(14), await lendSeat(1)]
  server.network.isResponseLost = true
  for (const code of codes) await borrower.controllers.entitlement.redeemSeat(code)
  await borrower.restartApp()
  server.network.isResponseLost = false

  await borrower.controllers.entitlement.redeemSeat(codes[0])

  assert.equal(getEntitlement(borrower).expiresAt, server.loans.get(codes[0]).expiresAt)
})

for (const serviceName of ['keyValueStore', 'encryptedStore']) {
  test(`a code is not spent while ${serviceName} cannot save`, async (context) => {
    const { server, borrower, borrowSeat } = await createEntitlementRig(context)
    borrower.services[serviceName].setWriteError(new AppError('storage/full', 'scripted failure'))

    await borrowSeat(7)

    assert.deepEqual([getOutcomeCode(borrower, 'redeem'), server.requests.length], ['storage/full', 1])
  })
}

test('neither the install id nor the signed purchase reaches async storage or the Redux store', async (context) => {
  const { server, lender, lendSeat } = await createEntitlementRig(context)
  await lendSeat(7)
  const [{ installId, signedPurchase }] = server.requests
  const plainText = JSON.stringify([...lender.services.keyValueStore.items, lender.getState()])

  assert.deepEqual([[...lender.services.encryptedStore.items.values()], signedPurchase], [
    [installId], FAKE_SIGNED_PURCHASE
  ])
  for (const secret of [installId, signedPurchase.signedTransaction]) assert.equal(plainText.includes(secret), false)
})

test('loans that ended over 30 days ago leave the list', async (context) => {
  const { lender, lendSeat, skipTime } = await createEntitlementRig(context)
  const codes = []
  for (let index = 0; index < 3; index++) {
    codes.unshift(await lendSeat(1))
    await skipTime(20 * DAY_MS)
  }

  assert.deepEqual(getEntitlement(lender).lentCodes.map(({ code }) => code), codes.slice(0, 2))
})
