import { useEffect } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectCamera } from '#core/capture/camera/camera-slice.js'
import { HeldOrientationSensor } from '#views/components/camera-control/held-orientation-sensor.jsx'
import { LocalGestures } from '#views/components/camera-control/local-gestures.jsx'
import { VideoTools } from '#views/components/monitoring/video-tools.jsx'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { useColors } from '#views/styles/theme.js'

import { PhotoFrame, selectFrameAspect } from './photo-frame.jsx'

/** This device's own picture. While `isCovered` by another camera's, its tools do not run. */
export function CameraVideo ({ isPhotoMode, isCovered }) {
  const colors = useColors()
  const { camera: { Preview } } = useServices()
  const { setPhotoMode } = useControllers().camera
  const status = useSelector((state) => selectCamera(state).status)
  const photoAspect = useSelector(selectFrameAspect)

  useEffect(() => {
    setPhotoMode(isPhotoMode)
    return () => setPhotoMode(false)
  }, [setPhotoMode, isPhotoMode])

  return (
    <PhotoFrame aspect={isPhotoMode ? photoAspect : null}>
      {(frameSize) => (
        <>
          <Preview style={StyleSheet.absoluteFill} />
          {status === 'ready' && !isCovered && <><VideoTools gridSize={frameSize} /><LocalGestures /></>}
          <HeldOrientationSensor />
          {status === 'opening' && (
            <ActivityIndicator aria-label='Starting the camera' color={colors.text} style={StyleSheet.absoluteFill} />
          )}
        </>
      )}
    </PhotoFrame>
  )
}
