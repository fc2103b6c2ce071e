import { memo } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'

import { MAX_CONTENT_WIDTH, SPACING } from '#views/styles/tokens.js'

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
      contentContainerStyle={styles.content}
      {...listProps}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', padding: SPACING.md },
  separator: { height: SPACING.sm }
})
