// When a Take is backed up. Only a record says which phone made a proxy and where it is placed, so the journal alone
// cannot replace one that has become unreadable. What the journal does hold is replayed over a restored backup.

import { selectTakeEntities } from './takes-slice.js'

const EDIT_BACKUP_DELAY_MS = 2000

const countPlayableClips = (take) => take?.clips.filter(({ proxyPath }) => proxyPath).length ?? 0

/** @type {import('#core/foundation/storage/record-backups.js').BackupPolicy} */
export const TAKE_BACKUP_POLICY = {
  directory: 'take-backups',
  selectEntities: selectTakeEntities,
  getDelayMs (take, previousTake) {
    // A camera deletes its proxy as soon as the host has it.
    if (countPlayableClips(take) !== countPlayableClips(previousTake)) return 0
    return take.isStopped ? EDIT_BACKUP_DELAY_MS : null
  }
}
