// The `audio` service on react-native-audio-api.

import { createContextPool } from './context-pool.js'

export function createAudio ({ AudioContext, AudioManager, isSessionHeld, logger }) {
  // On Android, observing interruptions is what takes and returns the audio focus.
  const onActiveChange = (isActive) => AudioManager.observeAudioInterruptions(isActive)
  const pool = createContextPool({ AudioContext, logger, onActiveChange })

  return {
    acquireContext ({ isCameraOpen }) {
      // Setting the options turns session management back on. Voice and second outputs hold the session without a
      // camera.
      if (isCameraOpen || isSessionHeld()) AudioManager.disableSessionManagement()
      else AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' })
      return pool.acquireContext()
    },

    onInterruption (listener) {
      const subscriptions = [
        AudioManager.addSystemEventListener('interruption', ({ type }) => type === 'began' && listener()),
        AudioManager.addSystemEventListener(
          'routeChange',
          ({ reason }) => reason === 'OldDeviceUnavailable' && listener()
        )
      ]
      return () => subscriptions.forEach((subscription) => subscription.remove())
    }
  }
}
