// Lets the camera and speech use the capture module's one microphone independently. It runs, and delivers samples,
// while any client asks for that, and a second client never restarts it under a recording.

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'

/** Calls `applyState(isOn)` for the first holder and after the last. */
function createSharedSwitch (applyState) {
  const queue = createSerialQueue()
  const holders = new Set()

  return {
    setHeld: (client, isHeld) => queue.enqueueTask(async () => {
      if (isHeld) {
        if (holders.size === 0) await applyState(true)
        holders.add(client)
      } else if (holders.delete(client) && holders.size === 0) {
        await applyState(false)
      }
    })
  }
}

export function shareMicrophone (captureModule) {
  const input = createSharedSwitch((isOn) => isOn ? captureModule.startMicrophone() : captureModule.stopMicrophone())
  const delivery = createSharedSwitch((isOn) => captureModule.setAudioSamplesEnabled(isOn))

  return {
    /** The result is used in place of `captureModule`. */
    createClient () {
      const client = {
        ...captureModule,
        startMicrophone: () => input.setHeld(client, true),
        stopMicrophone: () => input.setHeld(client, false),
        setAudioSamplesEnabled: (isEnabled) => delivery.setHeld(client, isEnabled)
      }
      return client
    }
  }
}
