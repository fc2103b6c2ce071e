// Adds to a rebuilt take the proxies in its directory that its record does not list. A proxy's name is a hash, so its
// camera and placement are unknown until the cameras send their clips again.

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { createUuid } from '#core/foundation/common/uuid.js'
import { removeWorkingFile } from '#core/foundation/storage/working-files.js'
import { isCameraComplete, listProxyFiles, listProxyPaths } from '#core/library/takes/take.js'
import { selectAllTakes } from '#core/library/takes/takes-slice.js'

import { getClipPaths } from './incoming-clips.js'

const PROXY_PATH_PATTERN = /\/[0-9a-f]{32}\.mp4$/

export function createUnidentifiedClips ({ store, crypto, logger, mediaStore, transcoder, takeWriter }) {
  const removeFile = (path) => removeWorkingFile({ logger, mediaStore }, path)

  async function addUnidentifiedClip (takeId, camera, { path, sizeBytes }) {
    const { durationUs, width, height } = await transcoder.probeMedia(path)
    const identity = { id: createUuid(crypto), slot: camera.slot, deviceId: camera.deviceId, isUnidentified: true }
    const files = { fullFilePath: '', proxyPath: path, proxyBytesReceived: sizeBytes, proxyBytesTotal: sizeBytes }
    const timing = { offsetMs: 0, skewPpm: 0, isAligned: false, durationMs: durationUs / 1000 }
    const clip = { ...identity, ...files, ...timing, width, height, hasExternalMic: false }
    await takeWriter.putClip(takeId, { camera, clip })
  }

  async function addUnlistedProxies (take, files, deletedSourceIds) {
    const localDeviceId = selectLocalDeviceId(store.getState())
    const knownPaths = take.clips.flatMap((clip) => listProxyFiles(clip)
      .map((file) => file.proxyPath ?? getClipPaths({ crypto, localDeviceId, take, clip, file }).proxyPath))
    const unknownFiles = files.filter(({ path }) => PROXY_PATH_PATTERN.test(path) && !knownPaths.includes(path))
    for (const sourceTakeId of [...deletedSourceIds, ...unknownFiles.length > 0 ? [take.id] : []]) {
      for (const { deviceId } of take.cameras) takeWriter.requestResend(take.id, { deviceId, sourceTakeId })
    }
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
      const usesFile = ({ clips }) => listProxyPaths(clips).includes(clip.proxyPath)
      const isStored = await takeWriter.removeClip(take.id, { clip })
      if (isStored && !selectAllTakes(store.getState()).some(usesFile)) await removeFile(clip.proxyPath)
    }))
  }

  return { addUnlistedProxies, removeReplacedClips }
}
