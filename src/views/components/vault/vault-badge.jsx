import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import { useSelector } from 'react-redux'

import { selectUnencryptedOwnerIds } from '#core/library/vault/vault-items.js'
import { selectIsVaultEnabled, selectIsVaultShoot } from '#core/library/vault/vault-slice.js'
import { Badge } from '#views/components/common/badge.jsx'

const VAULT_BADGE = { label: 'Vault', icon: Lock }
const UNENCRYPTED_BADGE = { label: 'Not encrypted yet', icon: LockOpen, tone: 'warning' }

/** The badges of a list row whose `records` are Takes or Recordings. */
export function useVaultBadges (records) {
  const isUnencrypted = useSelector((state) => records.some(({ id }) => selectUnencryptedOwnerIds(state).has(id)))
  if (!records.some(({ isInVault }) => isInVault)) return []
  return [isUnencrypted ? UNENCRYPTED_BADGE : VAULT_BADGE]
}

/** Shows that new captures go into the vault. Another phone's vault applies to takes, but not to photos. */
export function VaultBadge () {
  const label = useSelector(selectIsVaultEnabled) ? VAULT_BADGE.label : 'Vault takes'
  return useSelector(selectIsVaultShoot) && <Badge {...VAULT_BADGE} label={label} />
}
