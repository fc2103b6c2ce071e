// Turns the vault on and off, and unlocks it, each after a biometric or the passcode. It locks in the background.
// Turning it off changes only what happens to new captures. No action rejects.

import { decodeHex, encodeHex } from '#core/foundation/common/bytes.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { BOOLEAN_SCHEMA, defineNullable, defineObject, PUBLIC_KEY_SCHEMA } from '#core/foundation/common/schema.js'
import { waitForDelay } from '#core/foundation/common/timers.js'

import { createVaultEncryptor } from './vault-encryptor.js'
import { selectVault, selectVaultSettings, vaultSlice } from './vault-slice.js'

const SETTINGS_KEY = 'vault-settings'
const SETTINGS_FORMAT = {
  version: 1,
  schema: defineObject({
    isEnabled: BOOLEAN_SCHEMA,
    publicKey: defineNullable(PUBLIC_KEY_SCHEMA)
  })
}
// Android's passcode screen can answer just before the app is in the foreground again.
const FOREGROUND_DELAY_MS = 1000

export function createVaultController (dependencies) {
  const { store, services: { clock, system }, recordStore, notices, vaultStorage } = dependencies
  const { keyring, readers, runWithWorkingCopies } = vaultStorage
  const disposer = createDisposer()
  const encryptor = createVaultEncryptor(dependencies)
  const getSettings = () => selectVaultSettings(store.getState())
  const updateVault = (changes) => store.dispatch(vaultSlice.actions.updateVault(changes))

  /** The record is written first, so the vault never shows as on when a restart would turn it off. */
  async function saveSettings (changes) {
    await recordStore.saveRecord(SETTINGS_KEY, SETTINGS_FORMAT, { ...getSettings(), ...changes })
    store.dispatch(vaultSlice.actions.updateSettings(changes))
  }

  function lockVault () {
    keyring.lockKeys()
    readers.closeReaders()
    updateVault({ isUnlocked: false })
  }

  /** Nothing more is encrypted to a public key whose private key is gone. */
  async function discardPublicKey () {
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
      await ensureKeyPair()
      await task()
    } catch (error) {
      if (error.code !== 'biometrics/cancelled') notices.reportError(error)
    }
    if (!selectVault(store.getState()).isUnlocked) lockVault()
    updateVault({ isAuthenticating: false })
  }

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
      const abortEvent = new Promise((resolve) => signal.addEventListener('abort', resolve))
      const reportResult = (error) => { if (!signal.aborted) onSettled(error) }
      runWithWorkingCopies(paths, signal, () => {
        reportResult()
        return abortEvent
      }).catch(reportResult)
      return () => abortController.abort()
    },

    async initialize () {
      store.dispatch(vaultSlice.actions.updateSettings(await recordStore.loadRecord(SETTINGS_KEY, SETTINGS_FORMAT)))
      disposer.add(encryptor.dispose, system.onForegroundChange((isInForeground) => isInForeground || lockVault()))
      await encryptor.initialize()
    }
  }
}
