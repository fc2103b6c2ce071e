// The native side of `Modal`. On Android each is an independent dialog window. On iOS each is a presented view
// controller, and RCTModalHostViewComponentView.mm inherits two rules from UIKit:
// - It presents from the view controller that contains it, which does nothing if that one already presents another
//   (react-native #52790).
// - It sends `dismissViewControllerAnimated:` to its own controller. If that one presents another, only the other is
//   dismissed, and the emptied Modal stays and takes every touch (react-native #54856).

import { getDisplay } from '../display.js'
import { listAncestors } from './geometry.js'

export function registerModalHost (host, { windows }) {
  const { width, height } = getDisplay(host.device)
  const isIos = host.device.platform === 'ios'

  host.registerView('RCTModalHostView', (view) => {
    if (!isIos || listAncestors(view.parent).at(-1) === windows.at(-1)) {
      windows.push(view)
      view.emitEvent('onShow')
    }

    return {
      isWindow: true,
      getLayoutStyle: () => ({ width, height }),
      unmount () {
        const index = windows.indexOf(view)
        if (index === -1) return
        if (isIos && view !== windows.at(-1)) windows.splice(index + 1)
        else windows.splice(index, 1)
      }
    }
  })
}
