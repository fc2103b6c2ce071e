import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { isCameraUsable } from '#core/shoot/session/camera-state.js'
import { selectIsRolling, selectOnAirSlot } from '#core/shoot/session/session-selectors.js'
import { Badge } from '#views/components/common/badge.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/tokens.js'
import { joinDetails } from '#views/texts/format.js'

const MIN_FULL_CAPTION_WIDTH = 176

/** `ON AIR`, `OPENS` or null. A camera that does not record has no tally. */
export const useTallyText = (camera) => useSelector((state) => {
  if (selectOnAirSlot(state) !== camera.slot || !isCameraUsable(camera)) return null
  return selectIsRolling(state) ? 'ON AIR' : 'OPENS'
})

/** The outline of a picture that is `width` wide, with its camera's number, name and tally. */
export function VideoFrame ({ camera, width }) {
  const styles = useStyles()
  const tallyText = useTallyText(camera)
  const isOnAir = tallyText === 'ON AIR'
  const isTallyOnly = Boolean(tallyText) && width < MIN_FULL_CAPTION_WIDTH
  // The tally comes first, because a long caption is truncated at its end.
  const caption = joinDetails(tallyText, !isTallyOnly && camera.name)

  return (
    <View style={[StyleSheet.absoluteFill, styles.frame, isOnAir && styles.tallyFrame, isTallyOnly && styles.wrap]}>
      <SlotChip slot={camera.slot} style={styles.chip} />
      <Badge label={caption} tone={isOnAir ? 'tally' : 'text'} style={styles.name} />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    alignContent: 'flex-end',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    pointerEvents: 'none'
  },
  tallyFrame: { borderWidth: 3, borderColor: colors.tally },
  wrap: { flexWrap: 'wrap' },
  chip: { height: 24 },
  name: { flexShrink: 1, paddingHorizontal: SPACING.xs }
}))
