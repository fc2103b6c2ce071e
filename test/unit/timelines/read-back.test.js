// Every timeline is read back and compared with what the Editor plays.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'
import Timecode from 'smpte-timecode'

import { selectTimeline } from '#core/editing/editor/editor-selectors.js'
import { locateMarkers } from '#core/editing/editor/timeline.js'
import { getExactFps, getFrameRate } from '#core/foundation/timecode/frame-rate.js'
import { buildReadyTake } from '#test/support/editor-takes.js'
import { assertSameAudio, assertSameVideo, readTimelines } from '#test/support/timelines/timeline-assertions.js'
import {
  buildLongTimelineTake, createClipFinder, formatTimelines, SPECIAL_NAME, TIMELINE_FPS_VALUES
} from '#test/support/timelines/timeline-fixtures.js'
import { findAll, parseXml, readText } from '#test/support/timelines/xml-elements.js'

function assertSameAsEditor (take) {
  for (const played of readTimelines(formatTimelines(take))) {
    assert.equal(played.startTC, take.startTC)
    assertSameVideo(played, take, createClipFinder(take))
    assertSameAudio(played, take, createClipFinder(take))
  }
}

function readEdlMarkers (text, { fps, startTC }) {
  const { numerator, denominator } = getFrameRate(fps)
  return Array.from(text.matchAll(/^\d+ +001 +V +C +(\S+).*\n \|C:\w+ \|M:(.*) \|D:1$/gm), ([, label, name]) =>
    ({ frame: new Timecode(label, [numerator, denominator]).frameCount - startTC, name }))
}

for (const fps of TIMELINE_FPS_VALUES) {
  test(`at ${fps} fps, 80 minutes with 50 ppm of skew have the Editor's frames and audio in every audio mode`, () => {
    for (const soundMode of ['single', 'follow', 'mix']) {
      assertSameAsEditor(buildLongTimelineTake(fps, { soundMode, mixLevels: { 1: 100, 2: 60, 3: 0 } }))
    }
  })

  test(`at ${fps} fps, a skewed camera is within half a frame of true time at both ends of each piece`, () => {
    const take = buildLongTimelineTake(fps, { edits: [], switches: [{ atFrame: 100, slot: 2 }] })
    const { offsetMs, skewPpm } = take.clips[1]
    for (const { videoItems } of readTimelines(formatTimelines(take))) {
      const items = videoItems.filter(({ url }) => createClipFinder(take)(url).slot === 2)
      assert.ok(Math.abs(items.length - take.frameCount * skewPpm / 1e6) <= 2, `the clip has ${items.length} pieces`)
      for (const { startFrame, frameCount, sourceStartFrame } of items) {
        for (const index of [0, frameCount - 1]) {
          const trueFrame = offsetMs * getExactFps(fps) / 1000 + (sourceStartFrame + index) * (1 + skewPpm / 1e6)
          assert.ok(Math.abs(trueFrame - startFrame - index) <= 0.5001)
        }
      }
    }
  })

  test(`at ${fps} fps, markers are on the Editor's frames, and Resolve has them in an EDL`, () => {
    const take = buildLongTimelineTake(fps)
    const texts = formatTimelines(take)
    const expectedMarkers = locateMarkers(selectTimeline(take), take.markers)
      .map(({ outputFrame, label = 'Marker 1' }) => ({ frame: outputFrame, name: label }))
    const [finalCut, premiere] = readTimelines(texts)
    for (const markers of [finalCut.markers, premiere.markers, readEdlMarkers(texts['Resolve-Markers'], take)]) {
      assert.deepEqual(markers, expectedMarkers)
    }
  })
}

test('random takes have the Editor’s frames and audio', () => {
  const frame = fc.integer({ min: 0, max: 600 })
  const slot = fc.integer({ min: 1, max: 4 })
  const clip = fc.record({
    slot,
    offsetMs: fc.integer({ min: -500, max: 9000 }),
    skewPpm: fc.integer({ min: -3000, max: 3000 }),
    durationMs: fc.integer({ min: 100, max: 30_000 }),
    hasExternalMic: fc.boolean()
  })
  const edit = fc.record({
    type: fc.constantFrom('cut', 'delete', 'reswitch'),
    startFrame: frame,
    endFrame: frame,
    slot
  })
  const fields = fc.record({
    fps: fc.constantFrom(...TIMELINE_FPS_VALUES),
    frameCount: frame,
    initialSlot: slot,
    clips: fc.array(clip, { minLength: 1, maxLength: 5 }),
    switches: fc.array(fc.record({ atFrame: frame, slot })),
    edits: fc.array(edit, { maxLength: 4 }),
    soundMode: fc.constantFrom('single', 'follow', 'mix')
  })
  fc.assert(
    fc.property(fields, (takeFields) => assertSameAsEditor(buildReadyTake(takeFields))),
    { seed: 11, numRuns: 60 }
  )
})

