import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { useSelector } from 'react-redux'

import { TAKE_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'
import { selectMembers } from '#core/peers/membership/membership-slice.js'
import { selectIsRolling, selectTakeFps } from '#core/shoot/session/session-selectors.js'
import { ButtonRow } from '#views/components/common/button-row.jsx'
import { Button } from '#views/components/common/button.jsx'
import { OptionSection } from '#views/components/common/option-section.jsx'
import { Section } from '#views/components/common/section.jsx'
import { SheetButton } from '#views/components/common/sheet-button.jsx'
import { Sheet } from '#views/components/common/sheet.jsx'
import { ConnectionSheet } from '#views/components/link/connection-sheet.jsx'
import { SwitcherSettings } from '#views/components/switcher/switcher-settings.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { formatFps } from '#views/texts/format.js'
import { MemberRow } from './member-row.jsx'

export function HostSheet ({ onClose }) {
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
    <Sheet title='Shoot setup' onClose={onClose}>
      <ButtonRow>
        <Button label='Add a device' icon={Plus} variant='primary' onPress={handleAddDevice} />
        <SheetButton label='Connections' sheet={ConnectionSheet} />
      </ButtonRow>
      {members.length > 0 && (
        <Section title='In this shoot'>
          {members.map((member) => <MemberRow key={member.deviceId} member={member} />)}
        </Section>
      )}
      <OptionSection
        title={isRolling ? 'Frame rate (fixed until Cut)' : 'Frame rate of every camera'}
        values={TAKE_FPS_VALUES}
        formatValue={formatFps}
        value={fps}
        disabled={isRolling}
        onChange={(value) => session.setTakeFps(value)}
      />
      <SwitcherSettings />
    </Sheet>
  )
}
