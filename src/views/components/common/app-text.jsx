import { createContext, use } from 'react'
import { Text } from 'react-native'

import { useColors } from '#views/styles/theme.js'
import { TEXT_VARIANTS } from '#views/styles/tokens.js'

// As in Android 14's non-linear font scaling, text that is already large grows less than body text.
const MAX_FONT_SCALES = { title: 1.5, heading: 1.75 }

/** The default `maxFontSizeMultiplier` of the texts in a subtree. */
export const MaxFontScaleContext = createContext(2)

/** `variant` is a key of TEXT_VARIANTS and `color` is a role token. */
export function AppText ({ variant = 'body', color = 'text', style, ...textProps }) {
  const colors = useColors()

  return (
    <Text
      maxFontSizeMultiplier={Math.min(use(MaxFontScaleContext), MAX_FONT_SCALES[variant] ?? Infinity)}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  )
}
