// Drives one phone as a user does: it reads the view tree and touches the screen. Every wait advances virtual time.

import { findTouchTarget, getPageFrame, listAncestors } from '#test/fakes/react-native/fabric/geometry.js'
import { startTouch } from '#test/fakes/react-native/fabric/touch.js'

import { listElements, listTexts, listViews } from './screen-reader.js'

const POLL_INTERVAL_MS = 50
const TOUCH_DURATION_MS = 50
const DEFAULT_TIMEOUT_MS = 60_000

/** A string must equal the whole text. */
const matchesText = (text, pattern) => typeof pattern === 'string' ? text === pattern : pattern.test(text)

function getPoint (view, xFraction = 0.5) {
  const { x, y, width, height } = getPageFrame(view)
  return { x: x + xFraction * width, y: y + height / 2 }
}

/** A `box-only` view receives the touches on its descendants. */
const isTargetFor = (target, view) => listAncestors(target).includes(view) ||
  (target.props.pointerEvents === 'box-only' && listAncestors(view).includes(target))

function scrollIntoView (view) {
  for (const scrollView of listAncestors(view).filter(({ component }) => component.contentOffset)) {
    const { contentOffset, commands } = scrollView.component
    const [point, centre] = [getPoint(view), getPoint(scrollView)]
    commands.scrollTo(contentOffset.x + point.x - centre.x, contentOffset.y + point.y - centre.y)
  }
}

/** `getApp` returns the running `{ host, viewTree, logs }`. `assertNoFaults` ends a wait early. */
export function createScreenDriver ({ time, getApp, assertNoFaults }) {
  const findElements = (role, name) =>
    listElements(getApp().viewTree).filter((element) => element.role === role && matchesText(element.name, name))
  const hasText = (pattern) => listTexts(getApp().viewTree).some((text) => matchesText(text, pattern))

  function describeScreen () {
    const { viewTree, logs } = getApp()
    return [
      ...listElements(viewTree)
        .map(({ role, name, isDisabled }) => `  ${role} "${name}"${isDisabled ? ' disabled' : ''}`),
      ...logs.slice(-10).map(({ level, message }) => `  console.${level}: ${message}`)
    ].join('\n')
  }

  /** Resolves with the first truthy result of `getResult`. */
  async function waitUntil (getResult, { description = getResult, timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
    await time.advanceClock(0)
    for (let elapsedMs = 0; elapsedMs <= timeoutMs; elapsedMs += POLL_INTERVAL_MS) {
      assertNoFaults()
      const result = getResult()
      if (result) return result
      await time.advanceClock(POLL_INTERVAL_MS)
    }
    const { name } = getApp().host.device
    throw new Error(`${name} waited ${timeoutMs} ms of virtual time for ${description}. It shows:\n${describeScreen()}`)
  }

  /** Waits until the element is enabled, at rest and not covered, and returns the point to touch. */
  function waitForTouchPoint (role, name, { xFraction, timeoutMs } = {}) {
    let previousPoint
    return waitUntil(() => {
      const { view } = findElements(role, name).find(({ isDisabled }) => !isDisabled) ?? {}
      if (!view || getApp().host.activity.getState() !== 'active') return null
      const point = getPoint(view, xFraction)
      const target = findTouchTarget(getApp().viewTree.windows.at(-1), point)
      const isReached = target && isTargetFor(target, view)
      const isAtRest = Math.hypot(point.x - previousPoint?.x, point.y - previousPoint?.y) < 1
      previousPoint = point
      if (!isReached) scrollIntoView(view)
      return isReached && isAtRest && point
    }, { description: `a touchable ${role} named ${name}`, timeoutMs })
  }

  /** Resolves with the true times of the touch, `{ downUs, upUs }`. `dragX` moves the finger before it lifts. */
  async function pressElement (role, name, { dragX, holdMs = TOUCH_DURATION_MS, ...options } = {}) {
    const point = await waitForTouchPoint(role, name, options)
    const downUs = time.getTrueUs()
    const touch = startTouch({ ...getApp(), point })
    if (dragX) touch.move({ x: point.x + dragX, y: point.y })
    await time.advanceClock(holdMs)
    touch.end()
    await time.advanceClock(0)
    return { downUs, upUs: time.getTrueUs() }
  }

  const waitForElement = (role, name, options) =>
    waitUntil(() => findElements(role, name)[0], { description: `a ${role} named ${name}`, ...options })

  return {
    describeScreen,
    findElements,
    hasText,
    pressElement,
    waitForElement,
    waitUntil,
    listViews: (viewName) => listViews(getApp().viewTree, viewName),
    pressButton: (name, options) => pressElement('button', name, options),
    waitForText: (pattern, options) =>
      waitUntil(() => hasText(pattern), { description: `the text ${pattern}`, ...options }),

    /** Android's system Back. A Modal is a dialog window, so it receives the key instead of the activity. */
    async pressBack () {
      const { host, viewTree: { windows } } = getApp()
      if (windows.length > 1) windows.at(-1).emitEvent('onRequestClose')
      else host.emitEvent('hardwareBackPress')
      await time.advanceClock(0)
    },

    async enterText (label, text) {
      const { view } = await waitForElement('none', label)
      view.component.replaceText(text)
      await time.advanceClock(0)
    }
  }
}
