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
    onTouchStart: handleTouchDown,
    onPressIn (event) {
      hasPressedIn.current = true
      handleTouchDown(event)
    },
    // A screen reader presses without touching.
    onPress () {
      if (!hasPressedIn.current) handler(clock.getMonotonicUs())
      hasPressedIn.current = false
    }
  }
}
