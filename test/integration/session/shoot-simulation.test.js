// SHOOT_COUNT and FIRST_SHOOT_SEED select the seeds; a failure prints the values that repeat it.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { simulateShoot } from './simulation/simulate-shoot.js'

const shootCount = Number(process.env.SHOOT_COUNT ?? 100)
const firstSeed = Number(process.env.FIRST_SHOOT_SEED ?? 1)

test(`${shootCount} faulty shoots keep every switch, marker and proxy, and stop every camera`, async (context) => {
  assert.ok(Number.isInteger(shootCount) && shootCount > 0, `SHOOT_COUNT ${shootCount} is not a positive integer`)
  assert.ok(Number.isInteger(firstSeed), `FIRST_SHOOT_SEED ${firstSeed} is not an integer`)
  const totals = { switchCount: 0, markerCount: 0, clipCount: 0 }

  for (let seed = firstSeed; seed < firstSeed + shootCount; seed++) {
    const counts = await simulateShoot(seed).catch((error) => {
      throw new Error(`FIRST_SHOOT_SEED=${seed} SHOOT_COUNT=1 failed: ${error.message}`, { cause: error })
    })
    for (const key of Object.keys(totals)) totals[key] += counts[key]
  }

  context.diagnostic(JSON.stringify(totals))
  assert.ok(Object.values(totals).every((total) => total >= shootCount - 1), 'the shoots recorded too little to check')
})
