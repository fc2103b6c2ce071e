// Reads video files with ffprobe and ffmpeg, which are independent of the code that wrote them.

import { execFileSync } from 'node:child_process'

import { decodeFrameStrip } from '#dev/scene/frame-strip.js'

const DECODED_LONG_EDGE_PX = 320

const runTool = (command, args) => execFileSync(command, ['-v', 'error', ...args], { maxBuffer: 2 ** 30 })

/** Returns ffprobe's description of the first stream of each kind, as `{ video, audio }`. */
export function probeStreams (path) {
  const { streams } = JSON.parse(runTool('ffprobe', ['-show_streams', '-of', 'json', path]))
  const findStream = (type) => streams.find((stream) => stream.codec_type === type)
  return { video: findStream('video'), audio: findStream('audio') }
}

/** Returns each frame's `{ slot, sceneMs }`, or null for a frame that has no strip in its bottom left corner. */
export function readFrameStrips (path) {
  const { video } = probeStreams(path)
  const scale = DECODED_LONG_EDGE_PX / Math.max(video.width, video.height)
  const [width, height] = [video.width, video.height].map((sizePx) => Math.round(sizePx * scale))
  const lumaBytes = runTool('ffmpeg', [
    '-i', path, '-vf', `scale=${width}:${height}`, '-fps_mode', 'passthrough', '-pix_fmt', 'gray', '-f', 'rawvideo', '-'
  ])
  return Array.from({ length: lumaBytes.length / (width * height) }, (_, frame) =>
    decodeFrameStrip({ width, height, getLuma: (x, y) => lumaBytes[(frame * height + y) * width + x] }))
}

/** Returns the highest sample magnitude of the sound, from 0 to 1. */
export function measurePeakAmplitude (path) {
  const bytes = runTool('ffmpeg', ['-i', path, '-vn', '-ac', '1', '-f', 'f32le', '-'])
  return new Float32Array(new Uint8Array(bytes).buffer).reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)
}
