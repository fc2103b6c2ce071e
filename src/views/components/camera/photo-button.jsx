import { useControllers, useServices } from '#views/hooks/use-runtime.js'

import { ShutterButton } from './shutter-button.jsx'

export function PhotoButton () {
  const { photos } = useControllers()
  const { haptics } = useServices()

  function handlePress () {
    haptics.triggerFeedback('selection')
    photos.capturePhoto()
  }

  return <ShutterButton label='Take a photo' shape='photo' onPress={handlePress} />
}
