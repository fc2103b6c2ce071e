// The files of a vault item. `<path>.vault` appears, by a rename, only when it is whole and flushed. From then on it is
// the item, and a file at `<path>` is a working copy that lasts only while it is leased.

import { AppError } from '#core/foundation/common/app-error.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { removeWorkingFile } from '#core/foundation/storage/working-files.js'

import {
  assertNotAborted, CHUNK_BYTES, computeEncryptedBytes, computePlaintextBytes, writeEncryptedFile
} from './encrypted-file.js'
import { getEncryptedPath, getPartialPath } from './vault-paths.js'

/** `services.mediaStore` is the device's own. The other parameters are the parts that vault-storage.js creates. */
export function createVaultFiles ({ services, keyring, readers, space }) {
  const { crypto, logger, mediaStore } = services
  const entriesByPath = new Map()
  const isStored = async (path) => await mediaStore.getSizeBytes(path) !== null
  const isEncrypted = (path) => isStored(getEncryptedPath(path))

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
      await removeWorkingFile(services, outputPath)
      throw error
    }
  }

  async function writeWorkingCopy (path, signal) {
    try {
      await mediaStore.remove(path)
      const { sizeBytes } = await readers.openReader(path)
      await space.assertWorkingCopyFits(path, sizeBytes)
      for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
        assertNotAborted(signal, path)
        await mediaStore.append(path, await (await readers.openReader(path)).readRange(offset, CHUNK_BYTES))
      }
    } catch (error) {
      await removeWorkingFile(services, path)
      throw error
    }
  }

  return {
    reconcileFile,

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
      ? (await readers.openReader(path)).readRange(offset, length)
      : mediaStore.readRange(path, offset, length)),

    getSizeBytes: (path) => runExclusively(path, async () => {
      const encryptedBytes = await mediaStore.getSizeBytes(getEncryptedPath(path))
      return encryptedBytes === null ? mediaStore.getSizeBytes(path) : computePlaintextBytes(encryptedBytes)
    }),

    removeFile: (path) => runExclusively(path, async () => {
      for (const filePath of [path, getPartialPath(path), getEncryptedPath(path)]) await mediaStore.remove(filePath)
      readers.closeReaders()
    })
  }
}
