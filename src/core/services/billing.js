/**
 * The `billing` service: the app store's own billing. Pro is a one-time purchase.
 * Errors: `billing/unavailable` (the store cannot be reached), `billing/refused` (the store declined the payment).
 *
 * @typedef {object} Billing
 * @property {() => Promise<{ id: string, title: string, displayPrice: string }[]>} getProducts
 * @property {(productId: string) => Promise<{ status: 'purchased' | 'cancelled' | 'pending' }>} purchase
 * @property {() => Promise<{ isRestored: boolean }>} restore
 * @property {(listener: (entitlement: { tier: 'free' | 'pro' }) => void) => () => void} onEntitlementChange Also calls
 *   `listener` once the store's current answer is known, and not at all while it is unknown.
 */

export const PRO_PRODUCT_ID = 'app.tallycut.pro'