test('every microphone runs the whole length, disabled where it is unused', () => {
  const take = buildReadyTake({ soundMode: 'follow', switches: [{ atFrame: 100, slot: 2 }] })
  const listRanges = (items) =>
    items.map(({ url, startFrame, frameCount }) => [
      createClipFinder(take)(url).slot,
      startFrame,
      startFrame + frameCount
    ])
  for (const { audioItems, mutedItems } of readTimelines(formatTimelines(take))) {
    assert.deepEqual(listRanges(audioItems), [[1, 0, 100], [2, 100, 250]])
    const mutedFrameCounts = [1, 2, 3].map((slot) =>
      listRanges(mutedItems).reduce((sum, [itemSlot, start, end]) => sum + (itemSlot === slot ? end - start : 0), 0))
    assert.deepEqual(mutedFrameCounts, [150, 100, 250])
  }
})

test('xmeml has one synced track for each camera, and the cut above them', () => {
  const take = buildReadyTake({
    clips: [{ slot: 1 }, { slot: 2, offsetMs: 400 }],
    switches: [{ atFrame: 200, slot: 2 }],
    edits: [{ type: 'delete', startFrame: 50, endFrame: 100 }]
  })
  for (const { videoTracks } of readTimelines(formatTimelines(take)).slice(1)) {
    const tracks = videoTracks.map((items) =>
      items.map((item) => [item.startFrame, item.frameCount, item.sourceStartFrame])
    )
    assert.deepEqual(tracks, [
      [[0, 50, 0], [50, 150, 100]],
      [[10, 40, 0], [50, 150, 90]],
      [[0, 50, 0], [50, 100, 100], [150, 50, 190]]
    ])
  }
})

test('for Premiere, each clip of a stereo microphone links its two channels, and the video is progressive', () => {
  const media = { audio: { channelCount: 2, sampleRateHz: 48_000 } }
  const clips = [{ slot: 1 }, { slot: 2, media }, { slot: 3, media }]
  const take = buildReadyTake({ clips, soundMode: 'follow', switches: [{ atFrame: 100, slot: 2 }] })
  const [sequence] = findAll(parseXml(formatTimelines(take).Premiere), 'sequence')
  const tracks = findAll(sequence, 'media/audio/track').map((track) => findAll(track, 'clipitem'))

  const linkedPositions = tracks.map((items) => items.map((item) => findAll(item, 'link').map((link) => {
    const [trackNumber, clipNumber] = ['trackindex', 'clipindex'].map((name) => readText(link, name))
    assert.equal(readText(link, 'linkclipref'), tracks[trackNumber - 1][clipNumber - 1].getAttribute('id'))
    return `${trackNumber}:${clipNumber}`
  })))

  const [secondCamera, thirdCamera] = [[['2:1', '3:1'], ['2:2', '3:2']], [['4:1', '5:1']]]
  assert.deepEqual(linkedPositions, [[[], []], secondCamera, secondCamera, thirdCamera, thirdCamera])
  assert.equal(readText(sequence, 'media/video/format/samplecharacteristics/fielddominance'), 'none')
})

test('names keep their markup characters, newlines, slashes and emoji', () => {
  const markers = [SPECIAL_NAME, 'nul\0 half\ud83c |D:9'].map((label, index) => ({
    id: label,
    atMs: 1000 * index,
    label
  }))
  const take = buildReadyTake({ markers, clips: [{ slot: 1 }], cameras: [{ slot: 1, name: SPECIAL_NAME }] })
  const texts = formatTimelines(take, SPECIAL_NAME)
  const listNames = (items) => items.map(({ name }) => name)

  for (const played of readTimelines(texts)) assertSameVideo(played, take, createClipFinder(take))
  for (const played of readTimelines(texts).slice(0, 2)) {
    assert.deepEqual(listNames(played.markers), [SPECIAL_NAME, 'nul half |D:9'])
  }
  for (const text of [texts.Premiere, texts.Resolve]) {
    assert.equal(readText(parseXml(text), 'sequence/name'), SPECIAL_NAME)
  }
  const [angle] = findAll(parseXml(texts['Final-Cut']), 'resources/media/multicam/mc-angle')
  assert.equal(angle.getAttribute('name'), `1 ${SPECIAL_NAME}`)
  assert.deepEqual(listNames(readEdlMarkers(texts['Resolve-Markers'], take)), [
    SPECIAL_NAME.replace('\n', ' '),
    'nul half\ud83c D:9'
  ])
})

test('two markers on one frame are one EDL event with both names', () => {
  const take = buildReadyTake({
    markers: [
      { id: 'a', atMs: 1000, label: 'Laugh' },
      { id: 'b', atMs: 1001 }
    ]
  })
  assert.deepEqual(readEdlMarkers(formatTimelines(take)['Resolve-Markers'], take), [
    { frame: 25, name: 'Laugh, Marker 2' }
  ])
})
