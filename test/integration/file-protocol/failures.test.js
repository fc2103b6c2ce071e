import assert from 'node:assert/strict'
import { test } from 'node:test'

import { waitForDelay } from '#core/foundation/common/timers.js'
import { DESTINATION_PATH, generateBytes, setUpTransfer, SOURCE_PATH } from './file-fixtures.js'

const DAMAGED_COPIES = { 'has wrong bytes': new Uint8Array(50_000), 'is too long': generateBytes(300_000) }

for (const [name, bytes] of Object.entries(DAMAGED_COPIES)) {
  test(`a stored part that ${name} is downloaded again`, async () => {
    const { host, receiveFile, assertIdenticalCopy } = await setUpTransfer({ sizeBytes: 200_000 })
    await host.mediaStore.put(DESTINATION_PATH, bytes)
    await assertIdenticalCopy(receiveFile())
  })
}

test('a file whose hash never matches is refused and removed', async (context) => {
  const { time, host, camera, receiveFile } = await setUpTransfer({ sizeBytes: 50_000 })
  context.mock.method(camera.crypto, 'createSha256', () => ({ update () {}, digest: () => new Uint8Array(32) }))
  await assert.rejects(time.advanceUntilSettled(receiveFile()), { code: 'file/hash-mismatch' })
  assert.equal(await host.mediaStore.getSizeBytes(DESTINATION_PATH), null)
})

test('a file id is never used as a path', async () => {
  const { time, host, receiveFile } = await setUpTransfer({ sizeBytes: 1000 })
  await assert.rejects(time.advanceUntilSettled(receiveFile({ fileId: SOURCE_PATH })), { code: 'file/unavailable' })
  assert.equal(await host.mediaStore.getSizeBytes(DESTINATION_PATH), null)
})

const INTERRUPTIONS = {
  'the source is withdrawn': {
    expectedError: { code: 'file/unavailable' },
    setFault: ({ source }, isFaulty) => { source.path = isFaulty ? null : SOURCE_PATH }
  },
  'the source cannot be read': {
    expectedError: { code: 'file/source-failed', params: { sourceCode: 'storage/not-found' } },
    setFault: ({ camera }, isFaulty) =>
      camera.mediaStore.move(...isFaulty ? [SOURCE_PATH, 'moved.mp4'] : ['moved.mp4', SOURCE_PATH])
  },
  'the disk is full': {
    expectedError: { code: 'storage/full' },
    setFault: ({ host }, isFaulty) => host.mediaStore.setFreeBytes(isFaulty ? 0 : 1e9)
  }
}

for (const [name, { expectedError, setFault }] of Object.entries(INTERRUPTIONS)) {
  test(`when ${name}, the download fails, keeps its bytes and can be resumed`, async () => {
    const transfer = await setUpTransfer({ sizeBytes: 1.5e6 })
    const { time, host, receiveFile, assertIdenticalCopy } = transfer
    const download = receiveFile()
    await time.advanceClock(300)
    await setFault(transfer, true)
    await assert.rejects(time.advanceUntilSettled(download), expectedError)
    assert.ok(await host.mediaStore.getSizeBytes(DESTINATION_PATH) > 0)

    await setFault(transfer, false)
    await assertIdenticalCopy(receiveFile())
  })
}

test('an abort stops the sender', async () => {
  const { time, receiveFile, getSentBytes } = await setUpTransfer({ sizeBytes: 2e6 })
  const abortController = new AbortController()
  time.scheduleTimeout(() => abortController.abort(), 200)
  const download = receiveFile({ signal: abortController.signal })
  await assert.rejects(time.advanceUntilSettled(download), { code: 'link/cancelled' })
  await time.advanceClock(2000)
  assert.ok(getSentBytes() < 0.6e6, `sentBytes ${getSentBytes()}`)
})

test('a download that starts while an aborted one is still writing continues after that write', async (context) => {
  const { time, host, receiveFile, assertIdenticalCopy } = await setUpTransfer({ sizeBytes: 600_000 })
  const { append } = host.mediaStore
  const slowAppend = context.mock.method(host.mediaStore, 'append', (...args) =>
    waitForDelay(time, 100).then(() => append(...args)))
  const remove = context.mock.method(host.mediaStore, 'remove')
  const abortController = new AbortController()
  const abortedDownload = assert.rejects(receiveFile({ signal: abortController.signal }), { code: 'link/cancelled' })
  await time.advanceUntil(() => slowAppend.mock.callCount() === 1)
  abortController.abort()

  await assertIdenticalCopy(receiveFile())
  await abortedDownload
  assert.equal(remove.mock.callCount(), 0)
})
