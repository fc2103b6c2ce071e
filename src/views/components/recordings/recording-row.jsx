import { memo } from 'react'
import { useSelector } from 'react-redux'

import { selectRecordingLabel } from '#core/capture/recordings/recording-labels.js'
import { selectIsRecording, selectRepairProblem } from '#core/capture/recordings/recordings-slice.js'
import { selectIsDriveMounted } from '#core/device/device-status/device-status-slice.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { getPathVolume } from '#core/foundation/services/media-store.js'
import { MediaSummary } from '#views/components/lists/media-summary.jsx'
import { ProblemAlert } from '#views/components/notices/problem-alert.jsx'
import { useVaultBadges } from '#views/components/vault/vault-badge.jsx'
import { VaultGuard } from '#views/components/vault/vault-guard.jsx'
import { formatBytes, formatTime, joinDetails } from '#views/texts/format.js'

import { RecordingActions } from './recording-actions.jsx'
import { describeRecording, formatCopies, listBadges } from './recording-description.js'
import { RecordingPlayer } from './recording-player.jsx'
import { RecordingThumbnail } from './recording-thumbnail.jsx'

const STATUS_PROBLEM_CODES = {
  recording: 'takes/still-recording',
  unrecovered: 'recordings/unrecovered',
  damaged: 'recordings/unplayable'
}

function selectPlaybackProblemCode (state, { type, path, status }) {
  if (getPathVolume(path) === 'ssd' && !selectIsDriveMounted(state)) return 'storage/drive-missing'
  // The microphone would record the playback.
  return STATUS_PROBLEM_CODES[status] ?? (type === 'video' && selectIsRecording(state) ? 'camera/busy' : null)
}

export const RecordingRow = memo(function RecordingRow ({
  recording, isExpanded, selectionPosition, onExpand, onToggle
}) {
  const { id, createdAt, sizeBytes } = recording
  const vaultBadges = useVaultBadges([recording])
  const label = useSelector((state) => selectRecordingLabel(state, id), isSameJson)
  const { title, details } = describeRecording(recording, label)
  const pressProps = selectionPosition === undefined
    ? { 'aria-expanded': isExpanded, onPress: () => onExpand(isExpanded ? null : id) }
    : { selectionPosition, onPress: () => onToggle(id) }

  return (
    <MediaSummary
      title={title}
      badges={[...listBadges(recording), ...vaultBadges]}
      lines={[
        { text: details, color: 'text' },
        { text: joinDetails(formatTime(createdAt), sizeBytes > 0 && formatBytes(sizeBytes)) },
        { text: formatCopies(recording) }
      ]}
      leading={<RecordingThumbnail recording={recording} />}
      {...pressProps}
    >
      {isExpanded && <RecordingDetail recording={recording} />}
    </MediaSummary>
  )
})

function RecordingDetail ({ recording }) {
  const { isInVault, path, status } = recording
  const code = useSelector((state) => selectPlaybackProblemCode(state, recording))
  const reason = useSelector((state) => selectRepairProblem(state, recording.id)?.code)
  const isRepairShown = reason && (code === null || code === STATUS_PROBLEM_CODES.unrecovered)
  const problem = isRepairShown ? { code: 'recordings/repair-failed', params: { reason } } : code && { code }

  // Only the player waits for the decryption, so a file that cannot be decrypted can still be deleted.
  return (
    <VaultGuard isInVault={isInVault}>
      {problem && <ProblemAlert problem={problem} />}
      {!code && <VaultGuard isInVault={isInVault} paths={[path]}><RecordingPlayer recording={recording} /></VaultGuard>}
      {status !== 'recording' && <RecordingActions recording={recording} />}
    </VaultGuard>
  )
}
