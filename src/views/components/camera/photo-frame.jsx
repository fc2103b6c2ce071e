import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectCamera, selectPreviewAspectRatio } from '#core/capture/camera/camera-slice.js'
import { selectPhotoConstraints } from '#core/capture/photos/photos-slice.js'
import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { Badge } from '#views/components/common/badge.jsx'
import { ORIENTATION_POLL_INTERVAL_MS } from '#views/components/monitoring/video-tools.jsx'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { usePolledValue } from '#views/hooks/use-polled-value.js'
import { useServices } from '#views/hooks/use-runtime.js'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH } from '#views/styles/tokens.js'

import { computePhotoFrame, isFrameBeyondPreview } from './photo-frame-geometry.js'

const hasSideMasks = ({ frame, bounds }) => frame.width < bounds.width

/** The aspect that photo mode outlines, or null while the camera has no picture. */
export const selectFrameAspect = (state) =>
  selectCamera(state).status === 'ready' ? selectPhotoConstraints(state)?.settings.aspect ?? null : null

/** Explains a frame that extends beyond the picture. The stage lays it out with its other labels. */
export function PhotoFrameCaption () {
  const aspect = useSelector(selectFrameAspect)
  const previewAspectRatio = useSelector(selectPreviewAspectRatio)
  const isRecording = useSelector(selectIsRecording)
  return aspect !== null && isFrameBeyondPreview({ aspect, previewAspectRatio, isRecording }) &&
    <Badge label='The photo fills this frame' />
}

/**
 * Outlines what a photo of `aspect` holds, and dims the rest of the picture, which `children(frameSize)` renders.
 * Without `aspect` the picture fills the parent, and `frameSize` is undefined.
 */
export function PhotoFrame ({ aspect, children }) {
  const styles = useStyles()
  const { camera } = useServices()
  const [availableSize, handleLayout] = useLayoutSize()
  const orientation = usePolledValue(() => aspect && camera.getOrientation(), ORIENTATION_POLL_INTERVAL_MS)
  const previewAspectRatio = useSelector(selectPreviewAspectRatio)
  const isRecording = useSelector(selectIsRecording)
  const geometry = aspect && orientation &&
    computePhotoFrame({ aspect, previewAspectRatio, isRecording, orientation, availableSize })

  return (
    <View style={[StyleSheet.absoluteFill, styles.centred]} onLayout={handleLayout}>
      {/* A view that is flattened in one mode only would re-parent the native preview. */}
      <View collapsable={false} style={geometry?.bounds ?? StyleSheet.absoluteFill}>
        {children(geometry?.frame)}
        {geometry && (
          <View style={[StyleSheet.absoluteFill, styles.overlay, hasSideMasks(geometry) && styles.row]}>
            <View style={styles.mask} />
            <View role='img' aria-label={`${aspect} frame`} style={[styles.frame, geometry.frame]} />
            <View style={styles.mask} />
          </View>
        )}
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
  overlay: { pointerEvents: 'none' },
  row: { flexDirection: 'row' },
  mask: { flex: 1, backgroundColor: colors.backdrop },
  frame: { borderWidth: BORDER_WIDTH, borderColor: colors.text }
}))
