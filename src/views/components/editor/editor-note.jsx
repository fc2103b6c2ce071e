import { StyleSheet, View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { useColors } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'

/** A remark about the take, above the tools. `iconColor` is a role token, and `children` are buttons. */
export function EditorNote ({ icon: Icon, iconColor = 'text', text, children }) {
  const colors = useColors()

  return (
    <View role='status' style={styles.note}>
      <Icon aria-hidden size={16} color={colors[iconColor]} />
      <AppText variant='caption' maxFontSizeMultiplier={1.2} style={styles.text}>{text}</AppText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 }
})
