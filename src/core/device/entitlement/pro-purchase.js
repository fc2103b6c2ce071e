// Buys and restores Pro, and follows what the store reports. Only the store's report changes the tier.

import { AppError } from '#core/foundation/common/app-error.js'
import { PRO_PRODUCT_ID } from '#core/foundation/services/billing.js'
import { getIsoDate } from '#core/foundation/services/clock.js'

import { entitlementSlice } from './entitlement-slice.js'
import { DAY_MS } from './loan-rules.js'

// The age at which a pending purchase is cleared, because `billing` reports an approval but not a decline.
const PENDING_TIMEOUT_MS = 3 * DAY_MS

export function createProPurchase ({ store, billing, clock, cache, requests }) {
  let signedPurchase = null

  const clearOutcomes = () => ['purchase', 'restore'].forEach(requests.clearOutcome)

  function handleEntitlementChange (entitlement) {
    signedPurchase = entitlement.signedPurchase
    if (Boolean(signedPurchase) === (cache.getValue().purchaseState === 'purchased')) return
    clearOutcomes()
    cache.updateState({ purchaseState: signedPurchase ? 'purchased' : 'revoked', purchasePendingSince: null })
  }

  // No timeout applies while the user is in the store's own sheet.
  const runStoreFlow = (name, startFlow) => requests.runRequest({ name }, async () => {
    clearOutcomes()
    const { status } = await startFlow()
    if (status === 'pending' && !signedPurchase) await cache.updateState({ purchasePendingSince: getIsoDate(clock) })
    return { code: `billing/${status}` }
  })

  return {
    subscribePurchase: () => billing.onEntitlementChange(handleEntitlementChange),
    getSignedPurchase: () => signedPurchase,
    purchasePro: () => runStoreFlow('purchase', () => billing.purchase(PRO_PRODUCT_ID)),
    restorePurchase: () => runStoreFlow('restore', () => billing.restore()),

    expirePendingPurchase () {
      const { purchasePendingSince } = cache.getValue()
      if (!purchasePendingSince || clock.getWallTimeMs() - Date.parse(purchasePendingSince) < PENDING_TIMEOUT_MS) return
      cache.updateState({ purchasePendingSince: null })
    },

    loadProduct: () => requests.runRequest({ name: 'product', timeoutCode: 'billing/unavailable' }, async () => {
      const product = (await billing.getProducts()).find(({ id }) => id === PRO_PRODUCT_ID)
      if (!product) throw new AppError('billing/not-for-sale', `the store does not list product ${PRO_PRODUCT_ID}`)
      store.dispatch(entitlementSlice.actions.setProduct(product))
    })
  }
}
