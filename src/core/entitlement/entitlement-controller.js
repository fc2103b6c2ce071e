// Follows the tier that `Billing` reports. The last answer is cached, so shooting never waits for the store.

import { createDisposer } from '#core/common/disposer.js'
import { defineObject } from '#core/common/schema.js'
import { createPersistedState } from '#core/storage/persisted-state.js'

import { entitlementSlice } from './entitlement-slice.js'

export function createEntitlementController ({ store, services: { billing }, recordStore, notices }) {
  const disposer = createDisposer()
  const { loadState, updateState } = createPersistedState({
    store,
    recordStore,
    notices,
    key: 'entitlement',
    format: { version: 1, schema: defineObject({ tier: { enum: ['free', 'pro'] } }) },
    selectValue: (state) => state.entitlement,
    createUpdateAction: entitlementSlice.actions.updateEntitlement
  })

  return {
    async initialize () {
      await loadState()
      disposer.add(billing.onEntitlementChange(({ tier }) => updateState({ tier })))
    },
    dispose: disposer.dispose
  }
}
