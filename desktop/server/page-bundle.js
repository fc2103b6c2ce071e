// Bundles the page in memory at start-up, so the companion needs no build step.

import { fileURLToPath } from 'node:url'

import { build } from 'esbuild'

export async function bundlePage () {
  const { outputFiles: [script] } = await build({
    entryPoints: [fileURLToPath(import.meta.resolve('#desktop/page/main.jsx'))],
    absWorkingDir: import.meta.dirname,
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.js'],
    // react-native-progress publishes JSX in .js files.
    loader: { '.js': 'jsx' },
    jsx: 'automatic',
    define: { global: 'globalThis', __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    bundle: true,
    format: 'esm',
    write: false
  })
  return script.contents
}
