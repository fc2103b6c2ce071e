// Encrypts each vault item that is still plaintext, and removes the working copies that a crash or a failure left. The
// key of a file that a transfer still needs stays in memory until that transfer ends.

import { selectIsDriveMounted } from '#core/device/device-status/device-status-slice.js'
import { AppError, logError, serializeError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { getPathVolume } from '#core/foundation/services/media-store.js'

import { selectPlaintextItems, selectVaultItems } from './vault-items.js'
import { getEncryptedPath, getPartialPath } from './vault-paths.js'
import { selectIsVaultUnlocked, selectVault, selectVaultSettings, vaultSlice } from './vault-slice.js'

// The file is being deleted, or is on a drive that is not plugged in.
const ABSENT_FILE_CODES = ['storage/not-found', 'storage/drive-missing']

export function createVaultEncryptor ({ store, clock, logger, notices, wakeLock, files, collections }) {
  const disposer = createDisposer()
  const getVault = () => selectVault(store.getState())
  const updateVault = (changes) => store.dispatch(vaultSlice.actions.updateVault(changes))
  const isTransferSource = (path) => Boolean(selectVaultItems(store.getState()).get(path)?.transferStep)
  const isMounted = (path) => getPathVolume(path) === 'internal' || selectIsDriveMounted(store.getState())

  /** Also drops the paths that are no longer items: a later export of a take reuses its path, and is plaintext. */
  function updateEncryptedPaths (addedPaths = []) {
    const items = selectVaultItems(store.getState())
    const { encryptedPaths, retainedPaths } = getVault()
    const changes = {
      encryptedPaths: [...new Set([...encryptedPaths, ...addedPaths])].filter((path) => items.has(path)),
      retainedPaths: files.pruneFileKeys(isTransferSource)
    }
    if (!isSameJson(changes, { encryptedPaths, retainedPaths })) updateVault(changes)
  }

  /** Keeps the file keys of pending transfers in memory. A transfer whose key cannot be read waits for an unlock. */
  async function retainTransferKeys (encryptedPaths) {
    await Promise.allSettled(encryptedPaths.filter(isTransferSource).map(files.retainFileKey))
    updateEncryptedPaths(encryptedPaths)
  }

  /** One listing for each directory, so a launch does not open every file. */
  async function reconcileFiles () {
    const paths = [...selectVaultItems(store.getState()).keys()].filter(isMounted)
    const directories = new Set(paths.map((path) => path.slice(0, path.lastIndexOf('/'))))
    const listings = await Promise.all([...directories].map(files.listStoredFiles))
    const storedPaths = new Set(listings.flat().map(({ path }) => path))
    const encryptedPaths = []
    for (const path of paths) {
      const isEncrypted = storedPaths.has(getEncryptedPath(path))
      const wasInterrupted = storedPaths.has(isEncrypted ? path : getPartialPath(path))
      if (wasInterrupted ? await files.reconcileFile(path) : isEncrypted) encryptedPaths.push(path)
    }
    const isLocated = (path) => storedPaths.has(path) || encryptedPaths.includes(path)
    await retainTransferKeys(encryptedPaths)
    const unlocatedPaths = getVault().unlocatedPaths.filter((path) => !isLocated(path))
    if (unlocatedPaths.length < getVault().unlocatedPaths.length) updateVault({ unlocatedPaths })
  }

  const listJobs = () => selectPlaintextItems(store.getState())
    .filter(({ path, repairState }) => isMounted(path) && repairState !== 'pending')
    .map(({ path, owner, isPhoto }) => ({ key: path, queueId: isPhoto ? 'photo' : 'video', path, owner }))

  async function runJob ({ path, owner }, signal) {
    // After a restart, only the stored `isInVault` leads to the encrypted file.
    if (!await collections[owner.type].flushEntity(owner.id)) {
      throw new AppError('storage/write-failed', `the ${owner.type} of path ${path} is not stored`)
    }
    // The system suspends the app when the screen goes off.
    await files.encryptFile({ path, signal }).finally(wakeLock.acquireLock())
    updateEncryptedPaths([path])
  }

  function reportFailure (error) {
    const { code: reason, params } = serializeError(error)
    if (ABSENT_FILE_CODES.includes(reason) || reason === getVault().problem?.params.reason) return
    const problem = { code: 'vault/not-encrypted', params: { ...params, reason } }
    logError(logger, reason, error)
    updateVault({ problem })
    notices.showNotice(problem.code, problem.params)
  }

  const scheduler =
    createJobScheduler({ clock, logger, listJobs, runJob, onFailure: (job, error) => reportFailure(error) })
  const refreshFiles = () => reconcileFiles().catch(reportFailure).then(scheduler.requestUpdate)

  function handlePlaintextItems (items) {
    if (items.length === 0 && getVault().problem) updateVault({ problem: null })
    scheduler.requestUpdate()
  }

  return {
    dispose: disposer.dispose,
    async initialize () {
      const paths = [...selectVaultItems(store.getState()).keys()]
      updateVault({ unlocatedPaths: paths.filter((path) => getPathVolume(path) === 'ssd') })
      await refreshFiles()
      disposer.add(
        scheduler.dispose,
        subscribeToSelector(store, selectIsDriveMounted, refreshFiles),
        subscribeToSelector(store, selectVaultItems, () => updateEncryptedPaths()),
        subscribeToSelector(store, selectPlaintextItems, handlePlaintextItems),
        subscribeToSelector(store, selectVaultSettings, scheduler.retryJobs),
        subscribeToSelector(store, selectIsVaultUnlocked, (isUnlocked) =>
          isUnlocked && retainTransferKeys(getVault().encryptedPaths)),
        // Listing the path as plaintext again schedules its job, which finds the encrypted file and removes the copy.
        files.onRemovalFailure((path) =>
          updateVault({ encryptedPaths: getVault().encryptedPaths.filter((otherPath) => otherPath !== path) }))
      )
      scheduler.requestUpdate()
    }
  }
}
