// The store, the haptic engine and the watch link of one phone. The purchase outlives the app's process.

import { BILLING_MODULE } from '#platform/billing/billing-module.js'
import { FAKE_SIGNED_PURCHASE } from '#test/fakes/fake-billing.js'

export function createPhoneAccessories ({ tier = 'free' }) {
  return {
    install (host) {
      host.registerModule('RNHapticFeedback', { trigger () {} })
      if (host.device.platform === 'ios') host.registerModule('WatchConnectivity', {})
      host.registerAppModule(BILLING_MODULE, {
        getPrice: () => '€49.99',
        getSignedPurchase: () => tier === 'pro' ? FAKE_SIGNED_PURCHASE : null,
        syncPurchases: () => true,
        requestPurchase () {
          tier = 'pro'
          return true
        }
      })
    }
  }
}
