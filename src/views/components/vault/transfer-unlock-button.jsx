import { useSelector } from 'react-redux'

import { selectHasLockedTransfer } from '#core/library/vault/vault-transfers.js'

import { UnlockButton } from './unlock-button.jsx'

/** Shows nothing unless a connected host is waiting for a locked file. */
export function TransferUnlockButton (buttonProps) {
  return useSelector(selectHasLockedTransfer) && <UnlockButton label='Unlock to send' {...buttonProps} />
}
