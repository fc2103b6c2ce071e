// When a Recording is backed up. A media file does not say which take it belongs to, so only a backup can replace a
// record that has become unreadable.

import { isSameJson } from '#core/foundation/common/json.js'

import { selectRecordingEntities } from './recordings-slice.js'

/** @type {import('#core/foundation/storage/record-backups.js').BackupPolicy} */
export const RECORDING_BACKUP_POLICY = {
  directory: 'recording-records',
  selectEntities: selectRecordingEntities,
  // Recovery measures the duration from the file, so a change of `durationMs` alone needs no backup.
  getDelayMs: (recording, previousRecording) =>
    isSameJson({ ...recording, durationMs: 0 }, { ...previousRecording, durationMs: 0 }) ? null : 0
}
