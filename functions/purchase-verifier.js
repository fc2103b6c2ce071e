// The Pro check: a purchase counts only if a configured store key signed it, for this app and product. The settings
// alone choose the keys and the environment, and nothing turns the check off.

import { createPublicKey, verify } from 'node:crypto'

import { Environment, SignedDataVerifier, VerificationStatus } from '@apple/app-store-server-library'

import { APPLICATION_ID, PRO_PRODUCT_ID } from '../src/core/foundation/services/billing.js'

import { createRefusal } from './refusal.js'

const PLAY_STATE_PURCHASED = 0

const decodeBase64 = (text) => Buffer.from(text, 'base64')

function assertField (purchase, name, expected) {
  if (purchase[name] === expected) return
  throw createRefusal('invalid-purchase', `${name} is ${JSON.stringify(purchase[name])}, expected ${expected}`)
}

/**
 * Returns `verifyPurchase(signedPurchase)`, which resolves to the store's id of the purchase or throws a refusal.
 *
 * @param {Record<string, string | undefined>} settings The variables that functions/.env.example describes.
 */
export function createPurchaseVerifier (settings) {
  function getSetting (name) {
    if (!settings[name]) throw createRefusal('store-not-configured', `setting ${name} is empty`)
    return settings[name]
  }

  // The library skips the signature check in its two other environments, so no setting can name them.
  function createAppStoreVerifiers () {
    const rootCertificates = getSetting('APP_STORE_ROOT_CERTIFICATES').split(',').map(decodeBase64)
    const appAppleId = Number(getSetting('APP_STORE_APP_ID'))
    const environments = [Environment.PRODUCTION]
    if (settings.APP_STORE_ACCEPTS_SANDBOX === 'true') environments.push(Environment.SANDBOX)
    return environments.map((environment) =>
      new SignedDataVerifier(rootCertificates, false, environment, APPLICATION_ID, appAppleId))
  }

  async function verifyAppStorePurchase ({ signedTransaction }) {
    const attempts = createAppStoreVerifiers().map((verifier) => verifier.verifyAndDecodeTransaction(signedTransaction))
    const transaction = await Promise.any(attempts).catch(({ errors: [{ status }] }) => {
      throw createRefusal('invalid-purchase', `signedTransaction failed with ${VerificationStatus[status]}`)
    })
    assertField(transaction, 'productId', PRO_PRODUCT_ID)
    // The library accepts a refunded transaction.
    assertField(transaction, 'revocationDate', undefined)
    return transaction.originalTransactionId
  }

  async function verifyPlayPurchase ({ purchaseData, signature }) {
    const publicKey = createPublicKey({ key: decodeBase64(getSetting('PLAY_PUBLIC_KEY')), format: 'der', type: 'spki' })
    // Google Play signs with SHA1withRSA.
    if (!verify('sha1', Buffer.from(purchaseData), publicKey, decodeBase64(signature))) {
      throw createRefusal('invalid-purchase', 'signature does not match purchaseData')
    }
    const purchase = JSON.parse(purchaseData)
    assertField(purchase, 'packageName', APPLICATION_ID)
    assertField(purchase, 'productId', PRO_PRODUCT_ID)
    assertField(purchase, 'purchaseState', PLAY_STATE_PURCHASED)
    return purchase.purchaseToken
  }

  return (signedPurchase) =>
    (signedPurchase.store === 'play' ? verifyPlayPurchase : verifyAppStorePurchase)(signedPurchase)
}
