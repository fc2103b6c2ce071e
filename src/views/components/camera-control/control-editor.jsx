import { ScrollView, StyleSheet, View } from 'react-native'

import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { OptionGroup } from '#views/components/common/option-group.jsx'
import { LevelMeter } from '#views/components/role-screen/level-meter.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

import { Ruler } from './ruler.jsx'

/** The row above the strip that changes `control`, an element of `describeControls`. */
export function ControlEditor ({ camera, control: { label, valueText, choice, ruler, buttons, hasLevelMeter } }) {
  const { cameraControl } = useControllers()
  const adjustCamera = (adjustment) => cameraControl.adjustCamera(camera.deviceId, adjustment)
  const { getAdjustment, ...inputProps } = choice || ruler || {}
  const handleChange = (value) => adjustCamera(getAdjustment(value))

  if (choice) {
    return (
      <>
        {hasLevelMeter && <LevelMeter slot={camera.slot} />}
        <ScrollView alwaysBounceVertical={false} style={styles.options}>
          <OptionGroup label={label} {...inputProps} onChange={handleChange} />
        </ScrollView>
      </>
    )
  }

  const [leadingButton, trailingButton] = buttons.map(({ adjustment, ...buttonProps }, index) => (
    <Button
      key={index}
      aria-label={`${buttonProps.label} ${label}`}
      isCompact
      {...buttonProps}
      onPress={() => adjustCamera(adjustment)}
    />
  ))

  return (
    <View style={styles.row}>
      {leadingButton}
      {ruler?.stops?.length > 1
        ? <Ruler label={label} valueText={valueText} {...inputProps} onChange={handleChange} />
        : (
          <AppText variant='caption' color='textSecondary' maxFontSizeMultiplier={1.2} style={styles.note}>
            Not adjustable on this lens
          </AppText>
          )}
      {trailingButton}
    </View>
  )
}

const styles = StyleSheet.create({
  options: { flexGrow: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  note: { flex: 1, textAlign: 'center' }
})
