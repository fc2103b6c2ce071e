import {
  CODE_LENGTH, CODE_LIFETIME_DAYS, formatLoanCode, MAX_ACTIVE_LOAN_COUNT
} from '#core/device/entitlement/loan-rules.js'

import { formatCount, formatDateTime, formatMinutes } from './format.js'

const RESTORE_ADVICE = 'Open Settings › Tallycut Pro and tap Restore purchase, then try again.'

const REFUSAL_TEXTS = new Map(Object.entries({
  'invalid-request': ['The server did not understand the request', 'Update Tallycut, then try again.'],
  'invalid-purchase': ['Your purchase was not verified', RESTORE_ADVICE],
  'store-not-configured': ['Lending is not set up for your store', 'Your own Pro is not affected.'],
  'purchase-refunded': ['Your purchase was refunded', 'Buy Pro again to lend seats.'],
  'store-unavailable': ['The store did not confirm your purchase', 'It is not answering. Try again in a few minutes.'],
  'too-many-loans': [`You have lent ${MAX_ACTIVE_LOAN_COUNT} seats`, 'You can lend another when one of them ends.'],
  'unknown-code': ['There is no such code', 'Check each character with the person who lent the seat.'],
  'code-used': ['This code has already been used', 'A code works once. Ask for a new one.'],
  'code-lapsed': ['This code has expired', `It was not used within ${CODE_LIFETIME_DAYS} days. Ask for a new one.`],
  'code-cancelled': ['This code was cancelled', 'The person who lent the seat took it back. Ask for a new one.'],
  'not-issuer': ['This code is not yours to cancel', 'Cancel it on the device that created it.'],
  'seat-in-use': ['This code has already been redeemed', 'It cannot be cancelled now. The seat runs to its end.'],
  'own-code': ['This is your own code', 'Redeem it on the device that borrows the seat.']
}))
const OTHER_REFUSAL_TEXT = ['The server could not handle the loan', 'Try again later. No seat is lost or lent twice.']

export const ENTITLEMENT_TEXTS = {
  'billing/purchased': { tone: 'info', title: 'Thank you for buying Pro', message: 'Lead Camera is unlocked.' },
  'billing/cancelled': { tone: 'info', title: 'Cancelled', message: 'You have not been charged.' },
  'billing/pending': {
    tone: 'warning',
    title: 'Your purchase is waiting for approval',
    message: 'Pro turns on by itself once the store confirms the payment. You can leave this screen.'
  },
  'billing/refused': {
    title: 'The store declined the purchase',
    message: 'Check the payment method and any purchase restrictions on your store account, then try again.'
  },
  'billing/restored': { tone: 'info', title: 'Pro is restored', message: 'The store confirmed your purchase.' },
  'billing/not-purchased': {
    tone: 'warning',
    title: 'No purchase to restore',
    message: 'Sign in to the store with the account that bought Pro, then try again.'
  },
  'billing/revoked': {
    tone: 'warning',
    title: 'The store no longer lists your Pro purchase',
    message: 'It was refunded, or another store account is signed in. Your recordings are kept.'
  },
  'billing/unavailable': { title: 'The store cannot be reached', message: 'Connect to the internet, then try again.' },
  'billing/not-for-sale': { title: 'Pro is not on sale in your store', message: 'Try again later, or borrow a seat.' },

  'seat-loan/created': ({ code }) => ({
    tone: 'info',
    title: `Your code: ${formatLoanCode(code)}`,
    message: 'Read it out, or share it below.'
  }),
  'seat-loan/recovered': ({ days }) => ({
    tone: 'info',
    title: 'Your earlier attempt had worked',
    message: `Its code, for ${formatCount(days, 'day')}, is below. No second code was made.`
  }),
  'seat-loan/redeemed': ({ expiresAt }) => ({
    tone: 'info',
    title: 'The seat is yours',
    message: `Pro until ${formatDateTime(expiresAt)}.\nIt needs no connection from here on.`
  }),
  'seat-loan/expired': ({ expiresAt }) => ({
    tone: 'warning',
    title: 'Your borrowed seat has ended',
    message: `It ended on ${formatDateTime(expiresAt)}. Recordings are kept, and a rolling take runs to its end.`
  }),
  'seat-loan/ending': ({ minutesLeft }) => ({
    tone: 'warning',
    title: `Your borrowed seat ends in ${formatMinutes(minutesLeft)}`,
    message: 'A take that starts before then runs to its end. Later takes are limited to one camera and 3:00.'
  }),
  'seat-loan/refused': ({ errorCode, reason }) => {
    const [title, advice] = REFUSAL_TEXTS.get(reason) ?? OTHER_REFUSAL_TEXT
    return { title, message: `${advice}\nError code: ${errorCode}` }
  },
  'seat-loan/unreachable': {
    title: 'A seat loan needs a connection',
    message: 'No answer came. Connect to the internet, then try again on this device: no seat is lost or lent twice.'
  },
  'seat-loan/timeout': {
    title: 'The server did not answer in time',
    message: 'A seat loan needs a connection. Trying again is safe: no seat is lost or lent twice.'
  },
  'seat-loan/malformed-code': {
    title: 'That is not a seat code',
    message: `A code has ${CODE_LENGTH} letters and digits, and no U.`
  },
  'seat-loan/purchase-required': {
    title: 'The store has not confirmed your purchase',
    message: `Connect to the internet. ${RESTORE_ADVICE}`
  },
  'seat-loan/not-configured': {
    title: 'Seat loans are not set up in this build',
    message: 'This copy of Tallycut has no loan server. Everything else works.'
  },
  'storage/encrypted-unavailable': {
    title: 'Secure storage could not be opened',
    message: 'Unlock or restart this device, then try again. Nothing was changed.'
  }
}
