// The `notifications` service on notifee. The package is archived, so this is its only user.

import { AppError } from '#core/foundation/common/app-error.js'

// Without a `sound`, notifee plays none on either platform. At its default importance, Android shows no banner.
const CHANNEL = { id: 'transfers', name: 'Arriving copies', vibration: false }
// AuthorizationStatus.AUTHORIZED.
const AUTHORIZED_STATUS = 1

function throwAppError (error) {
  throw new AppError('notifications/failed', `notifee rejected: ${error.message}`, { cause: error })
}

export function createNotifeeNotifications ({ notifee, permissionQueue }) {
  async function displayNotification ({ id, title, body, isQuiet }) {
    await notifee.createChannel(CHANNEL)
    const android = { channelId: CHANNEL.id, smallIcon: 'ic_notification', pressAction: { id: 'default' } }
    const ios = { foregroundPresentationOptions: { alert: !isQuiet, banner: !isQuiet, list: true, sound: false } }
    await notifee.displayNotification({ id, title, body, android, ios })
  }

  // On Android the library requests the permission even when it is granted, and every request pauses the activity.
  async function requestPermission () {
    if ((await notifee.getNotificationSettings()).authorizationStatus === AUTHORIZED_STATUS) return
    await permissionQueue.enqueueTask(() => notifee.requestPermission({ alert: true, badge: false, sound: false }))
  }

  return {
    requestPermission: () => requestPermission().catch(throwAppError),
    showNotification: (notification) => displayNotification(notification).catch(throwAppError)
  }
}
