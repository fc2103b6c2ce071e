// Chooses the size and rate of one camera's preview from its largest view, from how its frames arrive, and from heat.

import { isOverheated } from '#core/device/device-status/device-status-slice.js'
import { isConnected } from '#core/peers/membership/membership-slice.js'

// In descending quality. Even at the last format's `fps`, the newest frame is under one second old.
const FORMATS = [
  { maxEdgePx: 720, fps: 30, quality: 0.5 },
  { maxEdgePx: 640, fps: 20, quality: 0.45 },
  { maxEdgePx: 480, fps: 15, quality: 0.5 },
  { maxEdgePx: 320, fps: 15, quality: 0.6 },
  { maxEdgePx: 320, fps: 8, quality: 0.5 },
  { maxEdgePx: 240, fps: 5, quality: 0.4 },
  { maxEdgePx: 160, fps: 3, quality: 0.3 }
]
const BEST_INDEX_BY_SIZE = { large: 0, medium: 2, small: 3 }
const BEST_WARM_INDEX_BY_SIZE = { large: 2, medium: 4, small: 4 }

const MAX_MEAN_AGE_MS = 250
const MIN_DELIVERY_RATIO = 0.45
const UPGRADE_INTERVAL_COUNT = 3

export function createPreviewFormatSelector () {
  let linkIndex = 0
  let requestedIndex = null
  let healthyIntervalCount = 0
  let frameCount = 0
  let totalAgeMs = 0
  // The lowest rate that was requested during the interval. A cut raises the rate in the middle of one.
  let minFps = 0

  function evaluateInterval ({ durationMs, shouldYield }) {
    const isCongested = shouldYield || totalAgeMs > frameCount * MAX_MEAN_AGE_MS ||
      frameCount < minFps * durationMs / 1000 * MIN_DELIVERY_RATIO
    healthyIntervalCount = isCongested ? 0 : healthyIntervalCount + 1
    if (isCongested) linkIndex = Math.min(requestedIndex + 1, FORMATS.length - 1)
    else if (healthyIntervalCount % UPGRADE_INTERVAL_COUNT === 0) linkIndex = Math.max(linkIndex - 1, 0)
  }

  const getRequestedFps = () => FORMATS[requestedIndex]?.fps ?? 0

  return {
    addFrame (ageMs) {
      frameCount++
      totalAgeMs += ageMs
    },

    /** Steps down after one congested interval, and up after several healthy ones. */
    completeInterval (interval) {
      if (requestedIndex !== null) evaluateInterval(interval)
      frameCount = 0
      totalAgeMs = 0
      minFps = getRequestedFps()
    },

    /** `devices` are the camera and the Lead. Returns null without a view, or if either is lost or too hot. */
    selectFormat ({ sizes, devices }) {
      const isLost = !devices.every(isConnected)
      // The silence before a drop says nothing about the next connection.
      if (isLost || sizes.length === 0) linkIndex = 0
      const isWarm = devices.some(({ thermalState }) => thermalState === 'fair')
      const bestIndex = Math.min(...sizes.map((size) => (isWarm ? BEST_WARM_INDEX_BY_SIZE : BEST_INDEX_BY_SIZE)[size]))
      const isStopped = isLost || sizes.length === 0 || devices.some(isOverheated)
      requestedIndex = isStopped ? null : Math.max(linkIndex, bestIndex)
      minFps = Math.min(minFps, getRequestedFps())
      return FORMATS[requestedIndex] ?? null
    }
  }
}
