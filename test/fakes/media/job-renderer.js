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
    `pad=${width}:${height}:${rectangle.x}:${rectangle.y}`,
    `setsar=1[item${index}]`
  ].join(','))
  const labels = items.map((_, index) => `[item${index}]`).join('')
  return `${itemFilters.join(';')};${labels}concat=n=${items.length},settb=${denominator}/${numerator},setpts=N[video]`
}

/** Resolves with the bytes of the output. `samples` is the job's mixed audio. */
export async function encodeJob ({ job: { video, audio, lut, isFragmented }, samples, resolveMediaPath }) {
  const { numerator, denominator } = video.frameRate
  const directory = await mkdtemp(join(tmpdir(), 'tallycut-render-'))
  const [lutPath, outputPath] = ['table.cube', 'output.mp4'].map((name) => join(directory, name))
  const listInputArguments = ({ path, sourceStartFrame }) => {
    const seekSeconds = Math.floor(sourceStartFrame * denominator / numerator) - 1
    return [...seekSeconds > 0 ? ['-ss', seekSeconds] : [], '-threads', '1', '-an', '-i', resolveMediaPath(path)]
  }
  try {
    if (lut) await writeFile(lutPath, formatCubeFile(lut))
    await runTool('ffmpeg', [
      ...splitArguments('-copyts -xerror -filter_complex_threads 1'),
      ...video.items.flatMap(listInputArguments),
      ...splitArguments(`-f f32le -ar ${audio.sampleRate} -ac ${audio.channelCount} -i pipe:0`),
      '-filter_complex', buildVideoFilter(video, lut && lutPath),
      ...splitArguments(`
        -map [video] -r ${numerator}/${denominator}
        ${buildH264Options(Math.round(numerator / denominator) * video.keyFrameIntervalSeconds)}
        -map ${video.items.length}:a -c:a aac -aac_coder fast -b:a ${audio.bitsPerSecond}
        ${isFragmented ? `-af ${PRIMING_FILTER} ${FRAGMENTED_MP4}` : '-movflags faststart'}`),
      outputPath
    ], Buffer.from(samples.buffer))
    return await readFile(outputPath)
  } finally {
    await rm(directory, { recursive: true })
  }
}
