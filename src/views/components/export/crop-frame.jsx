import { useRef } from 'react'
import { View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'

import { fitRectangle } from '#core/editing/render-plan/render-plan.js'
import { clampValue } from '#core/foundation/common/numbers.js'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH } from '#views/styles/tokens.js'

const ACCESSIBILITY_STEPS = { increment: 0.1, decrement: -0.1 }
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map((name) => ({ name }))

/** The part of `clip` that fills `outputSize`, over its fitted video. A drag moves it along the one free axis. */
export function CropFrame ({ clip, outputSize, previewSize, position, onChange }) {
  const styles = useStyles()
  const { x: left, y: top, width, height } = fitRectangle(clip, previewSize)
  const frame = fitRectangle(outputSize, { width, height })
  const isHorizontal = width - frame.width >= height - frame.height
  const dragRangePx = Math.max(1, width - frame.width, height - frame.height)
  const moveFrame = (value) => onChange(clampValue(value, 0, 1))
  const getTouchPosition = ({ x, y }) => (isHorizontal ? x : y) / dragRangePx
  const touchOffset = useRef(0)
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin (event) { touchOffset.current = position - getTouchPosition(event) },
    onUpdate: (event) => moveFrame(touchOffset.current + getTouchPosition(event))
  })

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role='slider'
        aria-label={`Frame of camera ${clip.slot}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * position)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={[styles.area, { left, top, width, height, flexDirection: isHorizontal ? 'row' : 'column' }]}
        onAccessibilityAction={({ nativeEvent }) => moveFrame(position + ACCESSIBILITY_STEPS[nativeEvent.actionName])}
      >
        <View style={[styles.excluded, { flexGrow: position }]} />
        <View style={[styles.frame, { width: frame.width, height: frame.height }]} />
        <View style={[styles.excluded, { flexGrow: 1 - position }]} />
      </View>
    </GestureDetector>
  )
}

const useStyles = createStylesHook((colors) => ({
  area: { position: 'absolute' },
  excluded: { backgroundColor: colors.backdrop },
  frame: { borderWidth: 2 * BORDER_WIDTH, borderColor: colors.text }
}))
