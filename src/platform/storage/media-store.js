// The `mediaStore` service on a phone: react-native-fs moves the bytes, and our module adds what it lacks.

import { AppError } from '#core/foundation/common/app-error.js'
import { concatBytes } from '#core/foundation/common/bytes.js'
import { assertValidPath, getPathVolume } from '#core/foundation/services/media-store.js'

// react-native-fs has no error code for a full disk. A write that fails with fewer free bytes than this is
// `storage/full`.
const FULL_DISK_MARGIN_BYTES = 16e6

export function createMediaStore ({ fileSystem, filesModule, crypto, pickDrive }) {
  async function isDiskFull (path) {
    return await filesModule.getFreeBytes(getPathVolume(path)) < FULL_DISK_MARGIN_BYTES
  }

  function defineOperation (failureCode, operation) {
    return async (path, ...args) => {
      assertValidPath(path)
      try {
        return await operation(path, ...args)
      } catch (error) {
        if (error.code?.startsWith('storage/')) throw error
        // On a drive that was pulled during the operation, this rejects with `storage/drive-missing`.
        const code = await isDiskFull(path) && failureCode === 'storage/write-failed' ? 'storage/full' : failureCode
        throw new AppError(code, `path ${path}: ${error.message}`, { cause: error })
      }
    }
  }

  const defineRead = (operation) => defineOperation('storage/read-failed', operation)
  const defineWrite = (operation) => defineOperation('storage/write-failed', operation)

  async function requireFile (path) {
    const file = await filesModule.findFile(path)
    if (!file) throw new AppError('storage/not-found', `path ${path} does not exist`)
    return file
  }

  async function readRange (path, offset, length) {
    const { location, sizeBytes } = await requireFile(path)
    // The library reads a whole file for length 0 on iOS. On Android it throws at the end and may return fewer bytes.
    const end = Math.min(offset + length, sizeBytes)
    const chunks = []
    for (let position = offset; position < end; position += chunks.at(-1).length) {
      chunks.push(crypto.decodeBase64(await fileSystem.read(location, end - position, position, 'base64')))
      if (chunks.at(-1).length === 0) break
    }
    return chunks.length === 1 ? chunks[0] : concatBytes(...chunks)
  }

  const isExistingDirectory = async (path) => Boolean((await filesModule.findFile(path))?.isDirectory)

  async function listDirectories (directory) {
    const entries = await isExistingDirectory(directory) ? await filesModule.listDirectory(directory) : []
    return entries.filter(({ isDirectory }) => isDirectory).map(({ name }) => name)
  }

  async function listFiles (directory) {
    const entries = await filesModule.listDirectory(directory)
    const files = await Promise.all(entries.map(({ name, sizeBytes, isDirectory }) => {
      const path = `${directory}/${name}`
      return isDirectory ? listFiles(path) : { path, sizeBytes }
    }))
    return files.flat()
  }

  return {
    readRange: defineRead(readRange),
    get: defineRead((path) => readRange(path, 0, Infinity)),
    getSizeBytes: defineRead(async (path) => (await filesModule.findFile(path))?.sizeBytes ?? null),
    list: defineRead(async (directory) => await isExistingDirectory(directory) ? listFiles(directory) : []),
    listDirectories: defineRead(listDirectories),
    openUri: defineRead(async (path) => ({ uri: (await requireFile(path)).uri, release () {} })),
    freeBytes: (volume = 'internal') => filesModule.getFreeBytes(volume),

    put: defineWrite(async (path, bytes) => {
      const temporaryPath = `${path}.tmp`
      const { location } = await filesModule.ensureFile(temporaryPath)
      await filesModule.truncateFile(temporaryPath, 0)
      await fileSystem.appendFile(location, crypto.encodeBase64(bytes), 'base64')
      await filesModule.flushFile(temporaryPath)
      await filesModule.moveFile(temporaryPath, path)
    }),
    append: defineWrite(async (path, bytes) => {
      const { location } = await filesModule.ensureFile(path)
      await fileSystem.appendFile(location, crypto.encodeBase64(bytes), 'base64')
    }),
    remove: defineWrite(async (path) => {
      if (await filesModule.findFile(path)) await filesModule.removeFile(path)
    }),
    flush: defineWrite(async (path) => {
      await requireFile(path)
      await filesModule.flushFile(path)
    }),
    truncate: defineWrite(async (path, sizeBytes) => {
      await requireFile(path)
      await filesModule.truncateFile(path, sizeBytes)
    }),
    move: defineWrite(async (sourcePath, destinationPath) => {
      assertValidPath(destinationPath)
      await requireFile(sourcePath)
      await filesModule.moveFile(sourcePath, destinationPath)
    }),

    async selectDrive () {
      const reference = await pickDrive()
      if (reference) await filesModule.setDrive(reference)
    }
  }
}
