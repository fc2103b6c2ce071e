// The files of a vault item. `<path>.vault` appears, by a rename, only when it is whole and flushed. From then on it is
// the item, and a file at `<path>` is a working copy that lasts only while it is leased.

import { AppError } from '#core/foundation/common/app-error.js'
import { createEmitter } from '#core/foundation/common/emitter.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { removeWorkingFile } from '#core/foundation/storage/working-files.js'

import {
  assertNotAborted, computeEncryptedBytes, computePlaintextBytes, openEncryptedFile, writeDecryptedFile,
  writeEncryptedFile
} from './encrypted-file.js'
import { getEncryptedPath, getPartialPath, listStoredPaths } from './vault-paths.js'

const MAX_READER_COUNT = 8

/** `mediaStore` is the device's own. `getEncryptionKey()` resolves as the keyring's method of that name does. */
export function createVaultFiles ({
  crypto, logger, mediaStore, keyring, space, isItem, getEncryptionKey, throttleChunk
}) {
  const entriesByPath = new Map()
  const removalFailure = createEmitter()
  const readersByPath = new Map()
  /** File keys that stay in memory while the vault is locked, so that a transfer or a repair needs no prompt. */
  const retainedKeysByPath = new Map()
  const isStored = async (path) => await mediaStore.getSizeBytes(path) !== null
  const isEncrypted = (path) => isStored(getEncryptedPath(path))

  /** The last few files stay open, so that a sequence of ranged reads unwraps each file's key once. */
  function openReader (path) {
    if (!readersByPath.has(path)) {
      if (readersByPath.size === MAX_READER_COUNT) readersByPath.delete(readersByPath.keys().next().value)
      const keys = { getPrivateKey: keyring.getPrivateKey, knownFileKey: retainedKeysByPath.get(path) }
      const reader = openEncryptedFile({ mediaStore, crypto, path: getEncryptedPath(path), ...keys })
      readersByPath.set(path, reader)
      reader.catch(() => readersByPath.delete(path))
    }
    return readersByPath.get(path)
  }

  /** Runs `task(entry)` after the earlier tasks of `path`, so no file changes its form during a read. */
  function runExclusively (path, task) {
    const entry = entriesByPath.get(path) ?? { queue: createSerialQueue(), taskCount: 0, leaseCount: 0 }
    entriesByPath.set(path, entry)
    entry.taskCount++
    return entry.queue.enqueueTask(() => task(entry)).finally(() => {
      if (--entry.taskCount + entry.leaseCount === 0) entriesByPath.delete(path)
    })
  }

  /** Finishes whatever a crash interrupted, and resolves to whether `path` has its encrypted copy. */
  const reconcileFile = (path) => runExclusively(path, async ({ leaseCount }) => {
    // A drive without a journal can keep the removal of the plaintext and lose the rename that came before it.
    if (!await isEncrypted(path)) {
      if (await isStored(path) || !await isStored(getPartialPath(path))) return false
      await mediaStore.move(getPartialPath(path), getEncryptedPath(path))
    }
    if (leaseCount === 0) await mediaStore.remove(path)
    return true
  })

  async function measurePlaintext (path) {
    const sizeBytes = await mediaStore.getSizeBytes(path)
    if (!sizeBytes) throw new AppError('storage/not-found', `path ${path} is absent or empty`)
    return sizeBytes
  }

  const readRange = (path, offset, length) => runExclusively(path, async () => await isEncrypted(path)
    ? (await openReader(path)).readRange(offset, length)
    : mediaStore.readRange(path, offset, length))

  /**
   * Encrypts the first `measureSource()` bytes that `source` has at `path`, and makes the result the item. Resolves to
   * false, and changes nothing, if the key was destroyed meanwhile, as when the screen lock is removed.
   */
  async function writeEncryptedCopy ({ path, source, measureSource, signal }) {
    const { publicKey, isUsable } = await getEncryptionKey()
    const outputPath = getPartialPath(path)
    const sizeBytes = await measureSource()
    try {
      await mediaStore.remove(outputPath)
      await space.assertEncryptedCopyFits(path, computeEncryptedBytes(sizeBytes))
      const fileKey = await writeEncryptedFile({
        mediaStore, crypto, publicKey, source, sourcePath: path, sizeBytes, outputPath, signal, throttleChunk
      })
      await mediaStore.flush(outputPath)
      if (!await isUsable()) return false
      await runExclusively(path, async () => {
        if (await mediaStore.getSizeBytes(outputPath) !== computeEncryptedBytes(await measureSource())) {
          throw new AppError('storage/write-failed', `outputPath ${outputPath} does not hold all of path ${path}`)
        }
        assertNotAborted(signal, path)
        await mediaStore.move(outputPath, getEncryptedPath(path))
        readersByPath.delete(path)
        retainedKeysByPath.set(path, fileKey)
      })
      return true
    } finally {
      await removeWorkingFile({ logger, mediaStore }, outputPath)
    }
  }

  /** Runs `task` unless `path` is encrypted, and resolves to whether it ran. */
  const changePlaintext = (path, task) => runExclusively(path, async () => {
    if (await isEncrypted(path)) return false
    await task()
    return true
  })

  /** An encrypted file is copied under a new file key, because its header authenticates its length. */
  async function truncateFile (path, sizeBytes) {
    async function measureSource () {
      if (await isEncrypted(path)) return sizeBytes
      throw new AppError('storage/not-found', `path ${path} was removed during its truncation`)
    }
    if (await changePlaintext(path, () => mediaStore.truncate(path, sizeBytes))) return
    if (await writeEncryptedCopy({ path, source: { readRange }, measureSource })) return
    throw new AppError('vault/key-lost', `the key was destroyed during the truncation of path ${path}`)
  }

  async function writeWorkingCopy (path, signal) {
    try {
      await mediaStore.remove(path)
      const { sizeBytes } = await openReader(path)
      await space.assertWorkingCopyFits(path, sizeBytes)
      await writeDecryptedFile({ mediaStore, openFile: () => openReader(path), path, signal })
    } catch (error) {
      await mediaStore.remove(path).catch(() => removalFailure.emit(path))
      throw error
    }
  }

  return {
    changePlaintext,
    readRange,
    reconcileFile,
    truncateFile,
    runExclusively,
    listStoredFiles: (directory) => mediaStore.list(directory),

    /** Drops every decrypted chunk, and every file key that is not retained. */
    closeReaders: () => readersByPath.clear(),

    /** Retains the new file's key. */
    async encryptFile ({ path, signal }) {
      const measureSource = () => measurePlaintext(path)
      while (!await reconcileFile(path)) await writeEncryptedCopy({ path, source: mediaStore, measureSource, signal })
    },

    async retainFileKey (path) { retainedKeysByPath.set(path, (await openReader(path)).fileKey) },

    /** Drops each retained key for whose path `isNeeded` is false, and returns the remaining paths. */
    pruneFileKeys (isNeeded) {
      for (const path of retainedKeysByPath.keys()) {
        if (!isNeeded(path)) for (const map of [retainedKeysByPath, readersByPath]) map.delete(path)
      }
      return [...retainedKeysByPath.keys()]
    },

    /**
     * Keeps a plaintext file at `path` until the resolved function is called. That function never rejects. `path` need
     * not be an item yet, so a reader keeps a file that joins the vault meanwhile.
     */
    leaseFile: (path, signal) => runExclusively(path, async (entry) => {
      const hasEncryptedCopy = async () => isItem(path) && isEncrypted(path)
      if (entry.leaseCount === 0 && await hasEncryptedCopy()) await writeWorkingCopy(path, signal)
      entry.leaseCount++
      return () => runExclusively(path, async () => {
        if (--entry.leaseCount === 0 && await hasEncryptedCopy()) await mediaStore.remove(path)
      }).catch((error) => {
        logger.warn(`the working copy at path ${path} remains`, error)
        removalFailure.emit(path)
      })
    }),
    /** Calls `listener(path)` for a working copy whose removal failed. */
    onRemovalFailure: removalFailure.subscribe,

    getSizeBytes: (path) => runExclusively(path, async () => {
      const encryptedBytes = await mediaStore.getSizeBytes(getEncryptedPath(path))
      return encryptedBytes === null ? mediaStore.getSizeBytes(path) : computePlaintextBytes(encryptedBytes)
    }),

    removeFile: (path) => runExclusively(path, async () => {
      for (const filePath of listStoredPaths(path)) await mediaStore.remove(filePath)
      readersByPath.clear()
    })
  }
}
