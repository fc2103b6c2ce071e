// react-native-gesture-handler's native module. It recognises the pans and taps of a `GestureDetector`.

import { getPageFrame, listAncestors } from '../fabric/geometry.js'
import { createNoOpMethods } from '../no-op-methods.js'

// The library's State enum.
const STATES = { undetermined: 0, failed: 1, began: 2, active: 4, end: 5 }
const DEFAULT_MIN_DISTANCE = 10
const HANDLER_NAMES = { pan: 'PanGestureHandler', tap: 'TapGestureHandler' }

function startGesture ({ detector, handlerTag, name, config, startPoint, cancelReactTouch }) {
  const eventPrefix = config.dispatchesReanimatedEvents ? 'onGestureHandlerReanimated' : 'onGestureHandler'
  let state = STATES.undetermined

  return function handleTouch (phase, point) {
    const origin = getPageFrame(detector.children[0])
    const handlerData = {
      x: point.x - origin.x,
      y: point.y - origin.y,
      absoluteX: point.x,
      absoluteY: point.y,
      translationX: point.x - startPoint.x,
      translationY: point.y - startPoint.y,
      velocityX: 0,
      velocityY: 0,
      numberOfPointers: 1
    }
    function setState (newState) {
      detector.emitEvent(`${eventPrefix}StateChange`, { handlerTag, handlerData, oldState: state, state: newState })
      state = newState
    }

    const distance = Math.hypot(handlerData.translationX, handlerData.translationY)
    const hasMoved = distance >= (config.minDist ?? DEFAULT_MIN_DISTANCE)
    const isRecognised = name === HANDLER_NAMES.pan ? phase === 'Move' && hasMoved : phase === 'End' && !hasMoved
    if (phase === 'Start') setState(STATES.began)
    if (state === STATES.began && isRecognised) {
      cancelReactTouch()
      setState(STATES.active)
    }
    if (phase === 'End') setState(state === STATES.active ? STATES.end : STATES.failed)
    if (state === STATES.active) detector.emitEvent(`${eventPrefix}Event`, { handlerTag, handlerData, state })
  }
}

export function registerGestureHandler (host, viewTree) {
  const handlers = new Map()
  let gestures = []

  viewTree.touchEvent.subscribe(({ phase, target, point, cancelReactTouch }) => {
    if (phase === 'Start') {
      gestures = listAncestors(target).flatMap((detector) => (detector.props.handlerTags ?? [])
        .map((handlerTag) => ({ detector, handlerTag, ...handlers.get(handlerTag) }))
        .filter(({ name, config }) => Object.values(HANDLER_NAMES).includes(name) && config.enabled !== false)
        .map((handler) => startGesture({ ...handler, startPoint: point, cancelReactTouch })))
    }
    for (const handleTouch of gestures) handleTouch(phase, point)
  })

  host.registerView('RNGestureHandlerDetector', () => ({}))
  host.registerView('RNGestureHandlerRootView', () => ({}))
  host.setGlobal('_isViewFlatteningDisabled', () => true)
  host.registerModule('RNGestureHandlerModule', {
    ...createNoOpMethods('attachGestureHandler', 'configureRelations', 'flushOperations'),
    createGestureHandler: (name, handlerTag, config) => { handlers.set(handlerTag, { name, config }) },
    dropGestureHandler: (handlerTag) => { handlers.delete(handlerTag) },
    getModuleId: () => 0,
    installUIRuntimeBindings: () => true,
    setGestureHandlerConfig: (handlerTag, config) => { Object.assign(handlers.get(handlerTag) ?? {}, { config }) },
    updateGestureHandlerConfig (handlerTag, config) { Object.assign(handlers.get(handlerTag)?.config ?? {}, config) }
  })
}
