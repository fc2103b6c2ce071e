import Lock from 'lucide-react-native/icons/lock'
import { Image, StyleSheet, View } from 'react-native'

import { useIsPathLocked, useThumbnail } from '#views/hooks/use-thumbnail.js'
import { createStylesHook, useColors } from '#views/styles/theme.js'

/** A decorative picture of a video, which fills the size that `style` gives. Its other props are `useThumbnail`'s. */
export function Thumbnail ({ source, size, isExact, ...frameProps }) {
  const uri = useThumbnail(source, { size, isExact })
  return <ThumbnailFrame uri={uri} isLocked={useIsPathLocked(source?.path)} {...frameProps} />
}

export function ThumbnailFrame ({ uri, isLocked, style, ...imageProps }) {
  const styles = useStyles()
  const colors = useColors()

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri && <Image source={{ uri }} fadeDuration={0} style={StyleSheet.absoluteFill} {...imageProps} />}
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
