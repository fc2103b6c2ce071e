// Signs purchases in each store's own format with the dev keys. It uses Web Crypto, so Node tests run it too.

import { fromBase64, toBase64, toBase64url } from '@exodus/bytes/base64.js'

import { encodeUtf8 } from '#core/foundation/common/bytes.js'
import { APPLICATION_ID, PRO_PRODUCT_ID } from '#core/foundation/services/billing.js'

import { APP_STORE_KEYS, PLAY_KEYS } from './signing-keys.js'

async function signText (text, { privateKey }, algorithm) {
  const key = await crypto.subtle.importKey('pkcs8', fromBase64(privateKey), algorithm, false, ['sign'])
  return new Uint8Array(await crypto.subtle.sign(algorithm, key, encodeUtf8(text)))
}

async function signAppStorePurchase (purchaseId, fields) {
  const header = { alg: 'ES256', x5c: APP_STORE_KEYS.certificates }
  const payload = {
    transactionId: purchaseId,
    originalTransactionId: purchaseId,
    bundleId: APPLICATION_ID,
    productId: PRO_PRODUCT_ID,
    type: 'Non-Consumable',
    environment: 'Production',
    signedDate: Date.now(),
    ...fields
  }
  const signingInput = [header, payload].map((part) => toBase64url(encodeUtf8(JSON.stringify(part)))).join('.')
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' }
  const signature = await signText(signingInput, APP_STORE_KEYS, algorithm)
  return { signedTransaction: `${signingInput}.${toBase64url(signature)}` }
}

async function signPlayPurchase (purchaseId, fields) {
  const purchaseData = JSON.stringify({
    packageName: APPLICATION_ID, productId: PRO_PRODUCT_ID, purchaseState: 0, purchaseToken: purchaseId, ...fields
  })
  const signature = await signText(purchaseData, PLAY_KEYS, { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-1' })
  return { purchaseData, signature: toBase64(signature) }
}

/** Returns a SignedPurchase of Pro. Any other property replaces that field of the store's payload. */
export async function signPurchase ({ store, purchaseId, ...fields }) {
  return { store, ...await (store === 'play' ? signPlayPurchase : signAppStorePurchase)(purchaseId, fields) }
}
