// vision-camera's orientation managers, after Hybrid{Device,Interface}OrientationManager in Swift and Kotlin.

export function createScriptedOrientationManager ({ host, phone }, source) {
  const getHeldOrientation = () => phone.isLandscape ? phone.landscapeOrientation : 'up'
  // Android's manager reads the display, which a portrait lock screen or launcher turns.
  const showsLauncher = () => phone.platform === 'android' && host.activity.getState() === 'background'
  const getInterfaceOrientation = () => phone.isRotationLocked || showsLauncher() ? 'up' : getHeldOrientation()
  // Neither platform's accelerometer gives an orientation for a phone that points at the floor. On iOS that is any tilt
  // at which gravity is largest along the z axis.
  const getDeviceOrientation = () => phone.isPointingDown ? undefined : getHeldOrientation()
  const getOrientation = source === 'device' ? getDeviceOrientation : getInterfaceOrientation
  // iOS's manager reads the interface only at a device notification (vision-camera #4109), which can precede the
  // interface's rotation (aws-amplify/amplify-ui-swift-liveness #246).
  const readsBeforeRotation = phone.platform === 'ios' && source === 'interface'
  let unsubscribeFunctions = []

  const manager = {
    // Only Android starts from the display's rotation.
    currentOrientation: phone.platform === 'android' ? getInterfaceOrientation() : undefined,

    startOrientationUpdates (onChanged) {
      let settledOrientation = getOrientation()
      function reportChange () {
        const orientation = readsBeforeRotation ? settledOrientation : getOrientation()
        settledOrientation = getOrientation()
        if (orientation && orientation !== manager.currentOrientation) {
          onChanged(manager.currentOrientation = orientation)
        }
      }
      manager.stopOrientationUpdates()
      if (source === 'interface') manager.currentOrientation = settledOrientation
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
