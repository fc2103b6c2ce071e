// Stands in for the native billing module, under the app's real adapter. The phone's Pro control is the store's record
// of the purchase: turning it on approves a pending one, and turning it off is a refund.

import { AppError } from '#core/foundation/common/app-error.js'

import { signPurchase } from './purchase-signer.js'
import { showStoreSheet } from './store-sheet.js'

const DISPLAY_PRICE = '$49.99'
const PURCHASE_ID_KEY = 'store/purchaseId'

async function loadPurchaseId (database) {
  const purchaseId = await database.get('secrets', PURCHASE_ID_KEY) ?? crypto.randomUUID()
  await database.put('secrets', purchaseId, PURCHASE_ID_KEY)
  return purchaseId
}

export async function createDevStore ({ controls, database }) {
  const purchaseId = await loadPurchaseId(database)
  const signedPurchase = await signPurchase({ store: controls.getValue('store'), purchaseId })

  function assertOnline () {
    if (controls.getValue('isOffline')) throw new AppError('billing/unavailable', 'control isOffline is true')
  }

  return {
    addEventListener: (eventName, listener) => controls.onChange('isPro', listener),
    getSignedPurchase: async () => controls.getValue('isPro') ? signedPurchase : null,

    async getPrice () {
      assertOnline()
      return DISPLAY_PRICE
    },

    async syncPurchases () {
      assertOnline()
      return true
    },

    async requestPurchase () {
      assertOnline()
      const answer = await showStoreSheet({ displayPrice: DISPLAY_PRICE })
      if (answer === 'refuse') throw new AppError('billing/refused', 'the payment was declined in the store sheet')
      if (answer === 'buy') controls.setValue('isPro', true)
      return answer !== 'cancel'
    }
  }
}
