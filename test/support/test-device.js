// One phone that runs the whole runtime on fakes, and can be killed and started again.

import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectNotices } from '#core/foundation/notices/notices-slice.js'
import { selectProblems } from '#core/realtime/problems/problem-selectors.js'
import { createRuntime } from '#core/runtime.js'
import { createProcessServices } from '#test/fakes/fake-services.js'
import { getBackgroundText } from '#views/texts/background-texts.js'
import { getCodeText } from '#views/texts/code-texts.js'

export const USB_MICROPHONE = { id: 'usb', name: 'USB microphone', kind: 'usb' }

export function createTestDevice ({ name, services, cameraOptions, transcoderOptions }) {
  let appProcess = null
  let isAsleep = false
  let unsubscribeSuspension = null
  let shownNotices = []

  function recordNotices (notices, previousNotices) {
    for (const notice of notices.filter((other) => !previousNotices.includes(other))) {
      shownNotices = [...shownNotices.filter(({ id }) => id !== notice.id), notice]
    }
  }

  const device = {
    name,
    /** The fakes, including their test controls. `camera` and `transcoder` are replaced at each start. */
    services,
    id: null,
    runtime: null,
    controllers: null,

    getState: () => device.runtime.store.getState(),
    select: (selector, ...args) => selector(device.getState(), ...args),
    listNoticeCodes: () => device.getState().notices.map(({ code }) => code),
    /** Every notice since the app started, also those that have ended. A repeated one is listed once. */
    listShownNotices: () => shownNotices,
    listShownNoticeCodes: () => shownNotices.map(({ code }) => code),
    listProblemTitles: () => device.select(selectProblems).map((problem) => getCodeText(problem).title),
    isRunning: () => appProcess !== null,
    isAsleep: () => isAsleep,

    async startApp () {
      device.wakeDevice()
      appProcess = createProcessServices(services, { cameraOptions, transcoderOptions })
      services.camera = appProcess.services.camera
      services.transcoder = appProcess.services.transcoder
      device.runtime = createRuntime({ services: appProcess.services, getBackgroundText })
      device.controllers = device.runtime.controllers
      shownNotices = []
      subscribeToSelector(device.runtime.store, selectNotices, recordNotices)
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
    },

    /** The monotonic clock restarts at 0 under a new boot id, and the wall clock moves by `wallStepMs`. */
    rebootDevice ({ wallStepMs = 0 } = {}) {
      device.killApp()
      services.clock.rebootClock()
      services.clock.stepWallClock(wallStepMs)
      return device.startApp()
    },

    /** Until `wakeDevice`, the screen is off or another app is in front. The device sleeps once it is suspended. */
    hideApp () {
      const { system } = services
      system.setForeground(false)
      if (system.isSuspended()) device.sleepDevice()
      else unsubscribeSuspension = system.onSuspensionChange(() => queueMicrotask(device.sleepDevice))
    },

    /** Until `wakeDevice` or `startApp` the app has no camera, link or timer. Both clocks keep running. */
    sleepDevice () {
      if (isAsleep) return
      isAsleep = true
      services.system.setForeground(false, { endsTask: true })
      if (appProcess) services.camera.beginInterruption('background')
      services.link.setSuspended(true)
      services.clock.suspendTimeouts()
    },

    wakeDevice () {
      const wasHidden = unsubscribeSuspension !== null
      unsubscribeSuspension?.()
      unsubscribeSuspension = null
      if (!isAsleep) return wasHidden && services.system.setForeground(true)
      isAsleep = false
      services.clock.resumeTimeouts()
      services.link.setSuspended(false)
      services.system.setForeground(true)
      if (appProcess) services.camera.endInterruption()
    }
  }
  return device
}
