// The rig that each case of the camera contract receives. The cases run in Node and in the browser, so they use chai.

import { assert } from 'chai'

import { DEFAULT_CAMERA_SETTINGS } from '#core/capture/camera/camera-preferences.js'
import { waitForDelay } from '#core/foundation/common/timers.js'

export const SETTINGS = { ...DEFAULT_CAMERA_SETTINGS, resolution: '1080p' }

const TIMEOUT_US = 30e6

export async function assertRejection (promise, expectedCode) {
  assert.equal(await promise.then(() => 'fulfilled', (error) => error.code ?? error.stack), expectedCode)
}

/**
 * @param {object} device The services `camera`, `clock` and `mediaStore`, and `setControls(values)` for `isLandscape`,
 *   `isCameraInUse`, `hasUsbMicrophone`, `isDriveMounted`, `freeBytes` and `deniedPermission`.
 */
export function createContractRig (device) {
  const { camera, clock } = device
  const unsubscribeFunctions = []

  /** Returns an array that collects the values which `subscribe` delivers. */
  function collectValues (subscribe) {
    const values = []
    unsubscribeFunctions.push(subscribe((value) => { values.push(value) }))
    return values
  }

  async function waitUntil (predicate) {
    const deadlineUs = clock.getMonotonicUs() + TIMEOUT_US
    while (!await predicate()) {
      assert.isBelow(clock.getMonotonicUs(), deadlineUs, `predicate is still false: ${predicate}`)
      await waitForDelay(clock, 10)
    }
  }

  return {
    ...device,
    collectValues,
    events: collectValues(camera.onEvent),
    waitUntil,
    startRecording: (options) => camera.startRecording({
      path: 'contract/clip.mp4', proxyPath: null, proxyFps: 30, startAtUs: clock.getMonotonicUs(), ...options
    }),
    stopRecording: () => camera.stopRecording({ stopAtUs: clock.getMonotonicUs() }),
    async dispose () {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe()
      await camera.close()
      await device.mediaStore.remove('contract')
    }
  }
}
