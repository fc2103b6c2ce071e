import { Children } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { SPACING } from '#views/styles/tokens.js'

// In dp, at the default text size. Two columns fit the content of a small phone in landscape.
const MIN_COLUMN_WIDTH = 272

/** Lays `children` side by side where each has room for its text, and otherwise one under another. */
export function Columns ({ gap = SPACING.md, children }) {
  const flexBasis = MIN_COLUMN_WIDTH * Math.max(1, useWindowDimensions().fontScale)

  return (
    <View style={[styles.row, { gap }]}>
      {Children.map(children, (child) => child && <View style={[styles.column, { flexBasis, gap }]}>{child}</View>)}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 }
})
