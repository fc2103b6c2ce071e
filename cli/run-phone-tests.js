// `npm run test:phone`: runs the release bundles in Node, on fake native code.

import { availableParallelism } from 'node:os'

import { findTestFiles, PHONE_FILE_TIMEOUT_MS, runTestFiles } from './node-test-runner.js'

const hasPassed = await runTestFiles({
  files: findTestFiles('test/phone'),
  concurrency: availableParallelism(),
  timeoutMs: PHONE_FILE_TIMEOUT_MS
})
process.exit(hasPassed ? 0 : 1)
