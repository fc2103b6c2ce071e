// The rules of a seat loan, shared by the app and the Cloud Functions.

export const DAY_MS = 86_400_000
export const MIN_LOAN_DAYS = 1
export const MAX_LOAN_DAYS = 14
export const CODE_LIFETIME_DAYS = 7
export const MAX_ACTIVE_LOAN_COUNT = 5
export const LOAN_COLLECTION = 'seatLoans'

// Crockford's base 32, which has no I, L, O or U. Twelve characters hold 60 bits.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ'
export const CODE_LENGTH = 12
export const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`)
// White space, the hyphen, and the dashes that keyboards and messengers substitute for it.
const SEPARATOR_PATTERN = /[\s\u2010-\u2015\u2212-]/g
const FORMATTED_CODE_PATTERN = /(?:^|\s)(\w{4}-\w{4}-\w{4})(?![\w-])/

export const generateLoanCode = (getRandomBytes) =>
  Array.from(getRandomBytes(CODE_LENGTH), (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join('')

/** Returns the canonical form of a typed code, or null if `text` is not a code. */
export function parseLoanCode (text) {
  const code = text.toUpperCase().replace(SEPARATOR_PATTERN, '').replace(/O/g, '0').replace(/[IL]/g, '1')
  return CODE_PATTERN.test(code) ? code : null
}

/** As `parseLoanCode`, but also finds a formatted code in a longer `text`, such as a whole copied message. */
export const findLoanCode = (text) => parseLoanCode(FORMATTED_CODE_PATTERN.exec(text)?.[1] ?? text)

export const formatLoanCode = (code) => code.match(/.{4}/g).join('-')

/** Returns when a loan stops being active: its expiry once redeemed, and until then the end of its code's lifetime. */
export const getLoanEndMs = ({ issuedAt, expiresAt }) =>
  expiresAt ? Date.parse(expiresAt) : Date.parse(issuedAt) + CODE_LIFETIME_DAYS * DAY_MS

export const isLoanActive = (loan, nowMs) => nowMs < getLoanEndMs(loan)

/** Converts a Firestore snapshot, from the client or the Admin SDK, to a SeatLoan. */
export function convertLoanSnapshot (snapshot) {
  const { days, issuedAt, redeemedBy, expiresAt } = snapshot.data()
  const formatTimestamp = (timestamp) => timestamp && timestamp.toDate().toISOString()
  return {
    code: snapshot.id, days, issuedAt: formatTimestamp(issuedAt), redeemedBy, expiresAt: formatTimestamp(expiresAt)
  }
}
