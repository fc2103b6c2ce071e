// Checks that nothing on a live screen covers or disables its controls.

import assert from 'node:assert/strict'

import { listLayoutDefects } from './page-layout.js'

const SWITCHER_CONTROLS = [/^(Roll|Cut)$/, /^Mark$/, /^Camera 1,/, /^Camera 2,/, /^Camera 3,/, /^Camera 4,/]
const CAMERA_SCREEN = {
  controls: [/^(Record|Stop recording)$/],
  panels: [/^Status: /, 'Shoot setup', 'Connections', 'Pro', 'Monitor', 'Adjust']
}
const HOST_PANELS = [/^Status: /, 'Shoot setup', 'Connections', 'Mixer']

/** Each screen's live controls, and for each panel the button or buttons that open it after the previous one. */
export const LIVE_SCREENS = {
  // The Lead's Adjust button is on the viewfinder, which has no space for it beside a panel.
  lead: { controls: SWITCHER_CONTROLS, panels: [...HOST_PANELS, ['Close', 'Adjust']] },
  leadCamera: { ...CAMERA_SCREEN, panels: ['Mixer', ...CAMERA_SCREEN.panels] },
  camera: CAMERA_SCREEN,
  deck: { controls: SWITCHER_CONTROLS, panels: [...HOST_PANELS, 'Adjust'] },
  remote: { controls: [/^(Roll|Cut)$/, /^Mark$/], panels: HOST_PANELS }
}

/**
 * Scales the texts on the screen as a phone would. react-native-web ignores the system's font scale, so each Text's
 * `allowFontScaling` and `maxFontSizeMultiplier` are read from its React fiber.
 */
export function applyFontScale (phone, fontScale) {
  return phone.getFrame().evaluate(async (fontScale) => {
    const waitForPaint = () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))
    window.setFontScale(fontScale)
    await waitForPaint()
    for (const element of document.querySelectorAll('[dir=auto]')) {
      let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))]
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return
      if (!fiber || fiber.memoizedProps.allowFontScaling === false) continue
      const { fontSize, lineHeight } = getComputedStyle(element)
      element.baseSizes ??= { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) }
      const scale = Math.min(fontScale, fiber.memoizedProps.maxFontSizeMultiplier)
      for (const [property, size] of Object.entries(element.baseSizes)) element.style[property] = `${size * scale}px`
    }
    await waitForPaint()
  }, fontScale)
}

/** Runs in the phone's frame. Returns the controls outside panels and lists, and a description of each defect. */
function inspectScreen () {
  const findVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility())
  const getBox = (element) => element.getBoundingClientRect()
  const getName = (element) => element.ariaLabel ?? element.textContent
  const isOverlapping = (first, second) =>
    Math.max(first.left, second.left) < Math.min(first.right, second.right) - 1 &&
    Math.max(first.top, second.top) < Math.min(first.bottom, second.bottom) - 1
  const controls = findVisible('[role=button], [role=switch]')
    .filter((element) => !element.closest('[role=region], [aria-label=Arrivals]') || element.ariaLabel === 'Close')
  const defects = []

  for (const control of controls) {
    const { left, top, width, height } = getBox(control)
    const isReachable = [[0.5, 0.5], [0.05, 0.5], [0.95, 0.5], [0.5, 0.05], [0.5, 0.95]]
      .every(([x, y]) => control.contains(document.elementFromPoint(left + x * width, top + y * height)))
    if (Math.min(width, height) < 47.9) defects.push(`"${getName(control)}" is ${width}×${height}`)
    if (!isReachable && control.ariaDisabled !== 'true') defects.push(`"${getName(control)}" is covered or off screen`)
  }
  for (const panel of findVisible('[role=region]')) {
    const { width, height } = getBox(panel)
    if (width < 232 || height < 176) defects.push(`panel "${getName(panel)}" is ${width}×${height}`)
  }
  const statusTexts = findVisible('[aria-label="Status line"] [dir=auto]')
  for (const text of statusTexts) {
    const overlappedElement = [
      ...statusTexts, ...controls.filter((control) => !control.closest('[aria-label="Status line"]'))
    ]
      .find((other) => other !== text && isOverlapping(getBox(text), getBox(other)))
    if (overlappedElement) defects.push(`"${getName(text)}" overlaps "${getName(overlappedElement)}"`)
  }
  for (const { left, top, width, height } of findVisible('[aria-label=Viewfinder]').map(getBox)) {
    const middle = new DOMRect(left + width / 3, top + height / 3, width / 3, height / 3)
    // Another camera's video has a centred label only while it is frozen.
    const elements = findVisible('[dir=auto], [role=button], [role=region]')
      .filter((element) => !element.parentElement.closest('[role=region]'))
      .filter((element) => !/^(Not live|Too hot)$/.test(getName(element)))
      .filter((element) => isOverlapping(getBox(element), middle))
    defects.push(...elements.map((element) => `"${getName(element)}" is on the middle of the viewfinder`))
  }
  const describeControl = (control) => ({ name: getName(control), isDisabled: control.ariaDisabled === 'true' })
  return { controls: controls.map(describeControl), defects }
}

