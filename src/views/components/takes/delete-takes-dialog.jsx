import { useSelector } from 'react-redux'

import { isSameJson } from '#core/foundation/common/json.js'
import { selectTakeCopies } from '#core/library/copies/copy-selectors.js'
import { selectAllProjects } from '#core/library/projects/projects-slice.js'
import { selectNeedsVaultUnlock } from '#core/library/vault/vault-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { CopyLines } from '#views/components/lists/copy-lines.jsx'
import { UnlockButton } from '#views/components/vault/unlock-button.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { getCodeText } from '#views/texts/code-texts.js'
import { listTakeCopyLines } from '#views/texts/copy-texts.js'

/** A take in the vault can be deleted only while the vault is unlocked. */
export function DeleteTakesDialog ({ takes, onDelete, onClose }) {
  const { deleteTakes } = useControllers().takes
  const lines = useSelector((state) => listTakeCopyLines(selectTakeCopies(state, takes), takes.length), isSameJson)
  const isLocked = useSelector((state) => selectNeedsVaultUnlock(state, takes))
  const projectNames = useSelector(selectAllProjects)
    .filter(({ takeIds }) => takes.some(({ id }) => takeIds.includes(id))).map(({ name }) => `“${name}”`)
  if (takes.some(({ isStopped }) => !isStopped)) {
    return <Dialog {...getCodeText({ code: 'takes/still-recording' })} cancelLabel='OK' onCancel={onClose} />
  }

  function confirmDeletion () {
    deleteTakes(takes.map(({ id }) => id))
    onDelete?.()
    onClose()
  }

  return (
    <Dialog
      title={takes.length === 1 ? `Delete take ${takes[0].number}?` : `Delete ${takes.length} takes?`}
      confirmLabel='Delete'
      isDestructive
      onConfirm={isLocked ? undefined : confirmDeletion}
      onCancel={onClose}
    >
      {isLocked && <UnlockButton />}
      <CopyLines lines={lines} />
      {projectNames.length > 0 && (
        <AppText color='warning'>
          This also removes video from {projectNames.length === 1 ? 'the project' : 'the projects'}{' '}
          {projectNames.join(', ')}.
        </AppText>
      )}
      <AppText color='textSecondary'>
        {takes.length === 1
          ? 'Its edit and 1080p copies are removed for good. Import it first to keep the cut on a computer.'
          : 'Their edits and 1080p copies are removed for good. Import them first to keep the cuts on a computer.'}
      </AppText>
    </Dialog>
  )
}
