import assert from 'node:assert/strict'
import { test } from 'node:test'

import { waitForDelay } from '#core/foundation/common/timers.js'
import { CREDIT_BYTES } from '#core/link/file-protocol/chunk-stream.js'
import { createFileHasher } from '#core/link/file-protocol/file-hasher.js'
import { createNodeCrypto, createSeededCrypto } from '#test/fakes/fake-crypto.js'
import { createPatternMediaStore } from '#test/fakes/pattern-media-store.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'
import { DESTINATION_PATH, generateBytes, setUpTransfer, SOURCE_PATH } from './file-fixtures.js'

for (const sizeBytes of [0, 1, 8192, 32_769, 1_000_003]) {
  test(`a file of ${sizeBytes} bytes arrives identical and is flushed`, async (context) => {
    const { host, receiveFile, assertIdenticalCopy } = await setUpTransfer({ sizeBytes })
    const flush = context.mock.method(host.mediaStore, 'flush')
    const reports = []
    await assertIdenticalCopy(receiveFile({ onProgress: (report) => reports.push(report) }))
    assert.deepEqual(reports.at(-1), { receivedBytes: sizeBytes, totalBytes: sizeBytes })
    assert.equal(flush.mock.callCount(), 1)
  })
}

test('a file that does not exist yet is sent as it grows, and ends only once complete', async () => {
  const { time, host, camera, source, receiveFile, assertIdenticalCopy } = await setUpTransfer()
  await camera.mediaStore.remove(SOURCE_PATH)
  source.isComplete = () => false
  const download = receiveFile()
  for (let fragmentCount = 0; fragmentCount < 4; fragmentCount++) {
    await time.advanceClock(1000)
    assert.equal(await host.mediaStore.getSizeBytes(DESTINATION_PATH) ?? 0, fragmentCount * 100_000)
    await camera.mediaStore.append(SOURCE_PATH, generateBytes(100_000))
  }
  source.isComplete = () => true
  await assertIdenticalCopy(download)
})

test('a file arrives identical through loss, jitter and drops', async () => {
  for (let seed = 1; seed <= 10; seed++) {
    const { time, random, host, camera, connectDevices, receiveFile, assertIdenticalCopy } =
      await setUpTransfer({ seed, sizeBytes: 40_000 * seed, lossRate: seed % 2 ? 0.1 : 0.3, jitterMs: 20 })
    const download = receiveFile()
    await time.advanceClock(random.getNumber(0, 400))
    camera.links.wifi.dropConnections()
    await connectDevices(camera, host)
    await assertIdenticalCopy(download)
  }
})

for (const killedRole of ['camera', 'host']) {
  test(`the ${killedRole} is killed during a file, which resumes at the stored offset`, async () => {
    const transfer = await setUpTransfer({ sizeBytes: 2e6 })
    const { time, host, camera, receiveFile, getSentBytes } = transfer
    let download = receiveFile()
    await time.advanceClock(600)
    transfer.restartDevice(transfer[killedRole])
    await time.advanceClock(1000)
    const [storedBytes, sentBytesAtKill] = [await host.mediaStore.getSizeBytes(DESTINATION_PATH), getSentBytes()]
    assert.ok(storedBytes > 0.5e6 && storedBytes < 1.5e6, `storedBytes ${storedBytes}`)

    if (killedRole === 'camera') transfer.startSender()
    else download = receiveFile()
    await transfer.connectDevices(camera, host)
    await transfer.assertIdenticalCopy(download)
    assert.ok(getSentBytes() - sentBytesAtKill < 1.05 * (2e6 - storedBytes), 'stored bytes were sent again')
  })
}

// Hashing the stored gigabytes would take seconds, so here the digest is the byte count and they are read as zeros.
// The pattern store still checks every byte that is transferred against its offset.
function createLargeFileServices ({ role, sizesByPath, storedBytes }) {
  const mediaStore = createPatternMediaStore(sizesByPath)
  const zeros = new Uint8Array(1e6)
  const readRange = async (path, offset, length) =>
    offset + length <= storedBytes ? zeros.subarray(0, length) : mediaStore.readRange(path, offset, length)

  function createSha256 () {
    const digest = new Float64Array(4)
    return { update: (bytes) => { digest[0] += bytes.length }, digest: () => new Uint8Array(digest.buffer) }
  }
  return { mediaStore: { ...mediaStore, readRange }, crypto: { ...createSeededCrypto(role), createSha256 } }
}

for (const exponent of [31, 32]) {
  test(`a file that crosses 2^${exponent} bytes neither stalls nor ends early`, async () => {
    const [storedBytes, sizeBytes] = [2 ** exponent - 300_000, 2 ** exponent + 300_000]
    const sizesByPath = { [SOURCE_PATH]: sizeBytes, [DESTINATION_PATH]: storedBytes }
    const { time, host, receiveFile } = await setUpTransfer({
      lossRate: 0.1,
      createServices: (role) => createLargeFileServices({ role, sizesByPath, storedBytes })
    })
    assert.equal((await time.advanceUntilSettled(receiveFile())).sizeBytes, sizeBytes)
    assert.equal(await host.mediaStore.getSizeBytes(DESTINATION_PATH), sizeBytes)
  })
}

test('a slow disk holds the sender back, so the receiver buffers no more than its credit', async (context) => {
  const { time, host, receiveFile, assertIdenticalCopy, getSentBytes } =
    await setUpTransfer({ sizeBytes: 2 * CREDIT_BYTES, bytesPerSecond: 50e6 })
  const { append } = host.mediaStore
  context.mock.method(host.mediaStore, 'append', async (...args) => {
    await waitForDelay(time, 3000)
    await append(...args)
  }, { times: 1 })
  const download = receiveFile()
  await time.advanceClock(2900)
  assert.ok(getSentBytes() < 1.1 * CREDIT_BYTES, `sentBytes ${getSentBytes()}`)
  await assertIdenticalCopy(download)
})

test('hashing a stored file lets timers run every few milliseconds', async () => {
  const time = createVirtualTime()
  const clock = time.createClock()
  const store = createPatternMediaStore({ [SOURCE_PATH]: 10e6 })
  let readCount = 0
  function readRange (...args) {
    readCount++
    clock.stepMonotonicClock(2000)
    return store.readRange(...args)
  }
  const hasher = createFileHasher({ clock, crypto: createNodeCrypto(), mediaStore: { readRange } })
  const timerFired = waitForDelay(clock, 0).then(() => readCount)
  const hashing = hasher.hashStoredBytes({ path: SOURCE_PATH, endOffset: 10e6, isCancelled: () => false })
  await time.advanceUntilSettled(hashing)
  assert.deepEqual([await timerFired, readCount], [3, 39])
})
