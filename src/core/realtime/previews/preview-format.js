// Chooses the size and rate of one camera's preview from how its frames arrive, and from heat.

import { isOverheated } from '#core/device/device-status/device-status-slice.js'

// Best first. The last rate still keeps a frame under one second old.
const FORMATS = [
  { maxEdgePx: 640, fps: 15, quality: 0.5 },
  { maxEdgePx: 320, fps: 15, quality: 0.6 },
  { maxEdgePx: 320, fps: 8, quality: 0.5 },
  { maxEdgePx: 240, fps: 5, quality: 0.4 },
  { maxEdgePx: 160, fps: 3, quality: 0.3 }
]
const THUMBNAIL_INDEX = 1
const MINIMUM_INDEX_BY_THERMAL_STATE = { nominal: 0, fair: 2 }

const MAX_MEAN_AGE_MS = 250
const MIN_DELIVERY_RATIO = 0.5
const UPGRADE_INTERVAL_COUNT = 3

export function createPreviewFormatSelector () {
  let linkIndex = 0
  let requestedIndex = null
  let healthyIntervalCount = 0
  let frameCount = 0
  let totalAgeMs = 0

  function evaluateInterval (intervalMs) {
    const expectedFrameCount = FORMATS[requestedIndex].fps * intervalMs / 1000
    const isCongested =
      frameCount < expectedFrameCount * MIN_DELIVERY_RATIO || totalAgeMs > frameCount * MAX_MEAN_AGE_MS
    healthyIntervalCount = isCongested ? 0 : healthyIntervalCount + 1
    if (isCongested) linkIndex = Math.min(requestedIndex + 1, FORMATS.length - 1)
    else if (healthyIntervalCount % UPGRADE_INTERVAL_COUNT === 0) linkIndex = Math.max(linkIndex - 1, 0)
  }

  return {
    addFrame (ageMs) {
      frameCount++
      totalAgeMs += ageMs
    },

    /** Steps down after one congested interval, and up after several healthy ones. */
    completeInterval (intervalMs) {
      if (requestedIndex !== null) evaluateInterval(intervalMs)
      frameCount = 0
      totalAgeMs = 0
    },

    /** `devices` are the camera and the Lead. Returns null when the camera is lost or either is too hot. */
    selectFormat ({ isEnlarged, devices }) {
      const isLost = devices.some(({ connection }) => connection !== 'connected')
      // The silence before a drop says nothing about the next connection.
      if (isLost) linkIndex = 0
      const thermalIndexes = devices.map(({ thermalState }) => MINIMUM_INDEX_BY_THERMAL_STATE[thermalState] ?? 0)
      const index = Math.max(linkIndex, isEnlarged ? 0 : THUMBNAIL_INDEX, ...thermalIndexes)
      requestedIndex = isLost || devices.some(isOverheated) ? null : index
      return FORMATS[requestedIndex] ?? null
    }
  }
}
