import { useState } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsLandscapePhone } from '#views/hooks/use-is-tablet.js'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/tokens.js'

import { AppText } from './app-text.jsx'
import { ButtonRow } from './button-row.jsx'
import { Button } from './button.jsx'
import { ModalLayer } from './modal-layer.jsx'

/**
 * The app's one modal question, shown while it is mounted. Without `onConfirm` it has the cancel button only. Its
 * buttons stay in view while the rest scrolls, so a warning belongs at the top.
 */
export function Dialog ({
  title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onConfirm, onCancel, onRequestClose = onCancel,
  isCancelPrimary, children
}) {
  const styles = useStyles()
  const { top, right, bottom, left } = useSafeAreaInsets()
  const margins = {
    paddingTop: Math.max(SPACING.sm, top),
    paddingBottom: Math.max(SPACING.sm, bottom),
    paddingHorizontal: Math.max(SPACING.md, left, right)
  }
  const gap = useIsLandscapePhone() ? SPACING.sm : SPACING.md
  const [scrollAreaSize, handleLayout] = useLayoutSize()
  const [contentHeight, setContentHeight] = useState(0)
  const isOverflowing = scrollAreaSize.height > 0 && contentHeight > scrollAreaSize.height + 1
  const confirmVariant = isCancelPrimary ? undefined : 'primary'

  return (
    <ModalLayer onRequestClose={onRequestClose}>
      <KeyboardAvoidingView behavior='padding' style={styles.backdrop}>
        <View style={[styles.frame, margins]}>
          <View style={styles.dialog}>
            <ScrollView
              keyboardShouldPersistTaps='handled'
              persistentScrollbar
              style={styles.scrollArea}
              contentContainerStyle={[styles.content, { gap }]}
              onLayout={handleLayout}
              onContentSizeChange={(_, height) => setContentHeight(height)}
            >
              <AppText role='heading' variant='heading'>{title}</AppText>
              {Boolean(message) && <AppText color='textSecondary'>{message}</AppText>}
              {children}
            </ScrollView>
            <View style={[styles.buttons, isOverflowing && styles.divided]}>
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
          </View>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
  )
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface
  },
  scrollArea: { flexGrow: 0 },
  content: { padding: SPACING.md, paddingBottom: SPACING.sm },
  buttons: { padding: SPACING.md, paddingTop: SPACING.sm, borderTopWidth: BORDER_WIDTH, borderColor: 'transparent' },
  // The line shows that the content continues under the buttons.
  divided: { borderColor: colors.textSecondary }
}))
