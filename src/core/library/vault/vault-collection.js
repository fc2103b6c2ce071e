// Wraps a persisted collection, and is the only writer of its records' `isInVault`. A record that is created while the
// vault is on gets the field. Its feature keeps it as it keeps any field that it does not change.

import { BOOLEAN_SCHEMA, defineObject, defineVariant } from '#core/foundation/common/schema.js'
import { createPersistedCollection } from '#core/foundation/storage/persisted-collection.js'

import { selectIsVaultEnabled } from './vault-slice.js'

/** Returns an object or variant `schema` with the optional property `isInVault`. */
export const addVaultProperty = (schema) => schema.type === 'variant'
  ? defineVariant(schema.key, schema.options.map(addVaultProperty))
  : defineObject(schema.entries, { isInVault: BOOLEAN_SCHEMA })

export function createVaultCollection ({ store, clock, recordStore, notices, definition }) {
  const { keyPrefix, selectById, actions } = definition
  const format = { ...definition.format, schema: addVaultProperty(definition.format.schema) }
  const collection =
    createPersistedCollection({ store, clock, recordStore, notices, keyPrefix, format, selectById, actions })

  return {
    ...collection,

    saveEntity (entity) {
      const isAdded = selectIsVaultEnabled(store.getState()) && !selectById(store.getState(), entity.id)
      return collection.saveEntity(isAdded ? { ...entity, isInVault: true } : entity)
    },

    /** An unknown `id` changes nothing. */
    addToVault (id) {
      const entity = selectById(store.getState(), id)
      if (entity && !entity.isInVault) collection.saveEntity({ ...entity, isInVault: true })
    }
  }
}
