// Every subscriber runs its selector after every dispatch. Reselect's default also caches each selector's result for
// each state in a WeakMap, which costs more than the input selectors that it skips.

import { createSelectorCreator, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit'

// The inputs are nearly always the previous ones. The WeakMap keeps results stable when one process has several stores.
const memoize = (computeResult, options) => lruMemoize(weakMapMemoize(computeResult, options))

export const createSelector = createSelectorCreator({ memoize, argsMemoize: lruMemoize })

const EMPTY_LIST = []

/** As `items.filter`, but every empty result is the same array, so it notifies no subscriber. */
export function filterItems (items, predicate) {
  const matches = items.filter(predicate)
  return matches.length > 0 ? matches : EMPTY_LIST
}
