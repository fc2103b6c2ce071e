import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { useSelector } from 'react-redux'

import { selectMembers } from '#core/peers/membership/membership-slice.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { RigFormat } from '#views/components/camera-control/rig-format.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Section } from '#views/components/common/section.jsx'
import { PanelButton } from '#views/components/panel/panel-button.jsx'
import { Panel } from '#views/components/panel/panel.jsx'
import { ConnectionPanel } from '#views/components/link/connection-panel.jsx'
import { SwitcherSettings } from '#views/components/switcher/switcher-settings.jsx'
import { VoiceToggle } from '#views/components/voice/voice-toggle.jsx'

import { CountdownSetting } from './countdown.jsx'
import { MemberRow } from './member-row.jsx'

/** A host's Shoot setup. During a take it leaves out what cannot change until Cut. */
export function HostPanel ({ onClose }) {
  const navigation = useNavigation()
  const members = useSelector(selectMembers)
  const isRolling = useSelector(selectIsRolling)

  function handleAddDevice () {
    onClose()
    navigation.navigate('HostPairing')
  }

  return (
    <Panel title='Shoot setup' onClose={onClose}>
      <Button label='Add a device' icon={Plus} variant='primary' isCompact onPress={handleAddDevice} />
      {members.length > 0 && (
        <Section title='In this shoot'>
          {members.map((member) => <MemberRow key={member.deviceId} member={member} />)}
          <PanelButton label='Connections' panel={ConnectionPanel} isCompact isNested />
        </Section>
      )}
      {!isRolling && <><RigFormat /><CountdownSetting /></>}
      <VoiceToggle />
      <SwitcherSettings />
    </Panel>
  )
}
