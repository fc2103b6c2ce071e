import { useSelector } from 'react-redux'

import { isSameJson } from '#core/foundation/common/json.js'
import { selectRecordingCopies } from '#core/library/copies/copy-selectors.js'
import { selectNeedsVaultUnlock } from '#core/library/vault/vault-slice.js'
import { Dialog } from '#views/components/common/dialog.jsx'
import { CopyLines } from '#views/components/lists/copy-lines.jsx'
import { UnlockButton } from '#views/components/vault/unlock-button.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { listRecordingCopyLines } from '#views/texts/copy-texts.js'

import { formatTotalSize } from './recording-description.js'

/** A file in the vault can be deleted only while the vault is unlocked. */
export function DeleteRecordingsDialog ({ recordings, onDelete, onClose }) {
  const { deleteRecordings } = useControllers().recordings
  const lines = useSelector((state) => listRecordingCopyLines(selectRecordingCopies(state, recordings)), isSameJson)
  const isLocked = useSelector((state) => selectNeedsVaultUnlock(state, recordings))
  const noun = recordings.length > 1 ? 'files' : recordings[0].type === 'photo' ? 'photo' : 'recording'

  function confirmDeletion () {
    deleteRecordings(recordings.map(({ id }) => id))
    onDelete?.()
    onClose()
  }

  return (
    <Dialog
      title={`Delete ${recordings.length > 1 ? recordings.length : 'this'} ${noun}?`}
      message={`This frees ${formatTotalSize(recordings)}.${isLocked ? ' Unlock the vault first.' : ''}`}
      confirmLabel={`Delete ${noun}`}
      isDestructive
      onConfirm={isLocked ? undefined : confirmDeletion}
      onCancel={onClose}
    >
      {isLocked && <UnlockButton />}
      <CopyLines lines={lines} />
    </Dialog>
  )
}
