import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { test } from 'node:test'

import { COUNT_SCHEMA, defineArray, defineObject } from '#core/foundation/common/schema.js'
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
  return { keyValueStore, items: keyValueStore.items, recordStore, reportedCodes }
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

for (const [data, expectedMessage] of [
  [{ count: -1 }, /data\.count is -1, expected >=0/],
  [{ count: NaN }, /data\.count is NaN/],
  [{ count: 1, total: 2 }, /data\.total is not a declared property/]
]) {
  test(`saving ${JSON.stringify(data)} is refused, and keeps the stored record`, async () => {
    const { recordStore } = createFixture()
    await recordStore.saveRecord('counter', FORMAT, { count: 1 })

    await assert.rejects(recordStore.saveRecord('counter', FORMAT, data), expectedMessage)
    assert.deepEqual(await recordStore.loadRecord('counter', FORMAT), { count: 1 })
  })
}

test('a value that cannot be read hides no other record of its batch', async (context) => {
  const { keyValueStore, recordStore, reportedCodes } = createFixture()
  for (const count of [1, 2, 3]) await recordStore.saveRecord(`counter/${count}`, FORMAT, { count })
  const { getItem } = keyValueStore
  const readItem = (key) => key === 'counter/2' ? Promise.reject(new Error('the row is too large')) : getItem(key)
  context.mock.method(keyValueStore, 'getItem', readItem)
  context.mock.method(keyValueStore, 'getItems', (keys) => Promise.all(keys.map(readItem)))

  assert.deepEqual(await recordStore.loadRecords('counter/', FORMAT), [{ count: 1 }, { count: 3 }])
  assert.deepEqual(reportedCodes, ['storage/unreadable-record'])
})

test('each earlier version is migrated step by step, and a failed migration hides only its own record', async () => {
  const { items, recordStore, reportedCodes } = createFixture()
  const migrations = { 1: ({ text }) => ({ total: Number(text.trim()) }), 2: ({ total }) => ({ count: total }) }
  const storedRecords = [[1, { text: '1' }], [2, { total: 2 }], [3, { count: 3 }], [1, {}], [0, { count: 4 }]]
  storedRecords.forEach(([formatVersion, data], index) =>
    items.set(`counter/${index}`, JSON.stringify({ formatVersion, data })))

  const records = await recordStore.loadRecords('counter/', { ...FORMAT, version: 3, migrations })
  assert.deepEqual([records, reportedCodes.length], [[{ count: 1 }, { count: 2 }, { count: 3 }], 2])
})

test('with a fallback value, a list loses only its invalid item, and its text is kept', async () => {
  const { items, recordStore } = createFixture()
  const format = { version: 1, schema: defineArray(FORMAT.schema) }
  const text = '{"formatVersion":1,"data":[{"count":1},{"count":null},{"count":3}]}'
  items.set('counters', text)

  assert.deepEqual(await recordStore.loadRecord('counters', format, []), [{ count: 1 }, { count: 3 }])
  await recordStore.saveRecord('counters', format, [])
  assert.ok([...items.values()].includes(text))
})

test('validation generates no code', () => {
  const source = `
    import { TAKE_FORMAT } from '#core/library/takes/take-format.js'
    import { findSchemaViolation } from '#core/foundation/common/schema.js'
    process.stdout.write(findSchemaViolation(TAKE_FORMAT.schema, { id: 'secret' }))`
  const flags = ['--disallow-code-generation-from-strings', '--input-type=module']

  assert.match(`${execFileSync(process.execPath, [...flags, '-e', source])}`, /^data\.id is a string of length 6,/)
})
