// Runs `node --test` on an explicit file list, the one form that works on Node 20 to 24.

import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { readdirSync } from 'node:fs'
import { constants, getPriority, setPriority } from 'node:os'
import { join } from 'node:path'

// The timeout of one test file. A failed clean-up can leave a socket open, which keeps the process running.
const FILE_TIMEOUT_MS = 300_000
// A phone test may first have to build the release bundles.
export const PHONE_FILE_TIMEOUT_MS = 1_800_000

export function findTestFiles (directory) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith('.test.js'))
    .map((path) => join(directory, path))
    .sort()
}

/** Resolves to true if every test passed. The report goes to `stdout`, a value for `spawn`'s `stdio`. */
export async function runTestFiles ({
  files, concurrency, environment = {}, timeoutMs = FILE_TIMEOUT_MS, hasLowPriority = false, stdout = 'inherit'
}) {
  // Without files, `node --test` would search the whole project.
  if (files.length === 0) return true
  const args = [
    '--test', '--test-reporter=spec', `--test-concurrency=${concurrency}`, `--test-timeout=${timeoutMs}`, ...files
  ]
  const env = { ...process.env, ...environment }
  const runner = spawn(process.execPath, args, { stdio: ['inherit', stdout, 'inherit'], env })
  if (hasLowPriority) setPriority(runner.pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL))
  const [exitCode] = await once(runner, 'exit')
  return exitCode === 0
}
