/** Returns consecutive slices of `items`, each of `batchLength` items but the last. */
export const splitIntoBatches = (items, batchLength) => Array.from(
  { length: Math.ceil(items.length / batchLength) },
  (_, index) => items.slice(index * batchLength, (index + 1) * batchLength)
)
