import Clapperboard from 'lucide-react-native/icons/clapperboard'
import Download from 'lucide-react-native/icons/download'
import { useState } from 'react'
import { FlatList, View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Section } from '#views/components/common/section.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/tokens.js'
import { quoteName } from '#views/texts/device-labels.js'
import { formatBytes } from '#views/texts/format.js'

import { runAction } from './companion-api.js'
import { GroupCard } from './group-card.jsx'
import { formatProgress } from './group-texts.js'

const isOnDevice = ({ host, sources }, { deviceId }) => [host, ...sources].some((part) => part?.deviceId === deviceId)

export function GroupList ({ state: { groups: allGroups, phones, progress, outputDirectory }, selectedPhone }) {
  const styles = useStyles()
  const [checkedIds, setCheckedIds] = useState([])
  const groups = selectedPhone ? allGroups.filter((group) => isOnDevice(group, selectedPhone)) : allGroups
  const selectedIds = groups.map(({ id }) => id).filter((id) => checkedIds.includes(id))
  const newIds = groups.filter(({ isNew }) => isNew).map(({ id }) => id)
  const emptyMessage = phones.some(({ transport }) => transport)
    ? 'Takes and photos appear here once they are recorded.'
    : 'Pair and connect a phone to see its takes and photos.'

  const toggleGroup = (id) =>
    setCheckedIds(selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id])

  function importSelection () {
    runAction('importGroups', selectedIds)
    setCheckedIds([])
  }

  return (
    <View role='main' style={styles.main}>
      <FlatList
        data={groups}
        extraData={checkedIds}
        windowSize={7}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<Section title={selectedPhone ? `Takes on ${quoteName(selectedPhone.name)}` : 'Takes'} />}
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={<StatusMessage icon={Clapperboard} title='No takes yet' message={emptyMessage} />}
        renderItem={({ item }) => (
          <GroupCard group={item} isSelected={selectedIds.includes(item.id)} onToggle={() => toggleGroup(item.id)} />
        )}
      />
      <View style={styles.footer}>
        <View style={styles.footerText}>
          {progress && (
            <AppText>{formatProgress(`${formatBytes(progress.remainingBytes)} to import`, progress)}</AppText>
          )}
          <AppText variant='caption' color='textSecondary'>
            Imports go to {outputDirectory}
          </AppText>
        </View>
        {groups.length > 0 && (
          <View style={styles.buttons}>
            <Button label='Select all new' disabled={newIds.length === 0} onPress={() => setCheckedIds(newIds)} />
            <Button
              label={selectedIds.length > 0 ? `Import ${selectedIds.length} selected` : 'Import'}
              icon={Download}
              variant='primary'
              disabled={selectedIds.length === 0}
              onPress={importSelection}
            />
          </View>
        )}
      </View>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  main: { flex: 1 },
  list: { flexGrow: 1, width: '100%', maxWidth: 960, alignSelf: 'center', padding: SPACING.lg },
  listHeader: { marginBottom: SPACING.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: BORDER_WIDTH,
    borderColor: colors.border
  },
  footerText: { flex: 1, minWidth: 320 },
  buttons: { flexDirection: 'row', gap: SPACING.sm, marginLeft: 'auto' }
}))
