import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import X from 'lucide-react-native/icons/x'
import { createContext, use } from 'react'
import { View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { BOTTOM_SHEET_PROPS } from '#views/components/common/sheet.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, MAX_PINNED_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from '#views/styles/tokens.js'

// After a resize the library ignores a new position of 0, which 100% would give.
const SNAP_POINTS = ['99.9%']
const ANIMATION_CONFIGS = { duration: 120 }

// The library passes no props of ours to the handle.
const TitleContext = createContext(null)

/** A non-modal panel that fills its parent. With `onClose` it has a Close button, and its title drags it shut. */
export function Panel ({ title, onClose, children }) {
  const styles = useStyles()

  return (
    <View role='region' aria-label={title} style={styles.panel} onAccessibilityEscape={onClose}>
      <TitleContext value={title}>
        <BottomSheet
          {...BOTTOM_SHEET_PROPS}
          snapPoints={SNAP_POINTS}
          enableDynamicSizing={false}
          enableOverDrag={false}
          animationConfigs={ANIMATION_CONFIGS}
          enablePanDownToClose={Boolean(onClose)}
          handleComponent={PanelHandle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps='handled'>
            <View style={styles.content}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </TitleContext>
      {onClose && <Button label='Close' icon={X} variant='plain' isIconOnly style={styles.close} onPress={onClose} />}
    </View>
  )
}

function PanelHandle () {
  const styles = useStyles()
  return (
    <View style={styles.handle}>
      <AppText role='heading' variant='heading' numberOfLines={1} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
        {use(TitleContext)}
      </AppText>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  panel: { flex: 1, borderWidth: BORDER_WIDTH, borderColor: colors.border, backgroundColor: colors.surface },
  handle: { height: MIN_TARGET_SIZE, justifyContent: 'center', paddingLeft: SPACING.sm, paddingRight: MIN_TARGET_SIZE },
  close: { position: 'absolute', top: 0, right: 0 },
  content: { gap: SPACING.md, padding: SPACING.sm, paddingTop: 0 }
}))
