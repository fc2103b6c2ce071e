// A shoot in which one phone sends types and fields that only a newer release defines.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { decodeUtf8, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { ANY_SCHEMA } from '#core/foundation/common/schema.js'
import { getJournalCopyPath } from '#core/shoot/journal/journal-copies.js'
import { getHostJournalPath } from '#core/shoot/journal/journal-store.js'
import { SESSION_MESSAGE_TYPES } from '#core/shoot/session/session-message-types.js'
import { selectCurrentTake, selectSharedState } from '#core/shoot/session/session-selectors.js'

import { collectTake, reconnectCamera, setUpRollingShoot, setUpShoot } from './session-fixtures.js'

async function readSegmentEvents (device, path, segmentId) {
  const lines = decodeUtf8(await device.services.mediaStore.get(path)).split('\n').filter(Boolean)
  return lines.map((line) => JSON.parse(line).data).flatMap((batch) =>
    batch.segmentId === segmentId ? batch.events : [])
}

test('unknown events and fields are stored, relayed and recovered, but are not in the Take', async (context) => {
  const shoot = await setUpRollingShoot(context)
  const { rig, time, host, camera } = shoot
  const takeId = host.select(selectCurrentTake).id
  const marker = { id: takeId, atMs: 400, source: 'button' }
  const events = [
    { type: 'caption', text: 'Scene 2', take: 3 },
    { type: 'marker', marker: { ...marker, color: 'red' } },
    { type: 'switch', atFrame: 15, slot: 2, transition: { frameCount: 12 } }
  ]
  const line = JSON.stringify({ formatVersion: 1, data: { segmentId: 1, startIndex: 0, events } })
  await host.services.mediaStore.append(getHostJournalPath(takeId), encodeUtf8(`\n${line}`))
  await host.restartApp()
  await reconnectCamera(shoot, camera)

  await host.services.mediaStore.remove(getHostJournalPath(takeId))
  await host.restartApp()
  await reconnectCamera(shoot, camera)
  const remote = await rig.addDevice()
  await rig.pairDevice(host, remote, 'remote')
  await time.advanceClock(3000)
  assert.deepEqual(await readSegmentEvents(host, getHostJournalPath(takeId), 1), events)
  const copiedEvents = await readSegmentEvents(remote, getJournalCopyPath(takeId), 1)
  assert.deepEqual(copiedEvents.map(({ mac, ...event }) => event), events)

  const { markers, switches } = await collectTake(shoot)
  assert.deepEqual({ markers, switches }, { markers: [marker], switches: [{ atFrame: 15, slot: 2 }] })
  assert.deepEqual(remote.listShownNoticeCodes(), [])
})

test('a member mirrors a shared state and its patches without their unknown fields', async (context) => {
  const { rig, time, host } = await setUpShoot(context, { cameras: [] })
  const { sendMessage } = host.runtime.hub
  const sentTypes = []
  context.mock.method(host.runtime.hub, 'sendMessage', (deviceId, type, body, payload) => {
    const key = { 'session/state': 'shared', 'session/patch': 'patch' }[type]
    if (!key) return sendMessage(deviceId, type, body, payload)
    const cameras = body[key].cameras.map((camera) => ({ ...camera, zoomFactor: 2 }))
    // The schema is relaxed only for the send, so the member parses with this release's schema.
    const { schema } = SESSION_MESSAGE_TYPES[type]
    SESSION_MESSAGE_TYPES[type].schema = ANY_SCHEMA
    sendMessage(deviceId, type, { ...body, [key]: { ...body[key], cameras, scene: { number: 4 } } })
    SESSION_MESSAGE_TYPES[type].schema = schema
    sentTypes.push(type)
  })
  const camera = await rig.addDevice()
  await rig.pairDevice(host, camera)
  await time.advanceClock(3000)
  await host.controllers.session.setTakeFps(25)
  await time.advanceClock(2000)

  assert.equal(camera.select(selectSharedState).fps, 25)
  assert.deepEqual(camera.select(selectSharedState), host.select(selectSharedState))
  assert.equal(sentTypes.filter((type) => type === 'session/state').length, 1, 'every patch was applied')
})
