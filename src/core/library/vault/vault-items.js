// Which files belong to the vault, as pure functions of the records. So no list of them can be stale after a crash.

import { createSelector } from '@reduxjs/toolkit'

import { getProxyPath, isProxyComplete } from '#core/capture/recordings/recording.js'
import { selectAllRecordings } from '#core/capture/recordings/recordings-slice.js'
import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { selectAllTakes, selectTakeById, selectTakeRender } from '#core/library/takes/takes-slice.js'
import { selectTransports } from '#core/library/transfers/transfers-slice.js'
import { selectRole } from '#core/peers/membership/membership-slice.js'

import { selectIsVaultUnlocked, selectVault } from './vault-slice.js'

/**
 * @typedef {object} VaultItem A finished file of a photo or take that is in the vault.
 * @property {string} path The path that the rest of the app uses.
 * @property {number} sizeBytes
 * @property {boolean} [isPhoto]
 * @property {boolean} [isDeferred] Work in progress needs the plaintext, so it is not encrypted or locked yet.
 */

// One instance, so that a device without vault items notifies no subscriber.
const EMPTY_LIST = []

function filterInVault (records) {
  const vaultRecords = records.filter(({ isInVault }) => isInVault)
  return vaultRecords.length > 0 ? vaultRecords : EMPTY_LIST
}

export const selectVaultRecordings = createSelector([selectAllRecordings], filterInVault)
export const selectVaultTakes = createSelector([selectAllTakes], filterInVault)

// Nobody holds a camera during a shoot, so its proxy is made and sent before the files lock.
function listRecordingItems (recordings, role, transports, localDeviceId) {
  if (recordings.length === 0) return EMPTY_LIST
  return recordings.filter(({ status }) => status === 'complete' || status === 'damaged').flatMap((recording) => {
    const { type, path, sizeBytes, proxy, take } = recording
    const isTransferOpen = role !== null && recording.isProxyNeeded
    const item = { path, sizeBytes, isPhoto: type === 'photo' }
    if (!isProxyComplete(proxy)) return { ...item, isDeferred: isTransferOpen }
    const isDeferred = isTransferOpen && (take.hostDeviceId === localDeviceId || Boolean(transports[take.hostDeviceId]))
    return [item, { path: getProxyPath(proxy.id), sizeBytes: proxy.sizeBytes, isDeferred }]
  })
}

const selectRecordingItems =
  createSelector([selectVaultRecordings, selectRole, selectTransports, selectLocalDeviceId], listRecordingItems)

const selectTakeItems = createSelector([selectVaultTakes], (takes) => takes
  .flatMap(({ clips }) => clips.filter(({ proxyPath }) => proxyPath))
  .map(({ proxyPath, proxyBytesTotal }) => ({ path: proxyPath, sizeBytes: proxyBytesTotal })))

export const selectIsTakeInVault = (state, takeId) => Boolean(selectTakeById(state, takeId)?.isInVault)

function selectRenderedFile (state) {
  const render = selectTakeRender(state)
  return render && selectIsTakeInVault(state, render.takeId) ? render.file : null
}

/** A Map from path to VaultItem. */
export const selectVaultItems = createSelector(
  [selectRecordingItems, selectTakeItems, selectRenderedFile, selectIsVaultUnlocked],
  (recordingItems, takeItems, renderedFile, isUnlocked) => {
    const renderedItems = renderedFile ? [{ ...renderedFile, isDeferred: isUnlocked }] : []
    return new Map([...recordingItems, ...takeItems, ...renderedItems].map((item) => [item.path, item]))
  }
)

const selectEncryptedPaths = createSelector([(state) => selectVault(state).encryptedPaths], (paths) => new Set(paths))

/** The items that have no encrypted copy yet, largest first. */
export const selectPlaintextItems = createSelector([selectVaultItems, selectEncryptedPaths], (items, encryptedPaths) =>
  [...items.values()]
    .filter(({ path, sizeBytes }) => sizeBytes > 0 && !encryptedPaths.has(path))
    .sort((left, right) => right.sizeBytes - left.sizeBytes))

/** The Set of paths that cannot be read until the vault is unlocked, whether or not they are encrypted yet. */
export const selectLockedPaths = createSelector(
  [selectVaultItems, selectEncryptedPaths, selectIsVaultUnlocked],
  (items, encryptedPaths, isUnlocked) => {
    const isLockable = (path) => !items.get(path).isDeferred || encryptedPaths.has(path)
    return new Set(isUnlocked ? [] : [...items.keys()].filter(isLockable))
  }
)

/** A Lead's own angle stays out of the photo library too, when another camera put the take into the vault. */
export const selectCanSaveToPhotoLibrary = (state, { isInVault, take }) =>
  !isInVault && !selectIsTakeInVault(state, take?.id)

export function selectIsPhotoLibraryAllowed (state, path) {
  const recording = selectAllRecordings(state).find((other) => other.path === path)
  return recording ? selectCanSaveToPhotoLibrary(state, recording) : !selectVaultItems(state).has(path)
}
