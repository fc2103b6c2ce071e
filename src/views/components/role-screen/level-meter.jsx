import { useEffect, useState } from 'react'
import { Animated, View } from 'react-native'
import { useSelector } from 'react-redux'

import { clampValue } from '#core/foundation/common/numbers.js'
import { selectLocalSlot } from '#core/peers/membership/membership-slice.js'
import { useIsCapabilityMissing } from '#views/hooks/use-is-capability-missing.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { useSlotCamera } from '#views/hooks/use-slot-camera.js'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH } from '#views/styles/tokens.js'

const RANGE_DB = 60

/** One camera's peak level from −60 to 0 dBFS. A new level moves the bar without a render. */
export function LevelMeter ({ slot, isVertical, color, style }) {
  const styles = useStyles()
  const { audioLevels } = useControllers()
  const [fraction] = useState(() => new Animated.Value(0))
  const lacksLevels = useIsCapabilityMissing(useSlotCamera(slot), 'audio-levels')

  useEffect(() => audioLevels.subscribeSlotLevel(slot, (level) => {
    fraction.setValue(level ? clampValue(1 + level.peakDbfs / RANGE_DB, 0, 1) : 0)
  }), [audioLevels, fraction, slot])

  // An empty meter would read as silence.
  if (lacksLevels) return null

  const transformStyle = isVertical
    ? { transformOrigin: 'bottom', transform: [{ scaleY: fraction }] }
    : { transformOrigin: 'left', transform: [{ scaleX: fraction }] }

  return (
    <View aria-hidden style={[isVertical ? styles.verticalTrack : styles.horizontalTrack, style]}>
      <Animated.View style={[styles.bar, color && { backgroundColor: color }, transformStyle]} />
    </View>
  )
}

/** This device's own microphone. */
export function LocalLevelMeter () {
  return <LevelMeter slot={useSelector(selectLocalSlot) ?? 1} />
}

const useStyles = createStylesHook((colors) => ({
  verticalTrack: { width: 4, backgroundColor: colors.backdrop },
  // The padding outlines the bar, which is otherwise invisible on a light button.
  horizontalTrack: { height: 5, padding: BORDER_WIDTH, backgroundColor: colors.surface },
  bar: { flex: 1, backgroundColor: colors.text }
}))
