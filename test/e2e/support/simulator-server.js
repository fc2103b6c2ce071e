// Serves the simulator for tests on a free loopback port. Each script is bundled in memory by esbuild on its first
// request, which takes about a second and is never stale; Vite would serve every module to every frame separately.

import { once } from 'node:events'
import { createServer } from 'node:http'
import { basename, extname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

import { build } from 'esbuild'
import sirv from 'sirv'

import { ESBUILD_OPTIONS, GLOBAL_DEFINITIONS } from '#dev/bundler-options.js'
import { serveFirebaseSettings } from '#dev/firebase/settings-middleware.js'
import { attachLinkRelay } from '#dev/relay/link-relay.js'

const PROJECT_DIRECTORY = fileURLToPath(new URL('../../../', import.meta.url))
const CONTENT_TYPES = { '.wasm': 'application/wasm' }
// Tests run React as a release does. With NODE_ENV=development they are slower, and React's warnings fail them.
const BUILD_MODE = process.env.NODE_ENV === 'development' ? 'development' : 'production'
const bundlePromises = new Map()

/** Tests and benchmarks can import their own modules in the browser, as /test/… and /bench/…. Others are in dev/. */
async function bundleScript (pathname) {
  const { outputFiles } = await build({
    ...ESBUILD_OPTIONS,
    entryPoints: [join(PROJECT_DIRECTORY, /^\/(test|bench)\//.test(pathname) ? '' : 'dev', pathname)],
    absWorkingDir: PROJECT_DIRECTORY,
    alias: { 'react-native': 'react-native-web' },
    loader: { ...ESBUILD_OPTIONS.loader, '.png': 'dataurl', '.wasm': 'file' },
    // CanvasKit requires these only in Node.
    external: ['fs', 'path'],
    define: {
      ...GLOBAL_DEFINITIONS,
      __DEV__: String(BUILD_MODE === 'development'),
      'process.env.NODE_ENV': JSON.stringify(BUILD_MODE)
    },
    bundle: true,
    format: 'esm',
    // Skia is a dynamic import, which a frame fetches only if it uses a monitoring tool.
    splitting: true,
    entryNames: 'entry',
    outdir: 'build',
    publicPath: '/',
    write: false,
    logLevel: 'silent'
  })
  const { '/entry.js': entry, ...chunks } =
    Object.fromEntries(outputFiles.map(({ path, contents }) => [`/${basename(path)}`, contents]))
  for (const [chunkPath, contents] of Object.entries(chunks)) bundlePromises.set(chunkPath, contents)
  return entry
}

async function serveScript (pathname, response) {
  // A build failure becomes a script that throws it, so it reaches the test as a page error.
  const formatFailure = (error) => `throw new Error(${JSON.stringify(error.message)})`
  if (!bundlePromises.has(pathname)) bundlePromises.set(pathname, bundleScript(pathname).catch(formatFailure))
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
