import { StyleSheet, View } from 'react-native'

import { clampValue } from '#core/foundation/common/numbers.js'
import { SLOTS } from '#core/foundation/common/slots.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { SPACING } from '#views/styles/tokens.js'

import { SwitcherButton } from './switcher-button.jsx'

const ROWS = [SLOTS.slice(0, 2), SLOTS.slice(2)]

/** The Deck's buttons, which fill the space that they are given. */
export function SwitcherGrid () {
  const [{ height }, handleLayout] = useLayoutSize()
  const numberSize = clampValue(Math.round(height / 7), 28, 120)

  return (
    <View role='group' aria-label='Switcher' style={styles.grid} onLayout={handleLayout}>
      {ROWS.map((slots) => (
        <View key={slots[0]} style={styles.row}>
          {slots.map((slot) => <SwitcherButton key={slot} slot={slot} numberSize={numberSize} hasDetails />)}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flex: 1, minHeight: 200, gap: SPACING.sm },
  row: { flex: 1, flexDirection: 'row', gap: SPACING.sm }
})
