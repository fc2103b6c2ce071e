import { memo } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'

import { PAGE_COLUMN_STYLE, SPACING } from '#views/styles/tokens.js'

const Separator = memo(function Separator () {
  return <View style={styles.separator} />
})

/** The virtualised content of a `Screen` that is not scrollable itself. Items are keyed by `id`. */
export function PageList (listProps) {
  return (
    <FlatList
      windowSize={5}
      maxToRenderPerBatch={3}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={PAGE_COLUMN_STYLE}
      {...listProps}
    />
  )
}

const styles = StyleSheet.create({
  separator: { height: SPACING.sm }
})
