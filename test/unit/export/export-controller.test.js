import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectRenderPlan } from '#core/editing/editor/editor-selectors.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { decodeUtf8 } from '#core/foundation/common/bytes.js'
import { applyTakeChanges } from '#core/library/takes/take.js'
import { buildReadyTake } from '#test/support/editor-takes.js'
import { describeStatus } from '#views/components/takes/take-description.js'
import { getCodeText } from '#views/texts/code-texts.js'

import { createExportRig, failTranscoder, setRecording, TAKE } from './export-rig.js'

test('an export reaches the photo library, Files and the share sheet, and leaves only the proxies', async () => {
  const { exporter, services, getExport, getTake, runExport, countFiles } = await createExportRig()
  await runExport()
  assert.equal(getTake().status, 'exported')
  await exporter.saveToFiles()
  await exporter.shareExport()
  for (const { files } of [services.photoLibrary, services.documentPicker, services.shareSheet]) {
    assert.deepEqual(files.map(({ bytes }) => JSON.parse(decodeUtf8(bytes))), [selectRenderPlan(TAKE)])
  }
  assert.equal(services.shareSheet.files[0].fileName, 'Tallycut-Take-3.mp4')
  assert.ok(getExport().isInPhotoLibrary && getExport().isInFiles)

  await exporter.closeExport()
  assert.deepEqual([getExport().status, await countFiles('exports'), await countFiles('takes')], ['idle', 0, 3])
})

test('a running export reports progress, and ignores a second start and a close', async () => {
  const { exporter, services, time, getExport } = await createExportRig()
  const completion = exporter.startExport(TAKE.id)
  await time.advanceUntil(() => getExport().fraction === 0.5)
  await exporter.startExport(TAKE.id)
  await exporter.closeExport()
  await time.advanceUntilSettled(completion)
  assert.deepEqual([services.transcoder.calls.length, services.photoLibrary.files.length], [1, 1])
})

const DAMAGED_ERROR = new AppError(
  'transcoder/damaged-source',
  'scripted',
  { params: { path: TAKE.clips[1].proxyPath } }
)

for (const [name, injectFault, code, params = {}] of [
  ['Cancel', ({ exporter }) => exporter.cancelExport(), 'transcoder/cancelled'],
  ['a disk that fills', failTranscoder(new AppError('storage/full', 'scripted')), 'storage/full'],
  ['a damaged proxy', failTranscoder(DAMAGED_ERROR), 'editor/damaged-proxy', { slot: 2, ...DAMAGED_ERROR.params }],
  ['an unexpected error', failTranscoder(new Error('scripted')), 'transcoder/failed']
]) {
  test(`${name} gives a message, leaves no partial file, loses no edit and allows a retry`, async () => {
    const rig = await createExportRig()
    const completion = rig.exporter.startExport(TAKE.id)
    await rig.time.advanceUntil(() => rig.getExport().fraction > 0)
    assert.equal(await rig.countFiles('exports'), 1)
    injectFault(rig)
    await rig.time.advanceUntilSettled(completion)

    assert.deepEqual([rig.getExport().status, rig.getExport().problem], ['failed', { code, params }])
    assert.notEqual(getCodeText({ code, params }), getCodeText({ code: 'app/unexpected' }))
    assert.deepEqual([await rig.countFiles('exports'), rig.services.photoLibrary.files.length], [0, 0])
    assert.deepEqual(rig.getTake(), TAKE)

    for (const clearFault of [failTranscoder(null), setRecording(null)]) clearFault(rig)
    await rig.runExport()
    assert.equal(rig.services.photoLibrary.files.length, 1)
  })
}

test('a disk that refuses every write gives one message, which a retry ends', async () => {
  const rig = await createExportRig()
  const { mediaStore } = rig.services
  const completion = rig.exporter.startExport(TAKE.id)
  await rig.time.advanceUntil(() => rig.getExport().fraction > 0)
  mediaStore.setWriteFailing(true)
  failTranscoder(new AppError('storage/write-failed', 'scripted'))(rig)
  await rig.time.advanceUntilSettled(completion)
  assert.deepEqual([rig.getExport().problem.code, rig.listNoticeCodes()], ['storage/write-failed', []])

  mediaStore.setWriteFailing(false)
  failTranscoder(null)(rig)
  await rig.runExport()
  assert.deepEqual([rig.getExport().problem, rig.listNoticeCodes()], [null, []])
})

