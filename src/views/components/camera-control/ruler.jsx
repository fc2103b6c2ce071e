import { useRef, useState } from 'react'
import { View } from 'react-native'
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler'

import { clampValue, findNearestValue } from '#core/foundation/common/numbers.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, MIN_TARGET_SIZE } from '#views/styles/tokens.js'

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const SCALE_WIDTH = 720
const TICK_SPACING_RANGE = [6, 24]
const MAJOR_TICK_INTERVAL = 5
const NEEDLE_WIDTH = 3

/** A scale of `stops` that is dragged under a fixed needle. A tap on either side moves it by one stop. */
export function Ruler ({ label, stops, value, valueText, onChange }) {
  const styles = useStyles()
  const [{ width }, handleLayout] = useLayoutSize()
  // The scale follows the finger at once, and then rests on the value that the camera confirms.
  const [draggedIndex, setDraggedIndex] = useState(null)
  const dragRef = useRef(null)
  const valueIndex = value === null ? Math.floor(stops.length / 2) : stops.indexOf(findNearestValue(stops, value))
  const spacing = clampValue(Math.round(SCALE_WIDTH / stops.length), ...TICK_SPACING_RANGE)
  const clampIndex = (index) => clampValue(index, 0, stops.length - 1)
  const stepValue = (isIncrement) => onChange(stops[clampIndex(valueIndex + (isIncrement ? 1 : -1))])

  function handleDrag ({ translationX }) {
    const index = clampIndex(dragRef.current.startIndex - Math.round(translationX / spacing))
    if (index === dragRef.current.index) return
    dragRef.current.index = index
    setDraggedIndex(index)
    onChange(stops[index])
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      onActivate: () => { dragRef.current = { startIndex: valueIndex, index: valueIndex } },
      onUpdate: (event) => handleDrag(event),
      onDeactivate: () => setDraggedIndex(null)
    }),
    useTapGesture({ runOnJS: true, onActivate: ({ x }) => stepValue(x > width / 2) })
  )

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role='slider'
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={stops.length - 1}
        aria-valuenow={valueIndex}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={styles.ruler}
        onAccessibilityAction={({ nativeEvent }) => stepValue(nativeEvent.actionName === 'increment')}
        onLayout={handleLayout}
      >
        {stops.map((_, index) => {
          const left = Math.round(width / 2) + (index - (draggedIndex ?? valueIndex)) * spacing
          const isMajor = index % MAJOR_TICK_INTERVAL === 0
          if (left <= 0 || left >= width) return null
          return <View key={index} style={[styles.tick, isMajor && styles.major, { left }]} />
        })}
        <View style={[styles.tick, styles.needle, { left: Math.round(width / 2) - BORDER_WIDTH }]} />
      </View>
    </GestureDetector>
  )
}

const useStyles = createStylesHook((colors) => ({
  ruler: { flex: 1, height: MIN_TARGET_SIZE, justifyContent: 'center' },
  tick: {
    position: 'absolute', width: BORDER_WIDTH, height: 8, backgroundColor: colors.textSecondary, pointerEvents: 'none'
  },
  major: { height: 16 },
  needle: { width: NEEDLE_WIDTH, height: 32, backgroundColor: colors.text }
}))
