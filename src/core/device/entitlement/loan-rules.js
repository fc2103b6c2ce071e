// The rules of a seat loan, shared by the app and the Cloud Functions.

import { createCodePattern, formatCode, generateCode, parseCode } from '#core/foundation/common/base32-code.js'

export const DAY_MS = 86_400_000
export const MIN_LOAN_DAYS = 1
export const MAX_LOAN_DAYS = 14
export const CODE_LIFETIME_DAYS = 7
export const MAX_ACTIVE_LOAN_COUNT = 5
export const LOAN_COLLECTION = 'seatLoans'

// The number of characters in a seat code, which encode 60 bits.
export const CODE_LENGTH = 12
export const CODE_PATTERN = createCodePattern(CODE_LENGTH)
const FORMATTED_CODE_PATTERN = /(?:^|\s)(\w{4}-\w{4}-\w{4})(?![\w-])/

export const generateLoanCode = (getRandomBytes) => generateCode(getRandomBytes, CODE_LENGTH)

/** Returns the canonical form of a typed code, or null if `text` is not a code. */
export const parseLoanCode = (text) => parseCode(text, CODE_LENGTH)

/** As `parseLoanCode`, but also finds a formatted code in a longer `text`, such as a whole copied message. */
export const findLoanCode = (text) => parseLoanCode(FORMATTED_CODE_PATTERN.exec(text)?.[1] ?? text)

export const formatLoanCode = (code) => formatCode(code)

/** Returns when a loan stops being active: its expiry once redeemed, and until then the end of its code's lifetime. */
export const getLoanEndMs = ({ issuedAt, expiresAt }) =>
  expiresAt ? Date.parse(expiresAt) : Date.parse(issuedAt) + CODE_LIFETIME_DAYS * DAY_MS

/** A cancelled loan has ended without a borrower. */
export const isLoanCancelled = ({ redeemedBy, expiresAt }) => redeemedBy === null && expiresAt !== null

export const isLoanActive = (loan, nowMs) => !isLoanCancelled(loan) && nowMs < getLoanEndMs(loan)

/** Converts a Firestore snapshot, from the client or the Admin SDK, to a SeatLoan. */
export function convertLoanSnapshot (snapshot) {
  const { days, issuedAt, redeemedBy, expiresAt } = snapshot.data()
  const formatTimestamp = (timestamp) => timestamp && timestamp.toDate().toISOString()
  return {
    code: snapshot.id, days, issuedAt: formatTimestamp(issuedAt), redeemedBy, expiresAt: formatTimestamp(expiresAt)
  }
}
