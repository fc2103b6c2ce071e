import { View } from 'react-native'
import { useSelector } from 'react-redux'

import {
  selectMonitoringProblem, selectMonitoringTools, selectScopeNames
} from '#core/capture/monitoring/monitoring-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Badge } from '#views/components/common/badge.jsx'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { usePreviewSource } from '#views/hooks/use-preview-source.js'
import { createStylesHook } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'
import { getCodeText } from '#views/texts/code-texts.js'
import { TOOL_LABELS } from '#views/texts/monitoring-texts.js'

import { FalseColourLegend } from './false-colour-legend.jsx'
import { MonitorCanvas } from './monitor-canvas.jsx'

const SCOPE_WIDTH = 112
const SCOPE_HEIGHT = 56

/** The scopes and the legend, of this camera or that of `deviceId`. They shrink to fit, so they cover no control. */
export function MonitorReadouts ({ deviceId }) {
  const styles = useStyles()
  const scopeNames = useSelector(selectScopeNames)
  const hasLegend = useSelector((state) => selectMonitoringTools(state).falseColour)
  const problem = useSelector((state) => deviceId ? null : selectMonitoringProblem(state))
  if (scopeNames.length === 0 && !hasLegend && !problem) return null

  return (
    <View style={styles.readouts}>
      {problem && <Badge role='status' label={getCodeText(problem).title} tone='warning' />}
      {hasLegend && !problem && <FalseColourLegend isCompact />}
      {scopeNames.length > 0 && <Scopes deviceId={deviceId} labels={scopeNames.map((name) => TOOL_LABELS[name])} />}
    </View>
  )
}

function Scopes ({ deviceId, labels }) {
  const source = usePreviewSource(deviceId)
  const styles = useStyles()
  const [size, handleLayout] = useLayoutSize()

  return (
    <View style={[styles.scopes, { width: labels.length * SCOPE_WIDTH }]}>
      <View style={styles.canvas} onLayout={handleLayout}>
        <MonitorCanvas kind='scopes' source={source} label={labels.join(', ')} gap={SPACING.xs} {...size} />
      </View>
      <View aria-hidden style={styles.labels}>
        {labels.map((label) => (
          <AppText
            key={label}
            variant='caption'
            color='textSecondary'
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.label}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  readouts: { maxHeight: '100%', flexShrink: 1, alignItems: 'flex-start', gap: SPACING.xs, overflow: 'hidden' },
  scopes: { maxWidth: '100%', flexShrink: 1, backgroundColor: colors.surfaceRaised },
  canvas: { height: SCOPE_HEIGHT, flexShrink: 1, overflow: 'hidden' },
  labels: { flexDirection: 'row', gap: SPACING.xs },
  label: { flex: 1, textAlign: 'center' }
}))
