import { StyleSheet, View } from 'react-native'

import { useColors } from '#views/styles/theme.js'

import { AppText } from './app-text.jsx'

/** A camera's number on its slot colour. */
export function SlotChip ({ slot, style }) {
  const colors = useColors()

  return (
    <View style={[styles.chip, { backgroundColor: colors.slotColors[slot - 1] }, style]}>
      <AppText variant='button' color='onSlot' maxFontSizeMultiplier={1.2}>{slot}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  chip: { width: 22, height: 22, alignItems: 'center', justifyContent: 'center' }
})
