import Lock from 'lucide-react-native/icons/lock'
import { Image, StyleSheet, View } from 'react-native'

import { useIsPathLocked, useThumbnail } from '#views/hooks/use-thumbnail.js'
import { createStylesHook, useColors } from '#views/styles/theme.js'

/** A decorative picture of a video, which fills the size that `style` gives. Its other props are `useThumbnail`'s. */
export function Thumbnail ({ source, size, isExact, resizeMode = 'cover', style }) {
  const styles = useStyles()
  const colors = useColors()
  const uri = useThumbnail(source, { size, isExact })
  const isLocked = useIsPathLocked(source?.path)

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && <Image source={{ uri }} resizeMode={resizeMode} fadeDuration={0} style={StyleSheet.absoluteFill} />}
      {isLocked && <Lock size={16} color={colors.textSecondary} />}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.border
  }
}))
