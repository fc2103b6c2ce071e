// One phone that runs the whole runtime on fakes, and can be killed and started again.

import { createRuntime } from '#core/runtime.js'
import { createProcessServices } from '#test/fakes/fake-services.js'

export function createTestDevice ({ name, services, cameraOptions, transcoderOptions }) {
  let appProcess = null

  const device = {
    name,
    /** With their test controls. `camera` and `transcoder` are replaced at each start. */
    services,
    id: null,
    runtime: null,
    controllers: null,

    getState: () => device.runtime.store.getState(),
    select: (selector, ...args) => selector(device.getState(), ...args),
    listNoticeCodes: () => device.getState().notices.map(({ code }) => code),
    isRunning: () => appProcess !== null,

    async startApp () {
      appProcess = createProcessServices(services, { cameraOptions, transcoderOptions })
      services.camera = appProcess.services.camera
      services.transcoder = appProcess.services.transcoder
      device.runtime = createRuntime({ services: appProcess.services })
      device.controllers = device.runtime.controllers
      await device.runtime.initialize()
      device.id = device.getState().devices.localDevice.id
    },

    /** Nothing is disposed, flushed or closed. */
    killApp () {
      appProcess?.killProcess()
      appProcess = null
    },

    restartApp () {
      device.killApp()
      return device.startApp()
    }
  }
  return device
}
