// What a host still has to collect, and where it stores it, as pure functions.

import { weakMapMemoize } from '@reduxjs/toolkit'

import { getProxyPath } from '#core/capture/recordings/recording.js'
import { encodeHex, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { createListSelector } from '#core/foundation/common/selectors.js'
import { getTakeDirectory, isCameraComplete, listProxyFiles } from '#core/library/takes/take.js'
import { selectTakesOldestFirst } from '#core/library/takes/takes-slice.js'

const isTakePending = weakMapMemoize((take) => !take.cameras.every((camera) => isCameraComplete(take, camera)))

/** Oldest first. Includes a rolling take, and a ready one that continued without a camera. */
export const selectPendingTakes =
  createListSelector([selectTakesOldestFirst], (takes) => takes.filter((take) => isTakePending(take)))

/** `{ take, clip, file }` for each proxy file that exists on its camera and is not playable yet. */
export const listPendingClips = weakMapMemoize((take) => take.clips.filter((clip) => !clip.proxyPath)
  .flatMap((clip) => listProxyFiles(clip).filter((file) => file.proxyId).map((file) => ({ take, clip, file }))))

/** A recording that several takes use has an entry for each. */
export const selectPendingClips =
  createListSelector([selectPendingTakes], (takes) => takes.flatMap((take) => listPendingClips(take)))

/** A complete proxy comes with the clip's final timing, so nothing more is needed from the camera. */
export const isReceived = (clip) =>
  Boolean(clip.proxyPath || (clip.isProxyComplete && listProxyFiles(clip).every((file) => file.isProxyVerified)))

/**
 * File names are a hash, so a peer's ids never become a path. The host's own proxy starts where it was written. Every
 * take that uses a recording gets the same paths, in the directory of its source take.
 */
export function getClipPaths ({ crypto, localDeviceId, take, clip, file }) {
  const hash = encodeHex(crypto.computeSha256(encodeUtf8(`${clip.deviceId} ${clip.id} ${file.proxyId}`))).slice(0, 32)
  const stem = `${getTakeDirectory(clip.sourceTakeId ?? take.id)}/${hash}`
  const fragmentedPath = clip.deviceId === localDeviceId ? getProxyPath(file.proxyId) : `${stem}.part.mp4`
  return { fragmentedPath, proxyPath: `${stem}.mp4` }
}
