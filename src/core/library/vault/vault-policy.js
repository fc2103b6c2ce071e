// Publishes what the vault means for other features, as the storage policy that they plan from.

import { isSameJson } from '#core/foundation/common/json.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectStoragePolicy, storagePolicySlice } from '#core/foundation/storage/storage-policy-slice.js'

import { selectBlockedPaths, selectVaultRecordings } from './vault-items.js'
import { selectIsVaultShoot, selectVault } from './vault-slice.js'

export const LOCKED_READ_BLOCKER = 'vaultLocked'

const selectLocalProblem = (state) => selectVault(state).settingsProblem ?? selectVault(state).problem

const selectHasRollingVaultClip =
  createSelector([selectVaultRecordings], (recordings) => recordings.some(({ status }) => status === 'recording'))

// A clip stays in the vault even if the vault is turned off, or its host is lost, while it is recorded.
const selectIsRecordingEncrypted = (state) => selectIsVaultShoot(state) || selectHasRollingVaultClip(state)

const selectVaultPolicy = createSelector(
  [selectIsRecordingEncrypted, selectBlockedPaths, (state) => selectVault(state).shoot, selectLocalProblem],
  (isRecordingEncrypted, blockedPaths, { unprotectedDevices }, localProblem) => ({
    // The encrypted copy needs as much space again.
    spaceFactor: isRecordingEncrypted ? 2 : 1,
    readBlockers: Object.fromEntries([...blockedPaths].map((path) => [path, LOCKED_READ_BLOCKER])),
    shootProblems: unprotectedDevices.map((params) => ({ code: 'vault/device-unprotected', params })),
    localProblem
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
