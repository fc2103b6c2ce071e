import sliderModule from '@react-native-community/slider'
import { StyleSheet, View } from 'react-native'

import { useColors } from '#views/styles/theme.js'
import { MIN_TARGET_SIZE, SPACING } from '#views/styles/tokens.js'

import { AppText } from './app-text.jsx'

// The package is CommonJS, and bundlers differ on whether its default export is unwrapped.
const Slider = sliderModule.default ?? sliderModule

export function SliderField ({
  label, value, valueText = String(value), minimum, maximum, step = 1, onChange, ...sliderProps
}) {
  const colors = useColors()
  // The library takes a value of 0 as absent, which can put the thumb at a negative minimum.
  const offset = Math.min(minimum, 0)

  return (
    <View>
      <View style={styles.labels}>
        <AppText color='textSecondary' style={styles.label}>{label}</AppText>
        <AppText>{valueText}</AppText>
      </View>
      <Slider
        aria-label={label}
        aria-valuetext={valueText}
        value={value - offset}
        minimumValue={minimum - offset}
        maximumValue={maximum - offset}
        step={step}
        tapToSeek
        minimumTrackTintColor={colors.text}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.text}
        style={styles.slider}
        onValueChange={(sliderValue) => onChange(sliderValue + offset)}
        {...sliderProps}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
  slider: { height: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE }
})
