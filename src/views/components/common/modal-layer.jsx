import { createContext, use, useEffect, useState } from 'react'
import { Modal, Platform, StyleSheet, View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'

import { useServices } from '#views/hooks/use-runtime.js'

const NESTED_LAYER_DELAY_MS = 16

const IsParentShownContext = createContext(true)

const claimTouch = () => true

/**
 * Draws `children` over the whole app while it is mounted. Layers may be nested, and unmounted in any order.
 *
 * On iOS `Modal` is a presented view controller. One that is unmounted while it presents a dialog, the share sheet or
 * a system alert stays on screen, empty, and takes every touch (react-native #54856). A plain view on the window has no
 * such state.
 */
export function ModalLayer ({ onRequestClose, children }) {
  const isParentShown = use(IsParentShownContext)
  if (Platform.OS !== 'ios') {
    return <Modal transparent statusBarTranslucent onRequestClose={onRequestClose}>{children}</Modal>
  }
  return isParentShown && <WindowLayer onRequestClose={onRequestClose}>{children}</WindowLayer>
}

/**
 * An overlay goes on top of the window when it gets its superview (RNSFullWindowOverlay.mm), and Fabric mounts children
 * first. A nested layer therefore waits one frame, or it would be drawn beneath this one.
 */
function WindowLayer ({ onRequestClose, children }) {
  const { clock } = useServices()
  const [isShown, setIsShown] = useState(false)
  useEffect(() => clock.scheduleTimeout(() => setIsShown(true), NESTED_LAYER_DELAY_MS), [clock])

  return (
    <FullWindowOverlay>
      {/* A touch that no child takes must not reach the Pressable that rendered this layer. */}
      <View
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onRequestClose}
        onStartShouldSetResponder={claimTouch}
      >
        <IsParentShownContext value={isShown}>{children}</IsParentShownContext>
      </View>
    </FullWindowOverlay>
  )
}
