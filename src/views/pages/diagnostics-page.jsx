import Activity from 'lucide-react-native/icons/activity'
import { useMemo, useState, useSyncExternalStore, useTransition } from 'react'

import { AppText } from '#views/components/common/app-text.jsx'
import { ButtonRow } from '#views/components/common/button-row.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { LogEntryRow } from '#views/components/diagnostics/log-entry-row.jsx'
import { PageList } from '#views/components/lists/page-list.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'

const PRIVACY_NOTE = 'It holds no keys, passwords or codes, and stays on this device unless you share it.'

export function DiagnosticsPage () {
  const { diagnostics } = useControllers()
  const entries = useSyncExternalStore(diagnostics.subscribeEntries, diagnostics.getEntries)
  const reversedEntries = useMemo(() => [...entries].reverse(), [entries])
  const hasEntries = entries.length > 0

  return (
    <Screen title='Diagnostics' isScrollable={false} footer={hasEntries && <LogActions />}>
      <PageList
        data={reversedEntries}
        maxToRenderPerBatch={10}
        renderItem={({ item }) => <LogEntryRow entry={item} />}
        ListHeaderComponent={hasEntries && (
          <AppText variant='caption' color='textSecondary'>The log, newest first. {PRIVACY_NOTE}</AppText>
        )}
        ListHeaderComponentStyle={{ marginBottom: SPACING.md }}
        ListEmptyComponent={(
          <StatusMessage
            icon={Activity}
            title='The log is empty'
            message={`Errors, connections, sync, formats and dropped frames are logged as you shoot. ${PRIVACY_NOTE}`}
          />
        )}
      />
    </Screen>
  )
}

function LogActions () {
  const { diagnostics } = useControllers()
  const [isSharing, startSharing] = useTransition()
  const [isConfirming, setIsConfirming] = useState(false)
  const shareLog = () => startSharing(diagnostics.shareLog)

  function clearLog () {
    setIsConfirming(false)
    diagnostics.clearLog()
  }

  return (
    <>
      <ButtonRow>
        <Button label='Clear log' onPress={() => setIsConfirming(true)} />
        <Button label='Share log' variant='primary' isBusy={isSharing} onPress={shareLog} />
      </ButtonRow>
      {isConfirming && (
        <Dialog
          title='Clear the log?'
          message='Its entries cannot be brought back. Your takes and recordings stay as they are.'
          confirmLabel='Clear'
          isDestructive
          onConfirm={clearLog}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
