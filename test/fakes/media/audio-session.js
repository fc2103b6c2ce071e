// iOS's AVAudioSession, which the app's modules and every library share through `sharedInstance`. The app's Swift
// chooses its category, and the microphone records only in `playAndRecord`.

import { createEmitter } from '#core/foundation/common/emitter.js'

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

    /** For a library. On a phone the microphone or the second outputs fall silent with no error; here the test fails. */
    setCategory (category) {
      if (!isIos || category === getRequiredCategory()) return
      host.reportCrash(new Error(`a library replaced audio session category ${getRequiredCategory()} with ${category}`))
    }
  }
}
