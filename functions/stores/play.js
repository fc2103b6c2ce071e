// Verifies a Google Play receipt, and then reads its purchase again from the Play Developer API.

import { createPublicKey, verify } from 'node:crypto'

import { JWT } from 'google-auth-library'

import { APPLICATION_ID, PRO_PRODUCT_ID } from '../../src/core/foundation/services/billing.js'
import { createRefusal } from '../refusal.js'

import { assertField, convertStoreFailure, decodeBase64, requireSetting, STORE_TIMEOUT_MS } from './store-checks.js'

const STATE_PURCHASED = 0
const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher'
const TOKENS_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/products/${PRO_PRODUCT_ID}/tokens`

const isTokenRequest = (request) => request?.method === 'POST'

function createApiClient (settings) {
  const accountKey = JSON.parse(requireSetting(settings, 'PLAY_SERVICE_ACCOUNT_KEY'))
  const client = new JWT({ email: accountKey.client_email, key: accountKey.private_key, scopes: API_SCOPE })
  const tokenUrl = new URL(accountKey.token_uri)
  const signal = AbortSignal.timeout(STORE_TIMEOUT_MS)
  client.transporter.interceptors.request.add({
    // The library ignores the key file's token address.
    resolved: (request) => ({ ...request, signal, ...isTokenRequest(request) && { url: tokenUrl } })
  })
  return client
}

async function fetchPurchase (settings, purchaseToken) {
  const apiUrl = settings.PLAY_API_URL || 'https://androidpublisher.googleapis.com'
  const url = `${apiUrl}${TOKENS_PATH}/${encodeURIComponent(purchaseToken)}`
  const { data } = await createApiClient(settings).request({ url }).catch((error) => {
    // OAuth refuses a key with status 400, which from the API means a bad purchase token.
    throw convertStoreFailure(isTokenRequest(error.config) && error.status === 400 ? 401 : error.status, error)
  })
  return data
}

export async function verifyPlayPurchase (settings, { purchaseData, signature }) {
  const key = decodeBase64(requireSetting(settings, 'PLAY_PUBLIC_KEY'))
  const publicKey = createPublicKey({ key, format: 'der', type: 'spki' })
  // Google Play signs with SHA1withRSA.
  if (!verify('sha1', Buffer.from(purchaseData), publicKey, decodeBase64(signature))) {
    throw createRefusal('invalid-purchase', 'signature does not match purchaseData')
  }
  const receipt = JSON.parse(purchaseData)
  assertField(receipt, 'packageName', APPLICATION_ID)
  assertField(receipt, 'productId', PRO_PRODUCT_ID)
  assertField(receipt, 'purchaseState', STATE_PURCHASED)

  const purchase = await fetchPurchase(settings, receipt.purchaseToken)
  assertField(purchase, 'purchaseState', STATE_PURCHASED, 'purchase-refunded')
  return receipt.purchaseToken
}
