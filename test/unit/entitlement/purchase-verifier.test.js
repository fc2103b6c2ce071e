import assert from 'node:assert/strict'
import { generateKeyPairSync, X509Certificate } from 'node:crypto'
import { test } from 'node:test'
import { rootCertificates } from 'node:tls'

import { DEV_STORE_SETTINGS, signPurchase } from '#dev/stand-ins/store/purchase-signer.js'
import { createPurchaseVerifier } from '#functions/purchase-verifier.js'

const OTHER_STORE_SETTINGS = {
  APP_STORE_APP_ID: '1',
  APP_STORE_ROOT_CERTIFICATES: new X509Certificate(rootCertificates[0]).raw.toString('base64'),
  PLAY_PUBLIC_KEY: generateKeyPairSync('rsa', { modulusLength: 2048 }).publicKey
    .export({ type: 'spki', format: 'der' }).toString('base64')
}

const verifyPurchase = async (settings, fields) =>
  createPurchaseVerifier(settings)(await signPurchase({ purchaseId: '42', ...fields }))

for (const store of ['app-store', 'play']) {
  test(`a dev purchase from ${store} passes only where its key is configured`, async () => {
    assert.equal(await verifyPurchase(DEV_STORE_SETTINGS, { store }), '42')
    await assert.rejects(verifyPurchase(OTHER_STORE_SETTINGS, { store }), { details: { reason: 'invalid-purchase' } })
    await assert.rejects(verifyPurchase({ FUNCTIONS_EMULATOR: 'true' }, { store }), { details: { reason: 'store-not-configured' } })
  })
}

test('the sandbox setting adds sandbox purchases, and no unsigned environment', async () => {
  const verifyEnvironment = (environment) =>
    verifyPurchase({ ...DEV_STORE_SETTINGS, APP_STORE_ACCEPTS_SANDBOX: 'true' }, { store: 'app-store', environment })

  for (const environment of ['Production', 'Sandbox']) assert.equal(await verifyEnvironment(environment), '42')
  for (const environment of ['Xcode', 'LocalTesting']) {
    await assert.rejects(verifyEnvironment(environment), { code: 'permission-denied' })
  }
})
