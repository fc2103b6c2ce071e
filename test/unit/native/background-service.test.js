import assert from 'node:assert/strict'
import { test } from 'node:test'

import { BACKGROUND_MODULE } from '#platform/system/background-module.js'
import { createBackgroundService } from '#platform/system/background-service.js'
import { createFakeLogger } from '#test/fakes/fake-system.js'
import { createAdapterHost } from '#test/fakes/system/adapter-host.js'
import { createSimulatedForegroundService } from '#test/fakes/system/simulated-foreground-service.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

const createTask = (title, options) => ({ usesCamera: false, usesLink: false, text: { title, body: '' }, ...options })
const CAMERA_TASK = createTask('Recording', { usesCamera: true, usesLink: true })
const LINK_TASK = createTask('Receiving', { usesLink: true })
const EXPORT_TASK = createTask('Exporting')

function createRig ({ platform = 'android', apiLevel = 36 } = {}) {
  const time = createVirtualTime()
  const host = createAdapterHost({ platform, apiLevel })
  const { activity } = host
  const logger = createFakeLogger()
  const permissions = { getStatus: () => 'authorized' }
  const nativeService = createSimulatedForegroundService({ apiLevel, clock: time.createClock(), permissions })
  nativeService.install(host)
  const service = createBackgroundService({
    backgroundModule: host.loadNativeModule(BACKGROUND_MODULE),
    reactNative: host.reactNative,
    isInForeground: () => activity.getState() === 'active',
    onForegroundChange: activity.subscribe,
    logger
  })
  const suspensions = []
  service.onSuspensionChange((isSuspended) => suspensions.push(isSuspended))
  const createStep = (applyValue) => (value) => {
    applyValue(value)
    return time.advanceClock(1)
  }
  const [setTask, setActivityState] = [service.setBackgroundTask, activity.setState].map(createStep)
  return { activity, logger, nativeService, suspensions, time, setTask, setActivityState }
}

for (const [apiLevel, task, expectedTypes] of [
  [29, CAMERA_TASK, ['connectedDevice']],
  [34, CAMERA_TASK, ['camera', 'microphone', 'connectedDevice']],
  [36, LINK_TASK, ['connectedDevice']],
  [34, EXPORT_TASK, ['dataSync']],
  [35, EXPORT_TASK, ['mediaProcessing']]
]) {
  test(`${task.text.title} at API level ${apiLevel} runs as ${expectedTypes} until it ends`, async () => {
    const rig = createRig({ apiLevel })
    await rig.setTask(task)
    await rig.setActivityState('background')
    assert.deepEqual([rig.activity.getServiceTypes(), rig.suspensions], [expectedTypes, []])
    await rig.setTask(null)
    assert.deepEqual([rig.nativeService.notification, rig.suspensions, rig.logger.warnings], [null, [true], []])
  })
}

test('in the background only the notification changes; the start and the types wait for the foreground', async () => {
  const rig = createRig()
  await rig.setActivityState('background')
  await rig.setTask(LINK_TASK)
  assert.equal(rig.nativeService.notification, null)

  for (const state of ['active', 'background']) await rig.setActivityState(state)
  await rig.setTask(CAMERA_TASK)
  assert.deepEqual([rig.nativeService.notification, rig.activity.hasAccess('camera')], [CAMERA_TASK.text, false])

  for (const state of ['active', 'background']) await rig.setActivityState(state)
  assert.deepEqual([rig.activity.hasAccess('camera'), rig.suspensions, rig.logger.warnings], [true, [true, false], []])
})

test('a refused service leaves the app suspended in the background, and is tried again in the foreground', async () => {
  const rig = createRig()
  rig.nativeService.refusesStart = true
  await rig.setTask(CAMERA_TASK)
  await rig.setActivityState('background')
  assert.deepEqual([rig.suspensions, rig.logger.warnings.length], [[true], 1])
  rig.nativeService.refusesStart = false
  await rig.setActivityState('active')
  assert.deepEqual(rig.nativeService.notification, CAMERA_TASK.text)
})

test('the system’s time limit suspends an export, and never a shoot', async () => {
  for (const [task, expectedSuspensions] of [[EXPORT_TASK, [true]], [CAMERA_TASK, []]]) {
    const rig = createRig()
    await rig.setTask(task)
    await rig.setActivityState('background')
    await rig.time.advanceClock(7 * 3600_000)
    assert.deepEqual(rig.suspensions, expectedSuspensions)
  }
})

test('iOS is suspended in the background whatever its task', async () => {
  const rig = createRig({ platform: 'ios' })
  await rig.setTask(CAMERA_TASK)
  await rig.setActivityState('background')
  assert.deepEqual(rig.suspensions, [true])
})
