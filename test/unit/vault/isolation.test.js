// The vault wraps features from outside: only the files that assemble core may name it.

import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { test } from 'node:test'

const CORE_URL = new URL('../../../src/core/', import.meta.url)
const ASSEMBLY_PATHS = ['message-types.js', 'runtime.js', 'store.js']

test('no feature imports the vault, reads its state or fields, or uses its codes', () => {
  const paths = readdirSync(CORE_URL, { recursive: true })
    .filter((path) => path.endsWith('.js') && !/^library.vault./.test(path))
    .filter((path) => /vault/i.test(readFileSync(new URL(path, CORE_URL), 'utf8')))
  assert.deepEqual(paths.sort(), ASSEMBLY_PATHS)
})
