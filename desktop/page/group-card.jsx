import Check from 'lucide-react-native/icons/check'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { Pressable, View } from 'react-native'

import { AlertBox } from '#views/components/common/alert-box.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { Badge } from '#views/components/common/badge.jsx'
import { Button } from '#views/components/common/button.jsx'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { getCardStyle, MIN_TARGET_SIZE, SPACING } from '#views/styles/tokens.js'
import { formatGaps } from '#views/texts/coverage-texts.js'

import { CompanionAlert } from './companion-alert.jsx'
import { runAction } from './companion-api.js'
import { formatGroupDetails, formatGroupTitle, listMissingPartTexts } from './group-texts.js'
import { SourceRow } from './source-row.jsx'

export function GroupCard ({ group, isSelected, onToggle }) {
  const styles = useStyles()
  const colors = useColors()
  const { id, directory, isRequested, isComplete, hasTimelines, problem, sources, coverageGaps } = group
  const title = formatGroupTitle(group)
  const CheckIcon = isSelected ? SquareCheck : Square

  // Pressable takes Space only for a button.
  function handleKeyDown (event) {
    if (event.key !== ' ') return
    event.preventDefault()
    onToggle()
  }

  return (
    <View role='group' aria-label={title} style={[styles.card, isSelected && styles.selected]}>
      <View style={styles.header}>
        <Pressable
          role='checkbox'
          aria-checked={isSelected}
          style={styles.toggle}
          onPress={onToggle}
          onKeyDown={handleKeyDown}
        >
          <CheckIcon size={20} color={colors.text} />
          <View style={styles.text}>
            <AppText variant='heading'>{title}</AppText>
            <AppText color='textSecondary'>{formatGroupDetails(group)}</AppText>
          </View>
        </Pressable>
        {isComplete && coverageGaps.length === 0 && <Badge label='Imported and verified' icon={Check} />}
        {isComplete && coverageGaps.length > 0 && <Badge label='Imported, with gaps' tone='warning' />}
        {isRequested && !isComplete && (
          <Button label='Stop' aria-label={`Stop importing ${title}`} onPress={() => runAction('stopImport', id)} />
        )}
      </View>
      {sources.map((source) => (
        <SourceRow key={source.deviceId} source={source} onRetry={() => runAction('importGroups', [id])} />
      ))}
      {coverageGaps.length > 0 && <AppText color='warning'>{formatGaps(coverageGaps)}</AppText>}
      {listMissingPartTexts(group).map((text) => <AlertBox key={text.title} tone='warning' {...text} />)}
      {problem && <CompanionAlert problem={problem} />}
      {directory && (
        <View style={styles.footer}>
          <AppText variant='caption' color='textSecondary' style={styles.text}>
            {hasTimelines && 'With timelines for Final Cut Pro, Premiere Pro and DaVinci Resolve:\n'}{directory}
          </AppText>
          <Button label='Open folder' icon={FolderOpen} onPress={() => runAction('openGroupDirectory', id)} />
        </View>
      )}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm, marginBottom: SPACING.md, padding: SPACING.md, ...getCardStyle(colors) },
  selected: { borderColor: colors.text },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  toggle: {
    flex: 1,
    minWidth: 240,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md
  },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 }
}))
