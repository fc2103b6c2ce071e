// The page's side of the sensor worker, which starts when the camera is first used.

import { proxy, transfer, wrap } from 'comlink'

import { scheduleInterval } from '#core/foundation/common/timers.js'

const WORKER_URL = '/stand-ins/camera/sensor/sensor-worker.js'
const CLOCK_UPDATE_INTERVAL_MS = 500

export function createSensorClient ({ phone, clock, timing }) {
  let remoteSensor = null
  let isRunning = false
  let lastOutputId = 0

  function sendClockReading () {
    const skippedMs = phone.sceneClock.getSkippedMs()
    remoteSensor.updateState({ clockReading: { localUs: clock.getMonotonicUs(), wallMs: Date.now(), skippedMs } })
  }

  function getSensor () {
    if (!remoteSensor) {
      const name = JSON.stringify({ phoneNumber: phone.number, timing })
      remoteSensor = wrap(new Worker(WORKER_URL, { type: 'module', name }))
      sendClockReading()
      scheduleInterval(clock, sendClockReading, CLOCK_UPDATE_INTERVAL_MS)
    }
    return remoteSensor
  }

  /** `discardValue` receives a value that was already in flight when delivery ended. */
  function addOutput (options, listener, discardValue) {
    const id = ++lastOutputId
    let isSubscribed = true
    const deliverValue = async (value) => { await (isSubscribed && isRunning ? listener : discardValue)?.(value) }
    getSensor().addOutput(id, transfer(options, options.canvas ? [options.canvas] : []), proxy(deliverValue))

    return function removeOutput () {
      isSubscribed = false
      remoteSensor.removeOutput(id)
    }
  }

  return {
    getSensor,
    addOutput,
    /** Resolves once the worker has loaded and handled every earlier message. */
    waitForSensor: () => getSensor().updateState({}),
    updateState (changes) {
      isRunning = changes.isRunning ?? isRunning
      if (isRunning || remoteSensor) getSensor().updateState(changes)
    }
  }
}
