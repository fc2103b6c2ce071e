import BadgeCheck from 'lucide-react-native/icons/badge-check'
import { useState } from 'react'
import { Keyboard } from 'react-native'
import { useSelector } from 'react-redux'

import { selectEntitlementCache, selectTier } from '#core/device/entitlement/entitlement-slice.js'
import { formatLoanCode } from '#core/device/entitlement/loan-rules.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { Button } from '#views/components/common/button.jsx'
import { CodeField } from '#views/components/common/code-field.jsx'
import { Screen } from '#views/components/common/screen.jsx'
import { StatusMessage } from '#views/components/common/status-message.jsx'
import { useRequest } from '#views/components/entitlement/entitlement-hooks.js'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'
import { getCodeText } from '#views/texts/code-texts.js'

const TITLE = 'Redeem a seat'
const INTRODUCTIONS_BY_TIER = {
  free: 'A code gives this device Pro. Its days count from now, and redeeming needs a connection.',
  lent: 'You already have a seat. A new one counts from now, and the later end date applies.',
  pro: 'You already have Pro. Redeeming a code here would only use it up.'
}

export function RedeemSeatPage ({ navigation }) {
  const { entitlement } = useControllers()
  const tier = useSelector(selectTier)
  const { isBusy, outcome } = useRequest('redeem')
  const unansweredRequest = useSelector(selectEntitlementCache).redeemRequests.at(-1)
  const [codeText, setCodeText] = useState(unansweredRequest ? formatLoanCode(unansweredRequest.code) : '')
  const isMalformed = outcome?.code === 'seat-loan/malformed-code'

  function handleChange (text) {
    setCodeText(text)
    entitlement.clearOutcome('redeem')
  }

  function handleSubmit () {
    Keyboard.dismiss()
    entitlement.redeemSeat(codeText)
  }

  if (outcome?.code === 'seat-loan/redeemed') {
    const { title, message } = getCodeText(outcome)
    return (
      <Screen title={TITLE} footer={<Button label='Done' variant='primary' onPress={() => navigation.goBack()} />}>
        <StatusMessage icon={BadgeCheck} title={title} message={message} />
      </Screen>
    )
  }

  return (
    <Screen title={TITLE}>
      <AppText color={tier === 'free' ? 'textSecondary' : 'warning'}>{INTRODUCTIONS_BY_TIER[tier]}</AppText>
      <CodeField
        label='Seat code'
        placeholder='XXXX-XXXX-XXXX'
        value={codeText}
        errorText={isMalformed && getCodeText(outcome).message}
        readOnly={isBusy}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
      {outcome && !isMalformed && <ProblemAlert problem={outcome} />}
      <Button label='Redeem' variant='primary' isBusy={isBusy} onPress={handleSubmit} />
    </Screen>
  )
}
