// Reads video files with ffprobe and ffmpeg, which are independent of the code that wrote them.

import { execFileSync } from 'node:child_process'

import { decodeFrameStrip } from '#dev/scene/frame-strip.js'
import { HUM_AMPLITUDE } from '#dev/scene/scene-audio.js'
import { getPhoneAngle } from '#dev/scene/scene.js'

const DECODED_LONG_EDGE_PX = 320
const HUM_SAMPLE_RATE_HZ = 2000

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

/** Returns the left channel from `startSeconds` to `endSeconds`. */
export function decodeAudio (path, { startSeconds, endSeconds, sampleRateHz }) {
  const bytes = runTool('ffmpeg', ['-i', path, '-af', 'pan=mono|c0=c0', '-ar', sampleRateHz, '-f', 'f32le', '-'])
  return new Float32Array(new Uint8Array(bytes).buffer).subarray(startSeconds * sampleRateHz, endSeconds * sampleRateHz)
}

/**
 * Returns the gain with which the microphone of each of phones 1 to 4 is in the audio, from its hum: about 1 for a
 * microphone at full level, and about 0 for an absent one. The range should be 0.3 s or longer. The boost of
 * "Even out the sound" is divided out, since without it the squares of the gains add up to at most 1.
 */
export function measureMicrophoneGains (path, { startSeconds, endSeconds }) {
  const samples = decodeAudio(path, { startSeconds, endSeconds, sampleRateHz: HUM_SAMPLE_RATE_HZ })
    .map((sample, index, { length }) => sample * (1 - Math.cos(2 * Math.PI * index / length)))

  const gains = [1, 2, 3, 4].map((phoneNumber) => {
    const radiansPerSample = 2 * Math.PI * getPhoneAngle(phoneNumber).humHz / HUM_SAMPLE_RATE_HZ
    const correlateWith = (wave) =>
      samples.reduce((sum, sample, index) => sum + sample * wave(radiansPerSample * index), 0)
    return 2 * Math.hypot(correlateWith(Math.sin), correlateWith(Math.cos)) / samples.length / HUM_AMPLITUDE
  })
  return gains.map((gain) => gain / Math.max(1, Math.hypot(...gains)))
}
