import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectAllTakes, selectTakeById } from '#core/library/takes/takes-slice.js'
import { createRecordingRig, listFiles } from '#test/support/recording-rig.js'

test('the status follows from the clips and the export, and the take survives a restart', async (context) => {
  const { host, getTake, ...rig } = await createRecordingRig(context)
  await rig.startTake(2000)
  assert.equal(getTake().status, 'recording')
  await rig.stopTake()
  assert.equal(getTake().status, 'receiving')
  const { id, soundMode } = await rig.waitUntilReady()
  assert.equal(soundMode, 'mix')
  await host.controllers.takes.writers.export.markExported(id, { exportedAt: '2027-01-08T15:00:00.000Z' })
  const exportedTake = getTake()
  assert.equal(exportedTake.status, 'exported')

  await host.restartApp()
  assert.deepEqual([getTake(), host.controllers.takes.getNextTakeNumber()], [exportedTake, 2])
})

test('a burst of changes is in the store at once and shares one write', async (context) => {
  const { host, ...rig } = await createRecordingRig(context)
  await rig.recordTake(1000)
  const { id } = await rig.waitUntilReady()
  const setItem = context.mock.method(host.services.keyValueStore, 'setItem')

  const { updateEdit } = host.controllers.takes.writers.edit
  const saves = [10, 20, 30].map((level) => updateEdit(id, { mixLevels: { 1: level } }))
  assert.deepEqual(host.select(selectTakeById, id).mixLevels, { 1: 30 })
  assert.deepEqual([await Promise.all(saves), setItem.mock.callCount()], [[true, true, true], 1])
})

test('a rolling take cannot be deleted; a stopped one is deleted permanently, with its files', async (context) => {
  const { host, getTake, ...rig } = await createRecordingRig(context)
  await rig.startTake(1000)
  await host.controllers.takes.deleteTake(getTake().id)
  assert.deepEqual(host.listShownNoticeCodes(), ['takes/still-recording'])

  await rig.stopTake()
  await host.controllers.takes.deleteTake((await rig.waitUntilReady()).id)
  await host.restartApp()
  host.controllers.membership.resumeLastShoot()
  await rig.time.advanceClock(15_000)
  assert.deepEqual([host.select(selectAllTakes), await listFiles(host, 'takes')], [[], []])
})
