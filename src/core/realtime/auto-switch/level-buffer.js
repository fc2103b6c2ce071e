// A jitter buffer for the cameras' levels. Levels that arrive in a burst are read one at a time, so a stalling link
// becomes a steady lag, which the detector measures and removes.

import { LEVEL_INTERVAL_MS, MAX_LEVEL_AGE_MS } from '#core/realtime/audio-levels/audio-levels-controller.js'

const MAX_LAG_SAMPLE_COUNT = MAX_LEVEL_AGE_MS / LEVEL_INTERVAL_MS

export function createLevelBuffer () {
  const queuesBySlot = {}

  function readSample () {
    for (const [slot, queue] of Object.entries(queuesBySlot)) {
      queue.missedCount = queue.levels.length > 0 ? 0 : queue.missedCount + 1
      queue.currentLevel = queue.levels.shift() ?? queue.currentLevel
      if (queue.missedCount > MAX_LAG_SAMPLE_COUNT) delete queuesBySlot[slot]
    }
    return Object.values(queuesBySlot).map(({ currentLevel }) => currentLevel)
  }

  return {
    addLevel (level) {
      const { levels } = queuesBySlot[level.slot] ??= { levels: [] }
      if (levels.push(level) > MAX_LAG_SAMPLE_COUNT + 1) levels.shift()
    },

    /** Call it every LEVEL_INTERVAL_MS. Returns one level of each camera, and more while every camera has more. */
    readSamples () {
      const samples = [readSample()]
      while (samples[0].length > 0 && Object.values(queuesBySlot).every(({ levels }) => levels.length > 0)) {
        samples.push(readSample())
      }
      return samples
    }
  }
}
