// Buys and restores Pro, and follows what the store reports. Only the store's report changes the tier.

import { AppError } from '#core/foundation/common/app-error.js'
import { PRO_PRODUCT_ID } from '#core/foundation/services/billing.js'

import { entitlementSlice } from './entitlement-slice.js'

export function createProPurchase ({ store, billing, cache, requests }) {
  let signedPurchase = null

  const clearOutcomes = () => ['purchase', 'restore'].forEach(requests.clearOutcome)

  function handleEntitlementChange (entitlement) {
    signedPurchase = entitlement.signedPurchase
    if (Boolean(signedPurchase) === (cache.getValue().purchaseState === 'purchased')) return
    clearOutcomes()
    cache.updateState({ purchaseState: signedPurchase ? 'purchased' : 'revoked' })
  }

  // No timeout applies while the user is in the store's own sheet.
  const runStoreFlow = (name, startFlow) => requests.runRequest({ name }, async () => {
    clearOutcomes()
    const { status } = await startFlow()
    return { code: `billing/${status}` }
  })

  return {
    subscribePurchase: () => billing.onEntitlementChange(handleEntitlementChange),
    getSignedPurchase: () => signedPurchase,
    purchasePro: () => runStoreFlow('purchase', () => billing.purchase(PRO_PRODUCT_ID)),
    restorePurchase: () => runStoreFlow('restore', () => billing.restore()),

    loadProduct: () => requests.runRequest({ name: 'product', timeoutCode: 'billing/unavailable' }, async () => {
      const product = (await billing.getProducts()).find(({ id }) => id === PRO_PRODUCT_ID)
      if (!product) throw new AppError('billing/not-for-sale', `the store does not list product ${PRO_PRODUCT_ID}`)
      store.dispatch(entitlementSlice.actions.setProduct(product))
    })
  }
}
