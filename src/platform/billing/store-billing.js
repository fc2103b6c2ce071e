// The `billing` service on the app's own StoreKit 2 and Play Billing module. Whatever a purchase flow returns, only the
// store's current record of the purchase gives Pro.

import { createEmitter } from '#core/foundation/common/emitter.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { PRO_PRODUCT_ID } from '#core/foundation/services/billing.js'

/** @returns {import('#core/foundation/services/billing.js').Billing} */
export function createStoreBilling ({ billingModule, system, logger }) {
  const entitlementChange = createEmitter()
  // Queries run one at a time, so that an older result is never emitted after a newer one.
  const queue = createSerialQueue()

  const queryPurchase = () => queue.enqueueTask(async () => {
    const signedPurchase = await billingModule.getSignedPurchase(PRO_PRODUCT_ID) ?? null
    entitlementChange.emit({ signedPurchase })
    return signedPurchase
  })

  function refreshPurchase () {
    queryPurchase().catch((error) => logger.warn('getSignedPurchase failed, so the entitlement is unchanged', error))
  }

  billingModule.addEventListener('purchasesChanged', refreshPurchase)
  // Google Play sends no event for a refund, or for a payment that completes while the app is not running.
  system.onForegroundChange((isInForeground) => { if (isInForeground) refreshPurchase() })

  return {
    async getProducts () {
      const displayPrice = await billingModule.getPrice(PRO_PRODUCT_ID)
      return displayPrice ? [{ id: PRO_PRODUCT_ID, displayPrice }] : []
    },

    async purchase (productId) {
      if (!await billingModule.requestPurchase(productId)) return { status: 'cancelled' }
      return { status: await queryPurchase() ? 'purchased' : 'pending' }
    },

    async restore () {
      if (!await billingModule.syncPurchases()) return { status: 'cancelled' }
      return { status: await queryPurchase() ? 'restored' : 'not-purchased' }
    },

    onEntitlementChange (listener) {
      refreshPurchase()
      return entitlementChange.subscribe(listener)
    }
  }
}
