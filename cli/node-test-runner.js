// Runs `node --test` on an explicit file list, the one form that works on Node 20 to 24.

import { spawnSync } from 'node:child_process'
import { readdirSync } from 'node:fs'
import { join } from 'node:path'

// A failed clean-up can leave a socket open, which would otherwise keep its file running for ever.
const FILE_TIMEOUT_MS = 300_000
// A phone test may first have to build the release bundles.
export const PHONE_FILE_TIMEOUT_MS = 1_800_000

export function findTestFiles (directory) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith('.test.js'))
    .map((path) => join(directory, path))
    .sort()
}

/** Returns true if every test passed. */
export function runTestFiles ({ files, concurrency, environment = {}, timeoutMs = FILE_TIMEOUT_MS }) {
  const args = [
    '--test', '--test-reporter=spec', `--test-concurrency=${concurrency}`, `--test-timeout=${timeoutMs}`, ...files
  ]
  return spawnSync(process.execPath, args, { stdio: 'inherit', env: { ...process.env, ...environment } }).status === 0
}
