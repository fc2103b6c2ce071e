import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { selectCurrentTake, selectSessionState, selectTakeFps } from '#core/shoot/session/session-selectors.js'

import { setUpRollingShoot, setUpShoot } from './session-fixtures.js'

const UPLOAD_CASES = {
  'a stop before the start': (header) =>
    ({ takeId: header.id, segmentId: 1, event: { type: 'stop', stopUs: header.startUs - 1 } }),
  "another host's take": (header) => {
    const take = { ...header, id: header.sessionId, hostDeviceId: header.sessionId }
    return { takeId: take.id, segmentId: 0, event: { type: 'start', take } }
  }
}

for (const [name, createUpload] of Object.entries(UPLOAD_CASES)) {
  test(`a camera that uploads ${name} loses its connection and changes nothing`, async (context) => {
    const { time, host, cameras } = await setUpRollingShoot(context, { cameras: [{}, {}] })
    const lostDeviceIds = []
    host.runtime.hub.onPeerLost(({ deviceId }) => lostDeviceIds.push(deviceId))
    const { takeId, segmentId, event } = createUpload(host.select(selectCurrentTake))

    const batch = { segmentId, startIndex: 0, events: [event] }
    cameras[0].runtime.hub.sendMessage(host.id, 'session/events', { takeId, batch, hasMore: false })
    await time.advanceClock(1000)

    assert.deepEqual(lostDeviceIds, [cameras[0].id])
    assert.equal(host.select(selectSessionState), 'rolling')
    assert.equal(host.select(selectAllTakes).length, 1)
  })
}

test('a rate that no take can have is logged and not stored', async (context) => {
  const { host } = await setUpShoot(context, { cameras: [] })
  await host.controllers.session.setTakeFps(240)

  assert.match(host.services.logger.errors.pop().error.message, /fps 240 is not one of/)
  assert.equal(host.select(selectTakeFps), 30)
})
