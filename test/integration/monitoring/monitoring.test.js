import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectAllLuts } from '#core/capture/luts/luts-slice.js'
import {
  NO_LUT_ID, REC_709_LUT_ID, selectActiveLutId, selectIsVideoProcessed, selectMonitoringProblem,
  selectMonitoringSettings
} from '#core/capture/monitoring/monitoring-slice.js'
import { createColorGrade } from '#dev/scene/color-grade.js'
import { assertColour } from '#test/support/bitmaps.js'

import { createMonitoringRig, importLutFile } from './monitoring-rig.js'

const ORANGE = [170, 110, 70]
// The gamut matrix amplifies the error of an 8-bit Log signal and of a 33-point table.
const LOOK_TOLERANCE = 6

async function chooseImportedLut (device) {
  await importLutFile(device, 'Swap.cube')
  const [lut] = device.select(selectAllLuts)
  await device.controllers.monitoring.setActiveLut(lut.id)
  return lut
}

for (const colour of ['HLG', 'Log', 'Log2']) {
  test(`the Rec.709 look is on by default for ${colour}, and restores the scene's colours`, async () => {
    const rig = await createMonitoringRig()
    assert.equal(rig.device.select(selectIsVideoProcessed), false)
    rig.setCameraColour(colour)
    assert.equal(rig.device.select(selectIsVideoProcessed), true)
    await rig.subscribeOutput()
    const { gradePixels } = createColorGrade({ colour: rig.device.getState().camera.settings.colour })
    for (const sceneColour of [ORANGE, [104, 104, 104], [60, 140, 90], [50, 80, 160], [30, 30, 30]]) {
      assertColour(
        await rig.readShownColour(gradePixels(Uint8ClampedArray.from(sceneColour))), sceneColour, LOOK_TOLERANCE
      )
    }
    await rig.device.controllers.monitoring.setActiveLut(NO_LUT_ID)
    assertColour(await rig.readShownColour(ORANGE), ORANGE, 0)
  })
}

test('the tools and an imported LUT are remembered, and the LUT belongs to one camera colour', async () => {
  const { device, ...rig } = await createMonitoringRig()
  await device.controllers.monitoring.setToolEnabled('zebras', true)
  await device.controllers.monitoring.setZebraIre(12)
  await chooseImportedLut(device)
  await device.restartApp()
  const { tools, zebraIre } = device.select(selectMonitoringSettings)
  assert.deepEqual([tools.zebras, zebraIre], [true, 70])
  await rig.subscribeOutput()
  assertColour(await rig.readShownColour(ORANGE), [70, 110, 170])
  rig.setCameraColour('Log')
  assert.equal(device.select(selectActiveLutId), REC_709_LUT_ID)
})

test('deleting the chosen LUT restores the default', async () => {
  const { device, ...rig } = await createMonitoringRig()
  const lut = await chooseImportedLut(device)
  await rig.subscribeOutput()
  await rig.deliverFrame(ORANGE)
  await device.controllers.luts.deleteLut(lut.id)
  assertColour(await rig.readShownColour(ORANGE), ORANGE, 0)
  assert.deepEqual(device.listShownNoticeCodes(), [])
})

test('a LUT whose file is damaged is reported and turned off', async () => {
  const { device, ...rig } = await createMonitoringRig()
  await device.services.mediaStore.truncate((await chooseImportedLut(device)).filePath, 100)
  await rig.subscribeOutput()
  assertColour(await rig.readShownColour(ORANGE), ORANGE, 0)
  assert.deepEqual([device.listShownNoticeCodes(), device.select(selectActiveLutId)], [['luts/load-failed'], NO_LUT_ID])
})

test('Skia and the frames are used only while a view is subscribed, and frames bypass the store', async () => {
  const { device, ...rig } = await createMonitoringRig()
  assert.equal(rig.loadSkia.mock.callCount(), 0)
  const unsubscribe = await rig.subscribeOutput()
  const state = device.getState()
  await rig.deliverFrame(ORANGE)
  assert.equal(rig.results.length, 1)
  assert.equal(device.getState(), state)
  unsubscribe()
  assert.equal(device.services.camera.subscribers.MonitorFrames.size, 0)
})

for (const [kind, expectedCount] of [['video', 30], ['scopes', 10]]) {
  test(`of 60 frames in a second, ${expectedCount} update the ${kind} and all are released`, async () => {
    const { device, ...rig } = await createMonitoringRig()
    await device.controllers.monitoring.setToolEnabled('waveform', true)
    await rig.subscribeOutput(kind)
    for (let index = 0; index < 60; index++) await rig.deliverFrame(ORANGE, { durationMs: 1000 / 60 })
    assert.deepEqual([rig.results.length, rig.release.mock.callCount()], [expectedCount, 60])
  })
}

for (const [cause, frameOptions, expectedCode] of [
  ['the frames stop', { durationMs: 2000 }, 'monitoring/no-frames'],
  ['Skia refuses a frame', { nativeBuffer: null, durationMs: 1000 }, 'monitoring/failed']
]) {
  test(`when ${cause}, the view is cleared until the next good frame`, async () => {
    const { device, ...rig } = await createMonitoringRig()
    await rig.subscribeOutput()
    await rig.deliverFrame(ORANGE, frameOptions)
    assert.deepEqual([rig.results.at(-1), rig.release.mock.callCount()], [null, 1])
    assert.equal(device.select(selectMonitoringProblem).code, expectedCode)
    assertColour(await rig.readShownColour(ORANGE), ORANGE, 0)
    assert.equal(device.select(selectMonitoringProblem), null)
  })
}

test('if Skia does not load, the problem shows until the tool is turned off', async () => {
  const { device, ...rig } = await createMonitoringRig()
  rig.loadSkia.mock.mockImplementationOnce(() => Promise.reject(new Error('no GPU context')))
  const unsubscribe = await rig.subscribeOutput()
  assert.equal(device.select(selectMonitoringProblem).code, 'monitoring/failed')
  unsubscribe()
  assert.equal(device.select(selectMonitoringProblem), null)
})
