import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { useSelector } from 'react-redux'

import { TAKE_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'
import { selectMembers } from '#core/peers/membership/membership-slice.js'
import { selectIsRolling, selectTakeFps } from '#core/shoot/session/session-selectors.js'
import { CameraOrder } from '#views/components/camera-control/camera-order.jsx'
import { RigFormat } from '#views/components/camera-control/rig-format.jsx'
import { LiveProxyNote } from '#views/components/camera-settings/live-proxy-note.jsx'
import { ButtonRow } from '#views/components/common/button-row.jsx'
import { Button } from '#views/components/common/button.jsx'
import { OptionSection } from '#views/components/common/option-section.jsx'
import { Section } from '#views/components/common/section.jsx'
import { PanelButton } from '#views/components/panel/panel-button.jsx'
import { Panel } from '#views/components/panel/panel.jsx'
import { ConnectionPanel } from '#views/components/link/connection-panel.jsx'
import { SwitcherSettings } from '#views/components/switcher/switcher-settings.jsx'
import { VoiceToggle } from '#views/components/voice/voice-toggle.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatFps } from '#views/texts/format.js'
import { MemberRow } from './member-row.jsx'

export function HostPanel ({ onClose }) {
  const navigation = useNavigation()
  const { session } = useControllers()
  const members = useSelector(selectMembers)
  const fps = useSelector(selectTakeFps)
  const isRolling = useSelector(selectIsRolling)

  function handleAddDevice () {
    onClose()
    navigation.navigate('HostPairing')
  }

  return (
    <Panel title='Shoot setup' onClose={onClose}>
      <ButtonRow>
        <Button label='Add a device' icon={Plus} variant='primary' onPress={handleAddDevice} />
        <PanelButton label='Connections' panel={ConnectionPanel} isNested />
      </ButtonRow>
      {members.length > 0 && (
        <Section title='In this shoot'>
          {members.map((member) => <MemberRow key={member.deviceId} member={member} />)}
        </Section>
      )}
      <CameraOrder />
      <LiveProxyNote />
      <RigFormat />
      <OptionSection
        title={isRolling ? 'Frame rate (fixed until Cut)' : 'Frame rate of every camera'}
        values={TAKE_FPS_VALUES}
        formatValue={formatFps}
        value={fps}
        disabled={isRolling}
        onChange={(value) => session.setTakeFps(value)}
      />
      <VoiceToggle />
      <SwitcherSettings />
    </Panel>
  )
}
