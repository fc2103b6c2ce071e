import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'

import { MaxFontScaleContext } from '#views/components/common/app-text.jsx'
import { MAX_CONTENT_WIDTH, MAX_PINNED_FONT_SCALE, SPACING } from '#views/styles/tokens.js'

import { ProblemAlert } from './problem-alert.jsx'

const MAX_WINDOW_FRACTION = 0.3

/** A ProblemAlert outside a page's scrolling content. A long one scrolls, so that the content keeps its space. */
export function AlertBar ({ style, ...alertProps }) {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION

  return (
    <ScrollView persistentScrollbar style={[styles.bar, { maxHeight }, style]} contentContainerStyle={styles.content}>
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}><ProblemAlert {...alertProps} /></MaxFontScaleContext>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginVertical: SPACING.sm },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACING.md }
})
