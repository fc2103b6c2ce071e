import { ActivityIndicator } from 'react-native'

import { createStylesHook, useColors } from '#views/styles/theme.js'
import { BORDER_WIDTH, DISABLED_OPACITY, MIN_TARGET_SIZE, PRESSED_OPACITY, SPACING } from '#views/styles/tokens.js'

import { AppPressable } from './app-pressable.jsx'
import { AppText } from './app-text.jsx'

const CONTENT_COLORS = { secondary: 'text', primary: 'surface', tally: 'onTally', danger: 'error', plain: 'text' }
const STACKED_TEXT_PROPS = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1 }

/**
 * `label` is the accessible name, and is drawn unless `isIconOnly`. `icon` is a lucide component. `isSelected` makes
 * the button a toggle. `isCompact` narrows the padding for a row of several buttons, and `isStacked` narrows the button
 * further by putting a small label under the icon.
 */
export function Button ({
  label, icon: Icon, variant = 'secondary', isIconOnly, isCompact, isStacked, isSelected, isBusy, disabled, style,
  ...pressableProps
}) {
  const styles = useStyles()
  const colors = useColors()
  const shownVariant = isSelected ? 'primary' : variant
  const contentColor = CONTENT_COLORS[shownVariant]
  const textProps = isStacked ? STACKED_TEXT_PROPS : { variant: 'button', maxFontSizeMultiplier: isCompact ? 1.2 : 1.5 }

  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isSelected}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={({ pressed }) => [
        styles.button,
        styles[shownVariant],
        (isCompact || isIconOnly) && styles.compact,
        isStacked && styles.stacked,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled
      ]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator size='small' color={colors[contentColor]} aria-hidden />}
      {Icon && !isBusy && <Icon size={isIconOnly ? 20 : 16} color={colors[contentColor]} />}
      {!isIconOnly && <AppText {...textProps} color={contentColor} style={styles.label}>{label}</AppText>}
    </AppPressable>
  )
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: BORDER_WIDTH
  },
  secondary: { backgroundColor: colors.surfaceRaised, borderColor: colors.border },
  primary: { backgroundColor: colors.text, borderColor: colors.text },
  tally: { backgroundColor: colors.tally, borderColor: colors.tally },
  danger: { backgroundColor: colors.surfaceRaised, borderColor: colors.error },
  plain: { borderColor: 'transparent' },
  compact: { paddingHorizontal: SPACING.sm },
  stacked: { flex: 1, flexDirection: 'column', gap: 2, paddingHorizontal: 0 },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1, minWidth: 0, textAlign: 'center' }
}))
