import { StyleSheet, View } from 'react-native'

import { MonitorReadouts } from '#views/components/monitoring/monitor-readouts.jsx'
import { useSlotCamera } from '#views/hooks/use-slot-camera.js'
import { createStylesHook } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'

import { PreviewImage } from './preview-image.jsx'
import { VideoFrame } from './video-frame.jsx'
import { fitSize, getAspectRatio } from './video-geometry.js'

/** Covers a stage of size `bounds` with the picture of the camera in `slot`. */
export function OnAirView ({ slot, bounds }) {
  const styles = useStyles()
  const camera = useSlotCamera(slot)
  const videoSize = fitSize(bounds, getAspectRatio(camera))

  return (
    <View role='group' aria-label={`Large picture of camera ${slot}`} style={[StyleSheet.absoluteFill, styles.stage]}>
      {camera && (
        <View key={camera.deviceId} style={videoSize}>
          <PreviewImage camera={camera} isEnlarged />
          <View style={styles.readouts}><MonitorReadouts deviceId={camera.deviceId} /></View>
          <VideoFrame camera={camera} width={videoSize.width} />
        </View>
      )}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  stage: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.letterbox },
  readouts: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', padding: SPACING.xs }
}))
