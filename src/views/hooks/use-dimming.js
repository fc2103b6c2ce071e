import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { selectHost } from '#core/peers/membership/membership-slice.js'
import { selectLocalCameraState } from '#core/shoot/session/camera-state.js'

import { useServices } from './use-runtime.js'

const DIM_TIMEOUT_MS = 30_000

// Only a recording member dims. A Lead or a solo camera has an operator, and a stopped camera's warning must be
// visible.
const selectCanDim = (state) => selectHost(state) !== null && selectLocalCameraState(state)?.state === 'recording'

/** Returns whether a recording camera has been left untouched, and the props of the view whose touches end that. */
export function useDimming () {
  const { clock } = useServices()
  const canDim = useSelector(selectCanDim)
  const [isDimmed, setIsDimmed] = useState(false)
  const [touchCount, setTouchCount] = useState(0)

  useEffect(() => {
    if (!canDim) return
    const cancelTimeout = clock.scheduleTimeout(() => setIsDimmed(true), DIM_TIMEOUT_MS)
    return () => {
      cancelTimeout()
      setIsDimmed(false)
    }
  }, [canDim, clock, touchCount])

  function handleTouch () {
    if (canDim) setTouchCount((count) => count + 1)
    return false
  }

  return [isDimmed, { onStartShouldSetResponderCapture: handleTouch }]
}
