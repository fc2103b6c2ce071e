import { StyleSheet, View } from 'react-native'

import { MonitorReadouts } from '#views/components/monitoring/monitor-readouts.jsx'
import { useSlotCamera } from '#views/hooks/use-slot-camera.js'
import { createStylesHook } from '#views/styles/theme.js'
import { MIN_TARGET_SIZE, SPACING } from '#views/styles/tokens.js'

import { StageVideo } from './preview-image.jsx'
import { VideoFrame } from './video-frame.jsx'
import { fitSize, getAspectRatio } from './video-geometry.js'

/** The camera in `slot` on a stage of size `bounds`. This device's own picture must be behind it. */
export function OnAirView ({ slot, bounds }) {
  const styles = useStyles()
  const camera = useSlotCamera(slot)
  const videoSize = fitSize(bounds, getAspectRatio(camera))

  return camera && (
    <View style={[StyleSheet.absoluteFill, styles.stage, camera.isLocal ? styles.transparent : styles.letterbox]}>
      <View key={camera.deviceId} role='group' aria-label={`Large picture of camera ${slot}`} style={videoSize}>
        <StageVideo camera={camera} size='large' />
        <VideoFrame camera={camera} width={videoSize.width} />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.readouts]}>
        <MonitorReadouts key={camera.deviceId} deviceId={camera.isLocal ? undefined : camera.deviceId} />
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  stage: { alignItems: 'center', justifyContent: 'center' },
  transparent: { pointerEvents: 'none' },
  letterbox: { backgroundColor: colors.letterbox },
  // In the stage's corner, clear of an upright picture, the caption and the stage's button.
  readouts: { right: MIN_TARGET_SIZE + SPACING.sm, bottom: SPACING.xl, pointerEvents: 'none' }
}))
