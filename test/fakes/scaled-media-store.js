// A memory `mediaStore` in which the fake camera's small files take the space of real ones. Only a file that is being
// recorded reports its scaled size, so recovery and transcoding still read consistent files.

import { AppError } from '#core/foundation/common/app-error.js'
import { createMemoryMediaStore } from '#dev/stand-ins/storage/memory-media-store.js'

import { FULL_BYTES_PER_SECOND } from './fake-camera-recording.js'

/**
 * `recordingBytesPerSecond` is the encoder's true rate on internal storage, and `isRecording(path)` says whether the
 * camera is writing that file. Any other option is one of `createMemoryMediaStore`.
 */
export function createScaledMediaStore ({ recordingBytesPerSecond, isRecording, ...options }) {
  const mediaStore = createMemoryMediaStore(options)
  const extraBytesByPath = new Map()
  let growingPath = null
  let extraBytes = 0

  function addExtraBytes (path, byteCount) {
    extraBytesByPath.set(path, (extraBytesByPath.get(path) ?? 0) + byteCount)
    extraBytes += byteCount
  }

  async function assertFits (path, bytes) {
    if (bytes.length > await mediaStore.freeBytes() - extraBytes) {
      throw new AppError('storage/full', `path ${path} needs ${bytes.length} bytes`)
    }
  }

  return {
    ...mediaStore,
    put: (path, bytes) => assertFits(path, bytes).then(() => mediaStore.put(path, bytes)),
    async append (path, bytes) {
      await assertFits(path, bytes)
      await mediaStore.append(path, bytes)
      if (!/^recordings\/.*\.(mp4|mov)$/.test(path) || !isRecording(path)) return
      growingPath = path
      addExtraBytes(path, Math.round(bytes.length * (recordingBytesPerSecond / FULL_BYTES_PER_SECOND - 1)))
    },
    async getSizeBytes (path) {
      const sizeBytes = await mediaStore.getSizeBytes(path)
      return path === growingPath && isRecording(path) ? sizeBytes + extraBytesByPath.get(path) : sizeBytes
    },
    async remove (path) {
      await mediaStore.remove(path)
      addExtraBytes(path, -(extraBytesByPath.get(path) ?? 0))
    },
    freeBytes: async (volume = 'internal') =>
      Math.max(0, await mediaStore.freeBytes(volume) - (volume === 'internal' ? extraBytes : 0)),
    setFreeBytes (byteCount, volume = 'internal') {
      mediaStore.setFreeBytes(byteCount + (volume === 'internal' ? extraBytes : 0), volume)
    }
  }
}
