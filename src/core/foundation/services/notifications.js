/**
 * The `notifications` service: local notifications. They make no sound or vibration, because a microphone may be
 * recording. Errors: `notifications/failed`.
 *
 * @typedef {object} Notifications
 * @property {() => Promise<void>} requestPermission Prompts if it still can.
 * @property {(notification: { id: string, title: string, body: string, isQuiet: boolean }) => Promise<void>}
 *   showNotification Replaces the notification with the same `id`, and has no effect without permission. With
 *   `isQuiet`, no banner covers the app.
 */

export {}
