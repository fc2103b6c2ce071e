// Rebuilds each take whose files exist while its record is unreadable or absent. Its backup restores everything. If it
// has none, the session creates the record from the journal, and this adds the proxies that are in its directory.

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToEntities } from '#core/foundation/common/entity-changes.js'
import { createUuid, UUID_PATTERN } from '#core/foundation/common/uuid.js'
import { removeWorkingFile } from '#core/foundation/storage/working-files.js'
import { getClipPaths } from '#core/library/transfers/incoming-clips.js'

import { BACKUP_DIRECTORY, createTakeBackups, getBackupPath } from './take-backup.js'
import { isCameraComplete, TAKES_DIRECTORY } from './take.js'
import { selectAllTakes, selectTakeById, selectTakeEntities, takesSlice } from './takes-slice.js'

const PROXY_PATH_PATTERN = /\/[0-9a-f]{32}\.mp4$/

/** `takeWriter` is the writer of a take's `collection` part. */
export function createTakeRecoveryController ({
  store, clock, crypto, logger, mediaStore, transcoder, notices, format, createTake, takeWriter, isTakeDeleted
}) {
  const disposer = createDisposer()
  const backups = createTakeBackups({ store, clock, logger, mediaStore, format })
  const unrecordedFilesByTakeId = new Map()
  const removeFile = (path) => removeWorkingFile({ logger, mediaStore }, path)

  /** A proxy's name is a hash, so its camera and placement are unknown until the cameras send their clips again. */
  async function addUnidentifiedClip (takeId, camera, { path, sizeBytes }) {
    const { durationUs, width, height } = await transcoder.probeMedia(path)
    const identity = { id: createUuid(crypto), slot: camera.slot, deviceId: camera.deviceId, isUnidentified: true }
    const files = { fullFilePath: '', proxyPath: path, proxyBytesReceived: sizeBytes, proxyBytesTotal: sizeBytes }
    const timing = { offsetMs: 0, skewPpm: 0, isAligned: false, durationMs: durationUs / 1000 }
    const clip = { ...identity, ...files, ...timing, width, height, hasExternalMic: false }
    await takeWriter.putClip(takeId, { camera, clip })
  }

  async function completeRebuiltTake (take, files) {
    notices.showNotice('takes/rebuilt', { number: take.number })
    const localDeviceId = selectLocalDeviceId(store.getState())
    const knownPaths =
      take.clips.map((clip) => clip.proxyPath ?? getClipPaths({ crypto, localDeviceId, take, clip }).proxyPath)
    const unknownFiles = files.filter(({ path }) => PROXY_PATH_PATTERN.test(path) && !knownPaths.includes(path))
    if (unknownFiles.length === 0) return
    for (const { deviceId } of take.cameras) takeWriter.requestResend(take.id, { deviceId, sourceTakeId: take.id })
    for (const [index, file] of unknownFiles.entries()) {
      await addUnidentifiedClip(take.id, take.cameras[index % take.cameras.length], file)
        .catch((error) => logger.warn(`path ${file.path} was not added to its take`, error))
    }
  }

  /** Unidentified clips go once the cameras have sent a replacement for each. */
  async function removeReplacedClips (take) {
    const unidentifiedClips = take.clips.filter(({ isUnidentified }) => isUnidentified)
    const replacementCount = take.clips.filter((clip) => !clip.isUnidentified && !clip.sourceTakeId).length
    const isCollected = take.cameras.every((camera) => isCameraComplete(take, camera))
    if (!isCollected || replacementCount < unidentifiedClips.length) return
    await Promise.all(unidentifiedClips.map(async (clip) => {
      const usesFile = ({ clips }) => clips.some(({ proxyPath }) => proxyPath === clip.proxyPath)
      const isStored = await takeWriter.removeClip(take.id, { clip })
      if (isStored && !selectAllTakes(store.getState()).some(usesFile)) await removeFile(clip.proxyPath)
    }))
  }

  function handleTake (take, previousTake) {
    backups.scheduleBackup(take, previousTake)
    if (!take) return
    const files = unrecordedFilesByTakeId.get(take.id)
    if (unrecordedFilesByTakeId.delete(take.id)) completeRebuiltTake(take, files)
    else removeReplacedClips(take)
  }

  async function recoverDirectory (takeId, files) {
    const take = selectTakeById(store.getState(), takeId)
    const hasBackup = files.some(({ path }) => path === getBackupPath(takeId))
    if (take) {
      if (!hasBackup) backups.scheduleBackup(take, take)
    } else if (await isTakeDeleted(takeId)) {
      if (hasBackup) await removeFile(getBackupPath(takeId))
    } else {
      unrecordedFilesByTakeId.set(takeId, files)
      const backup = hasBackup && await backups.loadBackup(takeId)
      if (backup) await createTake(backup)
      else store.dispatch(takesSlice.actions.addUnrecordedId(takeId))
    }
  }

  return {
    dispose: disposer.dispose,

    async initialize () {
      disposer.add(backups.dispose, subscribeToEntities(store, selectTakeEntities, handleTake))
      const filesByTakeId = new Map()
      for (const file of [...await mediaStore.list(TAKES_DIRECTORY), ...await mediaStore.list(BACKUP_DIRECTORY)]) {
        const takeId = file.path.split(/[/.]/)[1]
        if (UUID_PATTERN.test(takeId)) filesByTakeId.set(takeId, [...filesByTakeId.get(takeId) ?? [], file])
      }
      for (const [takeId, files] of filesByTakeId) await recoverDirectory(takeId, files)
    }
  }
}
