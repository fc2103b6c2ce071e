// What the library needs from each phone: originals, a host's proxies, and the hashes of files found in a directory.

import { getPartialPath, isFilePresent } from '#desktop/library/entry-files.js'
import { assertFreeBytes } from '#desktop/library/output-directory.js'

/**
 * @typedef {object} DownloadJob
 * @property {string} id
 * @property {string} groupId
 * @property {(options: { signal: AbortSignal, onStart: Function, onProgress: Function }) => Promise<void>} runJob
 *   `onStart` gets the number of bytes that an earlier attempt left.
 */

/** Returns `listJobs(groups, deviceId)`, which gives that phone's DownloadJobs in order. */
export function createDownloadJobs ({ fileStore, receiver, library }) {
  const createDownload = ({ header, entry }, deviceId, { id, sizeBytes }, storeFile) => ({
    id,
    groupId: header.id,
    async runJob ({ signal, onStart, onProgress }) {
      const path = getPartialPath(entry, id)
      const storedBytes = await fileStore.getSizeBytes(path) ?? 0
      onStart(storedBytes)
      await assertFreeBytes(fileStore, entry.directory, sizeBytes - storedBytes)
      try {
        await storeFile(path, await receiver.receiveFile({ deviceId, fileId: id, path, signal, onProgress }))
      } finally {
        if (signal.aborted) await library.removeObsoleteDownloads(header.id)
      }
    }
  })

  const listOriginalJobs = (group, { deviceId, deviceName, pendingRecordings, copiesById }) => pendingRecordings
    .filter(({ id }) => !copiesById.has(id))
    .map((recording) => createDownload(group, deviceId, recording, (path, { sha256, sizeBytes }) => {
      const file = { deviceId, deviceName, sha256, recording: { ...recording, sizeBytes } }
      return library.addOriginal(group.header.id, { path, file })
    }))

  const listProxyJobs = (group) => group.sources.flatMap(({ proxies }) => proxies.pendingFiles)
    .map(({ clip, file }) => createDownload(group, group.host.deviceId, file, (path, result) =>
      library.addProxyFile(group.header.id, { path, clip, file: { ...file, ...result } })))

  const listVerificationJobs = ({ header, entry }, { deviceId, files, catalogRecordings }) => files
    .filter((file) => file.isUnverified && isFilePresent(entry, file))
    .filter(({ recording }) => catalogRecordings.some(({ id }) => id === recording.id))
    .map(({ recording: { id, sizeBytes } }) => ({
      id: `hash-${id}`,
      groupId: header.id,
      async runJob ({ signal }) {
        const sha256 = await receiver.receiveHash({ deviceId, fileId: id, sizeBytes, signal })
        await library.verifyOriginal({ recordingId: id, sha256 })
      }
    }))

  return function listJobs (groups, deviceId) {
    const listSourceJobs = (group, listFileJobs) =>
      group.sources.filter((source) => source.deviceId === deviceId).flatMap((source) => listFileJobs(group, source))
    return [
      ...groups.filter(({ entry }) => entry?.manifest.isRequested).flatMap((group) => [
        ...listSourceJobs(group, listOriginalJobs),
        ...group.host?.deviceId === deviceId ? listProxyJobs(group) : []
      ]),
      ...groups.flatMap((group) => listSourceJobs(group, listVerificationJobs))
    ]
  }
}
