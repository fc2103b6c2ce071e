// vision-camera's orientation managers, after Hybrid{Device,Interface}OrientationManager in Swift and Kotlin.

export function createScriptedOrientationManager ({ host, phone }, source) {
  const getHeldOrientation = () => phone.isLandscape ? 'left' : 'up'
  const getInterfaceOrientation = () => phone.isRotationLocked ? 'up' : getHeldOrientation()
  // Neither platform's accelerometer gives an orientation for a phone that points at the floor. On iOS that is any tilt
  // at which gravity is largest along the z axis.
  const getDeviceOrientation = () => phone.isPointingDown ? undefined : getHeldOrientation()
  let unsubscribeFunctions = []

  const manager = {
    // Only Android starts from the display's rotation.
    currentOrientation: phone.platform === 'android' ? getInterfaceOrientation() : undefined,

    startOrientationUpdates (onChanged) {
      function reportChange () {
        const orientation = source === 'device' ? getDeviceOrientation() : getInterfaceOrientation()
        if (orientation && orientation !== manager.currentOrientation) onChanged(manager.currentOrientation = orientation)
      }
      manager.stopOrientationUpdates()
      if (manager.currentOrientation) onChanged(manager.currentOrientation)
      reportChange()
      unsubscribeFunctions = ['isLandscape', 'isPointingDown', 'isRotationLocked']
        .map((name) => phone.subscribeControl(name, reportChange))
    },
    stopOrientationUpdates () {
      for (const unsubscribe of unsubscribeFunctions.splice(0)) unsubscribe()
    }
  }
  return host.createHybridObject('OrientationManager', manager)
}
