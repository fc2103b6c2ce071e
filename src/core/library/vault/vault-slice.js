// The vault's settings and lock state. No secret key is ever in the store.

import { createSlice } from '@reduxjs/toolkit'

/** `isEnabled` applies to new captures only. `publicKey` is hexadecimal, and null until the first unlock. */
export const DEFAULT_VAULT_SETTINGS = { isEnabled: false, publicKey: null }

/**
 * `isEnabled`: the vault is on at the host or at a camera. `takeId`: the rolling take, if it is in the vault.
 * `unprotectedDevices`: `{ slot, name, reason }` for each phone that has a `blocker`. A Deck's `slot` is null.
 */
export const PLAIN_SHOOT = { isEnabled: false, takeId: null, unprotectedDevices: [] }

export const vaultSlice = createSlice({
  name: 'vault',
  initialState: {
    settings: DEFAULT_VAULT_SETTINGS,
    /** Set while `settings` holds fallback values. */
    settingsProblem: null,
    isUnlocked: false,
    isAuthenticating: false,
    /** `none`, `unconfirmed`, or `confirmed` once the user has typed the newest recovery code. */
    recoveryStatus: 'none',
    isRecoveryCodeShown: false,
    /** The number of items that are in a file picker or share sheet. */
    deliveryCount: 0,
    shoot: PLAIN_SHOOT,
    /** Why this phone cannot protect a vault take: `noScreenLock`, `noKey` or null. */
    blocker: null,
    /** By device id, the last `status` of `vault/sync`. */
    peers: {},
    /** By take id (vault-receipts.js). */
    deletedTakes: {},
    /** The encrypted paths whose file key is in memory for their transfer. */
    retainedPaths: [],
    /** The paths that are known to have a whole encrypted copy. */
    encryptedPaths: [],
    /** The paths on a drive that has not been plugged in since the launch. Whether they are encrypted is unknown. */
    unlocatedPaths: [],
    /** Why the last encryption failed. */
    problem: null
  },
  reducers: {
    updateVault: (vault, { payload }) => ({ ...vault, ...payload }),
    setDeletedTakes (vault, { payload }) { for (const take of payload) vault.deletedTakes[take.id] = take }
  }
})

export const selectVault = (state) => state.vault
export const selectVaultSettings = (state) => state.vault.settings
export const selectIsVaultEnabled = (state) => state.vault.settings.isEnabled
export const selectIsNextTakeInVault = (state) => selectIsVaultEnabled(state) || state.vault.shoot.isEnabled
export const selectIsVaultShoot = (state) => selectIsNextTakeInVault(state) || state.vault.shoot.takeId !== null
export const selectIsVaultUnlocked = (state) => state.vault.isUnlocked

/** `records` are Takes or Recordings. */
export const selectNeedsVaultUnlock = (state, records) =>
  !selectIsVaultUnlocked(state) && records.some(({ isInVault }) => isInVault)
