import assert from 'node:assert/strict'
import { test } from 'node:test'

import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { noticesSlice, selectNotices } from '#core/foundation/notices/notices-slice.js'
import { createStore } from '#core/store.js'
import { createFakeLogger } from '#test/fakes/fake-system.js'

const selectNoticeCount = (state) => selectNotices(state).length

function createTestStore () {
  const logger = createFakeLogger()
  const store = createStore({ logger })
  return {
    store,
    addNotice: (id) => store.dispatch(noticesSlice.actions.addNotice({ id })),
    removeNotice: (id) => store.dispatch(noticesSlice.actions.removeNotice(id)),
    listErrorMessages: () => logger.errors.map(({ error }) => error.message)
  }
}

test('a dispatch from a subscriber changes the state at once, and runs no subscriber inside it', () => {
  const { store, addNotice } = createTestStore()
  const calls = []
  subscribeToSelector(store, selectNoticeCount, (count) => calls.push(`first ${count}`))
  subscribeToSelector(store, selectNoticeCount, (count) => {
    if (count === 1) addNotice('b')
    calls.push(`second ${count}, state ${selectNoticeCount(store.getState())}`)
  })
  subscribeToSelector(store, selectNoticeCount, (count) => calls.push(`third ${count}`))

  addNotice('a')
  assert.deepEqual(calls, ['first 1', 'second 1, state 2', 'third 2', 'first 2', 'second 2, state 2'])
})

test('a selector, a listener or a plain subscriber that throws is logged, and the others still run', () => {
  const { store, addNotice, listErrorMessages } = createTestStore()
  const counts = []
  subscribeToSelector(store, (state) => selectNoticeCount(state) > 0 && assert.fail('selector'), () => {})
  subscribeToSelector(store, selectNoticeCount, () => assert.fail('listener'))
  store.subscribe(() => assert.fail('subscriber'))
  subscribeToSelector(store, selectNoticeCount, (count) => counts.push(count))

  addNotice('a')
  addNotice('b')
  assert.deepEqual(counts, [1, 2])
  assert.deepEqual(listErrorMessages(), ['selector', 'listener', 'subscriber'], 'a continuing failure is logged once')
})

test('an endless dispatch cycle is stopped and its actions are named', () => {
  const { store, addNotice, removeNotice, listErrorMessages } = createTestStore()
  const unsubscribe = subscribeToSelector(store, selectNoticeCount, (count) =>
    count ? removeNotice('a') : addNotice('a'))

  addNotice('a')
  assert.deepEqual(listErrorMessages(), [
    'subscribers still dispatch notices/addNotice, notices/removeNotice after 100 passes'
  ])

  unsubscribe()
  const counts = []
  subscribeToSelector(store, selectNoticeCount, (count) => counts.push(count))
  addNotice('b')
  assert.deepEqual(counts, [2])
})

test('a subscriber that is removed during a pass does not run in it', () => {
  const { store, addNotice, listErrorMessages } = createTestStore()
  store.subscribe(() => unsubscribe())
  const unsubscribe = store.subscribe(() => assert.fail('removed subscriber'))

  addNotice('a')
  assert.deepEqual(listErrorMessages(), [])
})

test('subscribers run once after a batch, also if it throws', () => {
  const { store, addNotice } = createTestStore()
  const counts = []
  subscribeToSelector(store, selectNoticeCount, (count) => counts.push(count))

  assert.throws(() => store.batchUpdates(() => {
    addNotice('a')
    addNotice('b')
    throw new RangeError('batch')
  }), RangeError)
  addNotice('c')
  assert.deepEqual(counts, [2, 3])
})
