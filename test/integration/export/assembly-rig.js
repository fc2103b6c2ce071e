// Small real proxies whose frames carry their camera and number, exported through `writeExport` and decoded by ffmpeg.

import assert from 'node:assert/strict'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { writeExport } from '#core/editing/export/assembly/write-export.js'
import { buildH264Options, runTool, splitArguments } from '#test/fakes/media/ffmpeg.js'
import { createFfmpegExporter } from '#test/support/ffmpeg-exporter.js'

export const OUTPUT_PATH = 'exports/video.mp4'

const SIZE = { width: 96, height: 32 }
const FRAME_RATE = { numerator: 30_000, denominator: 1001 }
const LUMA_STEP = 12

/** Each of `shots` is `[path, sourceStartFrame, frameCount, rectangle?]`. The audio is that of `1.mp4`. */
export function buildPlan (shots, audioSampleCount) {
  let frameCount = 0
  const items = shots.map(([path, sourceStartFrame, count, rectangle = { x: 0, y: 0, ...SIZE }]) =>
    ({ path, sourceStartFrame, outputStartFrame: (frameCount += count) - count, frameCount: count, rectangle }))
  const sampleCount = audioSampleCount ?? Math.round(frameCount * 1601.6)
  const tracks = [[{ path: '1.mp4', outputStartSample: 0, sourceStartSample: 0, sampleCount, gain: 1 }]]
  const format = {
    sampleRate: 48_000, channelCount: 2, bitsPerSecond: 192_000, fadeSampleCount: 0, limiterThreshold: 1
  }
  return {
    video: items.length > 0 ? { ...SIZE, frameRate: FRAME_RATE, frameCount, keyFrameIntervalSeconds: 1, items } : null,
    audio: { ...format, sampleCount, tracks }
  }
}

/** The `[camera, frame]` that each frame of `shots` must show. */
export const listExpectedFrames = (shots) => shots.flatMap(([path, startFrame, frameCount]) =>
  Array.from({ length: frameCount }, (_, offset) => [parseInt(path), startFrame + offset]))

export async function createAssemblyRig (context, options) {
  const directory = await mkdtemp(join(tmpdir(), 'tallycut-export-'))
  context.after(() => rm(directory, { recursive: true }))
  const { mediaStore, codecs, resolveMediaPath } = createFfmpegExporter({ directory, ...options })
  const decodeFile = (path, options) =>
    runTool('ffmpeg', ['-xerror', '-i', resolveMediaPath(path), ...splitArguments(options), '-'])

  return {
    mediaStore,
    codecs,
    resolveMediaPath,

    /** Writes `<camera>.mp4`, 180 frames of three bars: the camera, and the frame number's two hexadecimal digits. */
    writeProxy (camera, { filter = 'null', options = '' } = {}) {
      const luma = `16+${LUMA_STEP}*if(lt(X,32),${camera},if(lt(X,64),floor(N/16),mod(N,16)))`
      return runTool('ffmpeg', [...splitArguments(`
        -f lavfi -i color=s=96x32:r=30000/1001,trim=end_frame=180,geq=lum='${luma}':cb=128:cr=128
        -f lavfi -i sine=r=48000:d=6
        -vf ${filter} -fps_mode passthrough ${buildH264Options(30)} ${options}`), resolveMediaPath(`${camera}.mp4`)])
    },

    async exportPlan (plan, options) {
      const result = await writeExport({ mediaStore, codecs, plan, outputPath: OUTPUT_PATH, ...options })
      assert.deepEqual((await mediaStore.list('exports')).map(({ path }) => path), [OUTPUT_PATH])
      return result
    },

    async readFrames () {
      const lumaBytes =
        await decodeFile(OUTPUT_PATH, '-vf extractplanes=y,crop=96:1:0:16 -fps_mode passthrough -f rawvideo')
      return Array.from({ length: lumaBytes.length / SIZE.width }, (_, frame) => {
        const [camera, high, low] = [16, 48, 80].map((x) =>
          Math.round(Math.abs(lumaBytes[frame * SIZE.width + x] - 16) / LUMA_STEP))
        return [camera, 16 * high + low]
      })
    },

    readSamples: async (path) =>
      new Float32Array(new Uint8Array(await decodeFile(path, '-af pan=mono|c0=c0 -f f32le')).buffer),
    probeOutput: async () =>
      JSON.parse(await runTool('ffprobe', [
        ...splitArguments('-show_streams -show_packets -of json'), resolveMediaPath(OUTPUT_PATH)
      ]))
  }
}
