// The `audio` service on react-native-audio-api. The app's native code is the only owner of iOS's audio session: the
// library would put its own category back whenever its engine restarts, which silences the microphone.

import { createContextPool } from './context-pool.js'

export function createAudio ({ AudioContext, AudioManager, logger }) {
  AudioManager.disableSessionManagement()
  // On Android, observing interruptions is what takes and returns the audio focus.
  const onActiveChange = (isActive) => AudioManager.observeAudioInterruptions(isActive)

  return {
    ...createContextPool({ AudioContext, logger, onActiveChange }),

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
