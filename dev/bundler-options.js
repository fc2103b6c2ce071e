// What a bundler needs to run the React Native sources in a browser. Vite and the test harness share these options.

import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'

export const GLOBAL_DEFINITIONS = { global: 'globalThis', __DEV__: 'true' }
export const BABEL_PLUGINS = [['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }]]

// These packages publish worklets that the consumer's Babel must transform, as it does the app's own.
const WORKLET_PATHS = /[\\/](react-native-gesture-handler|@gorhom[\\/]bottom-sheet|src[\\/]views)[\\/].*\.jsx?$/
const WORKLET_SOURCE = /worklet|useAnimated|useDerivedValue/
const CACHE_DIRECTORY = new URL('../build/worklet-cache/', import.meta.url)
const PLUGIN_VERSION = createRequire(import.meta.url)('react-native-worklets/package.json').version

async function transformWorklets (code, filename) {
  const cacheKey = createHash('sha256').update(JSON.stringify([PLUGIN_VERSION, BABEL_PLUGINS, code])).digest('hex')
  const cacheUrl = new URL(cacheKey, CACHE_DIRECTORY)
  if (existsSync(cacheUrl)) return readFile(cacheUrl, 'utf8')

  const { transformAsync } = await import('@babel/core')
  const options = { filename, babelrc: false, configFile: false, parserOpts: { plugins: ['jsx'] } }
  const result = await transformAsync(code, { ...options, plugins: BABEL_PLUGINS })
  const temporaryUrl = new URL(`${cacheKey}.${process.pid}`, CACHE_DIRECTORY)
  await mkdir(CACHE_DIRECTORY, { recursive: true })
  await writeFile(temporaryUrl, result.code)
  await rename(temporaryUrl, cacheUrl)
  return result.code
}

const WORKLET_PLUGIN = {
  name: 'worklets',
  setup (build) {
    build.onLoad({ filter: WORKLET_PATHS }, async ({ path }) => {
      const code = await readFile(path, 'utf8')
      return WORKLET_SOURCE.test(code) ? { contents: await transformWorklets(code, path), loader: 'jsx' } : undefined
    })
  }
}

// Skia's web build requires this module of React Native only for numeric asset ids, which the app never passes.
const ASSET_REGISTRY_PLUGIN = {
  name: 'external-asset-registry',
  setup: (build) => build.onResolve({ filter: /\/Libraries\/Image\/AssetRegistry$/ }, () => ({ external: true }))
}

export const ESBUILD_OPTIONS = {
  resolveExtensions: ['.web.js', '.mjs', '.js', '.jsx', '.json'],
  // react-native-progress publishes JSX in .js files.
  loader: { '.js': 'jsx' },
  jsx: 'automatic',
  plugins: [WORKLET_PLUGIN, ASSET_REGISTRY_PLUGIN]
}
