// `npm test [-- unit integration e2e long]`: runs the named suites, or all but `long`.

import { mkdtempSync, rmSync } from 'node:fs'
import { availableParallelism, tmpdir } from 'node:os'
import { join } from 'node:path'

import { startEmulators } from '#dev/firebase/emulators.js'

import { findTestFiles, runTestFiles } from './node-test-runner.js'

const coreCount = availableParallelism()
// Some integration tests wait on sockets, and browser tests wait on real-time recordings.
const SUITE_CONCURRENCY = { unit: coreCount, integration: coreCount + 1, e2e: 2, long: 1 }
const SUITE_TIMEOUTS_MS = { long: 1_200_000 }

const knownSuites = Object.keys(SUITE_CONCURRENCY)
const suites = process.argv.length > 2 ? process.argv.slice(2) : knownSuites.filter((suite) => suite !== 'long')
const unknownSuite = suites.find((suite) => !knownSuites.includes(suite))

if (unknownSuite) {
  console.error(`suite "${unknownSuite}" is not one of ${knownSuites.join(', ')}`)
  process.exit(2)
}

// They start while the first tests run, and stop when this process exits.
if (suites.some((suite) => ['integration', 'e2e'].includes(suite))) await startEmulators()

const bundleDirectory = mkdtempSync(join(tmpdir(), 'tallycut-bundles-'))
const failedSuites = suites.filter((suite) => !runTestFiles({
  files: findTestFiles(`test/${suite}`),
  concurrency: SUITE_CONCURRENCY[suite],
  timeoutMs: SUITE_TIMEOUTS_MS[suite],
  environment: { BUNDLE_CACHE_DIRECTORY: bundleDirectory }
}))
rmSync(bundleDirectory, { recursive: true })

if (failedSuites.length > 0) {
  console.error(`failed suites: ${failedSuites.join(', ')}`)
  process.exit(1)
}
