// The `notifications` service. The page shows each one for a few seconds beside the phones.

const NOTIFICATION_DURATION_MS = 6000

export function createNotifications ({ phone }) {
  let dismissTimer

  return {
    async requestPermission () {},
    async showNotification ({ title, body }) {
      clearTimeout(dismissTimer)
      phone.setIndicators({ notification: { title, body } })
      dismissTimer = setTimeout(phone.setIndicators, NOTIFICATION_DURATION_MS, { notification: null })
    }
  }
}
