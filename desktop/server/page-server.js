// Serves the page on loopback. Another site can link to it, but can neither frame it nor read or call its API.
// Every account on the computer can reach loopback, so the API also needs the token that the page's address carries.

import { randomBytes, timingSafeEqual } from 'node:crypto'
import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import { createServer } from 'node:http'

import { FONT_FAMILIES } from '#views/styles/tokens.js'

import { handleApiRequest } from './api.js'
import { bundlePage } from './page-bundle.js'

const LOOPBACK_HOST = '127.0.0.1'
const SECURITY_HEADERS = new Map(Object.entries({
  // react-native-web writes its styles into a style element.
  'Content-Security-Policy': "default-src 'self'; style-src 'self' 'unsafe-inline'; frame-ancestors 'none'",
  'Cross-Origin-Resource-Policy': 'same-origin',
  'Referrer-Policy': 'same-origin',
  'X-Content-Type-Options': 'nosniff',
  'Cache-Control': 'no-store'
}))

const readProjectFile = (path) => readFile(new URL(`../../${path}`, import.meta.url))

/** A request can name only these, so no URL ever becomes a path. */
async function loadAssets () {
  const assets = new Map([
    ['/', { type: 'text/html; charset=utf-8', body: await readProjectFile('desktop/page/index.html') }],
    ['/main.js', { type: 'text/javascript; charset=utf-8', body: await bundlePage() }],
    ['/icon.svg', { type: 'image/svg+xml', body: await readProjectFile('assets/icon.svg') }]
  ])
  for (const family of Object.values(FONT_FAMILIES)) {
    assets.set(`/${family}.ttf`, { type: 'font/ttf', body: await readProjectFile(`assets/fonts/${family}.ttf`) })
  }
  return assets
}

// Refuses DNS rebinding, where another site's name resolves to loopback and its requests count as same-origin.
const hasOwnHost = ({ headers, socket }) =>
  [LOOPBACK_HOST, 'localhost'].some((name) => headers.host === `${name}:${socket.localPort}`)

// A browser sends Origin with every POST and every cross-origin read. Sec-Fetch-Site covers images and scripts.
function isSameOrigin ({ method, headers: { host, origin, 'sec-fetch-site': site = 'same-origin' } }) {
  return site === 'same-origin' && (origin === `http://${host}` || (origin === undefined && method === 'GET'))
}

function hasToken (query, token) {
  const [bytes, expectedBytes] = [query.get('token') ?? '', token].map((text) => Buffer.from(text))
  return bytes.length === expectedBytes.length && timingSafeEqual(bytes, expectedBytes)
}

/** `createCompanion` runs once the port is bound, so a second copy of the program ends before it touches a file. */
export async function startPageServer ({ createCompanion, logger, port }) {
  const assets = await loadAssets()
  const token = randomBytes(16).toString('hex')

  async function handleRequest (request, response) {
    const [path, queryText] = request.url.split('?')
    const query = new URLSearchParams(queryText)
    const isApiRequest = path.startsWith('/api/')
    const asset = assets.get(path)
    response.setHeaders(SECURITY_HEADERS)
    if (!hasOwnHost(request) || (isApiRequest && !isSameOrigin(request))) response.writeHead(403).end()
    else if (isApiRequest && !hasToken(query, token)) response.writeHead(401).end()
    else if (isApiRequest) await handleApiRequest(await companionPromise, { path, query }, request, response)
    else if (asset) response.writeHead(200, { 'Content-Type': asset.type }).end(asset.body)
    else response.writeHead(404).end()
  }

  const server = createServer((request, response) => handleRequest(request, response).catch((error) => {
    logger.error(`request ${request.url.split('?')[0]} failed`, error)
    response.destroy()
  }))
  await once(server.listen(port, LOOPBACK_HOST), 'listening')
  const companionPromise = createCompanion()

  return {
    companion: await companionPromise,
    url: `http://${LOOPBACK_HOST}:${server.address().port}/?token=${token}`,
    close: () => server.close().closeAllConnections()
  }
}
