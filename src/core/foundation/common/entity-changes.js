// Helpers for slices with many entities, so that work follows the entities that changed.

import { createSelector } from './selectors.js'
import { subscribeToSelector } from './store-subscription.js'

/**
 * Calls `listener(entity, previousEntity)` for each entity that changes. `previousEntity` is undefined for an added
 * entity, and `entity` for a removed one. Returns the unsubscribe function.
 */
export const subscribeToEntities = (store, selectEntities, listener) =>
  subscribeToSelector(store, selectEntities, (entities, previousEntities) => {
    for (const id in entities) if (entities[id] !== previousEntities[id]) listener(entities[id], previousEntities[id])
    for (const id in previousEntities) if (!entities[id]) listener(undefined, previousEntities[id])
  })

/** Sorts only when an entity is added or removed, so `compareEntities` must read fields that never change. */
export function createSortedSelector (selectSlice, compareEntities) {
  const sortedIdsByIds = new WeakMap()
  const inputSelectors = [(state) => selectSlice(state).ids, (state) => selectSlice(state).entities]
  return createSelector(inputSelectors, (ids, entities) => {
    if (!sortedIdsByIds.has(ids)) {
      sortedIdsByIds.set(ids, [...ids].sort((left, right) => compareEntities(entities[left], entities[right])))
    }
    return sortedIdsByIds.get(ids).map((id) => entities[id])
  })
}
