import assert from 'node:assert/strict'
import { test } from 'node:test'

import { build } from 'esbuild'

// Metro turns a missing export into `undefined`, which would fail only on a phone.
test('every name that the phone entry point imports from the project is exported', async () => {
  const { errors, warnings } = await build({
    entryPoints: ['index.js'], bundle: true, write: false, packages: 'external', jsx: 'automatic', logLevel: 'silent'
  })
  assert.deepEqual([...errors, ...warnings], [])
})
