// Publishes what the vault means for other features, as the storage policy that they plan from.

import { createSelector } from '@reduxjs/toolkit'

import { isSameJson } from '#core/foundation/common/json.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectStoragePolicy, storagePolicySlice } from '#core/foundation/storage/storage-policy-slice.js'
import { getTakeDirectory } from '#core/library/takes/take.js'
import { selectRole } from '#core/peers/membership/membership-slice.js'

import { selectLockedPaths, selectVaultTakes } from './vault-items.js'
import { selectIsVaultEnabled } from './vault-slice.js'

export const LOCKED_READ_BLOCKER = 'vaultLocked'

const selectVaultPolicy = createSelector(
  [selectIsVaultEnabled, selectLockedPaths, selectVaultTakes, selectRole],
  (isEnabled, lockedPaths, vaultTakes, role) => ({
    // The encrypted copy needs as much space again.
    spaceFactor: isEnabled ? 2 : 1,
    readBlockers: Object.fromEntries([...lockedPaths].map((path) => [path, LOCKED_READ_BLOCKER])),
    // An unfinished download is plaintext, so that of a vault take does not outlive the shoot.
    closedDirectories: role === null ? vaultTakes.map(({ id }) => getTakeDirectory(id)) : []
  })
)

/** Publishes the policy now and after each change. Returns the unsubscribe function. */
export function subscribeStoragePolicy (store) {
  function publishPolicy (policy) {
    const isChanged = !isSameJson(policy, selectStoragePolicy(store.getState()))
    if (isChanged) store.dispatch(storagePolicySlice.actions.setPolicy(policy))
  }

  publishPolicy(selectVaultPolicy(store.getState()))
  return subscribeToSelector(store, selectVaultPolicy, publishPolicy)
}
