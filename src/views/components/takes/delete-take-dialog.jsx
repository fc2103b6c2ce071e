import { Dialog } from '#views/components/common/dialog.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { getCodeText } from '#views/texts/code-texts.js'

export function DeleteTakeDialog ({ take, onClose }) {
  const { takes } = useControllers()
  if (!take.isStopped) {
    return <Dialog {...getCodeText({ code: 'takes/still-recording' })} cancelLabel='OK' onCancel={onClose} />
  }

  function deleteTake () {
    takes.deleteTake(take.id)
    onClose()
  }

  return (
    <Dialog
      title={`Delete take ${take.number}?`}
      message={'Its edit and its 1080p copies are removed for good, so import it first if you want the cut on a ' +
        'computer. The full-quality recordings stay on the cameras.'}
      confirmLabel='Delete'
      isDestructive
      onConfirm={deleteTake}
      onCancel={onClose}
    />
  )
}
