import { useRef } from 'react'

import { useServices } from './use-runtime.js'

/**
 * Returns Pressable props that call `handler(atLocalUs)` once for each touch, as it lands, with the time that the
 * system stamped on it. A second finger works while the first is down, and so does a screen reader.
 */
export function useTouchDown (isEnabled, handler) {
  const { clock } = useServices()
  const lastTimestampMs = useRef(null)
  const hasPressedIn = useRef(false)
  const isTouchActive = useRef(false)
  const handleTouchEnd = () => { isTouchActive.current = false }

  // The first finger arrives as both a touch and a press, with one timestamp. Browser events spell it `timeStamp`.
  function handleTouchDown ({ nativeEvent }) {
    const timestampMs = nativeEvent.timestamp ?? nativeEvent.timeStamp
    if (!isEnabled || timestampMs === lastTimestampMs.current) return
    lastTimestampMs.current = timestampMs
    handler(clock.convertEventTimestampToUs(timestampMs))
  }

  return {
    disabled: !isEnabled,
    delayPressIn: 0,
    onTouchStart (event) {
      isTouchActive.current = true
      handleTouchDown(event)
    },
    onTouchEnd: handleTouchEnd,
    onTouchCancel: handleTouchEnd,
    // A mouse presses without touching. A finger that slides off and back presses in a second time.
    onPressIn (event) {
      hasPressedIn.current = true
      if (!isTouchActive.current) handleTouchDown(event)
    },
    // A screen reader presses without pressing in.
    onPress () {
      if (!hasPressedIn.current) handler(clock.getMonotonicUs())
      hasPressedIn.current = false
    }
  }
}
