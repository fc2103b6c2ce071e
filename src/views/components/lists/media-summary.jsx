import { View } from 'react-native'

import { AppPressable } from '#views/components/common/app-pressable.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { Badge } from '#views/components/common/badge.jsx'
import { useIsLargeText } from '#views/hooks/use-is-large-text.js'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { BORDER_WIDTH, getCardStyle, SPACING } from '#views/styles/tokens.js'

import { SelectionMark } from './selection-controls.jsx'

/**
 * A take, recording or marker in a list. `lines` are `{ text, color }`. `action` is a button beside the pressable
 * summary, and `children` go below it. With a `selectionPosition` (see `useSelection`), the row is a checkbox and shows
 * neither. `leading` is beside the text, or above large text.
 */
export function MediaSummary ({
  title, titleIcon: TitleIcon, badges = [], lines, leading, action, selectionPosition, children, ...pressProps
}) {
  const styles = useStyles()
  const colors = useColors()
  const isLargeText = useIsLargeText()
  const isCheckbox = selectionPosition !== undefined

  return (
    <View style={[styles.frame, selectionPosition > 0 && styles.selected]}>
      <View style={styles.row}>
        <AppPressable
          {...isCheckbox ? { role: 'checkbox', 'aria-checked': selectionPosition > 0 } : { role: 'button' }}
          style={({ pressed }) => [styles.summary, action && !isCheckbox && styles.beside, pressed && styles.pressed]}
          {...pressProps}
        >
          <View style={[styles.content, isLargeText && styles.stacked]}>
            {leading}
            <View style={[styles.text, isLargeText ? styles.stackedText : styles.fill]}>
              <View style={styles.titleRow}>
                {TitleIcon && <TitleIcon size={16} color={colors.text} />}
                <AppText variant='heading' numberOfLines={isLargeText ? 3 : 2} style={styles.title}>{title}</AppText>
                {badges.map((badge) => <Badge key={badge.label} {...badge} />)}
              </View>
              {lines.map(({ text, color = 'textSecondary' }, index) =>
                Boolean(text) && <AppText key={index} variant='caption' color={color}>{text}</AppText>)}
            </View>
          </View>
          {isCheckbox && <SelectionMark position={selectionPosition} />}
        </AppPressable>
        {!isCheckbox && action}
      </View>
      {children && !isCheckbox && <View style={styles.footer}>{children}</View>}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  frame: { ...getCardStyle(colors) },
  selected: { borderColor: colors.text },
  row: { flexDirection: 'row' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  beside: { paddingRight: 0 },
  pressed: { backgroundColor: colors.surfacePressed },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  text: { gap: SPACING.xs, paddingLeft: SPACING.xs },
  fill: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
  title: { flexShrink: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: SPACING.xs },
  footer: { gap: SPACING.md, padding: SPACING.md, borderTopWidth: BORDER_WIDTH, borderColor: colors.border }
}))
