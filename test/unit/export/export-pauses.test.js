import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AppError } from '#core/foundation/common/app-error.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { buildReadyTake } from '#test/support/editor-takes.js'

import { createExportRig, failTranscoder, setRecording, TAKE } from './export-rig.js'

const setForeground = (isInForeground) => ({ services }) => services.system.setForeground(isInForeground)

for (const [name, pauseReason, startCause, endCause] of [
  ['a Roll', 'recording', setRecording({ state: 'starting' }), setRecording(null)],
  ['the background', 'interrupted', setForeground(false), setForeground(true)],
  ['a call', 'interrupted', failTranscoder(new AppError('transcoder/interrupted', 'scripted')), failTranscoder(null)]
]) {
  async function pauseExport () {
    const rig = await createExportRig()
    const completion = rig.exporter.startExport(TAKE.id)
    await rig.time.advanceUntil(() => rig.getExport().fraction === 0.5)
    assert.equal(rig.getExport().secondsLeft, 1)
    startCause(rig)
    await rig.time.advanceClock(600_000)
    const { status, fraction } = rig.getExport()
    assert.deepEqual([status, fraction, rig.getExport().pauseReason], ['rendering', 0.5, pauseReason])
    return { ...rig, completion }
  }

  test(`an export continues where it was after ${name}, whose length is not in the time left`, async () => {
    const rig = await pauseExport()
    endCause(rig)
    await rig.time.advanceUntil(() => rig.getExport().pauseReason === null)
    assert.deepEqual([rig.getExport().fraction, rig.getExport().secondsLeft], [0.75, 1])
    await rig.time.advanceUntilSettled(rig.completion)
    assert.deepEqual([rig.services.transcoder.calls.length, rig.services.photoLibrary.files.length], [1, 1])
  })

  test(`Cancel ends an export that ${name} paused`, async () => {
    const rig = await pauseExport()
    rig.exporter.cancelExport()
    await rig.time.advanceUntilSettled(rig.completion)
    const { problem, pauseReason } = rig.getExport()
    assert.deepEqual([problem.code, pauseReason, await rig.countFiles('exports')], ['transcoder/cancelled', null, 0])
  })
}

/** Starts an export of a take whose levels take 10 s to measure, and advances the clock by 1 s. */
async function startMeasuringExport () {
  const rig = await createExportRig()
  const { clock, transcoder } = rig.services
  const { measureLevels } = transcoder
  transcoder.measureLevels = (options) => waitForDelay(clock, 10_000).then(() => measureLevels(options))
  const completion = rig.exporter.startExport(TAKE.id)
  await rig.time.advanceClock(1000)
  return { ...rig, completion }
}

test('a Roll while the levels are being measured pauses the export', async () => {
  const rig = await startMeasuringExport()
  setRecording({ state: 'starting' })(rig)
  await rig.time.advanceClock(60_000)
  assert.deepEqual([rig.getExport().status, rig.getExport().pauseReason], ['rendering', 'recording'])
  setRecording(null)(rig)
  await rig.time.advanceUntilSettled(rig.completion)
  assert.equal(rig.services.photoLibrary.files.length, 1)
})

test('Cancel while the levels are being measured is reported as a cancelled export', async () => {
  const rig = await startMeasuringExport()
  rig.exporter.cancelExport()
  await rig.time.advanceUntilSettled(rig.completion)
  assert.equal(rig.getExport().problem.code, 'transcoder/cancelled')
})

test('a paused export refuses another with the reason, and ends when one of its takes is deleted', async () => {
  const rig = await createExportRig()
  const otherTake = buildReadyTake({ number: 4 })
  await rig.takes.createTake(otherTake)
  for (const { proxyPath } of otherTake.clips) await rig.services.mediaStore.put(proxyPath, Uint8Array.of(1))
  rig.exporter.startExport(await rig.projects.joinTakes([TAKE.id, otherTake.id]))
  await rig.time.advanceUntil(() => rig.getExport().fraction > 0)
  setRecording({ state: 'starting' })(rig)
  await rig.exporter.startExport(TAKE.id)
  assert.deepEqual(rig.listNoticeCodes(), ['export/busy'])

  await rig.takes.deleteTake(otherTake.id)
  await rig.time.advanceClock(1000)
  assert.deepEqual([rig.getExport().status, await rig.countFiles('exports')], ['idle', 0])
})
