// Wraps one of the app's own native modules from its descriptor. A test holds each descriptor and its Swift and Kotlin
// together.

import { AppError } from '#core/foundation/common/app-error.js'

/**
 * @typedef {object} ModuleDescriptor
 * @property {string} name
 * @property {('ios' | 'android')[]} platforms
 * @property {Record<string, string[]>} methods Parameter names of the methods that return a promise.
 * @property {Record<string, string[]>} [syncMethods]
 * @property {string[]} [events]
 */

function convertNativeError (error, methodName) {
  const code = error.code?.includes('/') ? error.code : 'native/failed'
  return new AppError(code, `${methodName}: ${error.message}`, { cause: error })
}

/** Returns `loadNativeModule(descriptor)`, which gives null on a platform that lacks the module. */
export function createNativeModuleLoader ({ NativeModules, NativeEventEmitter, Platform }) {
  return function loadNativeModule ({ name, platforms, methods, syncMethods = {} }) {
    if (!platforms.includes(Platform.OS)) return null
    const nativeModule = NativeModules[name]
    if (!nativeModule) throw new Error(`native module ${name} is not registered on ${Platform.OS}`)

    const wrapper = {
      addEventListener (eventName, listener) {
        // iOS counts a module's listeners. Android events all arrive on one global emitter.
        const emitter = new NativeEventEmitter(Platform.OS === 'ios' ? nativeModule : undefined)
        const subscription = emitter.addListener(eventName, listener)
        return () => subscription.remove()
      }
    }
    for (const methodName of Object.keys(syncMethods)) {
      wrapper[methodName] = (...args) => nativeModule[methodName](...args)
    }
    for (const methodName of Object.keys(methods)) {
      wrapper[methodName] = (...args) => nativeModule[methodName](...args).catch((error) => {
        throw convertNativeError(error, `${name}.${methodName}`)
      })
    }
    return wrapper
  }
}
