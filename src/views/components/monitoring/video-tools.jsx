import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectPreviewAspectRatio } from '#core/capture/camera/camera-slice.js'
import { selectIsVideoProcessed, selectMonitoringTools } from '#core/capture/monitoring/monitoring-slice.js'
import { fitSize, getAspectRatio } from '#views/components/switcher/video-geometry.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { usePolledValue } from '#views/hooks/use-polled-value.js'
import { useServices } from '#views/hooks/use-runtime.js'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH } from '#views/styles/tokens.js'

import { LevelIndicator } from './level-indicator.jsx'
import { MonitorCanvas } from './monitor-canvas.jsx'

export const ORIENTATION_POLL_INTERVAL_MS = 200

/**
 * The monitoring tools that lie on the picture. With none of them on, nothing is mounted. The grid divides a centred
 * area of `gridSize`, or else the whole picture.
 */
export function VideoTools ({ gridSize }) {
  const tools = useSelector(selectMonitoringTools)
  const isProcessed = useSelector(selectIsVideoProcessed)
  const hasTools = isProcessed || tools.grid || tools.level
  return hasTools && <FittedTools tools={tools} isProcessed={isProcessed} gridSize={gridSize} />
}

function FittedTools ({ tools, isProcessed, gridSize }) {
  const styles = useStyles()
  const { camera } = useServices()
  const [stageSize, handleLayout] = useLayoutSize()
  const orientation = usePolledValue(camera.getOrientation, ORIENTATION_POLL_INTERVAL_MS)
  const { width, height } = fitSize(stageSize, getAspectRatio({ orientation }, useSelector(selectPreviewAspectRatio)))
  const grid = gridSize ?? { width, height }

  return (
    <View style={[StyleSheet.absoluteFill, styles.centred]} onLayout={handleLayout}>
      {isProcessed && (
        <MonitorCanvas
          kind='video'
          label='Monitored picture'
          width={width}
          height={height}
          style={[StyleSheet.absoluteFill, styles.centred, styles.letterbox]}
        />
      )}
      <View style={{ width, height }}>
        {tools.grid && (
          <View role='img' aria-label='Grid of thirds' style={[StyleSheet.absoluteFill, styles.centred]}>
            <View style={[styles.gridLines, styles.gridColumn, { ...grid, width: grid.width / 3 }]} />
            <View style={[styles.gridLines, styles.gridRow, { ...grid, height: grid.height / 3 }]} />
          </View>
        )}
        {tools.level && <LevelIndicator />}
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
  letterbox: { backgroundColor: colors.letterbox },
  gridLines: { position: 'absolute', borderColor: colors.text, opacity: 0.6 },
  gridColumn: { borderLeftWidth: BORDER_WIDTH, borderRightWidth: BORDER_WIDTH },
  gridRow: { borderTopWidth: BORDER_WIDTH, borderBottomWidth: BORDER_WIDTH }
}))
