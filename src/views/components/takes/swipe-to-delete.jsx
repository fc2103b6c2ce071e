import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'
import { View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { clampValue } from '#core/foundation/common/numbers.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'

const ACTION_WIDTH = 112
const ACTIVATION_DISTANCE = 10

/**
 * A swipe to the left calls `onDelete`, and the row slides back while the question is asked. A row mounts one gesture
 * and one animated view; the library's Swipeable mounts several of each, which drops frames in a long list.
 */
export function SwipeToDelete ({ onSwipeStart, onDelete, children }) {
  const styles = useStyles()
  const [hasSwiped, setHasSwiped] = useState(false)
  const offsetX = useSharedValue(0)
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }), [offsetX])
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      setHasSwiped(true)
      onSwipeStart()
    },
    onUpdate: ({ translationX }) => offsetX.set(clampValue(translationX, -ACTION_WIDTH, 0)),
    onDeactivate: ({ translationX, canceled }) => {
      offsetX.set(withTiming(0))
      if (!canceled && translationX < -ACTION_WIDTH / 2) onDelete()
    }
  })

  return (
    <View style={styles.container}>
      {hasSwiped && <DeleteAction />}
      <GestureDetector gesture={gesture} touchAction='pan-y'>
        <Animated.View style={rowStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  )
}

function DeleteAction () {
  const styles = useStyles()
  const colors = useColors()

  return (
    <View aria-hidden style={styles.action}>
      <Trash2 size={20} color={colors.surface} />
      <AppText variant='button' color='surface' maxFontSizeMultiplier={1.3}>Delete</AppText>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  container: { overflow: 'hidden' },
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.error
  }
}))
