// The vault's settings and lock state. No secret key is ever in the store.

import { createSlice } from '@reduxjs/toolkit'

/** `isEnabled` applies to new captures only. `publicKey` is hexadecimal, and null until the first unlock. */
export const DEFAULT_VAULT_SETTINGS = { isEnabled: false, publicKey: null }

export const vaultSlice = createSlice({
  name: 'vault',
  initialState: {
    settings: DEFAULT_VAULT_SETTINGS,
    /** Set while `settings` holds fallback values. */
    settingsProblem: null,
    isUnlocked: false,
    isAuthenticating: false,
    /** The paths that are known to have a whole encrypted copy. */
    encryptedPaths: [],
    /** Why the last encryption failed. */
    problem: null
  },
  reducers: { updateVault: (vault, { payload }) => ({ ...vault, ...payload }) }
})

export const selectVault = (state) => state.vault
export const selectVaultSettings = (state) => state.vault.settings
export const selectIsVaultEnabled = (state) => state.vault.settings.isEnabled
export const selectIsVaultUnlocked = (state) => state.vault.isUnlocked
