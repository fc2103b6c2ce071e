import Share2 from 'lucide-react-native/icons/share-2'

import { formatLoanCode, getLoanEndMs } from '#core/device/entitlement/loan-rules.js'
import { Button } from '#views/components/common/button.jsx'
import { ListRow } from '#views/components/common/list-row.jsx'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { formatCount, formatDateTime } from '#views/texts/format.js'

function formatLoanState ({ isRedeemed, isActive }) {
  if (isRedeemed) return isActive ? 'In use\nUntil' : 'Ended\nOn'
  return isActive ? 'Not redeemed yet\nValid until' : 'Never redeemed\nExpired'
}

export function LoanRow ({ loan, isActive }) {
  const { notices } = useControllers()
  const { shareSheet } = useServices()
  const isRedeemed = loan.redeemedBy !== null
  const canShare = isActive && !isRedeemed
  const code = formatLoanCode(loan.code)
  const duration = formatCount(loan.days, 'day')
  const endDate = formatDateTime(getLoanEndMs(loan))

  function shareCode () {
    const text = `Tallycut Pro for ${duration}: open Settings, then Redeem a seat, and type ${code} before ${endDate}.`
    shareSheet.shareText(text).catch(notices.reportError)
  }

  return (
    <ListRow
      title={code}
      description={`${duration} · ${formatLoanState({ isRedeemed, isActive })} ${endDate}`}
      trailing={canShare && <Button label={`Share ${code}`} icon={Share2} isIconOnly onPress={shareCode} />}
    />
  )
}
