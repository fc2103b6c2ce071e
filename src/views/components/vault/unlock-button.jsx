import LockOpen from 'lucide-react-native/icons/lock-open'
import { useSelector } from 'react-redux'

import { selectVault } from '#core/library/vault/vault-slice.js'
import { Button } from '#views/components/common/button.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

export function UnlockButton (buttonProps) {
  const { vault } = useControllers()
  const { isAuthenticating } = useSelector(selectVault)

  return (
    <Button
      label='Unlock the vault'
      icon={LockOpen}
      variant='primary'
      isBusy={isAuthenticating}
      onPress={() => vault.unlockVault()}
      {...buttonProps}
    />
  )
}
