// The settings with which the functions trust the dev store. Its signing keys are also its API keys.

import { createPrivateKey } from 'node:crypto'

import { APP_STORE_KEYS, PLAY_KEYS } from './signing-keys.js'

const convertToPem = ({ privateKey }) =>
  createPrivateKey({ key: privateKey, encoding: 'base64', format: 'der', type: 'pkcs8' })
    .export({ format: 'pem', type: 'pkcs8' })

export const buildStoreSettings = (serverUrl) => ({
  APP_STORE_ROOT_CERTIFICATES: APP_STORE_KEYS.certificates.at(-1),
  APP_STORE_APP_ID: '1',
  APP_STORE_ISSUER_ID: 'dev-issuer',
  APP_STORE_KEY_ID: 'dev-key',
  APP_STORE_PRIVATE_KEY: convertToPem(APP_STORE_KEYS),
  APP_STORE_API_URL: `${serverUrl}/Production`,
  APP_STORE_SANDBOX_API_URL: `${serverUrl}/Sandbox`,
  PLAY_PUBLIC_KEY: PLAY_KEYS.publicKey,
  PLAY_API_URL: serverUrl,
  PLAY_SERVICE_ACCOUNT_KEY: JSON.stringify({
    client_email: 'dev-store@example.com', private_key: convertToPem(PLAY_KEYS), token_uri: `${serverUrl}/token`
  })
})
