/**
 * Android's foreground service. While it runs it holds a wake lock, a Wi-Fi lock and the headless task with this
 * module's name. `text` is its notification's { title, body }.
 *
 * `startService` starts it, or replaces its `types`, which are values of `android:foregroundServiceType`.
 * `backgroundServiceStopped` follows every end of the service, whoever ended it.
 */

export const BACKGROUND_MODULE = {
  name: 'TallycutBackground',
  platforms: ['android'],
  methods: {
    startService: ['types', 'text'],
    updateNotification: ['text'],
    stopService: []
  },
  events: ['backgroundServiceStopped']
}
