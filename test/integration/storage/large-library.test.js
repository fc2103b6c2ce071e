// The cost of a large library, counted in store changes, recomputations and storage calls.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { buildPhoto } from '#core/capture/recordings/recording.js'
import { selectAllRecordings, selectRecordingEntities } from '#core/capture/recordings/recordings-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { createUuid } from '#core/foundation/common/uuid.js'
import { findClip, listProxyPaths } from '#core/library/takes/take.js'
import { selectAllTakes, selectClipEntries, selectTakeEntities } from '#core/library/takes/takes-slice.js'
import { selectIncomingTransfers } from '#core/library/transfers/transfer-selectors.js'
import { selectVaultItems } from '#core/library/vault/vault-items.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'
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

async function createLibrary (context, type, { entityCount = ENTITY_COUNT, ...options } = {}) {
  const { buildEntity, listPaths } = { ...COLLECTIONS[type], ...options }
  const { time, addDevice } = createCheckedRig(context)
  const device = await addDevice({ tier: 'pro' })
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
      const { time, device, keyValueStore, mediaStore, entities, ids } =
        await createLibrary(context, type, { entityCount: 3 })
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
    const { device, mediaStore, entities, ids } = await createLibrary(context, type, { entityCount: 3 })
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

function buildPendingTake (services, index) {
  const id = createUuid(services.crypto)
  const pendingClip = { id, slot: 2, proxyId: id, proxyPath: null, proxyBytesReceived: 0 }
  return buildReadyTake({ number: index + 1, clips: [{ slot: 1 }, pendingClip] })
}

test('a launch measures the downloads of pending takes without listing every take', async (context) => {
  const { device, mediaStore } = await createLibrary(context, 'take', { entityCount: 3, buildEntity: buildPendingTake })
  const list = context.mock.method(mediaStore, 'list')
  await device.restartApp()
  assert.ok(list.mock.calls.every((call) => call.arguments[0] !== 'takes'))
})

test('Roll describes no pending transfer again', async (context) => {
  const { time, device } = await createLibrary(context, 'take', { entityCount: 3, buildEntity: buildPendingTake })
  device.controllers.membership.enterRole('lead')
  await time.advanceClock(2000)
  const transfers = device.select(selectIncomingTransfers)
  await device.controllers.session.startTake()
  await time.advanceClock(2000)

  assert.deepEqual([transfers.length, device.select(selectAllRecordings).length], [3, 1])
  assert.equal(device.select(selectIncomingTransfers), transfers)
})

test('an edit of a vault take does not list the files of the vault again', async (context) => {
  const buildEntity = (services, index) => buildReadyTake({ number: index + 1, isInVault: true })
  const { device, ids } = await createLibrary(context, 'take', { entityCount: 3, buildEntity })
  const items = device.select(selectVaultItems)
  await device.controllers.takes.writers.edit.updateEdit(ids[0], { soundMode: 'mix' })

  assert.equal(items.size, 9)
  assert.equal(device.select(selectVaultItems), items)
})

test('finding the takes of a clip reads only those takes and the ones that changed', () => {
  const random = createSeededRandom(1)
  const pickClip = () => ({ deviceId: random.pickItem(['a', 'b']), id: `clip-${random.getInteger(0, ENTITY_COUNT)}` })
  const readIds = new Set()

  function buildObservedTake (number) {
    const [id, clips] = [`take-${number}`, [pickClip(), pickClip()]]
    return [id, { id, number, get clips () { return readIds.add(id) && clips } }]
  }
  const buildState = (entities) => ({ takes: { ids: Object.keys(entities), entities } })
  let entities = Object.fromEntries(Array.from({ length: ENTITY_COUNT }, (_, number) => buildObservedTake(number)))
  selectClipEntries(buildState(entities), pickClip())

  for (let step = 0; step < 200; step++) {
    const [changedId, take] = buildObservedTake(random.getInteger(0, ENTITY_COUNT))
    entities = { ...entities, [changedId]: take }
    if (step % 3 === 0) delete entities[changedId]
    const clip = pickClip()
    const takes = Object.values(entities).sort((left, right) => left.number - right.number)
    const expectedTakes = takes.filter((other) => findClip(other, clip))
    const maxReadCount = 1 + takes.filter(({ clips }) => clips.some(({ id }) => id === clip.id)).length
    readIds.clear()
    const entries = selectClipEntries(buildState(entities), clip)

    assert.ok(readIds.size <= maxReadCount, `step ${step} read ${readIds.size} takes`)
    assert.deepEqual(entries.map((entry) => entry.take), expectedTakes)
  }
})
