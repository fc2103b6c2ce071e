import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet, View } from 'react-native'

import { selectPlayableClips } from '#core/editing/editor/editor-selectors.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { useColors } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'
import { formatFrameDuration } from '#views/texts/format.js'

/** Returns the clip's camera and its range in the edit, or nothing if the edit has removed that range. */
function describeClip (clip, { spans, fps }) {
  const clipSpans = spans.filter(({ placements }) => placements.some((placement) => placement.clip === clip))
  if (clipSpans.length === 0) return []
  const [startText, endText] =
    [clipSpans[0].outputStartFrame, clipSpans.at(-1).outputEndFrame].map((frame) => formatFrameDuration(frame, fps))
  return `camera ${clip.slot}, ${startText}–${endText}`
}

export function UnalignedClipsNote ({ takes, timeline }) {
  const colors = useColors()
  const clipTexts = takes.flatMap(selectPlayableClips)
    .filter(({ isAligned, isMoved }) => isAligned === false && !isMoved)
    .flatMap((clip) => describeClip(clip, timeline))
  if (clipTexts.length === 0) return null

  return (
    <View style={styles.note}>
      <TriangleAlert aria-hidden size={16} color={colors.warning} />
      <AppText variant='caption' maxFontSizeMultiplier={1.2} style={styles.text}>
        May be out of sync: {clipTexts.join('; ')}. The timing is an estimate, so check it with Sync.
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 }
})
