// The device's physical orientation. The accelerometer is right under a rotation lock, but reports nothing while the
// phone is tilted far down or up. So the interface's orientation is the starting value, and the latest change of either
// wins.

import { scheduleInterval } from '#core/foundation/common/timers.js'

// The interval at which the library's orientation updates are restarted on iOS, which makes it read the interface's
// orientation again. It otherwise reads that only when the device rotates, which can be before the interface does.
const INTERFACE_POLL_INTERVAL_MS = 500

// How far the device is turned anticlockwise. The library's `left` is AVFoundation's `landscapeRight`, but Android's
// ROTATION_270, which is the opposite turn.
export const DEVICE_ROTATION_DEGREES = {
  ios: { up: 0, left: 90, down: 180, right: 270 },
  android: { up: 0, right: 90, down: 180, left: 270 }
}

const getAxis = (orientation) => orientation === 'left' || orientation === 'right' ? 'turned' : 'natural'
const getLandscapeAxis = (camera) => camera.isNaturallyLandscape ? 'natural' : 'turned'

/** Converts one of vision-camera's orientations to `landscape` or `portrait`. */
export const classifyOrientation = (orientation, camera) =>
  getAxis(orientation) === getLandscapeAxis(camera) ? 'landscape' : 'portrait'

/** Returns the clockwise rotation, perhaps negative, that turns the sensor's frame upright in `orientation`. */
export function computeRotationDegrees ({ platform, camera, orientation }) {
  const direction = camera.kind === 'front' ? 1 : -1
  return camera.sensorRotationDegrees + direction * DEVICE_ROTATION_DEGREES[platform][orientation]
}

export function createOrientationSource ({ cameraFactory, clock, system, onChange }) {
  const latestOrientationByAxis = { natural: 'up', turned: 'left' }
  let managers = []
  let cancelPolling = null
  let orientation = null
  let interfaceOrientation = null

  function setOrientation (newOrientation) {
    orientation = latestOrientationByAxis[getAxis(newOrientation)] = newOrientation
    onChange()
  }

  return {
    /** One of vision-camera's 'up', 'left', 'down' and 'right': the latest that the settings' `orientation` allows. */
    getOrientation: ({ source, settings }) => Object.values(latestOrientationByAxis)
      .find((other) => classifyOrientation(other, source.camera) === settings.orientation) ?? orientation ?? 'up',
    getInterfaceOrientation: () => interfaceOrientation ?? 'up',

    start () {
      // A reused manager would begin by repeating the orientation that it had when it was stopped.
      managers = ['device', 'interface'].map((source) => cameraFactory.createOrientationManager(source))
      const [deviceManager, interfaceManager] = managers
      const readInterfaceOrientation = () => interfaceManager.startOrientationUpdates((reportedOrientation) => {
        // Outside the foreground, Android's display has the orientation of the lock screen or of another app.
        if (orientation && !system.isInForeground()) return
        const shouldApply = interfaceOrientation ? reportedOrientation !== interfaceOrientation : !orientation
        interfaceOrientation = reportedOrientation
        if (shouldApply) setOrientation(reportedOrientation)
      })
      orientation = interfaceOrientation = null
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
