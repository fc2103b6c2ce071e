// What the vault adds to proxy transfers: a camera's clip list says that its take is in the vault, and the host then
// puts the take into its own.

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { selectIsDirectoryClosed } from '#core/foundation/storage/storage-policy-slice.js'
import { removeWorkingFile } from '#core/foundation/storage/working-files.js'
import { getTakeDirectory } from '#core/library/takes/take.js'
import { getClipPaths, selectPendingClips } from '#core/library/transfers/incoming-clips.js'
import { isInTake, selectSourceBlocker, selectUnsentRecordings } from '#core/library/transfers/outgoing-clips.js'
import { selectTransport } from '#core/library/transfers/transfers-slice.js'

import { addVaultProperty } from './vault-collection.js'
import { selectVaultTakes } from './vault-items.js'
import { LOCKED_READ_BLOCKER } from './vault-policy.js'

const LIST_TYPE = 'transfer/list-clips'

export const wrapTransferMessageTypes = (types) =>
  ({ ...types, [LIST_TYPE]: { ...types[LIST_TYPE], resultSchema: addVaultProperty(types[LIST_TYPE].resultSchema) } })

export function wrapTransferCommands ({ store, commands, addTakeToVault }) {
  const wrapListHandler = (handler) => async (request) => {
    const list = await handler(request)
    const scope = { hostDeviceId: request.peer.deviceId, takeId: request.body.takeId }
    const isInVault =
      selectUnsentRecordings(store.getState()).some((recording) => recording.isInVault && isInTake(recording, scope))
    return isInVault ? { ...list, isInVault } : list
  }

  return {
    onCommand: (type, handler) => commands.onCommand(type, type === LIST_TYPE ? wrapListHandler(handler) : handler),

    /** The take is in the vault before the caller learns of its clips. */
    async sendCommand (deviceId, type, body, options) {
      const result = await commands.sendCommand(deviceId, type, body, options)
      if (type === LIST_TYPE && result.isInVault) addTakeToVault(body.takeId)
      return result
    }
  }
}

/** True while a host in range waits for a file that is locked. */
export const selectHasLockedTransfer = (state) => selectUnsentRecordings(state).some((recording) =>
  selectTransport(state, recording.take.hostDeviceId) && selectSourceBlocker(state, recording) === LOCKED_READ_BLOCKER)

/** Removes the unfinished and the obsolete downloads that a killed run left in vault takes. */
export async function removeAbandonedDownloads ({ store, crypto, logger, mediaStore }) {
  function isNeeded (path) {
    const state = store.getState()
    return selectPendingClips(state).some(({ take, clip }) =>
      getClipPaths({ crypto, localDeviceId: selectLocalDeviceId(state), take, clip }).fragmentedPath === path &&
      (clip.isProxyVerified || !selectIsDirectoryClosed(state, getTakeDirectory(take.id))))
  }

  for (const take of selectVaultTakes(store.getState())) {
    for (const { path } of await mediaStore.list(getTakeDirectory(take.id))) {
      if (path.endsWith('.part.mp4') && !isNeeded(path)) await removeWorkingFile({ logger, mediaStore }, path)
    }
  }
}
