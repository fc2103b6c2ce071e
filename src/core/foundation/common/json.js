// Comparison of JSON values.

/** Objects are equal only if their keys are also in the same order. */
export const isSameJson = (left, right) => JSON.stringify(left) === JSON.stringify(right)
