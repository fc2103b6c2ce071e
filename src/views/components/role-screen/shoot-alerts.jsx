import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState } from 'react'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectProblems } from '#core/realtime/problems/problem-selectors.js'
import { AppPressable } from '#views/components/common/app-pressable.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { Sheet } from '#views/components/common/sheet.jsx'
import { WifiAlert } from '#views/components/link/wifi-alert.jsx'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { BORDER_WIDTH, MIN_TARGET_SIZE, SPACING } from '#views/styles/tokens.js'
import { getCodeText } from '#views/texts/code-texts.js'

// A role screen does not scroll. The sheet has the text at full size.
const SUMMARY_TEXT_PROPS = { variant: 'caption', maxFontSizeMultiplier: 1.3 }

/** The most urgent problem in one line. A tap lists them all, each with its next step. */
export function ShootAlerts () {
  const problems = useSelector(selectProblems)
  return problems.length > 0 && <ProblemSummary problems={problems} />
}

function ProblemSummary ({ problems }) {
  const styles = useStyles()
  const colors = useColors()
  const [isListOpen, setIsListOpen] = useState(false)
  const { title, tone = 'error' } = getCodeText(problems[0])
  const color = tone === 'error' ? 'error' : 'warning'

  return (
    <View role='alert' aria-live='assertive' style={styles.container}>
      <AppPressable
        role='button'
        style={({ pressed }) => [styles.summary, { borderColor: colors[color] }, pressed && styles.pressed]}
        onPress={() => setIsListOpen(true)}
      >
        <View><TriangleAlert size={16} color={colors[color]} /></View>
        <AppText {...SUMMARY_TEXT_PROPS} color={color} numberOfLines={3} style={styles.title}>{title}</AppText>
        {problems.length > 1 && <AppText {...SUMMARY_TEXT_PROPS}>+{problems.length - 1}</AppText>}
      </AppPressable>
      {isListOpen && (
        <Sheet title='Needs attention' onClose={() => setIsListOpen(false)}>
          {problems.map((problem) => <WifiAlert key={`${problem.code} ${problem.params?.slot}`} problem={problem} />)}
        </Sheet>
      )}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  container: { flexShrink: 1, minHeight: MIN_TARGET_SIZE },
  summary: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderWidth: BORDER_WIDTH,
    backgroundColor: colors.surface
  },
  pressed: { backgroundColor: colors.surfacePressed },
  title: { flexShrink: 1 }
}))
