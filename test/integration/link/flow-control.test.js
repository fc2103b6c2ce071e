// Every duration here is virtual time, so the figures are exact and repeatable.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { computePercentile, sumValues } from '#core/foundation/common/numbers.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { createRoundTripEstimator } from '#core/link/peer-hub/round-trip-estimator.js'
import { createSendWindow } from '#core/link/peer-hub/send-window.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'

import { recordValues, setUpHubs, startTransfers } from './hub-fixtures.js'

async function setUpLoad (options) {
  const rig = await setUpHubs(options)
  const { time, host, camera } = rig
  const listStoredBytes = startTransfers(rig)
  const latenciesMs = []
  host.hub.onMessage('test/control', ({ body }) => { latenciesMs.push((time.getTrueUs() - body.value) / 1000) })
  scheduleInterval(time, () => camera.hub.sendMessage(host.id, 'test/control', { value: time.getTrueUs() }), 37)

  async function measureLoad ({ warmUpMs = 1000, durationMs = 4000 } = {}) {
    await time.advanceClock(warmUpMs)
    latenciesMs.length = 0
    const startBytes = listStoredBytes()
    await time.advanceClock(durationMs)
    const rates = listStoredBytes().map((storedBytes, index) => (storedBytes - startBytes[index]) * 1000 / durationMs)
    return { rates, bytesPerSecond: sumValues(rates, Number), latencyP95Ms: computePercentile(latenciesMs, 0.95) }
  }
  return { ...rig, measureLoad }
}

const LOAD_CASES = [
  { cameraCount: 1, bytesPerSecond: 2e6, delayMs: 2, maxLatencyMs: 25 },
  { cameraCount: 4, bytesPerSecond: 5e6, delayMs: 2, maxLatencyMs: 25 },
  { cameraCount: 3, bytesPerSecond: 8e6, delayMs: 20, maxLatencyMs: 80 }
]

for (const { maxLatencyMs, ...options } of LOAD_CASES) {
  test(`transfers fill the channel, share it and leave control fast: ${JSON.stringify(options)}`, async () => {
    const { measureLoad } = await setUpLoad(options)
    const { rates, bytesPerSecond, latencyP95Ms } = await measureLoad()
    assert.ok(bytesPerSecond > 0.9 * options.bytesPerSecond, `bytesPerSecond ${bytesPerSecond}`)
    assert.ok(Math.min(...rates) > 0.5 * Math.max(...rates), `rates ${rates}`)
    assert.ok(latencyP95Ms < maxLatencyMs, `latencyP95Ms ${latencyP95Ms}`)
  })
}

/** Resolves to the goodput, as a fraction of the rate, and the p95 queueing delay of each of `linkCount` links. */
async function measureSeededLinks ({ linkCount, bytesPerSecondRange, delayRangeMs, cameraCountRange }) {
  const random = createSeededRandom(1)
  const results = []
  while (results.length < linkCount) {
    const link = {
      bytesPerSecond: random.getNumber(...bytesPerSecondRange),
      delayMs: random.getNumber(...delayRangeMs),
      cameraCount: random.getInteger(...cameraCountRange)
    }
    const { measureLoad } = await setUpLoad(link)
    const { bytesPerSecond, latencyP95Ms } = await measureLoad({ warmUpMs: 2000 })
    const goodputFraction = bytesPerSecond / link.bytesPerSecond
    results.push({ ...link, goodputFraction, queueDelayMs: latencyP95Ms - link.delayMs })
  }
  return results
}

test('cameras fill a channel so slow that each has about the minimum window', async () => {
  const results = await measureSeededLinks({
    linkCount: 8, bytesPerSecondRange: [0.5e6, 1.2e6], delayRangeMs: [2, 10], cameraCountRange: [1, 4]
  })
  const fractions = results.map(({ goodputFraction }) => goodputFraction)
  assert.ok(sumValues(fractions, Number) / fractions.length > 0.93, `goodput fractions ${fractions}`)
  assert.ok(Math.min(...fractions) > 0.85, `goodput fractions ${fractions}`)
})

test('several cameras fill a long path with a queue of less than two thirds of its round trip', async () => {
  const results = await measureSeededLinks({
    linkCount: 4, bytesPerSecondRange: [3e6, 6e6], delayRangeMs: [15, 30], cameraCountRange: [3, 4]
  })
  assert.deepEqual(results.filter(({ goodputFraction }) => goodputFraction < 0.9), [])
  assert.deepEqual(results.filter(({ delayMs, queueDelayMs }) => queueDelayMs > 2 / 3 * 2 * delayMs), [])
})

