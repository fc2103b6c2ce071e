// Every subscriber runs its selector after every dispatch. Reselect's default also caches each selector's result for
// each state in a WeakMap, which costs more than the input selectors that it skips.

import { createSelectorCreator, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit'

// The inputs are nearly always the previous ones. The WeakMap keeps results stable when one process has several stores.
const memoize = (computeResult, options) => lruMemoize(weakMapMemoize(computeResult, options))

export const createSelector = createSelectorCreator({ memoize, argsMemoize: lruMemoize })

export const hasSameItems = (left, right) =>
  left.length === right.length && left.every((item, index) => item === right[index])

// The last result can be another store's when one process has several, so all empty results share this array.
const EMPTY_LIST = []

/** As `createSelector`, for a list. If its items are unchanged, it returns the previous array. */
export function createListSelector (inputSelectors, computeList) {
  function computeSharedList (...inputs) {
    const items = computeList(...inputs)
    return items.length > 0 ? items : EMPTY_LIST
  }
  return createSelector(inputSelectors, computeSharedList, { memoizeOptions: { resultEqualityCheck: hasSameItems } })
}
