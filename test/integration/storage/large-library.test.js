// The cost of launching with, and deleting, a large library, in store changes and storage calls.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { buildPhoto } from '#core/capture/recordings/recording.js'
import { selectAllRecordings, selectRecordingEntities } from '#core/capture/recordings/recordings-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { listProxyPaths } from '#core/library/takes/take.js'
import { selectAllTakes, selectTakeEntities } from '#core/library/takes/takes-slice.js'
import { buildReadyTake } from '#test/support/editor-takes.js'
import { listFiles } from '#test/support/recording-rig.js'
import { createCheckedRig } from '#test/support/test-rig.js'

const ENTITY_COUNT = 120
const FILE_BYTES = new Uint8Array(1)

const COLLECTIONS = {
  take: {
    directories: ['takes', 'take-backups'],
    buildEntity: (services, index) => buildReadyTake({ number: index + 1 }),
    listPaths: ({ clips }) => listProxyPaths(clips),
    selectAll: selectAllTakes,
    selectEntities: selectTakeEntities,
    deleteEntities: ({ takes }, ids) => takes.deleteTakes(ids)
  },
  recording: {
    directories: ['photos', 'recording-records'],
    buildEntity: ({ clock, crypto }) =>
      ({ ...buildPhoto({ clock, crypto, format: 'JPEG' }), status: 'complete', sizeBytes: FILE_BYTES.length }),
    listPaths: ({ path }) => [path],
    selectAll: selectAllRecordings,
    selectEntities: selectRecordingEntities,
    deleteEntities: ({ recordings }, ids) => recordings.deleteRecordings(ids)
  }
}

async function createLibrary (context, type, entityCount = ENTITY_COUNT) {
  const { buildEntity, listPaths } = COLLECTIONS[type]
  const { time, addDevice } = createCheckedRig(context)
  const device = await addDevice()
  const { keyValueStore, mediaStore } = device.services
  const entities = Array.from({ length: entityCount }, (_, index) => buildEntity(device.services, index))
  for (const data of entities) {
    await keyValueStore.setItem(`${type}/${data.id}`, JSON.stringify({ formatVersion: 2, data }))
    for (const path of listPaths(data)) await mediaStore.put(path, FILE_BYTES)
  }
  await device.restartApp()
  await time.advanceClock(1000)
  return { time, device, keyValueStore, mediaStore, entities, ids: entities.map(({ id }) => id) }
}

for (const [type, collection] of Object.entries(COLLECTIONS)) {
  const { directories, listPaths, selectAll, selectEntities, deleteEntities } = collection

  test(`a launch reads ${type}s in batches, and lists no take's directory`, async (context) => {
    const { device, keyValueStore, mediaStore } = await createLibrary(context, type)
    const [getItem, list] = [context.mock.method(keyValueStore, 'getItem'), context.mock.method(mediaStore, 'list')]
    await device.restartApp()
    const listArguments = ({ mock }, prefix) =>
      mock.calls.map((call) => call.arguments[0]).filter((argument) => argument.startsWith(prefix))

    assert.equal(device.select(selectAll).length, ENTITY_COUNT)
    assert.deepEqual([listArguments(getItem, `${type}/`), listArguments(list, 'takes')], [[], []])
  })

  test(`deleting ${ENTITY_COUNT} ${type}s changes the store once a batch, and leaves no file`, async (context) => {
    const { time, device, keyValueStore, ids } = await createLibrary(context, type)
    const setItem = context.mock.method(keyValueStore, 'setItem')
    const handleChange = context.mock.fn()
    subscribeToSelector(device.runtime.store, selectEntities, handleChange)
    await deleteEntities(device.controllers, ids)
    await time.advanceClock(100)

    const numberWrites = setItem.mock.calls.filter((call) => call.arguments[0] === 'highest-take-number')
    assert.deepEqual([handleChange.mock.callCount(), numberWrites.length], [3, type === 'take' ? 3 : 0])
    for (const directory of directories) assert.deepEqual(await listFiles(device, directory), [])
    await device.restartApp()
    assert.deepEqual(device.select(selectAll), [])
    assert.equal(device.controllers.takes.getNextTakeNumber(), type === 'take' ? ENTITY_COUNT + 1 : 1)
  })

  test(`after a kill at any write of a deletion, each ${type} is either whole or gone`, async (context) => {
    for (let writeIndex = 0, isKilled = true; isKilled; writeIndex++) {
      const { time, device, keyValueStore, mediaStore, entities, ids } = await createLibrary(context, type, 3)
      let remainingWriteCount = writeIndex
      const writeMethods = [[keyValueStore, 'setItem'], [keyValueStore, 'removeItem'], [mediaStore, 'remove']]
      for (const [service, name] of writeMethods) {
        const write = service[name]
        service[name] = (...args) => remainingWriteCount-- === 0 ? new Promise(device.killApp) : write(...args)
      }
      deleteEntities(device.controllers, ids.slice(1))
      await time.advanceClock(100)
      isKilled = !device.isRunning()
      remainingWriteCount = -1
      await device.restartApp()

      const expectedEntities = writeIndex === 0 ? entities : entities.slice(0, 1)
      const paths = (await listFiles(device, directories[0])).map(({ path }) => path)
      assert.deepEqual(device.select(selectAll), expectedEntities, `writeIndex ${writeIndex}`)
      assert.deepEqual([paths, device.listShownNoticeCodes()], [expectedEntities.flatMap(listPaths), []])
    }
  })

  test(`a ${type} whose files cannot be removed stays, and the others of its batch go`, async (context) => {
    const { device, mediaStore, entities, ids } = await createLibrary(context, type, 3)
    const { remove } = mediaStore
    const [failingPath] = listPaths(entities[1])
    const error = new AppError('storage/write-failed', `path ${failingPath} cannot be removed`)
    mediaStore.remove = (path) => failingPath.startsWith(path) ? Promise.reject(error) : remove(path)
    await deleteEntities(device.controllers, ids)
    assert.deepEqual(device.listShownNoticeCodes(), ['storage/write-failed'])

    mediaStore.remove = remove
    await device.restartApp()
    assert.deepEqual(device.select(selectAll), [entities[1]])
  })
}
