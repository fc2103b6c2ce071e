import { useEffect, useState } from 'react'
import { View } from 'react-native'

import { isManualValue } from '#core/foundation/services/camera-settings.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { useServices } from '#views/hooks/use-runtime.js'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/tokens.js'
import { formatLocks } from '#views/texts/camera-labels.js'

import { useAdjuster } from './adjuster-provider.jsx'

const SQUARE_SIZE = 56
const LABEL_WIDTH = 112
const VISIBLE_DURATION_MS = 2000
// At a larger `point.y` the label is above the square, away from the scopes and the control strip at the bottom edge.
const MAX_LABEL_BELOW_Y = 1 / 3

/** Marks `point` of its parent: for a moment after it changes, and throughout an adjustment. */
export function MeteringReticle ({ point, settings: { iso, focus }, isLocking }) {
  const styles = useStyles()
  const { clock } = useServices()
  const { camera } = useAdjuster()
  const modeText = formatLocks({ iso, focus }) || (isManualValue(focus) ? 'MANUAL FOCUS' : '')
  const label = isLocking ? 'LOCKING' : modeText
  const signature = JSON.stringify([point, label])
  const [expiredSignature, setExpiredSignature] = useState(signature)

  useEffect(() => clock.scheduleTimeout(() => setExpiredSignature(signature), VISIBLE_DURATION_MS), [clock, signature])
  if (!point || (!camera && signature === expiredSignature)) return null

  const position = { left: `${point.x * 100}%`, top: `${point.y * 100}%` }
  return (
    <View style={[styles.reticle, position, point.y > MAX_LABEL_BELOW_Y && styles.labelAbove]}>
      <View style={styles.square}><View style={styles.innerSquare} /></View>
      {label !== '' && <AppText variant='caption' allowFontScaling={false} style={styles.label}>{label}</AppText>}
    </View>
  )
}

// A light line beside a dark one shows on any picture.
const useStyles = createStylesHook((colors) => ({
  reticle: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: SQUARE_SIZE,
    alignItems: 'center',
    marginTop: -SQUARE_SIZE / 2,
    marginLeft: -LABEL_WIDTH / 2
  },
  labelAbove: { flexDirection: 'column-reverse' },
  square: { width: SQUARE_SIZE, height: SQUARE_SIZE, borderWidth: BORDER_WIDTH, borderColor: colors.backdrop },
  innerSquare: { flex: 1, borderWidth: BORDER_WIDTH, borderColor: colors.text },
  label: { paddingHorizontal: SPACING.xs, backgroundColor: colors.surfaceOverlay }
}))
