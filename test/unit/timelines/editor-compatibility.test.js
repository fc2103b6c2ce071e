// The ways in which editing programs are known to refuse or misread a timeline.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { formatRecordingName } from '#desktop/library/file-names.js'
import { buildReadyTake } from '#test/support/editor-takes.js'
import { assertSameVideo, TIMELINE_READERS } from '#test/support/timelines/timeline-assertions.js'
import {
  buildLongTimelineTake, createClipFinder, formatTimelines, SPECIAL_NAME
} from '#test/support/timelines/timeline-fixtures.js'
import { findAll, parseXml, readNumber, readText } from '#test/support/timelines/xml-elements.js'

const READER_ENTRIES = Object.entries(TIMELINE_READERS)
const listElements = (text, name) => [...parseXml(text).getElementsByTagName(name)]
const listDefinedFiles = (text) => listElements(text, 'file').filter((file) => file.hasChildNodes())

test('the declared start of a file is its own timecode, or zero where it has none', () => {
  const clips = [
    { slot: 1, media: { startFrame: 107_892, isDropFrame: true } },
    { slot: 2 },
    { slot: 3, media: { startFrame: 108_000 } }
  ]
  const take = buildReadyTake({ fps: 29.97, startTC: 1_500_000, clips, switches: [{ atFrame: 90, slot: 3 }] })
  const texts = formatTimelines(take)

  assert.deepEqual(listElements(texts['Final-Cut'], 'asset').map((asset) => asset.getAttribute('start')),
    ['107999892/30000s', '0s', '108108000/30000s'])
  for (const text of [texts.Premiere, texts.Resolve]) {
    const timecodes = listDefinedFiles(text).map(
      (file) => `${readText(file, 'timecode/string')} ${readText(file, 'timecode/displayformat')}`
    )
    assert.deepEqual(timecodes, ['01:00:00;00 DF', '00:00:00:00 NDF', '01:00:00:00 NDF'])
  }
  for (const [label, readTimeline] of READER_ENTRIES) {
    assertSameVideo(readTimeline(texts[label]), take, createClipFinder(take))
  }
})

test('at 1001-based rates every time is a whole frame inside the file, also for a file at another rate', () => {
  const ratePairs = [[23.976, 23.976], [29.97, 29.97], [59.94, 59.94], [29.97, 30], [23.976, 120], [59.94, 240]]
  for (const [fps, fileFps] of ratePairs) {
    for (const offsetMs of [-516.7, 16.7, 25]) {
      const clips = [{ slot: 1, offsetMs, skewPpm: 2000, media: { fps: fileFps, frameCount: 1001 } }]
      const texts = formatTimelines(buildReadyTake({ fps, frameCount: 5000, clips }))
      for (const [label, readTimeline] of READER_ENTRIES) {
        const { sourceStartFrame, frameCount } = readTimeline(texts[label]).videoItems.at(-1)
        const unusedSeconds = 1001 / fileFps - (sourceStartFrame + frameCount) / fps
        assert.ok(unusedSeconds > -1e-4 && unusedSeconds < 1 / fps, `${label} leaves ${unusedSeconds} s at fps ${fps}`)
      }
    }
  }
})

test('file names are ASCII, whatever the phone is called', () => {
  const createdAt = new Date(2027, 0, 8, 23, 30).toISOString()
  const formatName = (deviceName) =>
    formatRecordingName({ clip: { take: { createdAt, number: 3, hostDeviceId: 'host', slot: 2 } } }, deviceName)
  assert.equal(formatName('Zoë’s iPhone'), '2027-01-08_Take-3_Cam-2_Zoes-iPhone')
  assert.equal(formatName(SPECIAL_NAME), '2027-01-08_Take-3_Cam-2_A-b-c-d-e-amp')
  for (const deviceName of ['🎬', '../..', 'هاتف']) assert.equal(formatName(deviceName), '2027-01-08_Take-3_Cam-2')
})

test('URLs are absolute and percent-encoded, with spaces, non-ASCII letters, a drive letter or a share', () => {
  const cases = [
    [
      '/Users/zoë/My #1 & 100%/a.mp4',
      '/Users/zo%C3%AB/My%20%231%20%26%20100%25/a.mp4',
      'localhost/Users/zo%C3%AB/My%20%231%20%26%20100%25/a.mp4'
    ],
    ['C:\\Mes vidéos\\a.mp4', '/C:/Mes%20vid%C3%A9os/a.mp4', 'localhost/C%3a/Mes%20vid%C3%A9os/a.mp4'],
    ['\\\\?\\C:\\Takes\\a.mp4', '/C:/Takes/a.mp4', 'localhost/C%3a/Takes/a.mp4'],
    ['\\\\?\\UNC\\nas\\takes\\a.mp4', 'nas/takes/a.mp4', 'nas/takes/a.mp4'],
    ['\\\\nas\\takes\\a.mp4', 'nas/takes/a.mp4', 'nas/takes/a.mp4']
  ]
  for (const [path, expectedUrl, expectedPremiereUrl] of cases) {
    const texts = formatTimelines(buildReadyTake({ clips: [{ slot: 1, path }] }))
    const urls = READER_ENTRIES.map(([label, readTimeline]) => readTimeline(texts[label]).videoItems[0].url)
    assert.deepEqual(urls, [expectedUrl, expectedPremiereUrl, expectedUrl].map((url) => `file://${url}`))
  }
})

test('an xmeml file is defined once, then referenced', () => {
  const texts = formatTimelines(buildLongTimelineTake(25))
  for (const text of [texts.Premiere, texts.Resolve]) {
    assert.deepEqual(
      listDefinedFiles(text).map((file) => file.getAttribute('id')),
      [1, 2, 3, 4, 5].map((number) => `file-${number}`)
    )
    assert.ok(listElements(text, 'file').length > 50)
  }
})

test('Resolve, which imports no markers with a timeline, gets a marker EDL', () => {
  const take = buildReadyTake({ fps: 29.97, startTC: 1790, markers: [{ id: 'a', atMs: 310, label: 'Intro' }] })
  assert.equal(
    formatTimelines(take)['Resolve-Markers'],
    [
      'TITLE: Take-1',
      'FCM: DROP FRAME',
      '',
      '001  001      V     C        00:00:59;29 00:01:00;02 00:00:59;29 00:01:00;02',
      ' |C:ResolveColorBlue |M:Intro |D:1',
      ''
    ].join('\n')
  )
})

test('an upright angle is fitted, a stereo file has both channels, and a silent file has no audio track', () => {
  const clips = [
    { slot: 1, media: { audio: { channelCount: 2, sampleRateHz: 44_100 } } },
    { slot: 2, media: { width: 1080, height: 1920, audio: null } }
  ]
  const [media] = findAll(parseXml(formatTimelines(buildReadyTake({ clips })).Premiere), 'sequence/media')
  assert.deepEqual(
    findAll(media, 'video/track').map((track) => readText(track, 'clipitem/filter/effect/parameter/value')),
    [undefined, '112.500', undefined]
  )
  assert.deepEqual(
    findAll(media, 'audio/track').map((track) => readNumber(track, 'clipitem/sourcetrack/trackindex')),
    [1, 2]
  )
})
