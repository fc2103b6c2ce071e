// Encrypts each vault item that is still plaintext, and removes the working copies that a crash left. A take needs the
// disk for itself, so a Roll aborts the encryption of a video, which starts again after that take.

import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { selectIsDriveMounted } from '#core/device/device-status/device-status-slice.js'
import { AppError, serializeError } from '#core/foundation/common/app-error.js'
import { decodeHex } from '#core/foundation/common/bytes.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { getPathVolume } from '#core/foundation/services/media-store.js'

import { getEncryptedPath, getPartialPath } from './vault-files.js'
import { selectPlaintextItems, selectVaultItems } from './vault-items.js'
import { selectVault, selectVaultSettings, vaultSlice } from './vault-slice.js'

// The file is being deleted, or is on a drive that is not plugged in.
const ABSENT_FILE_CODES = ['storage/not-found', 'storage/drive-missing']

export function createVaultEncryptor ({ store, clock, logger, notices, wakeLock, files }) {
  const disposer = createDisposer()
  const getVault = () => selectVault(store.getState())
  const updateVault = (changes) => store.dispatch(vaultSlice.actions.updateVault(changes))
  const isMounted = (path) => getPathVolume(path) === 'internal' || selectIsDriveMounted(store.getState())

  /** Also drops the paths that are no longer items, because each export of a take has the same path. */
  function updateEncryptedPaths (addedPaths = []) {
    const items = selectVaultItems(store.getState())
    const previousPaths = getVault().encryptedPaths
    const encryptedPaths = [...new Set([...previousPaths, ...addedPaths])].filter((path) => items.has(path))
    if (addedPaths.length > 0 || encryptedPaths.length < previousPaths.length) updateVault({ encryptedPaths })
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
    updateEncryptedPaths(encryptedPaths)
  }

  function listJobs () {
    const state = store.getState()
    const { isEnabled, publicKey } = selectVaultSettings(state)
    // A host that only received a camera's vault take has no key until its first unlock.
    if (!isEnabled && !publicKey) return []
    return selectPlaintextItems(state).flatMap(({ path, isPhoto, isDeferred }) => {
      if (isDeferred || !isMounted(path) || (!isPhoto && selectIsRecording(state))) return []
      return { key: `${path} ${publicKey}`, queueId: isPhoto ? 'photo' : 'video', path, publicKey }
    })
  }

  async function runJob (job, signal) {
    if (!job.publicKey) throw new AppError('vault/key-missing', 'publicKey is null')
    const publicKey = decodeHex(job.publicKey)
    // The system suspends the app when the screen goes off.
    await files.encryptFile({ path: job.path, publicKey, signal }).finally(wakeLock.acquireLock())
    updateEncryptedPaths([job.path])
  }

  function reportFailure (error) {
    const problem = serializeError(error)
    if (ABSENT_FILE_CODES.includes(problem.code) || problem.code === getVault().problem?.code) return
    updateVault({ problem })
    notices.reportError(error)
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
      await refreshFiles()
      disposer.add(
        scheduler.dispose,
        subscribeToSelector(store, selectIsDriveMounted, refreshFiles),
        subscribeToSelector(store, selectVaultItems, () => updateEncryptedPaths()),
        subscribeToSelector(store, selectPlaintextItems, handlePlaintextItems),
        subscribeToSelector(store, selectVaultSettings, scheduler.requestUpdate),
        subscribeToSelector(store, selectIsRecording, scheduler.requestUpdate)
      )
      scheduler.requestUpdate()
    }
  }
}
