import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import SkipBack from 'lucide-react-native/icons/skip-back'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { StyleSheet, View } from 'react-native'

import { findNextCut, findPreviousCut } from '#core/editing/editor/cuts.js'
import { formatTimecode } from '#core/foundation/timecode/timecode.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { formatCount, formatFrameLength } from '#views/texts/format.js'

import { usePlaybackValue } from './use-playback.js'

export function TransportBar ({ playback, timeline, anchorFrame }) {
  const isPlaying = usePlaybackValue(playback, (state) => state.isPlaying)
  const playProps = isPlaying
    ? { label: 'Pause', icon: Pause, onPress: playback.pause }
    : { label: 'Play', icon: Play, onPress: playback.play }
  const getStepProps = (findFrame) =>
    ({ variant: 'plain', isIconOnly: true, onPress: () => playback.seekToFrame(findFrame(playback.getState().frame)) })

  return (
    <View style={styles.bar}>
      <Readout playback={playback} timeline={timeline} anchorFrame={anchorFrame} />
      <Button label='Previous cut' icon={SkipBack} {...getStepProps((frame) => findPreviousCut(timeline, frame))} />
      <Button label='Previous frame' icon={ChevronLeft} {...getStepProps((frame) => frame - 1)} />
      <Button isIconOnly {...playProps} />
      <Button label='Next frame' icon={ChevronRight} {...getStepProps((frame) => frame + 1)} />
      <Button label='Next cut' icon={SkipForward} {...getStepProps((frame) => findNextCut(timeline, frame))} />
    </View>
  )
}

function Readout ({ playback, timeline: { fps, switchCount }, anchorFrame }) {
  const frame = usePlaybackValue(playback, (state) => state.frame)

  return (
    <View style={styles.readout}>
      <AppText variant='heading' numberOfLines={1} maxFontSizeMultiplier={1} style={styles.timecode}>
        {formatTimecode({ frame, fps })}
      </AppText>
      <AppText variant='caption' color='textSecondary' numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {anchorFrame === null
          ? formatCount(switchCount, 'switch', 'switches')
          : `Range ${formatFrameLength(Math.abs(frame - anchorFrame) + 1, fps)}`}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  readout: { flex: 1 },
  // Fits beside five buttons on a 360 dp screen.
  timecode: { fontSize: 15, lineHeight: 20 }
})
