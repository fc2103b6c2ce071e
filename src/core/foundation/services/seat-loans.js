/**
 * @typedef {object} SeatLoan Dates are ISO 8601 strings on the server's clock.
 * @property {string} code In canonical form.
 * @property {number} days
 * @property {string} issuedAt
 * @property {string | null} redeemedBy The hash of the borrower's install id.
 * @property {string | null} expiresAt Set at redemption or cancellation.
 */

/** @typedef {{ loan: SeatLoan, serverTime: string }} LoanResponse */

/**
 * The `seatLoans` service: the app's only use of a server. A call with the `installId` and `requestId` of one that
 * succeeded returns the same loan.
 * Errors: `seat-loan/not-configured` (the build names no project), `seat-loan/unreachable` (no answer, so the call may
 * have succeeded), `seat-loan/refused` (`params` has the function's `errorCode`, and its `reason` or null).
 *
 * @typedef {object} SeatLoans
 * @property {(request: { installId: string, requestId: string, days: number,
 *   signedPurchase: import('./billing.js').SignedPurchase }) => Promise<LoanResponse>} createSeatLoan
 * @property {(request: { installId: string, requestId: string, code: string }) => Promise<LoanResponse>} redeemSeatLoan
 * @property {(request: { installId: string, requestId: string, code: string }) => Promise<LoanResponse>} cancelSeatLoan
 *   Only for the `installId` that issued the loan, and only until it is redeemed.
 * @property {(options: { codes: string[], onLoan: (loan: SeatLoan) => void, onError: (error: Error) => void }) =>
 *   () => void} subscribeLoans Reports each loan that exists, and every change to it. The returned function closes the
 *   connection.
 */

export {}
