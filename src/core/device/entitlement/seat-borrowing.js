// Redeems a code and expires the seat. The request id is stored before the call and kept with the seat: a retry
// recovers a seat whose answer was lost, and later asks the server whether the seat has really expired.

import { AppError } from '#core/foundation/common/app-error.js'
import { createUuid } from '#core/foundation/common/uuid.js'

import { CODE_LENGTH, findLoanCode } from './loan-rules.js'
import { advanceSeatTime, createSeatTime, getRemainingMs } from './seat-time.js'

// The maximum interval between expiry checks. A single long timer would miss a change of the wall clock and time
// asleep.
const CHECK_INTERVAL_MS = 60_000

export function createSeatBorrowing ({ clock, crypto, seatLoans, cache, loadInstallId }) {
  let cancelCheck = null

  const listOtherRequests = (code) => cache.getValue().redeemRequests.filter((request) => request.code !== code)

  function saveSeat (seat, otherChanges) {
    cancelCheck?.()
    const remainingMs = getRemainingMs(seat)
    if (remainingMs > 0) cancelCheck = clock.scheduleTimeout(checkExpiry, Math.min(remainingMs, CHECK_INTERVAL_MS))
    return cache.updateState({ seat, ...otherChanges })
  }

  function checkExpiry () {
    const { seat } = cache.getValue()
    if (seat && getRemainingMs(seat) > 0) saveSeat(advanceSeatTime(seat, clock))
  }

  async function sendRequest ({ code, requestId }) {
    const { loan, serverTime } = await seatLoans.redeemSeatLoan({ installId: await loadInstallId(), requestId, code })
    // Of two seats, the one that ends later counts.
    const { seat: heldSeat } = cache.getValue()
    const keepsHeldSeat = heldSeat && heldSeat.code !== code && heldSeat.expiresAt > loan.expiresAt
    const seat = {
      ...(keepsHeldSeat ? heldSeat : { code, requestId, expiresAt: loan.expiresAt }),
      ...createSeatTime(serverTime, clock)
    }
    await saveSeat(seat, { redeemRequests: listOtherRequests(code) })
  }

  return {
    checkExpiry,
    stopChecking: () => cancelCheck?.(),
    verifySeat: () => sendRequest(cache.getValue().seat),

    async redeemSeat (codeText) {
      const code = findLoanCode(codeText)
      if (!code) throw new AppError('seat-loan/malformed-code', `codeText is not ${CODE_LENGTH} base 32 characters`)
      const unansweredRequest = cache.getValue().redeemRequests.find((request) => request.code === code)
      const request = unansweredRequest ?? { code, requestId: createUuid(crypto) }
      await cache.saveState({ redeemRequests: [...listOtherRequests(code), request] })

      await sendRequest(request).catch((error) => {
        // Only a refusal with a reason proves that no attempt succeeded.
        if (error.params?.reason) cache.updateState({ redeemRequests: listOtherRequests(code) })
        throw error
      })
      const { seat } = cache.getValue()
      const params = { expiresAt: seat.expiresAt }
      return { code: getRemainingMs(seat) > 0 ? 'seat-loan/redeemed' : 'seat-loan/expired', params }
    },

    updateLoan ({ expiresAt }) {
      if (expiresAt) saveSeat(advanceSeatTime({ ...cache.getValue().seat, expiresAt }, clock))
    }
  }
}
