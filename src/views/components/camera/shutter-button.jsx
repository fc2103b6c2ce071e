import { View } from 'react-native'

import { AppPressable } from '#views/components/common/app-pressable.jsx'
import { createStylesHook } from '#views/styles/theme.js'
import { PRESSED_OPACITY } from '#views/styles/tokens.js'

/** The round button of a camera. `shape` is `record`, `stop` or `photo`. */
export function ShutterButton ({ label, shape, onPress }) {
  const styles = useStyles()

  return (
    <AppPressable
      role='button'
      aria-label={label}
      style={({ pressed }) => [styles.ring, pressed && styles.pressed]}
      onPress={onPress}
    >
      <View style={styles[shape]} />
    </AppPressable>
  )
}

const useStyles = createStylesHook((colors) => ({
  ring: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: 36,
    borderColor: colors.text
  },
  pressed: { opacity: PRESSED_OPACITY },
  record: { width: 56, height: 56, borderRadius: 28, backgroundColor: colors.tally },
  stop: { width: 28, height: 28, backgroundColor: colors.tally },
  photo: { width: 56, height: 56, borderRadius: 28, backgroundColor: colors.text }
}))
