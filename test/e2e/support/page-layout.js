// Finds the layout defects of the page, sheet or dialog that is on top, scrolled out of view or not.

/** Runs in the phone's frame. `userTexts` are the names that a user typed, which may be truncated. */
function inspectTopLayer (userTexts) {
  const MIN_TARGET_SIZE = 47.9
  const MIN_VISIBLE_CHARACTER_COUNT = 8
  const MIN_SCROLL_AREA_HEIGHT = 88
  const MAX_VIDEO_MARGIN_HEIGHT = 96
  const MIN_VIDEO_HEIGHT = 80
  const CAMERA_LABEL_SELECTOR =
    '[role=radiogroup][aria-label=Camera], [aria-label^="Switch to camera"], [aria-label^="Preview "]'
  const layer = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body
  const findVisible = (selector) => [...layer.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [aria-label=Angles]'))
  const isUserText = (text) => userTexts.some((userText) => text.includes(userText.slice(0, 3)))
  const defects = []

  // A camera's control strip scrolls sideways.
  function isOffScreen (element) {
    const { left, right } = element.getBoundingClientRect()
    return (left < -1 || right > innerWidth + 1) && !element.closest('[aria-label="Camera controls"]')
  }

  function listBrokenWords (element) {
    const textNodes = [...element.childNodes].filter(({ nodeType }) => nodeType === Node.TEXT_NODE)
    return textNodes.flatMap((node) => [...node.data.matchAll(/[\p{L}\d:]+/gu)].filter(({ 0: word, index }) => {
      const range = new Range()
      range.setStart(node, index)
      range.setEnd(node, index + word.length)
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1
    }))
  }

  for (const element of findVisible('div[dir=auto], h1[dir=auto], h2[dir=auto]')) {
    const { textContent: text, scrollWidth, clientWidth, scrollHeight, clientHeight } = element
    const visibleFraction = Math.min(clientWidth / (scrollWidth - 1), clientHeight / (scrollHeight - 2), 1)
    const isLegible = isUserText(text) && visibleFraction * text.length >= MIN_VISIBLE_CHARACTER_COUNT
    const isCameraLabel = element.closest(CAMERA_LABEL_SELECTOR)
    if (text && visibleFraction < 1 && !isLegible && !isCameraLabel) defects.push(`"${text}" is truncated`)
    if (isOffScreen(element)) defects.push(`"${text}" leaves the screen`)
    defects.push(...listBrokenWords(element).map(([word]) => `"${word}" is broken across lines`))
  }
  for (const control of findVisible('[role=button], [role=switch], [role=radio], [role=checkbox], [role=tab]')) {
    const { top, width, height } = control.getBoundingClientRect()
    const name = control.ariaLabel ?? control.textContent
    if (Math.min(width, height) < MIN_TARGET_SIZE) defects.push(`"${name}" is ${width}×${height}`)
    const isAboveScreen = name === 'Close' && top < 0
    if (isOffScreen(control) || isAboveScreen) defects.push(`"${name}" leaves the screen`)
  }
  for (const element of findVisible('div')) {
    const isScrolling =
      element.scrollHeight > element.clientHeight + 1 && getComputedStyle(element).overflowY === 'auto'
    const isAlert = element.firstElementChild?.firstElementChild?.role === 'alert'
    if (isScrolling && !isAlert && element.clientHeight < MIN_SCROLL_AREA_HEIGHT) {
      defects.push(`"${element.textContent.slice(0, 20)}…" scrolls in a height of ${element.clientHeight}`)
    }
  }
  for (const { clientWidth, clientHeight, videoWidth, videoHeight } of findVisible('video')) {
    const marginHeight = clientHeight - clientWidth * videoHeight / videoWidth
    if (marginHeight > MAX_VIDEO_MARGIN_HEIGHT) defects.push(`the video has black margins of ${marginHeight}`)
    if (clientHeight < MIN_VIDEO_HEIGHT) defects.push(`the video has a height of ${clientHeight}`)
  }
  return [...new Set(defects)]
}

/** Waits until no heading or button has moved for several frames, as they do while a sheet slides. */
export const waitForLayout = (phone) => phone.getFrame().evaluate(async () => {
  const readTops = () => [...document.querySelectorAll('[role=heading], [role=button]')]
    .map((item) => item.getBoundingClientRect().top).join()
  for (let tops = readTops(), stillFrameCount = 0; stillFrameCount < 3;) {
    await new Promise((resolve) => requestAnimationFrame(resolve))
    stillFrameCount = tops === (tops = readTops()) ? stillFrameCount + 1 : 0
  }
})

const isInView = (element) => {
  const { left, top, right, bottom } = element.getBoundingClientRect()
  return [[left + 1, top + 1], [right - 1, bottom - 1]]
    .every((point) => element.parentElement.contains(document.elementFromPoint(...point)))
}

/** Resolves to a description of each defect. Each of `buttonNames` must be in view without any scrolling. */
export async function listLayoutDefects (phone, { userTexts, buttonNames = [] }) {
  const defects = await phone.getFrame().evaluate(inspectTopLayer, userTexts)
  for (const name of buttonNames) {
    if (!await phone.getButton(name).last().evaluate(isInView)) defects.push(`"${name}" is out of view`)
  }
  return defects
}
