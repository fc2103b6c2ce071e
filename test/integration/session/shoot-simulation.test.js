// A sample of the seeded shoots, and every sequence that once failed. SHOOT_COUNT and FIRST_SHOOT_SEED select the
// sample. `npm run test:shoots` runs all 5,000.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

import { formatFailure, shrinkShoot } from './simulation/shrink-shoot.js'
import { simulateShoot } from './simulation/simulate-shoot.js'

const shootCount = Number(process.env.SHOOT_COUNT ?? 30)
const firstSeed = Number(process.env.FIRST_SHOOT_SEED ?? 1)
const regressions = JSON.parse(readFileSync(new URL('simulation/regressions.json', import.meta.url)))

test(`${shootCount} random shoots keep all seven guarantees`, async (context) => {
  assert.ok(Number.isInteger(shootCount) && shootCount > 0, `SHOOT_COUNT ${shootCount} is not a positive integer`)
  assert.ok(Number.isInteger(firstSeed), `FIRST_SHOOT_SEED ${firstSeed} is not an integer`)
  const totals = { takeCount: 0, switchCount: 0, clipCount: 0 }
  for (let seed = firstSeed; seed < firstSeed + shootCount; seed++) {
    const { steps, counts, error } = await simulateShoot({ seed })
    if (error) assert.fail(formatFailure(await shrinkShoot({ seed, steps, error })))
    for (const name of Object.keys(totals)) totals[name] += counts[name]
  }
  context.diagnostic(JSON.stringify(totals))
  assert.ok(Object.values(totals).every((total) => total >= shootCount - 5), 'the shoots recorded too little to check')
})

for (const [name, shoot] of Object.entries(regressions)) {
  test(name, async () => assert.ifError((await simulateShoot(shoot)).error))
}
