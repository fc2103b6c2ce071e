// Gives Android's MP4 writer real encoded frames, and reads its files with ffmpeg and with the app's own code.

import assert from 'node:assert/strict'
import fs from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { test } from 'node:test'

import { readMp4Levels } from '#core/foundation/mp4/levels-box.js'
import { recoverMp4File } from '#core/foundation/mp4/recover-mp4-file.js'
import { openSampleReader } from '#core/foundation/mp4/sample-reader.js'
import { readTrack } from '#core/foundation/mp4/track-reader.js'
import { createTranscoderRig } from '#test/integration/transcoder/transcoder-rig.js'

import {
  CODECS, encodeAudio, encodeVideo, hashFrames, readCodecConfig, runFfmpeg, runFfprobe
} from './support/encoded-streams.js'

const FRAME_US = 1001e6 / 30_000
const AAC_PACKET_US = 1024e6 / 48_000
const TICK_US = 1e6 / 120_000
const CREATED_AT = '2027-01-08T14:02:31.000000Z'
const STORED_PATH = 'takes/recording.mp4'

/** `stallsUs` maps a frame's index to the extra time before it. */
function listFrameTimes (frameCount, stallsUs = {}) {
  let delayUs = 0
  return Array.from({ length: frameCount }, (_, index) =>
    Math.round(index * FRAME_US) + (delayUs += stallsUs[index] ?? 0))
}

const TIMINGS = {
  'a stall before the last frame of a group': listFrameTimes(70, { 29: 500_000 }),
  'a stall before a key frame': listFrameTimes(70, { 30: 500_000 }),
  'a stall after a key frame': listFrameTimes(70, { 31: 2_500_000 }),
  'a last fragment of one frame': listFrameTimes(31),
  'a last fragment of two frames': listFrameTimes(32),
  'a single frame': listFrameTimes(1)
}

function assertFrameTimes ({ packets, streams: [stream] }, timesUs) {
  const actualTimesUs = [...packets.map(({ pts }) => pts), stream.duration_ts].map((ticks) => ticks * TICK_US)
  const expectedTimesUs = [...timesUs, timesUs.at(-1) + FRAME_US]
  assert.equal(packets.length, timesUs.length)
  assert.deepEqual(packets.filter(({ flags }) => flags.includes('D')), [])
  assert.deepEqual(expectedTimesUs.filter((timeUs, index) => !(Math.abs(actualTimesUs[index] - timeUs) < TICK_US)), [])
}

