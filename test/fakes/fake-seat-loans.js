// The `seatLoans` service in memory, for tests on virtual time. Devices that are given the same one share a server.
// The real functions' rules are tested against the emulators.

import { CODE_LENGTH, DAY_MS } from '#core/device/entitlement/loan-rules.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { createEmitter } from '#core/foundation/common/emitter.js'
import { waitForDelay } from '#core/foundation/common/timers.js'

export function createFakeSeatLoans ({ clock }) {
  const loanChange = createEmitter()
  const loans = new Map()
  const codesByRequest = new Map()
  const requests = []
  const network = { isRequestLost: false, isResponseLost: false, responseDelayMs: 0 }
  const formatTime = (offsetMs = 0) => new Date(clock.getWallTimeMs() + offsetMs).toISOString()

  function updateLoan (code, changes) {
    loans.set(code, { code, ...loans.get(code), ...changes })
    loanChange.emit(loans.get(code))
    return code
  }

  const defineFunction = (applyRequest) => async (request) => {
    const { isRequestLost, isResponseLost, responseDelayMs } = network
    requests.push(request)
    if (isRequestLost) throw new AppError('seat-loan/unreachable', 'network.isRequestLost is true')
    const requestKey = `${request.installId}/${request.requestId}`
    if (!codesByRequest.has(requestKey)) codesByRequest.set(requestKey, applyRequest(request))
    const response = { loan: loans.get(codesByRequest.get(requestKey)), serverTime: formatTime() }
    if (isResponseLost) throw new AppError('seat-loan/unreachable', 'network.isResponseLost is true')
    if (responseDelayMs > 0) await waitForDelay(clock, responseDelayMs)
    return response
  }

  return {
    createSeatLoan: defineFunction(({ days }) => {
      const code = String(loans.size).padStart(CODE_LENGTH, 'A')
      return updateLoan(code, { days, issuedAt: formatTime(), redeemedBy: null, expiresAt: null })
    }),

    redeemSeatLoan: defineFunction(({ code }) => {
      const { days, redeemedBy } = loans.get(code)
      const params = { errorCode: 'already-exists', reason: 'code-used' }
      if (redeemedBy) throw new AppError('seat-loan/refused', `code ${code} is redeemed`, { params })
      return updateLoan(code, { redeemedBy: 'install-hash', expiresAt: formatTime(days * DAY_MS) })
    }),

    cancelSeatLoan: defineFunction(({ code }) => updateLoan(code, { expiresAt: formatTime() })),

    subscribeLoans ({ codes, onLoan }) {
      requests.push({ codes })
      for (const code of codes) onLoan(loans.get(code))
      return loanChange.subscribe((loan) => { if (codes.includes(loan.code)) onLoan(loan) })
    },

    // Test controls.
    loans,
    network,
    requests,
    updateLoan
  }
}
