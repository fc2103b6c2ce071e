// Binary search in arrays of objects that are sorted by one numeric property.

/** Returns the index of the last item whose `key` is at most `value`, or -1. */
export function findFloorIndex (items, key, value) {
  let low = 0
  let high = items.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (items[middle][key] <= value) low = middle + 1
    else high = middle
  }
  return low - 1
}

/** Returns the items from the last one that starts at or before `first` to the last one that does so for `last`. */
export function sliceByRange (items, key, first, last) {
  return items.slice(Math.max(0, findFloorIndex(items, key, first)), findFloorIndex(items, key, last) + 1)
}
