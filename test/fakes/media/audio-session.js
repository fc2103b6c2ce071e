// iOS's AVAudioSession, which the app's modules and every library share through `sharedInstance`. The app's Swift
// chooses its category, and the microphone records only in `playAndRecord`.

import { createEmitter } from '#core/foundation/common/emitter.js'
import { readSwiftSource } from '#test/support/native-sources.js'

const [CONFIGURATION_SOURCE] = readSwiftSource('Common/AudioSessionOwner.swift').match(/func configureSession.*?\n {2}}/s)

export function createAudioSession ({ host, phone }) {
  const isIos = phone.platform === 'ios'
  const categoryChange = createEmitter()

  function getRequiredCategory () {
    if (phone.isMicrophoneRunning) return 'playAndRecord'
    return phone.areSecondOutputsEnabled ? 'multiRoute' : 'playback'
  }

  return {
    subscribeCategoryChange: categoryChange.subscribe,
    reportCategoryChange () { if (isIos) categoryChange.emit() },

    /** iOS mutes haptics while an input runs, unless the session allows them (react-native-haptic-feedback #71). */
    areHapticsMuted: () => isIos && phone.isMicrophoneRunning &&
      !CONFIGURATION_SOURCE.includes('setAllowHapticsAndSystemSoundsDuringRecording(true)'),

    /**
     * Without a preferred input, a session that allows both Bluetooth profiles gives a headset the mono hands-free one
     * (Apple's documentation of `allowBluetoothA2DP`, quoted in stream-video-js #1975).
     */
    prefersHandsFreeProfile: () => isIos && phone.isMicrophoneRunning && !phone.microphoneId &&
      !CONFIGURATION_SOURCE.includes('applyPreferredInput()'),

    /** For a library. On a phone the microphone or the second outputs fall silent with no error; here the test fails. */
    setCategory (category) {
      if (!isIos || category === getRequiredCategory()) return
      host.reportCrash(new Error(`a library replaced audio session category ${getRequiredCategory()} with ${category}`))
    }
  }
}
