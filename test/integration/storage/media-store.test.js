import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import { createMemoryMediaStore } from '#dev/stand-ins/storage/memory-media-store.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'
import { createAdapterPhone, createPhoneStorage, PLATFORMS } from '#test/support/adapter-phone.js'

const BYTES = createSeededRandom(1).getBytes(10_000)

const assertBytes = (actual, expected) => assert.deepEqual([...actual], [...expected])

function createPhoneMediaStore (context, platform) {
  const phone = createAdapterPhone(context, { platform })
  const { state } = phone.disk
  state.maxReadBytes = 4096
  return { ...createPhoneStorage(phone).mediaStore, state, setFreeBytes (byteCount) { state.freeBytes = byteCount } }
}

const STORE_FACTORIES = {
  'iOS adapter': (context) => createPhoneMediaStore(context, 'ios'),
  'Android adapter': (context) => createPhoneMediaStore(context, 'android'),
  'in-memory stand-in': () => createMemoryMediaStore()
}

for (const [name, createStore] of Object.entries(STORE_FACTORIES)) {
  describe(`mediaStore contract: ${name}`, () => {
    test('ranges cross appends and end with the file', async (context) => {
      const mediaStore = createStore(context)
      await mediaStore.append('takes/a/proxy.mp4', BYTES.subarray(0, 3000))
      await mediaStore.append('takes/a/proxy.mp4', BYTES.subarray(3000))

      assertBytes(await mediaStore.readRange('takes/a/proxy.mp4', 10, 9000), BYTES.subarray(10, 9010))
      assertBytes(await mediaStore.readRange('takes/a/proxy.mp4', 9990, 100), BYTES.subarray(9990))
      assertBytes(await mediaStore.readRange('takes/a/proxy.mp4', 10_000, 100), [])
    })

    test('put, truncate, move, list and remove agree', async (context) => {
      const mediaStore = createStore(context)
      await mediaStore.put('takes/a/one', BYTES)
      await mediaStore.put('takes/a/one', BYTES.subarray(5))
      await mediaStore.truncate('takes/a/one', 4)
      await mediaStore.move('takes/a/one', 'takes/b/two')

      assertBytes(await mediaStore.get('takes/b/two'), BYTES.subarray(5, 9))
      assert.deepEqual(await mediaStore.list('takes'), [{ path: 'takes/b/two', sizeBytes: 4 }])

      await mediaStore.remove('takes/a')
      await mediaStore.put('takes/three', BYTES)
      await mediaStore.put('takes/b/c/four', BYTES)
      assert.deepEqual(await mediaStore.listDirectories('takes'), ['b'])

      await mediaStore.remove('takes')
      await mediaStore.remove('takes')
      assert.equal(await mediaStore.getSizeBytes('takes/b/two'), null)
      assert.deepEqual(await mediaStore.list('takes'), [])
      assert.deepEqual(await mediaStore.listDirectories('takes'), [])
    })

    test('a put on a full disk keeps the previous file', async (context) => {
      const mediaStore = createStore(context)
      await mediaStore.put('record', BYTES.subarray(0, 4))
      mediaStore.setFreeBytes(0)

      await assert.rejects(mediaStore.put('record', BYTES), { code: 'storage/full' })
      assertBytes(await mediaStore.get('record'), BYTES.subarray(0, 4))
    })

    test('an escaping path, a missing file and a missing drive each have their code', async (context) => {
      const mediaStore = createStore(context)

      for (const path of ['../key', 'takes/../../key', '/key', '']) {
        await assert.rejects(mediaStore.get(path), { code: 'storage/invalid-path' })
      }
      await assert.rejects(mediaStore.get('absent'), { code: 'storage/not-found' })
      await assert.rejects(mediaStore.append('ssd/clip.mp4', BYTES), { code: 'storage/drive-missing' })
    })
  })
}

for (const platform of PLATFORMS) {
  test(`${platform} reads past 2^32 bytes on a selected drive`, async (context) => {
    const mediaStore = createPhoneMediaStore(context, platform)
    await mediaStore.selectDrive()
    await mediaStore.put('ssd/clip.mp4', BYTES)
    await mediaStore.truncate('ssd/clip.mp4', 2 ** 32)
    await mediaStore.append('ssd/clip.mp4', BYTES)

    assertBytes(await mediaStore.readRange('ssd/clip.mp4', 2 ** 32 + 1, 8), BYTES.subarray(1, 9))
  })

  test(`${platform} reports a drive unplugged during a read or an append, then reads it again`, async (context) => {
    const mediaStore = createPhoneMediaStore(context, platform)
    await mediaStore.selectDrive()
    await mediaStore.put('ssd/clip.mp4', BYTES)

    // Each operation has found its file by now, so the library's call is the one that fails.
    const operations = [mediaStore.get('ssd/clip.mp4'), mediaStore.append('ssd/clip.mp4', BYTES)]
    mediaStore.state.isDriveConnected = false
    await Promise.all(operations.map((operation) => assert.rejects(operation, { code: 'storage/drive-missing' })))
    mediaStore.state.isDriveConnected = true
    assertBytes(await mediaStore.get('ssd/clip.mp4'), BYTES)
  })
}
