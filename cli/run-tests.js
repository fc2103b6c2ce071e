// `npm test [-- unit integration e2e]`: runs the named suites, or all of them.

import { availableParallelism } from 'node:os'

import { startEmulators } from '#dev/firebase/emulators.js'

import { findTestFiles, runTestFiles } from './node-test-runner.js'

// A browser test spends part of its time waiting for real-time recordings, so two share two cores well.
const SUITE_CONCURRENCY = { unit: availableParallelism(), integration: availableParallelism(), e2e: 2 }

const knownSuites = Object.keys(SUITE_CONCURRENCY)
const suites = process.argv.length > 2 ? process.argv.slice(2) : knownSuites
const unknownSuite = suites.find((suite) => !knownSuites.includes(suite))

if (unknownSuite) {
  console.error(`suite "${unknownSuite}" is not one of ${knownSuites.join(', ')}`)
  process.exit(2)
}

// They start while the first tests run, and stop when this process exits.
if (suites.some((suite) => suite !== 'unit')) await startEmulators()

const failedSuites = suites.filter((suite) => !runTestFiles({
  files: findTestFiles(`test/${suite}`),
  concurrency: SUITE_CONCURRENCY[suite]
}))

if (failedSuites.length > 0) {
  console.error(`failed suites: ${failedSuites.join(', ')}`)
  process.exit(1)
}
