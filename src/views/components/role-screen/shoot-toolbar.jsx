import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone'
import { useSelector } from 'react-redux'

import { selectIsHost } from '#core/peers/membership/membership-slice.js'
import { Button } from '#views/components/common/button.jsx'
import { PanelButton } from '#views/components/panel/panel-button.jsx'
import { MixerButton } from '#views/components/mixer/mixer-button.jsx'
import { HostPanel } from './host-panel.jsx'
import { MemberPanel } from './member-panel.jsx'

/** The icon buttons that every role screen has. The parent lays them out. */
export function ShootToolbar () {
  const navigation = useNavigation()
  const isHost = useSelector(selectIsHost)

  return (
    <>
      <Button label='Back' icon={ChevronLeft} isIconOnly ignoresSecondTap onPress={() => navigation.goBack()} />
      <PanelButton label='Shoot setup' icon={TabletSmartphone} isIconOnly panel={isHost ? HostPanel : MemberPanel} />
      <MixerButton />
    </>
  )
}
