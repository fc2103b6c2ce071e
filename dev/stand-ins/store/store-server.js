// The dev store's servers, on loopback. Apple's paths, token and error codes follow index.js of
// @apple/app-store-server-library, Google's token follows gtoken/ of google-auth-library, and its purchase follows
// `purchases.products.get` of @googleapis/androidpublisher. A purchase is valid until `setPurchaseState` changes it.

import { verify } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { text as readText } from 'node:stream/consumers'

import { APPLICATION_ID, PRO_PRODUCT_ID } from '#core/foundation/services/billing.js'

import { signPurchase } from './purchase-signer.js'
import { buildStoreSettings } from './store-settings.js'

const ACCESS_TOKEN = 'dev-access-token'
const PLAY_TOKENS_PATH =
  `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/products/${PRO_PRODUCT_ID}/tokens`

/** Whether `token` is an unexpired JWT that `key` signed, with `expectedFields` in its header or claims. */
function isValidJwt (token, key, expectedFields) {
  const [header, claims, signature] = token.split('.').map((part) => Buffer.from(part, 'base64url'))
  const fields = { ...JSON.parse(header), ...JSON.parse(claims) }
  const signingInput = Buffer.from(token.slice(0, token.lastIndexOf('.')))
  return verify('sha256', signingInput, { key, dsaEncoding: 'ieee-p1363' }, signature) &&
    fields.exp > Date.now() / 1000 &&
    Object.entries(expectedFields).every(([name, expected]) => fields[name] === expected)
}

/** Returns `[pattern, handler]` pairs. A handler maps the request and the pattern's groups to `[status, body]`. */
function createRoutes (settings) {
  const statesByPurchaseId = new Map()

  async function getTransaction ({ headers }, environment, purchaseId) {
    const expectedFields = {
      aud: 'appstoreconnect-v1', bid: APPLICATION_ID, iss: settings.APP_STORE_ISSUER_ID, kid: settings.APP_STORE_KEY_ID
    }
    if (!isValidJwt(headers.authorization.split(' ')[1], settings.APP_STORE_PRIVATE_KEY, expectedFields)) return [401]
    const state = statesByPurchaseId.get(purchaseId)
    if (state === 'unknown') return [404, { errorCode: 4040010 }]
    if (state === 'unavailable') return [500, { errorCode: 5000000 }]
    const revocation = state === 'refunded' && { revocationDate: Date.now(), revocationReason: 0 }
    const { signedTransaction } = await signPurchase({ store: 'app-store', purchaseId, environment, ...revocation })
    return [200, { signedTransactionInfo: signedTransaction }]
  }

  async function issueAccessToken (request) {
    const { private_key: key, client_email: iss } = JSON.parse(settings.PLAY_SERVICE_ACCOUNT_KEY)
    const assertion = new URLSearchParams(await readText(request)).get('assertion')
    return isValidJwt(assertion, key, { iss, scope: 'https://www.googleapis.com/auth/androidpublisher' })
      ? [200, { access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 }]
      : [400, { error: 'invalid_grant' }]
  }

  function getProductPurchase ({ headers }, purchaseId) {
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return [401]
    const state = statesByPurchaseId.get(purchaseId)
    const code = { unknown: 400, unavailable: 503 }[state]
    return code ? [code, { error: { code } }] : [200, { purchaseState: state === 'refunded' ? 1 : 0 }]
  }

  function putPurchaseState (request, purchaseId, state) {
    statesByPurchaseId.set(purchaseId, state)
    return [200]
  }

  return [
    [/^GET \/(Production|Sandbox)\/inApps\/v1\/transactions\/([\w-]+)\??$/, getTransaction],
    [/^POST \/token$/, issueAccessToken],
    [new RegExp(`^GET ${PLAY_TOKENS_PATH}/([\\w-]+)$`), getProductPurchase],
    [/^PUT \/purchases\/([\w-]+)\/(\w+)$/, putPurchaseState],
    [/^/, () => [404]]
  ]
}

export async function startStoreServer (port = 0) {
  const server = createServer().listen(port, '127.0.0.1')
  await once(server, 'listening')
  const url = `http://127.0.0.1:${server.address().port}`
  const settings = buildStoreSettings(url)
  const routes = createRoutes(settings)

  async function handleRequest (request) {
    const requestLine = `${request.method} ${request.url}`
    const [pattern, handler] = routes.find(([candidate]) => candidate.test(requestLine))
    return handler(request, ...pattern.exec(requestLine).slice(1))
  }

  server.on('request', async (request, response) => {
    const [status, body = {}] = await handleRequest(request).catch(({ message }) => [400, { message }])
    response.writeHead(status, { 'content-type': 'application/json', connection: 'close' }).end(JSON.stringify(body))
  })
  return { url, settings, close: () => { server.close().closeAllConnections() } }
}

/** @param {'purchased' | 'refunded' | 'unknown' | 'unavailable'} state */
export async function setPurchaseState (serverUrl, purchaseId, state) {
  const { status } = await fetch(`${serverUrl}/purchases/${purchaseId}/${state}`, { method: 'PUT' })
  if (status !== 200) throw new Error(`state ${state} of purchaseId ${purchaseId} got status ${status}`)
}
