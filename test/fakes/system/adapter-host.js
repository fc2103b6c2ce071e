// Runs the app's adapters and the libraries' own JavaScript on the native fakes, without a bundle. It is the part of
// `createNativeHost` that modules need, in Node's own realm, so a test can compare results directly.

import { EventEmitter } from 'node:events'
import { createRequire } from 'node:module'
import { compileFunction } from 'node:vm'

import { buildSync } from 'esbuild'

import { createNativeModuleLoader } from '#platform/native/native-module.js'
import { createActivity } from '#test/fakes/react-native/activity.js'
import { createModuleRegistry } from '#test/fakes/react-native/module-registry.js'
import { createRealmBridge } from '#test/fakes/react-native/realm-bridge.js'

const requirePackage = createRequire(import.meta.url)
const libraryFactories = new Map()

function compileLibrary (entryPoint) {
  const { outputFiles: [{ text }] } = buildSync({
    entryPoints: [entryPoint],
    bundle: true,
    write: false,
    format: 'cjs',
    external: ['react', 'react-native'],
    resolveExtensions: ['.native.js', '.js', '.json']
  })
  return compileFunction(text, ['module', 'exports', 'require', '__DEV__'])
}

/** The exports of `react-native` that the libraries and adapters use. */
function createReactNative ({ platform, apiLevel, getModule, events }) {
  return {
    AppRegistry: { registerHeadlessTask () {} },
    NativeModules: new Proxy({}, { get: (_, name) => getModule(name) }),
    StyleSheet: { create: (styles) => styles },
    TurboModuleRegistry: { get: getModule, getEnforcing: getModule },
    Platform: {
      OS: platform,
      Version: platform === 'ios' ? '26.0' : apiLevel,
      select: (options) => options[platform] ?? options.default
    },
    PermissionsAndroid: {
      PERMISSIONS: new Proxy({}, { get: (_, name) => `android.permission.${name}` }),
      check: (permission) => getModule('PermissionsAndroid').checkPermission(permission),
      request: (permission) => getModule('PermissionsAndroid').requestPermission(permission),
      requestMultiple: (permissions) => getModule('PermissionsAndroid').requestMultiplePermissions(permissions)
    },
    NativeEventEmitter: class {
      constructor (nativeModule) { this.nativeModule = nativeModule }

      addListener (eventName, listener) {
        const handleEvent = (body) => listener(body)
        this.nativeModule?.addListener(eventName)
        events.on(eventName, handleEvent)
        return {
          remove: () => {
            this.nativeModule?.removeListeners(1)
            events.off(eventName, handleEvent)
          }
        }
      }
    }
  }
}

export function createAdapterHost ({ platform, apiLevel }) {
  const events = new EventEmitter().setMaxListeners(0)
  const exitCallbacks = []
  let isRunning = true

  const postTask = (task) => queueMicrotask(() => isRunning && task())
  const emitEvent = (name, body) => postTask(() => events.emit(name, body))
  // node:test attributes an exception from a tick to its test, but one from a microtask only to the file.
  const reportCrash = (error) => process.nextTick(() => { throw error })
  const bridge = createRealmBridge({ global: globalThis, postTask, isRunning: () => isRunning })
  const registry = createModuleRegistry({ platform, bridge, emitEvent, reportCrash })
  const reactNative = createReactNative({ platform, apiLevel, getModule: registry.getModule, events })

  return {
    ...registry,
    activity: createActivity(),
    emitEvent,
    reactNative,
    reportCrash,
    isRunning: () => isRunning,
    loadNativeModule: createNativeModuleLoader(reactNative),
    onExit: (callback) => { exitCallbacks.push(callback) },

    /** Returns the exports of a new instance of the library. */
    loadLibrary (entryPoint) {
      if (!libraryFactories.has(entryPoint)) libraryFactories.set(entryPoint, compileLibrary(entryPoint))
      const module = { exports: {} }
      const externals = {
        'react-native': reactNative, 'react-native/Libraries/vendor/emitter/EventEmitter': EventEmitter
      }
      const requireModule = (name) => externals[name] ?? requirePackage(name)
      libraryFactories.get(entryPoint)(module, module.exports, requireModule, false)
      return module.exports
    },

    exit () {
      isRunning = false
      for (const callback of exitCallbacks.splice(0)) callback()
    }
  }
}
