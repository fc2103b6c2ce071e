// The Pro check: a purchase counts only if a configured store key signed it, for this app and product, and the store
// confirms that it has not been refunded since. The settings alone choose the keys, and nothing turns the check off.

import { verifyAppStorePurchase } from './stores/app-store.js'
import { verifyPlayPurchase } from './stores/play.js'

/** Returns `verifyPurchase(signedPurchase)`, which resolves to the store's id of the purchase or throws a refusal. */
export const createPurchaseVerifier = (settings) => (signedPurchase) =>
  (signedPurchase.store === 'play' ? verifyPlayPurchase : verifyAppStorePurchase)(settings, signedPurchase)
