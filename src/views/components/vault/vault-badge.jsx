import Lock from 'lucide-react-native/icons/lock'
import { useSelector } from 'react-redux'

import { selectIsVaultEnabled } from '#core/library/vault/vault-slice.js'
import { Badge } from '#views/components/common/badge.jsx'

export const VAULT_BADGE = { label: 'Vault', icon: Lock }

/** Shows that new captures go into the vault. */
export function VaultBadge () {
  return useSelector(selectIsVaultEnabled) && <Badge {...VAULT_BADGE} />
}
