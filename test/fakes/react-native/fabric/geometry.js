// Where a mounted view is on the screen, and which view a touch reaches. Of the transforms, only translations apply.

const ORIGIN = { x: 0, y: 0 }

/** Relative to the parent, as a layout event reports it. */
export function getFrame (view) {
  if (!view.isMounted) return { ...ORIGIN, width: 0, height: 0 }
  const { left, top, width, height } = view.yogaNode.getComputedLayout()
  return { x: left, y: top, width, height }
}

export function getPageFrame (view) {
  const frame = getFrame(view)
  if (!view.isMounted || !view.parent || view.component.isWindow) return { ...frame, ...ORIGIN }

  const parentFrame = getPageFrame(view.parent)
  const { contentOffset = ORIGIN } = view.parent.component
  const sumTransforms = (key) => (view.props.transform ?? []).reduce((sum, transform) => sum + (transform[key] ?? 0), 0)
  return {
    ...frame,
    x: parentFrame.x - contentOffset.x + frame.x + sumTransforms('translateX'),
    y: parentFrame.y - contentOffset.y + frame.y + sumTransforms('translateY')
  }
}

/** Returns `view` first, and its window last. */
export const listAncestors = (view) =>
  view.parent && !view.component.isWindow ? [view, ...listAncestors(view.parent)] : [view]

/** In drawing order. */
export const listVisibleChildren = (view) => (view.component.listVisibleChildren?.() ?? view.children)
  .filter(({ isMounted, props, component }) => isMounted && props.display !== 'none' && !component.isWindow)
  .sort((left, right) => (left.props.zIndex ?? 0) - (right.props.zIndex ?? 0))

/** Returns the topmost view under `point` that accepts touches, or undefined. */
export function findTouchTarget (view, point) {
  const pointerEvents = view.props.pointerEvents ?? 'auto'
  const { x, y, width, height } = getPageFrame(view)
  const isInside = point.x >= x && point.x < x + width && point.y >= y && point.y < y + height
  const isClipped = !isInside && ['hidden', 'scroll'].includes(view.props.overflow)
  if (pointerEvents === 'none' || isClipped) return undefined

  for (const child of pointerEvents === 'box-only' ? [] : listVisibleChildren(view).reverse()) {
    const target = findTouchTarget(child, point)
    if (target) return target
  }
  return isInside && pointerEvents !== 'box-none' ? view : undefined
}
