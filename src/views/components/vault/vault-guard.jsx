import { useIsFocused, useNavigation } from '@react-navigation/native'
import Lock from 'lucide-react-native/icons/lock'
import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { serializeError } from '#core/foundation/common/app-error.js'
import { selectIsVaultUnlocked } from '#core/library/vault/vault-slice.js'
import { Button } from '#views/components/common/button.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { useNoticeWithdrawal } from '#views/components/notices/use-notice-withdrawal.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { getCodeText } from '#views/texts/code-texts.js'

import { UnlockButton } from './unlock-button.jsx'

/**
 * With `isInVault`, mounts `children` only while the vault is unlocked and `paths` have working copies, so that a
 * player never waits for one. Until then it shows a status, which `renderStatus` may frame.
 */
export function VaultGuard ({ isInVault, paths, renderStatus = (status) => status, children }) {
  const isUnlocked = useSelector(selectIsVaultUnlocked)
  if (!isInVault || (isUnlocked && !paths)) return children
  if (isUnlocked) return <WorkingCopies paths={paths} renderStatus={renderStatus}>{children}</WorkingCopies>
  return renderStatus(<StatusMessage icon={Lock} title='This is in the vault'><UnlockButton /></StatusMessage>)
}

function WorkingCopies ({ paths, renderStatus, children }) {
  const { vault } = useControllers()
  const navigation = useNavigation()
  const [result, setResult] = useState(null)
  const pathsJson = JSON.stringify(paths)
  // A failure is tried again on return from another page, which may have restored the key.
  const isRetryPending = !useIsFocused() && Boolean(result?.problem)

  useEffect(() => vault.retainWorkingCopies(JSON.parse(pathsJson), (error) => {
    setResult({ problem: error && serializeError(error) })
  }), [vault, pathsJson, isRetryPending])
  useNoticeWithdrawal(result?.problem?.code)

  if (!result) return renderStatus(<StatusMessage isBusy title='Decrypting' message='A long take needs a moment.' />)
  if (!result.problem) return children
  const { title, message, action } = getCodeText(result.problem)
  const handleAction = () => navigation.navigate(action.routeName)
  return renderStatus(
    <StatusMessage icon={Lock} title={title} message={message}>
      {action && <Button label={action.label} variant='primary' onPress={handleAction} />}
    </StatusMessage>
  )
}
