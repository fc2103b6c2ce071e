// React Native's own native views.

import { getFrame } from './geometry.js'
import { registerModalHost } from './modal-host.js'

const PLAIN_VIEW_NAMES = [
  'ActivityIndicatorView', 'AndroidHorizontalScrollContentView', 'AndroidProgressBar', 'RCTActivityIndicatorView',
  'RCTRawText', 'RCTScrollContentView', 'RCTView', 'RCTVirtualText'
]
// Commit Mono's advance width, in em.
const CHARACTER_WIDTH = 0.6

export const getTextContent = (view) =>
  view.name === 'RCTRawText' ? view.props.text : view.children.map(getTextContent).join('')

/** Lines break at any character, so a paragraph can be a line shorter than on a phone. */
function measureText (text, { fontSize, lineHeight, numberOfLines }, maxWidth) {
  fontSize ??= 14
  const widths = text.split('\n').map((line) => line.length * fontSize * CHARACTER_WIDTH)
  const lineCount = widths.reduce((sum, width) => sum + Math.max(1, Math.ceil(width / maxWidth - 0.01)), 0)
  return {
    width: Math.min(maxWidth, Math.max(...widths)),
    height: Math.min(lineCount, numberOfLines || Infinity) * (lineHeight ?? 1.2 * fontSize)
  }
}

const createText = (view) => ({
  listVisibleChildren: () => [],
  measure: (maxWidth) => measureText(getTextContent(view), view.props, maxWidth)
})

const createImage = (view) => ({
  updateProps ({ source, src }) {
    if (source || src) for (const eventName of ['onLoadStart', 'onLoad', 'onLoadEnd']) view.emitEvent(eventName)
  }
})

function createTextInput (view) {
  let eventCount = 0
  return {
    commands: {
      blur: () => view.emitEvent('onBlur'),
      focus: () => view.emitEvent('onFocus'),
      setTextAndSelection () {}
    },
    measure: (maxWidth) => measureText(view.props.text ?? '', { ...view.props, numberOfLines: 1 }, maxWidth),
    replaceText: (text) => view.emitEvent('onChange', { text, eventCount: ++eventCount })
  }
}

function createScrollView (view) {
  const contentOffset = { x: 0, y: 0 }

  function scrollTo (x, y) {
    const viewport = getFrame(view)
    const content = getFrame(view.children.at(-1))
    const previousOffset = { ...contentOffset }
    contentOffset.x = Math.max(0, Math.min(x, content.width - viewport.width))
    contentOffset.y = Math.max(0, Math.min(y, content.height - viewport.height))
    if (contentOffset.x === previousOffset.x && contentOffset.y === previousOffset.y) return
    view.emitEvent('onScroll', { contentOffset, contentSize: content, layoutMeasurement: viewport, zoomScale: 1 })
  }

  return { contentOffset, commands: { scrollTo, scrollToEnd: () => scrollTo(Infinity, Infinity) } }
}

export function registerCoreViews (host, viewTree) {
  const factories = {
    AndroidHorizontalScrollView: createScrollView,
    AndroidTextInput: createTextInput,
    RCTImageView: createImage,
    RCTScrollView: createScrollView,
    RCTSinglelineTextInputView: createTextInput,
    RCTText: createText
  }
  for (const name of PLAIN_VIEW_NAMES) host.registerView(name, () => ({}))
  for (const [name, createComponent] of Object.entries(factories)) host.registerView(name, createComponent)
  registerModalHost(host, viewTree)
}
