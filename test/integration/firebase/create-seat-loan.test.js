import assert from 'node:assert/strict'
import { generateKeyPairSync, randomUUID, sign } from 'node:crypto'
import { test } from 'node:test'

import { DAY_MS, parseLoanCode } from '#core/device/entitlement/loan-rules.js'
import { getStoreUrl } from '#dev/firebase/emulators.js'
import { setPurchaseState } from '#dev/stand-ins/store/store-server.js'

import {
  accessLoans, buildCreateRequest, buildRefusal, createCaller, readIssuedLoans, seatLoans
} from './emulator-rig.js'

const { createSeatLoan } = seatLoans
const TOO_MANY_LOANS = buildRefusal('resource-exhausted', 'too-many-loans')

async function assertRefused (request, expected) {
  await assert.rejects(createSeatLoan(request), expected)
  assert.deepEqual(await readIssuedLoans(request), [])
}

function forgeAppStoreSignature ({ signedTransaction }) {
  const signingInput = signedTransaction.split('.').slice(0, 2).join('.')
  const { privateKey: key } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const signature = sign('sha256', Buffer.from(signingInput), { key, dsaEncoding: 'ieee-p1363' })
  return { signedTransaction: `${signingInput}.${signature.toString('base64url')}` }
}

function removeAppStoreSignature ({ signedTransaction }) {
  const [header, payload] = signedTransaction.split('.')
  const unsignedHeader = JSON.stringify({ ...JSON.parse(Buffer.from(header, 'base64url')), alg: 'none' })
  return { signedTransaction: `${Buffer.from(unsignedHeader).toString('base64url')}.${payload}.` }
}

// Each case is a name, the signed fields, and a change that is made after signing.
const INVALID_PURCHASES = [
  ['a forged App Store purchase', {}, forgeAppStoreSignature],
  ['a forged App Store purchase that claims local testing', { environment: 'LocalTesting' }, forgeAppStoreSignature],
  ['an unsigned App Store purchase', {}, removeAppStoreSignature],
  ['an App Store purchase that is not a JWS', {}, () => ({ signedTransaction: 'pro' })],
  ['a revoked App Store purchase', { revocationDate: Date.now(), revocationReason: 0 }],
  ['a sandbox App Store purchase', { environment: 'Sandbox' }],
  ["another app's App Store purchase", { bundleId: 'com.example.other' }],
  ['an App Store purchase of another product', { productId: 'app.tallycut.other' }],
  ['a forged Play purchase', { store: 'play', purchaseId: 'first' },
    ({ purchaseData }) => ({ purchaseData: purchaseData.replace('first', 'second') })],
  ['an unsigned Play purchase', { store: 'play' }, () => ({ signature: '' })],
  ['a revoked Play purchase', { store: 'play', purchaseState: 1 }],
  ['a pending Play purchase', { store: 'play', purchaseState: 4 }],
  ["another app's Play purchase", { store: 'play', packageName: 'com.example.other' }],
  ['a Play purchase of another product', { store: 'play', productId: 'app.tallycut.other' }]
]

for (const [store, days] of [['app-store', 1], ['play', 14]]) {
  test(`a purchase from ${store} lends a ${days}-day seat`, async () => {
    const request = { ...await buildCreateRequest({ store }), days }

    const { loan } = await createSeatLoan(request)

    const [{ issuedAt }] = await readIssuedLoans(request)
    const expected = { days, issuedAt: issuedAt.toDate().toISOString(), redeemedBy: null, expiresAt: null }
    assert.deepEqual(loan, { code: parseLoanCode(loan.code), ...expected })
  })

  test(`a receipt from ${store} that was saved before a refund lends no more seats`, async () => {
    const purchaseId = randomUUID()
    const request = await buildCreateRequest({ store, purchaseId })
    await createSeatLoan(request)

    await setPurchaseState(getStoreUrl(), purchaseId, 'refunded')
    await assertRefused({ ...request, ...createCaller() }, buildRefusal('permission-denied', 'purchase-refunded'))
  })

  test(`no seat is lent while ${store} is unavailable, and the retry then succeeds`, async () => {
    const purchaseId = randomUUID()
    const request = await buildCreateRequest({ store, purchaseId })
    await setPurchaseState(getStoreUrl(), purchaseId, 'unavailable')
    await assertRefused(request, buildRefusal('aborted', 'store-unavailable'))

    await setPurchaseState(getStoreUrl(), purchaseId, 'purchased')
    assert.equal((await createSeatLoan(request)).loan.days, request.days)
  })
}

for (const [name, fields, changePurchase] of INVALID_PURCHASES) {
  test(`${name} is refused, and nothing is written`, async () => {
    const request = await buildCreateRequest(fields)
    Object.assign(request.signedPurchase, changePurchase?.(request.signedPurchase))

    await assertRefused(request, buildRefusal('permission-denied', 'invalid-purchase'))
  })
}

const INVALID_FIELDS = [
  ...[0, 15, 1.5, '7', null].map((days) => ({ days })),
  { signedPurchase: null }, { signedPurchase: { store: 'dev' } }, { tier: 'pro' }, { installId: '' },
  { requestId: null }
]

for (const fields of INVALID_FIELDS) {
  test(`a request with ${JSON.stringify(fields)} is refused, and nothing is written`, async () => {
    await assertRefused(
      { ...await buildCreateRequest(), ...fields }, buildRefusal('invalid-argument', 'invalid-request')
    )
  })
}

test('only a retry of the same request, concurrent or not, gets the same loan', async () => {
  const request = await buildCreateRequest()
  const getCode = async (fields) => (await createSeatLoan({ ...request, ...fields })).loan.code

  const retryCodes = [...await Promise.all([getCode(), getCode()]), await getCode()]
  assert.deepEqual([new Set(retryCodes).size, (await readIssuedLoans(request)).length], [1, 1])

  const otherCodes = [await getCode({ requestId: randomUUID() }), await getCode({ installId: randomUUID() })]
  assert.equal(new Set([...retryCodes, ...otherCodes]).size, 3)
})

test('a purchase has at most five active loans, on any number of devices; ended ones do not count', async () => {
  const purchaseId = randomUUID()
  const createLoan = async () => createSeatLoan(await buildCreateRequest({ purchaseId }))
  const codes = []
  while (codes.length < 4) codes.push((await createLoan()).loan.code)

  const results = await Promise.allSettled([createLoan(), createLoan(), createLoan()])
  assert.deepEqual(results.flatMap(({ reason }) => reason?.params ?? []), [
    TOO_MANY_LOANS.params, TOO_MANY_LOANS.params
  ])

  const lapsedFields = { issuedAt: new Date(Date.now() - 7 * DAY_MS) }
  const endedFields = { redeemedBy: 'borrower', expiresAt: new Date() }
  const runningFields =
    { ...endedFields, issuedAt: new Date(Date.now() - 20 * DAY_MS), expiresAt: new Date(Date.now() + DAY_MS) }
  for (const fields of [lapsedFields, endedFields, runningFields]) {
    await accessLoans((loans) => loans.doc(codes.pop()).update(fields))
  }
  await createLoan()
  await createLoan()
  await assert.rejects(createLoan(), TOO_MANY_LOANS)
})
