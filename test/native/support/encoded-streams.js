// ffmpeg's encoders in place of Android's: elementary streams, and the byte range of each packet in them.

import { execFileSync } from 'node:child_process'
import { join } from 'node:path'

const ADTS_HEADER_BYTES = 7
const X265_OPTIONS = '-c:v libx265 -x265-params log-level=none:info=0:open-gop=0:pools=none -f hevc'

export const CODECS = {
  'H.264 High': { isHevc: false, options: '-c:v libx264 -pix_fmt yuv420p -profile:v high -f h264' },
  'H.264 Baseline': { isHevc: false, options: '-c:v libx264 -pix_fmt yuv420p -profile:v baseline -slices 3 -f h264' },
  'HEVC Main': { isHevc: true, options: `-pix_fmt yuv420p ${X265_OPTIONS}` },
  'HEVC Main 10': { isHevc: true, options: `-pix_fmt yuv420p10le ${X265_OPTIONS}` }
}

/** Fails on any decoding error. `inputOptions` and `outputOptions` are split at spaces. */
export const runFfmpeg = (inputOptions, input, outputOptions, output) => execFileSync('ffmpeg', [
  ...`-nostdin -y -v error -xerror ${inputOptions}`.trim().split(' '), '-i', input, ...outputOptions.split(' '), output
], { encoding: 'utf8' })

export const runFfprobe = (options, path) =>
  JSON.parse(execFileSync('ffprobe', [...`-v error -of json ${options}`.split(' '), path]))

/** `streamType` is `v` or `a`. */
export const hashFrames = (path, streamType) =>
  runFfmpeg('-noautorotate', path, `-map 0:${streamType} -fps_mode passthrough -enc_time_base -1 -f framemd5`, '-')
    .match(/\b[0-9a-f]{32}$/gm)

const listPackets = (path, headerBytes) => runFfprobe('-show_packets', path).packets.map(({ pos, size, flags }) =>
  ({ path, offset: Number(pos) + headerBytes, sizeBytes: size - headerBytes, isKeyFrame: flags.startsWith('K') }))

export function encodeVideo (directory, { codec, frameCount, keyFrameInterval }) {
  const path = join(directory, CODECS[codec].isHevc ? 'video.hevc' : 'video.h264')
  const options = `-frames:v ${frameCount} -g ${keyFrameInterval} -bf 0 ${CODECS[codec].options}`
  runFfmpeg('-f lavfi', 'testsrc2=size=128x72:rate=30', options, path)
  return { path, packets: listPackets(path, 0) }
}

export function encodeAudio (directory, durationUs) {
  const path = join(directory, 'audio.aac')
  runFfmpeg('-f lavfi', 'sine=sample_rate=48000', `-t ${durationUs}us -ac 2 -c:a aac`, path)
  return { path, packets: listPackets(path, ADTS_HEADER_BYTES) }
}

/** Returns the parameter sets, each after a start code, from ffprobe's hex dump of them. */
export function readCodecConfig (path) {
  const { streams: [{ extradata }] } = runFfprobe('-show_data -show_entries stream=extradata', path)
  return [...Buffer.from(extradata.split('\n').map((line) => line.slice(10, 50).replaceAll(' ', '')).join(''), 'hex')]
}
