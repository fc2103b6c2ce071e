// Thumbnails and key frame files of real videos, in which the brightness of a frame gives its index.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { buildKeyFrameFile } from '#core/foundation/mp4/key-frame-file.js'
import { createFfmpegEncoders } from '#test/fakes/media/ffmpeg-encoders.js'
import { FRAGMENTED_MP4, PRIMING_FILTER, runTool, splitArguments } from '#test/fakes/media/ffmpeg.js'

import { createDirectoryRig } from './transcoder-rig.js'

const FRAME_US = 40_000
const LUMA_STEP = 4
const path = 'video.mp4'

async function createVideoRig (context, outputOptions) {
  const rig = await createDirectoryRig(context, { platform: 'android', createEncoders: createFfmpegEncoders })
  await runTool('ffmpeg', [...splitArguments(`
    -f lavfi -i nullsrc=s=128x72:r=25:d=2,geq=lum=16+${LUMA_STEP}*N:cb=128:cr=128 -f lavfi -i sine=d=2
    -c:v libx264 -qp 1 -g 10 -sc_threshold 0 ${outputOptions}`), rig.resolveMediaPath(path)])

  async function readThumbnail (options) {
    const jpegBase64 = await rig.transcoder.createThumbnail({ path, longEdgePx: 64, isExact: false, ...options })
    const pixels =
      await runTool('ffmpeg', splitArguments('-i - -pix_fmt gray -f rawvideo -'), Buffer.from(jpegBase64, 'base64'))
    assert.equal(pixels.length, 64 * 36)
    return Math.round(pixels[0] * 219 / 255 / LUMA_STEP)
  }

  async function readKeyFrameFile (frameIndex) {
    const bytes = await buildKeyFrameFile({ mediaStore: rig.mediaStore, path, atUs: (frameIndex + 0.5) * FRAME_US })
    await rig.mediaStore.put('frame.mp4', bytes)
    return readThumbnail({ path: 'frame.mp4', atUs: 0 })
  }
  return { ...rig, readThumbnail, readKeyFrameFile }
}

test('a proxy gives the exact frame, the key frame before it, and a file of that key frame', async (context) => {
  const { mediaStore, transcoder, readThumbnail, readKeyFrameFile } =
    await createVideoRig(context, `-bf 0 -af ${PRIMING_FILTER} ${FRAGMENTED_MP4}`)
  assert.equal(await readKeyFrameFile(37), 0)
  await transcoder.remuxProxy({ path, sizeBytes: await mediaStore.getSizeBytes(path) })
  const atUs = 37.5 * FRAME_US
  assert.deepEqual([await readThumbnail({ atUs, isExact: true }), await readThumbnail({ atUs })], [37, 30])
  assert.deepEqual([await readKeyFrameFile(29), await readKeyFrameFile(30), await readKeyFrameFile(900)], [20, 30, 40])
  await assert.rejects(readThumbnail({ path: 'absent.mp4', atUs }), { params: { path: 'absent.mp4' } })
})

test('a QuickTime movie with B-frames and an edit list gives a file of its key frame', async (context) => {
  const { readKeyFrameFile } = await createVideoRig(context, '-bf 2 -b_strategy 0 -f mov')
  assert.equal(await readKeyFrameFile(25), 20)
})
