import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectHost } from '#core/peers/membership/membership-slice.js'
import { selectIsCountingDown, selectIsLocallyStopped, selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { Dialog } from '#views/components/common/dialog.jsx'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { useDoubleTapGuard } from '#views/hooks/use-double-tap-guard.js'

import { ShutterButton } from './shutter-button.jsx'

/** Starts and stops a take. A camera in a shoot stops only itself, and asks first. */
export function RecordButton () {
  const { session } = useControllers()
  const { haptics } = useServices()
  const isRecording = useSelector((state) => selectIsRolling(state) && !selectIsLocallyStopped(state))
  const isCountingDown = useSelector(selectIsCountingDown)
  const idleLabel = isCountingDown ? 'Cancel the countdown' : 'Record'
  const isMember = useSelector((state) => selectHost(state) !== null)
  const [isConfirming, setIsConfirming] = useState(false)
  if (isConfirming && !isRecording) setIsConfirming(false)

  const handlePress = useDoubleTapGuard(() => {
    haptics.triggerFeedback('success')
    if (isCountingDown) session.stopTake()
    else if (!isRecording) session.startTake()
    else if (isMember) setIsConfirming(true)
    else session.stopTake()
  })

  return (
    <>
      <ShutterButton
        label={isRecording ? 'Stop recording' : idleLabel}
        shape={isRecording || isCountingDown ? 'stop' : 'record'}
        onPress={handlePress}
      />
      {isConfirming && (
        <Dialog
          title='Stop this camera?'
          message='It keeps what it has recorded. The take goes on without it until the host cuts.'
          cancelLabel='Keep recording'
          confirmLabel='Stop this camera'
          isDestructive
          onConfirm={() => session.stopLocalRecording()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
