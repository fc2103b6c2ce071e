import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { clampValue } from '#core/foundation/common/numbers.js'
import { SLOTS } from '#core/foundation/common/slots.js'
import { useIsTablet } from '#views/hooks/use-is-tablet.js'
import { SPACING } from '#views/styles/tokens.js'

import { SwitcherButton } from './switcher-button.jsx'
import { SwitcherGrid } from './switcher-grid.jsx'

const MIN_HEIGHT = 288
const MAX_HEIGHT = 376

/** The Lead's buttons, within a thumb's reach: a column on a phone, and a grid in a tablet's dock. */
export function SwitcherRail () {
  const { width, height } = useWindowDimensions()
  if (useIsTablet()) return <SwitcherGrid />

  // It depends on the window alone, so the buttons stay under the thumb when a panel opens.
  const railHeight = width > height ? '100%' : clampValue(height * 0.45, MIN_HEIGHT, MAX_HEIGHT)
  return (
    <View role='group' aria-label='Switcher' style={[styles.rail, { height: railHeight }]}>
      {SLOTS.map((slot) => <SwitcherButton key={slot} slot={slot} />)}
    </View>
  )
}

const styles = StyleSheet.create({
  rail: { width: 88, maxHeight: MAX_HEIGHT, gap: SPACING.sm }
})
