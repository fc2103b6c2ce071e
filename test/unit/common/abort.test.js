import assert from 'node:assert/strict'
import { test } from 'node:test'

import { rejectOnAbort, subscribeAbort } from '#core/foundation/common/abort.js'

test('an abort listener runs for an earlier or a later abort, and not once it is unsubscribed', () => {
  const abortController = new AbortController()
  const calls = []
  subscribeAbort(undefined, () => calls.push('absent'))()
  subscribeAbort(abortController.signal, () => calls.push('unsubscribed'))()
  subscribeAbort(abortController.signal, () => calls.push('before'))
  abortController.abort()
  subscribeAbort(abortController.signal, () => calls.push('after'))

  assert.deepEqual(calls, ['before', 'after'])
})

test('rejectOnAbort settles as its promise does, unless the signal aborts first', async () => {
  const abortController = new AbortController()
  assert.equal(await rejectOnAbort(Promise.resolve(1), abortController.signal), 1)
  const pending = rejectOnAbort(new Promise(() => {}), abortController.signal)
  abortController.abort()

  await assert.rejects(pending, { code: 'link/cancelled' })
})
