// The mounted views of one surface. Each commit updates them, lays them out with Yoga and sends their layout events.

import Yoga from 'yoga-layout'

import { createEmitter } from '#core/foundation/common/emitter.js'

import { getDisplay } from '../display.js'
import { getFrame } from './geometry.js'
import { applyYogaStyle, createYogaNode } from './yoga-style.js'

export const ROOT_TAG = 1

/**
 * @typedef {object} Component What a `host.registerView` factory returns. Every member is optional.
 * @property {(changedProps: object) => void} [updateProps] Also called at mount, with every prop.
 * @property {() => void} [unmount]
 * @property {Record<string, Function>} [commands]
 * @property {() => object} [getLayoutStyle] Styles that native code sets, over those of the props.
 * @property {(maxWidth: number) => { width: number, height: number }} [measure] Its children then have no layout.
 * @property {() => object[]} [listVisibleChildren]
 * @property {{ x: number, y: number }} [contentOffset]
 * @property {boolean} [isWindow] It is drawn over the whole screen, not inside its parent.
 */

export function createViewTree (host) {
  const { width, height } = getDisplay(host.device)
  const views = new Map()
  const viewEvent = createEmitter()
  const root = { name: 'Root', props: {}, children: [], component: {}, isMounted: true, yogaNode: createYogaNode() }
  const windows = [root]

  function createView ({ tag, name, instanceHandle }) {
    const view = { tag, name, instanceHandle, props: {}, nativeProps: {}, children: [], isMounted: false }
    view.emitEvent = (eventName, payload = {}) => viewEvent.emit(view, eventName.replace(/^on/, 'top'), payload)
    return view
  }

  function mountView (view, props) {
    if (!host.viewTypes.has(view.name)) throw new Error(`native view ${view.name} is not implemented`)
    Object.assign(view, { props: host.bridge.convertToNative(props), isMounted: true, yogaNode: createYogaNode() })
    view.component = host.viewTypes.get(view.name).createView(view) ?? {}
    // Yoga passes NaN for an unconstrained width.
    if (view.component.measure) view.yogaNode.setMeasureFunc((maxWidth) => view.component.measure(maxWidth || Infinity))
    views.set(view.tag, view)
    host.mountedViews.set(view.tag, view.component)
  }

  // Differentiator.cpp removes a subtree's descendants from their parents before it removes the subtree's root.
  function unmountView (view) {
    view.children.forEach(unmountView)
    view.component.unmount?.()
    view.isMounted = false
    view.yogaNode.getParent()?.removeChild(view.yogaNode)
    view.yogaNode.free()
    views.delete(view.tag)
    host.mountedViews.delete(view.tag)
  }

  function updateProps (view, changedProps) {
    const props = { ...host.bridge.convertToNative(changedProps), ...view.nativeProps }
    view.props = { ...view.props, ...props }
    view.component.updateProps?.(props)
    applyYogaStyle(view.yogaNode, { ...view.props, ...view.component.getLayoutStyle?.() })
  }

  function updateChildren (view, nodes) {
    const children = nodes.map((node) => node.view)
    const isSameList = children.length === view.children.length &&
      children.every((child, index) => child === view.children[index])
    if (!isSameList) view.children.filter((child) => !children.includes(child)).forEach(unmountView)
    view.children = children
    for (const node of nodes) updateView(node, view)

    if (view.component.measure) return view.yogaNode.markDirty()
    if (isSameList) return
    for (const { yogaNode } of children) yogaNode.getParent()?.removeChild(yogaNode)
    children.forEach(({ yogaNode }, index) => view.yogaNode.insertChild(yogaNode, index))
  }

  function updateView (node, parent) {
    const { view, props } = node
    if (view.node === node) return
    const previousProps = view.node?.props
    Object.assign(view, { node, parent })
    if (!view.isMounted) mountView(view, props)
    if (props !== previousProps) {
      const changedEntries = Object.entries(props).filter(([key, value]) => value !== previousProps?.[key])
      updateProps(view, Object.fromEntries(changedEntries))
    }
    updateChildren(view, node.children)
  }

  function updateLayout () {
    root.yogaNode.calculateLayout(width, height, Yoga.DIRECTION_LTR)
    for (const view of views.values()) {
      if (!view.props.onLayout) continue
      const layout = getFrame(view)
      if (view.reportedLayout === JSON.stringify(layout)) continue
      view.reportedLayout = JSON.stringify(layout)
      view.emitEvent('onLayout', { layout })
    }
  }

  return {
    createView,
    root,
    /** The root, then each view that covers the whole screen. Only the last receives touches. */
    windows,
    closeWindow: (view) => { if (windows.includes(view)) windows.splice(windows.indexOf(view), 1) },
    touchEvent: createEmitter(),
    findView: (tag) => views.get(tag),
    subscribeToEvents: viewEvent.subscribe,

    commit (nodes) {
      updateChildren(root, nodes)
      updateLayout()
    },

    /** Takes `[view, props]` pairs. These props outlast React's commits, as Reanimated's do. */
    setNativeProps (updates) {
      for (const [view, props] of updates) {
        Object.assign(view.nativeProps, host.bridge.convertToNative(props))
        if (view.isMounted) updateProps(view, {})
      }
      updateLayout()
    }
  }
}
