import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AppError } from '#core/foundation/common/app-error.js'
import { MAX_ENTRY_COUNT, WRITE_DELAY_MS } from '#core/foundation/logging/log-store.js'
import { selectLocalCameraState } from '#core/shoot/session/camera-state.js'
import { logUncaughtErrors } from '#platform/system/uncaught-errors.js'
import { collectTake, setUpRollingShoot, setUpShoot } from '#test/integration/session/session-fixtures.js'
import { createTestRig } from '#test/support/test-rig.js'

const STARTED_TEXT = 'app started\nplatform=ios kind=phone'

const listEntries = (device) => device.controllers.diagnostics.getEntries()
const listTexts = (device) => listEntries(device).map(({ text }) => text)
const isLogKey = (key) => key.startsWith('diagnostics/')

async function setUpDevice () {
  const { time, addDevice } = createTestRig()
  const device = await addDevice()
  async function restartApp () {
    await device.restartApp()
    await time.advanceClock(0)
  }
  return { ...device.services, time, device, restartApp }
}

function replaceLogWrites ({ services: { keyValueStore } }, writeLogItem) {
  const { setItem } = keyValueStore
  keyValueStore.setItem = (key, value) => (isLogKey(key) ? writeLogItem : setItem)(key, value)
}

test('a take logs its route, sync, format and dropped frames', async (context) => {
  const shoot = await setUpRollingShoot(context)
  shoot.camera.services.camera.dropFrames(3)
  await collectTake(shoot)

  const cameraLog = listTexts(shoot.camera).join('\n')
  assert.match(cameraLog, /^peer connected\nrole=lead slot=null transport=\w+$/m)
  assert.match(cameraLog, /^format\nresolution=4K fps=30 colour=SDR codec=HEVC destination=internal$/m)
  assert.match(cameraLog, /^clip started\nwidth=3840 height=2160 fps=30 startDelayUs=-?\d+ hasLiveProxy=true$/m)
  assert.match(cameraLog, /^clip ended\ndurationUs=\d+ .*droppedFrameCount=3\b/m)
  assert.match(listTexts(shoot.host).join('\n'), /^sync\nrole=camera slot=2 .* roundTripUs=[\d.]+ syncErrorUs=\d/m)
})

test('the log keeps its newest entries across restarts, in a fixed number of records', async () => {
  const { time, device, logger, keyValueStore, restartApp } = await setUpDevice()
  for (let index = 0; index < 3 * MAX_ENTRY_COUNT; index++) {
    logger.info('event', { index })
    if (index % 70 === 0) await time.advanceClock(WRITE_DELAY_MS)
  }
  await time.advanceClock(WRITE_DELAY_MS)
  const entries = listEntries(device)
  await restartApp()

  assert.deepEqual(listEntries(device).slice(0, entries.length), entries)
  assert.equal(entries.at(-1).text, `event\nindex=${3 * MAX_ENTRY_COUNT - 1}`)
  assert.ok(entries.length > 0.9 * MAX_ENTRY_COUNT && entries.length <= MAX_ENTRY_COUNT)
  assert.equal([...keyValueStore.items.keys()].filter(isLogKey).length, 20)
})

test('a burst of repeated faults takes one entry each and one write', async (context) => {
  const { time, device, logger } = await setUpDevice()
  const writeLogItem = context.mock.fn(async () => {})
  replaceLogWrites(device, writeLogItem)
  for (let index = 0; index < 2000; index++) logger.warn(index % 2 ? 'dial failed' : 'scan failed')
  await time.advanceClock(10 * WRITE_DELAY_MS)

  assert.deepEqual(listEntries(device).slice(-2).map(({ text, repeatCount }) => [text, repeatCount]),
    [['scan failed', 1000], ['dial failed', 1000]])
  assert.equal(writeLogItem.mock.callCount(), 1)
})

for (const [faultName, writeLogItem] of [
  ['fail', () => Promise.reject(new AppError('storage/full', 'no space'))],
  ['never finish', () => new Promise(() => {})]
]) {
  test(`a take is recorded and stored while the log's writes ${faultName}`, async (context) => {
    const shoot = await setUpShoot(context)
    for (const device of shoot.rig.devices) replaceLogWrites(device, writeLogItem)
    await shoot.host.controllers.session.startTake()
    await shoot.time.advanceClock(2 * WRITE_DELAY_MS)
    const take = await collectTake(shoot)

    assert.equal(JSON.parse(shoot.host.services.keyValueStore.items.get(`take/${take.id}`)).data.status, 'ready')
    assert.deepEqual(shoot.rig.devices.flatMap((device) => device.listShownNoticeCodes()), [])
  })
}

test('a damaged record of the log raises no notice', async () => {
  const { device, keyValueStore, restartApp } = await setUpDevice()
  keyValueStore.items.set('diagnostics/3', '{"formatVersion":1,"da')
  await restartApp()

  assert.deepEqual(device.listShownNoticeCodes(), [])
  assert.match(listTexts(device).join(), /part of the diagnostics log was not loaded/)
})

test('an uncaught exception and an unhandled rejection are stored, and the take goes on', async (context) => {
  const { time, host } = await setUpRollingShoot(context)
  const { logger } = host.services
  let handleError = host.killApp
  let rejectionTracker = null
  const ErrorUtils = { setGlobalHandler (handler) { handleError = handler } }
  const HermesInternal = { enablePromiseRejectionTracker (options) { rejectionTracker = options } }
  logUncaughtErrors({ globals: { ErrorUtils, HermesInternal }, logger })

  rejectionTracker.onUnhandled(1, new RangeError('slot is 5'))
  handleError(new TypeError('take is undefined'), true)
  await time.advanceClock(WRITE_DELAY_MS)
  assert.ok(host.isRunning())
  assert.equal(host.select(selectLocalCameraState).state, 'recording')
  assert.equal(logger.errors.splice(0).length, 2)

  await host.restartApp()
  await time.advanceClock(0)
  const errors = listEntries(host).filter(({ level }) => level === 'error')
  assert.deepEqual(errors.map(({ text }) => text.split('\n').slice(0, 2)), [
    ['unhandled rejection', 'RangeError: slot is 5'],
    ['uncaught exception', 'TypeError: take is undefined']
  ])
})

test('the log is shared only on request, and leaves no file behind', async () => {
  const { time, device, shareSheet, mediaStore } = await setUpDevice()
  await time.advanceClock(WRITE_DELAY_MS)
  assert.deepEqual(shareSheet.files, [])
  await device.controllers.diagnostics.shareLog()
  assert.match(
    Buffer.from(shareSheet.files[0].bytes).toString(), /^\S+Z INFO app started\n {4}platform=ios kind=phone\n/
  )

  shareSheet.setError(new AppError('share/failed', 'no activity'))
  await device.controllers.diagnostics.shareLog()
  assert.deepEqual([device.listShownNoticeCodes(), await mediaStore.list('diagnostics')], [['share/failed'], []])
})

test('cleared entries, stored or not, do not return after a restart', async () => {
  const { time, device, logger, restartApp } = await setUpDevice()
  logger.warn('stored entry')
  await time.advanceClock(WRITE_DELAY_MS)
  logger.warn('unstored entry')
  await device.controllers.diagnostics.clearLog()
  assert.deepEqual(listTexts(device), [])
  await time.advanceClock(WRITE_DELAY_MS)
  await restartApp()

  assert.deepEqual(listTexts(device), [STARTED_TEXT])
})
