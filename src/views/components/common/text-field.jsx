import { TextInput, View } from 'react-native'

import { createStylesHook, useColors } from '#views/styles/theme.js'
import { BORDER_WIDTH, FONT_FAMILIES, MIN_TARGET_SIZE, SPACING } from '#views/styles/tokens.js'

import { AppText } from './app-text.jsx'

export function TextField ({ label, errorText, ...inputProps }) {
  const styles = useStyles()
  const colors = useColors()

  return (
    <View style={styles.field}>
      <AppText variant='label' color='textSecondary'>{label}</AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, errorText && styles.invalid]}
        {...inputProps}
      />
      {Boolean(errorText) && <AppText role='alert' color='error'>{errorText}</AppText>}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.sm },
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.textSecondary,
    backgroundColor: colors.surfaceRaised,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16
  },
  invalid: { borderColor: colors.error }
}))
