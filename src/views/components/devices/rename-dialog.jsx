import { MAX_NAME_LENGTH } from '#core/devices/device-identity.js'
import { TextInputDialog } from '#views/components/common/text-input-dialog.jsx'

export function RenameDialog ({ title, name, onRename, onClose }) {
  function handleSave (newName) {
    onRename(newName)
    onClose()
  }

  return (
    <TextInputDialog
      title={title}
      label='Name'
      initialValue={name}
      maxLength={MAX_NAME_LENGTH}
      emptyErrorText='Enter a name.'
      onSave={handleSave}
      onCancel={onClose}
    />
  )
}
