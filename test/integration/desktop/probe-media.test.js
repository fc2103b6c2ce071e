// What the companion reads from real files, in the layouts that phones write.

import assert from 'node:assert/strict'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { after, test } from 'node:test'

import { UnsupportedInputFormatError } from 'mediabunny'

import { FILE_STORE } from '#desktop/services/file-store.js'
import { probeMedia } from '#desktop/timelines/probe-media.js'
import { encodeRecording } from '#test/integration/mp4/recording-files.js'

const EXPECTED_MEDIA = {
  fps: 29.97,
  frameCount: 150,
  width: 128,
  height: 72,
  startFrame: 0,
  isDropFrame: false,
  audio: { channelCount: 1, sampleRateHz: 48_000 }
}
const H264 = '-c:v libx264 -preset ultrafast'
const CASES = [
  ['an MP4 without timecode', `${H264} -bf 2 -f mp4`, {}],
  ['a fragmented MP4', `${H264} -movflags frag_keyframe+empty_moov -f mp4`, {}],
  [
    'ProRes with drop-frame timecode',
    '-c:v prores_ks -timecode 01:00:00;00 -f mov',
    { startFrame: 107_892, isDropFrame: true }
  ],
  [
    '23.976 fps with timecode',
    `${H264} -r 24000/1001 -timecode 10:00:00:05 -f mp4`,
    { fps: 23.976, startFrame: 864_005 }
  ],
  ['29.97 fps in a time base of 600', `${H264} -video_track_timescale 600 -f mov`, {}],
  ['240 fps without sound', `${H264} -r 240 -an -f mp4`, { fps: 240, audio: null }],
  [
    'a file with dropped frames',
    `${H264} -vf select=not(between(n\\,40\\,49)) -fps_mode vfr -f mp4`,
    { frameCount: 160 }
  ]
]

const directory = await mkdtemp(join(tmpdir(), 'tallycut-probe-'))
after(() => rm(directory, { recursive: true }))

async function probeBytes (bytes, recordedFps) {
  const path = join(directory, 'recording')
  await writeFile(path, bytes)
  return probeMedia({ fileStore: FILE_STORE, path, recordedFps })
}

for (const [description, outputOptions, expectedFields] of CASES) {
  test(`rate, length and start timecode come from the file: ${description}`, async () => {
    assert.deepEqual(await probeBytes(encodeRecording(outputOptions)), { ...EXPECTED_MEDIA, ...expectedFields })
  })
}

test('a recording that started at 15 fps, or whose sensor ran at 29.98, has its camera’s rate', async () => {
  for (const timestamps of ['if(lt(N\\,100)\\,N/15\\,100/15+(N-100)/30)', 'N/29.98']) {
    const options = `-vf settb=1/90000,setpts=${timestamps}/TB -fps_mode passthrough -enc_time_base 1/90000`
    assert.equal((await probeBytes(encodeRecording(`${H264} ${options} -f mp4`), 30)).fps, 30)
  }
})

test('a file that is no video is refused', () =>
  assert.rejects(probeBytes(Buffer.alloc(4096, 7)), UnsupportedInputFormatError))
