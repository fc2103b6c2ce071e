import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createEncryptedStore } from '#platform/storage/encrypted-store.js'

test('a stored item reads back, and an absent one reads as null', async () => {
  const items = new Map()
  const encryptedStore = createEncryptedStore({
    encryptedStorage: { getItem: async (key) => items.get(key), setItem: async (key, value) => items.set(key, value) }
  })
  await encryptedStore.setItem('first', 'a')

  assert.deepEqual(await Promise.all(['first', 'second'].map(encryptedStore.getItem)), ['a', null])
})

test('a failure rejects, and never reads as an absent item', async () => {
  const rejectCall = () => Promise.reject(new Error('RNEncryptedStorageError'))
  const encryptedStore = createEncryptedStore({ encryptedStorage: { getItem: rejectCall, setItem: rejectCall } })

  await assert.rejects(encryptedStore.getItem('first'), { code: 'storage/encrypted-unavailable' })
  await assert.rejects(encryptedStore.setItem('first', 'a'), { code: 'storage/encrypted-unavailable' })
})
