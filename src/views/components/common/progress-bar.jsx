import { View } from 'react-native'
import { Bar } from 'react-native-progress'

import { useColors } from '#views/styles/theme.js'

/** `fraction` runs from 0 to 1. */
export function ProgressBar ({ label, fraction, color, style }) {
  const colors = useColors()

  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
      style={style}
    >
      <Bar
        progress={fraction}
        width={null}
        height={6}
        animated={false}
        borderWidth={0}
        borderRadius={0}
        color={color ?? colors.text}
        unfilledColor={colors.border}
      />
    </View>
  )
}
