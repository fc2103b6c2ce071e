import { useEffect } from 'react'

import { useServices } from './use-runtime.js'

let holderCount = 0

/** Keeps the screen on while any mounted caller passes true. */
export function useKeepAwake (isEnabled) {
  const { system } = useServices()

  useEffect(() => {
    if (!isEnabled) return
    system.setKeepAwake(++holderCount > 0)
    return () => system.setKeepAwake(--holderCount > 0)
  }, [system, isEnabled])
}