export function defineFragmentWriterTests (runCalls) {
  function writeMovie (context, {
    codec = 'HEVC Main', timesUs = listFrameTimes(70), levelCodes = [], hasVideo = true, hasAudio = true, ...track
  }) {
    const directory = fs.mkdtempSync(join(tmpdir(), 'tallycut-fragments-'))
    context.after(() => fs.rmSync(directory, { recursive: true }))
    const path = join(directory, 'movie.mp4')
    const endUs = Math.round(timesUs.at(-1) + FRAME_US)
    const video = encodeVideo(directory, { codec, frameCount: timesUs.length, keyFrameInterval: 30 })
    const audio = encodeAudio(directory, endUs)
    const header = { ...CODECS[codec], width: 128, height: 72, rotationDegrees: 0, createdAtMs: Date.parse(CREATED_AT) }
    const codecConfig = readCodecConfig(video.path)
    const [videoPackets, audioPackets] = [hasVideo ? video.packets : [], hasAudio ? audio.packets : []]
    const results = runCalls([
      { call: 'create', subject: 'FragmentWriter', path, codecConfig, hasVideo, hasAudio, ...header, ...track },
      ...[
        ...videoPackets.map((packet, index) => ({ call: 'appendFrame', ...packet, timeUs: timesUs[index] })),
        ...audioPackets.map((packet, index) =>
          ({ call: 'appendAudioPacket', ...packet, timeUs: index * AAC_PACKET_US })),
        ...levelCodes.map((code, index) => ({ call: 'appendLevels', code, timeUs: index * 25_000 }))
      ].sort((left, right) => left.timeUs - right.timeUs),
      { call: 'finish', endUs }
    ])
    assert.deepEqual(results.filter(Boolean), [])
    return { path, video, audio }
  }

  for (const [name, timesUs] of Object.entries(TIMINGS)) {
    test(`FragmentWriter keeps every capture time with ${name}, before and after indexing`, async (context) => {
      const { path } = writeMovie(context, { timesUs })
      const options = '-select_streams v -show_packets -show_streams'
      assertFrameTimes(runFfprobe(options, path), timesUs)

      const rig = await createTranscoderRig(context)
      await rig.mediaStore.put(STORED_PATH, fs.readFileSync(path))
      await rig.transcoder.remuxProxy({ path: STORED_PATH, sizeBytes: fs.statSync(path).size })
      assertFrameTimes(rig.runFfprobe(options, STORED_PATH), timesUs)
    })
  }

  test('FragmentWriter stores levels between its fragments, which still decode unchanged', async (context) => {
    const levelCodes = [...Array(94).keys()]
    const rig = await createTranscoderRig(context)
    const frameHashes = []
    for (const options of [{}, { levelCodes }]) {
      const bytes = fs.readFileSync(writeMovie(context, options).path)
      await rig.mediaStore.put(STORED_PATH, bytes)
      await rig.transcoder.remuxProxy({ path: STORED_PATH, sizeBytes: bytes.length })
      frameHashes.push(rig.hashFrames(STORED_PATH))
    }
    assert.equal(frameHashes[1], frameHashes[0])
    const levels = await readMp4Levels({ mediaStore: rig.mediaStore, path: STORED_PATH })
    assert.deepEqual([...levels], levelCodes.flatMap((code) => [code, 0]))
  })

  for (const [codec, { isHevc }] of Object.entries(CODECS)) {
    test(`FragmentWriter stores ${codec} and AAC that decode unchanged, with ffmpeg's own configuration`, (context) => {
      const { path, video, audio } = writeMovie(context, { codec })
      const referencePath = `${path}.reference.mp4`
      runFfmpeg('', video.path, `-c copy -tag:v ${isHevc ? 'hvc1' : 'avc1'}`, referencePath)
      const options = '-select_streams v -show_data -show_entries stream=codec_tag_string,extradata,width,height'
      const { packets } = runFfprobe('-fflags noparse -select_streams v -show_packets', path)
      const audioTimes = runFfprobe('-select_streams a -show_packets', path).packets.map(({ pts }) => pts)

      assert.deepEqual(hashFrames(path, 'v'), hashFrames(video.path, 'v'))
      assert.deepEqual(hashFrames(path, 'a'), hashFrames(audio.path, 'a'))
      assert.deepEqual(runFfprobe(options, path), runFfprobe(options, referencePath))
      assert.deepEqual(packets.flatMap(({ flags }, index) => flags.startsWith('K') ? index : []), [0, 30, 60])
      assert.deepEqual(audioTimes, audio.packets.map((_, index) => 1024 * index))
    })
  }

  // An export encodes each of its parts as a file with one track.
  for (const [kind, options] of Object.entries({ video: { hasAudio: false }, audio: { hasVideo: false } })) {
    test(`FragmentWriter stores ${kind} as the only track, which ffmpeg and the export read alike`, async (context) => {
      const { path, [kind]: source } = writeMovie(context, { codec: 'H.264 High', ...options })
      const { streams, packets } = runFfprobe('-show_streams -show_packets', path)
      assert.deepEqual(streams.map((stream) => stream.codec_type), [kind])
      assert.deepEqual(hashFrames(path, kind[0]), hashFrames(source.path, kind[0]))
      if (kind === 'video') assertFrameTimes({ streams, packets }, listFrameTimes(70))
      else assert.deepEqual(packets.map(({ pts }) => pts), source.packets.map((_, index) => 1024 * index))

      const { mediaStore } = await createTranscoderRig(context)
      await mediaStore.put(STORED_PATH, fs.readFileSync(path))
      const track = await readTrack({ mediaStore, path: STORED_PATH, handlerType: kind === 'video' ? 'vide' : 'soun' })
      const samples = []
      const readSamples = await openSampleReader(mediaStore, track, (sample) => samples.push({ ...sample }))
      while (await readSamples()) continue
      assert.deepEqual(
        samples.map(({ offset, sizeBytes, startTicks, isSync }) => [offset, sizeBytes, startTicks, isSync]),
        packets.map(({ pos, size, pts, flags }) => [Number(pos), Number(size), pts, flags.startsWith('K')])
      )
    })
  }

  test('FragmentWriter stores the rotation, the colour tags and the creation time', (context) => {
    const colorTags = { primaries: 9, transfer: 18, matrix: 9 }
    const { path } = writeMovie(context, { codec: 'H.264 High', rotationDegrees: 90, colorTags })
    const { streams: [stream], format } = runFfprobe('-select_streams v -show_streams -show_format', path)

    // ffprobe's angle is counterclockwise.
    assert.equal(stream.side_data_list[0].rotation, -90)
    assert.deepEqual(
      [stream.color_primaries, stream.color_transfer, stream.color_space, stream.color_range],
      ['bt2020', 'arib-std-b67', 'bt2020nc', 'tv']
    )
    assert.equal(format.tags.creation_time, CREATED_AT)
  })

  test('a FragmentWriter file that is cut inside its last fragment recovers the earlier ones', async (context) => {
    const { path } = writeMovie(context, {})
    const { mediaStore, ...rig } = await createTranscoderRig(context)
    await mediaStore.put(STORED_PATH, fs.readFileSync(path).subarray(0, -100))

    assert.equal((await recoverMp4File({ mediaStore, path: STORED_PATH })).durationUs, 2_002_000)
    const { streams: [stream] } = rig.runFfprobe('-select_streams v -count_frames -show_streams', STORED_PATH)
    assert.equal(stream.nb_read_frames, '60')
  })
}
