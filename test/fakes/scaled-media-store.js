// A memory `mediaStore` in which the fake camera's small files take the space of real ones. Only a file that is being
// recorded reports its scaled size, so recovery and transcoding still read consistent files.

import { createMemoryMediaStore } from '#dev/stand-ins/storage/memory-media-store.js'

import { FULL_BYTES_PER_SECOND } from './fake-camera-recording.js'

/** `recordingBytesPerSecond` is the encoder's true rate on internal storage, and `isRecording` the camera's. */
export function createScaledMediaStore ({ recordingBytesPerSecond, isRecording }) {
  const mediaStore = createMemoryMediaStore()
  const extraBytesByPath = new Map()
  let growingPath = null
  let extraBytes = 0

  function addExtraBytes (path, byteCount) {
    extraBytesByPath.set(path, (extraBytesByPath.get(path) ?? 0) + byteCount)
    extraBytes += byteCount
  }

  return {
    ...mediaStore,
    async append (path, bytes) {
      await mediaStore.append(path, bytes)
      if (!/^recordings\/.*\.(mp4|mov)$/.test(path) || !isRecording()) return
      growingPath = path
      addExtraBytes(path, Math.round(bytes.length * (recordingBytesPerSecond / FULL_BYTES_PER_SECOND - 1)))
    },
    async getSizeBytes (path) {
      const sizeBytes = await mediaStore.getSizeBytes(path)
      return path === growingPath && isRecording() ? sizeBytes + extraBytesByPath.get(path) : sizeBytes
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
