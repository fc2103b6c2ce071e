import { useNavigation } from '@react-navigation/native'

import { Button } from '#views/components/common/button.jsx'
import { ROLE_OPTIONS } from '#views/components/role-picker/role-options.js'
import { useControllers } from '#views/hooks/use-runtime.js'

/** Hosts again, so that the cameras of `take` can reconnect. */
export function OpenShootButton ({ take }) {
  const navigation = useNavigation()
  const { membership } = useControllers()
  const role = take.hostRole

  function openShoot () {
    membership.reopenShoot({ role, cameras: take.cameras })
    navigation.navigate(ROLE_OPTIONS[role].routeName, { takeId: take.id })
  }

  return <Button label='Open the shoot' variant='primary' isCompact onPress={openShoot} />
}
