// One finger on the screen. Its events go to the view that it first touched, and through React's responder system.

import { getPerformanceTimeMs } from '../timers.js'
import { findTouchTarget, getPageFrame } from './geometry.js'

/** Returns `{ move(point), end() }`. */
export function startTouch ({ host, viewTree, point }) {
  const target = findTouchTarget(viewTree.windows.at(-1), point)

  function emitTouchEvent (phase) {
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
    const touches = phase === 'End' ? [] : [touch]
    target.emitEvent?.(`onTouch${phase}`, { ...touch, touches, targetTouches: touches, changedTouches: [touch] })
    viewTree.touchEvent.emit({ phase, target, point })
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
