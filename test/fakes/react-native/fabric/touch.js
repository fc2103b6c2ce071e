// One finger on the screen. Its events go to the view that it first touched, and through React's responder system.

import { getPerformanceTimeMs } from '../timers.js'
import { findTouchTarget, getPageFrame } from './geometry.js'

/** Returns `{ move(point), end() }`. */
export function startTouch ({ host, viewTree, point }) {
  const target = findTouchTarget(viewTree.windows.at(-1), point)
  let isCancelled = false

  function emitReactEvent (phase) {
    if (isCancelled) return
    isCancelled = phase === 'Cancel'
    const { x, y } = getPageFrame(target)
    const touch = {
      identifier: 0,
      target: target.tag,
      timestamp: getPerformanceTimeMs(host),
      pageX: point.x,
      pageY: point.y,
      locationX: point.x - x,
      locationY: point.y - y
    }
    const touches = phase === 'End' || isCancelled ? [] : [touch]
    target.emitEvent?.(`onTouch${phase}`, { ...touch, touches, targetTouches: touches, changedTouches: [touch] })
  }

  // A native gesture that recognises the touch cancels it for React.
  function emitTouchEvent (phase) {
    viewTree.touchEvent.emit({ phase, target, point, cancelReactTouch: () => emitReactEvent('Cancel') })
    emitReactEvent(phase)
  }

  emitTouchEvent('Start')
  return {
    end: () => emitTouchEvent('End'),
    move (newPoint) {
      point = newPoint
      emitTouchEvent('Move')
    }
  }
}
