import { useState } from 'react'

import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

/** Replaces the damaged proxy of `clip`, after a confirmation. */
export function ReplaceProxyButton ({ takeId, clip }) {
  const { editor } = useControllers()
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  function replaceProxy () {
    setIsDialogOpen(false)
    editor.replaceProxy(takeId, clip)
  }

  return (
    <>
      <Button label='Replace this copy' onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <Dialog
          title={`Replace the copy from camera ${clip.slot}?`}
          message={'The damaged copy is removed, and the other cameras fill in. If the camera still has its ' +
            'recording, it sends a new copy when the shoot is open on both devices.'}
          confirmLabel='Replace'
          isDestructive
          onConfirm={replaceProxy}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  )
}
