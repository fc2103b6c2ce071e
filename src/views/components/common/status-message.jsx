import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { useColors } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'

import { AppText } from './app-text.jsx'

/** The empty, busy, denied or failed state of a screen or list. `children` are the buttons for the next step. */
export function StatusMessage ({ icon: Icon, isBusy, title, message, children }) {
  const colors = useColors()

  return (
    <View style={styles.container}>
      {isBusy && <ActivityIndicator color={colors.text} aria-hidden />}
      {Icon && <Icon size={32} strokeWidth={1.5} color={colors.textSecondary} />}
      {Boolean(title) && <AppText role='heading' aria-level={2} variant='heading' style={styles.text}>{title}</AppText>}
      {Boolean(message) && <AppText color='textSecondary' style={styles.text}>{message}</AppText>}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { maxWidth: 520, textAlign: 'center' }
})
