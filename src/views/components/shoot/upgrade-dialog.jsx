import { Dialog } from '#views/components/common/dialog.jsx'

export function UpgradeDialog ({ onClose }) {
  return (
    <Dialog
      title='Lead Camera needs Pro'
      message='Pro adds the Lead Camera, up to four cameras and takes of any length.'
      cancelLabel='Not now'
      onCancel={onClose}
    />
  )
}
