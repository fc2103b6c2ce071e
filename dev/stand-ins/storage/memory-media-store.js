// The `mediaStore` service in memory, for the simulator and for tests. It can simulate a full or failing disk, a
// pulled drive and a power loss.

import { AppError } from '#core/foundation/common/app-error.js'
import { concatBytes } from '#core/foundation/common/bytes.js'
import { findFloorIndex } from '#core/foundation/common/sorted-search.js'
import { assertValidPath, getPathVolume } from '#core/foundation/services/media-store.js'

const DEFAULT_FREE_BYTES = { internal: 64e9, ssd: 512e9 }

const getChunkEnd = (chunk) => chunk ? chunk.offset + chunk.bytes.length : 0
const getFileSize = (chunks) => getChunkEnd(chunks?.at(-1))

function sliceChunks (chunks, start, end) {
  const startIndex = Math.max(0, findFloorIndex(chunks, 'offset', start - 1))
  const endIndex = findFloorIndex(chunks, 'offset', end - 1) + 1
  return chunks
    .slice(startIndex, endIndex)
    .map(({ offset, bytes }) => ({
      offset: Math.max(offset, start),
      bytes: bytes.subarray(Math.max(0, start - offset), end - offset)
    }))
}

/**
 * @param {object} [options]
 * @param {Map<string, { offset: number, bytes: Uint8Array }[]>} [options.files] Each file's chunks, in order.
 * @param {(path: string, chunks: object[] | null, firstChangedIndex: number) => unknown} [options.onFileChange] Called
 *   after each write, with null `chunks` for a removal. The write waits for a returned promise.
 */
export function createMemoryMediaStore ({ files = new Map(), onFileChange } = {}) {
  const freeBytesByVolume = { ...DEFAULT_FREE_BYTES }
  let isDriveMounted = false
  let isWriteFailing = false

  function assertWritable (path) {
    if (isWriteFailing) throw new AppError('storage/write-failed', `path ${path} is on a failing disk`)
  }

  function assertMounted (volume) {
    if (volume === 'ssd' && !isDriveMounted) throw new AppError('storage/drive-missing', 'volume ssd is not mounted')
  }

  function findChunks (path) {
    assertValidPath(path)
    assertMounted(getPathVolume(path))
    return files.get(path)
  }

  function requireChunks (path) {
    const chunks = findChunks(path)
    if (!chunks) throw new AppError('storage/not-found', `path ${path} does not exist`)
    return chunks
  }

  function listPaths (directory) {
    findChunks(directory)
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`))
  }

  function allocateBytes (path, growthBytes) {
    assertWritable(path)
    const volume = getPathVolume(path)
    if (growthBytes > freeBytesByVolume[volume]) {
      throw new AppError('storage/full', `path ${path} needs ${growthBytes} of ${freeBytesByVolume[volume]} free bytes`)
    }
    freeBytesByVolume[volume] -= growthBytes
  }

  async function replaceChunks (path, chunks, firstChangedIndex = 0) {
    allocateBytes(path, getFileSize(chunks) - getFileSize(findChunks(path)))
    if (chunks) files.set(path, chunks)
    else files.delete(path)
    await onFileChange?.(path, chunks, firstChangedIndex)
  }

  async function readRange (path, offset, length) {
    return concatBytes(...sliceChunks(requireChunks(path), offset, offset + length).map(({ bytes }) => bytes))
  }

  return {
    readRange,
    get: (path) => readRange(path, 0, Infinity),
    put: async (path, bytes) => replaceChunks(path, [{ offset: 0, bytes: new Uint8Array(bytes) }]),
    list: async (directory) => listPaths(directory).map((path) => ({ path, sizeBytes: getFileSize(files.get(path)) })),
    async listDirectories (directory) {
      const segmentLists = listPaths(directory).map((path) => path.slice(directory.length + 1).split('/'))
      return [...new Set(segmentLists.filter(({ length }) => length > 1).map(([name]) => name))]
    },
    getSizeBytes: async (path) => findChunks(path) ? getFileSize(files.get(path)) : null,
    async flush (path) {
      requireChunks(path)
      assertWritable(path)
    },
    async selectDrive () { assertMounted('ssd') },
    async remove (path) {
      const filePaths = [path, ...listPaths(path)].filter((filePath) => files.has(filePath))
      await Promise.all(filePaths.map((filePath) => replaceChunks(filePath, null)))
    },
    async freeBytes (volume = 'internal') {
      assertMounted(volume)
      return freeBytesByVolume[volume]
    },
    async append (path, bytes) {
      const chunks = findChunks(path) ?? []
      allocateBytes(path, bytes.length)
      chunks.push({ offset: getFileSize(chunks), bytes: new Uint8Array(bytes) })
      files.set(path, chunks)
      await onFileChange?.(path, chunks, chunks.length - 1)
    },
    async truncate (path, sizeBytes) {
      const chunks = sliceChunks(requireChunks(path), 0, sizeBytes)
      await replaceChunks(path, chunks, Math.max(0, chunks.length - 1))
    },
    async move (sourcePath, destinationPath) {
      const chunks = requireChunks(sourcePath)
      findChunks(destinationPath)
      await Promise.all([replaceChunks(sourcePath, null), replaceChunks(destinationPath, chunks)])
    },
    async openUri (path) {
      const uri = URL.createObjectURL(new Blob(requireChunks(path).map(({ bytes }) => bytes)))
      return { uri, release: () => URL.revokeObjectURL(uri) }
    },

    // Simulator and test controls.
    setFreeBytes (byteCount, volume = 'internal') { freeBytesByVolume[volume] = byteCount },
    setDriveMounted (isMounted) { isDriveMounted = isMounted },
    setWriteFailing (isFailing) { isWriteFailing = isFailing },

    /** A power loss: the file keeps its length, and its last `byteCount` bytes read as zeros. */
    zeroFileTail (path, byteCount) {
      const sizeBytes = getFileSize(requireChunks(path))
      const offset = Math.max(0, sizeBytes - byteCount)
      const chunks = [...sliceChunks(files.get(path), 0, offset), { offset, bytes: new Uint8Array(sizeBytes - offset) }]
      files.set(path, chunks)
      return onFileChange?.(path, chunks, 0)
    }
  }
}
