/**
 * A purchase as the store signed it. Whoever holds it can lend seats, so the app keeps it in memory only.
 *
 * @typedef {{ store: 'app-store', signedTransaction: string }
 *   | { store: 'play', purchaseData: string, signature: string }} SignedPurchase
 */

/**
 * The `billing` service: the app store's own billing. Pro is a one-time purchase.
 * Errors: `billing/unavailable` (the store cannot be reached), `billing/refused` (the store declined the payment).
 *
 * @typedef {object} Billing
 * @property {() => Promise<{ id: string, displayPrice: string }[]>} getProducts Empty where Pro is not for sale.
 * @property {(productId: string) => Promise<{ status: 'purchased' | 'cancelled' | 'pending' }>} purchase A pending
 *   purchase completes through `onEntitlementChange`.
 * @property {() => Promise<{ status: 'restored' | 'cancelled' | 'not-purchased' }>} restore May ask the user to sign in
 *   to the store.
 * @property {(listener: (entitlement: { signedPurchase: SignedPurchase | null }) => void) => () => void}
 *   onEntitlementChange `signedPurchase` is null without Pro, also after a refund. Calls `listener` once the store's
 *   current answer is known, and not at all while it is unknown. The same answer may be repeated.
 */

export const APPLICATION_ID = 'app.tallycut'
export const PRO_PRODUCT_ID = 'app.tallycut.pro'
