// The `billing` service with a scripted tier.

import { createEmitter } from '#core/common/emitter.js'

export function createFakeBilling ({ tier = 'free' } = {}) {
  const entitlementChange = createEmitter()

  return {
    onEntitlementChange (listener) {
      listener({ tier })
      return entitlementChange.subscribe(listener)
    },

    // Test controls.
    setTier (nextTier) {
      tier = nextTier
      entitlementChange.emit({ tier })
    }
  }
}
