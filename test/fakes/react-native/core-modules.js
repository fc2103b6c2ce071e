// React Native's own native modules.

import { readFileSync } from 'node:fs'

import { getDisplay } from './display.js'
import { createNoOpMethods } from './no-op-methods.js'

const PACKAGE_URL = new URL(import.meta.resolve('react-native/package.json'))
const FEATURE_FLAG_HEADERS = ['Defaults', 'OverridesOSSStable']
  .map((suffix) => new URL(`ReactCommon/react/featureflags/ReactNativeFeatureFlags${suffix}.h`, PACKAGE_URL))
const FEATURE_FLAG_GETTERS = FEATURE_FLAG_HEADERS
  .flatMap((url) => [...readFileSync(url, 'utf8').matchAll(/(\w+)\(\) override \{\s+return (.+);/g)])
  .map(([, name, value]) => [name, () => JSON.parse(value)])

const [major, minor, patch] = JSON.parse(readFileSync(PACKAGE_URL, 'utf8')).version.split('.').map(Number)
const BUILD_CONSTANTS = { isTesting: false, reactNativeVersion: { major, minor, patch } }

// AppStateModule.kt reports every `onHostPause` as 'background'.
const APP_STATES = {
  ios: { active: 'active', paused: 'inactive', background: 'background' },
  android: { active: 'active', paused: 'background', background: 'background' }
}

function registerAppState (host) {
  const getAppState = () => APP_STATES[host.device.platform][host.activity.getState()]
  let appState = getAppState()

  host.registerModule('AppState', {
    getConstants: () => ({ initialAppState: appState }),
    getCurrentAppState: (onSuccess) => host.postTask(() => onSuccess({ app_state: appState }))
  })
  host.activity.subscribe(() => {
    if (appState === getAppState()) return
    appState = getAppState()
    host.emitEvent('appStateDidChange', { app_state: appState })
  })
}

/** Animations on the native driver end at once, and move no view. */
const createAnimatedModule = (host) => ({
  ...createNoOpMethods(
    'addAnimatedEventToView', 'connectAnimatedNodes', 'connectAnimatedNodeToView', 'createAnimatedNode',
    'disconnectAnimatedNodeFromView', 'disconnectAnimatedNodes', 'dropAnimatedNode', 'finishOperationBatch',
    'removeAnimatedEventFromView', 'restoreDefaultValues', 'setAnimatedNodeOffset', 'setAnimatedNodeValue',
    'startListeningToAnimatedNodeValue', 'startOperationBatch', 'stopAnimation', 'stopListeningToAnimatedNodeValue',
    'getValue'
  ),
  startAnimatingNode: (_animationId, _nodeTag, _config, onEnd) => host.postTask(() => onEnd({ finished: true }))
})

function createPlatformModules (host) {
  const { platform, apiLevel, name } = host.device
  const { insets } = getDisplay(host.device)
  const answerFalse = (onSuccess) => host.postTask(() => onSuccess(false))
  const linking = { getInitialURL: async () => null, openSettings: async () => host.activity.setState('background') }

  if (platform === 'ios') {
    return {
      AccessibilityManager: { getCurrentVoiceOverState: answerFalse, ...createNoOpMethods('announceForAccessibility') },
      KeyboardObserver: {},
      LinkingManager: linking,
      NativeAnimatedTurboModule: createAnimatedModule(host),
      PlatformConstants: {
        getConstants: () => ({ osVersion: '26.0', systemName: 'iOS', interfaceIdiom: 'phone', ...BUILD_CONSTANTS })
      },
      StatusBarManager: {
        getConstants: () => ({ HEIGHT: insets.top }),
        ...createNoOpMethods('setHidden', 'setNetworkActivityIndicatorVisible', 'setStyle')
      }
    }
  }
  return {
    AccessibilityInfo: { isTouchExplorationEnabled: answerFalse, ...createNoOpMethods('announceForAccessibility') },
    DeviceEventManager: { invokeDefaultBackPressHandler: () => host.activity.setState('background') },
    IntentAndroid: linking,
    NativeAnimatedModule: createAnimatedModule(host),
    PlatformConstants: {
      getConstants: () => ({ Version: apiLevel, Release: '16', Model: name, uiMode: 'normal', ...BUILD_CONSTANTS })
    },
    SoundManager: createNoOpMethods('playTouchSound'),
    StatusBarManager: {
      getConstants: () => ({ HEIGHT: insets.top, DEFAULT_BACKGROUND_COLOR: 0 }),
      ...createNoOpMethods('setColor', 'setHidden', 'setStyle', 'setTranslucent')
    }
  }
}

export function registerCoreModules (host) {
  const { width, height, scale } = getDisplay(host.device)
  const metrics = { width, height, scale, fontScale: 1 }
  const modules = {
    Appearance: { getColorScheme: () => 'light' },
    DeviceInfo: { getConstants: () => ({ Dimensions: { window: metrics, screen: metrics }, isEdgeToEdge: true }) },
    ExceptionsManager: {
      reportException ({ isFatal, message, extraData }) {
        if (isFatal) host.reportCrash(new Error(`${message}\n${extraData?.rawStack}`))
      }
    },
    I18nManager: { getConstants: () => ({ isRTL: false, doLeftAndRightSwapInRTL: true, localeIdentifier: 'en_US' }) },
    ImageLoader: {},
    NativeMicrotasksCxx: { queueMicrotask: (callback) => queueMicrotask(() => host.runTask(callback)) },
    NativeReactNativeFeatureFlagsCxx: Object.fromEntries(FEATURE_FLAG_GETTERS),
    SourceCode: { getConstants: () => ({ scriptURL: 'file:///main.jsbundle' }) },
    ...createPlatformModules(host)
  }
  for (const [name, members] of Object.entries(modules)) host.registerModule(name, members)
  registerAppState(host)
}
