import { Dialog } from '#views/components/common/dialog.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { CodeDisplay } from '#views/components/pairing/code-display.jsx'
import { quoteName } from '#views/texts/device-labels.js'

import { runAction } from './companion-api.js'

export function PairingDialog ({ pairing: { phase, attempt } }) {
  if (!attempt?.peer || phase === 'paired') return null
  const name = quoteName(attempt.peer.name)

  if (!attempt.code) {
    return (
      <Dialog title={`Pairing with ${name}`} onCancel={() => runAction('cancelPairing')}>
        <StatusMessage
          isBusy
          message={phase === 'queued' ? 'Waiting for the phone to finish another pairing' : 'Connecting'}
        />
      </Dialog>
    )
  }

  return (
    <Dialog
      title='Same code on both screens?'
      message={`Confirm within a minute, and only if ${name} shows exactly this code.`}
      confirmLabel='Confirm'
      cancelLabel='Reject'
      onConfirm={phase === 'confirming' ? () => runAction('confirmCode') : undefined}
      onCancel={() => runAction('rejectCode')}
    >
      <CodeDisplay label='Confirmation code' code={attempt.code} />
      {phase === 'confirmed' && <StatusMessage isBusy message={`Waiting for ${name} to confirm`} />}
    </Dialog>
  )
}
