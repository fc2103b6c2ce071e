// The `billing` service. The phone's Pro control is the store's record of the purchase.

import { PRO_PRODUCT_ID } from '#core/services/billing.js'

export const createBilling = ({ controls }) => ({
  getProducts: async () => [{ id: PRO_PRODUCT_ID, title: 'Tallycut Pro', displayPrice: '$49.99' }],
  async purchase () {
    controls.setValue('isPro', true)
    return { status: 'purchased' }
  },
  restore: async () => ({ isRestored: controls.getValue('isPro') }),
  onEntitlementChange: (listener) => controls.watchValue('isPro', (isPro) => listener({ tier: isPro ? 'pro' : 'free' }))
})
