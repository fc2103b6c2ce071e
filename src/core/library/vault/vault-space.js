// Keeps room for encrypted copies. Each plaintext is removed before the next is encrypted, so the reserve is the size
// of the largest. It is subtracted from the free space that the app sees, so every storage rule leaves it alone.

import { selectReserveBytes } from '#core/capture/recordings/recording-space.js'
import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { sumValues } from '#core/foundation/common/numbers.js'
import { getPathVolume } from '#core/foundation/services/media-store.js'
import { getClipPaths, selectPendingClips } from '#core/library/transfers/incoming-clips.js'

import { computeEncryptedBytes } from './encrypted-file.js'
import { selectPlaintextItems, selectVaultRecordings } from './vault-items.js'
import { getPartialPath, getStreamPath } from './vault-paths.js'

// How many of the largest plaintext items are measured. The largest alone may be on a drive that is not mounted.
const MAX_MEASURED_FILE_COUNT = 8

function assertFits (path, requiredBytes, freeBytes) {
  if (requiredBytes <= freeBytes) return
  const message = `path ${path} has requiredBytes ${requiredBytes} and freeBytes ${freeBytes}`
  throw new AppError('vault/no-space', message, { params: { requiredBytes } })
}

export function createVaultSpace ({ store, crypto, mediaStore }) {
  async function measureCopy ({ path }) {
    const sizeBytes = await mediaStore.getSizeBytes(path)
    if (!sizeBytes) return { totalBytes: 0, writtenBytes: 0 }
    const writtenBytes = await mediaStore.getSizeBytes(getPartialPath(path)) ?? 0
    return { totalBytes: computeEncryptedBytes(sizeBytes), writtenBytes }
  }

  async function getFreeBytes (volume = 'internal') {
    const state = store.getState()
    const unfinishedRecordings =
      selectVaultRecordings(state).filter(({ status }) => status === 'recording' || status === 'unrecovered')
    const localDeviceId = selectLocalDeviceId(state)
    const downloads = selectPendingClips(state)
      .filter(({ take }) => take.isInVault)
      .map((entry) => ({ path: getStreamPath(getClipPaths({ crypto, localDeviceId, ...entry }).fragmentedPath) }))
    const isOnVolume = ({ path }) => getPathVolume(path) === volume
    const largestItems = selectPlaintextItems(state)
      .filter((item) => !item.repairState && isOnVolume(item))
      .slice(0, MAX_MEASURED_FILE_COUNT)
    const files = [...unfinishedRecordings, ...downloads, ...largestItems].filter(isOnVolume)
    const [freeBytes, ...copies] = await Promise.all([mediaStore.freeBytes(volume), ...files.map(measureCopy)])
    const availableBytes = freeBytes + sumValues(copies, ({ writtenBytes }) => writtenBytes)
    // A take that joined the vault late may not fit twice. A reserve would then stop the recording and gain nothing.
    const reserves = copies.map(({ totalBytes }) => totalBytes).filter((totalBytes) => totalBytes <= availableBytes)
    return Math.min(freeBytes, availableBytes - Math.max(0, ...reserves))
  }

  return {
    getFreeBytes,

    async assertEncryptedCopyFits (path, sizeBytes) {
      assertFits(path, sizeBytes, await mediaStore.freeBytes(getPathVolume(path)))
    },

    /** A working copy never takes the space that a running recording needs. */
    async assertWorkingCopyFits (path, sizeBytes) {
      const reserveBytes = selectIsRecording(store.getState()) ? selectReserveBytes(store.getState()) : 0
      assertFits(path, sizeBytes + reserveBytes, await getFreeBytes(getPathVolume(path)))
    }
  }
}
