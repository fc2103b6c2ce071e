import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import { createContext, use } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, MAX_CONTENT_WIDTH, SPACING } from '#views/styles/tokens.js'

import { AppPressable } from './app-pressable.jsx'
import { AppText } from './app-text.jsx'
import { Button } from './button.jsx'
import { ModalLayer } from './modal-layer.jsx'
import { SheetProvider } from './sheet-provider.jsx'

/** An element that every sheet draws above itself, because a sheet covers the rest of the app. */
export const SheetOverlayContext = createContext(null)

/**
 * A bottom sheet, shown while it is mounted. Without `onClose` the user cannot dismiss it. `isPanel` keeps the picture
 * behind it visible, for controls that change that picture.
 */
export function Sheet ({ title, isPanel, onClose, children }) {
  const styles = useStyles()
  const overlay = use(SheetOverlayContext)
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const isSidePanel = isPanel && width > height
  const margin = Math.max(insets.left, insets.right, (width - MAX_CONTENT_WIDTH) / 2)
  const margins = isSidePanel ? { marginLeft: insets.left, marginRight: width / 2 } : { marginHorizontal: margin }
  // After a rotation the library ignores a new position that is 0 or equals the old one, and stops halfway.
  const topGap = width > height ? SPACING.sm : SPACING.md
  const maxHeight = isPanel && !isSidePanel ? height / 2 : height - insets.top - topGap

  return (
    <ModalLayer onRequestClose={() => onClose?.()}>
      <GestureHandlerRootView style={[styles.root, !isPanel && styles.backdrop]}>
        <AppPressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top}
          maxDynamicContentSize={maxHeight}
          enablePanDownToClose={Boolean(onClose)}
          enableContentPanningGesture={false}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          style={[styles.sheet, margins]}
          onClose={onClose}
        >
          <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps='handled'>
            <View>
              <View style={styles.header}>
                <AppText role='heading' variant='heading' style={styles.title}>{title}</AppText>
                {onClose && <Button label='Close' icon={X} variant='plain' isIconOnly onPress={onClose} />}
              </View>
            </View>
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
              {/* A sheet that opens from this one covers it, and does not replace it. */}
              <SheetProvider>{children}</SheetProvider>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        {overlay}
      </GestureHandlerRootView>
    </ModalLayer>
  )
}

function SheetHandle () {
  const styles = useStyles()
  return <View style={styles.handle}><View style={styles.dragIndicator} /></View>
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  sheet: { borderTopWidth: BORDER_WIDTH, borderColor: colors.border, backgroundColor: colors.surface },
  handle: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  dragIndicator: { width: 32, height: 4, backgroundColor: colors.border },
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    backgroundColor: colors.surface
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.md }
}))
