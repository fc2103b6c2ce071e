import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectProblems } from '#core/realtime/problems/problem-selectors.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { getCardStyle, SPACING } from '#views/styles/tokens.js'
import { getCodeText } from '#views/texts/code-texts.js'

import { RecordingIndicator } from './running-timecode.jsx'
import { TakeButton } from './take-button.jsx'

/** REC, the worst problem and Cut, on a page or sheet that hides the live screen during a take. */
export function RollingBar () {
  return useSelector(selectIsRolling) && <Bar />
}

function Bar () {
  const styles = useStyles()
  const [problem] = useSelector(selectProblems)

  return (
    <View role='group' aria-label='Rolling take' style={styles.bar}>
      <View style={styles.status}>
        <RecordingIndicator />
        {problem && (
          <AppText variant='caption' color='warning' numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {getCodeText(problem).title}
          </AppText>
        )}
      </View>
      <TakeButton style={styles.button} />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    ...getCardStyle(colors)
  },
  status: { flex: 1 },
  button: { width: 80 }
}))
