import assert from 'node:assert/strict'
import { test } from 'node:test'

import { SYSTEM_MODULE } from '#platform/system/system-module.js'
import { createSystem } from '#platform/system/system-services.js'
import { createFakeLogger } from '#test/fakes/fake-system.js'
import { createAdapterHost } from '#test/fakes/system/adapter-host.js'
import { createSimulatedDeviceStatus } from '#test/fakes/system/simulated-device-status.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

for (const platform of ['ios', 'android']) {
  test(`${platform}: an orientation lock that changes in the background applies when the app returns`, async () => {
    const time = createVirtualTime()
    const host = createAdapterHost({ platform })
    const { activity } = host
    const deviceStatus = createSimulatedDeviceStatus({ platform, clock: time.createClock() })
    deviceStatus.install(host)
    const AppState = {
      get currentState () { return activity.getState() },
      addEventListener: (eventName, listener) => ({ remove: activity.subscribe(listener) })
    }
    const systemModule = host.loadNativeModule(SYSTEM_MODULE)
    const system = createSystem({ systemModule, reactNative: { AppState }, logger: createFakeLogger() })

    for (const isLocked of [true, false]) {
      activity.setState('background')
      system.setOrientationLocked(isLocked)
      await time.advanceClock(1)
      assert.equal(deviceStatus.isOrientationLocked(), !isLocked)
      activity.setState('active')
      await time.advanceClock(1)
      assert.equal(deviceStatus.isOrientationLocked(), isLocked)
    }
  })
}
