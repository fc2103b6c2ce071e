import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setImmediate as flushMicrotasks } from 'node:timers/promises'

import { AppError } from '#core/foundation/common/app-error.js'
import { PRO_PRODUCT_ID } from '#core/foundation/services/billing.js'
import { createStoreBilling } from '#platform/billing/store-billing.js'
import { FAKE_SIGNED_PURCHASE } from '#test/fakes/fake-billing.js'
import { createFakeLogger, createFakeSystem } from '#test/fakes/fake-system.js'

function createAdapter (methods) {
  const listeners = {}
  const system = createFakeSystem()
  // As on iOS, an absent value resolves to undefined.
  const billingModule = {
    addEventListener (eventName, listener) { listeners[eventName] = listener },
    getSignedPurchase: async () => undefined,
    ...methods
  }
  return {
    billingModule, listeners, system, billing: createStoreBilling({ billingModule, system, logger: createFakeLogger() })
  }
}

const FLOWS = [
  { isCompleted: true, signedPurchase: FAKE_SIGNED_PURCHASE, expected: ['purchased', 'restored'] },
  { isCompleted: true, signedPurchase: undefined, expected: ['pending', 'not-purchased'] },
  { isCompleted: false, signedPurchase: undefined, expected: ['cancelled', 'cancelled'] }
]

for (const { isCompleted, signedPurchase, expected } of FLOWS) {
  test(`a purchase is ${expected[0]} and a restore is ${expected[1]}, by the store's record`, async () => {
    const { billing } = createAdapter({
      requestPurchase: async () => isCompleted,
      syncPurchases: async () => isCompleted,
      getSignedPurchase: async () => signedPurchase
    })

    assert.deepEqual(
      [await billing.purchase(PRO_PRODUCT_ID), await billing.restore()], expected.map((status) => ({ status }))
    )
  })
}

test('a product is listed only if it has a price', async () => {
  const getProducts = (displayPrice) => createAdapter({ getPrice: async () => displayPrice }).billing.getProducts()

  assert.deepEqual(await getProducts('¥7,000'), [{ id: PRO_PRODUCT_ID, displayPrice: '¥7,000' }])
  assert.deepEqual(await getProducts(undefined), [])
})

test('the entitlement is reported at first, on an event and in the foreground, but not after a failure', async () => {
  const { billing, billingModule, listeners, system } = createAdapter()
  const reports = []
  billing.onEntitlementChange(({ signedPurchase }) => reports.push(signedPurchase))
  const steps = [
    [async () => FAKE_SIGNED_PURCHASE, listeners.purchasesChanged],
    [() => Promise.reject(new AppError('billing/unavailable', 'scripted failure')), listeners.purchasesChanged],
    [async () => null, () => system.setForeground(true)]
  ]

  for (const [getSignedPurchase, triggerRefresh] of steps) {
    await flushMicrotasks()
    billingModule.getSignedPurchase = getSignedPurchase
    triggerRefresh()
  }
  await flushMicrotasks()

  assert.deepEqual(reports, [null, FAKE_SIGNED_PURCHASE, null])
})
