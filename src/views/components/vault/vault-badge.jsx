import Lock from 'lucide-react-native/icons/lock'
import { useSelector } from 'react-redux'

import { selectIsVaultEnabled, selectIsVaultShoot } from '#core/library/vault/vault-slice.js'
import { Badge } from '#views/components/common/badge.jsx'

export const VAULT_BADGE = { label: 'Vault', icon: Lock }

/** Shows that new captures go into the vault. Another phone's vault applies to takes, but not to photos. */
export function VaultBadge () {
  const label = useSelector(selectIsVaultEnabled) ? VAULT_BADGE.label : 'Vault takes'
  return useSelector(selectIsVaultShoot) && <Badge {...VAULT_BADGE} label={label} />
}
