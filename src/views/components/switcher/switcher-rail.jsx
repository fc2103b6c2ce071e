import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { SLOTS } from '#core/foundation/common/slots.js'
import { SPACING } from '#views/styles/tokens.js'

import { SwitcherButton } from './switcher-button.jsx'

const TABLET_MIN_EDGE = 600

/** The Lead's column of buttons. It never grows beyond a thumb's reach. */
export function SwitcherRail () {
  const { width, height } = useWindowDimensions()
  const isTablet = Math.min(width, height) >= TABLET_MIN_EDGE

  return (
    <View role='group' aria-label='Switcher' style={[styles.rail, isTablet && styles.tabletRail]}>
      {SLOTS.map((slot) => <SwitcherButton key={slot} slot={slot} numberSize={isTablet ? 44 : 28} />)}
    </View>
  )
}

const styles = StyleSheet.create({
  rail: { width: 88, height: '100%', maxHeight: 376, gap: SPACING.sm },
  tabletRail: { width: 120, maxHeight: 480 }
})
