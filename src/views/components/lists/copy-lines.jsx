import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet, View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { useColors } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'

/** The `lines` of texts/copy-texts.js, in a delete dialog. */
export function CopyLines ({ lines }) {
  const colors = useColors()

  return lines.map(({ text, isWarning }) => (
    <View key={text} style={styles.line}>
      {isWarning && <View style={styles.icon}><TriangleAlert size={16} color={colors.error} /></View>}
      <AppText color={isWarning ? 'error' : 'text'} style={styles.text}>{text}</AppText>
    </View>
  ))
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.sm },
  icon: { paddingTop: SPACING.xs / 2 },
  text: { flex: 1 }
})
