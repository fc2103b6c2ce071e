import { useEffect } from 'react'

import { useControllers } from './use-runtime.js'

/** Keeps the screen on while `isEnabled`. */
export function useKeepAwake (isEnabled) {
  const { wakeLock } = useControllers()
  useEffect(() => isEnabled ? wakeLock.acquireLock() : undefined, [isEnabled, wakeLock])
}
