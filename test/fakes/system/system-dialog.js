import { waitForDelay } from '#core/foundation/common/timers.js'

/**
 * Covers the app until the user answers, after `dialogDurationMs`. On Android a permission dialog, picker or share
 * sheet is another activity, so the app's own is paused (ReactActivityDelegate.java, `onRequestPermissionsResult`).
 * `onAnswer` runs before the app resumes.
 */
export async function showSystemDialog ({ activity, clock, dialogDurationMs, onAnswer }) {
  await Promise.resolve()
  if (activity.getState() === 'active') activity.setState('paused')
  if (dialogDurationMs > 0) await waitForDelay(clock, dialogDurationMs)
  onAnswer?.()
  if (activity.getState() === 'paused') activity.setState('active')
}
