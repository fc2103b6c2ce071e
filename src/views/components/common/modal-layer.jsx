import { Modal, Platform, StyleSheet, View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'

const claimTouch = () => true

/**
 * Draws `children` over the whole app while it is mounted. Layers may be nested, and unmounted in any order.
 *
 * On iOS `Modal` is a presented view controller. One that is unmounted while it presents a dialog, the share sheet or
 * a system alert stays on screen, empty, and takes every touch (react-native #54856). A plain view on the window has no
 * such state.
 */
export function ModalLayer ({ onRequestClose, children }) {
  if (Platform.OS !== 'ios') {
    return <Modal transparent statusBarTranslucent onRequestClose={onRequestClose}>{children}</Modal>
  }

  return (
    <FullWindowOverlay>
      {/* A touch that no child takes must not reach the Pressable that rendered this layer. */}
      <View
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onRequestClose}
        onStartShouldSetResponder={claimTouch}
      >
        {children}
      </View>
    </FullWindowOverlay>
  )
}
