import { StyleSheet, View } from 'react-native'

import { SLOTS } from '#core/foundation/common/slots.js'
import { SPACING } from '#views/styles/tokens.js'

import { SwitcherButton } from './switcher-button.jsx'

const ROWS = [SLOTS.slice(0, 2), SLOTS.slice(2)]

/** Two rows of numbered buttons, which fill the space that they are given. */
export function SwitcherGrid () {
  return (
    <View role='group' aria-label='Switcher' style={styles.grid}>
      {ROWS.map((slots) => (
        <View key={slots[0]} style={styles.row}>
          {slots.map((slot) => <SwitcherButton key={slot} slot={slot} />)}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: SPACING.sm },
  row: { flex: 1, flexDirection: 'row', gap: SPACING.sm }
})
