// Turns the vault on and off, and unlocks it, each after a biometric or the passcode. It locks in the background.
// Turning it off changes only what happens to new captures. No action rejects.

import { subscribeAbort } from '#core/foundation/common/abort.js'
import { decodeHex, encodeHex } from '#core/foundation/common/bytes.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { waitForDelay } from '#core/foundation/common/timers.js'

import { createVaultEncryptor } from './vault-encryptor.js'
import { subscribeStoragePolicy } from './vault-policy.js'
import { createVaultSettings } from './vault-settings.js'
import { selectVault, selectVaultSettings, vaultSlice } from './vault-slice.js'
import { removeAbandonedDownloads } from './vault-transfers.js'

// Android's passcode screen can answer just before the app is in the foreground again.
const FOREGROUND_DELAY_MS = 1000

export function createVaultController ({
  store, clock, crypto, keyValueStore, logger, mediaStore, system, notices, wakeLock, keyring, files,
  runWithWorkingCopies
}) {
  const disposer = createDisposer()
  const encryptor = createVaultEncryptor({ store, clock, logger, notices, wakeLock, files })
  const { loadSettings, repairSettings, saveSettings } =
    createVaultSettings({ store, clock, keyValueStore, logger, notices })
  const getSettings = () => selectVaultSettings(store.getState())
  const updateVault = (changes) => store.dispatch(vaultSlice.actions.updateVault(changes))

  function lockVault () {
    keyring.lockKeys()
    files.closeReaders()
    updateVault({ isUnlocked: false })
  }

  /** Nothing more is encrypted to a public key whose private key is gone. */
  async function discardPublicKey () {
    await repairSettings()
    if (!getSettings().publicKey) return
    notices.showNotice('vault/key-lost')
    await saveSettings({ publicKey: null })
  }

  async function ensureKeyPair () {
    if (getSettings().publicKey) {
      await keyring.getPrivateKey(decodeHex(getSettings().publicKey)).catch((error) => {
        if (error.code !== 'vault/key-lost') throw error
        return discardPublicKey()
      })
    }
    if (!getSettings().publicKey) await saveSettings({ publicKey: encodeHex(await keyring.createKeyPair()) })
  }

  /** Prompts, and runs `task` on success. The keys stay in memory only if the vault is unlocked afterwards. */
  async function runAuthenticated (task) {
    if (selectVault(store.getState()).isAuthenticating) return
    updateVault({ isAuthenticating: true })
    try {
      await keyring.unlockKeys({ onSecretMissing: discardPublicKey })
      await repairSettings()
      await ensureKeyPair()
      await task()
    } catch (error) {
      if (error.code !== 'biometrics/cancelled') notices.reportError(error)
    }
    if (!selectVault(store.getState()).isUnlocked) lockVault()
    updateVault({ isAuthenticating: false })
  }

  disposer.add(subscribeStoragePolicy(store))

  return {
    lockVault,
    dispose: disposer.dispose,
    setEnabled: (isEnabled) => runAuthenticated(() => saveSettings({ isEnabled })),

    unlockVault: () => runAuthenticated(async () => {
      if (!system.isInForeground()) await waitForDelay(clock, FOREGROUND_DELAY_MS)
      updateVault({ isUnlocked: system.isInForeground() && keyring.isUnlocked() })
    }),

    /** Keeps `paths` decrypted until the returned function is called. `onSettled(error?)` follows the decryption. */
    retainWorkingCopies (paths, onSettled) {
      const abortController = new AbortController()
      const { signal } = abortController
      const abortEvent = new Promise((resolve) => subscribeAbort(signal, resolve))
      const reportResult = (error) => { if (!signal.aborted) onSettled(error) }
      runWithWorkingCopies(paths, signal, () => {
        reportResult()
        return abortEvent
      }).catch(reportResult)
      return () => abortController.abort()
    },

    async initialize () {
      await loadSettings()
      disposer.add(encryptor.dispose, system.onForegroundChange((isInForeground) => isInForeground || lockVault()))
      await encryptor.initialize()
      removeAbandonedDownloads({ store, crypto, logger, mediaStore })
        .catch((error) => logger.warn('the downloads of vault takes were not listed', error))
    }
  }
}
