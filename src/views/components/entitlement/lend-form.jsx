import { useState } from 'react'

import { CODE_LIFETIME_DAYS, MAX_ACTIVE_LOAN_COUNT } from '#core/device/entitlement/loan-rules.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

import { DayStepper } from './day-stepper.jsx'
import { useRequest } from './entitlement-hooks.js'

const DEFAULT_DAYS = 7

export function LendForm ({ lentCodes }) {
  const { entitlement } = useControllers()
  const { isBusy, outcome } = useRequest('lend')
  const [days, setDays] = useState(DEFAULT_DAYS)
  const isOutcomeStale = lentCodes.some(({ code, expiresAt }) => expiresAt && code === outcome?.params?.code)

  return (
    <>
      <DayStepper days={days} disabled={isBusy} onChange={setDays} />
      <Button label='Create code' variant='primary' isBusy={isBusy} onPress={() => entitlement.lendSeat(days)} />
      {outcome && !isOutcomeStale && <ProblemAlert problem={outcome} />}
      <AppText variant='caption' color='textSecondary'>
        A code gives one device Pro from when it is redeemed, and you keep yours. It works once,
        within {CODE_LIFETIME_DAYS} days. You can lend {MAX_ACTIVE_LOAN_COUNT} seats at a time.
      </AppText>
    </>
  )
}
