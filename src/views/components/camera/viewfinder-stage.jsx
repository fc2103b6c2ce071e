import { StyleSheet, View } from 'react-native'

import { MonitorReadouts } from '#views/components/monitoring/monitor-readouts.jsx'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { createStylesHook } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'

import { CameraProblem } from './camera-problem.jsx'
import { CameraVideo } from './camera-video.jsx'
import { TallyLabel } from './tally-frame.jsx'

/**
 * This device's picture, with the tally and the scopes along its edges. The picture extends `topOverflow` above the
 * stage. `remoteVideo` is another camera's picture, which hides all of these. `isCompact` is for a stage beside a panel.
 */
export function ViewfinderStage ({ isPhotoMode, isCompact, tallySize, topOverflow, remoteVideo }) {
  const styles = useStyles()
  const isLandscape = useIsLandscape()
  const edgeStyle = isLandscape ? !isCompact && styles.bottomEdge : isCompact && styles.leftEdge

  return (
    <View style={styles.stage}>
      <View role='group' aria-label='Viewfinder' style={[StyleSheet.absoluteFill, styles.video, { top: -topOverflow }]}>
        <CameraVideo isPhotoMode={isPhotoMode} />
      </View>
      {remoteVideo || (
        <>
          <View style={[styles.edges, edgeStyle]}>
            <View><TallyLabel size={isCompact ? 'small' : tallySize} /></View>
            <MonitorReadouts />
          </View>
          {!isCompact && <CameraProblem />}
        </>
      )}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  stage: { flex: 1 },
  video: { backgroundColor: colors.letterbox },
  edges: { flex: 1, justifyContent: 'space-between', gap: SPACING.xs, pointerEvents: 'none' },
  bottomEdge: { flexDirection: 'row', alignItems: 'flex-end' },
  leftEdge: { width: '33%' }
}))
