// Helpers for slices with many entities, so that work follows the entities that changed.

import { lruMemoize } from '@reduxjs/toolkit'

import { createSelector } from './selectors.js'
import { subscribeToSelector } from './store-subscription.js'

// All subscribers of one slice share a comparison. The cache has room for each slice that one dispatch can change.
const listChangedIds = lruMemoize((entities, previousEntities) => [
  ...Object.keys(entities).filter((id) => entities[id] !== previousEntities[id]),
  ...Object.keys(previousEntities).filter((id) => !entities[id])
], { maxSize: 4 })

/**
 * Calls `listener(entity, previousEntity)` for each entity that changes. `previousEntity` is undefined for an added
 * entity, and `entity` for a removed one. Returns the unsubscribe function.
 */
export const subscribeToEntities = (store, selectEntities, listener) =>
  subscribeToSelector(store, selectEntities, (entities, previousEntities) => {
    for (const id of listChangedIds(entities, previousEntities)) listener(entities[id], previousEntities[id])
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

/**
 * Returns `selectEntitiesByKey(state, key)`, which lists the entities for which `listKeys(entity)` has `key`. Its index
 * is updated from the entities that changed since the previous call.
 */
export function createIndexSelector (selectEntities, listKeys) {
  const idsByKey = new Map()
  let indexedEntities = {}

  function updateIndex (entities) {
    for (const id of listChangedIds(entities, indexedEntities)) {
      for (const key of indexedEntities[id] ? listKeys(indexedEntities[id]) : []) {
        const remainingIds = idsByKey.get(key)?.filter((otherId) => otherId !== id)
        if (remainingIds?.length > 0) idsByKey.set(key, remainingIds)
        else idsByKey.delete(key)
      }
      for (const key of new Set(entities[id] && listKeys(entities[id]))) {
        idsByKey.set(key, [...idsByKey.get(key) ?? [], id])
      }
    }
    indexedEntities = entities
  }

  return (state, key) => {
    const entities = selectEntities(state)
    if (entities !== indexedEntities) updateIndex(entities)
    return idsByKey.get(key)?.map((id) => entities[id]) ?? []
  }
}
