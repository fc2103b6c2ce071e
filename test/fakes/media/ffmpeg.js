// Runs ffmpeg and ffprobe, and holds the arguments of the phones' formats.

import { execFile } from 'node:child_process'

export const SAMPLE_RATE_HZ = 48_000

export const splitArguments = (text) => text.trim().split(/\s+/)

export const REC709_TAGS = '-color_primaries bt709 -color_trc bt709 -colorspace bt709 -color_range tv'
/** An empty `moov`, then one fragment for each key frame, so that the file is only ever appended to. */
export const FRAGMENTED_MP4 = '-movflags frag_keyframe+empty_moov+default_base_moof+skip_trailer -f mp4'
/** Fragments have no edit list, so the AAC encoder's priming replaces the first samples, as in the app's writers. */
export const PRIMING_FILTER = 'atrim=start_sample=1024'

/**
 * As H264Format.swift and AvcEncoder.kt: Rec.709 without B-frames. `encoderOptions` stand for another maker's encoder,
 * which writes other parameter sets.
 */
export const buildH264Options = (keyFrameIntervalFrames, encoderOptions = '') => `-c:v libx264 -threads 1
  -preset ultrafast -tune zerolatency -crf 28 -g ${keyFrameIntervalFrames} -pix_fmt yuv420p
  ${REC709_TAGS} ${encoderOptions}`

/** Resolves with the bytes of the standard output. */
export const runTool = (command, args, input) => new Promise((resolve, reject) => {
  const options = { encoding: 'buffer', maxBuffer: 2 ** 30 }
  const child = execFile(command, ['-v', 'error', ...args], options, (error, stdout) =>
    error ? reject(error) : resolve(stdout))
  // A tool that fails closes its input early, and its exit status reports that.
  child.stdin.on('error', () => {}).end(input)
})

/** `width` and `height` are as displayed. */
export async function probeVideo (filePath) {
  const args = [...splitArguments('-select_streams v:0 -show_streams -show_format -of json'), '-i', filePath]
  const { streams: [stream], format } = JSON.parse(await runTool('ffprobe', args))
  if (!stream) throw new Error(`filePath ${filePath} has no video stream`)
  const isRotated = stream.side_data_list?.some(({ rotation }) => Math.abs(rotation) % 180 === 90)
  const [width, height] = isRotated ? [stream.height, stream.width] : [stream.width, stream.height]
  return { width, height, duration: Number(format.duration), colorTransfer: stream.color_transfer }
}
