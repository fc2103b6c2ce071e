// Keeps an encrypted copy of each encoded part of an export. The export's own working files are plaintext and are
// removed when the vault locks, and these copies let it continue after the unlock without encoding them again.

import { openEncryptedFile, writeDecryptedFile, writeEncryptedFile } from './encrypted-file.js'
import { getEncryptedPath } from './vault-paths.js'

/**
 * The caller removes `directory`. `assertSpace(sizeBytes)` rejects if a copy of that size must not be written.
 *
 * @returns {import('#core/foundation/services/transcoder.js').PartCache}
 */
export function createVaultPartCache ({
  crypto, logger, mediaStore, keyring, getEncryptionKey, throttleChunk, directory, assertSpace
}) {
  const copyPathsByKey = new Map()
  let copyCount = 0

  /** Resolves to whether `writeFile` wrote `path`. A part that is not cached is only encoded again. */
  async function tryWrite (path, signal, writeFile) {
    try {
      await writeFile()
      return true
    } catch (error) {
      await mediaStore.remove(path)
      if (signal.aborted) throw error
      logger.warn(`path ${path} was not written`, error)
      return false
    }
  }

  return {
    async storePart ({ key, path: sourcePath, signal }) {
      const outputPath = getEncryptedPath(`${directory}/${copyCount++}`)
      await tryWrite(outputPath, signal, async () => {
        const sizeBytes = await mediaStore.getSizeBytes(sourcePath)
        await assertSpace(sizeBytes)
        const { publicKey } = await getEncryptionKey()
        await writeEncryptedFile({
          mediaStore, crypto, publicKey, sourcePath, sizeBytes, outputPath, signal, throttleChunk
        })
        copyPathsByKey.set(key, outputPath)
      })
    },

    restorePart: async ({ key, path, signal }) => copyPathsByKey.has(key) && tryWrite(path, signal, async () => {
      const { getPrivateKey } = keyring
      const copy = await openEncryptedFile({ mediaStore, crypto, path: copyPathsByKey.get(key), getPrivateKey })
      await writeDecryptedFile({ mediaStore, openFile: () => copy, path, signal })
    })
  }
}
