import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AppError } from '#core/foundation/common/app-error.js'
import { decodeUtf8, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { createJournalStore } from '#core/shoot/journal/journal-store.js'
import { createMemoryMediaStore } from '#dev/stand-ins/storage/memory-media-store.js'
import { createFakeLogger } from '#test/fakes/fake-system.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

import { createSwitchEvent, START_EVENT, TAKE_ID } from './journal-fixtures.js'

const PATH = 'journal.jsonl'
const EVENTS = [START_EVENT, createSwitchEvent(1), createSwitchEvent(2)]

function setUpStore () {
  const mediaStore = createMemoryMediaStore()
  const time = createVirtualTime()
  const errorCodes = []
  const reportError = ({ code }) => errorCodes.push(code)
  const journalStore = createJournalStore({
    clock: time.createClock(),
    mediaStore,
    logger: createFakeLogger(),
    notices: { reportError, holdError: reportError },
    getPath: () => PATH
  })
  const loadJournal = () => journalStore.loadJournal(TAKE_ID)
  return { time, mediaStore, errorCodes, journal: journalStore.createJournal(TAKE_ID), loadJournal }
}

test('a file cut at any byte keeps its whole lines and accepts the rest again', async () => {
  const { mediaStore, errorCodes, journal, loadJournal } = setUpStore()
  const batches = EVENTS.map(journal.appendEvent)
  await journal.flushEvents()
  const bytes = await mediaStore.get(PATH)
  const lines = decodeUtf8(bytes).trim().split('\n')

  for (let sizeBytes = 0; sizeBytes <= bytes.length; sizeBytes++) {
    await mediaStore.put(PATH, bytes.subarray(0, sizeBytes))
    const restored = await loadJournal()
    const wholeLineCount = lines.filter((line) => decodeUtf8(bytes.subarray(0, sizeBytes)).includes(line)).length
    assert.equal(restored.getVersion().versionVector[0]?.eventCount ?? 0, wholeLineCount)

    batches.forEach(restored.mergeBatch)
    assert.deepEqual((await loadJournal()).getTake(), journal.getTake())
  }
  assert.deepEqual(errorCodes, [])
})

test('failed writes are reported once, and the next write stores their events', async (context) => {
  const { mediaStore, errorCodes, journal, loadJournal } = setUpStore()
  const { append } = mediaStore
  context.mock.method(mediaStore, 'append', async (path, bytes) => {
    await append(path, bytes.subarray(0, 40))
    throw new AppError('storage/full', 'no space')
  }, { times: 2 })

  EVENTS.forEach(journal.appendEvent)

  assert.deepEqual((await loadJournal()).getTake(), journal.getTake())
  assert.deepEqual(errorCodes, ['storage/full'])
})

test('unwritten events are part of a loaded journal, and are stored without a further event', async () => {
  const { time, mediaStore, journal, loadJournal } = setUpStore()
  mediaStore.setWriteFailing(true)
  EVENTS.forEach(journal.appendEvent)
  assert.deepEqual((await loadJournal()).getTake(), journal.getTake())
  assert.equal(journal.isStored(), false)

  mediaStore.setWriteFailing(false)
  await time.advanceClock(1000)

  assert.equal(decodeUtf8(await mediaStore.get(PATH)).trim().split('\n').length, EVENTS.length)
  assert.equal(journal.isStored(), true)
})

test('a line of another format version is reported and kept', async () => {
  const { mediaStore, errorCodes, loadJournal } = setUpStore()
  const line = '{"formatVersion":2,"data":{}}'
  await mediaStore.put(PATH, encodeUtf8(line))

  const journal = await loadJournal()
  journal.appendEvent(START_EVENT)
  await journal.flushEvents()

  assert.deepEqual(errorCodes, ['storage/unreadable-record'])
  assert.equal(decodeUtf8(await mediaStore.get(PATH)).split('\n')[0], line)
})
