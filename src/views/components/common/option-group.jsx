import { StyleSheet, View } from 'react-native'

import { BORDER_WIDTH, SPACING } from '#views/styles/tokens.js'

import { Button } from './button.jsx'

/** One choice among `options`, each `{ value, label }`. The options wrap when they do not fit. */
export function OptionGroup ({ label, options, value, disabled, onChange }) {
  return (
    <View role='radiogroup' aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Button
          key={String(option.value)}
          role='radio'
          label={option.label}
          isSelected={option.value === value}
          isCompact
          disabled={disabled}
          style={styles.option}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
}

// Adjacent options share one hairline.
const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: BORDER_WIDTH, paddingLeft: BORDER_WIDTH },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    marginTop: -BORDER_WIDTH,
    marginLeft: -BORDER_WIDTH,
    paddingHorizontal: SPACING.xs
  }
})
