// A worklet runtime: its own `vm` context, with the globals of WorkletRuntimeDecorator.cpp. A worklet is evaluated from
// the source that the Babel plugin stored, so it sees only what its closure captured.

import { runInContext } from 'node:vm'

import { createHermesContext } from '../hermes-context.js'
import { getPerformanceTimeMs, scheduleFrame } from '../timers.js'

export const RUNTIME_KINDS = { reactNative: 1, ui: 2, worker: 3 }

export function createWorkletRuntime (host, { id, name }) {
  const { context, global } = createHermesContext({ name: `${host.device.name} ${name}`, clock: host.device.clock })
  const microtasks = []

  const evaluateCode = (code, filename) => runInContext(`(${code}\n)`, context, { filename })

  function drainMicrotasks () {
    while (microtasks.length > 0) microtasks.shift()()
  }

  const addMicrotaskCheckpoint = (task) => () => {
    task()
    drainMicrotasks()
  }

  global.HermesInternal.enqueueJob = (microtask) => { microtasks.push(microtask) }
  Object.assign(global, {
    __DEV__: false,
    __RUNTIME_KIND: Math.min(id, RUNTIME_KINDS.worker),
    __RUNTIME_NAME: name,
    __drainMicrotasks: drainMicrotasks,
    __nativeRequestAnimationFrame (callback) {
      scheduleFrame(host, addMicrotaskCheckpoint(() => callback(getPerformanceTimeMs(host))))
    },
    _WORKLET: true,
    _scheduleTimeoutCallback (delayMs, handlerId) {
      scheduleFrame(host, addMicrotaskCheckpoint(() => global.__runTimeoutCallback(handlerId)), delayMs)
    },
    _toString: String,
    evalWithSourceUrl: evaluateCode,
    performance: { now: () => getPerformanceTimeMs(host) }
  })

  return {
    id,
    global,
    evaluateCode,
    Array: global.Array,
    Object: global.Object,
    postTask: (task) => host.postTask(addMicrotaskCheckpoint(task))
  }
}
