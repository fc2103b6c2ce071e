import assert from 'node:assert/strict'
import { readdirSync } from 'node:fs'
import { test } from 'node:test'

import { ESLint } from 'eslint'

const GROUPS = ['foundation', 'link', 'device', 'peers', 'capture', 'library', 'editing', 'shoot', 'realtime']
const FORBIDDEN_SPECIFIERS = [
  '#core/runtime.js', '#src/core/realtime/example.js', '../../realtime/example.js', './../../realtime/example.js',
  '#views/example.js', 'node:fs'
]

const eslint = new ESLint()
const formatSpecifier = (group) => `#core/${group}/feature/example.js`

async function listRejectedImports (filePath, specifiers) {
  const source = specifiers.map((specifier) => `import '${specifier}'\n`).join('')
  const [{ messages }] = await eslint.lintText(source, { filePath })
  return messages.map(({ line }) => specifiers[line - 1])
}

test('lint lets each group of core import only itself and the groups before it', async () => {
  const specifiers = [...GROUPS.map(formatSpecifier), ...FORBIDDEN_SPECIFIERS]
  for (const [index, group] of GROUPS.entries()) {
    const rejectedImports = await listRejectedImports(`src/core/${group}/feature/example.js`, specifiers)
    assert.deepEqual(rejectedImports, specifiers.slice(index + 1), group)
  }
})

test('every directory of core is a listed group, and an unlisted one can import none', async () => {
  const entries = readdirSync(new URL('../../../src/core/', import.meta.url), { withFileTypes: true })
  assert.deepEqual(new Set(entries.filter((entry) => entry.isDirectory()).map(({ name }) => name)), new Set(GROUPS))

  const specifiers = GROUPS.map(formatSpecifier)
  assert.deepEqual(await listRejectedImports('src/core/unlisted/example.js', specifiers), specifiers)
})
