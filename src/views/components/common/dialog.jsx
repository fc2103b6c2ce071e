import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/tokens.js'

import { AppText } from './app-text.jsx'
import { ButtonRow } from './button-row.jsx'
import { Button } from './button.jsx'
import { ModalLayer } from './modal-layer.jsx'

/** The app's one modal question, shown while it is mounted. Without `onConfirm` it has the cancel button only. */
export function Dialog ({
  title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onConfirm, onCancel, onRequestClose = onCancel,
  isCancelPrimary, children
}) {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const contentStyle = [styles.scrollContent, { paddingVertical: Math.max(SPACING.lg, top, bottom) }]
  const confirmVariant = isCancelPrimary ? undefined : 'primary'

  return (
    <ModalLayer onRequestClose={onRequestClose}>
      <KeyboardAvoidingView behavior='padding' style={styles.backdrop}>
        <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={contentStyle}>
          <View style={styles.dialog}>
            <AppText role='heading' variant='heading'>{title}</AppText>
            {Boolean(message) && <AppText color='textSecondary'>{message}</AppText>}
            {children}
            <ButtonRow>
              <Button label={cancelLabel} variant={isCancelPrimary ? 'primary' : undefined} onPress={onCancel} />
              {onConfirm && (
                <Button
                  label={confirmLabel}
                  variant={isDestructive ? 'danger' : confirmVariant}
                  ignoresSecondTap={isDestructive}
                  onPress={onConfirm}
                />
              )}
            </ButtonRow>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </ModalLayer>
  )
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  dialog: {
    width: '100%',
    maxWidth: 440,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface
  }
}))
