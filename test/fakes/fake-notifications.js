// The `notifications` service, recording its calls.

export function createFakeNotifications () {
  const state = { permissionRequestCount: 0, notifications: [] }

  return {
    async requestPermission () { state.permissionRequestCount++ },
    async showNotification (notification) { state.notifications.push(notification) },

    // Test controls.
    state
  }
}
