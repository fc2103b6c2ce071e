import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { concatBytes } from '#core/foundation/common/bytes.js'
import { createMemoryMediaStore } from '#dev/stand-ins/storage/memory-media-store.js'

test('appends, truncations and ranged reads agree with a plain array, and so does the mirror', async () => {
  const operations = fc.array(fc.oneof(fc.uint8Array({ maxLength: 12 }), fc.nat(40)))

  await fc.assert(fc.asyncProperty(operations, fc.nat(40), fc.nat(40), async (operations, offset, length) => {
    let mirroredChunks = []
    let expectedBytes = new Uint8Array()
    const mediaStore = createMemoryMediaStore({
      onFileChange (path, chunks, firstChangedIndex) {
        mirroredChunks = [...mirroredChunks.slice(0, firstChangedIndex), ...chunks.slice(firstChangedIndex)]
      }
    })
    mediaStore.setFreeBytes(1000)
    await mediaStore.put('file', expectedBytes)
    for (const operation of operations) {
      const isTruncation = typeof operation === 'number'
      await mediaStore[isTruncation ? 'truncate' : 'append']('file', operation)
      expectedBytes = isTruncation ? expectedBytes.slice(0, operation) : concatBytes(expectedBytes, operation)
    }
    assert.deepEqual(await mediaStore.readRange('file', offset, length), expectedBytes.slice(offset, offset + length))
    assert.deepEqual(concatBytes(...mirroredChunks.map(({ bytes }) => bytes)), expectedBytes)
    assert.equal(await mediaStore.freeBytes(), 1000 - expectedBytes.length)
  }), { seed: 1, numRuns: 300 })
})

test('a full disk refuses a write and keeps the file', async () => {
  const mediaStore = createMemoryMediaStore()
  mediaStore.setFreeBytes(3)
  await mediaStore.append('takes/a', Uint8Array.of(1, 2))
  await assert.rejects(mediaStore.append('takes/a', Uint8Array.of(3, 4)), { code: 'storage/full' })
  assert.deepEqual(await mediaStore.get('takes/a'), Uint8Array.of(1, 2))
  await mediaStore.remove('takes')
  assert.equal(await mediaStore.freeBytes(), 3)
})

test('a pulled drive hides its files until it is mounted again', async () => {
  const mediaStore = createMemoryMediaStore()
  mediaStore.setDriveMounted(true)
  await mediaStore.put('ssd/a', Uint8Array.of(1))
  mediaStore.setDriveMounted(false)
  await assert.rejects(mediaStore.get('ssd/a'), { code: 'storage/drive-missing' })
  mediaStore.setDriveMounted(true)
  assert.deepEqual(await mediaStore.list('ssd'), [{ path: 'ssd/a', sizeBytes: 1 }])
})
