import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'

import { createStylesHook, useColors } from '#views/styles/theme.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/tokens.js'

import { AppText } from './app-text.jsx'
import { Button } from './button.jsx'

/** What happened and what to do next. `tone` is `error`, `warning` or `info`; `children` are buttons. */
export function AlertBox ({ title, message, tone = 'error', onDismiss, children }) {
  const styles = useStyles()
  const colors = useColors()
  const color = tone === 'info' ? 'text' : tone
  const Icon = tone === 'info' ? Info : TriangleAlert

  return (
    <View role='alert' aria-live='polite' style={[styles.box, { borderColor: colors[color] }]}>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Icon size={16} color={colors[color]} />
          <AppText variant='button' color={color} style={styles.title}>{title}</AppText>
        </View>
        {Boolean(message) && <AppText>{message}</AppText>}
        {children}
      </View>
      {onDismiss && <Button label='Dismiss' icon={X} variant='plain' isIconOnly onPress={onDismiss} />}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderWidth: BORDER_WIDTH,
    backgroundColor: colors.surfaceRaised
  },
  content: { flex: 1, gap: SPACING.sm, padding: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 }
}))
