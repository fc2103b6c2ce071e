// Reanimated's native module. Animations run as the library's own worklets on the UI runtime, and move the view tree.

import { createRequire } from 'node:module'

import { getFrame, getPageFrame } from '../fabric/geometry.js'
import { getNativeState } from '../native-state.js'
import { createNoOpMethods } from '../no-op-methods.js'
import { getPerformanceTimeMs } from '../timers.js'
import { deserializeValue } from '../worklets/serializables.js'

const STATIC_FLAGS = createRequire(import.meta.url)('react-native-reanimated/src/featureFlags/staticFlags.json')
const UNAVAILABLE_SENSOR_ID = -1

const getView = (shadowNodeWrapper) => getNativeState(shadowNodeWrapper).view

export function registerReanimated (host, { viewTree, uiRuntime }) {
  const eventHandlers = new Map()
  let eventHandlerCount = 0

  viewTree.subscribeToEvents((view, type, payload) => {
    const eventName = type.replace(/^top/, 'on')
    for (const handler of eventHandlers.values()) {
      if (handler.eventName !== eventName || handler.tag !== view.tag) continue
      const event = uiRuntime.global.JSON.parse(JSON.stringify({ ...payload, eventName }))
      uiRuntime.postTask(() => deserializeValue(handler.worklet, uiRuntime)(getPerformanceTimeMs(host), event))
    }
  })

  Object.assign(uiRuntime.global, {
    _dispatchCommand: (...args) => host.global.nativeFabricUIManager.dispatchCommand(...args),
    _getAnimationTimestamp: () => getPerformanceTimeMs(host),
    _maybeFlushUIUpdatesQueue () {},
    _measure (shadowNodeWrapper) {
      const { x: pageX, y: pageY } = getPageFrame(getView(shadowNodeWrapper))
      return { ...getFrame(getView(shadowNodeWrapper)), pageX, pageY }
    },
    _updateProps: (operations) =>
      viewTree.setNativeProps(operations.map(({ shadowNodeWrapper, updates }) => [getView(shadowNodeWrapper), updates]))
  })

  const proxy = {
    ...createNoOpMethods(
      'configureLayoutAnimationBatch', 'markNodeAsRemovable', 'setCSSEventHandler', 'setShouldAnimateExitingForTag',
      'setDynamicFeatureFlag', 'setViewStyle', 'unmarkNodeAsRemovable', 'unregisterSensor'
    ),
    getSettledUpdates: () => [],
    getStaticFeatureFlag: (name) => STATIC_FLAGS[name],
    registerSensor: () => UNAVAILABLE_SENSOR_ID,
    unregisterEventHandler: (handlerId) => { eventHandlers.delete(handlerId) },
    registerEventHandler (worklet, eventName, tag) {
      eventHandlers.set(++eventHandlerCount, { worklet, eventName, tag })
      return eventHandlerCount
    }
  }

  host.registerModule('ReanimatedModule', {
    installTurboModule () {
      Object.assign(host.global, { __reanimatedModuleProxy: proxy, _REANIMATED_IS_REDUCED_MOTION: false })
      return true
    }
  })
}
