// Decides whether a path still holds a file that was imported to it, without reading all of it.

import { createHash } from 'node:crypto'

const SAMPLE_BYTES = 64 * 1024

const getImportedBytes = (file) => (file.recording ?? file).sizeBytes

/** Hashes a block from the middle of the imported length, which is media data. `file` is as in the manifest. */
export async function computeSampleSha256 (fileStore, path, file) {
  const offset = Math.floor(getImportedBytes(file) / 2)
  const bytes = await fileStore.readRange(path, offset, Math.min(SAMPLE_BYTES, offset))
  return createHash('sha256').update(bytes).digest('hex')
}

/**
 * Premiere appends its own metadata to a file, so a longer one counts unless its sample differs. A file from a
 * manifest of version 1 has no sample.
 */
export async function isFileIntact (fileStore, path, file) {
  const sizeBytes = await fileStore.getSizeBytes(path)
  if (sizeBytes === null || sizeBytes < getImportedBytes(file)) return false
  if (sizeBytes === getImportedBytes(file) || !file.sampleSha256) return true
  return file.sampleSha256 === await computeSampleSha256(fileStore, path, file).catch(() => null)
}
