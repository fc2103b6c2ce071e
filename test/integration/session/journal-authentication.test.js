import assert from 'node:assert/strict'
import { test } from 'node:test'

import { decodeUtf8, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { getJournalCopyPath } from '#core/shoot/journal/journal-copies.js'
import { getHostJournalPath } from '#core/shoot/journal/journal-store.js'
import { selectCurrentTake, selectSessionState, selectSwitches } from '#core/shoot/session/session-selectors.js'
import { addFixtureDevice, readPhoneFixture } from '#test/support/stored-fixtures.js'
import { createCheckedRig } from '#test/support/test-rig.js'

import { collectTake, reconnectCamera, setUpRollingShoot } from './session-fixtures.js'

function uploadEvent ({ time, host, camera }, { takeId, segmentId = Number.MAX_SAFE_INTEGER, event }) {
  const batch = { segmentId, startIndex: 0, events: [event] }
  camera.runtime.hub.sendMessage(host.id, 'session/events', { takeId, batch, hasMore: false })
  return time.advanceClock(2000)
}

const createStop = ({ id, startUs }) => ({ takeId: id, event: { type: 'stop', stopUs: startUs + 1 } })

const FORGERIES = {
  'a stop': createStop,
  'a switch': ({ id }) => ({ takeId: id, event: { type: 'switch', atFrame: 3, slot: 2, mac: 'A'.repeat(24) } }),
  'a start with the largest take number' (header) {
    const take = { ...header, id: header.sessionId, number: Number.MAX_SAFE_INTEGER, startUs: header.startUs + 1e6 }
    return { takeId: take.id, segmentId: 0, event: { type: 'start', take } }
  }
}

for (const [name, createUpload] of Object.entries(FORGERIES)) {
  test(`${name} that a member forges changes no take, and the member records the next`, async (context) => {
    const shoot = await setUpRollingShoot(context)
    const { time, host, camera } = shoot
    const upload = createUpload(host.select(selectCurrentTake))
    const describeTakes = () =>
      host.select(selectAllTakes).map(({ number, frameCount, switches }) => ({ number, frameCount, switches }))

    // The take is first the current one, and then a past one.
    for (const nextNumber of [2, 3]) {
      await collectTake(shoot)
      const expectedTakes = describeTakes()
      await uploadEvent(shoot, upload)
      const journals = [{ takeId: upload.takeId, versionVector: [{ segmentId: 0, eventCount: 1 }] }]
      camera.runtime.hub.sendMessage(host.id, 'session/report', { revision: null, journals, cameraStatus: null })
      await time.advanceClock(1000)
      assert.deepEqual(describeTakes(), expectedTakes)
      assert.ok(host.listShownNoticeCodes().includes('session/events-refused'))

      await host.controllers.session.startTake()
      await time.advanceClock(1500)
      assert.deepEqual(
        [camera.select(selectCurrentTake).number, camera.services.camera.isRecording()], [nextNumber, true]
      )
    }
  })
}

const COPY_CHANGES = {
  'is unchanged': { expectedSlots: [2, 1, 2], changeEvents () {} },
  'has a changed field': { expectedSlots: [2], changeEvents (events) { events[2].atFrame++ } },
  'has an added field': { expectedSlots: [2], changeEvents (events) { events[2].transition = 'wipe' } },
  'lacks an event': { expectedSlots: [2], changeEvents: (events) => events.splice(2, 1) },
  'repeats an event': { expectedSlots: [2, 1, 2], changeEvents: (events) => events.push(events[2]) }
}

for (const [name, { expectedSlots, changeEvents }] of Object.entries(COPY_CHANGES)) {
  test(`a host that lost its journal recovers what it wrote from a copy that ${name}`, async (context) => {
    const shoot = await setUpRollingShoot(context)
    const { time, host, camera } = shoot
    const takeId = host.select(selectCurrentTake).id
    for (const slot of [2, 1, 2]) {
      host.controllers.session.switchAngle({ slot })
      await time.advanceClock(500)
    }
    for (const device of [host, camera]) device.killApp()
    await host.services.mediaStore.remove(getHostJournalPath(takeId))
    const { mediaStore } = camera.services
    const lines = decodeUtf8(await mediaStore.get(getJournalCopyPath(takeId))).trim().split('\n')
    const events = lines.flatMap((line) => JSON.parse(line).data.events)
    changeEvents(events)
    const line = JSON.stringify({ formatVersion: 1, data: { segmentId: 0, startIndex: 0, events } })
    await mediaStore.put(getJournalCopyPath(takeId), encodeUtf8(line))

    for (const device of [host, camera]) await device.startApp()
    await reconnectCamera(shoot, camera)
    assert.deepEqual(host.select(selectSwitches).map(({ slot }) => slot), expectedSlots)
    assert.equal(host.listShownNoticeCodes().includes('session/events-refused'), name !== 'is unchanged')

    host.runtime.hub.onPeerLost(() => assert.fail('the camera lost its connection'))
    const { mock } = context.mock.method(host.runtime.hub, 'sendMessage')
    await time.advanceClock(5000)
    assert.ok(mock.calls.every((call) => call.arguments[1] !== 'session/events-request'))
    assert.equal(camera.services.camera.isRecording(), true)
  })
}

test('a member cannot add a marker to a take long after its Cut', async (context) => {
  const shoot = await setUpRollingShoot(context)
  const { time, host, camera } = shoot
  const { id, sessionId, startUs } = host.select(selectCurrentTake)
  await collectTake(shoot)
  await time.advanceClock(31_000)

  const body = { sessionId, deadlineUs: 1e12, takeId: id, markerId: id, atUs: startUs, source: 'button' }
  const command = camera.runtime.hub.sendCommand(host.id, 'session/marker', body)
  await assert.rejects(time.advanceUntilSettled(command), { code: 'session/command-expired' })
  assert.deepEqual(host.select(selectAllTakes)[0].markers, [])
})

test('a member can neither stop a rolling version 1 take nor change a finished one', async (context) => {
  const rig = createCheckedRig(context, { seed: 'version-1' })
  for (const name of ['lead', 'camera']) await addFixtureDevice(rig, readPhoneFixture(name))
  const { time, devices: [host, camera] } = rig
  await time.advanceClock(5000)
  const getFirstTake = () => host.select(selectAllTakes).find(({ number }) => number === 1)
  const { id, switches } = getFirstTake()

  await uploadEvent({ time, host, camera }, createStop(host.select(selectCurrentTake)))
  await uploadEvent({ time, host, camera }, { takeId: id, event: { type: 'switch', atFrame: 3, slot: 2 } })

  assert.deepEqual([host.select(selectSessionState), getFirstTake().switches], ['rolling', switches])
})
