// Keeps the screen on while this device holds a role, or while any other lock is held.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectRole } from '#core/peers/membership/membership-slice.js'

export function createWakeLockController ({ store, system }) {
  const disposer = createDisposer()
  let lockCount = 0

  function updateLockCount (change) {
    lockCount += change
    system.setKeepAwake(lockCount > 0 || selectRole(store.getState()) !== null)
  }

  return {
    /** Returns the function that releases the lock. */
    acquireLock () {
      updateLockCount(1)
      return () => updateLockCount(-1)
    },
    initialize: () => disposer.add(subscribeToSelector(store, selectRole, () => updateLockCount(0))),
    dispose: disposer.dispose
  }
}
