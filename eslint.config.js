// Standard style plus the layer rules: views → core, platform → core, desktop → core, dev → src.

import { builtinModules } from 'node:module'

import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import neostandard, { resolveIgnoresFromGitignore } from 'neostandard'

import { createHermesRules } from './cli/hermes-rules.js'

const NODE_MODULES = `^(node:.*|${builtinModules.join('|')})$`
const UI_LIBRARIES = '^(react|react-dom|react-redux|react-native.*|@react-na.*|@gorhom/.*|lucide-.*|@shopify/.*)(/|$)'
const DEVICE_LIBRARIES = `^(${[
  'react-native-(vision-camera.*|nitro-.*|video|audio-api|quick-.*|keychain|encrypted-storage)',
  'react-native-(share|haptic-feedback|ble-plx|watch-connectivity)',
  '@react-native-(async-storage|camera-roll|documents)/.*',
  '@dr\\.pogodin/.*',
  '@notifee/.*',
  'firebase'
].join('|')})(/|$)`

function restrictImports ({ files, layers, libraries = [] }) {
  const patterns = [
    { regex: `^#(${layers.join('|')})/`, message: 'Imports run one way; see docs/architecture.md.' },
    { regex: '^\\.\\./', message: 'Use a # import to leave the directory, so that the layer rules apply.' },
    ...libraries.map((regex) => ({ regex, message: 'This layer receives its I/O as a parameter.' }))
  ]
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

export default [
  ...neostandard({ ignores: resolveIgnoresFromGitignore() }),
  { files: ['**/*.jsx', 'src/views/**/*.js'], ...reactHooks.configs.flat.recommended },
  {
    files: ['dev/**', 'test/e2e/**', 'desktop/page/**'],
    ignores: ['dev/device/**'],
    languageOptions: { globals: globals.browser }
  },
  restrictImports({ files: ['index.js', 'src/*.{js,jsx}'], layers: ['desktop', 'functions', 'dev', 'test', 'bench'] }),
  restrictImports({
    files: ['src/core/**'],
    layers: ['src', 'platform', 'views', 'desktop', 'functions', 'dev', 'test', 'bench'],
    libraries: [NODE_MODULES, UI_LIBRARIES, DEVICE_LIBRARIES]
  }),
  restrictImports({
    files: ['src/views/**'],
    layers: ['src', 'platform', 'desktop', 'functions', 'dev', 'test', 'bench'],
    libraries: [NODE_MODULES, DEVICE_LIBRARIES]
  }),
  restrictImports({
    files: ['src/platform/**'],
    layers: ['src', 'views', 'desktop', 'functions', 'dev', 'test', 'bench'],
    libraries: [NODE_MODULES]
  }),
  restrictImports({ files: ['desktop/**'], layers: ['src', 'platform', 'dev', 'test', 'bench'] }),
  restrictImports({ files: ['dev/**'], layers: ['test', 'bench'] }),
  { files: ['index.js', 'dev/device/*.js', 'src/**/*.{js,jsx}'], rules: createHermesRules() },
  {
    // Core runs under a virtual clock, so it reads no ambient time, randomness or I/O.
    files: ['src/core/**'],
    rules: createHermesRules({
      restrictedGlobals: ['setTimeout', 'setInterval', 'setImmediate', 'performance', 'console', 'fetch'],
      restrictedProperties: [{ object: 'Date', property: 'now' }, { object: 'Math', property: 'random' }]
    })
  }
]
