// `npm run test:shoots [-- --count 5000 --first-seed 1 --jobs 4 --no-shrink]`: runs the seeded shoots on several
// processes, and prints the shortest failing sequence that it finds for each that fails.

import { fork } from 'node:child_process'
import { once } from 'node:events'
import { availableParallelism } from 'node:os'
import { parseArgs } from 'node:util'

import { exitWithUsageError } from './command-arguments.js'

const WORKER_PATH = 'test/integration/session/simulation/shoot-worker.js'
const SHOOTS_PER_REPORT = 250

const defineOption = (defaultValue) => ({ type: 'string', default: String(defaultValue) })
const { values } = parseArgs({
  options: {
    count: defineOption(5000),
    'first-seed': defineOption(1),
    jobs: defineOption(availableParallelism()),
    'no-shrink': { type: 'boolean' }
  }
})

const [shootCount, firstSeed, jobCount] = ['count', 'first-seed', 'jobs'].map((name) => {
  if (!/^[1-9]\d{0,8}$/.test(values[name])) exitWithUsageError(`--${name} ${values[name]} is not a positive integer`)
  return Number(values[name])
})

const totals = { shootCount: 0 }
const failedSeeds = []
let nextSeed = firstSeed

async function runWorker () {
  // Redux Toolkit's development checks and frequent garbage collections only add time.
  const worker = fork(WORKER_PATH, {
    env: { ...process.env, NODE_ENV: 'production' },
    execArgv: ['--max-semi-space-size=64', '--single-threaded-gc']
  })
  let seed = null
  worker.on('exit', (code) => {
    if (code !== 0) throw new Error(`the worker exited with code ${code} at seed ${seed}`)
  })
  while ((seed = nextSeed++) < firstSeed + shootCount) {
    worker.send({ seed, shouldShrink: !values['no-shrink'] })
    const [{ counts = {}, failure }] = await once(worker, 'message')
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count
    if (failure) {
      failedSeeds.push(seed)
      console.log(failure)
    }
    if (++totals.shootCount % SHOOTS_PER_REPORT === 0) console.log(`${totals.shootCount} of ${shootCount} shoots`)
  }
  worker.disconnect()
}

await Promise.all(Array.from({ length: Math.min(jobCount, shootCount) }, runWorker))
console.log(JSON.stringify(totals))
console.log(failedSeeds.length === 0 ? `all ${shootCount} shoots passed` : `failed seeds: ${failedSeeds.join(', ')}`)
process.exitCode = failedSeeds.length === 0 ? 0 : 1
