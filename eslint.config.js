// Standard style in 120 columns, plus the layer rules: views → core, platform → core, desktop → core, dev → src, and
// the order of core's groups.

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

// A literal such as a key or a hash, which has no space at which to wrap it.
const UNBREAKABLE_LITERAL = '[\\w+/=-]{100,}'

// A group imports only itself and the groups before it.
const CORE_GROUPS = ['foundation', 'link', 'device', 'peers', 'capture', 'library', 'editing', 'shoot', 'realtime']

const ABORT_LISTENER = { object: 'signal', property: 'addEventListener', message: 'Use foundation/common/abort.js.' }
const DEFAULT_SELECTOR_CREATOR =
  { regex: '^@reduxjs/toolkit$', importNames: ['createSelector'], message: 'Use foundation/common/selectors.js.' }

function restrictImports ({ files, layers, libraries = [], extraPatterns = [] }) {
  const patterns = [
    { regex: `^#(${layers.join('|')})/`, message: 'Imports run one way; see docs/developer/architecture.md.' },
    { regex: '(^|/)\\.\\./', message: 'Use a # import to leave the directory, so that the layer rules apply.' },
    ...libraries.map((regex) => ({ regex, message: 'This layer receives its I/O as a parameter.' })),
    DEFAULT_SELECTOR_CREATOR,
    ...extraPatterns
  ]
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

const restrictCoreImports = (files, extraPatterns) => restrictImports({
  files,
  extraPatterns,
  layers: ['src', 'platform', 'views', 'desktop', 'functions', 'dev', 'test', 'bench'],
  libraries: [NODE_MODULES, UI_LIBRARIES, DEVICE_LIBRARIES]
})

const restrictGroupImports = (group, allowedGroups) => restrictCoreImports([`src/core/${group}/**/*.js`], [{
  regex: `^#core/(?!(${allowedGroups.join('|')})/)`,
  message: 'A group of core imports only the groups before it in CORE_GROUPS. Pass the rest in from runtime.js.'
}])

export default [
  ...neostandard({ ignores: resolveIgnoresFromGitignore() }),
  { rules: { '@stylistic/max-len': ['error', { code: 120, ignoreUrls: true, ignorePattern: UNBREAKABLE_LITERAL }] } },
  { files: ['**/*.jsx', 'src/views/**/*.js'], ...reactHooks.configs.flat.recommended },
  {
    files: ['dev/**', 'test/e2e/**', 'test/long/e2e/**', 'desktop/page/**'],
    ignores: ['dev/device/**'],
    languageOptions: { globals: globals.browser }
  },
  restrictImports({ files: ['index.js', 'src/*.{js,jsx}'], layers: ['desktop', 'functions', 'dev', 'test', 'bench'] }),
  restrictCoreImports(['src/core/**']),
  // A directory that is not listed can import no group, so a new one must be given its position.
  restrictGroupImports('*', []),
  ...CORE_GROUPS.map((group, index) => restrictGroupImports(group, CORE_GROUPS.slice(0, index + 1))),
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
  {
    files: ['index.js', 'dev/device/*.js', 'src/**/*.{js,jsx}'],
    rules: createHermesRules({ restrictedProperties: [ABORT_LISTENER] })
  },
  {
    // Core runs under a virtual clock, so it reads no ambient time, randomness or I/O.
    files: ['src/core/**'],
    rules: createHermesRules({
      restrictedGlobals: ['setTimeout', 'setInterval', 'setImmediate', 'performance', 'console', 'fetch'],
      restrictedProperties:
        [{ object: 'Date', property: 'now' }, { object: 'Math', property: 'random' }, ABORT_LISTENER]
    })
  }
]
