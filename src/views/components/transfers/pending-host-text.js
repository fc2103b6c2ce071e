import { formatShortId, quoteName } from '#views/texts/device-labels.js'

/** Takes an item of `selectPendingHosts`. */
export function formatPendingHost ({ deviceId, name, clipCount }) {
  const hostName = name ? quoteName(name) : `a forgotten host (${formatShortId(deviceId)})`
  return `${clipCount === 1 ? '1 copy is' : `${clipCount} copies are`} waiting for ${hostName}`
}
