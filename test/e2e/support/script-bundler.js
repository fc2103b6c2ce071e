// Bundles one of the simulator's scripts from the current sources, with esbuild.

import { existsSync } from 'node:fs'
import { readFile, rename, writeFile } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { deserialize, serialize } from 'node:v8'

import { build } from 'esbuild'

import { ESBUILD_OPTIONS, GLOBAL_DEFINITIONS } from '#dev/bundler-options.js'

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../../../', import.meta.url))
// Tests run React as a release does. With NODE_ENV=development they are slower, and React's warnings fail them.
const BUILD_MODE = process.env.NODE_ENV === 'development' ? 'development' : 'production'

/** Tests and benchmarks can import their own modules in the browser, as /test/… and /bench/…. Others are in dev/. */
async function buildFiles (pathname) {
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
  return Object.fromEntries(outputFiles.map(({ path, contents }) => [`/${basename(path)}`, contents]))
}

/** Resolves to the bytes of `/entry.js` and its chunks, by path. The files of one `npm test` run share their builds. */
export async function bundleScript (pathname) {
  const cacheDirectory = process.env.BUNDLE_CACHE_DIRECTORY
  if (!cacheDirectory) return buildFiles(pathname)

  const cachePath = join(cacheDirectory, encodeURIComponent(pathname))
  if (!existsSync(cachePath)) {
    await writeFile(`${cachePath}.${process.pid}`, serialize(await buildFiles(pathname)))
    await rename(`${cachePath}.${process.pid}`, cachePath)
  }
  return deserialize(await readFile(cachePath))
}
