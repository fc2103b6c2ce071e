import { StyleSheet, View } from 'react-native'

import { SPACING } from '#views/styles/tokens.js'

/** A row of stacked buttons of equal width. */
export const ToolRow = ({ children }) => <View style={styles.row}>{children}</View>

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs }
})
