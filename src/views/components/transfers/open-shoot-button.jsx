import { useNavigation } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectTierLimits } from '#core/device/entitlement/entitlement-slice.js'
import { Button } from '#views/components/common/button.jsx'
import { ROLE_OPTIONS } from '#views/components/role-picker/role-options.js'

/** Hosts again, so that the cameras of `take` can reconnect. A Deck collects for a Lead whose Pro has ended. */
export function OpenShootButton ({ take }) {
  const navigation = useNavigation()
  const { canLead } = useSelector(selectTierLimits)
  const { routeName } = ROLE_OPTIONS[canLead ? take.hostRole : 'deck']
  return <Button label='Open the shoot' variant='primary' isCompact onPress={() => navigation.navigate(routeName)} />
}
