// The ffmpeg command of one recording. It reads labels from pipe 0 and audio from pipe 3, and writes the full-quality
// file to pipe 4 and the live proxy to pipe 5.

import {
  buildH264Options, FRAGMENTED_MP4, PRIMING_FILTER, REC709_TAGS, SAMPLE_RATE_HZ, splitArguments
} from './ffmpeg.js'
import { buildFootageSource } from './footage.js'
import { LABEL_SIZE } from './frame-label.js'

const PRORES_PROFILES = ['apco', 'apcs', 'apcn', 'apch', 'ap4h', 'ap4x']
const LIVE_INPUT = '-probesize 32 -analyzeduration 1 -thread_queue_size 512'
// As AVAssetWriter with `movieFragmentInterval`: the `moov` lists the first fragment's samples.
const IOS_MOVIE_FLAGS = '-movflags frag_keyframe+skip_trailer'

/** HLG and Log files have their bit depth and tags, but hold the Rec.709 values unconverted. */
function buildCodecOptions ({ codec, colour, fps }) {
  const transfer = colour === 'HLG' ? '-color_trc arib-std-b67' : ''
  const tags = colour === 'SDR' ? REC709_TAGS : `-color_primaries bt2020 -colorspace bt2020nc ${transfer}`
  if (codec !== 'hvc1') return `-c:v prores -threads 1 -profile:v ${PRORES_PROFILES.indexOf(codec)} ${tags}`
  return `-c:v libx265 -tag:v hvc1 -preset ultrafast -tune zerolatency ${tags}
    -pix_fmt ${colour === 'SDR' ? 'yuv420p' : 'yuv420p10le'}
    -x265-params log-level=none:pools=none:frame-threads=1:open-gop=0:min-cu-size=32:qp=32:keyint=${Math.round(fps)}`
}

/** `format` has the size as displayed. With `isStoredRotated` the frames are stored a quarter turn anticlockwise. */
export function buildRecordingArguments ({ device, clip, container, format, proxy, isStoredRotated }) {
  const { width, height, fps } = format
  const frameRate = Number.isInteger(fps) ? fps : `${Math.round(fps) * 1000}/1001`
  const source = buildFootageSource({ clip, cameraNumber: device.number, width, height, frameRate })
  const filters = [
    `[0:v]${source.filter}[footage]`,
    `[1:v]scale=${Math.max(width, height) / 2}:-1:flags=neighbor[label]`,
    `[footage][label]overlay=0:H-h:shortest=1${proxy ? ',split[copy]' : ''}[upright]`,
    `[upright]${isStoredRotated ? 'transpose=cclock' : 'null'}[video]`
  ]
  const audioOptions = `-map 2:a -af ${PRIMING_FILTER},pan=stereo|c0=c0|c1=c0 -c:a aac -aac_coder fast -flush_packets 1`
  const outputs = [`-map [video] ${buildCodecOptions(format)} ${audioOptions} -b:a 256k
    ${device.platform === 'ios' ? `${IOS_MOVIE_FLAGS} -f ${container}` : FRAGMENTED_MP4} pipe:4`]

  if (proxy) {
    const { numerator, denominator } = proxy
    // As ProxyWriter.swift: a proxy frame is the first source frame whose midpoint it contains.
    const rateRatio = numerator / denominator / fps
    filters.push(`[copy]select='gt(floor((n+0.5)*${rateRatio}),floor((n-0.5)*${rateRatio}))',` +
      `settb=${denominator}/${numerator},setpts=N,scale=${width > height ? '1920:1080' : '1080:1920'}[proxy]`)
    const videoOptions = buildH264Options(Math.round(numerator / denominator), device.encoderOptions)
    outputs.push(`-map [proxy] ${videoOptions} ${audioOptions} -b:a 192k
      -r ${numerator}/${denominator} ${FRAGMENTED_MP4} pipe:5`)
  }
  return [
    ...splitArguments('-v error -filter_complex_threads 1'),
    ...source.inputArguments,
    ...splitArguments(`
      ${LIVE_INPUT} -f rawvideo -pix_fmt gray -s ${LABEL_SIZE.width}x${LABEL_SIZE.height}
      -framerate ${frameRate} -i pipe:0
      ${LIVE_INPUT} -f s16le -ar ${SAMPLE_RATE_HZ} -ac 1 -i pipe:3
      -filter_complex ${filters.join(';')} ${outputs.join(' ')}`)
  ]
}
