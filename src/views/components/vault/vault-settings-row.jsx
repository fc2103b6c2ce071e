import { useSelector } from 'react-redux'

import { selectIsVaultInUse, selectPlaintextItems } from '#core/library/vault/vault-items.js'
import { selectIsVaultEnabled, selectVault } from '#core/library/vault/vault-slice.js'
import { ListRow } from '#views/components/common/list-row.jsx'
import { formatCount } from '#views/texts/format.js'

function selectDescription (state) {
  const isEnabled = selectIsVaultEnabled(state)
  const needsCode = selectIsVaultInUse(state) && selectVault(state).recoveryStatus !== 'confirmed'
  const plaintextCount = selectPlaintextItems(state).length
  const stateText = isEnabled ? 'On' : 'Off'
  if (plaintextCount > 0) return `${stateText}. ${formatCount(plaintextCount, 'file')} not encrypted yet.`
  if (needsCode) return `${stateText}. Save your recovery code.`
  return isEnabled ? 'On. New captures are encrypted.' : 'Off. Keep captures out of your photo library.'
}

export function VaultSettingsRow ({ onPress }) {
  return <ListRow title='Vault' description={useSelector(selectDescription)} onPress={onPress} />
}
