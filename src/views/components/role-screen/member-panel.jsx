import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { selectHost, selectRole } from '#core/peers/membership/membership-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { PanelButton } from '#views/components/panel/panel-button.jsx'
import { Panel } from '#views/components/panel/panel.jsx'
import { ConnectionPanel } from '#views/components/link/connection-panel.jsx'
import { VoiceToggle } from '#views/components/voice/voice-toggle.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { ROLE_LABELS } from '#views/texts/device-labels.js'

import { CountdownSetting } from './countdown.jsx'
import { DeviceCard } from './device-summary.jsx'
import { selectHostStatusText } from './host-badge.jsx'
import { LeaveDialog } from './leave-dialog.jsx'
import { selectLeaveWarning } from './leave-warning.js'

/** The shoot as a camera or Remote sees it. */
export function MemberPanel ({ onClose }) {
  const navigation = useNavigation()
  const { membership } = useControllers()
  const host = useSelector(selectHost)
  const hostStatusText = useSelector(selectHostStatusText)
  const isCamera = useSelector(selectRole) === 'camera'
  const isRecording = useSelector(selectIsRecording)
  const warning = useSelector(selectLeaveWarning)
  const [isConfirming, setIsConfirming] = useState(false)

  function leaveHost () {
    setIsConfirming(false)
    membership.leaveHost()
  }

  const handleLeave = () => warning ? setIsConfirming(true) : leaveHost()

  function handleJoin () {
    onClose()
    navigation.navigate('JoinPairing')
  }

  return (
    <Panel title='Shoot setup' onClose={onClose}>
      {host && (
        <DeviceCard name={host.name} detail={`${ROLE_LABELS[host.role]} · ${hostStatusText}`}>
          <PanelButton label='Connections' panel={ConnectionPanel} isCompact isNested />
        </DeviceCard>
      )}
      {isRecording && (
        <AppText variant='caption' color='textSecondary'>
          {host ? 'Stop recording to leave the shoot.' : 'Stop recording to join a shoot.'}
        </AppText>
      )}
      {!isRecording && host && <Button label='Leave the shoot' isCompact onPress={handleLeave} />}
      {!isRecording && !host && <Button label='Join a shoot' variant='primary' isCompact onPress={handleJoin} />}
      {!isRecording && !host && isCamera && <CountdownSetting />}
      <VoiceToggle />
      {isConfirming && <LeaveDialog warning={warning} onConfirm={leaveHost} onCancel={() => setIsConfirming(false)} />}
    </Panel>
  )
}
