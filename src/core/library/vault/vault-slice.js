// The vault's settings and lock state. No secret key is ever in the store.

import { createSlice } from '@reduxjs/toolkit'

export const vaultSlice = createSlice({
  name: 'vault',
  initialState: {
    /** `isEnabled` applies to new captures only. `publicKey` is hexadecimal, and null until the first unlock. */
    settings: { isEnabled: false, publicKey: null },
    isUnlocked: false,
    isAuthenticating: false,
    /** The paths that are known to have a whole encrypted copy. */
    encryptedPaths: [],
    /** Why the last encryption failed. */
    problem: null
  },
  reducers: {
    updateVault: (vault, { payload }) => ({ ...vault, ...payload }),
    updateSettings: (vault, { payload }) => ({ ...vault, settings: { ...vault.settings, ...payload } })
  }
})

export const selectVault = (state) => state.vault
export const selectVaultSettings = (state) => state.vault.settings
export const selectIsVaultEnabled = (state) => state.vault.settings.isEnabled
export const selectIsVaultUnlocked = (state) => state.vault.isUnlocked

/** The field that puts a new Recording or Take into the vault, if the vault is on. */
export const selectVaultFields = (state) => selectIsVaultEnabled(state) ? { isInVault: true } : {}
