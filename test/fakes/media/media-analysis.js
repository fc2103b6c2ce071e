// The fakes' thumbnails, and the levels in their proxies.

import { buildBox } from '#core/foundation/mp4/box-writer.js'
import { LEVELS_BOX_TYPE } from '#core/foundation/mp4/levels-box.js'

import { runTool, splitArguments } from './ffmpeg.js'

export const splitChannels = (samples) =>
  [0, 1].map((channelIndex) => samples.filter((_, index) => index % 2 === channelIndex))

/** Puts `levelBytes` before the first fragment of `bytes`, as SegmentFile.swift and FragmentWriter.kt do. */
export function insertLevelsBox (bytes, levelBytes) {
  if (levelBytes.length === 0) return bytes
  const offset = bytes.indexOf('moof') - 4
  return Buffer.concat([bytes.subarray(0, offset), buildBox(LEVELS_BOX_TYPE, levelBytes), bytes.subarray(offset)])
}

/** Resolves with a JPEG of the frame that is showing at `atUs`, or of the key frame at or before it. */
export async function decodeJpegFrame (filePath, { atUs, longEdgePx, isExact }) {
  const filters = [
    ...isExact ? [`fps=1000:start_time=${atUs / 1e6}`] : [],
    `scale=${longEdgePx}:${longEdgePx}:force_original_aspect_ratio=decrease`
  ]
  const bytes = await runTool('ffmpeg', [
    ...splitArguments(`-copyts -noaccurate_seek -ss ${atUs / 1e6} -threads 1 -an -i`), filePath,
    ...splitArguments(`-vf ${filters.join(',')} -fps_mode passthrough -frames:v 1 -q:v 5 -f mjpeg -`)
  ])
  if (bytes.length === 0) throw new Error(`there is no frame at atUs ${atUs}`)
  return bytes
}
