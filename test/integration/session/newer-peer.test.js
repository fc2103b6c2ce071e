// A shoot in which one phone sends what only a newer release knows.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { decodeUtf8 } from '#core/foundation/common/bytes.js'
import { getJournalCopyPath } from '#core/shoot/journal/journal-copies.js'
import { getHostJournalPath } from '#core/shoot/journal/journal-store.js'
import { selectCurrentTake } from '#core/shoot/session/session-selectors.js'

import { collectTake, setUpRollingShoot } from './session-fixtures.js'

async function readSegmentEvents (device, path, segmentId) {
  const lines = decodeUtf8(await device.services.mediaStore.get(path)).split('\n').filter(Boolean)
  return lines.map((line) => JSON.parse(line).data).flatMap((batch) => batch.segmentId === segmentId ? batch.events : [])
}

test('unknown events and fields are stored and relayed, also after a restart, and stay out of the Take', async (context) => {
  const shoot = await setUpRollingShoot(context)
  const { rig, time, host, camera } = shoot
  const takeId = host.select(selectCurrentTake).id
  const marker = { id: takeId, atMs: 400, source: 'button' }
  const events = [
    { type: 'caption', text: 'Scene 2', take: 3 },
    { type: 'marker', marker: { ...marker, color: 'red' } },
    { type: 'switch', atFrame: 15, slot: 2, transition: { frameCount: 12 } }
  ]
  const batch = { segmentId: 1, startIndex: 0, events }
  camera.runtime.hub.sendMessage(host.id, 'session/events', { takeId, batch, hasMore: false })
  await time.advanceClock(1000)

  await host.restartApp()
  const remote = await rig.addDevice()
  await rig.pairDevice(host, remote, 'remote')
  await time.advanceClock(3000)
  assert.deepEqual(await readSegmentEvents(host, getHostJournalPath(takeId), 1), events)
  assert.deepEqual(await readSegmentEvents(remote, getJournalCopyPath(takeId), 1), events)

  const { markers, switches } = await collectTake(shoot)
  assert.deepEqual({ markers, switches }, { markers: [marker], switches: [{ atFrame: 15, slot: 2 }] })
  assert.deepEqual(remote.listNoticeCodes(), [])
})
