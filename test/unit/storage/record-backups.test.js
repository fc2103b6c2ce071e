import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AppError } from '#core/foundation/common/app-error.js'
import { COUNT_SCHEMA, defineObject, STRING_SCHEMA } from '#core/foundation/common/schema.js'
import { createRecordBackups } from '#core/foundation/storage/record-backups.js'
import { selectTakeEntities, takesSlice } from '#core/library/takes/takes-slice.js'
import { createStore } from '#core/store.js'
import { createMemoryMediaStore } from '#dev/stand-ins/storage/memory-media-store.js'
import { createFakeLogger } from '#test/fakes/fake-system.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

const FORMAT = { version: 1, schema: defineObject({ id: STRING_SCHEMA, count: COUNT_SCHEMA }) }
const DELAY_MS = 2000
const POLICY = { directory: 'backups', selectEntities: selectTakeEntities, getDelayMs: () => DELAY_MS }

function createFixture (context) {
  const [time, logger, mediaStore] = [createVirtualTime(), createFakeLogger(), createMemoryMediaStore()]
  const store = createStore({ logger })
  const clock = time.createClock()
  const backups = createRecordBackups({ store, clock, logger, mediaStore, format: FORMAT, policy: POLICY })
  context.after(backups.dispose)
  const setCount = (id, count) => store.dispatch(takesSlice.actions.setEntities([{ id, count }]))
  const listPaths = async () => (await mediaStore.list('backups')).map(({ path }) => path)
  return { time, store, mediaStore, backups, setCount, listPaths }
}

test('changes within the delay share one write, and a removal cancels it', async (context) => {
  const { time, store, mediaStore, backups, setCount, listPaths } = createFixture(context)
  const put = context.mock.method(mediaStore, 'put')
  backups.startBackups()
  for (const count of [1, 2, 3]) {
    setCount('a', count)
    await time.advanceClock(DELAY_MS / 4)
  }
  await time.advanceClock(DELAY_MS)
  assert.deepEqual([await backups.loadBackup('a'), put.mock.callCount()], [{ id: 'a', count: 3 }, 1])

  setCount('a', 4)
  store.dispatch(takesSlice.actions.removeEntities(['a']))
  await time.advanceClock(2 * DELAY_MS)
  assert.deepEqual([await listPaths(), put.mock.callCount()], [[], 1])
})

test('a missing backup is written at the start, and one that fails is retried and blocks no other', async (context) => {
  const { time, mediaStore, backups, setCount, listPaths } = createFixture(context)
  const { put } = mediaStore
  const putMock = context.mock.method(mediaStore, 'put', async (path, bytes) => {
    if (path === 'backups/a.json') throw new AppError('storage/write-failed', `path ${path} cannot be written`)
    await put(path, bytes)
  })
  for (const id of ['a', 'b']) setCount(id, 1)
  backups.startBackups()
  await time.advanceClock(3 * DELAY_MS)
  assert.deepEqual(await listPaths(), ['backups/b.json'])

  putMock.mock.restore()
  await time.advanceClock(60_000)
  assert.deepEqual(await listPaths(), ['backups/b.json', 'backups/a.json'])
})
