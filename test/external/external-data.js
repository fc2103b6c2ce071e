// Locates the reference files given to `npm run test:external`.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'

export function resolveExternalPath (...segments) {
  const directory = process.env.EXTERNAL_DATA_DIRECTORY
  assert.ok(directory, 'EXTERNAL_DATA_DIRECTORY is not set; use npm run test:external -- <directory>')
  return join(directory, ...segments)
}

export const readExternalJson = (...segments) => JSON.parse(readFileSync(resolveExternalPath(...segments), 'utf8'))
