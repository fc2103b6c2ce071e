// Starts the Firestore and Functions emulators for the life of this process. Their output goes to a log file, so any
// process can wait for them, also while this one is blocked.

import { appendFileSync, closeSync, openSync, readFileSync } from 'node:fs'
import { join, relative } from 'node:path'
import { setTimeout as waitForDelay } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'
import { stripVTControlCharacters } from 'node:util'

import spawn from 'cross-spawn'

import {
  EMULATOR_PROJECT_ID, readEmulatorSettings, readStoreUrl, READY_LOG_LINE, writeEmulatorProject
} from './emulator-project.js'

// The first start also downloads the Firestore emulator.
const START_TIMEOUT_MS = 300_000
const POLL_INTERVAL_MS = 200
const STORE_SCRIPT_PATH = fileURLToPath(new URL('serve-store.js', import.meta.url))
// Disables two network look-ups that delay the start on an offline machine.
const OFFLINE_ENVIRONMENT = { METADATA_SERVER_DETECTION: 'none', npm_config_offline: 'true' }

const getLogPath = (directory) => join(directory, 'emulators.log')

function spawnEmulators (directory) {
  const logError = (message) => appendFileSync(getLogPath(directory), `\nError: ${message}\n`)
  if (spawn.sync('java', ['-version']).status !== 0) return logError('Java is not installed (no `java` on PATH)')

  const logDescriptor = openSync(getLogPath(directory), 'a')
  const script = `node ${relative(directory, STORE_SCRIPT_PATH)} ${new URL(readStoreUrl(directory)).port}`
  const args = ['emulators:exec', '--only', 'firestore,functions', '--project', EMULATOR_PROJECT_ID, script]
  const cliProcess = spawn('firebase', args, {
    cwd: directory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, FUNCTIONS_DISCOVERY_TIMEOUT: String(START_TIMEOUT_MS / 1000) },
    stdio: ['pipe', logDescriptor, logDescriptor]
  })
  closeSync(logDescriptor)
  cliProcess.on('error', (error) => logError(
    error.code === 'ENOENT' ? 'the Firebase CLI is not installed (no `firebase` on PATH)' : error.message))
  cliProcess.on('exit', (exitCode, signal) => logError(`firebase exited with ${signal ?? exitCode}`))
  cliProcess.stdin?.unref()
  cliProcess.unref()
}

let startPromise = process.env.TALLYCUT_EMULATOR_DIRECTORY ? Promise.resolve() : null

/** Starts the emulators without waiting for them, unless a parent process has. Child processes then share them. */
export function startEmulators () {
  startPromise ??= writeEmulatorProject().then((directory) => {
    spawnEmulators(directory)
    process.env.TALLYCUT_EMULATOR_DIRECTORY = directory
  })
  return startPromise
}

/** Starts the emulators if necessary. Resolves to their settings for the `seatLoans` adapter once they are ready. */
export async function waitForEmulators () {
  await startEmulators()
  const directory = process.env.TALLYCUT_EMULATOR_DIRECTORY
  const logPath = getLogPath(directory)

  for (let elapsedMs = 0; elapsedMs < START_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    const log = stripVTControlCharacters(readFileSync(logPath, 'utf8'))
    const [startupLog, runningLog] = log.split(READY_LOG_LINE)
    const [failure] = startupLog.match(/(?<=^Error: ).*|Failed to load function.*/m) ?? []
    if (failure) throw new Error(`${failure}; the log is ${logPath}`)
    if (runningLog !== undefined) return readEmulatorSettings(directory)
    await waitForDelay(POLL_INTERVAL_MS)
  }
  throw new Error(`the emulators did not start within ${START_TIMEOUT_MS} ms; the log is ${logPath}`)
}

/** The address of the dev store that the running emulators ask about purchases. */
export const getStoreUrl = () => readStoreUrl(process.env.TALLYCUT_EMULATOR_DIRECTORY)
