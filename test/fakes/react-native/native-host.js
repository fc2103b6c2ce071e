// The native side of one app process. Fakes register their modules, Nitro objects and views here, and `app-process.js`
// runs a bundle on it.

import { setImmediate as waitForNextTask } from 'node:timers/promises'

import { createEmitter } from '#core/foundation/common/emitter.js'

import { createActivity } from './activity.js'
import { createHermesContext } from './hermes-context.js'
import { createModuleRegistry } from './module-registry.js'
import { createRealmBridge } from './realm-bridge.js'

/** `device` has at least `name`, `platform` and `clock`, a clock of the virtual `time`. */
export function createNativeHost ({ device, time }) {
  const { context, global } = createHermesContext(device)
  const crashes = []
  const exitCallbacks = []
  const viewTypes = new Map()
  const mountedViews = new Map()
  let isRunning = true

  const reportCrash = (error) => { crashes.push(error) }

  // Native code passes a task's exception to `ErrorUtils.reportFatalError`. If that is missing or throws, a release
  // build ends (react-native 0.86: ReactInstance.cpp, and `JsErrorHandler::handleError`).
  function handleTaskError (error) {
    try {
      global.ErrorUtils.reportFatalError(error)
    } catch {
      reportCrash(error)
    }
  }

  function runTask (task) {
    try {
      if (isRunning) task()
    } catch (error) {
      handleTaskError(error)
    }
  }

  /** Queues `task` on the app's JavaScript thread. Tasks run in order, and take no virtual time. */
  const postTask = (task) => { time.pauseDuringIo(waitForNextTask().then(() => runTask(task))) }

  const bridge = createRealmBridge({ global, postTask, isRunning: () => isRunning })

  function emitEvent (name, body) {
    const appBody = bridge.convertToApp(body)
    postTask(() => global.__rctDeviceEventEmitter?.emit(name, appBody))
  }

  return {
    ...createModuleRegistry({ platform: device.platform, bridge, emitEvent, reportCrash }),
    activity: createActivity(),
    bridge,
    context,
    crashes,
    device,
    emitEvent,
    global,
    mountedViews,
    postTask,
    reportCrash,
    runTask,
    viewTypes,
    findView: (tag) => mountedViews.get(tag),
    isRunning: () => isRunning,
    onExit: (callback) => { exitCallbacks.push(callback) },
    registerView: (name, createView, legacyConfig) => { viewTypes.set(name, { createView, legacyConfig }) },
    setGlobal: (name, value) => { global[name] = bridge.convertToApp(value) },

    /** For a module member that its spec declares as an `EventEmitter`. */
    createEventEmitter () {
      const emitter = createEmitter()
      return {
        subscribe: (listener) => ({ remove: emitter.subscribe(listener) }),
        emit: (body) => postTask(() => emitter.emit(body))
      }
    },

    /** Kills the process: no more of its JavaScript runs. */
    async exit () {
      isRunning = false
      await Promise.all(exitCallbacks.splice(0).map((callback) => callback()))
    }
  }
}
