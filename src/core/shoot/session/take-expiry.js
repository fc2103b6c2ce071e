// A device that has been killed or suspended for this long does not continue its take by itself, because the shoot has
// probably been packed up. It continues only when another device says that the take is still rolling.

import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'

const MAX_ABSENCE_MS = 30 * 60_000

export const hasExpiredSince = (wallTimeMs, clock) => clock.getWallTimeMs() - wallTimeMs >= MAX_ABSENCE_MS

/** Calls `onExpiry` when the app returns from that long in the background. Returns the function that stops watching. */
export function watchTakeExpiry ({ store, services: { clock, system }, onExpiry }) {
  let backgroundWallTimeMs = clock.getWallTimeMs()

  return system.onForegroundChange((isInForeground) => {
    const isRecording = selectActiveRecording(store.getState())?.state === 'recording'
    if (!isInForeground) backgroundWallTimeMs = clock.getWallTimeMs()
    else if (!isRecording && hasExpiredSince(backgroundWallTimeMs, clock)) onExpiry()
  })
}
