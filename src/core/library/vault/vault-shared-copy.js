// Android shares a plaintext copy from the cache, and does not report when the receiving app has read it. The copy of a
// vault item is removed as soon as the vault is locked and RECEIVER_TIMEOUT_MS has passed since the share.

import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'

import { selectIsVaultUnlocked } from './vault-slice.js'

// How long the receiving app has to open the copy. Removing a file that it has opened does not end its reading.
const RECEIVER_TIMEOUT_MS = 300_000

export function createSharedCopyRemover ({ store, clock, logger, shareSheet, isItem }) {
  let isCopyExpired = false
  let cancelTimeout = null
  let removal = null

  function removeExpiredCopy () {
    if (!isCopyExpired || selectIsVaultUnlocked(store.getState())) return
    removal = shareSheet.removeSharedCopy()
      .then(() => { isCopyExpired = false }, (error) => logger.warn('the shared copy was not removed', error))
  }

  function handleTimeout () {
    isCopyExpired = true
    removeExpiredCopy()
  }

  return {
    /** Each share replaces the previous copy. */
    async shareFile (file) {
      cancelTimeout?.()
      isCopyExpired = false
      const isVaultCopy = isItem(file.path)
      await removal
      try {
        await shareSheet.shareFile(file)
      } finally {
        if (isVaultCopy) cancelTimeout = clock.scheduleTimeout(handleTimeout, RECEIVER_TIMEOUT_MS)
      }
    },

    /** Returns the unsubscribe function. */
    subscribeRemoval () {
      const unsubscribe = subscribeToSelector(store, selectIsVaultUnlocked, removeExpiredCopy)
      return () => {
        unsubscribe()
        cancelTimeout?.()
      }
    }
  }
}
