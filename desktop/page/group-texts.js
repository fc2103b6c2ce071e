// A group and its progress in the user's words.

import { quoteName } from '#views/texts/device-labels.js'
import {
  formatBytes, formatCount, formatDate, formatDateTime, formatDuration, formatTimeLeft, joinDetails
} from '#views/texts/format.js'
import { getTakeName } from '#views/texts/take-names.js'

const STATUS_LABELS = {
  available: 'On the phone',
  queued: 'Waiting',
  importing: 'Importing',
  disconnected: 'Paused',
  failed: 'Paused',
  imported: 'Imported',
  moved: 'No longer in the folder',
  modified: 'Changed since import',
  missing: 'Not connected',
  unavailable: 'Not on the phone'
}

const PROXY_STATUS_LABELS = { ...STATUS_LABELS, available: 'On the Lead or Deck', missing: 'Needs the Lead or Deck' }

const GAIN_STEPS = {
  disconnected: 'Connect the Lead or Deck, and they are updated.',
  locked: 'Unlock the vault on the Lead or Deck, and they are updated.',
  failed: 'The Lead or Deck could not measure it. Play the take in its Editor to see why.'
}

const listFormat = new Intl.ListFormat('en')

export const formatGroupTitle = (group) => group.number === null ? group.name ?? 'Photos' : getTakeName(group)

export function formatGroupDetails ({ number, name, takes, createdAt, durationMs, host }) {
  if (number === null && !takes) return formatDate(createdAt)
  return joinDetails(
    takes ? 'Project' : name && `Take ${number}`,
    formatDateTime(createdAt),
    durationMs > 0 && formatDuration(durationMs),
    host && `edit from ${quoteName(host.deviceName)}`
  )
}

export const formatProjectTakes = ({ takes }) => `Plays ${takes.map(getTakeName).join(', then ')}`

/** Returns the props of the group's Badge, or null until every angle is in its timelines. */
export function describeImportResult ({ hasEveryAngle, isComplete, usesProxies, isUnverified, coverageGaps }) {
  if (usesProxies) return hasEveryAngle ? { label: 'Imported, with 1080p copies' } : null
  if (!isComplete) return null
  if (coverageGaps.length > 0) return { label: 'Imported, with gaps', tone: 'warning' }
  return isUnverified ? { label: 'All originals imported' } : { label: 'Imported and verified', isVerified: true }
}

const formatFiles = ({ fileCount, totalBytes }) =>
  joinDetails(fileCount > 1 && formatCount(fileCount, 'file'), fileCount > 0 && formatBytes(totalBytes))

function getSourceLabel ({ status, fileCount, isChecking, isUnverified }) {
  if (status !== 'imported') return STATUS_LABELS[status]
  if (fileCount === 0) return 'No recording'
  if (isChecking) return 'Checking'
  return isUnverified ? 'From a folder' : STATUS_LABELS.imported
}

export const formatSourceStatus = (source) =>
  joinDetails(source.proxy && 'Original', formatFiles(source), getSourceLabel(source))

export const formatProxyStatus = (proxy) =>
  joinDetails('1080p copy', formatFiles(proxy), PROXY_STATUS_LABELS[proxy.status])

export const formatProgress = (amount, { bytesPerSecond, secondsLeft }) =>
  joinDetails(amount, bytesPerSecond > 0 && `${formatBytes(bytesPerSecond)}/s`, formatTimeLeft(secondsLeft))

const listCameras = (sources) =>
  sources.map(({ slot, deviceName }) => slot ? `camera ${slot} (${quoteName(deviceName)})` : quoteName(deviceName))

function listAbsentParts ({ sources, absentEditStatus }, status) {
  const cameras = listCameras(sources.filter((source) => source.status === status && !source.hasEveryClip))
  return absentEditStatus === status ? [...cameras, 'the edit from the Lead or Deck'] : cameras
}

/** Returns the props of an AlertBox for each way in which an imported group is not final. */
export function listGroupNotes (group) {
  const { directory, sources, isRequested, hasTimelines, gainStatus, absentTakeCount, isNew } = group
  const createNote = (tone, heading, parts, message) =>
    parts.length > 0 && { tone, title: `${heading}: ${listFormat.format(parts)}`, message }
  const listSources = (status) => sources.filter((source) => [source.status, source.proxy?.status].includes(status))
  // A file that the user has moved is fetched only by another import.
  const needsImport = !isRequested || listSources('moved').length > 0
  const nextStep = `Connect each phone when you can${needsImport ? ', and import again' : ''}`

  return [
    // A manifest names a phone only after its first complete file, or in the host's edit.
    !group.takes && sources.length === 0 &&
      { tone: 'warning', title: 'Nothing is imported yet', message: `${nextStep}. The import then continues.` },
    createNote('warning', 'Still missing', listAbsentParts(group, 'missing'),
      `${nextStep}. The timelines are then updated.`),
    createNote('warning', 'Not on its phone', listAbsentParts(group, 'unavailable'),
      'It may have been deleted there. The timelines use what has been imported.'),
    createNote('warning', STATUS_LABELS.moved, group.absentTimelineNames, 'Import again to write the timelines.'),
    createNote('warning', STATUS_LABELS.modified, listCameras(listSources('modified')),
      'An editing program may have written to the file, or it may be damaged. The timelines still use it, but its ' +
      'phone does not count it as a copy. Import again to get an exact one beside it.'),
    createNote('info', 'Using 1080p copies', listCameras(sources.filter(({ proxy }) => proxy?.isUsed)),
      `${nextStep}, or add its original from a folder. It replaces the copy on the same frames.`),
    createNote('info', 'Not compared with its phone', listCameras(sources.filter(({ isUnverified }) => isUnverified)),
      'The file’s length, start and end match the recording. All of it is compared when that phone connects.'),
    hasTimelines && gainStatus in GAIN_STEPS &&
      { tone: 'warning', title: 'The sound is not evened out in the timelines', message: GAIN_STEPS[gainStatus] },
    absentTakeCount > 0 && {
      tone: 'warning',
      title: `Not in the timelines yet: ${formatCount(absentTakeCount, 'take')}`,
      message: isNew ? 'Import the project again.' : 'Each take is added once it is imported.'
    }
  ].filter((note) => directory && note)
}
