// Runs a release bundle as React Native's bridgeless host does: installs its globals, evaluates the bundle, and starts
// one surface.

import { readFileSync } from 'node:fs'
import { Script } from 'node:vm'

import { registerCoreModules } from './core-modules.js'
import { registerCoreViews } from './fabric/core-views.js'
import { installUiManager } from './fabric/ui-manager.js'
import { createViewTree, ROOT_TAG } from './fabric/view-tree.js'
import { registerGestureHandler } from './libraries/gesture-handler.js'
import { registerNitro } from './libraries/nitro.js'
import { registerQuickCrypto } from './libraries/quick-crypto.js'
import { registerReanimated } from './libraries/reanimated.js'
import { registerSkia } from './libraries/skia.js'
import { registerViewLibraries } from './libraries/view-libraries.js'
import { installTimers } from './timers.js'
import { registerWorklets } from './worklets/worklets-module.js'

const APP_NAME = 'Tallycut'
const LOG_LEVELS = ['debug', 'info', 'warn', 'error']

const scripts = new Map()

function compileBundle (bundlePath) {
  if (!scripts.has(bundlePath)) {
    scripts.set(bundlePath, new Script(readFileSync(bundlePath, 'utf8'), { filename: bundlePath }))
  }
  return scripts.get(bundlePath)
}

/** `host` already has the device's fakes. Returns the view tree, and `logs`: the console's `{ level, message }`. */
export function startAppProcess ({ host, bundlePath }) {
  const logs = []
  Object.assign(host.global, {
    RN$Bridgeless: true,
    RN$registerCallableModule () {},
    nativeLoggingHook: (message, level) => { logs.push({ level: LOG_LEVELS[level], message }) },
    nativeModuleProxy: new Proxy({}, { get: (_, name) => host.getModule(name) })
  })

  const viewTree = createViewTree(host)
  installTimers(host)
  installUiManager(host, viewTree)
  registerCoreModules(host)
  registerCoreViews(host, viewTree)
  registerViewLibraries(host, viewTree)
  registerNitro(host)
  registerQuickCrypto(host)
  registerSkia(host)
  registerReanimated(host, { viewTree, uiRuntime: registerWorklets(host) })
  registerGestureHandler(host, viewTree)

  compileBundle(bundlePath).runInContext(host.context, { displayErrors: false })
  const surfaceParameters = host.bridge.convertToApp({ rootTag: ROOT_TAG, initialProps: {}, fabric: true })
  host.postTask(() => host.global.RN$AppRegistry.runApplication(APP_NAME, surfaceParameters))
  return { logs, viewTree }
}
