import { useEffect, useId, useSyncExternalStore } from 'react'

import { createEmitter } from '#core/foundation/common/emitter.js'

/** Returns a hook that is true in its most recently mounted caller only. */
export function createTopmostHook () {
  const change = createEmitter()
  let callerIds = []

  function setCallerIds (ids) {
    callerIds = ids
    change.emit()
  }

  return function useIsTopmost () {
    const id = useId()

    useEffect(() => {
      setCallerIds([...callerIds, id])
      return () => setCallerIds(callerIds.filter((otherId) => otherId !== id))
    }, [id])
    return useSyncExternalStore(change.subscribe, () => callerIds.at(-1) === id)
  }
}
