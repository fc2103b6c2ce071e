import { View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { getCardStyle, SPACING } from '#views/styles/tokens.js'

/** A screen reader speaks this as six digits, not as one number. */
export const formatSpokenCode = (code) => Array.from(code).join(', ')
const formatGroupedCode = (code) => `${code.slice(0, 3)}\u00a0${code.slice(3)}`

/** Small, because it only tells hosts apart and must not be taken for the code to confirm. */
export function HostCode ({ code, ...viewProps }) {
  return (
    <View {...viewProps}>
      <AppText variant='caption' color='textSecondary'>Host code</AppText>
      <AppText>{formatGroupedCode(code)}</AppText>
    </View>
  )
}

export function CodeDisplay ({ label, code, isTall }) {
  const styles = useStyles()
  const spokenLabel = `${label}: ${formatSpokenCode(code)}`

  return (
    <View accessible role='img' aria-label={spokenLabel} style={[styles.box, isTall && styles.tall]}>
      <AppText variant='display' numberOfLines={1} maxFontSizeMultiplier={1.2}>{formatGroupedCode(code)}</AppText>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  box: { alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.md, ...getCardStyle(colors) },
  tall: { minHeight: 160 }
}))
