// The `billing` service with scripted results.

import { AppError } from '#core/foundation/common/app-error.js'
import { createEmitter } from '#core/foundation/common/emitter.js'
import { PRO_PRODUCT_ID } from '#core/foundation/services/billing.js'

export const FAKE_SIGNED_PURCHASE = { store: 'app-store', signedTransaction: 'fake-signed-transaction' }

export function createFakeBilling ({ tier = 'free' } = {}) {
  const entitlementChange = createEmitter()
  const script = {
    /** While false, every call rejects and the entitlement is unknown. */
    isReachable: true,
    /** `purchased`, `cancelled`, `pending` or `refused`. */
    purchaseResult: 'purchased',
    products: [{ id: PRO_PRODUCT_ID, displayPrice: '€49.99' }]
  }
  const getEntitlement = () => ({ signedPurchase: tier === 'pro' ? FAKE_SIGNED_PURCHASE : null })

  function setTier (nextTier) {
    tier = nextTier
    if (script.isReachable) entitlementChange.emit(getEntitlement())
  }

  const defineCall = (getResult) => async () => {
    if (!script.isReachable) throw new AppError('billing/unavailable', 'script.isReachable is false')
    return getResult()
  }

  return {
    getProducts: defineCall(() => script.products),

    purchase: defineCall(() => {
      if (script.purchaseResult === 'refused') throw new AppError('billing/refused', 'script.purchaseResult is refused')
      if (script.purchaseResult === 'purchased') setTier('pro')
      return { status: script.purchaseResult }
    }),

    restore: defineCall(() => {
      setTier(tier)
      return { status: tier === 'pro' ? 'restored' : 'not-purchased' }
    }),

    onEntitlementChange (listener) {
      if (script.isReachable) listener(getEntitlement())
      return entitlementChange.subscribe(listener)
    },

    // Test controls. `setTier` approves a pending purchase, or refunds one.
    script,
    setTier
  }
}
