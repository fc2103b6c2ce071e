import { Text } from 'react-native'

import { useColors } from '#views/styles/theme.js'
import { TEXT_VARIANTS } from '#views/styles/tokens.js'

/** `variant` is a key of TEXT_VARIANTS and `color` is a role token. */
export function AppText ({ variant = 'body', color = 'text', style, ...textProps }) {
  const colors = useColors()
  return (
    <Text maxFontSizeMultiplier={2} style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]} {...textProps} />
  )
}
