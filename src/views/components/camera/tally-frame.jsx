import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHost, selectLocalSlot } from '#core/peers/membership/membership-slice.js'
import { selectIsRolling, selectOnAirSlot } from '#core/shoot/session/session-selectors.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'

export const TALLY_FRAME_WIDTH = 8

// A camera that has lost its host no longer knows which slot is on air.
const selectIsOnAir = (state) =>
  selectIsRolling(state) &&
  selectOnAirSlot(state) === selectLocalSlot(state) &&
  selectHost(state)?.connection !== 'lost'

/** The red frame around the screen of the phone that is on air. */
export function TallyFrame () {
  const styles = useStyles()
  return useSelector(selectIsOnAir) && <View style={[StyleSheet.absoluteFill, styles.frame]} />
}

/** The words that go with the frame. `isLarge` makes them readable across a room. */
export function TallyLabel ({ isLarge }) {
  const styles = useStyles()

  return useSelector(selectIsOnAir) && (
    <AppText
      role='status'
      variant={isLarge ? 'display' : 'title'}
      color='onTally'
      allowFontScaling={false}
      style={styles.label}
    >
      On air
    </AppText>
  )
}

const useStyles = createStylesHook((colors) => ({
  frame: { borderWidth: TALLY_FRAME_WIDTH, borderColor: colors.tally, pointerEvents: 'none' },
  label: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.tally,
    textTransform: 'uppercase'
  }
}))