test('three cameras on 40 Mbit/s need under 100 frames for each megabyte, acknowledgements included', async () => {
  const { wifi, time, measureLoad } = await setUpLoad({ cameraCount: 3, bytesPerSecond: 5e6, delayMs: 2 })
  await time.advanceClock(6000)
  let frameCount = 0
  wifi.onBytes(() => { frameCount++ })
  const { bytesPerSecond, latencyP95Ms } = await measureLoad({ warmUpMs: 0, durationMs: 4000 })
  const framesPerMB = frameCount / (4 * bytesPerSecond / 1e6)
  assert.ok(framesPerMB < 100 && bytesPerSecond > 4.5e6, `framesPerMB ${framesPerMB}, bytesPerSecond ${bytesPerSecond}`)
  assert.ok(latencyP95Ms < 15, `latencyP95Ms ${latencyP95Ms}`)
})

test('the window follows a fall in the rate and a rise in the delay', async () => {
  const { time, wifi, measureLoad } = await setUpLoad({ bytesPerSecond: 10e6 })
  await time.advanceClock(1000)
  wifi.setConditions({ bytesPerSecond: 1e6 })
  const { latencyP95Ms } = await measureLoad({ warmUpMs: 3000, durationMs: 2000 })
  assert.ok(latencyP95Ms < 30, `latencyP95Ms ${latencyP95Ms}`)

  wifi.setConditions({ delayMs: 40 })
  const { bytesPerSecond } = await measureLoad({ warmUpMs: 7000 })
  assert.ok(bytesPerSecond > 0.8e6, `bytesPerSecond ${bytesPerSecond}`)
})

async function setUpFullWindow (options) {
  const rig = await setUpHubs(options)
  const { host, camera } = rig
  const values = recordValues(host, 'test/control', 'test/audio', 'test/preview', 'test/file')
  const sendMessage = (channel, value, payload) =>
    camera.hub.sendMessage(host.id, `test/${channel}`, { value }, payload)
  sendMessage('file', 0, new Uint8Array(20_000))
  return { ...rig, values, sendMessage }
}

test('behind a full window the order is control, audio, the newest preview, files', async () => {
  const { time, values, sendMessage } = await setUpFullWindow()
  const messages = [['file', 5], ['preview', 9], ['audio', 2], ['preview', 4], ['audio', 3], ['control', 1]]
  for (const message of messages) sendMessage(...message)
  await time.advanceClock(100)
  assert.deepEqual(values, [0, 1, 2, 3, 4, 5])
})

test('audio that waited too long is dropped, and newer audio is sent', async () => {
  const { time, values, sendMessage } = await setUpFullWindow({ delayMs: 100 })
  sendMessage('audio', 1)
  await time.advanceClock(150)
  sendMessage('audio', 2)
  await time.advanceClock(1000)
  assert.deepEqual(values, [0, 2])
})

test('a window that lost frames hold is released before the next heartbeat', async () => {
  const lossRate = ({ bytes }) => bytes.length > 10_000 ? 1 : 0
  const { time, values, sendMessage } = await setUpFullWindow({ lossRate })
  sendMessage('preview', 1)
  await time.advanceClock(100)
  assert.deepEqual(values, [1])
})

test('control messages are dropped, not queued without limit, while nothing is acknowledged', async () => {
  const { time, host, camera } = await setUpHubs()
  const values = recordValues(host, 'test/control')
  const sendMessage = (value) => camera.hub.sendMessage(host.id, 'test/control', { value, text: 'x'.repeat(16_000) })
  for (let value = 0; value < 100; value++) sendMessage(value)
  await time.advanceClock(100)
  sendMessage(100)
  await time.advanceClock(100)
  assert.deepEqual(values, [0, 1, 2, 3, 4, 5, 6, 7, 8, 100])
})

test('acknowledgements stay exact when their 32-bit count passes 2^31 and wraps at 2^32', () => {
  const sendWindow = createSendWindow({ roundTrip: createRoundTripEstimator(), transmitFrame () {} })
  while (sendWindow.getSentBytes() < 2 ** 33) {
    const ackedBytes = sendWindow.getSentBytes() % 2 ** 32
    sendWindow.transmitMessage({ contentBytes: 3_000_001 })
    sendWindow.handleFrame({ ackedBytes, windowBytes: 0 })
    assert.equal(sendWindow.getInFlightBytes(), 3_000_001)
  }
})
