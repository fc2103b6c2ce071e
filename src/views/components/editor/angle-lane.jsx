import { useRef } from 'react'
import { View } from 'react-native'
import {
  GestureDetector, useCompetingGestures, usePanGesture, usePinchGesture, useTapGesture
} from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { createStylesHook } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'

import { BLOCK_HEIGHT, LaneTile, MARKER_ROW_HEIGHT } from './lane-tile.jsx'
import { usePlaybackValue, useSharedFrame } from './use-playback.js'

const PLAYHEAD_WIDTH = 2

/**
 * At `zoom` 1 the whole edit fits, and a drag moves the playhead. Zoomed in, the playhead stays in the middle and a
 * drag moves the lane under it. Only the tiles around the playhead are mounted.
 */
export function AngleLane ({ playback, timeline, markers, anchorFrame, zoom, onPinch }) {
  const styles = useStyles()
  const [{ width }, handleLayout] = useLayoutSize()
  const frameWidth = width * zoom / timeline.frameCount
  const isZoomed = zoom > 1
  const gesture = useLaneGesture({ playback, width, frameWidth, isZoomed, onPinch })
  const tileIndex = usePlaybackValue(playback, ({ frame }) => Math.floor(frame * zoom / timeline.frameCount))
  const tileIndexes = [tileIndex - 1, tileIndex, tileIndex + 1]
    .filter((index) => width > 0 && index >= 0 && index < zoom)

  const sharedFrame = useSharedFrame(playback)
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: isZoomed ? width / 2 - sharedFrame.get() * frameWidth : 0 }]
  }), [isZoomed, width, frameWidth, sharedFrame])
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: isZoomed ? width / 2 : Math.min(sharedFrame.get() * frameWidth, width - PLAYHEAD_WIDTH) }]
  }), [isZoomed, width, frameWidth, sharedFrame])

  return (
    <GestureDetector gesture={gesture}>
      <View
        role='group'
        aria-label='Angles'
        style={styles.lane}
        onLayout={handleLayout}
      >
        <Animated.View style={[styles.content, contentStyle]}>
          {tileIndexes.map((index) => (
            <LaneTile
              key={index}
              timeline={timeline}
              markers={markers}
              index={index}
              width={width}
              frameWidth={frameWidth}
            />
          ))}
          {anchorFrame !== null && (
            <Selection sharedFrame={sharedFrame} anchorFrame={anchorFrame} frameWidth={frameWidth} laneWidth={width} />
          )}
        </Animated.View>
        <Animated.View style={[styles.playhead, playheadStyle]} />
      </View>
    </GestureDetector>
  )
}

function useLaneGesture ({ playback, width, frameWidth, isZoomed, onPinch }) {
  const dragStartFrameRef = useRef(0)
  const getFrameAt = (x) => isZoomed ? playback.getState().frame + (x - width / 2) / frameWidth : x / frameWidth

  return useCompetingGestures(
    usePinchGesture({ runOnJS: true, onUpdate: ({ scaleChange }) => onPinch(scaleChange) }),
    usePanGesture({
      runOnJS: true,
      maxPointers: 1,
      onActivate: () => { dragStartFrameRef.current = playback.getState().frame },
      onUpdate: ({ x, translationX }) => playback.seekToFrame(
        isZoomed ? Math.round(dragStartFrameRef.current - translationX / frameWidth) : getFrameAt(x)
      )
    }),
    useTapGesture({ runOnJS: true, onActivate: ({ x }) => playback.seekToFrame(getFrameAt(x)) })
  )
}

function Selection ({ sharedFrame, anchorFrame, frameWidth, laneWidth }) {
  const styles = useStyles()
  const boundsStyle = useAnimatedStyle(() => {
    const playheadX = sharedFrame.get() * frameWidth
    // The part that is off screen is left out, which keeps the view small at any zoom.
    const anchorX = Math.min(Math.max(anchorFrame * frameWidth, playheadX - laneWidth), playheadX + laneWidth)
    return { left: Math.min(anchorX, playheadX), width: Math.abs(playheadX - anchorX) + frameWidth }
  }, [sharedFrame, anchorFrame, frameWidth, laneWidth])

  return <Animated.View style={[styles.selection, boundsStyle]}><View style={styles.selectionFill} /></Animated.View>
}

const useStyles = createStylesHook((colors) => ({
  lane: { height: MARKER_ROW_HEIGHT + BLOCK_HEIGHT + SPACING.sm, overflow: 'hidden' },
  content: { height: MARKER_ROW_HEIGHT + BLOCK_HEIGHT },
  playhead: { position: 'absolute', top: SPACING.xs, bottom: 0, width: PLAYHEAD_WIDTH, backgroundColor: colors.text },
  selection: { position: 'absolute', bottom: -2, height: BLOCK_HEIGHT + 4, borderWidth: 2, borderColor: colors.text },
  selectionFill: { flex: 1, opacity: 0.3, backgroundColor: colors.text }
}))
