import { useEffect, useEffectEvent, useState } from 'react'

import { scheduleInterval } from '#core/foundation/common/timers.js'

import { useServices } from './use-runtime.js'

/** Reads a primitive that changes with time, and renders the calling component only when it differs. */
export function usePolledValue (readValue, intervalMs) {
  const { clock } = useServices()
  const [value, setValue] = useState(readValue)
  const refreshValue = useEffectEvent(() => setValue(readValue()))

  useEffect(() => scheduleInterval(clock, () => refreshValue(), intervalMs), [clock, intervalMs])
  return value
}
