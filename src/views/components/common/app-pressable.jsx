import { Pressable } from 'react-native'

import { DOUBLE_TAP_MS, MIN_TARGET_SIZE } from '#views/styles/tokens.js'

let previousPress = {}

/**
 * Returns whether the press repeats the previous one, on any control. A key press has no position, so it never does.
 */
function recordPress ({ nativeEvent: { pageX, pageY, timestamp, timeStamp } }) {
  // Browser events spell it `timeStamp`.
  const atMs = timestamp ?? timeStamp
  const distance = Math.hypot(pageX - previousPress.pageX, pageY - previousPress.pageY)
  const isSecondTap = atMs - previousPress.atMs < DOUBLE_TAP_MS && distance < MIN_TARGET_SIZE / 2
  previousPress = { pageX, pageY, atMs }
  return isSecondTap
}

/**
 * A Pressable without Android's touch sound, which every microphone on the set would record. `ignoresSecondTap` is for
 * a control that the first half of a double tap can put under the finger, or whose action must not repeat.
 */
export function AppPressable ({ ignoresSecondTap, onPress, ...pressableProps }) {
  function handlePress (event) {
    const isSecondTap = recordPress(event)
    if (!isSecondTap || !ignoresSecondTap) onPress?.(event)
  }

  return <Pressable android_disableSound onPress={handlePress} {...pressableProps} />
}
