// `npm test [-- unit integration e2e long]`: runs the named suites, or all but `long`. Browser tests record in real
// time, so they run one at a time, and the Node tests use the remaining CPU at a lower priority.

import { mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs'
import { availableParallelism, tmpdir } from 'node:os'
import { join, sep } from 'node:path'

import { startEmulators } from '#dev/firebase/emulators.js'

import { parseNames } from './command-arguments.js'
import { findTestFiles, runTestFiles } from './node-test-runner.js'

const DEFAULT_SUITES = ['unit', 'integration', 'e2e']
const KNOWN_SUITES = [...DEFAULT_SUITES, 'long']
const LONG_FILE_TIMEOUT_MS = 1_200_000

const suites =
  parseNames({ noun: 'suite', names: process.argv.slice(2), knownNames: KNOWN_SUITES, defaultNames: DEFAULT_SUITES })

// The emulators start while the first tests run, and stop when this process exits.
if (suites.some((suite) => ['integration', 'e2e'].includes(suite))) await startEmulators()

const files = suites.flatMap((suite) => findTestFiles(`test/${suite}`))
const browserFiles = files.filter((path) => path.split(sep).includes('e2e'))
const nodeFiles = files.filter((path) => !browserFiles.includes(path))
const timeoutMs = suites.includes('long') ? LONG_FILE_TIMEOUT_MS : undefined
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'tallycut-tests-'))
// Beside Node tests, the browser's report is printed last, so that the two do not interleave.
const reportPath = join(temporaryDirectory, 'browser-report.txt')
const reportDescriptor = openSync(reportPath, 'w')

const [hasNodePassed, hasBrowserPassed] = await Promise.all([
  // Some integration tests wait on sockets.
  runTestFiles({ files: nodeFiles, concurrency: availableParallelism() + 1, timeoutMs, hasLowPriority: true }),
  runTestFiles({
    files: browserFiles,
    concurrency: 1,
    timeoutMs,
    environment: { BUNDLE_CACHE_DIRECTORY: temporaryDirectory },
    stdout: nodeFiles.length > 0 ? reportDescriptor : 'inherit'
  })
])
process.stdout.write(readFileSync(reportPath))
rmSync(temporaryDirectory, { recursive: true })

if (!hasNodePassed) console.error('the Node tests failed')
if (!hasBrowserPassed) console.error('the browser tests failed')
process.exitCode = hasNodePassed && hasBrowserPassed ? 0 : 1
