// Decides which of a host's proxies a group needs: those of the clips whose original is unavailable.

import {
  findPresentOriginal, isReplacementRequested, listHostClips, listUsedProxyFiles
} from '#desktop/library/entry-files.js'

/**
 * @typedef {object} SourceProxies
 * @property {object[]} usedClips The source's clips for which the timelines use a proxy, as from `listHostClips`.
 * @property {object[]} files The imported proxy files of its clips without a usable original, as in the manifest.
 * @property {{ clip: object, file: object }[]} pendingFiles Those that the host can still send.
 */

/** `canDownload(deviceId, recordingId)` is false while that phone cannot send it. @returns {SourceProxies} */
export function describeSourceProxies ({ entry, host }, source, canDownload) {
  const clips = listHostClips(host)
    .filter(({ id, deviceId }) => deviceId === source.deviceId && !findPresentOriginal(entry, id)?.media)
  const files = (entry?.manifest.proxyFiles ?? [])
    .filter((file) => clips.some(({ id }) => id === file.clipId) && !isReplacementRequested(entry, file))

  function isProxyNeeded ({ id }) {
    if (source.pendingRecordings.some((recording) => recording.id === id)) {
      return !source.copiesById.has(id) && !canDownload(source.deviceId, id)
    }
    const original = source.files.find(({ recording }) => recording.id === id)
    return !original?.media || isReplacementRequested(entry, original)
  }

  return {
    usedClips: clips.filter(({ id }) => listUsedProxyFiles(entry, id).length > 0),
    files,
    pendingFiles: clips.filter(isProxyNeeded).flatMap((clip) =>
      clip.proxyFiles.filter(({ id }) => !files.some((file) => file.id === id)).map((file) => ({ clip, file })))
  }
}
