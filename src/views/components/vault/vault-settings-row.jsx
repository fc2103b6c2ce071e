import { useSelector } from 'react-redux'

import { selectIsVaultInUse } from '#core/library/vault/vault-items.js'
import { selectIsVaultEnabled, selectVault } from '#core/library/vault/vault-slice.js'
import { ListRow } from '#views/components/common/list-row.jsx'

function selectDescription (state) {
  const isEnabled = selectIsVaultEnabled(state)
  const needsCode = selectIsVaultInUse(state) && selectVault(state).recoveryStatus !== 'confirmed'
  if (needsCode) return `${isEnabled ? 'On' : 'Off'}. Save your recovery code.`
  return isEnabled ? 'On. New captures are encrypted.' : 'Off. Keep captures out of your photo library.'
}

export function VaultSettingsRow ({ onPress }) {
  return <ListRow title='Vault' description={useSelector(selectDescription)} onPress={onPress} />
}
