// A group and its progress in the user's words.

import { formatTimeLeft } from '#views/components/transfers/time-left-text.js'
import { quoteName } from '#views/texts/device-labels.js'
import { formatBytes, formatCount, formatDate, formatDateTime, formatDuration } from '#views/texts/format.js'

const STATUS_LABELS = {
  available: 'On the phone',
  queued: 'Waiting',
  importing: 'Importing',
  disconnected: 'Paused',
  failed: 'Paused',
  imported: 'Imported',
  moved: 'No longer in the folder',
  missing: 'Not connected',
  unavailable: 'Not on the phone'
}

const listFormat = new Intl.ListFormat('en')
const joinDetails = (...details) => details.filter(Boolean).join(' · ')

export const formatGroupTitle = ({ number }) => number === null ? 'Photos' : `Take ${number}`

export const formatGroupDetails = ({ number, createdAt, durationMs, host }) =>
  number === null
    ? formatDate(createdAt)
    : joinDetails(
      formatDateTime(createdAt),
      durationMs > 0 && formatDuration(durationMs),
      host && `edit from ${quoteName(host.deviceName)}`
    )

export const formatSourceStatus = ({ status, fileCount, totalBytes }) =>
  joinDetails(
    fileCount > 1 && formatCount(fileCount, 'file'),
    fileCount > 0 && formatBytes(totalBytes),
    STATUS_LABELS[status]
  )

export const formatProgress = (amount, { bytesPerSecond, secondsLeft }) =>
  joinDetails(amount, bytesPerSecond > 0 && `${formatBytes(bytesPerSecond)}/s`, formatTimeLeft(secondsLeft))

/** Returns what an imported take still lacks, or null. */
export function formatMissingParts ({ directory, sources, isEditMissing }) {
  const parts = sources.filter(({ status }) => status === 'missing' || status === 'unavailable')
    .map(({ slot, deviceName }) => slot ? `camera ${slot} (${quoteName(deviceName)})` : quoteName(deviceName))
  if (isEditMissing) parts.push('the edit from the Lead or Deck')
  return directory && parts.length > 0 ? `Still missing: ${listFormat.format(parts)}` : null
}
