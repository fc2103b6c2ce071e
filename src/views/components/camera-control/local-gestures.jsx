import { useSelector } from 'react-redux'

import {
  selectCameraConstraints, selectCameraSettings, selectPreviewAspectRatio
} from '#core/capture/camera/camera-slice.js'
import { selectIsVideoProcessed, selectMonitoringTools } from '#core/capture/monitoring/monitoring-slice.js'
import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { ORIENTATION_POLL_INTERVAL_MS } from '#views/components/monitoring/video-tools.jsx'
import { usePolledValue } from '#views/hooks/use-polled-value.js'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'

import { VideoGestures } from './video-gestures.jsx'

/** The gestures on this device's own picture. While the loupe is on, a tap moves it and does not focus. */
export function LocalGestures () {
  const { monitoring } = useControllers()
  const { camera } = useServices()
  const deviceId = useSelector((state) => selectLocalDevice(state).id)
  const settings = useSelector(selectCameraSettings)
  const maxZoom = useSelector((state) => selectCameraConstraints(state).lens.maxZoom)
  const landscapeRatio = useSelector(selectPreviewAspectRatio)
  const hasLoupe = useSelector((state) => selectMonitoringTools(state).loupe)
  const isProcessed = useSelector(selectIsVideoProcessed)
  const orientation = usePolledValue(camera.getOrientation, ORIENTATION_POLL_INTERVAL_MS)
  const previewDegrees =
    usePolledValue(() => camera.getPreviewTransform().rotationDegrees, ORIENTATION_POLL_INTERVAL_MS)

  return (
    <VideoGestures
      deviceId={deviceId}
      settings={settings}
      maxZoom={maxZoom}
      orientation={orientation}
      landscapeRatio={landscapeRatio}
      rotationDegrees={isProcessed ? 0 : previewDegrees}
      isMirrored={camera.getPreviewTransform().isMirrored}
      onTap={hasLoupe && ((point) => monitoring.moveLoupe(point))}
    />
  )
}
