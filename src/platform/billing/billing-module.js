// `getPrice` resolves to the localised price, or nothing if the product is not for sale.
// `requestPurchase` and `syncPurchases` resolve to false if the user cancelled.
// `getSignedPurchase` resolves to the SignedPurchase, or nothing if it is absent, pending or refunded.
export const BILLING_MODULE = {
  name: 'TallycutBilling',
  platforms: ['ios', 'android'],
  methods: {
    getPrice: ['productId'],
    requestPurchase: ['productId'],
    syncPurchases: [],
    getSignedPurchase: ['productId']
  },
  events: ['purchasesChanged']
}
