import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { StyleSheet, View } from 'react-native'

import { MAX_LOAN_DAYS, MIN_LOAN_DAYS } from '#core/device/entitlement/loan-rules.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Section } from '#views/components/common/section.jsx'
import { formatCount } from '#views/texts/format.js'

export function DayStepper ({ days, disabled, onChange }) {
  const getStepProps = (nextDays) => ({
    isIconOnly: true,
    disabled: disabled || nextDays < MIN_LOAN_DAYS || nextDays > MAX_LOAN_DAYS,
    onPress: () => onChange(nextDays)
  })

  return (
    <Section title={`Length, ${MIN_LOAN_DAYS} to ${MAX_LOAN_DAYS} days`}>
      <View style={styles.row}>
        <Button label='One day less' icon={Minus} {...getStepProps(days - 1)} />
        <AppText variant='timecode' aria-live='polite' style={styles.value}>{formatCount(days, 'day')}</AppText>
        <Button label='One day more' icon={Plus} {...getStepProps(days + 1)} />
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1, textAlign: 'center' }
})
