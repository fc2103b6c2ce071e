// Wraps a persisted collection, and is the only writer of its records' `isInVault` and `vaultReceipts`. A record that
// is created while the vault is on gets `isInVault`. Other features preserve both fields when they update it.

import {
  BOOLEAN_SCHEMA, defineArray, defineObject, defineVariant, STRING_SCHEMA
} from '#core/foundation/common/schema.js'
import { createPersistedCollection } from '#core/foundation/storage/persisted-collection.js'

import { selectIsVaultEnabled } from './vault-slice.js'

/** Returns an object or variant `schema` with the vault's optional properties. */
const addVaultProperties = (schema) => schema.type === 'variant'
  ? defineVariant(schema.key, schema.options.map(addVaultProperties))
  : defineObject(schema.entries, { isInVault: BOOLEAN_SCHEMA, vaultReceipts: defineArray(STRING_SCHEMA) })

export function createVaultCollection ({ store, clock, recordStore, notices, definition }) {
  const { keyPrefix, selectById, actions } = definition
  const format = { ...definition.format, schema: addVaultProperties(definition.format.schema) }
  const collection =
    createPersistedCollection({ store, clock, recordStore, notices, keyPrefix, format, selectById, actions })

  return {
    ...collection,

    saveEntity (entity) {
      const isAdded = selectIsVaultEnabled(store.getState()) && !selectById(store.getState(), entity.id)
      return collection.saveEntity(isAdded ? { ...entity, isInVault: true } : entity)
    },

    /** Resolves to whether the record is stored. An unknown `id` changes nothing. */
    addToVault (id) {
      const entity = selectById(store.getState(), id)
      if (!entity || entity.isInVault) return collection.flushEntity(id)
      return collection.saveEntity({ ...entity, isInVault: true })
    },

    /** Stores a peer's confirmation (vault-sync.js). */
    addReceipt (id, receipt) {
      const entity = selectById(store.getState(), id)
      if (entity) collection.saveEntity({ ...entity, vaultReceipts: [...entity.vaultReceipts ?? [], receipt] })
    }
  }
}
