// Keeps the last few encrypted files open, so that a sequence of ranged reads unwraps each file's key once.

import { openEncryptedFile } from './encrypted-file.js'
import { getEncryptedPath } from './vault-paths.js'

const MAX_READER_COUNT = 8

export function createVaultReaders ({ services: { crypto, mediaStore }, keyring: { getPrivateKey } }) {
  const readersByPath = new Map()

  return {
    /** Drops every file key and decrypted chunk. */
    closeReaders: () => readersByPath.clear(),

    openReader (path) {
      if (!readersByPath.has(path)) {
        if (readersByPath.size === MAX_READER_COUNT) readersByPath.delete(readersByPath.keys().next().value)
        const reader = openEncryptedFile({ mediaStore, crypto, path: getEncryptedPath(path), getPrivateKey })
        readersByPath.set(path, reader)
        reader.catch(() => readersByPath.delete(path))
      }
      return readersByPath.get(path)
    }
  }
}
