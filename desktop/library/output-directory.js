// Creates the output directory, and later tells a directory that was moved from a drive that was unplugged.

import { existsSync, statSync } from 'node:fs'
import { mkdir } from 'node:fs/promises'
import { dirname } from 'node:path'

import { AppError } from '#core/foundation/common/app-error.js'
import { convertFileError } from '#desktop/services/file-store.js'

// The space that an import leaves free for the manifest, the timelines and the operating system.
const RESERVED_BYTES = 100e6

/** Returns the device number of `path` or of its nearest existing ancestor, or null if there is none. */
function findVolumeId (path) {
  if (existsSync(path)) return statSync(path, { throwIfNoEntry: false })?.dev
  return dirname(path) === path ? null : findVolumeId(dirname(path))
}

/** Resolves to a function that returns the AppError for a failed write in `outputDirectory`. */
export async function openOutputDirectory (outputDirectory) {
  await mkdir(outputDirectory, { recursive: true })
  const volumeId = findVolumeId(outputDirectory)

  return function convertWriteError (error) {
    const isMoved = error.code === 'ENOENT' && findVolumeId(outputDirectory) === volumeId
    return isMoved ? new AppError('import/directory-moved', error.message, { cause: error }) : convertFileError(error)
  }
}

/** Rejects with `import/disk-full` unless `directory` has room for `byteCount` more bytes. */
export async function assertFreeBytes (fileStore, directory, byteCount) {
  const neededBytes = byteCount + RESERVED_BYTES - await fileStore.getFreeBytes(directory)
  if (neededBytes <= 0) return
  throw new AppError('import/disk-full', `${neededBytes} more bytes are needed`, { params: { neededBytes } })
}
