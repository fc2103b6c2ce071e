// Locks the vault when the user leaves the app, and keeps whatever is unlocked out of the app switcher.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'

import { selectVault } from './vault-slice.js'

// How long a lock waits for the app to return to the foreground. Android's passcode screen and file picker can deliver
// their result just before that.
export const FOREGROUND_DELAY_MS = 1000
// How long the vault stays unlocked in the background while a file picker or share sheet is open. On Android both put
// the app in the background.
const DELIVERY_TIMEOUT_MS = 300_000

const selectIsDelivering = (state) => selectVault(state).deliveryCount > 0
const selectIsExposed = (state) => selectVault(state).isUnlocked || selectVault(state).isRecoveryCodeShown

/** Returns the unsubscribe function. */
export function subscribeAutoLock ({ store, clock, system, lockVault }) {
  const disposer = createDisposer()
  let pendingLock = null
  let isScreenPrivate = false

  function scheduleLock (delayMs) {
    pendingLock?.cancelTimeout()
    const dueAtUs = Math.min(clock.getMonotonicUs() + delayMs * 1000, pendingLock?.dueAtUs ?? Infinity)
    pendingLock = { dueAtUs, cancelTimeout: clock.scheduleTimeout(lockVault, delayMs) }
  }

  // The system can take its snapshot after the lock, from the last frame that the app drew before it.
  function updateScreenPrivacy () {
    const isPrivate = selectIsExposed(store.getState()) || (isScreenPrivate && !system.isInForeground())
    if (isPrivate !== isScreenPrivate) system.setScreenPrivate(isPrivate)
    isScreenPrivate = isPrivate
  }

  function handleForegroundChange (isInForeground) {
    if (isInForeground) {
      // Timers do not run while the app is suspended.
      if (pendingLock && clock.getMonotonicUs() >= pendingLock.dueAtUs) lockVault()
      pendingLock?.cancelTimeout()
      pendingLock = null
    } else if (selectIsDelivering(store.getState())) scheduleLock(DELIVERY_TIMEOUT_MS)
    else lockVault()
    updateScreenPrivacy()
  }

  disposer.add(
    () => pendingLock?.cancelTimeout(),
    system.onForegroundChange(handleForegroundChange),
    subscribeToSelector(store, selectIsExposed, updateScreenPrivacy),
    subscribeToSelector(store, selectIsDelivering, () => pendingLock && scheduleLock(FOREGROUND_DELAY_MS))
  )
  return disposer.dispose
}
