import { useRef } from 'react'

import { DOUBLE_TAP_MS } from '#views/styles/tokens.js'

import { useServices } from './use-runtime.js'

/** Wraps a button's handler, so that the second half of a double tap does nothing. */
export function useDoubleTapGuard (handler) {
  const { clock } = useServices()
  const lastPressUs = useRef(-Infinity)

  return (...args) => {
    const nowUs = clock.getMonotonicUs()
    if (nowUs - lastPressUs.current < DOUBLE_TAP_MS * 1000) return
    lastPressUs.current = nowUs
    handler(...args)
  }
}
