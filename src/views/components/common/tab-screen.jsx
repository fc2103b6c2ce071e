import { StyleSheet, View } from 'react-native'

import { MAX_CONTENT_WIDTH, MAX_PINNED_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from '#views/styles/tokens.js'

import { AppText } from './app-text.jsx'
import { Screen } from './screen.jsx'

const EDGES_ABOVE_TAB_BAR = ['top', 'left', 'right']

/** The Screen of a home tab, which has a large title and no Back. `titleMark` follows the title. */
export function TabScreen ({ title, titleMark, headerAction, isTabBarHidden, ...screenProps }) {
  const header = (
    <View style={styles.header}>
      <AppText role='heading' variant='title' maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>{title}</AppText>
      {titleMark}
      <View style={styles.action}>{headerAction}</View>
    </View>
  )

  return <Screen header={header} edges={isTabBarHidden ? undefined : EDGES_ABOVE_TAB_BAR} {...screenProps} />
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: MIN_TARGET_SIZE,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.md
  },
  action: { marginLeft: 'auto' }
})
