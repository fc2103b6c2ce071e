import GripVertical from 'lucide-react-native/icons/grip-vertical'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { AppText } from '#views/components/common/app-text.jsx'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { createStylesHook, useColors } from '#views/styles/theme.js'

import { layOutTiles } from './lane-layout.js'
import { LaneTile } from './lane-tile.jsx'
import { findHandleCut, useLaneGesture } from './use-lane-gesture.js'
import { usePlaybackValue, useSharedFrame } from './use-playback.js'

const PLAYHEAD_WIDTH = 2
const HANDLE_WIDTH = 12
const LEVELS_TEXTS = { loading: 'Reading the sound…', failed: 'No waveform. Reopen to try again.' }

/**
 * While the whole edit fits, a drag moves the playhead. Zoomed in, the playhead stays in the middle and a drag moves
 * the lane under it. Only the tiles around the playhead are mounted.
 *
 * @param {{ takes, timeline, markers, levels, slots, rows }} props.content `slots` are those that have a waveform.
 */
export function AngleLane ({ playback, content, levelsStatus, anchorFrame, visibleFrameCount, onPinch, onMoveCut }) {
  const { timeline, rows } = content
  const styles = useStyles()
  const [{ width }, handleLayout] = useLayoutSize()
  const frameWidth = width / visibleFrameCount
  const isZoomed = visibleFrameCount < timeline.frameCount
  const isSelecting = anchorFrame !== null
  const { gesture, cutDrag, isPinching } =
    useLaneGesture({ playback, content, width, frameWidth, isZoomed, onPinch, onMoveCut: !isSelecting && onMoveCut })
  const fixedFrame = cutDrag?.centerFrame ?? null
  const { tileWidth, frameWidth: tileFrameWidth, scaleX } =
    layOutTiles({ laneWidth: width, frameWidth, isZoomed, isPinching })
  const tileIndex =
    usePlaybackValue(playback, ({ frame }) => Math.floor((fixedFrame ?? frame) * tileFrameWidth / tileWidth))
  const tileIndexes = (isZoomed ? [tileIndex - 1, tileIndex, tileIndex + 1] : [0])
    .filter((index) => index >= 0 && index * tileWidth < timeline.frameCount * tileFrameWidth)

  const sharedFrame = useSharedFrame(playback)
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: isZoomed ? width / 2 - (fixedFrame ?? sharedFrame.get()) * frameWidth : 0 }]
  }), [isZoomed, width, frameWidth, fixedFrame, sharedFrame])
  const playheadStyle = useAnimatedStyle(() => {
    const frame = sharedFrame.get()
    const x = isZoomed ? width / 2 + (frame - (fixedFrame ?? frame)) * frameWidth : frame * frameWidth
    return { transform: [{ translateX: Math.min(Math.max(0, x - PLAYHEAD_WIDTH / 2), width - PLAYHEAD_WIDTH) }] }
  }, [isZoomed, width, frameWidth, fixedFrame, sharedFrame])
  const overlayProps = { frameWidth, style: { top: rows.blockTop - 2, height: rows.blockHeight + 4 } }
  const selectionFrame = cutDrag?.cut.frame ?? anchorFrame

  return (
    <GestureDetector gesture={gesture}>
      <View role='group' aria-label='Angles' style={[styles.lane, { height: rows.height }]} onLayout={handleLayout}>
        <Animated.View style={[styles.content, contentStyle]}>
          <View collapsable={false} style={[styles.tiles, { transform: [{ scaleX }] }]}>
            {tileIndexes.map((index) => (
              // A tile that leaves one side is reused on the other, and a change of zoom reuses all three.
              <LaneTile key={index % 3} content={content} index={index} width={tileWidth} frameWidth={tileFrameWidth} />
            ))}
          </View>
          {selectionFrame !== null && (
            <Selection sharedFrame={sharedFrame} anchorFrame={selectionFrame} laneWidth={width} {...overlayProps} />
          )}
          {!isSelecting && (
            <CutHandle playback={playback} timeline={timeline} isDragged={cutDrag !== null} {...overlayProps} />
          )}
        </Animated.View>
        {levelsStatus in LEVELS_TEXTS && (
          <AppText variant='caption' color='textSecondary' maxFontSizeMultiplier={1} style={styles.status}>
            {LEVELS_TEXTS[levelsStatus]}
          </AppText>
        )}
        <Animated.View style={[styles.playhead, playheadStyle]} />
      </View>
    </GestureDetector>
  )
}

function CutHandle ({ playback, timeline, isDragged, frameWidth, style }) {
  const styles = useStyles()
  const colors = useColors()
  const frame =
    usePlaybackValue(playback, (state) => isDragged ? state.frame : findHandleCut(timeline, state, frameWidth)?.frame)
  const left = frame * frameWidth - HANDLE_WIDTH / 2

  return frame !== undefined && (
    <View role='separator' aria-label='Cut handle' style={[styles.handle, style, { left }]}>
      <GripVertical aria-hidden size={22} strokeWidth={0.5} color={colors.surface} fill={colors.surface} />
    </View>
  )
}

function Selection ({ sharedFrame, anchorFrame, frameWidth, laneWidth, style }) {
  const styles = useStyles()
  const boundsStyle = useAnimatedStyle(() => {
    const playheadX = sharedFrame.get() * frameWidth
    // The part that is off screen is left out, which keeps the view small at any zoom.
    const anchorX = Math.min(Math.max(anchorFrame * frameWidth, playheadX - laneWidth), playheadX + laneWidth)
    return { left: Math.min(anchorX, playheadX), width: Math.abs(playheadX - anchorX) + frameWidth }
  }, [sharedFrame, anchorFrame, frameWidth, laneWidth])

  return (
    <Animated.View style={[styles.selection, style, boundsStyle]}><View style={styles.selectionFill} /></Animated.View>
  )
}

const useStyles = createStylesHook((colors) => ({
  // The lane is the target of every touch, because a tile can unmount under a finger.
  lane: { overflow: 'hidden', pointerEvents: 'box-only' },
  content: { flex: 1 },
  tiles: { flex: 1, transformOrigin: 'left' },
  status: { position: 'absolute', bottom: 12, alignSelf: 'center' },
  playhead: { position: 'absolute', top: 0, bottom: 0, width: PLAYHEAD_WIDTH, backgroundColor: colors.text },
  handle: {
    position: 'absolute',
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text
  },
  selection: { position: 'absolute', borderWidth: 2, borderColor: colors.text },
  selectionFill: { flex: 1, opacity: 0.3, backgroundColor: colors.text }
}))
