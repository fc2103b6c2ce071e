import assert from 'node:assert/strict'
import { createRequire } from 'node:module'
import { test } from 'node:test'
import { compileFunction } from 'node:vm'

import { build } from 'esbuild'
import { createElement } from 'react'
import { renderToStaticMarkup } from 'react-dom/server'

const require = createRequire(import.meta.url)

const IOS_MODULES = {
  '#views/hooks/use-runtime.js': { useServices: () => ({}) },
  'react-native': { Platform: { OS: 'ios' }, StyleSheet: {}, View: ({ children }) => children },
  'react-native-screens': { FullWindowOverlay: 'section' }
}

async function loadModalLayer () {
  const { outputFiles: [{ text }] } = await build({
    entryPoints: ['src/views/components/common/modal-layer.jsx'], write: false, format: 'cjs', jsx: 'automatic'
  })
  const module = {}
  compileFunction(text, ['module', 'require'])(module, (name) => IOS_MODULES[name] ?? require(name))
  return module.exports.ModalLayer
}

test('on iOS a nested layer is not part of the commit that mounts its parent', async () => {
  const ModalLayer = await loadModalLayer()
  const sheet = createElement(ModalLayer, null, 'sheet', createElement(ModalLayer, null, 'dialog'))
  assert.equal(renderToStaticMarkup(sheet), '<section>sheet</section>')
})
