// What a host still has to collect, and where it stores it, as pure functions.

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

import { getProxyPath } from '#core/capture/recordings/recording.js'
import { encodeHex, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { getTakeDirectory, isCameraComplete } from '#core/library/takes/take.js'
import { selectTakesOldestFirst } from '#core/library/takes/takes-slice.js'

const isTakePending = weakMapMemoize((take) => !take.cameras.every((camera) => isCameraComplete(take, camera)))

/** Oldest first. Includes a rolling take, and a ready one that continued without a camera. */
export const selectPendingTakes =
  createSelector([selectTakesOldestFirst], (takes) => takes.filter((take) => isTakePending(take)))

/** `{ take, clip }` for each clip that has a proxy on its camera and is not playable yet. */
export const listPendingClips = weakMapMemoize((take) =>
  take.clips.filter((clip) => clip.proxyId && !clip.proxyPath).map((clip) => ({ take, clip })))

/** A recording that several takes use has an entry for each. */
export const selectPendingClips =
  createSelector([selectPendingTakes], (takes) => takes.flatMap((take) => listPendingClips(take)))

/** A complete proxy comes with the clip's final timing, so nothing more is needed from the camera. */
export const isReceived = (clip) => Boolean(clip.proxyPath || (clip.isProxyComplete && clip.isProxyVerified))

/**
 * File names are a hash, so a peer's ids never become a path. The host's own proxy starts where it was written. Every
 * take that uses a recording gets the same paths, in the directory of its source take.
 */
export function getClipPaths ({ crypto, localDeviceId, take, clip }) {
  const hash = encodeHex(crypto.computeSha256(encodeUtf8(`${clip.deviceId} ${clip.id} ${clip.proxyId}`))).slice(0, 32)
  const stem = `${getTakeDirectory(clip.sourceTakeId ?? take.id)}/${hash}`
  const fragmentedPath = clip.deviceId === localDeviceId ? getProxyPath(clip.proxyId) : `${stem}.part.mp4`
  return { fragmentedPath, proxyPath: `${stem}.mp4` }
}
