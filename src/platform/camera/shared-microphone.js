// Lets the camera and speech use the capture module's one microphone independently. It runs, and delivers samples,
// while any client asks for that, and a second client never restarts it under a recording.

import { createSerialQueue } from '#core/common/serial-queue.js'

/** Returns `setHeld(client, isHeld)`, which calls `applyState(isOn)` for the first holder and after the last. */
function createSharedSwitch (applyState) {
  const queue = createSerialQueue()
  const holders = new Set()

  return (client, isHeld) => queue.enqueueTask(async () => {
    if (isHeld) {
      if (holders.size === 0) await applyState(true)
      holders.add(client)
    } else if (holders.delete(client) && holders.size === 0) {
      await applyState(false)
    }
  })
}

/** Returns `createClient()`, whose result is used in place of `captureModule`. */
export function shareMicrophone (captureModule) {
  const setRunning = createSharedSwitch((isOn) => isOn ? captureModule.startMicrophone() : captureModule.stopMicrophone())
  const setDelivering = createSharedSwitch((isOn) => captureModule.setAudioSamplesEnabled(isOn))

  return function createClient () {
    const client = {
      ...captureModule,
      startMicrophone: () => setRunning(client, true),
      stopMicrophone: () => setRunning(client, false),
      setAudioSamplesEnabled: (isEnabled) => setDelivering(client, isEnabled)
    }
    return client
  }
}
