import assert from 'node:assert/strict'
import { test } from 'node:test'

import { assessConnection } from '#core/peers/link-status/connection-quality.js'
import { createTestRig } from '#test/support/test-rig.js'
import { LINK_TEXTS } from '#views/texts/link-texts.js'

const getStatus = (device) => device.controllers.linkStatus.listConnections()[0]

test('both ends report transport, round trip, sync and rate, and then what goes wrong', async () => {
  const rig = createTestRig({ delayMs: 4 })
  const { host, cameras: [camera] } = await rig.setUpShoot()
  await rig.time.advanceClock(2000)
  const connections = host.controllers.linkStatus.listConnections()
  assert.deepEqual(connections.map(({ name, slot }) => [name, slot]), [['Phone 2', 2]])
  for (const { quality, problem, stats } of [host, camera].map(getStatus)) {
    assert.deepEqual([quality, problem, stats.transport, Math.round(stats.roundTripUs)], ['good', null, 'wifi', 8000])
    assert.equal(Math.round(stats.syncErrorUs / 1000), 4)
    assert.ok(stats.bytesPerSecond > 0)
  }

  async function assertAssessment (durationMs, expected) {
    await rig.time.advanceClock(durationMs)
    for (const { quality, problem } of [host, camera].map(getStatus)) {
      assert.deepEqual([quality, problem.code], expected)
    }
  }
  rig.network.setConditions({ delayMs: 150 })
  await assertAssessment(5000, ['poor', 'link/slow'])
  camera.services.link.setInRange(false)
  await assertAssessment(3000, ['poor', 'link/peer-unresponsive'])
  await assertAssessment(3000, ['lost', 'link/peer-lost'])
})

test('the most important problem is named, and has advice', () => {
  const goodStats = { transport: 'wifi', isResponsive: true, roundTripUs: 5000, syncErrorUs: 2000 }
  const cases = [
    [{ connection: 'connecting', stats: null }, 'connecting', 'link/peer-connecting'],
    [{ stats: { ...goodStats, transport: 'ble', roundTripUs: 200_000 } }, 'poor', 'link/bluetooth-only'],
    [{ stats: { ...goodStats, syncErrorUs: null } }, 'connecting', 'link/syncing'],
    [{ stats: { ...goodStats, syncErrorUs: 30_000 } }, 'poor', 'link/sync-poor']
  ]
  for (const [input, quality, code] of cases) {
    assert.deepEqual(assessConnection(input), { quality, problem: { code, params: {} } })
    assert.ok(LINK_TEXTS[code].message)
  }
  const wifiProblem = { code: 'route/wifi-off', params: {} }
  assert.equal(assessConnection({ stats: { ...goodStats, transport: 'ble' }, wifiProblem }).problem, wifiProblem)
})
