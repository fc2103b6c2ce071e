import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { createNotifeeNotifications } from '#platform/notifications/notifee-notifications.js'
import { createAdapterPhone } from '#test/support/adapter-phone.js'

const NOTIFICATION = { id: 'take-1', title: 'Title', body: 'Body', isQuiet: true }

async function showNotification (context, platform) {
  const phone = createAdapterPhone(context, { platform })
  const notifee = phone.loadLibrary('@notifee/react-native').default
  const adapter = createNotifeeNotifications({ notifee, permissionQueue: createSerialQueue() })
  await adapter.requestPermission()
  await adapter.showNotification(NOTIFICATION)
  return { ...phone, adapter, notification: phone.notifications.displayedNotifications.get(NOTIFICATION.id) }
}

test('a quiet notification has no sound or vibration on Android', async (context) => {
  const { notification, notifications } = await showNotification(context, 'android')
  const { sound, vibration } = notifications.channels.get(notification.android.channelId)
  assert.deepEqual([sound, vibration], [undefined, false])
})

test('a quiet notification has no sound or banner on iOS', async (context) => {
  const { notification } = await showNotification(context, 'ios')
  const { alert, banner, list, sound } = notification.ios.foregroundPresentationOptions
  assert.deepEqual({ alert, banner, list, sound }, { alert: false, banner: false, list: true, sound: false })
})

test('a granted permission is not requested again, which would pause Android’s activity', async (context) => {
  const { adapter, permissions } = await showNotification(context, 'android')
  await adapter.requestPermission()
  assert.deepEqual(permissions.dialogs, [['POST_NOTIFICATIONS']])
})

test('a rejection becomes notifications/failed', async () => {
  const notifee = { createChannel: () => Promise.reject(new Error('scripted failure')) }
  const notifications = createNotifeeNotifications({ notifee })
  await assert.rejects(notifications.showNotification(NOTIFICATION), { code: 'notifications/failed' })
})
