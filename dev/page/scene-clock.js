// The scene's true time, from which every phone's clock and camera derive. It continues across reloads.

import { createEmitter } from '#core/foundation/common/emitter.js'

import { CLOCK_STORAGE_KEY } from './storage-keys.js'

// A skip advances in steps below the link's heartbeat timeout, with a pause for the replies, so connections survive it.
const SKIP_STEP_MS = 500
const SKIP_PAUSE_MS = 15

export function createSceneClock () {
  const tick = createEmitter()
  const stored = JSON.parse(localStorage.getItem(CLOCK_STORAGE_KEY)) ?? { originMs: Date.now(), skippedMs: 0 }
  const loadedAtMs = Date.now() - stored.originMs - performance.now()
  const saveClock = () => localStorage.setItem(CLOCK_STORAGE_KEY, JSON.stringify(stored))
  saveClock()

  // A hidden tab's timers fire once a second at most, and a worker's are not throttled.
  const tickWorker = new Worker('/page/tick-worker.js', { type: 'module' })
  tickWorker.onmessage = () => { if (document.hidden) tick.emit() }

  return {
    getSceneUs: () => Math.round((loadedAtMs + performance.now() + stored.skippedMs) * 1000),
    getWallTimeMs: () => Date.now() + stored.skippedMs,
    getSkippedMs: () => stored.skippedMs,
    /** Fires when `setTimeout` callbacks may be overdue: at each step of a skip, and while the tab is hidden. */
    onTick: tick.subscribe,

    async skipAhead (durationMs) {
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= SKIP_STEP_MS) {
        stored.skippedMs += Math.min(remainingMs, SKIP_STEP_MS)
        saveClock()
        tick.emit()
        await new Promise((resolve) => setTimeout(resolve, SKIP_PAUSE_MS))
      }
    }
  }
}
