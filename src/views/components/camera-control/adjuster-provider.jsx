import { createContext, use, useState } from 'react'
import { useSelector } from 'react-redux'

import { selectCameraStates } from '#core/shoot/session/camera-state.js'
import { usePanels } from '#views/components/panel/panel-provider.jsx'

const AdjusterContext = createContext(null)

/** Returns `{ camera, openCamera(deviceId), closeCamera }`. `camera` is the one being adjusted, or null. */
export const useAdjuster = () => use(AdjusterContext)

/** Holds the camera that a live screen is adjusting. An open panel hides it until the panel closes. */
export function AdjusterProvider ({ children }) {
  const { panels, togglePanel } = usePanels()
  const [deviceId, setDeviceId] = useState(null)
  const camera = useSelector((state) => selectCameraStates(state).find((other) => other.deviceId === deviceId) ?? null)
  // A camera that has left must not open again when it returns.
  if (deviceId && !camera) setDeviceId(null)

  function openCamera (newDeviceId) {
    if (panels.length > 0) togglePanel(panels[0])
    setDeviceId(newDeviceId)
  }

  const value = { camera: panels.length > 0 ? null : camera, openCamera, closeCamera: () => setDeviceId(null) }
  return <AdjusterContext value={value}>{children}</AdjusterContext>
}
