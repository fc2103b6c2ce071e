// A partial proxy is a live proxy that stopped before its recording did. The remainder is transcoded after Cut. It
// repeats at least the partial proxy's last second, so the Editor can change files where both have clean audio.

import { scanMp4File } from '#core/foundation/mp4/fragment-scan.js'
import { convertFrameToUs, getExactFps } from '#core/foundation/timecode/frame-rate.js'

import { getProxyPath, isProxyComplete } from './recording.js'

// The minimum duration of a partial proxy. The remainder of a shorter one would start at frame 0, so it is discarded.
const MIN_KEPT_SECONDS = 2

/** True from the start of a live proxy until it is complete, partial or discarded. */
export const hasOpenLiveProxy = (recording) =>
  Boolean(recording?.proxy) && !isProxyComplete(recording.proxy) && recording.status !== 'complete'

/** The complete and partial proxies whose files this device has, each as `{ id, sizeBytes }`. */
export const listStoredProxies = ({ partialProxy, proxy }) =>
  [partialProxy, proxy].filter((file) => isProxyComplete(file) && !file.isEvicted)

/** Resolves to the `partialProxy` field for a live proxy that nothing writes to, or to null if it is too short. */
export async function measurePartialProxy ({ mediaStore, recording: { proxy: { id }, take: { fps } } }) {
  const path = getProxyPath(id)
  const { track, video, endOffset } = await scanMp4File({ mediaStore, path })
  const frameCount = track ? Math.round(video.durationTicks / track.timescale * getExactFps(fps)) : 0
  if (frameCount < MIN_KEPT_SECONDS * Math.round(fps)) return null
  await mediaStore.flush(path)
  // A torn last fragment stays in the file, because the host may have it already. The host's remux removes it.
  return { id, sizeBytes: endOffset, frameCount, isEvicted: false }
}

/** The frame, at the take's rate, at which a transcoded proxy starts. It is final once `recording` is complete. */
export function getRemainderStartFrame ({ partialProxy, durationMs, take: { fps } }) {
  if (!partialProxy) return 0
  const frameCount = Math.min(partialProxy.frameCount, Math.round(durationMs / 1000 * getExactFps(fps)))
  return Math.max(0, Math.floor(frameCount / Math.round(fps)) - 1) * Math.round(fps)
}

export const getRemainderStartMs = (recording) =>
  convertFrameToUs(getRemainderStartFrame(recording), recording.take.fps) / 1000
