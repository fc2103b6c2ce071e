// Comparison and serialization of JSON values.

/** Objects are equal only if their keys are also in the same order. */
export const isSameJson = (left, right) => JSON.stringify(left) === JSON.stringify(right)

const sortKeys = (_, value) => typeof value === 'object' && value !== null && !Array.isArray(value)
  ? Object.fromEntries(Object.keys(value).sort().map((key) => [key, value[key]]))
  : value

/** Gives the same text whatever the order of an object's keys. */
export const stringifyCanonically = (value) => JSON.stringify(value, sortKeys)
