import { useState } from 'react'
import { View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { createStylesHook } from '#views/styles/theme.js'
import { MIN_TARGET_SIZE } from '#views/styles/tokens.js'
import { formatDuration } from '#views/texts/format.js'

import { usePlaybackValue, useSharedFrame } from './use-playback.js'

const THUMB_WIDTH = 12
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const ACCESSIBILITY_STEP_FRACTION = 0.02

/** Moves the playhead across the whole edit, at any zoom. */
export function Scrubber ({ playback, timeline: { fps, frameCount } }) {
  const styles = useStyles()
  const [width, setWidth] = useState(THUMB_WIDTH)
  const frameWidth = (width - THUMB_WIDTH) / Math.max(1, frameCount - 1)
  const second = usePlaybackValue(playback, ({ frame }) => Math.floor(frame / fps))
  const sharedFrame = useSharedFrame(playback)
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: sharedFrame.get() * frameWidth }] }),
    [sharedFrame, frameWidth]
  )
  const seekToTouch = ({ x }) => playback.seekToFrame(Math.round((x - THUMB_WIDTH / 2) / frameWidth))
  const gesture = usePanGesture({ runOnJS: true, minDistance: 0, onBegin: seekToTouch, onUpdate: seekToTouch })

  function handleAccessibilityAction ({ nativeEvent: { actionName } }) {
    const stepFrameCount = Math.ceil(frameCount * ACCESSIBILITY_STEP_FRACTION)
    playback.seekToFrame(playback.getState().frame + (actionName === 'increment' ? stepFrameCount : -stepFrameCount))
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role='slider'
        aria-label='Playhead'
        aria-valuemin={0}
        aria-valuemax={Math.floor(frameCount / fps)}
        aria-valuenow={second}
        aria-valuetext={formatDuration(second * 1000)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={styles.scrubber}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={styles.track} />
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  )
}

const useStyles = createStylesHook((colors) => ({
  scrubber: { flex: 1, height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: { height: 4, backgroundColor: colors.border },
  thumb: { position: 'absolute', width: THUMB_WIDTH, height: 24, backgroundColor: colors.text }
}))
