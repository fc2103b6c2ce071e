import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { createJournal } from '#core/shoot/journal/journal.js'
import { listSwitches } from '#core/shoot/journal/take-state.js'

import { createSwitchEvent, START_EVENT, TAKE_ID } from './journal-fixtures.js'

const createTestJournal = (wallTimeMs = 0) =>
  createJournal({ takeId: TAKE_ID, clock: { getWallTimeMs: () => wallTimeMs }, onBatch () {} })

function copyEvents (source, destination) {
  while (destination.isBehind(source.getVersion().versionVector)) {
    destination.mergeBatch(source.findMissingEvents(destination.getVersion().versionVector).batch)
  }
}

test('copies from hosts that each lost their journal merge in any order, with every event once', () => {
  const runArbitrary = fc.record({ switchCount: fc.integer({ min: 0, max: 120 }), mergeOrder: fc.nat() })
  fc.assert(fc.property(fc.array(runArbitrary, { minLength: 1, maxLength: 5 }), (runs) => {
    let frameCount = 0
    const copies = runs.map(({ switchCount, mergeOrder }, runIndex) => {
      const journal = createTestJournal(1000 * (runIndex + 1))
      journal.mergeBatch({ segmentId: 0, startIndex: 0, events: [START_EVENT] })
      for (let index = 0; index < switchCount; index++) journal.appendEvent(createSwitchEvent(frameCount++))
      return { journal, mergeOrder }
    }).sort((left, right) => left.mergeOrder - right.mergeOrder)

    const merged = createTestJournal()
    for (const { journal } of copies) copyEvents(journal, merged)

    const { lastSwitch } = merged.getTake()
    assert.deepEqual(listSwitches(lastSwitch).map(({ atFrame }) => atFrame), [...Array(frameCount).keys()])
    assert.equal(lastSwitch?.atFrame ?? -1, frameCount - 1)
  }), { seed: 1 })
})

test('a repeated batch and a batch after a gap change nothing', () => {
  const [source, copy] = [createTestJournal(), createTestJournal()]
  const batches = [START_EVENT, createSwitchEvent(1), createSwitchEvent(2)].map(source.appendEvent)

  const results = [1, 0, 0, 2, 1, 2].map((index) => copy.mergeBatch(batches[index]))

  assert.deepEqual(results, [false, true, false, false, true, true])
  assert.deepEqual(copy.getTake(), source.getTake())
})

test('a switch shares every earlier one instead of copying it', () => {
  const journal = createTestJournal()
  for (const event of [START_EVENT, createSwitchEvent(1)]) journal.appendEvent(event)
  const { lastSwitch } = journal.getTake()

  journal.appendEvent(createSwitchEvent(2))

  assert.equal(journal.getTake().lastSwitch.previous, lastSwitch)
})

test('events that cannot form a take are refused whole', () => {
  const changeHeader = (changes) => ({ type: 'start', take: { ...START_EVENT.take, ...changes } })
  const invalidEventLists = [
    [createSwitchEvent(1)],
    [START_EVENT, START_EVENT],
    [START_EVENT, { type: 'stop', stopUs: 0 }],
    [changeHeader({ id: START_EVENT.take.sessionId })],
    [changeHeader({ createdAt: '2027-99-99T00:00:00.000Z' })]
  ]
  for (const events of invalidEventLists) {
    const journal = createTestJournal()
    const batch = { segmentId: 0, startIndex: 0, events }
    assert.throws(() => journal.mergeBatch(batch), { code: 'session/invalid-journal' })
    assert.equal(journal.getTake(), null)
  }
})
