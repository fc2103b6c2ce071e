import LockOpen from 'lucide-react-native/icons/lock-open'
import { useState } from 'react'

import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { RecoveryCodeForm } from '#views/components/vault/recovery-code-form.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

const TITLE = 'Restore the vault'

export function RestoreVaultPage ({ navigation }) {
  const { vault } = useControllers()
  const [isRestored, setIsRestored] = useState(false)

  async function restoreVault (codeText) {
    const result = await vault.restoreVault(codeText)
    setIsRestored(result.isRestored)
    return result
  }

  if (isRestored) {
    return (
      <Screen title={TITLE} footer={<Button label='Done' variant='primary' onPress={() => navigation.goBack()} />}>
        <StatusMessage
          icon={LockOpen}
          title='The vault is restored'
          message='The items that this code protects open again. Keep it: it still works.'
        />
      </Screen>
    )
  }

  return (
    <Screen title={TITLE}>
      <AppText color='textSecondary'>
        Set a screen lock again, then type the code that this device gave you. Capitals and dashes do not matter.
      </AppText>
      <RecoveryCodeForm submitLabel='Restore' onSubmit={restoreVault} />
    </Screen>
  )
}
