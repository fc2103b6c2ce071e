// Issues and cancels loans, and keeps the list of them. The request id is stored before the call and kept until a loan
// comes back, so a call whose answer was lost never leads to a second loan.

import { AppError } from '#core/foundation/common/app-error.js'
import { createUuid } from '#core/foundation/common/uuid.js'

import { DAY_MS, isLoanActive } from './loan-rules.js'

const ENDED_LOAN_RETENTION_MS = 30 * DAY_MS

export function createSeatLending ({ crypto, seatLoans, cache, loadInstallId, getSignedPurchase }) {
  function addLoan ({ loan, serverTime }, requestId) {
    const { lentCodes, createRequestId } = cache.getValue()
    // Both a late answer and its retry can arrive.
    if (createRequestId !== requestId) return
    const cutoffMs = Date.parse(serverTime) - ENDED_LOAN_RETENTION_MS
    const retainedLoans = lentCodes.filter((other) => isLoanActive(other, cutoffMs))
    return cache.updateState({ lentCodes: [loan, ...retainedLoans], createRequestId: null })
  }

  function updateLoan (loan) {
    const { lentCodes } = cache.getValue()
    return cache.updateState({ lentCodes: lentCodes.map((other) => other.code === loan.code ? loan : other) })
  }

  return {
    updateLoan,

    async lendSeat (days) {
      const signedPurchase = getSignedPurchase()
      if (!signedPurchase) throw new AppError('seat-loan/purchase-required', 'the store has reported no purchase')
      const installId = await loadInstallId()
      const requestId = cache.getValue().createRequestId ?? createUuid(crypto)
      await cache.saveState({ createRequestId: requestId })

      const response = await seatLoans.createSeatLoan({ installId, requestId, days, signedPurchase })
      await addLoan(response, requestId)
      const code = response.loan.days === days ? 'seat-loan/created' : 'seat-loan/recovered'
      return { code, params: response.loan }
    },

    async cancelLoan (code) {
      const request = { installId: await loadInstallId(), requestId: createUuid(crypto), code }
      await updateLoan((await seatLoans.cancelSeatLoan(request)).loan)
    }
  }
}
