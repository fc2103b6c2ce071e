import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { createLinkPermissions } from '#platform/link/link-permissions.js'
import { createNotifeeNotifications } from '#platform/notifications/notifee-notifications.js'
import { createAdapterPhone } from '#test/support/adapter-phone.js'

/** Two adapters request at once on Android. `getQueue` gives each its `permissionQueue`. */
async function requestConcurrently (context, getQueue) {
  const { loadLibrary, permissions, reactNative, time } =
    createAdapterPhone(context, { platform: 'android', dialogDurationMs: 1000 })
  const notifee = loadLibrary('@notifee/react-native').default
  const requests = [
    createLinkPermissions({ reactNative, permissionQueue: getQueue() }).requestPermissions(),
    createNotifeeNotifications({ notifee, permissionQueue: getQueue() }).requestPermission()
  ]
  let settledCount = 0
  for (const request of requests) request.then(() => settledCount++)
  await time.advanceClock(10_000)
  return { settledCount, grants: ['BLUETOOTH_SCAN', 'notifications'].map(permissions.isGranted) }
}

test('requests from two libraries are both granted when they share the queue', async (context) => {
  const permissionQueue = createSerialQueue()
  assert.deepEqual(await requestConcurrently(context, () => permissionQueue), { settledCount: 2, grants: [true, true] })
})

test('without a shared queue, one request is never shown and one never settles', async (context) => {
  const { settledCount, grants } = await requestConcurrently(context, createSerialQueue)
  assert.deepEqual(grants, [true, false])
  assert.ok(settledCount < 2, `settledCount ${settledCount}`)
})
