import { useState } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { TallyMark } from '#views/components/common/tally-mark.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, SPACING } from '#views/styles/tokens.js'

import { CompanionAlert } from './companion-alert.jsx'
import { runAction, useCompanionState } from './companion-api.js'
import { getCompanionText } from './companion-texts.js'
import { GroupList } from './group-list.jsx'
import { PairingDialog } from './pairing-dialog.jsx'
import { PhonePanel } from './phone-panel.jsx'

const MIN_TWO_COLUMN_WIDTH = 860

export function CompanionPage () {
  const styles = useStyles()
  const isWide = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH
  const { state, problem } = useCompanionState()
  const [selectedDeviceId, setSelectedDeviceId] = useState(null)

  if (!state) {
    const status = problem ? getCompanionText(problem) : { isBusy: true, message: 'Starting' }
    return <View role='main' style={styles.page}><StatusMessage {...status} /></View>
  }

  const selectedPhone = state.phones.find(({ deviceId, isPaired }) => isPaired && deviceId === selectedDeviceId)
  // In a narrow window the phones are above the takes, and fill it until there is a take to show.
  const hasGroupList = isWide || state.groups.length > 0
  const panelStyle = isWide ? styles.sidePanel : hasGroupList && styles.topPanel

  return (
    <View style={[styles.page, isWide && styles.columns]}>
      <ScrollView style={panelStyle} contentContainerStyle={styles.panelContent}>
        <View style={styles.header}>
          <AppText role='heading' variant='title'>Tallycut</AppText>
          <TallyMark />
          <AppText color='textSecondary' style={styles.edition}>desktop</AppText>
        </View>
        {state.notices.map((notice) => (
          <CompanionAlert key={notice.id} problem={notice} onDismiss={() => runAction('dismissNotice', notice.id)} />
        ))}
        <PhonePanel state={state} selectedPhone={selectedPhone} onSelectPhone={setSelectedDeviceId} />
      </ScrollView>
      {hasGroupList && <GroupList state={state} selectedPhone={selectedPhone} />}
      <PairingDialog pairing={state.pairing} />
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.surface },
  columns: { flexDirection: 'row' },
  sidePanel: { flexGrow: 0, flexShrink: 0, width: 400, borderRightWidth: BORDER_WIDTH, borderColor: colors.border },
  topPanel: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '40%',
    borderBottomWidth: BORDER_WIDTH,
    borderColor: colors.border
  },
  panelContent: { gap: SPACING.lg, padding: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  edition: { marginLeft: SPACING.xs }
}))
