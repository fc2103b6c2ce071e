import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectEntitlement } from '#core/device/entitlement/entitlement-slice.js'
import { MAX_LOAN_DAYS } from '#core/device/entitlement/loan-rules.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Columns } from '#views/components/common/columns.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { Section } from '#views/components/common/section.jsx'
import { PurchaseControls } from '#views/components/entitlement/purchase-controls.jsx'
import { SwitcherIllustration } from '#views/components/entitlement/switcher-illustration.jsx'
import { TierStatus } from '#views/components/entitlement/tier-status.jsx'
import { useColors } from '#views/styles/theme.js'
import { SPACING, TEXT_VARIANTS } from '#views/styles/tokens.js'

const PRO_FEATURES = [
  'Takes of any length',
  'Up to four cameras',
  'Lead Camera, with live previews',
  `Seats to lend, for up to ${MAX_LOAN_DAYS} days`
]

export function ProPage () {
  const colors = useColors()
  const { tier, expiresAt } = useSelector(selectEntitlement)
  // Whoever has Pro, or had a seat, opens this page for their plan. Anyone else opens it for the price.
  const isPlanFirst = tier !== 'free' || expiresAt !== null

  return (
    <Screen title='Tallycut Pro'>
      {isPlanFirst ? <TierStatus /> : <SwitcherIllustration />}
      <Columns>
        <Section title='Pro includes'>
          {PRO_FEATURES.map((feature) => (
            <View key={feature} style={styles.feature}>
              <Check size={TEXT_VARIANTS.body.lineHeight} color={colors.text} />
              <AppText style={styles.featureText}>{feature}</AppText>
            </View>
          ))}
        </Section>
        <PurchaseControls />
      </Columns>
      {!isPlanFirst && <TierStatus />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', gap: SPACING.sm },
  featureText: { flex: 1 }
})
