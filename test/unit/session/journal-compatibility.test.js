// Journals that a newer release wrote.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { parseKnownFields } from '#core/foundation/common/schema.js'
import { BATCH_SCHEMA } from '#core/shoot/journal/journal-schemas.js'
import { createJournal } from '#core/shoot/journal/journal.js'

import { createSwitchEvent, START_EVENT, TAKE_ID } from './journal-fixtures.js'

const createBatch = (events) => ({ segmentId: 0, startIndex: 0, events })

function mergeEvents (events) {
  const journal = createJournal({ takeId: TAKE_ID, onBatch () {} })
  journal.mergeBatch(parseKnownFields(BATCH_SCHEMA, createBatch(events)).value)
  return journal
}

function listEvents (addedFields) {
  const camera = { ...START_EVENT.take.cameras[0], ...addedFields }
  return [
    { type: 'start', take: { ...START_EVENT.take, cameras: [camera], ...addedFields } },
    createSwitchEvent(5),
    { type: 'camera', camera: { ...camera, deviceId: TAKE_ID, slot: 2, wasLost: false } },
    { type: 'marker', marker: { id: TAKE_ID, atMs: 40, source: 'voice', ...addedFields } },
    { type: 'stop', stopUs: 2e6 }
  ].map((event) => ({ ...event, ...addedFields }))
}

test('unknown fields and event types are relayed unchanged, and do not change the take', () => {
  const events = [
    ...listEvents({ lens: { focalLengthsMm: [24] } }), { type: 'caption', stopUs: 0 }, { type: 'toString' }
  ]
  const journal = mergeEvents(events)

  assert.deepEqual(journal.findMissingEvents([]).batch.events, events)
  assert.deepEqual(journal.getTake(), { ...mergeEvents(listEvents({})).getTake(), header: events[0].take })
})

test('a malformed event of a known type does not pass as an unknown one', () => {
  for (const event of [{ type: 'switch', atFrame: 1, slot: 9 }, { type: 'stop' }, { type: '' }, { type: 1 }, {}]) {
    assert.ok(parseKnownFields(BATCH_SCHEMA, createBatch([event])).violation, JSON.stringify(event))
  }
})

test('an unknown event cannot replace the start event', () => {
  assert.throws(() => mergeEvents([{ ...START_EVENT, type: 'restart' }]), { code: 'session/invalid-journal' })
})

test('large unknown events are relayed in batches that fit in a message', () => {
  const events = [
    START_EVENT, ...[1500, 1500, 1500, 6000, 10].map((count) => ({ type: 'caption', text: 'é'.repeat(count) }))
  ]
  const journal = mergeEvents(events)
  const batchLengths = []
  for (let eventCount = 0; eventCount < events.length; eventCount += batchLengths.at(-1)) {
    const { batch, hasMore } = journal.findMissingEvents([{ segmentId: 0, eventCount }])
    batchLengths.push(batch.events.length)
    assert.equal(hasMore, eventCount + batch.events.length < events.length)
  }
  assert.deepEqual(batchLengths, [3, 1, 1, 1])
})
