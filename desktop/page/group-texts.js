// A group and its progress in the user's words.

import { quoteName } from '#views/texts/device-labels.js'
import {
  formatBytes, formatCount, formatDate, formatDateTime, formatDuration, formatTimeLeft, joinDetails
} from '#views/texts/format.js'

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

function listParts ({ sources, absentEditStatus }, status) {
  const cameras = sources.filter((source) => source.status === status)
    .map(({ slot, deviceName }) => slot ? `camera ${slot} (${quoteName(deviceName)})` : quoteName(deviceName))
  return absentEditStatus === status ? [...cameras, 'the edit from the Lead or Deck'] : cameras
}

/** Returns a `{ title, message }` for each reason why an imported take lacks a part. */
export function listMissingPartTexts (group) {
  const nextStep = `Connect each phone when you can${group.isRequested ? '' : ', and import again'}`
  return [
    ['missing', 'Still missing', `${nextStep}. The timelines are then updated.`],
    ['unavailable', 'Not on its phone', 'It may have been deleted there. The timelines use what has been imported.']
  ].flatMap(([status, heading, message]) => {
    const parts = listParts(group, status)
    return group.directory && parts.length > 0 ? { title: `${heading}: ${listFormat.format(parts)}`, message } : []
  })
}
