import Share2 from 'lucide-react-native/icons/share-2'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { formatLoanCode, getLoanEndMs, isLoanCancelled } from '#core/device/entitlement/loan-rules.js'
import { Button } from '#views/components/common/button.jsx'
import { Dialog } from '#views/components/common/dialog.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'
import { formatCount, formatDateTime } from '#views/texts/format.js'

import { useRequest } from './entitlement-hooks.js'

function formatLoanState ({ loan, isActive }) {
  if (isLoanCancelled(loan)) return 'Cancelled\nOn'
  if (loan.redeemedBy) return isActive ? 'In use\nUntil' : 'Ended\nOn'
  return isActive ? 'Not redeemed yet\nValid until' : 'Never redeemed\nExpired'
}

export function LoanRow ({ loan, isActive }) {
  const { entitlement, notices } = useControllers()
  const { shareSheet } = useServices()
  const { isBusy, outcome } = useRequest(`cancel ${loan.code}`)
  const [isConfirming, setIsConfirming] = useState(false)
  const code = formatLoanCode(loan.code)
  const duration = formatCount(loan.days, 'day')
  const endDate = formatDateTime(getLoanEndMs(loan))

  function shareCode () {
    const text = `Tallycut Pro for ${duration}: open Settings, then Redeem a seat, and type ${code} before ${endDate}.`
    shareSheet.shareText(text).catch(notices.reportError)
  }

  const openDialog = () => setIsConfirming(true)

  function cancelLoan () {
    setIsConfirming(false)
    entitlement.cancelLoan(loan.code)
  }

  return (
    <>
      <ListRow
        title={code}
        description={`${duration} · ${formatLoanState({ loan, isActive })} ${endDate}`}
        trailing={isActive && !loan.redeemedBy && (
          <View style={styles.actions}>
            <Button label={`Share ${code}`} icon={Share2} isIconOnly disabled={isBusy} onPress={shareCode} />
            <Button label={`Cancel ${code}`} icon={X} isIconOnly isBusy={isBusy} onPress={openDialog} />
          </View>
        )}
      />
      {outcome && !isLoanCancelled(loan) && <ProblemAlert problem={outcome} />}
      {isConfirming && (
        <Dialog
          title={`Cancel ${code}?`}
          message='Nobody can redeem it afterwards, and you can lend the seat again.'
          cancelLabel='Keep it'
          confirmLabel='Cancel code'
          isDestructive
          onConfirm={cancelLoan}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm }
})
