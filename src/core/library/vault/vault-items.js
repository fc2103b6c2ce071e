// Which files belong to the vault, as pure functions of the records. So no list of them can be stale after a crash.

import { weakMapMemoize } from '@reduxjs/toolkit'

import { listStoredProxies } from '#core/capture/recordings/partial-proxy.js'
import { getProxyPath } from '#core/capture/recordings/recording.js'
import { selectAllRecordings, selectRepairProblems } from '#core/capture/recordings/recordings-slice.js'
import { createListSelector, createSelector } from '#core/foundation/common/selectors.js'
import { getLevelsPath, listProxyFiles } from '#core/library/takes/take.js'
import { selectAllTakes, selectTakeById, selectTakeRender } from '#core/library/takes/takes-slice.js'

import { selectIsVaultEnabled, selectIsVaultUnlocked, selectVault } from './vault-slice.js'

/**
 * @typedef {object} VaultItem A closed file of a photo or take that is in the vault.
 * @property {string} path The path that the rest of the app uses.
 * @property {number} sizeBytes
 * @property {boolean} [isPhoto]
 * @property {'pending' | 'failing'} [repairState] Set while the video is unrecovered. A `pending` repair may still
 *   change the plaintext, so the encryption waits for it. A `failing` one no longer delays the encryption.
 * @property {{ type: 'recording' | 'take', id: string }} owner The record that makes it an item.
 * @property {'transcode' | 'send'} [transferStep] What a pending transfer may do with it while the vault is locked.
 *   `send` allows ranged reads, which a repair needs too.
 */

const filterInVault = (records) => records.filter(({ isInVault }) => isInVault)

export const selectVaultRecordings = createListSelector([selectAllRecordings], filterInVault)
export const selectVaultTakes = createListSelector([selectAllTakes], filterInVault)

export const selectIsVaultInUse = (state) =>
  selectIsVaultEnabled(state) || selectVaultRecordings(state).length + selectVaultTakes(state).length > 0

// Items are memoized, so a change that leaves every file as it was recomputes nothing that is derived from them.
const listRecordingItems = weakMapMemoize((recording, repairProblem) => {
  const { id, type, status, path, sizeBytes, isProxyNeeded } = recording
  const owner = { type: 'recording', id }
  const original = {
    path, sizeBytes, owner, isPhoto: type === 'photo', ...isProxyNeeded && { transferStep: 'transcode' }
  }
  const proxies = listStoredProxies(recording)
    .map((proxy) => ({ path: getProxyPath(proxy.id), sizeBytes: proxy.sizeBytes, owner, transferStep: 'send' }))
  if (status !== 'unrecovered') return [original, ...proxies]
  // The recovery of a photo can change its path.
  if (type === 'photo') return []
  const repairState = repairProblem?.isPersistent ? 'failing' : 'pending'
  return [{ ...original, repairState, transferStep: 'send' }, ...proxies]
})

const selectRecordingItems = createListSelector([selectVaultRecordings, selectRepairProblems], (recordings, problems) =>
  recordings.filter(({ status }) => status !== 'recording')
    .flatMap((recording) => listRecordingItems(recording, problems[recording.id])))

const listClipFiles = (clip) => [
  ...listProxyFiles(clip).map((file) => ({ path: file.proxyPath, sizeBytes: file.proxyBytesTotal })),
  ...clip.levelsFileBytes ? [{ path: getLevelsPath(clip), sizeBytes: clip.levelsFileBytes }] : []
]

const listTakeItems = weakMapMemoize((clips, id) => clips.filter(({ proxyPath }) => proxyPath).flatMap(listClipFiles)
  .map((file) => ({ ...file, owner: { type: 'take', id } })))

const selectTakeItems =
  createListSelector([selectVaultTakes], (takes) => takes.flatMap(({ id, clips }) => listTakeItems(clips, id)))

export const selectIsTakeInVault = (state, takeId) => Boolean(selectTakeById(state, takeId)?.isInVault)

// A rendered file is in the vault if any of its takes is.
const selectRenderOwnerId = (state) => selectTakeRender(state)?.takeIds.find((id) => selectIsTakeInVault(state, id))

/** A Map from path to VaultItem. */
export const selectVaultItems = createSelector(
  [selectRecordingItems, selectTakeItems, selectTakeRender, selectRenderOwnerId],
  (recordingItems, takeItems, render, ownerId) => {
    const renderedItems = ownerId ? [{ ...render.file, owner: { type: 'take', id: ownerId } }] : []
    return new Map([...recordingItems, ...takeItems, ...renderedItems].map((item) => [item.path, item]))
  }
)

const selectEncryptedPaths = createSelector([(state) => selectVault(state).encryptedPaths], (paths) => new Set(paths))

/** The items that have no encrypted copy yet, largest first. An unrecovered file's `sizeBytes` is not known. */
export const selectPlaintextItems = createSelector(
  [selectVaultItems, selectEncryptedPaths, (state) => selectVault(state).unlocatedPaths],
  (items, encryptedPaths, unlocatedPaths) => [...items.values()]
    .filter(({ path }) => !encryptedPaths.has(path))
    .filter(({ path, sizeBytes, repairState }) => repairState || (sizeBytes > 0 && !unlocatedPaths.includes(path)))
    .sort((left, right) => right.sizeBytes - left.sizeBytes)
)

/** The Set of ids of the vault's recordings and takes that have a file in plaintext, working copies aside. */
export const selectUnencryptedOwnerIds = createSelector(
  [selectPlaintextItems, selectVaultItems, selectVaultRecordings],
  (plaintextItems, items, recordings) => new Set([
    ...plaintextItems.map(({ owner }) => owner.id),
    ...recordings.filter(({ path }) => !items.has(path)).map(({ id }) => id)
  ])
)

/** The Set of paths that the user cannot open until the vault is unlocked, whether or not they are encrypted yet. */
export const selectLockedPaths = createSelector([selectVaultItems, selectIsVaultUnlocked], (items, isUnlocked) =>
  new Set(isUnlocked ? [] : items.keys()))

/**
 * The locked paths that a transfer cannot read either. Cameras are unattended, so a transfer must rarely need an
 * unlock.
 */
export const selectBlockedPaths = createSelector(
  [selectVaultItems, selectLockedPaths, selectEncryptedPaths, (state) => selectVault(state).retainedPaths],
  (items, lockedPaths, encryptedPaths, retainedPaths) => new Set([...lockedPaths]
    .filter((path) => !items.get(path).transferStep || (encryptedPaths.has(path) && !retainedPaths.includes(path))))
)

/** A Lead's own angle stays out of the photo library too, when another camera put the take into the vault. */
export const selectCanSaveToPhotoLibrary = (state, { isInVault, take }) =>
  !isInVault && !selectIsTakeInVault(state, take?.id)

export function selectIsPhotoLibraryAllowed (state, path) {
  const recording = selectAllRecordings(state).find((other) => other.path === path)
  return recording ? selectCanSaveToPhotoLibrary(state, recording) : !selectVaultItems(state).has(path)
}
