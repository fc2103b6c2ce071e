// Validates a record that is about to be saved. The store freezes its state deeply, so a frozen list or item that was
// valid once is not checked again: saving one edit of a long take checks only that edit.

import { findSchemaViolation } from '#core/foundation/common/schema.js'

// By item schema, a WeakSet of the lists and the items that are known to be valid.
const validValuesBySchema = new WeakMap()

/** Returns `{ name, items, validValues }` for each property of `data` that is a list with no limit on its length. */
function listArrayProperties ({ entries = {} }, data) {
  return Object.entries(entries)
    .filter(([name, { type, pipe }]) => type === 'array' && !pipe && Array.isArray(data?.[name]))
    .map(([name, { item }]) => {
      if (!validValuesBySchema.has(item)) validValuesBySchema.set(item, new WeakSet())
      return { name, items: data[name], validValues: validValuesBySchema.get(item) }
    })
}

/** Gives the same result as `findSchemaViolation`. */
export function findRecordViolation (schema, data) {
  const properties = listArrayProperties(schema, data)
  if (properties.length === 0) return findSchemaViolation(schema, data)

  const uncheckedData = { ...data }
  for (const { name, items, validValues } of properties) {
    uncheckedData[name] = validValues.has(items) ? [] : [...items].filter((item) => !validValues.has(item))
  }
  // The description must give the item's index in the whole list.
  if (findSchemaViolation(schema, uncheckedData)) return findSchemaViolation(schema, data)

  for (const { name, items, validValues } of properties) {
    for (const value of [items, ...uncheckedData[name]]) {
      if (value instanceof Object && Object.isFrozen(value)) validValues.add(value)
    }
  }
  return null
}
