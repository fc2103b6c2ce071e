// What a camera films: a colour of its own, or a clip in a loop.

import { readdir } from 'node:fs/promises'
import { resolve } from 'node:path'

import { probeVideo } from './ffmpeg.js'

const CLIP_NAME_PATTERN = /\.(mp4|mov|m4v|mkv|webm)$/i
const CAMERA_COLOURS = ['0x2f6690', '0x3a7d44', '0xb5651d', '0x7b4b94']
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084']
const TONE_MAP_FILTER =
  'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius,zscale=t=bt709:m=bt709:r=tv'

export async function listFootageClips (directory) {
  const filePaths = (await readdir(directory)).filter((name) => CLIP_NAME_PATTERN.test(name)).sort()
    .map((name) => resolve(directory, name))
  if (filePaths.length === 0) throw new Error(`directory ${directory} has no file that matches ${CLIP_NAME_PATTERN}`)
  return Promise.all(filePaths.map(async (filePath) => ({ filePath, ...await probeVideo(filePath) })))
}

/**
 * Returns an endless ffmpeg input, and the filter that makes it upright Rec.709 of `width` by `height` at `frameRate`.
 */
export function buildFootageSource ({ clip, cameraNumber, width, height, frameRate }) {
  if (!clip) {
    const colour = CAMERA_COLOURS[(cameraNumber - 1) % CAMERA_COLOURS.length]
    return {
      inputArguments: ['-f', 'lavfi', '-i', `color=${colour}:s=${width}x${height}:r=${frameRate}`], filter: 'null'
    }
  }
  const buildCropFilter = (scale) => {
    const size = [width, height].map((sidePx) => 2 * Math.round(sidePx * scale / 2)).join(':')
    return `crop='min(iw,ih*${width / height})':'min(ih,iw*${height / width})',scale=${size}:flags=fast_bilinear`
  }
  // Tone mapping is slow, so it runs on a ninth of the pixels.
  const sizeFilter = HDR_TRANSFERS.includes(clip.colorTransfer)
    ? `${buildCropFilter(1 / 3)},${TONE_MAP_FILTER},format=yuv420p,scale=${width}:${height}:flags=bilinear`
    : buildCropFilter(1)
  return {
    inputArguments: ['-stream_loop', '-1', '-threads', '1', '-an', '-i', clip.filePath],
    filter: `fps=${frameRate}:start_time=0,${sizeFilter},setsar=1`
  }
}
