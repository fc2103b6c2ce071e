// Where the picture of a clip is: `{ path, atMs }`, with `atMs` in the time of that file.

import { clampValue } from '#core/foundation/common/numbers.js'
import { getExactFps } from '#core/foundation/timecode/frame-rate.js'

/** The middle of the source frame that `takeFrame` shows, or of the nearest one. Null if `clip` has no proxy yet. */
export function getClipThumbnailSource ({ clip, fps, takeFrame }) {
  if (!clip?.proxyPath) return null
  const { proxyPath, partialProxy, offsetMs, skewPpm, durationMs } = clip
  const frameMs = 1000 / getExactFps(fps)
  const sourceFrame = Math.round((takeFrame - offsetMs / frameMs) / (1 + skewPpm / 1e6))
  const atMs = (clampValue(sourceFrame, 0, Math.max(0, Math.round(durationMs / frameMs) - 1)) + 0.5) * frameMs
  const remainderStartMs = partialProxy?.remainderStartMs ?? 0
  if (atMs < remainderStartMs) return { path: partialProxy.proxyPath, atMs }
  return { path: proxyPath, atMs: atMs - remainderStartMs }
}
