import { useSelector } from 'react-redux'

import {
  selectEntitlement, selectEntitlementCache, selectIsExpiryUnverified
} from '#core/device/entitlement/entitlement-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { Section } from '#views/components/common/section.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useNoticeWithdrawal } from '#views/components/notices/use-notice-withdrawal.js'
import { useControllers } from '#views/hooks/use-runtime.js'

import { useLoanListener, useRequest } from './entitlement-hooks.js'
import { getTierText } from './tier-text.js'

/** The tier, and why it is free if it once was not. */
export function TierStatus () {
  const { verifySeat } = useControllers().entitlement
  const { tier, expiresAt } = useSelector(selectEntitlement)
  const { purchaseState, seat } = useSelector(selectEntitlementCache)
  const isExpiryUnverified = useSelector(selectIsExpiryUnverified)
  const { isBusy, outcome } = useRequest('verify')
  useLoanListener(tier === 'lent' ? [seat] : [])
  const hasSeatEnded = tier === 'free' && seat !== null
  useNoticeWithdrawal(hasSeatEnded && 'seat-loan/expired')

  return (
    <Section title='Your plan'>
      {tier === 'free' && purchaseState === 'revoked' && <ProblemAlert problem={{ code: 'billing/revoked' }} />}
      {hasSeatEnded && (
        <ProblemAlert problem={{ code: 'seat-loan/expired', params: { expiresAt } }}>
          {isExpiryUnverified && (
            <>
              <AppText color='textSecondary'>If this device’s clock was wrong, the server restores the seat.</AppText>
              <Button label='Check with the server' isBusy={isBusy} onPress={verifySeat} />
            </>
          )}
        </ProblemAlert>
      )}
      {isExpiryUnverified && outcome && <ProblemAlert problem={outcome} />}
      <ListRow {...getTierText({ tier, expiresAt })} />
    </Section>
  )
}
