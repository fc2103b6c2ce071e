import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectEntitlementCache, selectProduct, selectTier } from '#core/device/entitlement/entitlement-slice.js'

import { createEntitlementRig, getOutcomeCode } from './entitlement-rig.js'

for (const [result, expectedTier] of [
  ['purchased', 'pro'], ['cancelled', 'free'], ['pending', 'free'], ['refused', 'free']
]) {
  test(`a ${result} purchase is reported, and leaves the ${expectedTier} tier`, async (context) => {
    const { borrower: device } = await createEntitlementRig(context)
    device.services.billing.script.purchaseResult = result

    await device.controllers.entitlement.purchasePro()

    assert.deepEqual([getOutcomeCode(device, 'purchase'), device.select(selectTier)], [
      `billing/${result}`, expectedTier
    ])
  })
}

test('an approval ends the pending state, and a refund ends Pro', async (context) => {
  const { borrower: device } = await createEntitlementRig(context)
  device.services.billing.script.purchaseResult = 'pending'
  await device.controllers.entitlement.purchasePro()

  device.services.billing.setTier('pro')
  assert.deepEqual([getOutcomeCode(device, 'purchase'), device.select(selectTier)], [undefined, 'pro'])
  device.services.billing.setTier('free')
  await device.controllers.entitlement.lendSeat(7)

  assert.deepEqual(
    [device.select(selectEntitlementCache).purchaseState, device.select(selectTier)], ['revoked', 'free']
  )
  assert.equal(getOutcomeCode(device, 'lend'), 'seat-loan/purchase-required')
})

test('a refund falls back to a borrowed seat that is still running', async (context) => {
  const { borrower, borrowSeat } = await createEntitlementRig(context)
  await borrowSeat(7)
  await borrower.controllers.entitlement.purchasePro()
  borrower.services.billing.setTier('free')

  assert.equal(borrower.select(selectTier), 'lent')
})

test('Pro comes from the cache while the store is unreachable', async (context) => {
  const { lender: device } = await createEntitlementRig(context)
  device.services.billing.script.isReachable = false
  await device.restartApp()

  assert.equal(device.controllers.membership.enterRole('lead'), true)
})

test('a restore reports no purchase, an unreachable store, and success', async (context) => {
  const { borrower: device } = await createEntitlementRig(context)
  const { billing } = device.services
  async function restorePurchase () {
    await device.controllers.entitlement.restorePurchase()
    return [getOutcomeCode(device, 'restore'), device.select(selectTier)]
  }

  assert.deepEqual(await restorePurchase(), ['billing/not-purchased', 'free'])
  billing.script.isReachable = false
  billing.setTier('pro')
  assert.deepEqual(await restorePurchase(), ['billing/unavailable', 'free'])
  billing.script.isReachable = true
  assert.deepEqual(await restorePurchase(), ['billing/restored', 'pro'])
})

test("the price is the store's, and a missing product or a store that never answers is reported", async (context) => {
  const { time, borrower: device } = await createEntitlementRig(context)
  const { billing } = device.services
  await device.controllers.entitlement.loadProduct()
  assert.deepEqual(device.select(selectProduct), billing.script.products[0])

  billing.script.products = []
  await device.controllers.entitlement.loadProduct()
  assert.equal(getOutcomeCode(device, 'product'), 'billing/not-for-sale')

  billing.getProducts = () => new Promise(() => {})
  await time.advanceUntilSettled(device.controllers.entitlement.loadProduct())
  assert.equal(getOutcomeCode(device, 'product'), 'billing/unavailable')
})
