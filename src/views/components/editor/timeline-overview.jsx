import { memo, useState } from 'react'
import { View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

import { createStylesHook, useColors } from '#views/styles/theme.js'
import { MIN_TARGET_SIZE } from '#views/styles/tokens.js'
import { formatDuration } from '#views/texts/format.js'

import { layOutBlocks } from './lane-layout.js'
import { listSlotPaths } from './lane-paths.js'
import { usePlaybackValue, useSharedFrame } from './use-playback.js'

const THUMB_WIDTH = 12
const TRACK_HEIGHT = 12
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const ACCESSIBILITY_STEP_FRACTION = 0.02

/** The whole edit, with a frame around the part that the lane shows. A touch moves the playhead. */
export function TimelineOverview ({ playback, timeline, visibleFrameCount }) {
  const { fps, frameCount } = timeline
  const styles = useStyles()
  const [width, setWidth] = useState(THUMB_WIDTH)
  const frameWidth = (width - THUMB_WIDTH) / Math.max(1, frameCount - 1)
  const second = usePlaybackValue(playback, ({ frame }) => Math.floor(frame / fps))
  const sharedFrame = useSharedFrame(playback)
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: sharedFrame.get() * frameWidth }] }),
    [sharedFrame, frameWidth]
  )
  const thumbWidth = Math.max(THUMB_WIDTH, visibleFrameCount < frameCount ? visibleFrameCount * frameWidth : 0)
  const thumbBounds = { left: (THUMB_WIDTH - thumbWidth) / 2, width: thumbWidth }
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
        style={styles.overview}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Track timeline={timeline} width={width - THUMB_WIDTH} />
        <Animated.View style={[styles.thumb, thumbBounds, thumbStyle]} />
      </View>
    </GestureDetector>
  )
}

const Track = memo(function Track ({ timeline: { segments, frameCount }, width }) {
  const styles = useStyles()
  const { slotColors } = useColors()
  if (width <= 0) return null
  const blocks = layOutBlocks(segments, { startFrame: 0, endFrame: frameCount, frameWidth: width / frameCount })

  return (
    <View style={styles.track}>
      <Svg width={width} height={TRACK_HEIGHT}>
        {listSlotPaths({ blocks, slotColors, top: 0, height: TRACK_HEIGHT })
          .map((path) => path.d !== '' && <Path key={path.fill} {...path} />)}
      </Svg>
    </View>
  )
})

const useStyles = createStylesHook((colors) => ({
  overview: { flex: 1, height: MIN_TARGET_SIZE, justifyContent: 'center', overflow: 'hidden' },
  track: { position: 'absolute', left: THUMB_WIDTH / 2, opacity: 0.7 },
  thumb: { position: 'absolute', height: 2 * TRACK_HEIGHT, borderWidth: 2, borderColor: colors.text }
}))
