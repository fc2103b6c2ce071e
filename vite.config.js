// Serves the simulator in dev/. Rendering react-native through react-native-web is the only alias.

import { fileURLToPath } from 'node:url'

import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

import { BABEL_PLUGINS, ESBUILD_OPTIONS, GLOBAL_DEFINITIONS } from './dev/bundler-options.js'

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url))

export default defineConfig({
  root: resolvePath('dev'),
  publicDir: resolvePath('assets'),
  appType: 'mpa',
  clearScreen: false,
  server: { host: '127.0.0.1', cors: false, warmup: { clientFiles: ['*.html'] } },
  // Only views need Babel, which is most of the start-up time.
  plugins: [react({ include: [/\.jsx$/, /\/src\/views\//], babel: { plugins: BABEL_PLUGINS } })],
  define: GLOBAL_DEFINITIONS,
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: ESBUILD_OPTIONS.resolveExtensions
  },
  // Workers are scanned too, because a dependency that is found late reloads the page.
  optimizeDeps: { entries: ['*.html', '**/*-worker.js'], esbuildOptions: ESBUILD_OPTIONS }
})
