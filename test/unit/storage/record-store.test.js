import assert from 'node:assert/strict'
import { test } from 'node:test'

import { COUNT_SCHEMA, defineObject } from '#core/foundation/common/schema.js'
import { createRecordStore } from '#core/foundation/storage/record-store.js'
import { createFakeKeyValueStore } from '#test/fakes/fake-key-value-store.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

const FORMAT = { version: 1, schema: defineObject({ count: COUNT_SCHEMA }) }
const UNREADABLE_TEXTS = {
  'truncated JSON': '{"formatVersion":1,"da',
  'a newer format version': '{"formatVersion":2,"data":{"count":1}}',
  'a schema violation': '{"formatVersion":1,"data":{"count":"1"}}'
}

function createFixture () {
  const keyValueStore = createFakeKeyValueStore()
  const reportedCodes = []
  const recordStore = createRecordStore({
    keyValueStore,
    clock: createVirtualTime().createClock(),
    onUnreadableRecord: (error) => reportedCodes.push(error.code)
  })
  return { items: keyValueStore.items, recordStore, reportedCodes }
}

test('a record is stored with its format version, and the last save wins', async () => {
  const { items, recordStore } = createFixture()
  await Promise.all([1, 2].map((count) => recordStore.saveRecord('counter', FORMAT, { count })))

  assert.equal(items.get('counter'), '{"formatVersion":1,"data":{"count":2}}')
  assert.deepEqual(await recordStore.loadRecord('counter', FORMAT), { count: 2 })
})

for (const [cause, text] of Object.entries(UNREADABLE_TEXTS)) {
  test(`a record with ${cause} is reported, hides no other record, and survives a save`, async () => {
    const { items, recordStore, reportedCodes } = createFixture()
    items.set('counter/a', text)
    await recordStore.saveRecord('counter/b', FORMAT, { count: 1 })

    assert.deepEqual(await recordStore.loadRecords('counter/', FORMAT), [{ count: 1 }])
    assert.deepEqual(reportedCodes, ['storage/unreadable-record'])

    await recordStore.saveRecord('counter/a', FORMAT, { count: 2 })
    assert.ok([...items.values()].includes(text))
  })
}
