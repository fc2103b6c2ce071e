import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { useSelector } from 'react-redux'

import { SLOTS } from '#core/foundation/common/slots.js'
import { selectIsHost } from '#core/peers/membership/membership-slice.js'
import { selectCameras, selectSessionState } from '#core/shoot/session/session-selectors.js'
import { Button } from '#views/components/common/button.jsx'

/** Keeps pairing one tap away before the first take, when no slot is empty. */
export function AddDeviceButton () {
  const navigation = useNavigation()
  const isSettingUp = useSelector((state) => selectIsHost(state) && selectSessionState(state) === 'idle')
  const hasEmptySlot = useSelector((state) => selectCameras(state).length < SLOTS.length)
  if (!isSettingUp || hasEmptySlot) return null
  return <Button label='Add a device' icon={Plus} isIconOnly onPress={() => navigation.navigate('HostPairing')} />
}
