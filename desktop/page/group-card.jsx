import Check from 'lucide-react-native/icons/check'
import Clapperboard from 'lucide-react-native/icons/clapperboard'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { useEffect } from 'react'
import { Image, Pressable, View } from 'react-native'

import { AlertBox } from '#views/components/common/alert-box.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { Badge } from '#views/components/common/badge.jsx'
import { Button } from '#views/components/common/button.jsx'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { getCardStyle, MIN_TARGET_SIZE, SPACING } from '#views/styles/tokens.js'
import { formatGaps } from '#views/texts/coverage-texts.js'

import { CompanionAlert } from './companion-alert.jsx'
import { formatApiUrl, runAction } from './companion-api.js'
import {
  describeImportResult, formatGroupDetails, formatGroupTitle, formatProjectTakes, listGroupNotes
} from './group-texts.js'
import { SourceRow } from './source-row.jsx'

function GroupThumbnail ({ group: { thumbnailId, isThumbnailLoaded }, title }) {
  const styles = useStyles()
  const colors = useColors()
  const source = { uri: formatApiUrl('thumbnail', { id: thumbnailId }) }
  useEffect(() => { if (thumbnailId) runAction('requestThumbnail', thumbnailId) }, [thumbnailId])

  return (
    <View style={styles.thumbnail}>
      <Clapperboard size={20} color={colors.textSecondary} />
      {isThumbnailLoaded && <Image aria-label={`Picture of ${title}`} source={source} style={styles.image} />}
    </View>
  )
}

export function GroupCard ({ group, isSelected, onToggle }) {
  const styles = useStyles()
  const colors = useColors()
  const { id, directory, canStop, hasTimelines, problem, sources, takes, coverageGaps, gainStatus } = group
  const title = formatGroupTitle(group)
  const result = describeImportResult(group)
  const hasEveryTimeline = hasTimelines && group.absentTimelineNames.length === 0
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
          aria-label={`${title}, ${formatGroupDetails(group)}`}
          aria-checked={isSelected}
          style={styles.toggle}
          onPress={onToggle}
          onKeyDown={handleKeyDown}
        >
          <View><CheckIcon size={20} color={colors.text} /></View>
          {(group.number !== null || takes) && <GroupThumbnail group={group} title={title} />}
          <View style={styles.text}>
            <AppText variant='heading'>{title}</AppText>
            <AppText variant='caption' color='textSecondary'>{formatGroupDetails(group)}</AppText>
          </View>
        </Pressable>
        {result && <Badge label={result.label} tone={result.tone} icon={result.isVerified && Check} />}
        {canStop && (
          <Button label='Stop' aria-label={`Stop importing ${title}`} onPress={() => runAction('stopImport', id)} />
        )}
      </View>
      {sources.map((source) => (
        <SourceRow key={source.deviceId} source={source} onRetry={() => runAction('importGroups', [id])} />
      ))}
      {takes && <AppText>{formatProjectTakes(group)}</AppText>}
      {!takes && coverageGaps.length > 0 && <AppText color='warning'>{formatGaps(coverageGaps)}</AppText>}
      {gainStatus === 'measuring' && <AppText color='textSecondary'>Measuring the sound on the phone</AppText>}
      {listGroupNotes(group).map((note) => <AlertBox key={note.title} {...note} />)}
      {problem && <CompanionAlert problem={problem} />}
      {directory && (
        <View style={styles.footer}>
          <AppText variant='caption' color='textSecondary' style={styles.text}>
            {hasEveryTimeline && 'With timelines for Final Cut Pro, Premiere Pro and DaVinci Resolve:\n'}{directory}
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
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 400,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md
  },
  thumbnail: { width: 96, height: 54, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
  image: { position: 'absolute', width: '100%', height: '100%' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 }
}))
