import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { selectIsPurchasePending, selectProduct, selectTier } from '#core/device/entitlement/entitlement-slice.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { ButtonRow } from '#views/components/common/button-row.jsx'
import { Button } from '#views/components/common/button.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useControllers } from '#views/hooks/use-runtime.js'

import { useRequest } from './entitlement-hooks.js'

const PENDING_PROBLEM = { code: 'billing/pending' }

export function PurchaseControls () {
  const { loadProduct, purchasePro, restorePurchase } = useControllers().entitlement
  const canBuy = useSelector(selectTier) !== 'pro'
  const product = useSelector(selectProduct)
  const priceRequest = useRequest('product')
  const purchase = useRequest('purchase')
  const restore = useRequest('restore')
  const needsPrice = canBuy && !product
  const outcome = purchase.outcome ?? restore.outcome ?? (needsPrice && priceRequest.outcome)
  const isPending = useSelector(selectIsPurchasePending)

  useEffect(() => { if (canBuy) loadProduct() }, [canBuy, loadProduct])

  return (
    <>
      {isPending && <ProblemAlert problem={PENDING_PROBLEM} />}
      {outcome && outcome.code !== PENDING_PROBLEM.code && <ProblemAlert problem={outcome} />}
      <ButtonRow>
        {needsPrice && (
          <Button
            label={priceRequest.outcome ? 'Try again' : 'Getting the price'}
            variant='primary'
            isBusy={priceRequest.isBusy}
            onPress={loadProduct}
          />
        )}
        {canBuy && product && (
          <Button
            label={`Buy Pro for ${product.displayPrice}`}
            variant='primary'
            isBusy={purchase.isBusy}
            disabled={restore.isBusy}
            onPress={purchasePro}
          />
        )}
        <Button label='Restore purchase' isBusy={restore.isBusy} disabled={purchase.isBusy} onPress={restorePurchase} />
      </ButtonRow>
      {canBuy && (
        <AppText variant='caption' color='textSecondary'>
          One payment. No subscription or account. Only the phone that runs the shoot needs Pro.
        </AppText>
      )}
    </>
  )
}
