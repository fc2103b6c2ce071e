import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone'
import { useSelector } from 'react-redux'

import { selectIsHost } from '#core/peers/membership/membership-slice.js'
import { Button } from '#views/components/common/button.jsx'
import { SheetButton } from '#views/components/common/sheet-button.jsx'
import { MixerButton } from '#views/components/mixer/mixer-button.jsx'
import { HostSheet } from './host-sheet.jsx'
import { MemberSheet } from './member-sheet.jsx'

/** The icon buttons that every role screen has. The parent lays them out. */
export function ShootToolbar () {
  const navigation = useNavigation()
  const isHost = useSelector(selectIsHost)

  return (
    <>
      <Button label='Back' icon={ChevronLeft} isIconOnly ignoresSecondTap onPress={() => navigation.goBack()} />
      <SheetButton label='Shoot setup' icon={TabletSmartphone} isIconOnly sheet={isHost ? HostSheet : MemberSheet} />
      <MixerButton />
    </>
  )
}
