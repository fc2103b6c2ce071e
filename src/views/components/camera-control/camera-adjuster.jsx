import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectCameraReport } from '#core/realtime/camera-control/camera-control-slice.js'
import { isCameraUsable } from '#core/shoot/session/camera-state.js'
import { selectIsSlotOnAir } from '#core/shoot/session/session-selectors.js'
import { PreviewImage } from '#views/components/switcher/preview-image.jsx'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { createStylesHook } from '#views/styles/theme.js'

import { AdjusterHeader } from './adjuster-header.jsx'
import { ControlStrip, SINGLE_ROW_WIDTH } from './control-strip.jsx'
import { VideoGestures } from './video-gestures.jsx'

// The minimum height for two rows of cells. In less, the second row would cover the middle of the video.
const MIN_TWO_ROW_HEIGHT = 320
// The minimum width for the camera's name beside the buttons. In less, the caption would wrap onto the subject's face.
const MIN_NAME_WIDTH = 440
const FRAME_WIDTH = 2

/**
 * Fills its parent with the controls of `camera`. Another device's camera brings its own picture; this device's must be
 * behind it. `children` go between the header and the strip.
 */
export function CameraAdjuster ({ camera, children }) {
  const styles = useStyles()
  const { cameraControl } = useControllers()
  const { deviceId, isLocal, slot } = camera
  const isFocused = useIsFocused()
  const [{ width, height }, handleLayout] = useLayoutSize()
  const report = useSelector((state) => selectCameraReport(state, deviceId))
  const isSelected = useSelector((state) => selectIsSlotOnAir(state, slot))
  // This device's own tally is already on the screen.
  const isOnAir = isSelected && isCameraUsable(camera) && !isLocal

  useEffect(() => {
    if (isFocused) return cameraControl.subscribeReport(deviceId)
  }, [cameraControl, deviceId, isFocused])

  return (
    <View role='group' aria-label={`Adjusting camera ${slot}`} style={styles.adjuster} onLayout={handleLayout}>
      {!isLocal && (
        <View key={deviceId} style={[StyleSheet.absoluteFill, styles.video]}>
          <PreviewImage camera={camera} size='large' />
          {report && (
            <VideoGestures
              deviceId={deviceId}
              settings={report.settings}
              maxZoom={report.lens.maxZoom}
              orientation={report.orientation}
            />
          )}
        </View>
      )}
      <AdjusterHeader camera={camera} report={report} isOnAir={isOnAir} hasName={width >= MIN_NAME_WIDTH} />
      <View style={styles.content}>{children}</View>
      <ControlStrip
        camera={camera}
        report={report}
        hasTwoRows={width < SINGLE_ROW_WIDTH && height >= MIN_TWO_ROW_HEIGHT}
      />
      <View style={[StyleSheet.absoluteFill, styles.frame, isOnAir && styles.tallyFrame]} />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  adjuster: { flex: 1, pointerEvents: 'box-none' },
  video: { backgroundColor: colors.letterbox },
  content: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
  frame: { borderWidth: FRAME_WIDTH, borderStyle: 'dashed', borderColor: colors.text, pointerEvents: 'none' },
  tallyFrame: { borderStyle: 'solid', borderColor: colors.tally }
}))
