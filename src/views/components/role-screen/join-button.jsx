import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectHost } from '#core/peers/membership/membership-slice.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { Button } from '#views/components/common/button.jsx'

/** Shown while this device has no host and is not recording. */
export function JoinButton (buttonProps) {
  const navigation = useNavigation()
  const canJoin = useSelector((state) => selectHost(state) === null && !selectIsRolling(state))
  return canJoin && <Button label='Join a shoot' onPress={() => navigation.navigate('JoinPairing')} {...buttonProps} />
}
