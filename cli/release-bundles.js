// Makes Metro's release bundles in build/, unless they were made from the same inputs.

import { spawn } from 'node:child_process'
import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

import lockfile from 'proper-lockfile'

export const PLATFORMS = ['ios', 'android']

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))
const BUILD_DIRECTORY = join(PROJECT_DIRECTORY, 'build')
const INPUT_PATHS = [
  'babel.config.cjs', 'cli/release-bundles.js', 'index.js', 'metro.config.cjs', 'node_modules/.package-lock.json',
  'package.json', 'patches', 'react-native.config.cjs', 'src'
]
// The entry point and Metro configuration of each native build.
const VARIANTS = {
  store: { suffix: '', entryPath: 'index.js', configPath: 'metro.config.cjs', inputPaths: INPUT_PATHS },
  devStore: {
    suffix: '.dev-store',
    entryPath: 'dev/device/index.js',
    configPath: 'dev/device/metro.config.cjs',
    inputPaths: [...INPUT_PATHS, 'dev/device']
  }
}
// Another process may be building. Its lock expires a minute after it is killed.
const LOCK_OPTIONS = { realpath: false, stale: 60_000, retries: { forever: true, minTimeout: 200, maxTimeout: 200 } }

function listFiles (path) {
  if (!statSync(path).isDirectory()) return [path]
  return readdirSync(path).sort().flatMap((name) => listFiles(join(path, name)))
}

function computeInputHash ({ inputPaths }) {
  const hash = createHash('sha256')
  for (const path of inputPaths.flatMap((inputPath) => listFiles(join(PROJECT_DIRECTORY, inputPath)))) {
    hash.update(`${path}\0`).update(readFileSync(path))
  }
  return hash.digest('hex')
}

async function runMetro ({ entryPath, configPath }, platform, bundlePath) {
  const metro = spawn(process.execPath, [
    'node_modules/react-native/cli.js', 'bundle', '--platform', platform, '--dev', 'false', '--minify', 'false',
    '--entry-file', entryPath, '--config', configPath,
    '--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`
  ], { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] })
  const [exitCode] = await once(metro, 'exit')
  if (exitCode !== 0) throw new Error(`Metro exited with code ${exitCode} for platform ${platform}`)
}

/** Resolves with the path of the bundle for `platform`. */
export async function buildBundleIfStale (platform, variantName = 'store') {
  const variant = VARIANTS[variantName]
  const bundlePath = join(BUILD_DIRECTORY, `${platform}${variant.suffix}.bundle`)
  const hashPath = `${bundlePath}.inputs`
  mkdirSync(BUILD_DIRECTORY, { recursive: true })

  const releaseLock = await lockfile.lock(bundlePath, LOCK_OPTIONS)
  try {
    const inputHash = computeInputHash(variant)
    const isCurrent = [bundlePath, `${bundlePath}.map`, hashPath].every(existsSync) &&
      readFileSync(hashPath, 'utf8') === inputHash
    if (!isCurrent) {
      rmSync(hashPath, { force: true })
      await runMetro(variant, platform, bundlePath)
      writeFileSync(hashPath, inputHash)
    }
  } finally {
    await releaseLock()
  }
  return bundlePath
}
