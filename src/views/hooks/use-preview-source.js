import { useMemo } from 'react'

import { useControllers } from './use-runtime.js'

/** A camera's preview as the `source` of a MonitorCanvas. Without `deviceId`, undefined: this device's own frames. */
export function usePreviewSource (deviceId) {
  const { previews } = useControllers()
  return useMemo(() => deviceId && ((onFrame) => previews.subscribeFrames({ deviceId, onFrame })), [deviceId, previews])
}
