import assert from 'node:assert/strict'
import { test } from 'node:test'

import { ESLint } from 'eslint'

const MISSING_EXPRESSIONS = [
  'new TextDecoder()', 'structuredClone({})', 'AbortSignal.timeout(1)', 'new AbortController().abort(1)',
  '[].toSorted()',
  'Object.groupBy([], String)', 'new Intl.ListFormat()', 'new Map().values().some(Boolean)',
  'Uint8Array.of(1).with(0, 2)', 'Uint8Array.of(1).toReversed()', 'new ArrayBuffer(1).transfer()',
  'new ArrayBuffer(1).resize(0)'
]
const SUPPORTED_EXPRESSIONS = [
  'Object.values({}).some(Boolean)', 'new Map().keys().next()', 'new AbortController().abort()'
]

test('lint rejects what Hermes lacks in every layer of src', async () => {
  const eslint = new ESLint()
  const expressions = [...MISSING_EXPRESSIONS, ...SUPPORTED_EXPRESSIONS]
  const source = expressions.map((expression, index) => `export const value${index} = ${expression}\n`).join('')

  for (const filePath of ['src/core/example.js', 'src/platform/example.js', 'src/views/example.jsx']) {
    const [{ messages }] = await eslint.lintText(source, { filePath })
    assert.deepEqual(messages.map(({ line }) => expressions[line - 1]), MISSING_EXPRESSIONS, filePath)
  }
})
