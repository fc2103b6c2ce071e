// How progress is sampled, on a host and on a camera.

export const PUBLISH_INTERVAL_MS = 500
// The highest progress of an unfinished transfer. Its total can be an estimate, and 100% is reserved for a playable
// file.
const MAX_PENDING_FRACTION = 0.99
const RATE_SMOOTHING = 0.25

export const computePendingFraction = (doneBytes, totalBytes) =>
  Math.min(MAX_PENDING_FRACTION, doneBytes / Math.max(1, totalBytes))

/** Returns the smoothed rate after an interval in which `byteCount` bytes were transferred. */
export function smoothRate (bytesPerSecond, byteCount) {
  const weight = bytesPerSecond === 0 ? 1 : RATE_SMOOTHING
  return Math.floor(Math.max(0, byteCount) * 1000 / PUBLISH_INTERVAL_MS * weight + bytesPerSecond * (1 - weight))
}
