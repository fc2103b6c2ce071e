// react-native-fs and the app's file module on a real directory. `read` has the library's limits on Android: it fails
// at the end of a file and may return fewer bytes than requested.

import fs from 'node:fs/promises'
import { basename, dirname, join } from 'node:path'
import { pathToFileURL } from 'node:url'

import { AppError } from '#core/foundation/common/app-error.js'

export function createNodeFileModules (rootDirectory, { maxReadBytes = 4096 } = {}) {
  const state = { freeBytes: 64e9, driveReference: null }

  function resolvePath (path) {
    if (path.startsWith('ssd') && !state.driveReference) throw new AppError('storage/drive-missing', 'no drive is set')
    return join(rootDirectory, path)
  }

  async function preparePath (path) {
    await fs.mkdir(dirname(resolvePath(path)), { recursive: true })
    return resolvePath(path)
  }

  async function findFile (path) {
    const location = resolvePath(path)
    const stats = await fs.stat(location).catch(() => null)
    const uri = pathToFileURL(location).href
    return stats && { name: basename(location), location, uri, sizeBytes: stats.size, isDirectory: stats.isDirectory() }
  }

  const filesModule = {
    findFile,
    async ensureFile (path) {
      await fs.appendFile(await preparePath(path), '')
      return findFile(path)
    },
    listDirectory: async (path) => Promise.all((await fs.readdir(resolvePath(path))).map((name) => findFile(`${path}/${name}`))),
    removeFile: (path) => fs.rm(resolvePath(path), { recursive: true }),
    moveFile: async (sourcePath, destinationPath) => fs.rename(resolvePath(sourcePath), await preparePath(destinationPath)),
    flushFile: (path) => fs.appendFile(resolvePath(path), '', { flush: true }),
    truncateFile: (path, sizeBytes) => fs.truncate(resolvePath(path), sizeBytes),
    getFreeBytes: async (volume) => resolvePath(volume) && state.freeBytes,
    async setDrive (reference) { state.driveReference = reference }
  }

  const fileSystem = {
    async appendFile (location, contents, encoding) {
      if (state.freeBytes === 0) throw Object.assign(new Error('write failed: ENOSPC'), { code: 'RNFS' })
      await fs.appendFile(location, contents, encoding)
    },
    async read (location, length, position, encoding) {
      const handle = await fs.open(location)
      const { buffer, bytesRead } = await handle.read({ buffer: Buffer.alloc(Math.min(length, maxReadBytes)), position })
      await handle.close()
      if (bytesRead === 0) throw Object.assign(new Error('length=-1'), { code: 'RNFS' })
      return buffer.toString(encoding, 0, bytesRead)
    }
  }

  return { filesModule, fileSystem, state }
}
