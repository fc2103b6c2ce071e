import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AppError } from '#core/foundation/common/app-error.js'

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
