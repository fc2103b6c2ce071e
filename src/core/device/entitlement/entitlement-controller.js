// The tier's only writer: purchases from the store, and seats from the server. Start-up reads the cache and waits for
// neither. The server is contacted only by the loan actions, and to verify an expiry that the wall clock disputes.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'

import { createEntitlementCache } from './entitlement-cache.js'
import { selectIsExpiryUnverified, selectTier } from './entitlement-slice.js'
import { createInstallIdLoader } from './install-id.js'
import { isLoanActive } from './loan-rules.js'
import { createProPurchase } from './pro-purchase.js'
import { createRequestRunner } from './request-runner.js'
import { createSeatBorrowing } from './seat-borrowing.js'
import { createSeatLending } from './seat-lending.js'

export function createEntitlementController ({
  store, billing, clock, crypto, encryptedStore, logger, seatLoans, system, recordStore, notices
}) {
  const disposer = createDisposer()
  const cache = createEntitlementCache({ store, recordStore, notices })
  const requests = createRequestRunner({ store, clock, logger })
  const loadInstallId = createInstallIdLoader({ crypto, encryptedStore })
  const { subscribePurchase, getSignedPurchase, expirePendingPurchase, ...purchaseActions } =
    createProPurchase({ store, billing, clock, cache, requests })
  const lending = createSeatLending({ crypto, seatLoans, cache, loadInstallId, getSignedPurchase })
  const borrowing = createSeatBorrowing({ clock, crypto, seatLoans, cache, loadInstallId })

  const runLoanRequest = (name, task) => requests.runRequest({ name, timeoutCode: 'seat-loan/timeout' }, task)
  const verifySeat = () => runLoanRequest('verify', borrowing.verifySeat)

  function checkExpiries () {
    expirePendingPurchase()
    borrowing.checkExpiry()
    // The wall clock has gone back, and only the server knows whether it was wrong before or is wrong now.
    const isDisputed = selectIsExpiryUnverified(store.getState()) &&
      isLoanActive(cache.getValue().seat, clock.getWallTimeMs())
    if (isDisputed) verifySeat()
  }

  function handleTierChange (tier, previousTier) {
    if (previousTier !== 'lent' || tier !== 'free') return
    requests.clearOutcome('redeem')
    notices.showLongNotice('seat-loan/expired', { expiresAt: cache.getValue().seat.expiresAt })
  }

  function handleLoan (loan) {
    if (loan.code === cache.getValue().seat?.code) borrowing.updateLoan(loan)
    else lending.updateLoan(loan)
  }

  return {
    ...purchaseActions,
    verifySeat,
    clearOutcome: requests.clearOutcome,
    lendSeat: (days) => runLoanRequest('lend', () => lending.lendSeat(days)),
    cancelLoan: (code) => runLoanRequest(`cancel ${code}`, () => lending.cancelLoan(code)),
    redeemSeat: (codeText) => runLoanRequest('redeem', () => borrowing.redeemSeat(codeText)),

    /** Updates lent or borrowed loans until the returned function is called. Offline, the cached state stands. */
    subscribeLoans: (codes) => seatLoans.subscribeLoans({
      codes,
      onLoan: handleLoan,
      onError: (error) => logger.warn('subscribeLoans failed', error)
    }),

    async initialize () {
      await cache.loadState()
      disposer.add(subscribeToSelector(store, selectTier, handleTierChange))
      checkExpiries()
      disposer.add(
        borrowing.stopChecking,
        subscribePurchase(),
        system.onForegroundChange((isInForeground) => { if (isInForeground) checkExpiries() })
      )
    },
    dispose: disposer.dispose
  }
}
