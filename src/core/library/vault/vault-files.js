// The files of a vault item. `<path>.vault` appears, by a rename, only when it is whole and flushed. From then on it is
// the item, and a file at `<path>` is a working copy that lasts only while it is leased.

import { AppError } from '#core/foundation/common/app-error.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { removeWorkingFile } from '#core/foundation/storage/working-files.js'

import {
  assertNotAborted, CHUNK_BYTES, computeEncryptedBytes, computePlaintextBytes, openEncryptedFile, writeEncryptedFile
} from './encrypted-file.js'

const MAX_READER_COUNT = 8

// An encrypted copy is beside its plaintext, so that both are on one volume.
export const getEncryptedPath = (path) => `${path}.vault`
export const getPartialPath = (path) => `${path}.vault.part`

/** The inverse of both functions above. Any other path is returned unchanged. */
export const getItemPath = (storedPath) => storedPath.replace(/\.vault(\.part)?$/, '')

/** `mediaStore` is the device's own. */
export function createVaultFiles ({ crypto, logger, mediaStore, keyring, space }) {
  const entriesByPath = new Map()
  const readersByPath = new Map()
  const isStored = async (path) => await mediaStore.getSizeBytes(path) !== null
  const isEncrypted = (path) => isStored(getEncryptedPath(path))

  /** The last few files stay open, so that a sequence of ranged reads unwraps each file's key once. */
  function openReader (path) {
    if (!readersByPath.has(path)) {
      if (readersByPath.size === MAX_READER_COUNT) readersByPath.delete(readersByPath.keys().next().value)
      const { getPrivateKey } = keyring
      const reader = openEncryptedFile({ mediaStore, crypto, path: getEncryptedPath(path), getPrivateKey })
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

  async function writeEncryptedCopy ({ path, publicKey, signal }) {
    const outputPath = getPartialPath(path)
    const sizeBytes = await mediaStore.getSizeBytes(path)
    if (!sizeBytes) throw new AppError('storage/not-found', `path ${path} is absent or empty`)
    try {
      await keyring.assertPrivateKeyExists(publicKey)
      await mediaStore.remove(outputPath)
      await space.assertEncryptedCopyFits(path, computeEncryptedBytes(sizeBytes))
      await writeEncryptedFile({ mediaStore, crypto, publicKey, sourcePath: path, sizeBytes, outputPath, signal })
      await mediaStore.flush(outputPath)
      // The screen lock may have been removed while the app was suspended during the write.
      await keyring.assertPrivateKeyExists(publicKey)
      await runExclusively(path, async () => {
        if (await mediaStore.getSizeBytes(outputPath) !== computeEncryptedBytes(await mediaStore.getSizeBytes(path))) {
          throw new AppError('storage/write-failed', `outputPath ${outputPath} does not hold all of path ${path}`)
        }
        await mediaStore.move(outputPath, getEncryptedPath(path))
      })
    } catch (error) {
      await removeWorkingFile({ logger, mediaStore }, outputPath)
      throw error
    }
  }

  async function writeWorkingCopy (path, signal) {
    try {
      await mediaStore.remove(path)
      const { sizeBytes } = await openReader(path)
      await space.assertWorkingCopyFits(path, sizeBytes)
      for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
        assertNotAborted(signal, path)
        await mediaStore.append(path, await (await openReader(path)).readRange(offset, CHUNK_BYTES))
      }
    } catch (error) {
      await removeWorkingFile({ logger, mediaStore }, path)
      throw error
    }
  }

  return {
    reconcileFile,
    listStoredFiles: (directory) => mediaStore.list(directory),

    /** Drops every file key and decrypted chunk. */
    closeReaders: () => readersByPath.clear(),

    async encryptFile (options) {
      if (await reconcileFile(options.path)) return
      await writeEncryptedCopy(options)
      await reconcileFile(options.path)
    },

    /** Keeps a plaintext file at `path` until the resolved function is called. That function never rejects. */
    leaseFile: (path, signal) => runExclusively(path, async (entry) => {
      if (entry.leaseCount === 0 && await isEncrypted(path)) await writeWorkingCopy(path, signal)
      entry.leaseCount++
      return () => runExclusively(path, async () => {
        if (--entry.leaseCount === 0 && await isEncrypted(path)) await mediaStore.remove(path)
      }).catch((error) => logger.warn(`the working copy at path ${path} remains`, error))
    }),

    readRange: (path, offset, length) => runExclusively(path, async () => await isEncrypted(path)
      ? (await openReader(path)).readRange(offset, length)
      : mediaStore.readRange(path, offset, length)),

    getSizeBytes: (path) => runExclusively(path, async () => {
      const encryptedBytes = await mediaStore.getSizeBytes(getEncryptedPath(path))
      return encryptedBytes === null ? mediaStore.getSizeBytes(path) : computePlaintextBytes(encryptedBytes)
    }),

    removeFile: (path) => runExclusively(path, async () => {
      for (const filePath of [path, getPartialPath(path), getEncryptedPath(path)]) await mediaStore.remove(filePath)
      readersByPath.clear()
    })
  }
}
