// `npm run test:external -- <directory>`: checks the app against reference files that belong to others, and runs
// the phones' main journey on the clips in `<directory>/footage`. The desktop's journey then also checks the DTD.

import { existsSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import { resolve } from 'node:path'

import { exitWithUsageError } from './command-arguments.js'
import { findTestFiles, PHONE_FILE_TIMEOUT_MS, runTestFiles } from './node-test-runner.js'

const [dataDirectory] = process.argv.slice(2)

if (!dataDirectory) exitWithUsageError('usage: npm run test:external -- <directory>')
if (!existsSync(dataDirectory)) exitWithUsageError(`directory ${JSON.stringify(dataDirectory)} does not exist`)

const hasPassed = await runTestFiles({
  files: [
    ...findTestFiles('test/external'), 'test/phone/record-edit-export.test.js', 'test/e2e/desktop-import.test.js'
  ],
  concurrency: availableParallelism(),
  environment: {
    EXTERNAL_DATA_DIRECTORY: resolve(dataDirectory),
    FOOTAGE_DIRECTORY: resolve(dataDirectory, 'footage')
  },
  timeoutMs: PHONE_FILE_TIMEOUT_MS
})
process.exit(hasPassed ? 0 : 1)
