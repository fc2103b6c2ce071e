import { useSelector } from 'react-redux'

import { selectIsVaultEnabled } from '#core/library/vault/vault-slice.js'
import { ListRow } from '#views/components/common/list-row.jsx'

export function VaultSettingsRow ({ onPress }) {
  const isEnabled = useSelector(selectIsVaultEnabled)
  const description = isEnabled ? 'On. New captures are encrypted.' : 'Off. Keep captures out of your photo library.'
  return <ListRow title='Vault' description={description} onPress={onPress} />
}
