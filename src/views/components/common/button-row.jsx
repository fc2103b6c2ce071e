import { Children } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '#views/styles/tokens.js'

/** Lays buttons side by side across the full width, and wraps them when their labels do not fit. */
export function ButtonRow ({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' }
})
