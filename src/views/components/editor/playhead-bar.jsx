import { View } from 'react-native'

import { findMovableCut, findSpeechFrame, listRemovalsAtFrame } from '#core/editing/editor/cuts.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { createStylesHook } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'
import { formatFrameLength } from '#views/texts/format.js'

import { usePlaybackValue } from './use-playback.js'

const RANGE_HINT = 'Move to the range’s other end, then tap a camera, Delete or Export.'
const SPEECH_SEARCH_SECONDS = 3

/** On the video's lower edge: the actions for the cut or the notch on which the playhead rests. */
export function PlayheadBar ({ composition, playback, timeline, levels, isSelecting, onMoveCut }) {
  const styles = useStyles()
  const { editor } = useControllers()
  const frame = usePlaybackValue(playback, (state) => state.isPlaying ? null : state.frame)
  if (isSelecting) {
    return (
      <AppText variant='caption' aria-live='polite' maxFontSizeMultiplier={1.2} style={styles.hint}>
        {RANGE_HINT}
      </AppText>
    )
  }
  if (frame === null) return null
  const cut = findMovableCut(timeline, frame)

  return (
    <View style={styles.bar}>
      {cut && <CutButtons timeline={timeline} levels={levels} cut={cut} onMoveCut={onMoveCut} />}
      {listRemovalsAtFrame(timeline, frame).map((removal, index) => (
        <OverlayButton
          key={index}
          label={`Restore ${formatFrameLength(removal.endFrame - removal.startFrame, timeline.fps)}`}
          onPress={() => editor.restoreRemoval(composition.id, removal)}
        />
      ))}
    </View>
  )
}

function CutButtons ({ timeline, levels, cut, onMoveCut }) {
  const { notices } = useControllers()
  const { frame, minFrame, maxFrame } = cut
  const radiusFrames = SPEECH_SEARCH_SECONDS * timeline.fps
  const speechFrame = levels ? findSpeechFrame({ timeline, levels, cut, frame, radiusFrames }) : frame
  const getMoveProps = (targetFrame) => ({
    disabled: targetFrame === frame || targetFrame < minFrame || targetFrame > maxFrame,
    onPress: () => onMoveCut(cut, targetFrame)
  })
  const speechProps = speechFrame === null
    ? { onPress: () => notices.showNotice('editor/no-speech-onset', { slot: cut.nextSlot }) }
    : getMoveProps(speechFrame)

  return (
    <>
      <OverlayButton label='Cut −1' aria-label='Move the cut one frame earlier' {...getMoveProps(frame - 1)} />
      <OverlayButton label='To speech' aria-label='Move the cut to speech' {...speechProps} />
      <OverlayButton label='Cut +1' aria-label='Move the cut one frame later' {...getMoveProps(frame + 1)} />
    </>
  )
}

export function SpeedButton ({ playback }) {
  const styles = useStyles()
  const speed = usePlaybackValue(playback, (state) => state.speed)
  const toggleSpeed = () => playback.setSpeed(speed === 1 ? 2 : 1)
  const label = `${speed}×`
  return <OverlayButton label={label} aria-label={`Speed ${label}`} style={styles.speed} onPress={toggleSpeed} />
}

// The outer view's background keeps a disabled button, which is translucent, legible on the video.
function OverlayButton ({ style, ...buttonProps }) {
  const styles = useStyles()
  return <View style={[styles.background, style]}><Button isCompact style={styles.button} {...buttonProps} /></View>
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    position: 'absolute',
    bottom: SPACING.xs,
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xs,
    pointerEvents: 'box-none'
  },
  background: { flexShrink: 1, backgroundColor: colors.surfaceOverlay },
  button: { flexGrow: 1, backgroundColor: 'transparent' },
  speed: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  hint: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.surfaceOverlay
  }
}))
