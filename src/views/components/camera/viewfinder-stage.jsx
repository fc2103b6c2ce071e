import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectLocalSlot } from '#core/peers/membership/membership-slice.js'
import { selectCameras, selectOnAirSlot } from '#core/shoot/session/session-selectors.js'
import { useAdjuster } from '#views/components/camera-control/adjuster-provider.jsx'
import { CameraAdjuster } from '#views/components/camera-control/camera-adjuster.jsx'
import { Badge } from '#views/components/common/badge.jsx'
import { MonitorReadouts } from '#views/components/monitoring/monitor-readouts.jsx'
import { GridView } from '#views/components/switcher/grid-view.jsx'
import { OnAirView } from '#views/components/switcher/on-air-view.jsx'
import { computeGridCells, getAspectRatio } from '#views/components/switcher/video-geometry.js'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { createStylesHook } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'

import { CameraProblem } from './camera-problem.jsx'
import { CameraVideo } from './camera-video.jsx'
import { DepartureOverlay } from './departure-overlay.jsx'
import { PhotoFrameCaption } from './photo-frame.jsx'
import { TallyLabel } from './tally-frame.jsx'

/** The grid is upright only if every camera is. */
const selectGridAspectRatio = (state) =>
  getAspectRatio(selectCameras(state).find(({ orientation }) => orientation === 'landscape') ?? selectCameras(state)[0])

/**
 * The picture, with the tally and the scopes along its edges. `view` is one of LEAD_VIEWS; this device's own picture
 * stays mounted in each. It extends `topOverflow` above the stage. `stageButton` is in its corner. `isCompact` is for a
 * stage beside a panel.
 */
export function ViewfinderStage ({ view, isPhotoMode, isCompact, isDimmed, tallySize, topOverflow, stageButton }) {
  const styles = useStyles()
  const isLandscape = useIsLandscape()
  const [bounds, handleLayout] = useLayoutSize()
  const { camera } = useAdjuster()
  const shownView = camera ? 'adjuster' : view
  const localSlot = useSelector(selectLocalSlot)
  const onAirSlot = useSelector((state) => shownView === 'onAir' ? selectOnAirSlot(state) : null)
  const cells = computeGridCells(bounds, useSelector(selectGridAspectRatio))
  const isCovered = camera ? !camera.isLocal : onAirSlot !== null && onAirSlot !== localSlot
  const videoStyle = shownView === 'grid' ? cells[localSlot - 1] : [StyleSheet.absoluteFill, { top: -topOverflow }]
  const hasOverlays = !camera && !isCompact && view !== 'grid'
  // Below a header that overlays the video, the tally would cover the subject's face.
  const portraitStyle = isCompact ? styles.leftEdge : topOverflow > 0 && styles.bottomStack
  const edges = (
    <View style={[styles.edges, isLandscape ? !isCompact && styles.bottomEdge : portraitStyle]}>
      <View style={styles.labels}>
        {!isCovered && <TallyLabel size={isCompact || camera ? 'small' : tallySize} />}
        {hasOverlays && isPhotoMode && <PhotoFrameCaption />}
      </View>
      <MonitorReadouts deviceId={isCovered ? camera?.deviceId : undefined} />
    </View>
  )

  return (
    <View style={styles.stage} onLayout={handleLayout}>
      <View role='group' aria-label='Viewfinder' style={[styles.video, videoStyle]}>
        <CameraVideo isPhotoMode={isPhotoMode} isCovered={isCovered} />
      </View>
      {/* It takes the touch that wakes the screen, which would otherwise refocus the camera. */}
      {isDimmed && (
        <View style={[videoStyle, styles.dimmer]}><Badge label='Tap to wake' tone='textSecondary' /></View>
      )}
      {shownView === 'mine' && edges}
      {onAirSlot !== null && <OnAirView slot={onAirSlot} bounds={bounds} />}
      {shownView === 'grid' && <GridView cells={cells} />}
      {camera && <CameraAdjuster camera={camera}>{edges}</CameraAdjuster>}
      {hasOverlays && !isPhotoMode && <DepartureOverlay topOverflow={topOverflow} />}
      {hasOverlays && <View style={styles.corner}>{stageButton}</View>}
      {hasOverlays && !isCovered && <CameraProblem />}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  stage: { flex: 1 },
  corner: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  video: { position: 'absolute', backgroundColor: colors.letterbox },
  dimmer: { alignItems: 'flex-end', justifyContent: 'flex-end', backgroundColor: colors.surfaceOverlay },
  edges: { flex: 1, justifyContent: 'space-between', gap: SPACING.xs, pointerEvents: 'none' },
  labels: { alignItems: 'flex-start', gap: SPACING.xs },
  bottomEdge: { flexDirection: 'row', alignItems: 'flex-end' },
  bottomStack: { justifyContent: 'flex-end' },
  leftEdge: { width: '33%' }
}))
