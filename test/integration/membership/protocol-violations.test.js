// A paired phone that keeps breaking the protocol.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { scheduleInterval } from '#core/foundation/common/timers.js'
import { selectProblems } from '#core/realtime/problems/problem-selectors.js'
import { collectTake, setUpRollingShoot, setUpShoot } from '#test/integration/session/session-fixtures.js'
import { sendForbiddenMessage } from '#test/support/forbidden-message.js'
import { listRecordings } from '#test/support/recording-rig.js'

const VIOLATION_CODE = 'link/protocol-violation'
const findViolation = (device) => device.select(selectProblems).find(({ code }) => code === VIOLATION_CODE)

function countLosses (device) {
  const counter = { lossCount: 0 }
  device.runtime.hub.onPeerLost(() => { counter.lossCount++ })
  return counter
}

for (const [senderName, receiverName, type, body] of [
  ['camera', 'host', 'preview/request', { format: null }],
  ['host', 'camera', 'membership/leave', { isPaired: true }]
]) {
  test(`a ${senderName}’s repeated violation is named on both phones, and the take goes on`, async (context) => {
    const shoot = await setUpRollingShoot(context)
    const { time, camera, [senderName]: sender, [receiverName]: receiver } = shoot
    const counter = countLosses(receiver)
    const sendViolation = () => sendForbiddenMessage(sender.runtime.hub, receiver.id, type, body)
    const cancelViolations = scheduleInterval(sender.services.clock, sendViolation, 100)
    await time.advanceClock(80_000)

    assert.equal(counter.lossCount, 3)
    assert.deepEqual(findViolation(receiver).params, { name: sender.name, isLocalFault: false })
    assert.deepEqual(findViolation(sender).params, { name: receiver.name, isLocalFault: true })
    for (const { controllers, services: { logger } } of [sender, receiver]) {
      const entries = logger.warnings.filter(({ error }) => error?.code === VIOLATION_CODE)
      assert.equal(entries.length, 5)
      assert.match(JSON.stringify(controllers.diagnostics.getEntries()), new RegExp(`may not send type ${type}`))
      assert.equal(controllers.linkStatus.listConnections()[0].problem.code, VIOLATION_CODE)
    }
    const take = await collectTake(shoot)
    assert.equal(take.clips.length, 2)
    assert.deepEqual(listRecordings(camera).map(({ durationMs }) => durationMs > 80_000), [true])

    cancelViolations()
    await time.advanceClock(71_000)
    assert.deepEqual([sender, receiver].map(findViolation), [undefined, undefined])
  })
}

test('a member backs off from a host that closes every connection at once', async (context) => {
  const { time, host, camera } = await setUpShoot(context)
  const { hub } = host.runtime
  const counter = countLosses(host)
  const cancelDisconnects = scheduleInterval(host.services.clock, () => hub.disconnectPeer(camera.id), 50)
  await time.advanceClock(30_000)
  assert.ok(counter.lossCount <= 15, `lossCount is ${counter.lossCount}`)

  cancelDisconnects()
  await time.advanceUntil(() => hub.getPeer(camera.id), { timeoutMs: 8000 })
})
