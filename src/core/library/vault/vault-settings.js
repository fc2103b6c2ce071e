// Stores the vault's settings. A value that cannot be read never turns the vault off.

import { BOOLEAN_SCHEMA, defineNullable, defineObject, PUBLIC_KEY_SCHEMA } from '#core/foundation/common/schema.js'
import { createRecordStore } from '#core/foundation/storage/record-store.js'

import { DEFAULT_VAULT_SETTINGS, selectVault, selectVaultSettings, vaultSlice } from './vault-slice.js'

const SETTINGS_KEY = 'vault-settings'
const SETTINGS_FORMAT = {
  version: 1,
  schema: defineObject({ isEnabled: BOOLEAN_SCHEMA, publicKey: defineNullable(PUBLIC_KEY_SCHEMA) })
}
// Without a public key, captures stay locked and out of the photo library until an unlock provides one.
const FALLBACK_SETTINGS = { isEnabled: true, publicKey: null }
const UNREADABLE_PROBLEM = { code: 'vault/settings-unreadable', params: {} }

export function createVaultSettings ({ store, clock, keyValueStore, logger, notices }) {
  const updateVault = (changes) => store.dispatch(vaultSlice.actions.updateVault(changes))
  const isUnreadable = () => selectVault(store.getState()).settingsProblem !== null

  // Its own record store, so that the user gets the vault's advice in place of the general notice.
  const recordStore = createRecordStore({
    keyValueStore,
    clock,
    onUnreadableRecord (error) {
      logger.warn('the vault uses its fallback settings', error)
      if (!isUnreadable()) notices.showNotice(UNREADABLE_PROBLEM.code)
      updateVault({ settingsProblem: UNREADABLE_PROBLEM })
    }
  })
  const readSettings = async () =>
    await recordStore.loadRecord(SETTINGS_KEY, SETTINGS_FORMAT, FALLBACK_SETTINGS) ?? DEFAULT_VAULT_SETTINGS

  /** The record is written first, so the vault never shows as on when a restart would turn it off. */
  async function saveSettings (changes) {
    const settings = { ...selectVaultSettings(store.getState()), ...changes }
    await recordStore.saveRecord(SETTINGS_KEY, SETTINGS_FORMAT, settings)
    updateVault({ settings, settingsProblem: null })
  }

  return {
    saveSettings,
    async loadSettings () { updateVault({ settings: await readSettings() }) },

    /** Reads an unreadable record again, because the failure may have passed, and otherwise stores the fallback. */
    async repairSettings () { if (isUnreadable()) await saveSettings(await readSettings()) }
  }
}
