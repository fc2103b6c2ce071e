// Which way up the phone is held. The accelerometer is right under a rotation lock, but reports nothing while the phone
// is tilted far down or up. So the interface's orientation is the starting value, and the latest change of either wins.

import { scheduleInterval } from '#core/foundation/common/timers.js'

// On iOS the library reads the interface's orientation when the device turns, which can be before the interface does.
// Its reports would then be one turn behind. Restarting its updates makes it read again.
const INTERFACE_POLL_INTERVAL_MS = 500

export function createOrientationSource ({ cameraFactory, clock, onChange }) {
  let managers = []
  let cancelPolling = null
  let orientation = null

  function setOrientation (newOrientation) {
    orientation = newOrientation
    onChange()
  }

  return {
    /** One of vision-camera's 'up', 'left', 'down' and 'right'. */
    getOrientation: () => orientation ?? 'up',

    start () {
      // A reused manager would begin by repeating the orientation that it had when it was stopped.
      managers = ['device', 'interface'].map((source) => cameraFactory.createOrientationManager(source))
      const [deviceManager, interfaceManager] = managers
      let interfaceOrientation = null
      const readInterfaceOrientation = () => interfaceManager.startOrientationUpdates((reportedOrientation) => {
        const shouldApply = interfaceOrientation ? reportedOrientation !== interfaceOrientation : !orientation
        interfaceOrientation = reportedOrientation
        if (shouldApply) setOrientation(reportedOrientation)
      })
      orientation = null
      deviceManager.startOrientationUpdates(setOrientation)
      readInterfaceOrientation()
      cancelPolling = scheduleInterval(clock, readInterfaceOrientation, INTERFACE_POLL_INTERVAL_MS)
    },

    stop () {
      cancelPolling?.()
      for (const manager of managers.splice(0)) manager.stopOrientationUpdates()
    }
  }
}
