// `nativeFabricUIManager` and the DOM module: React builds immutable shadow nodes here and commits them.

import { getNativeState, setNativeState } from '../native-state.js'
import { getFrame, getPageFrame } from './geometry.js'

const EVENT_PRIORITIES = { default: 0, discrete: 1, continuous: 2, idle: 3 }
const DISCRETE_EVENT_PATTERN = /^top(Touch(Start|End|Cancel)|Change)$/

/** The view configuration that the interop layer gives `requireNativeComponent`. */
const createLegacyViewConfig = ({ props = [], directEvents = [] }) => ({
  Commands: {},
  NativeProps: Object.fromEntries([...props, ...directEvents, 'pointerEvents'].map((name) => [name, 'id'])),
  directEventTypes: Object.fromEntries(directEvents.map((name) => [`top${name.slice(2)}`, { registrationName: name }]))
})

export function installUiManager (host, viewTree) {
  const { convertToApp, convertToNative } = host.bridge
  const AppObject = host.global.Object
  let eventPriority = EVENT_PRIORITIES.default

  const wrapNode = (node) => setNativeState(new AppObject(), node)
  const getView = (reference) => typeof reference === 'number' ? viewTree.root : getNativeState(reference).view

  function cloneNode (reference, { changedProps, children }) {
    const node = getNativeState(reference)
    return wrapNode({
      view: node.view,
      props: changedProps ? { ...node.props, ...changedProps } : node.props,
      children: children ? Array.from(children, getNativeState) : [...node.children]
    })
  }

  const measurement = {
    measure (reference, callback) {
      const { x, y } = getFrame(getView(reference))
      const pageFrame = getPageFrame(getView(reference))
      const values = [x, y, pageFrame.width, pageFrame.height, pageFrame.x, pageFrame.y]
      callback(...values)
    },
    measureInWindow: (reference, onSuccess) => onSuccess(...measurement.getBoundingClientRect(reference)),
    getBoundingClientRect (reference) {
      const { x, y, width, height } = getPageFrame(getView(reference))
      return [x, y, width, height]
    },
    setNativeProps: (reference, props) => viewTree.setNativeProps([[getView(reference), props]])
  }

  host.registerModule('NativeDOMCxx', {
    ...measurement,
    getParentNode: (reference) => getView(reference).parent?.instanceHandle ?? null,
    isConnected: (reference) => getView(reference).isMounted,
    linkRootNode: () => wrapNode({ view: viewTree.root })
  })

  const getLegacyViewConfigs = () => Object.fromEntries([...host.viewTypes]
    .filter(([, { legacyConfig }]) => legacyConfig)
    .map(([name, { legacyConfig }]) => [name, createLegacyViewConfig(legacyConfig)]))
  host.setGlobal('RN$LegacyInterop_UIManager_getConstants', getLegacyViewConfigs)
  host.setGlobal('__nativeComponentRegistry__hasComponent', (name) => host.viewTypes.has(name))

  host.global.nativeFabricUIManager = {
    ...measurement,
    createNode: (tag, name, _rootTag, props, instanceHandle) =>
      wrapNode({ view: viewTree.createView({ tag, name, instanceHandle }), props: { ...props }, children: [] }),
    cloneNodeWithNewProps: (reference, changedProps) => cloneNode(reference, { changedProps }),
    cloneNodeWithNewChildren: (reference, children = []) => cloneNode(reference, { children }),
    cloneNodeWithNewChildrenAndProps: (reference, ...args) =>
      cloneNode(reference, { changedProps: args.pop(), children: args.pop() ?? [] }),
    appendChild: (parent, child) => { getNativeState(parent).children.push(getNativeState(child)) },
    createChildSet: () => [],
    appendChildToSet: (childSet, child) => { childSet.push(child) },
    completeRoot: (_rootTag, childSet) => host.runTask(() => viewTree.commit(Array.from(childSet, getNativeState))),
    findShadowNodeByTag_DEPRECATED: (tag) => viewTree.findView(tag) ? wrapNode(viewTree.findView(tag).node) : null,
    sendAccessibilityEvent () {},
    setIsJSResponder () {},

    dispatchCommand: (reference, commandName, args) => host.postTask(() => {
      const { component, isMounted, name } = getView(reference)
      if (!isMounted) return
      if (!component.commands?.[commandName]) throw new Error(`view command ${name}.${commandName} is not implemented`)
      component.commands[commandName](...convertToNative(args))
    }),

    registerEventHandler: (dispatchEvent) => viewTree.subscribeToEvents((view, type, payload) => host.postTask(() => {
      if (!view.isMounted) return
      if (DISCRETE_EVENT_PATTERN.test(type)) eventPriority = EVENT_PRIORITIES.discrete
      dispatchEvent(view.instanceHandle, type, convertToApp({ target: view.tag, ...payload }))
      eventPriority = EVENT_PRIORITIES.default
    })),

    unstable_getCurrentEventPriority: () => eventPriority,
    unstable_ContinuousEventPriority: EVENT_PRIORITIES.continuous,
    unstable_DefaultEventPriority: EVENT_PRIORITIES.default,
    unstable_DiscreteEventPriority: EVENT_PRIORITIES.discrete,
    unstable_IdleEventPriority: EVENT_PRIORITIES.idle
  }
}
