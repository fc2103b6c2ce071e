// A Recording in the user's words. Only `describeRecording` depends on its `type`.

import { listCopyLocations } from '#core/capture/recordings/recording-copies.js'
import { sumValues } from '#core/foundation/common/numbers.js'
import { getPathVolume } from '#core/foundation/services/media-store.js'
import { formatColour } from '#views/texts/camera-labels.js'
import { quoteName } from '#views/texts/device-labels.js'
import { formatBytes, formatDuration, formatFps, joinDetails } from '#views/texts/format.js'

const STATUS_BADGES = {
  recording: { label: 'Recording', tone: 'tally' },
  unrecovered: { label: 'To be repaired', tone: 'warning' },
  damaged: { label: 'Damaged', tone: 'error' }
}

function describePhoto ({ format, width, height }) {
  return { title: 'Photo', details: joinDetails(format, width > 0 && `${width} × ${height}`) }
}

function formatTakeName ({ take: { number, hostDeviceId, slot }, isRebuilt }) {
  if (isRebuilt && number === 0) return 'Video'
  return hostDeviceId || (isRebuilt && slot) ? `Take ${number}, camera ${slot}` : `Solo take ${number}`
}

const formatHost = ({ name, number }) => `${name ? quoteName(name) : 'a forgotten host'}${number ? ` (${number})` : ''}`

function describeVideo (recording, { partNumber, host } = {}) {
  const { status, durationMs, width, height, fps, colour, isRebuilt } = recording
  const title = [formatTakeName(recording), partNumber && `part ${partNumber}`, host && `for ${formatHost(host)}`]
    .filter(Boolean).join(', ')
  if (isRebuilt && width === 0) return { title }
  const shortEdgePx = Math.min(width, height)
  const formatText = `${shortEdgePx === 2160 ? '4K' : `${shortEdgePx}p`} ${formatFps(fps)} ${formatColour(colour)}`
  // Rounded, so that a take that stopped at 3:00 and began a frame late is not listed as 2:59.
  const durationText = formatDuration(Math.round(durationMs / 1000) * 1000)
  return { title, details: joinDetails(durationText, status === 'complete' && formatText) }
}

/** `label` is the result of `selectRecordingLabel`. */
export const describeRecording = (recording, label) =>
  recording.type === 'photo' ? describePhoto(recording) : describeVideo(recording, label)

export const listBadges = ({ status, path, isProxyNeeded, isRebuilt }) => [
  STATUS_BADGES[status],
  isRebuilt && { label: 'Found in storage' },
  isProxyNeeded && status !== 'recording' && { label: 'Copy not sent', tone: 'warning' },
  getPathVolume(path) === 'ssd' && { label: 'SSD' }
].filter(Boolean)

const COPY_LABELS = {
  desktop: 'Imported to a computer',
  photoLibrary: 'Saved to Photos',
  files: 'Saved to Files',
  unknown: 'Saved elsewhere'
}

/** Where its other full-quality copies are. */
export function formatCopies (recording) {
  if (recording.status === 'recording') return null
  const locations = listCopyLocations(recording)
  const labels = Object.entries(COPY_LABELS).flatMap(([location, label]) => locations.includes(location) ? label : [])
  return joinDetails(...labels) || 'Not imported or saved'
}

export const formatTotalSize = (recordings) => formatBytes(sumValues(recordings, ({ sizeBytes }) => sizeBytes))