/** Asserts that every control is reachable, and that each of `controls`, a list of name patterns, is enabled. */
export async function assertLiveControls (phone, { controls, fontScale = 1, description = '' }) {
  await applyFontScale(phone, fontScale)
  const screen = await phone.getFrame().evaluate(inspectScreen)
  const missingPatterns = [...controls, /^Back$/, /^Status: /]
    .filter((pattern) => !screen.controls.some(({ name, isDisabled }) => pattern.test(name) && !isDisabled))
  const defects = [...screen.defects, ...missingPatterns.map((pattern) => `no enabled control matches ${pattern}`)]
  assert.ok(defects.length === 0, `${description} at font scale ${fontScale}: ${defects.join('; ')}`)
}

/** Waits until the content of every panel has slid into its frame. */
export const waitForPanels = (phone) => phone.getFrame().waitForFunction(() =>
  [...document.querySelectorAll('[role=region]')].every((panel) => {
    const title = [...panel.querySelectorAll('[role=heading]')].find(({ textContent }) =>
      textContent === panel.ariaLabel)
    return title.getBoundingClientRect().top - panel.getBoundingClientRect().top < 16
  }))

/**
 * Checks `screen`, an entry of LIVE_SCREENS, without a panel and with each one. `onPanelOpen(buttonName)` operates
 * the controls. `userTexts` are the device names, which may be truncated.
 */
export async function assertPanelLayouts (phone, { screen, fontScales, userTexts = [], onPanelOpen }) {
  const { controls, panels } = screen
  for (const buttonNames of [[], ...panels].map((entry) => [entry].flat())) {
    for (const name of buttonNames) await phone.pressButton(name)
    const buttonName = buttonNames.at(-1) ?? null
    await waitForPanels(phone)
    for (const fontScale of fontScales) {
      await assertLiveControls(phone, { controls, fontScale, description: `panel ${buttonName}` })
      const defects = await listLayoutDefects(phone, { userTexts })
      assert.ok(defects.length === 0, `panel ${buttonName} at font scale ${fontScale}: ${defects.join('; ')}`)
    }
    if (!buttonName) continue
    await onPanelOpen?.(buttonName)
    assert.equal(await phone.getButton('Close').count(), 1, `panel ${buttonName} is not open`)
  }
  await phone.pressButton('Close')
}

/** Asserts that the whole of `locator` takes a touch without any scrolling. */
export async function assertInView (locator) {
  const isInView = await locator.evaluate((element) => {
    const { left, top, right, bottom } = element.getBoundingClientRect()
    return [[left + 1, top + 1], [right - 1, bottom - 1]]
      .every((point) => element.contains(document.elementFromPoint(...point)))
  })
  assert.ok(isInView, `${locator} is covered or off screen`)
}
