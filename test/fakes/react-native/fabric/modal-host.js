// The native side of `Modal`. On Android each is an independent dialog window. On iOS each is a presented view
// controller, and RCTModalHostViewComponentView.mm inherits two rules from UIKit:
// - It presents from the view controller that contains it, which does nothing if that one already presents another
//   (react-native #52790).
// - It sends `dismissViewControllerAnimated:` to its own controller. If that one presents another, only the other is
//   dismissed, and the emptied Modal stays and takes every touch (react-native #54856). A dismissal ends on a later
//   turn of the run loop, so this also holds for two nested Modals that one commit removes.

import { getDisplay } from '../display.js'
import { scheduleFrame } from '../timers.js'
import { listAncestors } from './geometry.js'

export function registerModalHost (host, { windows, closeWindow }) {
  const { width, height } = getDisplay(host.device)
  const isIos = host.device.platform === 'ios'
  // A share sheet or picker is presented from the topmost controller, and stays while the app is in the background.
  let isSystemDialogShown = false
  host.activity.subscribe((state) => { if (state !== 'background') isSystemDialogShown = state === 'paused' })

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
        if (!isIos) return closeWindow(view)
        const isPresenting = view !== windows.at(-1) || isSystemDialogShown
        const dismissedViews = isPresenting ? windows.slice(index + 1) : [view]
        scheduleFrame(host, () => dismissedViews.forEach(closeWindow))
      }
    }
  })
}
