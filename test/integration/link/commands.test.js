import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AppError } from '#core/foundation/common/app-error.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { MAX_COMMAND_SPAN } from '#core/link/peer-hub/command-receiver.js'

import { setUpHubs } from './hub-fixtures.js'

async function setUpCommands (options) {
  const rig = await setUpHubs(options)
  const { host, camera } = rig
  const appliedValues = []
  host.hub.onCommand('test/command', async ({ body: { value } }) => {
    appliedValues.push(value)
    await waitForDelay(host.clock, 300)
    return value * 2
  })
  const sendCommand = (value, commandOptions) =>
    camera.hub.sendCommand(host.id, 'test/command', { value }, commandOptions)
  return { ...rig, appliedValues, sendCommand }
}

test('each command is applied exactly once through 30% loss and repeated drops', async () => {
  for (let seed = 1; seed <= 4; seed++) {
    const { time, random, host, camera, connectDevices, appliedValues, sendCommand } =
      await setUpCommands({ seed, lossRate: 0.3, jitterMs: 40 })
    const values = Array.from({ length: 40 }, (_, index) => index)
    const results = []
    for (const value of values) {
      results.push(sendCommand(value, { timeoutMs: 120_000 }))
      await time.advanceClock(random.getNumber(0, 60))
      if (value % 10 !== 5) continue
      camera.links.wifi.dropConnections()
      await connectDevices(camera, host)
    }

    assert.deepEqual(await time.advanceUntilSettled(Promise.all(results)), values.map((value) => value * 2))
    assert.deepEqual(appliedValues.sort((left, right) => left - right), values, `seed ${seed}`)
  }
})

test('a copy that BLE delivers after the command has settled over Wi-Fi is not applied again', async () => {
  const { time, ble, host, camera, connectDevices, appliedValues, sendCommand } =
    await setUpCommands({ transports: ['ble'] })
  ble.setConditions({ delayMs: 1500 })
  const firstResult = sendCommand(1)
  await connectDevices(camera, host)
  await time.advanceUntilSettled(firstResult.then(() => sendCommand(2)), { timeoutMs: 1000 })
  await time.advanceClock(3000)
  assert.deepEqual(appliedValues, [1, 2])
})

test('the commands of a restarted sender are not taken for repeats', async () => {
  const { time, host, camera, restartDevice, connectDevices, sendCommand } = await setUpCommands()
  assert.equal(await time.advanceUntilSettled(sendCommand(1)), 2)
  restartDevice(camera)
  await connectDevices(camera, host)
  assert.equal(await time.advanceUntilSettled(sendCommand(5)), 10)
})

test('a command that timed out or was aborted during an outage never fires later', async () => {
  const { time, host, camera, connectDevices, appliedValues, sendCommand } = await setUpCommands()
  camera.links.wifi.dropConnections()
  await assert.rejects(time.advanceUntilSettled(sendCommand(1, { timeoutMs: 500 })), { code: 'link/command-timeout' })
  const abortController = new AbortController()
  const abortedResult = sendCommand(2, { signal: abortController.signal })
  abortController.abort()
  await assert.rejects(abortedResult, { code: 'link/cancelled' })

  const pendingResult = sendCommand(3)
  await connectDevices(camera, host)
  await time.advanceUntilSettled(pendingResult)
  assert.deepEqual(appliedValues, [3])
})

test('a refusal, a defect and a missing handler each reach the sender as a code', async () => {
  const { time, host, sendCommand } = await setUpCommands()
  const assertRejection = (expected) => assert.rejects(time.advanceUntilSettled(sendCommand(1)), expected)

  host.hub.onCommand('test/command', () => { throw new AppError('storage/full', 'no space', { params: { slot: 2 } }) })
  await assertRejection({ name: 'AppError', code: 'storage/full', params: { slot: 2 } })
  const removeHandler = host.hub.onCommand('test/command', () => { throw new TypeError('defect') })
  await assertRejection({ code: 'app/unexpected' })
  removeHandler()
  await assertRejection({ code: 'link/command-unsupported' })
  assert.equal(host.logger.errors.length, 1)
})

test('a result that breaks its schema closes the connection and never reaches the caller', async () => {
  const { time, host, camera, sendCommand } = await setUpCommands()
  host.hub.onCommand('test/command', () => 'text')
  await assert.rejects(time.advanceUntilSettled(sendCommand(1)), { code: 'link/command-timeout' })
  assert.equal(camera.logger.warnings[0].error.code, 'link/protocol-violation')
})

test('a command past the limit of unsettled ones is refused at once', async () => {
  const { camera, sendCommand } = await setUpCommands({ transports: [] })
  const results = Promise.allSettled(Array.from({ length: MAX_COMMAND_SPAN }, () => sendCommand(1)))
  await assert.rejects(sendCommand(1), { code: 'link/queue-overflow' })
  camera.hub.dispose()
  assert.ok((await results).every(({ reason }) => reason.code === 'link/cancelled'))
})
