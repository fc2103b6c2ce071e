// As much of `mediaStore` as a download needs, on absolute paths. It rejects with Node's own errors.

import { appendFile, open, rm, stat, statfs } from 'node:fs/promises'

import { AppError } from '#core/foundation/common/app-error.js'

const FULL_DISK_CODES = ['ENOSPC', 'EDQUOT']

/** For `catch`: gives null for an absent path, and throws any other error. */
export function ignoreMissingPath (error) {
  if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return null
  throw error
}

/** Returns the AppError for a failed system call, and any other error as it is. */
export function convertFileError (error) {
  if (!error.syscall) return error
  const fallbackCode = error.code === 'EFBIG' ? 'import/file-too-large' : 'import/write-failed'
  return new AppError(FULL_DISK_CODES.includes(error.code) ? 'import/disk-full' : fallbackCode, error.message, {
    cause: error
  })
}

async function useFileHandle (path, flags, callback) {
  const handle = await open(path, flags)
  try {
    return await callback(handle)
  } finally {
    await handle.close()
  }
}

export const FILE_STORE = {
  getSizeBytes: (path) => stat(path).then(({ size }) => size, ignoreMissingPath),
  getFreeBytes: (directory) => statfs(directory).then(({ bavail, bsize }) => bavail * bsize),
  readRange: (path, offset, length) => useFileHandle(path, 'r', async (handle) => {
    const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset)
    return buffer.subarray(0, bytesRead)
  }),
  append: (path, bytes) => appendFile(path, bytes),
  flush: (path) => useFileHandle(path, 'r+', (handle) => handle.sync()),
  remove: (path) => rm(path, { force: true })
}
