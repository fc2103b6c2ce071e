// Renders a RenderJob (src/platform/transcoder/transcoder-module.js) with ffmpeg.

import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { buildH264Options, FRAGMENTED_MP4, PRIMING_FILTER, runTool, splitArguments } from './ffmpeg.js'

function formatCubeFile ({ size, rgbaBase64 }) {
  const values = new Float32Array(new Uint8Array(Buffer.from(rgbaBase64, 'base64')).buffer)
  const rows = Array.from({ length: size ** 3 }, (_, index) => values.subarray(4 * index, 4 * index + 3).join(' '))
  return `LUT_3D_SIZE ${size}\n${rows.join('\n')}\n`
}

function buildVideoFilter ({ items, width, height, frameRate: { numerator, denominator } }, lutPath) {
  // `fps` gives output frame n the source frame that is showing at (n + 0.5) / frameRate, and the timestamp n.
  const itemFilters = items.map(({ sourceStartFrame, frameCount, rectangle }, index) => [
    `[${index}:v]fps=${numerator}/${denominator}`,
    'tpad=stop=1:stop_mode=clone',
    `trim=start_pts=${sourceStartFrame}:end_pts=${sourceStartFrame + frameCount}`,
    `scale=${rectangle.width}:${rectangle.height}:flags=bilinear`,
    ...lutPath ? [`lut3d='${lutPath}'`] : [],
    'format=yuv420p',
    `crop=${Math.min(width, rectangle.width)}:${Math.min(height, rectangle.height)}:` +
      `${Math.max(0, -rectangle.x)}:${Math.max(0, -rectangle.y)}`,
    `pad=${width}:${height}:${Math.max(0, rectangle.x)}:${Math.max(0, rectangle.y)}`,
    `setsar=1[item${index}]`
  ].join(','))
  const labels = items.map((_, index) => `[item${index}]`).join('')
  return `${itemFilters.join(';')};${labels}concat=n=${items.length},settb=${denominator}/${numerator},setpts=N[video]`
}

/** As the phones' decoders do, each item starts at the key frame at or before its first frame. */
const listVideoInputs = ({ items, frameRate: { numerator, denominator } }, resolveMediaPath) =>
  items.flatMap(({ path, sourceStartFrame }) => [
    ...sourceStartFrame > 0 ? ['-noaccurate_seek', '-ss', (sourceStartFrame + 0.25) * denominator / numerator] : [],
    '-threads', '1', '-an', '-i', resolveMediaPath(path)
  ])

function listVideoOptions (video, lutPath, encoderOptions) {
  const { numerator, denominator } = video.frameRate
  const h264Options =
    buildH264Options(Math.round(numerator / denominator) * video.keyFrameIntervalSeconds, encoderOptions)
  const keyFrameSeconds = (video.keyFrameIndexes ?? []).map((frameIndex) => frameIndex * denominator / numerator)
  return [
    '-filter_complex', buildVideoFilter(video, lutPath),
    ...keyFrameSeconds.length > 0 ? ['-forced-idr', '1', '-force_key_frames', keyFrameSeconds.join()] : [],
    ...splitArguments(`-map [video] -r ${numerator}/${denominator} ${h264Options}`)
  ]
}

/** Resolves with the bytes of the output. `samples` is the job's mixed audio, if it has any. */
export async function encodeJob ({ job: { video, audio, lut }, samples, resolveMediaPath, encoderOptions }) {
  const directory = await mkdtemp(join(tmpdir(), 'tallycut-render-'))
  const [lutPath, outputPath] = ['table.cube', 'output.mp4'].map((name) => join(directory, name))
  try {
    if (lut) await writeFile(lutPath, formatCubeFile(lut))
    await runTool('ffmpeg', [
      splitArguments('-copyts -xerror -filter_complex_threads 1'),
      video && listVideoInputs(video, resolveMediaPath),
      audio && splitArguments(`-f f32le -ar ${audio.sampleRate} -ac ${audio.channelCount} -i pipe:0`),
      video && listVideoOptions(video, lut && lutPath, encoderOptions),
      audio && splitArguments(`-map ${video?.items.length ?? 0}:a -c:a aac -aac_coder fast -b:a ${audio.bitsPerSecond}
        -af ${PRIMING_FILTER}`),
      splitArguments(FRAGMENTED_MP4),
      outputPath
    ].filter(Boolean).flat(), samples && Buffer.from(samples.buffer))
    return await readFile(outputPath)
  } finally {
    await rm(directory, { recursive: true })
  }
}
