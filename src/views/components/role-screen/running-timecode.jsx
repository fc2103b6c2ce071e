import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { formatTimecode } from '#core/foundation/timecode/timecode.js'
import { selectIndicatorState } from '#core/shoot/session/camera-state.js'
import {
  selectIsRolling, selectNextTakeNumber, selectTakeFps, selectTakeLimitMs
} from '#core/shoot/session/session-selectors.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { usePolledValue } from '#views/hooks/use-polled-value.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { createStylesHook } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'
import { formatDuration } from '#views/texts/format.js'

// The repaint interval of the timecode. Faster changes of the frame digits are unreadable, and use more battery.
const TIMECODE_INTERVAL_MS = 75
const ELAPSED_INTERVAL_MS = 200
const LIMIT_WARNING_MS = 30_000
const CAPTION_PROPS = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1.2 }
const INACTIVE_TEXTS = { starting: 'Starting', stopped: 'NOT RECORDING', unknown: 'No contact' }

const floorToSecondMs = (durationUs) => durationUs === null ? null : Math.floor(durationUs / 1e6) * 1000

/** The shared timecode, with the elapsed time or the next take's number. A tick renders one text only. */
export function RunningTimecode ({ isLarge }) {
  const styles = useStyles()
  const isRolling = useSelector(selectIsRolling)

  return (
    <View role='timer' aria-label='Timecode' style={[styles.container, !isLarge && styles.row]}>
      <TimecodeText style={isLarge ? styles.largeTimecode : styles.timecode} />
      {isRolling ? <RecordingIndicator /> : <NextTakeText />}
    </View>
  )
}

function TimecodeText ({ style }) {
  const { session } = useControllers()
  const fps = useSelector(selectTakeFps)
  const frame = usePolledValue(() => session.getTimecodeFrame(), TIMECODE_INTERVAL_MS)

  return (
    <AppText variant='timecode' maxFontSizeMultiplier={1} style={style}>
      {frame === null ? '--:--:--:--' : formatTimecode({ frame, fps })}
    </AppText>
  )
}

/** REC and its time show only while frames are known to be written. */
export function RecordingIndicator () {
  const styles = useStyles()
  const state = useSelector(selectIndicatorState)
  if (state === 'recording') return <View style={styles.status}><View style={styles.dot} /><ElapsedText /></View>

  return (
    <AppText {...CAPTION_PROPS} color={state === 'starting' ? 'text' : 'warning'}>
      {INACTIVE_TEXTS[state]}
    </AppText>
  )
}

function ElapsedText () {
  const { session } = useControllers()
  const limitMs = useSelector(selectTakeLimitMs)
  const elapsedMs = usePolledValue(() => floorToSecondMs(session.getElapsedUs()), ELAPSED_INTERVAL_MS)
  // A device that joins during a take learns that it is rolling before its clock is in sync.
  if (elapsedMs === null) return <AppText {...CAPTION_PROPS}>REC</AppText>
  const isNearLimit = limitMs !== null && limitMs - elapsedMs <= LIMIT_WARNING_MS

  return (
    <AppText {...CAPTION_PROPS} color={isNearLimit ? 'warning' : 'text'}>
      {limitMs === null ? `REC ${formatDuration(elapsedMs)}` : `REC ${formatDuration(limitMs - elapsedMs)} left`}
    </AppText>
  )
}

function NextTakeText () {
  const takeNumber = useSelector(selectNextTakeNumber)
  const limitMs = useSelector(selectTakeLimitMs)

  return takeNumber !== null && (
    <AppText {...CAPTION_PROPS} color='textSecondary'>
      {limitMs === null ? `Take ${takeNumber}` : `Take ${takeNumber} · ${formatDuration(limitMs)} max`}
    </AppText>
  )
}

const useStyles = createStylesHook((colors) => ({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  row: { flexDirection: 'row', gap: SPACING.sm },
  timecode: { flexShrink: 0, fontSize: 16, lineHeight: 20 },
  largeTimecode: { fontSize: 40, lineHeight: 48 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.tally }
}))
