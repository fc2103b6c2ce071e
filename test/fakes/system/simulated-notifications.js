// The native module of notifee 9.1.8.

const AUTHORIZATION_STATUSES = { 'not-determined': -1, denied: 0, authorized: 1 }
// Earlier versions have no permission to request (NotifeeApiModule.java, `requestPermission`).
const MIN_PERMISSION_API_LEVEL = 33

export function createSimulatedNotifications ({ platform, apiLevel, permissions }) {
  const channels = new Map()
  const displayedNotifications = new Map()
  const needsPermission = platform === 'ios' || apiLevel >= MIN_PERMISSION_API_LEVEL

  const getStatus = () => needsPermission ? permissions.getStatus('notifications') : 'authorized'
  const getNotificationSettings = async () => ({ authorizationStatus: AUTHORIZATION_STATUSES[getStatus()] })

  return {
    channels,
    displayedNotifications,
    install: (host) => host.registerModule('NotifeeApiModule', {
      getConstants: () => platform === 'android' ? { ANDROID_API_LEVEL: apiLevel } : {},
      getNotificationSettings,
      // On Android it does not check first whether the permission is granted.
      async requestPermission () {
        if (needsPermission) await permissions.requestPermission('notifications')
        return getNotificationSettings()
      },
      async createChannel (channel) { channels.set(channel.id, channel) },
      async displayNotification (notification) {
        const hasChannel = platform === 'ios' || channels.has(notification.android.channelId)
        if (hasChannel && getStatus() === 'authorized') displayedNotifications.set(notification.id, notification)
      }
    })
  }
}
