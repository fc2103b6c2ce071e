import Lock from 'lucide-react-native/icons/lock'
import { useSelector } from 'react-redux'

import { selectEntitlement } from '#core/device/entitlement/entitlement-slice.js'
import { isLoanActive } from '#core/device/entitlement/loan-rules.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { Section } from '#views/components/common/section.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { useLoanListener } from '#views/components/entitlement/entitlement-hooks.js'
import { LendForm } from '#views/components/entitlement/lend-form.jsx'
import { LoanRow } from '#views/components/entitlement/loan-row.jsx'
import { usePolledValue } from '#views/hooks/use-polled-value.js'
import { useServices } from '#views/hooks/use-runtime.js'

const CLOCK_INTERVAL_MS = 60_000

export function LendSeatPage ({ navigation }) {
  const { tier, lentCodes } = useSelector(selectEntitlement)
  const nowMs = usePolledValue(useServices().clock.getWallTimeMs, CLOCK_INTERVAL_MS)
  useLoanListener(lentCodes)

  return (
    <Screen title='Lend a seat'>
      {tier === 'pro' && <LendForm lentCodes={lentCodes} />}
      {tier !== 'pro' && (
        <StatusMessage
          icon={Lock}
          title={tier === 'lent' ? 'A borrowed seat cannot be lent' : 'Lending needs Pro'}
          message='With Pro of your own, you can lend seats to family or crew.'
        >
          <Button label='See Pro' variant='primary' onPress={() => navigation.navigate('Pro')} />
        </StatusMessage>
      )}
      {(tier === 'pro' || lentCodes.length > 0) && (
        <Section title='Lent seats'>
          {lentCodes.map((loan) => <LoanRow key={loan.code} loan={loan} isActive={isLoanActive(loan, nowMs)} />)}
          {lentCodes.length === 0 && <AppText color='textSecondary'>None yet. Your codes appear here.</AppText>}
        </Section>
      )}
    </Screen>
  )
}
