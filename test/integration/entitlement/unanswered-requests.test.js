// Purchases and loan calls whose result is not known yet.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectIsPurchasePending } from '#core/device/entitlement/entitlement-slice.js'
import { DAY_MS, isLoanCancelled } from '#core/device/entitlement/loan-rules.js'
import { getCodeText } from '#views/texts/code-texts.js'

import { createEntitlementRig, getEntitlement, getOutcomeCode } from './entitlement-rig.js'

for (const [cause, endPending] of [
  ['its approval', ({ borrower }) => borrower.services.billing.setTier('pro')],
  ['three days have passed', ({ skipTime }) => skipTime(3 * DAY_MS)]
]) {
  test(`a pending purchase outlasts its page and a restart, until ${cause}`, async (context) => {
    const rig = await createEntitlementRig(context)
    const { borrower: device } = rig
    device.services.billing.script.purchaseResult = 'pending'
    await device.controllers.entitlement.purchasePro()
    device.controllers.entitlement.clearOutcome('purchase')
    await device.restartApp()
    assert.equal(device.select(selectIsPurchasePending), true)

    await endPending(rig)
    assert.equal(device.select(selectIsPurchasePending), false)
  })
}

test('a redeem whose answer was lost does not claim that nothing has changed', async (context) => {
  const { server, borrower, lendSeat } = await createEntitlementRig(context)
  const code = await lendSeat(7)
  server.network.isResponseLost = true
  await borrower.controllers.entitlement.redeemSeat(code)

  assert.notEqual(server.loans.get(code).redeemedBy, null)
  assert.match(getCodeText({ code: getOutcomeCode(borrower, 'redeem') }).message, /^No answer came.*try again/)
})

test('a code is listed as cancelled only once the server has answered', async (context) => {
  const { server, lender, lendSeat } = await createEntitlementRig(context)
  const code = await lendSeat(7)
  const getResult = () =>
    [getOutcomeCode(lender, `cancel ${code}`), isLoanCancelled(getEntitlement(lender).lentCodes[0])]
  server.network.isRequestLost = true
  await lender.controllers.entitlement.cancelLoan(code)
  assert.deepEqual(getResult(), ['seat-loan/unreachable', false])

  server.network.isRequestLost = false
  await lender.controllers.entitlement.cancelLoan(code)
  await lender.restartApp()
  assert.deepEqual(getResult(), [undefined, true])
})
