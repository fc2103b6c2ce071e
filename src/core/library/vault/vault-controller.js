// Turns the vault on and off, unlocks it and restores it, each after a biometric or the passcode. Turning it off
// changes only what happens to new captures. No action rejects.

import { subscribeAbort } from '#core/foundation/common/abort.js'
import { serializeError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { waitForDelay } from '#core/foundation/common/timers.js'

import { createRecoveryCodes } from './recovery-codes.js'
import { createVaultAuthenticator } from './vault-authenticator.js'
import { FOREGROUND_DELAY_MS, subscribeAutoLock } from './vault-auto-lock.js'
import { createVaultCollection } from './vault-collection.js'
import { createVaultEncryptor } from './vault-encryptor.js'
import { subscribeStoragePolicy } from './vault-policy.js'
import { DELETED_TAKE_COLLECTION } from './vault-receipts.js'
import { createVaultSettings } from './vault-settings.js'
import { subscribeVaultShoot } from './vault-shoot.js'
import { selectVault, vaultSlice } from './vault-slice.js'
import { subscribeVaultSync } from './vault-sync.js'

/** `storage` comes from `createVaultStorage`, and both collections from `createVaultCollection`. */
export function createVaultController ({
  store, biometrics, clock, crypto, keyValueStore, logger, system, recordStore, hub, notices, wakeLock, storage,
  recordingCollection, takeCollection, isTakeDeleted, selectCameras, selectRollingTake
}) {
  const { keyring, files, downloads, thumbnails, sharedCopy, runWithWorkingCopies } = storage
  const disposer = createDisposer()
  const collections = {
    recording: recordingCollection,
    take: takeCollection,
    deletedTake: createVaultCollection({ store, clock, recordStore, notices, definition: DELETED_TAKE_COLLECTION })
  }
  const encryptor = createVaultEncryptor({ store, clock, logger, notices, wakeLock, files, collections })
  const settings = createVaultSettings({ store, clock, keyValueStore, logger, notices })
  const recoveryCodes = createRecoveryCodes({ store, crypto, logger, recordStore, keyring })
  const authenticateUser = createVaultAuthenticator({ store, notices, keyring, settings, recoveryCodes })
  const updateVault = (changes) => store.dispatch(vaultSlice.actions.updateVault(changes))
  let shownCode = null

  function setShownCode (code) {
    shownCode = code
    updateVault({ isRecoveryCodeShown: code !== null })
  }

  function lockFiles () {
    keyring.lockKeys()
    files.closeReaders()
    updateVault({ isUnlocked: false })
  }

  function lockVault () {
    lockFiles()
    setShownCode(null)
  }

  /** Prompts, runs `task`, and resolves to whether both succeeded. The keys stay in memory only if `task` unlocks. */
  async function runAuthenticated (task, options) {
    if (selectVault(store.getState()).isAuthenticating) return false
    updateVault({ isAuthenticating: true })
    const attempt = notices.startAttempt('vaultCheck')
    try {
      await task(await authenticateUser(options))
      return true
    } catch (error) {
      if (error.code !== 'biometrics/cancelled') attempt.reportError(error)
      return false
    } finally {
      if (!selectVault(store.getState()).isUnlocked) lockFiles()
      updateVault({ isAuthenticating: false })
    }
  }

  /** False if the prompt was answered after the user had left the app. */
  async function isUserPresent () {
    if (!system.isInForeground()) await waitForDelay(clock, FOREGROUND_DELAY_MS)
    return system.isInForeground() && keyring.isUnlocked()
  }

  async function showCode () {
    if (await isUserPresent()) setShownCode(recoveryCodes.getCurrentCode())
  }

  async function unlockFiles ({ isCodeIssued, wasKeyLost }) {
    updateVault({ isUnlocked: await isUserPresent() })
    if (!isCodeIssued) return
    await showCode()
    if (!wasKeyLost) notices.showLongNotice('vault/recovery-code-issued')
  }

  disposer.add(subscribeStoragePolicy(store))

  return {
    lockVault,
    dispose: disposer.dispose,
    unlockVault: () => runAuthenticated(unlockFiles),

    setEnabled: (isEnabled) => runAuthenticated(async ({ isCodeIssued }) => {
      await settings.saveSettings({ isEnabled })
      if (isEnabled || isCodeIssued) await showCode()
    }),

    /** Null unless `isRecoveryCodeShown`. The code is never in the store. */
    getRecoveryCode: () => shownCode,
    showRecoveryCode: () => runAuthenticated(showCode),
    hideRecoveryCode: () => setShownCode(null),

    /** Checks the user's copy of the code. Resolves to `{ problem }`. */
    confirmRecoveryCode: (text) => recoveryCodes.confirmCode(text).then(() => {
      setShownCode(null)
      return { problem: null }
    }, (error) => ({ problem: serializeError(error) })),

    /** Prompts and unlocks. Resolves to `{ isRestored, problem }`; a failed prompt is a notice, not a `problem`. */
    restoreVault: (text) => recoveryCodes.confirmCode(text).then(
      async (restoredCode) => ({ isRestored: await runAuthenticated(unlockFiles, { restoredCode }), problem: null }),
      (error) => ({ isRestored: false, problem: serializeError(error) })
    ),

    /** Keeps `paths` decrypted until the returned function is called. `onSettled(error?)` follows the decryption. */
    retainWorkingCopies (paths, onSettled) {
      const abortController = new AbortController()
      const { signal } = abortController
      const abortEvent = new Promise((resolve) => subscribeAbort(signal, resolve))
      const reportResult = (error) => { if (!signal.aborted) onSettled(error) }
      runWithWorkingCopies({ paths, signal }, () => {
        reportResult()
        return abortEvent
      }).catch(reportResult)
      return () => abortController.abort()
    },

    async initialize () {
      await settings.loadSettings()
      await collections.deletedTake.loadEntities().catch(notices.reportError)
      disposer.add(
        encryptor.dispose,
        downloads.dispose,
        collections.deletedTake.dispose,
        sharedCopy.subscribeRemoval(),
        subscribeAutoLock({ store, clock, system, lockVault }),
        subscribeVaultShoot({ store, biometrics, clock, keyring, collections, selectCameras, selectRollingTake }),
        subscribeVaultSync({ store, clock, logger, hub, collections, isTakeDeleted })
      )
      await encryptor.initialize()
      downloads.initialize()
      await recoveryCodes.loadRecords()
      await thumbnails.initialize()
    }
  }
}
