// Decides whether a path still holds a file that was imported to it. A stamp and a sample decide at once whether it is
// present. Only the hash of its whole imported length decides that it is unmodified.

import { createHash } from 'node:crypto'
import { stat } from 'node:fs/promises'

import { ignoreMissingPath } from '#desktop/services/file-store.js'

const SAMPLE_BYTES = 64 * 1024
const BLOCK_BYTES = 4 * 1024 * 1024

export const computeSha256 = (content) => createHash('sha256').update(content).digest('hex')

const getImportedBytes = (file) => (file.recording ?? file).sizeBytes

/**
 * Resolves to a string that changes with every write to the file, or to null if it has fewer than `minSizeBytes`. It
 * includes the status change time, because a program can restore the modification time.
 */
export async function readFileStamp (path, minSizeBytes = 0) {
  const stats = await stat(path).catch(ignoreMissingPath)
  return stats?.isFile() && stats.size >= minSizeBytes ? [stats.size, stats.mtimeMs, stats.ctimeMs].join() : null
}

/** Hashes a block from the middle of the imported length, which is media data. `file` is as in the manifest. */
export async function computeSampleSha256 (fileStore, path, file) {
  const offset = Math.floor(getImportedBytes(file) / 2)
  return computeSha256(await fileStore.readRange(path, offset, Math.min(SAMPLE_BYTES, offset)))
}

/** Hashes the imported length only, because Premiere appends its own metadata to a file. */
export async function computeImportedSha256 (fileStore, path, file, signal) {
  const hash = createHash('sha256')
  const sizeBytes = getImportedBytes(file)
  for (let offset = 0; offset < sizeBytes; offset += BLOCK_BYTES) {
    hash.update(await fileStore.readRange(path, offset, Math.min(BLOCK_BYTES, sizeBytes - offset)))
    signal.throwIfAborted()
  }
  return hash.digest('hex')
}

/**
 * Resolves to the stamp of `path`, or to null if it is missing, truncated or holds other media than `file`. A file from
 * a manifest of version 1 has no sample.
 */
export async function readMediaStamp (fileStore, path, file) {
  const stamp = await readFileStamp(path, getImportedBytes(file))
  if (stamp === null || stamp === file.check?.stamp || !file.sampleSha256) return stamp
  return file.sampleSha256 === await computeSampleSha256(fileStore, path, file).catch(() => null) ? stamp : null
}
