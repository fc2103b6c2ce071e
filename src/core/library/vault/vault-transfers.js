// What the vault adds to proxy transfers: a camera's clip list says which recordings are in the vault, and the host
// then puts each take that uses one into its own.

import { selectRecordingById } from '#core/capture/recordings/recordings-slice.js'
import { subscribeToEntities } from '#core/foundation/common/entity-changes.js'
import { defineArray, defineObject, UUID_SCHEMA } from '#core/foundation/common/schema.js'
import { selectClipEntries, selectTakeEntities } from '#core/library/takes/takes-slice.js'
import { selectSourceBlocker, selectUnsentRecordings } from '#core/library/transfers/outgoing-clips.js'
import { MAX_LISTED_CLIP_COUNT } from '#core/library/transfers/transfer-message-types.js'
import { getClipKey, selectTransport } from '#core/library/transfers/transfers-slice.js'

import { LOCKED_READ_BLOCKER } from './vault-policy.js'

const LIST_TYPE = 'transfer/list-clips'
const VAULT_LIST_PROPERTIES = { vaultClipIds: defineArray(UUID_SCHEMA, MAX_LISTED_CLIP_COUNT) }

export function wrapTransferMessageTypes (types) {
  const resultSchema = defineObject(types[LIST_TYPE].resultSchema.entries, VAULT_LIST_PROPERTIES)
  return { ...types, [LIST_TYPE]: { ...types[LIST_TYPE], resultSchema } }
}

export function wrapTransferCommands ({ store, commands, addTakeToVault }) {
  const vaultClipKeys = new Set()

  const wrapListHandler = (handler) => async (request) => {
    const page = await handler(request)
    const isInVault = (id) => selectRecordingById(store.getState(), id)?.isInVault
    return { ...page, vaultClipIds: page.clips.map(({ id }) => id).filter(isInVault) }
  }

  /** Takes that share a proxy are in the vault together, because that file is either encrypted or not. */
  function addSharingTakes (take) {
    for (const clip of take?.clips ?? []) {
      const isListed = vaultClipKeys.has(getClipKey(clip))
      if (!isListed && !clip.sourceTakeId && !take.isInVault) continue
      const takes = selectClipEntries(store.getState(), clip).map((entry) => entry.take)
      if (!isListed && !takes.some(({ isInVault }) => isInVault)) continue
      for (const { id } of takes) addTakeToVault(id)
    }
  }
  subscribeToEntities(store, selectTakeEntities, addSharingTakes)

  return {
    onCommand: (type, handler) => commands.onCommand(type, type === LIST_TYPE ? wrapListHandler(handler) : handler),

    /** A take is in the vault before the caller learns of its clips. */
    async sendCommand (deviceId, type, body, options) {
      const result = await commands.sendCommand(deviceId, type, body, options)
      for (const { id, take } of type === LIST_TYPE ? result.clips : []) {
        if (!result.vaultClipIds?.includes(id)) continue
        vaultClipKeys.add(getClipKey({ deviceId, id }))
        addTakeToVault(take.id)
      }
      return result
    }
  }
}

/** True while a host in range waits for a file that is locked. */
export const selectHasLockedTransfer = (state) => selectUnsentRecordings(state).some((recording) =>
  selectTransport(state, recording.take.hostDeviceId) && selectSourceBlocker(state, recording) === LOCKED_READ_BLOCKER)
