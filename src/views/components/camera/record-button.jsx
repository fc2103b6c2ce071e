import { useState } from 'react'
import { Pressable, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHost } from '#core/membership/membership-slice.js'
import { selectIsLocallyStopped, selectIsRolling } from '#core/session/session-selectors.js'
import { Dialog } from '#views/components/common/dialog.jsx'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { useToggleGuard } from '#views/hooks/use-toggle-guard.js'
import { createStylesHook } from '#views/styles/theme.js'

/** Starts and stops a take. A camera in a shoot stops only itself, and asks first. */
export function RecordButton () {
  const styles = useStyles()
  const { session } = useControllers()
  const { haptics } = useServices()
  const isRecording = useSelector((state) => selectIsRolling(state) && !selectIsLocallyStopped(state))
  const isMember = useSelector((state) => selectHost(state) !== null)
  const [isConfirming, setIsConfirming] = useState(false)
  if (isConfirming && !isRecording) setIsConfirming(false)

  const handlePress = useToggleGuard(() => {
    haptics.triggerFeedback('success')
    if (!isRecording) session.startTake()
    else if (isMember) setIsConfirming(true)
    else session.stopTake()
  })

  return (
    <>
      <Pressable
        role='button'
        aria-label={isRecording ? 'Stop recording' : 'Record'}
        style={({ pressed }) => [styles.ring, pressed && styles.pressed]}
        onPress={handlePress}
      >
        <View style={isRecording ? styles.stopShape : styles.recordShape} />
      </Pressable>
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

const useStyles = createStylesHook((colors) => ({
  ring: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: 36,
    borderColor: colors.text
  },
  pressed: { opacity: 0.65 },
  recordShape: { width: 56, height: 56, borderRadius: 28, backgroundColor: colors.tally },
  stopShape: { width: 28, height: 28, backgroundColor: colors.tally }
}))
