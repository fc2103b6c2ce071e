// The native views of react-native-screens, safe-area-context, svg and the slider.

import { getDisplay } from '../display.js'

const PLAIN_VIEW_NAMES = [
  'RNSSafeAreaView', 'RNSScreenContentWrapper', 'RNSVGCircle', 'RNSVGEllipse', 'RNSVGGroup', 'RNSVGLine', 'RNSVGPath',
  'RNSVGRect'
]

function registerScreens (host, { windows, closeWindow }) {
  host.registerModule('RNSModule', {})
  host.registerView('RNSScreenStack', (view) => ({ listVisibleChildren: () => view.children.slice(-1) }))
  host.registerView('RNSScreenStackHeaderConfig', () => ({ getLayoutStyle: () => ({ display: 'none' }) }))
  host.registerView('RNSScreen', (view) => {
    view.emitEvent('onWillAppear')
    view.emitEvent('onAppear')
  })
  host.registerView('RNSFullWindowOverlay', (view) => {
    windows.push(view)
    return { isWindow: true, unmount: () => closeWindow(view) }
  })
  for (const name of ['RNSScreenContainer', 'RNSScreenNavigationContainer']) {
    host.registerView(name, (view) => ({
      listVisibleChildren: () => view.children.filter(({ props }) => props.activityState !== 0)
    }))
  }
}

function registerSafeArea (host) {
  const { width, height, insets } = getDisplay(host.device)
  const metrics = { insets, frame: { x: 0, y: 0, width, height } }

  host.registerModule('RNCSafeAreaContext', { getConstants: () => ({ initialWindowMetrics: metrics }) })
  host.registerView('RNCSafeAreaProvider', (view) => view.emitEvent('onInsetsChange', metrics))
  host.registerView('RNCSafeAreaView', (view) => ({
    getLayoutStyle: () => Object.fromEntries(['Top', 'Right', 'Bottom', 'Left']
      .filter((edge) => view.props.edges[edge.toLowerCase()] !== 'off')
      .map((edge) => [`padding${edge}`, insets[edge.toLowerCase()]])
      .map(([propName, inset]) => [propName, inset + (view.props[propName] ?? view.props.padding ?? 0)]))
  }))
}

export function registerViewLibraries (host, viewTree) {
  registerScreens(host, viewTree)
  registerSafeArea(host)
  for (const name of PLAIN_VIEW_NAMES) host.registerView(name, () => ({}))
  for (const name of ['RNSVGSvgView', 'RNSVGSvgViewAndroid']) {
    host.registerView(name, () => ({ listVisibleChildren: () => [] }))
  }
  host.registerView('RNCSlider', () => ({ measure: () => ({ width: 0, height: 40 }) }))
}
