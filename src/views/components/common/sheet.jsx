import BottomSheet, { BottomSheetFooter, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import { createContext, use } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { NoticeBar } from '#views/components/notices/notice-bar.jsx'
import { RollingBar } from '#views/components/role-screen/rolling-bar.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import {
  BORDER_WIDTH, MAX_CONTENT_WIDTH, MAX_PINNED_FONT_SCALE, MIN_TARGET_SIZE, SPACING
} from '#views/styles/tokens.js'

import { AppPressable } from './app-pressable.jsx'
import { AppText } from './app-text.jsx'
import { Button } from './button.jsx'
import { ModalLayer } from './modal-layer.jsx'

/** Shared with `Panel`. By default the library is one accessibility element, and its pan gesture defeats sliders. */
export const BOTTOM_SHEET_PROPS = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  enableContentPanningGesture: false,
  backgroundComponent: null
}

// The library takes the footer as a component, and would remount a new one at each render.
const FooterContext = createContext(null)

/**
 * A modal bottom sheet, shown while it is mounted. Without `onClose` the user cannot dismiss it. `footer` stays in view
 * while the content scrolls.
 */
export function Sheet ({ title, footer, onClose, children }) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const marginHorizontal = Math.max(insets.left, insets.right, (width - MAX_CONTENT_WIDTH) / 2)
  // The gap above the sheet must be positive and differ between orientations: after a rotation the library ignores a
  // new position that is 0 or equals the old one, and stops halfway. The content uses it too, to fit a low window.
  const gap = width > height ? SPACING.sm : SPACING.md
  const maxHeight = height - insets.top - gap
  const paddingBottom = footer ? 0 : insets.bottom + gap

  return (
    <ModalLayer onRequestClose={() => onClose?.()}>
      <GestureHandlerRootView style={styles.backdrop}>
        <AppPressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <FooterContext value={footer}>
          <BottomSheet
            {...BOTTOM_SHEET_PROPS}
            topInset={insets.top}
            maxDynamicContentSize={maxHeight}
            enablePanDownToClose={Boolean(onClose)}
            handleComponent={SheetHandle}
            footerComponent={footer ? SheetFooter : undefined}
            style={[styles.sheet, { marginHorizontal }]}
            onClose={onClose}
          >
            <BottomSheetScrollView
              stickyHeaderIndices={[0]}
              keyboardShouldPersistTaps='handled'
              enableFooterMarginAdjustment={Boolean(footer)}
            >
              <View>
                <View style={styles.header}>
                  <AppText
                    role='heading'
                    variant='heading'
                    maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
                    style={styles.title}
                  >
                    {title}
                  </AppText>
                  {onClose && <Button label='Close' icon={X} variant='plain' isIconOnly onPress={onClose} />}
                </View>
                <RollingBar />
              </View>
              <NoticeBar />
              <View style={[styles.content, { gap, paddingBottom }]}>{children}</View>
            </BottomSheetScrollView>
          </BottomSheet>
        </FooterContext>
      </GestureHandlerRootView>
    </ModalLayer>
  )
}

function SheetHandle () {
  const styles = useStyles()
  return <View style={styles.handle}><View style={styles.dragIndicator} /></View>
}

function SheetFooter (props) {
  const styles = useStyles()
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm
  return (
    <BottomSheetFooter {...props}>
      <View style={[styles.footer, { paddingBottom }]}>{use(FooterContext)}</View>
    </BottomSheetFooter>
  )
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: { borderTopWidth: BORDER_WIDTH, borderColor: colors.border, backgroundColor: colors.surface },
  handle: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  dragIndicator: { width: 32, height: 4, backgroundColor: colors.border },
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    backgroundColor: colors.surface
  },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACING.md },
  footer: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, backgroundColor: colors.surface }
}))
