import { useEffect } from 'react'

import { useControllers } from './use-runtime.js'

/** Silences the live microphones while the caller, which plays recorded audio, is mounted. */
export function useMixerSuspension () {
  const { mixer } = useControllers()
  useEffect(() => mixer.suspendMonitoring(), [mixer])
}
