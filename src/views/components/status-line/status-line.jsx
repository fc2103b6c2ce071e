import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { AppPressable } from '#views/components/common/app-pressable.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { usePanels } from '#views/components/panel/panel-provider.jsx'
import { RunningTimecode } from '#views/components/role-screen/running-timecode.jsx'
import { useStarProps } from '#views/components/takes/star-button.jsx'
import { useReadyTake, useStoppedTake } from '#views/components/transfers/last-take-provider.jsx'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { useColors } from '#views/styles/theme.js'
import { FONT_FAMILIES, MIN_TARGET_SIZE, PRESSED_OPACITY, SPACING } from '#views/styles/tokens.js'
import { getCodeText } from '#views/texts/code-texts.js'

import { StatusPanel } from './status-panel.jsx'
import { selectLineItems, selectSummary, selectVisibleItem } from './status-selectors.js'
import { useStatusAction } from './use-status-action.js'

// Two rows at MAX_FONT_SCALE fit TEXT_HEIGHT, so the layout never shifts. The status panel shows the text larger.
const MAX_FONT_SCALE = 1.2
const TEXT_HEIGHT = 36
// In a narrower line, the link wraps onto two rows to leave the width to a problem's title.
const MIN_SINGLE_ROW_LINK_WIDTH = 300
const COLOR_BY_TONE = { error: 'error', warning: 'warning', info: 'text', neutral: 'textSecondary' }

/**
 * The timecode, and below it the worst problem, the newest notice or a summary of the shoot. A tap opens the details.
 * The touch targets extend behind the timecode to reach their minimum height.
 */
export function StatusLine ({ isLarge, style }) {
  const colors = useColors()
  const { notices } = useControllers()
  const { panels, togglePanel } = usePanels()
  const readyTake = useReadyTake()
  const stoppedTake = useStoppedTake()
  const item = useSelector(selectVisibleItem)
  const otherItems = useSelector(selectLineItems).filter((other) => other !== item)
  const summary = useSelector((state) => selectSummary(state, readyTake), shallowEqual)
  const { label: actionLabel, ...actionProps } = useStatusAction({ item, readyTake }) ?? {}
  const { title, tone = 'error' } = item ? getCodeText(item) : summary
  const color = COLOR_BY_TONE[tone]
  const [{ width }, handleLayout] = useLayoutSize()
  const isNarrow = width < MIN_SINGLE_ROW_LINK_WIDTH
  const isCrowded = Boolean(actionLabel) && (Boolean(item) || isNarrow)
  const linkStyle = item && isNarrow && styles.narrowLink
  const textProps = { variant: 'caption', numberOfLines: 2, maxFontSizeMultiplier: isCrowded ? 1 : MAX_FONT_SCALE }

  return (
    <View role='group' aria-label='Status line' style={style} onLayout={handleLayout}>
      <RunningTimecode isLarge={isLarge} />
      <View role={item ? 'alert' : undefined} aria-live={item ? 'assertive' : 'off'} style={styles.line}>
        <LineButton
          aria-label={`Status: ${title}${otherItems.length > 0 ? `, and ${otherItems.length} more` : ''}`}
          aria-expanded={panels.includes(StatusPanel)}
          style={styles.shrinking}
          onPress={() => togglePanel(StatusPanel)}
        >
          <AppText {...textProps} color={color} style={[styles.text, styles.shrinking]}>{title}</AppText>
          {otherItems.length > 0 && (
            <AppText {...textProps} color={color} style={[styles.text, styles.bold]}>+{otherItems.length}</AppText>
          )}
        </LineButton>
        {stoppedTake && !item && tone !== 'warning' && <StarLink take={stoppedTake} />}
        {actionLabel && (
          <LineButton aria-label={actionLabel} style={linkStyle} {...actionProps}>
            <AppText {...textProps} style={[styles.text, styles.bold, styles.link]}>{actionLabel}</AppText>
          </LineButton>
        )}
        {item?.kind === 'notice' && (
          <LineButton aria-label='Dismiss' onPress={() => notices.dismissNotice(item.id)}>
            <X size={16} color={colors.text} />
          </LineButton>
        )}
      </View>
    </View>
  )
}

function StarLink ({ take }) {
  const colors = useColors()
  const { icon: Icon, ...pressableProps } = useStarProps(take)
  return <LineButton {...pressableProps}><Icon size={16} color={colors.text} /></LineButton>
}

function LineButton ({ style, ...pressableProps }) {
  const getStyle = ({ pressed }) => [styles.button, style, pressed && styles.pressed]
  return <AppPressable role='button' style={getStyle} {...pressableProps} />
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'center', marginTop: TEXT_HEIGHT - MIN_TARGET_SIZE },
  button: {
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: MIN_TARGET_SIZE - TEXT_HEIGHT,
    paddingHorizontal: SPACING.xs
  },
  pressed: { opacity: PRESSED_OPACITY },
  shrinking: { flexShrink: 1 },
  narrowLink: { maxWidth: 64 },
  text: { lineHeight: 15, textAlign: 'center' },
  bold: { flexShrink: 0, fontFamily: FONT_FAMILIES.bold },
  link: { flexShrink: 1, textDecorationLine: 'underline' }
})
