import { useRef } from 'react'

import { useServices } from './use-runtime.js'

const DOUBLE_TAP_US = 500_000

/** Wraps the handler of a button that starts and stops, so that the second half of a double tap does nothing. */
export function useToggleGuard (handler) {
  const { clock } = useServices()
  const lastPressUs = useRef(-Infinity)

  return () => {
    const nowUs = clock.getMonotonicUs()
    if (nowUs - lastPressUs.current < DOUBLE_TAP_US) return
    lastPressUs.current = nowUs
    handler()
  }
}