for (const [code, take, prepareRig] of [
  ['export/no-space', TAKE, ({ services }) => services.mediaStore.setFreeBytes(5e6)],
  ['export/recording', TAKE, setRecording({ state: 'recording' })],
  ['export/no-video', buildReadyTake({ clips: [] })]
]) {
  test(`${code} refuses an export before it renders`, async () => {
    const rig = await createExportRig(take)
    prepareRig?.(rig)
    await rig.runExport()
    assert.deepEqual([rig.getExport().problem.code, rig.services.transcoder.calls], [code, []])
  })
}

test('after a denied permission the video can still be saved, without rendering again', async () => {
  const { exporter, services: { photoLibrary, transcoder }, getExport, getTake, runExport } = await createExportRig()
  photoLibrary.setError(new AppError('photo-library/denied', 'scripted'))
  await runExport()
  assert.deepEqual([getExport().problem.code, getTake().status], ['photo-library/denied', 'ready'])

  photoLibrary.setError(null)
  await exporter.saveToPhotoLibrary()
  assert.deepEqual([getExport().problem, getTake().status], [null, 'exported'])
  assert.deepEqual([photoLibrary.files.length, transcoder.calls.length], [1, 1])
})

test('closing an export that is saved nowhere keeps its file until it is discarded', async () => {
  const { exporter, services, getExport, runExport, countFiles } = await createExportRig()
  const describeExport = async () => [getExport().status, getExport().isConfirmingDiscard, await countFiles('exports')]
  services.photoLibrary.setError(new AppError('photo-library/denied', 'scripted'))
  await runExport()
  await exporter.closeExport()
  assert.deepEqual(await describeExport(), ['finished', true, 1])
  exporter.keepExport()
  assert.deepEqual(await describeExport(), ['finished', false, 1])
  await exporter.discardExport()
  assert.deepEqual(await describeExport(), ['idle', false, 0])
})

for (const changes of [{ edits: [] }, { soundMode: 'mix' }, { soundCameraSlot: 2 }, { mixLevels: { 1: 10 } }]) {
  test(`a change of ${Object.keys(changes)} outdates the export until it is reverted`, async () => {
    const { takes, getTake, runExport } = await createExportRig()
    await runExport()
    await takes.writers.edit.updateEdit(TAKE.id, changes)
    assert.deepEqual([getTake().status, describeStatus(getTake()).text], ['ready', 'Changed since export'])
    await takes.writers.edit.updateEdit(TAKE.id, TAKE)
    assert.equal(describeStatus(getTake()).text, 'Exported')
  })
}

test('an edit outdates the export of a version 1 take, which has no signature', () => {
  const take = { ...TAKE, status: 'exported', exportedAt: '2027-01-08T15:00:00.000Z' }
  assert.deepEqual([{}, { edits: [] }].map((changes) => applyTakeChanges(take, changes).status), ['exported', 'ready'])
})

for (const isDuringRender of [false, true]) {
  test(`an export names an absent camera, whose arrival outdates it (isDuringRender ${isDuringRender})`, async () => {
    const { exporter, takes, time, getExport, getTake } = await createExportRig()
    const clip = TAKE.clips[2]
    const setProxyPath = (proxyPath) =>
      takes.writers.collection.updateProxyFile(TAKE.id, { clip, changes: { proxyPath } })
    await setProxyPath(null)
    await takes.continueWithoutCamera({ takeId: TAKE.id, slot: 3 })
    const completion = exporter.startExport(TAKE.id)
    await time.advanceUntil(() => getExport().fraction > 0)
    if (isDuringRender) await setProxyPath(clip.proxyPath)
    await time.advanceUntilSettled(completion)
    if (!isDuringRender) {
      assert.equal(describeStatus(getTake()).text, 'Exported without camera 3')
      await setProxyPath(clip.proxyPath)
    }
    assert.deepEqual(getExport().gaps.map(({ slot, extent }) => [slot, extent]), [[3, 'none']])
    assert.equal(describeStatus(getTake()).text, 'Changed since export')
  })
}

test('start-up removes the partial file of a killed export', async () => {
  const { exporter, services, countFiles } = await createExportRig()
  await services.mediaStore.put('exports/Tallycut-Take-3.mp4', Uint8Array.of(1))
  await exporter.initialize()
  assert.equal(await countFiles('exports'), 0)
})
