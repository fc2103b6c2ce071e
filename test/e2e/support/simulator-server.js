// Serves the simulator for tests on a free loopback port. Each script is bundled in memory by esbuild on its first
// request, which takes about a second and is never stale; Vite would serve every module to every frame separately.

import { once } from 'node:events'
import { createServer } from 'node:http'
import { extname, join } from 'node:path'

import sirv from 'sirv'

import { serveFirebaseSettings } from '#dev/firebase/settings-middleware.js'
import { attachLinkRelay } from '#dev/relay/link-relay.js'

import { bundleScript, PROJECT_DIRECTORY } from './script-bundler.js'

const CONTENT_TYPES = { '.wasm': 'application/wasm' }
const bundlePromises = new Map()

async function loadScript (pathname) {
  const { '/entry.js': entry, ...chunks } = await bundleScript(pathname)
  for (const [chunkPath, contents] of Object.entries(chunks)) bundlePromises.set(chunkPath, contents)
  return entry
}

async function serveScript (pathname, response) {
  // A build failure becomes a script that throws it, so it reaches the test as a page error.
  const formatFailure = (error) => `throw new Error(${JSON.stringify(error.message)})`
  if (!bundlePromises.has(pathname)) bundlePromises.set(pathname, loadScript(pathname).catch(formatFailure))
  const script = await bundlePromises.get(pathname)
  const contentType = CONTENT_TYPES[extname(pathname)] ?? 'text/javascript; charset=utf-8'
  // Frames that share a cached download fail once it outgrows Chromium's in-memory cache.
  response.writeHead(200, { 'Content-Type': contentType, 'Cache-Control': 'no-store' }).end(script)
}

export async function startSimulatorServer (relayOptions) {
  const [serveDev, serveAssets] = ['dev', 'assets'].map((name) => sirv(join(PROJECT_DIRECTORY, name)))
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url, 'http://127.0.0.1')
    const serveFile = () => serveDev(request, response, () => serveAssets(request, response))
    if (/\.(jsx?|wasm)$/.test(pathname)) serveScript(pathname, response)
    else serveFirebaseSettings(request, response, serveFile)
  })
  const disconnectDevices = attachLinkRelay(server, relayOptions)
  await once(server.listen(0, '127.0.0.1'), 'listening')

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close () {
      disconnectDevices()
      server.close().closeAllConnections()
    }
  }
}
