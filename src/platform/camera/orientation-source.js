// Which way up the phone is held. The accelerometer is right under a rotation lock, but reports nothing while the phone
// is tilted far down or up. So the interface's orientation is the starting value, and the latest change of either wins.

export function createOrientationSource ({ cameraFactory, onChange }) {
  let managers = []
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
      let hasInterfaceReported = false
      orientation = null
      deviceManager.startOrientationUpdates(setOrientation)
      interfaceManager.startOrientationUpdates((interfaceOrientation) => {
        if (hasInterfaceReported || !orientation) setOrientation(interfaceOrientation)
        hasInterfaceReported = true
      })
    },

    stop () {
      for (const manager of managers.splice(0)) manager.stopOrientationUpdates()
    }
  }
}
