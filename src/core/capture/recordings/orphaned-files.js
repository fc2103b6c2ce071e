// Gives a Recording to each media file that has none, because its record was lost or cannot be read.

import { getOriginalPhotoPath } from '#core/foundation/services/camera-settings.js'
import { isValidPath } from '#core/foundation/services/media-store.js'

import { rebuildRecording } from './rebuilt-recording.js'
import { PHOTO_DIRECTORY, VIDEO_DIRECTORIES } from './recording.js'
import { selectAllRecordings } from './recordings-slice.js'

const DIRECTORIES_BY_VOLUME = { internal: [VIDEO_DIRECTORIES.internal, PHOTO_DIRECTORY], ssd: [VIDEO_DIRECTORIES.ssd] }

const listRecordingPaths = ({ type, path, format }) =>
  type === 'photo' ? [path, getOriginalPhotoPath(path, format), getOriginalPhotoPath(path, 'JPEG')] : [path]

/** A backup can be older than its file, and the launch has already removed its proxy. */
const restoreBackup = (backup) => ({
  ...backup,
  status: backup.status === 'recording' ? 'unrecovered' : backup.status,
  ...backup.type === 'video' && { proxy: null },
  ...backup.partialProxy && { partialProxy: { ...backup.partialProxy, isEvicted: true } }
})

/** Resolves to a Map from each media path to the valid backup that lists it and has no Recording in the store. */
async function loadOrphanedBackups (backups) {
  const backupsByPath = new Map()
  for (const id of await backups.listOrphanedIds()) {
    const backup = await backups.loadBackup(id)
    if (backup) for (const path of listRecordingPaths(backup)) backupsByPath.set(path, backup)
  }
  return backupsByPath
}

/** @param {(path: string) => object | null} options.findClipFields */
export async function restoreOrphanedFiles ({
  store, clock, crypto, logger, mediaStore, collection, backups, findClipFields, volume
}) {
  const listKnownPaths = () => selectAllRecordings(store.getState()).flatMap(listRecordingPaths)
  // Read before and after the listing, so that a file which is deleted or created meanwhile is no orphan.
  const earlierPaths = listKnownPaths()
  const listings = await Promise.all(DIRECTORIES_BY_VOLUME[volume].map((directory) => mediaStore.list(directory)))
  const knownPaths = new Set([...earlierPaths, ...listKnownPaths()])
  const files = listings.flat().filter(({ path, sizeBytes }) => sizeBytes && isValidPath(path) && !knownPaths.has(path))
  if (files.length === 0) return

  const backupsByPath = await loadOrphanedBackups(backups)
  for (const file of files) {
    const { path, sizeBytes, recordFields } = file
    if (knownPaths.has(path)) continue
    const backup = backupsByPath.get(path)
    const recording =
      backup ? restoreBackup(backup) : rebuildRecording({ clock, crypto, file, clipFields: findClipFields(path) })
    if (!recording) continue
    if (backup) listRecordingPaths(backup).forEach((restoredPath) => knownPaths.add(restoredPath))
    logger.info('recording restored', { volume, hasBackup: Boolean(backup) })
    // An unknown file on a drive may be another phone's, so only an internal one is stored as a new capture would be.
    const saveEntity = !backup && volume === 'internal' ? collection.saveEntity : collection.restoreEntity
    // A wrapper stores only finished files, and those whose repair has failed.
    const status = backup?.status === 'unrecovered' ? backup.status : 'complete'
    await saveEntity(recordFields ? { ...recording, ...recordFields, status, sizeBytes } : recording)
  }
}
