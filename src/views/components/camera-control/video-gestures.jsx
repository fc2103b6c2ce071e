import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  GestureDetector, useCompetingGestures, useLongPressGesture, usePinchGesture, useTapGesture
} from 'react-native-gesture-handler'

import { clampValue } from '#core/foundation/common/numbers.js'
import { mirrorPoint, rotatePoint } from '#core/foundation/common/points.js'
import { fitSize, getAspectRatio } from '#views/components/switcher/video-geometry.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { useControllers } from '#views/hooks/use-runtime.js'

import { MeteringReticle } from './metering-reticle.jsx'

const MAX_TAP_DISTANCE = 16

/**
 * Tap to focus and meter, hold to lock and pinch to zoom, over a video that is fitted in the same parent. The video is
 * the upright frame, turned by `rotationDegrees` and then mirrored. `onTap(point)` replaces what a tap does.
 */
export function VideoGestures ({
  deviceId, settings, maxZoom, orientation, landscapeRatio, rotationDegrees = 0, isMirrored, onTap
}) {
  const { cameraControl } = useControllers()
  const [size, handleLayout] = useLayoutSize()
  const [isLocking, setIsLocking] = useState(false)
  const zoomRef = useRef(1)
  const uprightRatio = getAspectRatio({ orientation }, landscapeRatio)
  const { width, height } = fitSize(size, rotationDegrees % 180 === 0 ? uprightRatio : 1 / uprightRatio)
  const applyMirror = (point) => isMirrored ? mirrorPoint(point) : point

  async function handleTouch ({ x, y }, shouldLock) {
    const viewPoint = { x: 0.5 + (x - size.width / 2) / width, y: 0.5 + (y - size.height / 2) / height }
    if (!Object.values(viewPoint).every((value) => value >= 0 && value <= 1)) return
    if (onTap && !shouldLock) return onTap(viewPoint)
    setIsLocking(shouldLock)
    const point = rotatePoint(applyMirror(viewPoint), -rotationDegrees)
    await cameraControl.meterAtPoint(deviceId, { point, shouldLock })
    setIsLocking(false)
  }

  function handlePinch (scaleChange) {
    zoomRef.current = clampValue(zoomRef.current * scaleChange, 1, maxZoom)
    cameraControl.adjustCamera(deviceId, { changes: { zoom: zoomRef.current } })
  }

  const gesture = useCompetingGestures(
    usePinchGesture({
      runOnJS: true,
      onActivate: () => { zoomRef.current = settings.zoom },
      onUpdate: ({ scaleChange }) => handlePinch(scaleChange)
    }),
    useLongPressGesture({ runOnJS: true, onActivate: (event) => handleTouch(event, true) }),
    useTapGesture({ runOnJS: true, maxDistance: MAX_TAP_DISTANCE, onActivate: (event) => handleTouch(event, false) })
  )

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.centred]} onLayout={handleLayout}>
        <View
          role='img'
          aria-label='Picture. Tap to focus, hold to lock, pinch to zoom.'
          style={[styles.video, { width, height }]}
        >
          <MeteringReticle
            point={settings.meteringPoint && applyMirror(rotatePoint(settings.meteringPoint, rotationDegrees))}
            settings={settings}
            isLocking={isLocking}
          />
        </View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  video: { overflow: 'hidden', pointerEvents: 'none' }
})
