import assert from 'node:assert/strict'
import { generateKeyPairSync, X509Certificate } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { after, test } from 'node:test'
import { rootCertificates } from 'node:tls'

import { signPurchase } from '#dev/stand-ins/store/purchase-signer.js'
import { setPurchaseState, startStoreServer } from '#dev/stand-ins/store/store-server.js'
import { createPurchaseVerifier } from '#functions/purchase-verifier.js'

const { url: storeUrl, settings: DEV_STORE_SETTINGS, close: closeStore } = await startStoreServer()
after(closeStore)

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
    await assert.rejects(verifyPurchase({ FUNCTIONS_EMULATOR: 'true' }, { store }), {
      details: { reason: 'store-not-configured' }
    })
  })

  for (const [state, reason] of [
    ['refunded', 'purchase-refunded'], ['unknown', 'invalid-purchase'], ['unavailable', 'store-unavailable']
  ]) {
    test(`a valid receipt is refused as ${reason} when ${store} answers ${state}`, async () => {
      await setPurchaseState(storeUrl, state, state)
      await assert.rejects(verifyPurchase(DEV_STORE_SETTINGS, { store, purchaseId: state }), { details: { reason } })
    })
  }

  test(`missing or rejected API credentials for ${store} refuse the purchase`, async () => {
    const accountKey = DEV_STORE_SETTINGS.PLAY_SERVICE_ACCOUNT_KEY
    for (const changes of [
      { APP_STORE_PRIVATE_KEY: '', PLAY_SERVICE_ACCOUNT_KEY: '' },
      { APP_STORE_KEY_ID: 'other', PLAY_SERVICE_ACCOUNT_KEY: accountKey.replace('dev-store@', 'other@') }
    ]) {
      await assert.rejects(verifyPurchase({ ...DEV_STORE_SETTINGS, ...changes }, { store }), {
        details: { reason: 'store-not-configured' }
      })
    }
  })

  test(`a request that ${store} never answers is refused at the timeout`, async (context) => {
    const timeout = new AbortController()
    context.mock.method(AbortSignal, 'timeout', () => timeout.signal)
    const server = createServer(() => timeout.abort()).listen(0, '127.0.0.1')
    context.after(() => server.close().closeAllConnections())
    await once(server, 'listening')
    const url = `http://127.0.0.1:${server.address().port}`

    const settings = { ...DEV_STORE_SETTINGS, APP_STORE_API_URL: url, PLAY_API_URL: url }
    await assert.rejects(verifyPurchase(settings, { store }), { details: { reason: 'store-unavailable' } })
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
