// The `watch` service: the phone's own adapter, over a stand-in for react-native-watch-connectivity.

import { createEmitter } from '#core/foundation/common/emitter.js'
import { createPhoneWatch } from '#platform/watch/phone-watch.js'

export function createWatchConnectivity () {
  const events = { message: createEmitter() }
  const watchEvents = { addListener: (eventName, listener) => events[eventName].subscribe(listener) }

  return {
    ...createPhoneWatch({ watchEvents }),
    /** Not part of the service: the watch's `WCSession.sendMessage`. Resolves to the reply, if the app gives one. */
    sendMessage: (message) => new Promise((resolve) => events.message.emit(message, resolve))
  }
}
