import Trash2 from 'lucide-react-native/icons/trash-2'
import { useRef } from 'react'
import { View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'

import { AppText } from '#views/components/common/app-text.jsx'
import { createStylesHook, useColors } from '#views/styles/theme.js'
import { SPACING } from '#views/styles/tokens.js'

const renderAction = () => <DeleteAction />

/** A swipe to the left calls `onDelete`, and the row springs back while the question is asked. */
export function SwipeToDelete ({ onSwipeStart, onDelete, children }) {
  const swipeableRef = useRef(null)

  function handleOpen () {
    swipeableRef.current?.close()
    onDelete()
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableWillOpen={handleOpen}
    >
      {children}
    </Swipeable>
  )
}

function DeleteAction () {
  const styles = useStyles()
  const colors = useColors()

  return (
    <View aria-hidden style={styles.action}>
      <Trash2 size={20} color={colors.surface} />
      <AppText variant='button' color='surface' maxFontSizeMultiplier={1.3}>Delete</AppText>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  action: { width: 112, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, backgroundColor: colors.error }
}))
