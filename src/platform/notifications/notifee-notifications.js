// The `notifications` service on notifee. The package is archived, so this is its only user.

import { AppError } from '#core/foundation/common/app-error.js'

// Without a `sound`, notifee plays none on either platform. At its default importance, Android shows no banner.
const CHANNEL = { id: 'transfers', name: 'Arriving copies', vibration: false }

function throwAppError (error) {
  throw new AppError('notifications/failed', `notifee rejected: ${error.message}`, { cause: error })
}

export function createNotifeeNotifications ({ notifee }) {
  async function displayNotification ({ id, title, body, isQuiet }) {
    await notifee.createChannel(CHANNEL)
    const android = { channelId: CHANNEL.id, smallIcon: 'ic_notification', pressAction: { id: 'default' } }
    const ios = { foregroundPresentationOptions: { alert: !isQuiet, banner: !isQuiet, list: true, sound: false } }
    await notifee.displayNotification({ id, title, body, android, ios })
  }

  return {
    async requestPermission () {
      await notifee.requestPermission({ alert: true, badge: false, sound: false }).catch(throwAppError)
    },
    showNotification: (notification) => displayNotification(notification).catch(throwAppError)
  }
}
