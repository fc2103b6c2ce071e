import { StyleSheet, View } from 'react-native'

import { useAdjuster } from '#views/components/camera-control/adjuster-provider.jsx'
import { CameraAdjuster } from '#views/components/camera-control/camera-adjuster.jsx'
import { MonitorReadouts } from '#views/components/monitoring/monitor-readouts.jsx'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { createStylesHook } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'

import { CameraProblem } from './camera-problem.jsx'
import { CameraVideo } from './camera-video.jsx'
import { DepartureOverlay } from './departure-overlay.jsx'
import { TallyLabel } from './tally-frame.jsx'

/**
 * This device's picture, with the tally and the scopes along its edges. The picture extends `topOverflow` above the
 * stage. `stageButton` is in its corner. `isCompact` is for a stage beside a panel.
 */
export function ViewfinderStage ({ isPhotoMode, isCompact, tallySize, topOverflow, stageButton }) {
  const styles = useStyles()
  const isLandscape = useIsLandscape()
  const edgeStyle = isLandscape ? !isCompact && styles.bottomEdge : isCompact && styles.leftEdge
  const { camera } = useAdjuster()
  const edges = (
    <View style={[styles.edges, edgeStyle]}>
      <View><TallyLabel size={isCompact || camera ? 'small' : tallySize} /></View>
      <MonitorReadouts />
    </View>
  )

  return (
    <View style={styles.stage}>
      <View role='group' aria-label='Viewfinder' style={[StyleSheet.absoluteFill, styles.video, { top: -topOverflow }]}>
        <CameraVideo isPhotoMode={isPhotoMode} />
      </View>
      {camera ? <CameraAdjuster camera={camera}>{camera.isLocal && edges}</CameraAdjuster> : edges}
      {!camera && !isCompact && !isPhotoMode && <DepartureOverlay topOverflow={topOverflow} />}
      {!camera && !isCompact && <><View style={styles.corner}>{stageButton}</View><CameraProblem /></>}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  stage: { flex: 1 },
  corner: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  video: { backgroundColor: colors.letterbox },
  edges: { flex: 1, justifyContent: 'space-between', gap: SPACING.xs, pointerEvents: 'none' },
  bottomEdge: { flexDirection: 'row', alignItems: 'flex-end' },
  leftEdge: { width: '33%' }
}))
