import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'

import { selectClockEvidence } from './clock-evidence-slice.js'

/**
 * Calls `listener(entity, evidence)` once for each version of an entity and of the evidence, starting with the current
 * ones. Returns the unsubscribe function.
 */
export function subscribeToPlacementInputs (store, selectEntities, listener) {
  const disposer = createDisposer()
  const evidenceByEntity = new WeakMap()

  function checkEntities () {
    const evidence = selectClockEvidence(store.getState())
    for (const entity of selectEntities(store.getState())) {
      if (evidenceByEntity.get(entity) === evidence) continue
      evidenceByEntity.set(entity, evidence)
      listener(entity, evidence)
    }
  }

  for (const selector of [selectClockEvidence, selectEntities]) {
    disposer.add(subscribeToSelector(store, selector, checkEntities))
  }
  store.batchUpdates(checkEntities)
  return disposer.dispose
}
