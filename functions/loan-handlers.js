// Issues, redeems and cancels seat loans. Each call is one transaction: a refusal writes nothing, and a retry of the
// same request returns the loan that the first attempt wrote.

import { randomBytes } from 'node:crypto'

import {
  CODE_LIFETIME_DAYS, convertLoanSnapshot, DAY_MS, generateLoanCode, isLoanActive, isLoanCancelled, LOAN_COLLECTION,
  MAX_ACTIVE_LOAN_COUNT, MAX_LOAN_DAYS
} from '../src/core/device/entitlement/loan-rules.js'

import { createRefusal } from './refusal.js'
import { computeHash, parseCodeRequest, parseCreateRequest } from './requests.js'

const MAX_ACTIVE_DURATION_MS = (CODE_LIFETIME_DAYS + MAX_LOAN_DAYS) * DAY_MS

export function createLoanHandlers ({ firestore, verifyPurchase }) {
  const loans = firestore.collection(LOAN_COLLECTION)

  async function runLoanTransaction (updateLoan) {
    const loan = await firestore.runTransaction((transaction) => updateLoan(transaction, Date.now()))
    return { loan, serverTime: new Date().toISOString() }
  }

  async function createSeatLoan (data) {
    const { installHash, requestHash, days, signedPurchase } = parseCreateRequest(data)
    const purchaseId = computeHash(signedPurchase.store, await verifyPurchase(signedPurchase))

    return runLoanTransaction(async (transaction, nowMs) => {
      const { docs: recentLoans } = await transaction.get(loans
        .where('purchaseId', '==', purchaseId)
        .where('issuedAt', '>', new Date(nowMs - MAX_ACTIVE_DURATION_MS)))
      const activeLoans = recentLoans.filter((snapshot) => isLoanActive(convertLoanSnapshot(snapshot), nowMs))
      const firstAttempt = activeLoans.find((snapshot) => snapshot.get('createRequestId') === requestHash)
      if (firstAttempt) return convertLoanSnapshot(firstAttempt)
      if (activeLoans.length >= MAX_ACTIVE_LOAN_COUNT) {
        throw createRefusal('too-many-loans', `the purchase already has ${activeLoans.length} active loans`)
      }

      const code = generateLoanCode(randomBytes)
      const fields = { days, issuedAt: new Date(nowMs), redeemedBy: null, expiresAt: null }
      const hashes = { purchaseId, issuerInstallId: installHash, createRequestId: requestHash }
      transaction.create(loans.doc(code), { ...fields, ...hashes })
      return { code, ...fields, issuedAt: fields.issuedAt.toISOString() }
    })
  }

  /** Runs `updateLoan` in a transaction on the loan whose code is in `data`. */
  async function runCodeTransaction (data, updateLoan) {
    const { code, ...caller } = parseCodeRequest(data)

    return runLoanTransaction(async (transaction, nowMs) => {
      const snapshot = await transaction.get(loans.doc(code))
      if (!snapshot.exists) throw createRefusal('unknown-code', 'no loan has this code')
      const isIssuer = snapshot.get('issuerInstallId') === caller.installHash
      return updateLoan({ ...caller, transaction, snapshot, loan: convertLoanSnapshot(snapshot), isIssuer, nowMs })
    })
  }

  return {
    createSeatLoan,
    redeemSeatLoan: (data) => runCodeTransaction(data, redeemLoan),
    cancelSeatLoan: (data) => runCodeTransaction(data, cancelLoan)
  }
}

function redeemLoan ({ transaction, snapshot, loan, isIssuer, installHash, requestHash, nowMs }) {
  if (snapshot.get('redeemRequestId') === requestHash) return loan
  if (loan.redeemedBy) throw createRefusal('code-used', 'the loan has already been redeemed')
  if (isLoanCancelled(loan)) throw createRefusal('code-cancelled', `the loan was cancelled at ${loan.expiresAt}`)
  if (!isLoanActive(loan, nowMs)) {
    throw createRefusal('code-lapsed', `issuedAt ${loan.issuedAt} is over ${CODE_LIFETIME_DAYS} days ago`)
  }
  if (isIssuer) throw createRefusal('own-code', 'installId issued this loan')

  const expiresAt = new Date(nowMs + loan.days * DAY_MS)
  transaction.update(snapshot.ref, { redeemedBy: installHash, redeemRequestId: requestHash, expiresAt })
  return { ...loan, redeemedBy: installHash, expiresAt: expiresAt.toISOString() }
}

function cancelLoan ({ transaction, snapshot, loan, isIssuer, nowMs }) {
  if (!isIssuer) throw createRefusal('not-issuer', 'installId did not issue this loan')
  if (loan.redeemedBy) throw createRefusal('seat-in-use', 'a redeemed loan cannot be cancelled')
  if (!isLoanActive(loan, nowMs)) return loan

  const expiresAt = new Date(nowMs)
  transaction.update(snapshot.ref, { expiresAt })
  return { ...loan, expiresAt: expiresAt.toISOString() }
}
