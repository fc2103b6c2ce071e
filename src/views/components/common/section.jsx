import { StyleSheet, View } from 'react-native'

import { SPACING } from '#views/styles/tokens.js'

import { AppText } from './app-text.jsx'

export function Section ({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role='heading' aria-level={2} variant='label' color='textSecondary'>{title}</AppText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm }
})
