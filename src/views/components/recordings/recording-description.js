// A Recording in the user's words. Only `describeRecording` depends on its `type`.

import { getPathVolume } from '#core/foundation/services/media-store.js'
import { VAULT_BADGE } from '#views/components/vault/vault-badge.jsx'
import { formatColour } from '#views/texts/camera-labels.js'
import { formatBytes, formatDuration, formatFps } from '#views/texts/format.js'

const STATUS_BADGES = {
  recording: { label: 'Recording', tone: 'tally' },
  unrecovered: { label: 'To be repaired', tone: 'warning' },
  damaged: { label: 'Damaged', tone: 'error' }
}

function describePhoto ({ format, width, height, sizeBytes }) {
  const details = [format, width > 0 && `${width} × ${height}`, sizeBytes > 0 && formatBytes(sizeBytes)]
  return { title: 'Photo', details: details.filter(Boolean).join(' · ') }
}

function formatVideoTitle ({ take: { number, hostDeviceId, slot }, isRebuilt }) {
  if (isRebuilt && number === 0) return 'Video'
  return hostDeviceId || (isRebuilt && slot) ? `Take ${number}, camera ${slot}` : `Solo take ${number}`
}

function describeVideo (recording) {
  const { status, durationMs, width, height, fps, colour, sizeBytes, isRebuilt } = recording
  if (isRebuilt && width === 0) return { title: formatVideoTitle(recording), details: formatBytes(sizeBytes) }
  const shortEdgePx = Math.min(width, height)
  const formatText = `${shortEdgePx === 2160 ? '4K' : `${shortEdgePx}p`} ${formatFps(fps)} ${formatColour(colour)}`
  const fileDetails = status === 'complete' ? [formatText, formatBytes(sizeBytes)] : []
  return {
    title: formatVideoTitle(recording),
    // Rounded, so that a take that stopped at 3:00 and began a frame late is not listed as 2:59.
    details: [formatDuration(Math.round(durationMs / 1000) * 1000), ...fileDetails].join(' · ')
  }
}

export const describeRecording = (recording) =>
  recording.type === 'photo' ? describePhoto(recording) : describeVideo(recording)

export const listBadges = ({ status, path, isProxyNeeded, hasCopy, isInVault, isRebuilt }) => [
  STATUS_BADGES[status],
  isRebuilt && { label: 'Found in storage' },
  isInVault && VAULT_BADGE,
  isProxyNeeded && status !== 'recording' && { label: 'Copy not sent', tone: 'warning' },
  getPathVolume(path) === 'ssd' && { label: 'SSD' },
  hasCopy && { label: 'Saved' }
].filter(Boolean)

export const getDeleteWarning = ({ hasCopy, isProxyNeeded }) => [
  hasCopy
    ? 'The copy that you saved elsewhere stays there.'
    : 'This is the only full-quality copy. It cannot be brought back.',
  isProxyNeeded && 'Its 1080p copy has not reached the Lead or Deck, so the take will lose this angle.'
].filter(Boolean).join('\n\n')
