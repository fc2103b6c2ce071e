// iOS's AVAudioSession, which the app's modules and every library share through `sharedInstance`. The app's Swift
// chooses its category, and the microphone records only in `playAndRecord`.

import { createEmitter } from '#core/foundation/common/emitter.js'
import { readSwiftSource } from '#test/support/native-sources.js'

const OWNER_SOURCE = readSwiftSource('Common/AudioSessionOwner.swift')
const [CONFIGURATION_SOURCE] = OWNER_SOURCE.match(/func configureSession.*?\n {2}}/s)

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

    /**
     * While an input runs, iOS mutes haptics and system sounds, such as those of notifications, unless the session
     * allows both (Apple's reference for `allowHapticsAndSystemSoundsDuringRecording`).
     */
    areHapticsAndSoundsMuted: () => isIos && phone.isMicrophoneRunning &&
      (phone.areSystemSoundsMuted || !CONFIGURATION_SOURCE.includes('applySystemSoundMuting()')),

    /**
     * During a call, changing or activating the session fails with `insufficientPriority` (Apple's reference for
     * AVAudioSession.ErrorCode, and AudioKit #739).
     */
    assertActivation () {
      if (isIos && phone.isMicrophoneInUse && !OWNER_SOURCE.includes('ErrorCode.insufficientPriority')) {
        throw new Error('Session activation failed (OSStatus error 561017449)')
      }
    },

    /**
     * Without a preferred input, a session that allows both Bluetooth profiles gives a headset the mono hands-free one
     * (Apple's documentation of `allowBluetoothA2DP`, quoted in stream-video-js #1975).
     */
    prefersHandsFreeProfile: () => isIos && phone.isMicrophoneRunning && !phone.microphoneId &&
      !CONFIGURATION_SOURCE.includes('applyPreferredInput()'),

    /** Called by a library's fake. On a phone another category silences the microphone or the second outputs. */
    setCategory (category) {
      if (!isIos || category === getRequiredCategory()) return
      host.reportCrash(new Error(`a library replaced audio session category ${getRequiredCategory()} with ${category}`))
    }
  }
}
