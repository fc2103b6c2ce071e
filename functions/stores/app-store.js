// Verifies an App Store receipt, and then reads its transaction again from the App Store Server API.

import {
  AppStoreServerAPIClient, Environment, SignedDataVerifier, VerificationStatus
} from '@apple/app-store-server-library'

import { APPLICATION_ID, PRO_PRODUCT_ID } from '../../src/core/foundation/services/billing.js'
import { createRefusal } from '../refusal.js'

import { assertField, convertStoreFailure, decodeBase64, requireSetting, STORE_TIMEOUT_MS } from './store-checks.js'

/** The library's client has fixed addresses and no timeout. It lets a subclass replace this method. */
class ConfiguredClient extends AppStoreServerAPIClient {
  constructor (settings, environment) {
    const credentials = ['APP_STORE_PRIVATE_KEY', 'APP_STORE_KEY_ID', 'APP_STORE_ISSUER_ID']
    super(...credentials.map((name) => requireSetting(settings, name)), APPLICATION_ID, environment)
    this.apiUrl = environment === Environment.SANDBOX
      ? settings.APP_STORE_SANDBOX_API_URL || 'https://api.storekit-sandbox.apple.com'
      : settings.APP_STORE_API_URL || 'https://api.storekit.apple.com'
  }

  makeFetchRequest (path, query, method, body, headers) {
    const signal = AbortSignal.timeout(STORE_TIMEOUT_MS)
    return fetch(`${this.apiUrl}${path}?${query}`, { method, body, headers, signal })
  }
}

function decodeTransaction (settings, signedTransaction) {
  const rootCertificates = requireSetting(settings, 'APP_STORE_ROOT_CERTIFICATES').split(',').map(decodeBase64)
  const appAppleId = Number(requireSetting(settings, 'APP_STORE_APP_ID'))
  // The library skips the signature check in its two other environments, so no setting can name them.
  const environments = [Environment.PRODUCTION]
  if (settings.APP_STORE_ACCEPTS_SANDBOX === 'true') environments.push(Environment.SANDBOX)

  const attempts = environments
    .map((environment) => new SignedDataVerifier(rootCertificates, false, environment, APPLICATION_ID, appAppleId))
    .map((verifier) => verifier.verifyAndDecodeTransaction(signedTransaction))
  return Promise.any(attempts).catch(({ errors: [{ status }] }) => {
    throw createRefusal('invalid-purchase', `signedTransaction failed with ${VerificationStatus[status]}`)
  })
}

export async function verifyAppStorePurchase (settings, { signedTransaction }) {
  const receipt = await decodeTransaction(settings, signedTransaction)
  assertField(receipt, 'productId', PRO_PRODUCT_ID)
  // The library accepts a refunded transaction.
  assertField(receipt, 'revocationDate', undefined)

  const { signedTransactionInfo } = await new ConfiguredClient(settings, receipt.environment)
    .getTransactionInfo(receipt.transactionId)
    .catch((error) => { throw convertStoreFailure(error.httpStatusCode, error) })
  const transaction = await decodeTransaction(settings, signedTransactionInfo)
  assertField(transaction, 'revocationDate', undefined, 'purchase-refunded')
  return receipt.originalTransactionId
}
