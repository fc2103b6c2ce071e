import FolderDown from 'lucide-react-native/icons/folder-down'
import Images from 'lucide-react-native/icons/images'
import Share from 'lucide-react-native/icons/share'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectCanSaveToPhotoLibrary } from '#core/library/vault/vault-items.js'
import { ButtonRow } from '#views/components/common/button-row.jsx'
import { Button } from '#views/components/common/button.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

import { DeleteRecordingsDialog } from './delete-recordings-dialog.jsx'

const PHOTO_LIBRARY_ACTION = { name: 'saveToPhotoLibrary', label: 'Save to Photos', icon: Images }
const FILE_ACTIONS = [
  { name: 'saveToFiles', label: 'Save to Files', icon: FolderDown },
  { name: 'shareRecording', label: 'Share', icon: Share }
]

export function RecordingActions ({ recording }) {
  const { recordings } = useControllers()
  const [busyActionName, setBusyActionName] = useState(null)
  const [isConfirming, setIsConfirming] = useState(false)
  const canSaveToPhotoLibrary = useSelector((state) => selectCanSaveToPhotoLibrary(state, recording))
  const copyActions = canSaveToPhotoLibrary ? [PHOTO_LIBRARY_ACTION, ...FILE_ACTIONS] : FILE_ACTIONS
  const isBusy = busyActionName !== null

  async function runAction (name) {
    setBusyActionName(name)
    await recordings[name](recording.id)
    setBusyActionName(null)
  }

  return (
    <>
      <ButtonRow>
        {copyActions.map(({ name, ...buttonProps }) => (
          <Button
            key={name}
            {...buttonProps}
            isBusy={busyActionName === name}
            disabled={isBusy}
            onPress={() => runAction(name)}
          />
        ))}
        <Button label='Delete' icon={Trash2} variant='danger' disabled={isBusy} onPress={() => setIsConfirming(true)} />
      </ButtonRow>
      {isConfirming && <DeleteRecordingsDialog recordings={[recording]} onClose={() => setIsConfirming(false)} />}
    </>
  )
}
