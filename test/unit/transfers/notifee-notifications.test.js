import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createNotifeeNotifications } from '#platform/notifications/notifee-notifications.js'

const NOTIFICATION = { id: 'take-1', title: 'Title', body: 'Body', isQuiet: true }

test('a quiet notification has no sound, vibration or banner', async (context) => {
  const notifee = { createChannel: context.mock.fn(), displayNotification: context.mock.fn() }
  await createNotifeeNotifications({ notifee }).showNotification(NOTIFICATION)

  const [channel] = notifee.createChannel.mock.calls[0].arguments
  const [{ android, ios }] = notifee.displayNotification.mock.calls[0].arguments
  assert.deepEqual([android.channelId, channel.sound, channel.vibration], [channel.id, undefined, false])
  assert.deepEqual(ios, { foregroundPresentationOptions: { alert: false, banner: false, list: true, sound: false } })
})

test('a rejection becomes notifications/failed', async () => {
  const notifee = { createChannel: () => Promise.reject(new Error('scripted failure')) }
  const notifications = createNotifeeNotifications({ notifee })
  await assert.rejects(notifications.showNotification(NOTIFICATION), { code: 'notifications/failed' })
})
