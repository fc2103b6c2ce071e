import { useRef } from 'react'

import { DOUBLE_TAP_MS } from '#views/styles/tokens.js'

import { useServices } from './use-runtime.js'

/** Wraps the handler of a button that starts and stops, so that the second half of a double tap does nothing. */
export function useToggleGuard (handler) {
  const { clock } = useServices()
  const lastPressUs = useRef(-Infinity)

  return () => {
    const nowUs = clock.getMonotonicUs()
    if (nowUs - lastPressUs.current < DOUBLE_TAP_MS * 1000) return
    lastPressUs.current = nowUs
    handler()
  }
}
