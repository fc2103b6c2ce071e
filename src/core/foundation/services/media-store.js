import { AppError } from '#core/foundation/common/app-error.js'

/**
 * The `mediaStore` service: files on the device, excluded from cloud backups.
 *
 * A path is relative to the store, and parent directories are created on write. Paths under `ssd/` are on the external
 * drive. Errors: `storage/invalid-path`, `storage/not-found`, `storage/full`, `storage/drive-missing`,
 * `storage/read-failed`, `storage/write-failed`. A failed `append` may leave a prefix of its bytes.
 *
 * @typedef {object} MediaStore
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} put Replaces the file atomically and flushes it.
 * @property {(path: string) => Promise<Uint8Array>} get The whole file. Never used for video.
 * @property {(directory: string) => Promise<{ path: string, sizeBytes: number }[]>} list Files at any depth below
 *   `directory`; empty if it does not exist. A wrapper that stores a finished file in its own form adds
 *   `recordFields`, which that file's record must have.
 * @property {(directory: string) => Promise<string[]>} listDirectories The names of the directories directly in
 *   `directory`, possibly with empty ones. Unlike `list`, it makes no native call for each of them.
 * @property {(path: string) => Promise<void>} remove Removes a file or a directory tree. An absent path is no error.
 * @property {(volume?: 'internal' | 'ssd') => Promise<number>} freeBytes Defaults to `internal`.
 * @property {(path: string) => Promise<number | null>} getSizeBytes Null if the file does not exist.
 * @property {(path: string, offset: number, length: number) => Promise<Uint8Array>} readRange Shorter than `length` at
 *   the end of the file. Offsets may exceed 2^32.
 * @property {(path: string, bytes: Uint8Array) => Promise<void>} append Creates the file if needed.
 * @property {(path: string) => Promise<void>} flush Resolves once the file's bytes survive a power loss.
 * @property {(path: string, sizeBytes: number) => Promise<void>} truncate
 * @property {(sourcePath: string, destinationPath: string) => Promise<void>} move Within one volume; atomic on
 *   internal storage.
 * @property {(path: string) => Promise<{ uri: string, release: () => void }>} openUri A URI that players, the photo
 *   library and the share sheet can read until `release` is called.
 * @property {() => Promise<void>} selectDrive Asks the user for a directory on an external drive, which is `ssd/` from
 *   then on whenever that drive is plugged in. Cancelling changes nothing.
 */

export const SSD_DIRECTORY = 'ssd'

const PATH_PATTERN = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/

export const isValidPath = (path) => typeof path === 'string' && PATH_PATTERN.test(path)

export function assertValidPath (path) {
  if (isValidPath(path)) return
  throw new AppError('storage/invalid-path', `path ${JSON.stringify(path)} does not match ${PATH_PATTERN}`)
}

export const getPathVolume = (path) => path.split('/')[0] === SSD_DIRECTORY ? 'ssd' : 'internal'

/** Reads exactly `length` bytes, or throws. */
export async function readExactRange (mediaStore, path, offset, length) {
  const bytes = length > 0 ? await mediaStore.readRange(path, offset, length) : new Uint8Array(0)
  if (bytes.length === length) return bytes
  throw new AppError('storage/read-failed', `path ${path} has ${bytes.length} of ${length} bytes at offset ${offset}`)
}
