// react-native-web always reports a `fontScale` of 1. The layout tests report another through `window.setFontScale`.

import { Dimensions } from 'react-native'

/** Call it before the app mounts, so that this listener runs before the app's. */
export function installFontScale () {
  let fontScale = 1
  Dimensions.addEventListener('change', (dimensions) => { dimensions.window.fontScale = fontScale })

  window.setFontScale = (value) => {
    fontScale = value
    window.visualViewport.dispatchEvent(new Event('resize'))
  }
}
