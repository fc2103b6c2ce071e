// The TallycutFiles module, and the native module of react-native-fs 2.40.3 with the project's patch. They use
// synchronous calls, which take no virtual time.

import fs from 'node:fs'
import { basename, dirname, join } from 'node:path'

import { FILES_MODULE } from '#platform/storage/files-module.js'

import { createNativeError } from './native-error.js'

const FILE_TYPES = { FileTypeRegular: '0', FileTypeDirectory: '1' }

function createFilesModule (disk) {
  const { resolveMediaPath, state } = disk

  function preparePath (path) {
    fs.mkdirSync(dirname(resolveMediaPath(path)), { recursive: true })
    return resolveMediaPath(path)
  }

  function findFile (path) {
    const filePath = resolveMediaPath(path)
    if (!fs.existsSync(filePath)) return null
    const stats = fs.statSync(filePath)
    const uri = disk.getUri(filePath)
    const location = uri.startsWith('file:') ? filePath : uri
    return { name: basename(filePath), location, uri, sizeBytes: stats.size, isDirectory: stats.isDirectory() }
  }

  return {
    findFile,
    ensureFile (path) {
      fs.appendFileSync(preparePath(path), '')
      return findFile(path)
    },
    listDirectory: (path) => fs.readdirSync(resolveMediaPath(path)).map((name) => findFile(`${path}/${name}`)),
    removeFile: (path) => fs.rmSync(resolveMediaPath(path), { recursive: true }),
    moveFile: (path, destinationPath) => fs.renameSync(resolveMediaPath(path), preparePath(destinationPath)),
    flushFile: (path) => fs.appendFileSync(resolveMediaPath(path), '', { flush: true }),
    truncateFile: (path, sizeBytes) => fs.truncateSync(resolveMediaPath(path), sizeBytes),
    getFreeBytes: (volume) => resolveMediaPath(volume) && state.freeBytes,
    setDrive (reference) { state.driveReference = reference }
  }
}

function createFileSystemMethods ({ platform, disk }) {
  const { assertFreeSpace, resolveLocation, state } = disk

  return {
    appendFile (location, base64) {
      assertFreeSpace()
      fs.appendFileSync(resolveLocation(location), base64, 'base64')
    },

    // ReactNativeFs.mm reads to the end for length 0. ReactNativeFsModule.kt makes one InputStream.read, which may
    // return fewer bytes than requested, and fails at the end of the file.
    read (location, length, position) {
      const descriptor = fs.openSync(resolveLocation(location))
      const iosByteCount = length || Math.max(0, fs.fstatSync(descriptor).size - position)
      const buffer = Buffer.allocUnsafe(platform === 'ios' ? iosByteCount : Math.min(length, state.maxReadBytes))
      const byteCount = fs.readSync(descriptor, buffer, { position })
      fs.closeSync(descriptor)
      if (platform === 'android' && length > 0 && byteCount === 0) throw new Error('length=-1')
      return buffer.toString('base64', 0, byteCount)
    },

    // On iOS it is NSFileManager's copyItemAtURL, which does not replace a file.
    copyFile (source, destination) {
      assertFreeSpace()
      const mode = platform === 'ios' ? fs.constants.COPYFILE_EXCL : 0
      fs.copyFileSync(resolveLocation(source), resolveLocation(destination), mode)
    },

    readDir: (directory) => fs.readdirSync(directory).map((name) => {
      const path = join(directory, name)
      const stats = fs.statSync(path)
      const type = stats.isDirectory() ? FILE_TYPES.FileTypeDirectory : FILE_TYPES.FileTypeRegular
      return { name, path, type, size: stats.size, mtime: stats.mtimeMs / 1000 }
    }),
    readFile: (location) => fs.readFileSync(resolveLocation(location), 'base64'),
    exists: (path) => fs.existsSync(path),
    mkdir (path) { fs.mkdirSync(path, { recursive: true }) },
    unlink: (path) => fs.rmSync(path, { recursive: true })
  }
}

// The library has a code for a missing file, but none for a full disk.
const convertToLibraryMethod = (method) => async (...args) => {
  try {
    return method(...args)
  } catch (error) {
    throw createNativeError(error.code === 'ENOENT' ? error.code : 'RNFS', error.message)
  }
}

export function installFileModules (host, { platform, disk }) {
  const methods = Object.entries(createFileSystemMethods({ platform, disk }))
  host.registerAppModule(FILES_MODULE, createFilesModule(disk))
  host.registerModule('ReactNativeFs', {
    ...Object.fromEntries(methods.map(([name, method]) => [name, convertToLibraryMethod(method)])),
    getConstants: () =>
      ({ ...FILE_TYPES, CachesDirectoryPath: disk.cacheDirectory, TemporaryDirectoryPath: disk.temporaryDirectory })
  })
}
