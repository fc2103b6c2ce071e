// Which ids of vault takes and recordings each peer has yet to confirm. A record stores the confirmations, so an id is
// repeated in any later shoot and any roles until the peer has stored it, and never afterwards.

import { weakMapMemoize } from '@reduxjs/toolkit'

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { defineArray, defineObject, UUID_SCHEMA } from '#core/foundation/common/schema.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { selectTransports } from '#core/library/transfers/transfers-slice.js'

import { selectVaultRecordings, selectVaultTakes } from './vault-items.js'
import { selectVault, vaultSlice } from './vault-slice.js'

const CLIP_SCHEMA = defineObject({ deviceId: UUID_SCHEMA, id: UUID_SCHEMA })

const selectDeletedTakes = (state) => selectVault(state).deletedTakes

/** What remains of a vault take that its host deleted before every camera knew that it is one. */
export const DELETED_TAKE_COLLECTION = {
  keyPrefix: 'vault-deleted-take/',
  format: { version: 1, schema: defineObject({ id: UUID_SCHEMA, clips: defineArray(CLIP_SCHEMA) }) },
  selectById: (state, id) => selectDeletedTakes(state)[id],
  actions: { setEntities: vaultSlice.actions.setDeletedTakes }
}

const listUnconfirmedEntries = (type, record, targets) => targets
  .map(({ deviceId, id }) => ({ type, recordId: record.id, deviceId, id, receipt: `${deviceId} ${id}` }))
  .filter(({ receipt }) => !record.vaultReceipts?.includes(receipt))

// A clip's own id reaches a recording that was made for another take.
const listTakeTargets = ({ id, clips }, deviceIds) => [...deviceIds.map((deviceId) => ({ deviceId, id })), ...clips]

export const listTakeEntries = weakMapMemoize((take) =>
  listUnconfirmedEntries('take', take, listTakeTargets(take, take.cameras.map(({ deviceId }) => deviceId))))

const listRecordingEntries = weakMapMemoize((recording) => {
  const { id, hostDeviceId: deviceId } = recording.take ?? {}
  return listUnconfirmedEntries('recording', recording, deviceId ? [{ deviceId, id }] : [])
})

/** `{ type, recordId, deviceId, id, receipt }`. A deleted take's cameras are unknown, so each peer gets its id. */
export const selectUnconfirmedEntries = createSelector(
  [selectVaultTakes, selectVaultRecordings, selectDeletedTakes, selectTransports, selectLocalDeviceId],
  (takes, recordings, deletedTakes, transports, localDeviceId) => [
    ...takes.flatMap((take) => listTakeEntries(take)),
    ...recordings.flatMap((recording) => listRecordingEntries(recording)),
    ...Object.values(deletedTakes).flatMap((take) =>
      listUnconfirmedEntries('deletedTake', take, listTakeTargets(take, [localDeviceId, ...Object.keys(transports)])))
  ]
)
