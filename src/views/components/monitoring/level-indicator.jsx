import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { shallowEqual } from 'react-redux'

import { computeTilt } from '#core/capture/monitoring/tilt.js'
import { Badge } from '#views/components/common/badge.jsx'
import { useServices } from '#views/hooks/use-runtime.js'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/tokens.js'

const HORIZON_WIDTH = 160

function formatTilt (tilt) {
  if (!tilt) return 'No tilt reading'
  if (tilt.isFlat) return tilt.errorDegrees === 0 ? 'Flat' : `${tilt.errorDegrees}° from flat`
  return tilt.errorDegrees === 0 ? 'Level' : `${tilt.errorDegrees}° ${tilt.rollDegrees > 0 ? 'right' : 'left'}`
}

/** The true horizon between two fixed marks, with the angle in words. */
export function LevelIndicator () {
  const styles = useStyles()
  const colors = useColors()
  const { motion: { GravitySensor } } = useServices()
  const [tilt, setTilt] = useState(null)
  const tone = tilt?.errorDegrees === 0 ? 'text' : 'warning'

  const handleGravity = useCallback((gravity) => {
    const nextTilt = computeTilt(gravity)
    setTilt((previousTilt) => shallowEqual(previousTilt, nextTilt) ? previousTilt : nextTilt)
  }, [])

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <GravitySensor onGravity={handleGravity} />
      <View style={styles.line} />
      <View
        style={[styles.line, styles.horizon, {
          backgroundColor: colors[tone],
          opacity: tilt ? 1 : 0,
          transform: [{ rotate: `${-(tilt?.rollDegrees ?? 0)}deg` }]
        }]}
      />
      <View style={styles.line} />
      <Badge label={formatTilt(tilt)} tone={tone} style={styles.badge} />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  container: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  line: {
    width: SPACING.md,
    height: 4,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.backdrop,
    backgroundColor: colors.text
  },
  horizon: { width: HORIZON_WIDTH },
  badge: { position: 'absolute', bottom: '50%', marginBottom: SPACING.md }
}))
