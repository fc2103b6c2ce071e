import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'

import { formatTimecode } from '#core/foundation/timecode/timecode.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { SPACING } from '#views/styles/tokens.js'
import { formatCount } from '#views/texts/format.js'

import { usePlaybackValue } from './use-playback.js'

export function TransportBar ({ playback, timeline, anchorFrame }) {
  const isPlaying = usePlaybackValue(playback, (state) => state.isPlaying)
  const stepFrame = (frameCount) => playback.seekToFrame(playback.getState().frame + frameCount)
  const togglePlayback = isPlaying ? playback.pause : playback.play

  return (
    <View style={styles.bar}>
      <Readout playback={playback} timeline={timeline} anchorFrame={anchorFrame} />
      <Button label='Previous frame' icon={ChevronLeft} isIconOnly onPress={() => stepFrame(-1)} />
      <Button label={isPlaying ? 'Pause' : 'Play'} isCompact style={styles.playButton} onPress={togglePlayback} />
      <Button label='Next frame' icon={ChevronRight} isIconOnly onPress={() => stepFrame(1)} />
    </View>
  )
}

function Readout ({ playback, timeline: { fps, switchCount }, anchorFrame }) {
  const frame = usePlaybackValue(playback, (state) => state.frame)

  return (
    <View style={styles.readout}>
      <AppText variant='timecode' numberOfLines={1} maxFontSizeMultiplier={1}>{formatTimecode({ frame, fps })}</AppText>
      <AppText variant='caption' color='textSecondary' numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {anchorFrame === null
          ? formatCount(switchCount, 'switch', 'switches')
          : `Range ${formatTimecode({ frame: Math.abs(frame - anchorFrame) + 1, fps })}`}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  readout: { flex: 1 },
  playButton: { minWidth: 64 }
})
