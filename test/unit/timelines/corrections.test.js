// Files at another rate than their take, audio delays, gains and joined takes.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { getExactFps } from '#core/foundation/timecode/frame-rate.js'
import { buildReadyTake } from '#test/support/editor-takes.js'
import { readTimelines } from '#test/support/timelines/timeline-assertions.js'
import { createClipFinder, formatProjectTimelines, formatTimelines } from '#test/support/timelines/timeline-fixtures.js'

for (const [fps, fileFps] of [[29.97, 30], [23.976, 24], [30, 29.97], [25, 30], [59.94, 240]]) {
  test(`a ${fileFps} fps file in a one-hour ${fps} fps take stays within half a frame`, () => {
    for (const [offsetMs, skewPpm] of [[-516.7, 50], [-311, -50], [-987_654, 0]]) {
      const clips = [{ slot: 1, offsetMs, skewPpm, durationMs: 5e6, media: { fps: fileFps } }]
      const take = buildReadyTake({ fps, frameCount: Math.round(3600 * fps), clips })
      const frameMs = 1000 / getExactFps(fps)
      for (const { videoItems } of readTimelines(formatTimelines(take))) {
        assert.ok(videoItems.length < 40, `the clip has ${videoItems.length} pieces`)
        for (const { startFrame, frameCount, sourceStartFrame } of videoItems) {
          for (const index of [0, frameCount - 1]) {
            const errorMs = offsetMs + ((sourceStartFrame + index) * (1 + skewPpm / 1e6) - startFrame - index) * frameMs
            assert.ok(Math.abs(errorMs) <= 0.501 * frameMs, `frame ${startFrame + index} is ${errorMs} ms off`)
          }
        }
      }
    }
  })
}

test('an audio delay moves only that clip’s audio', () => {
  const take = buildReadyTake({ soundMode: 'mix', clips: [{ slot: 1, audioDelayMs: 190 }, { slot: 2 }] })
  const listRanges = (items) => items.map(({ url, startFrame, frameCount, sourceStartFrame }) =>
    [createClipFinder(take)(url).slot, startFrame, frameCount, sourceStartFrame]).sort()
  for (const { videoItems, audioItems } of readTimelines(formatTimelines(take))) {
    assert.deepEqual(listRanges(videoItems), [[1, 0, 250, 0]])
    assert.deepEqual(listRanges(audioItems), [[1, 0, 245, 5], [2, 0, 250, 0]])
  }
})

test('each microphone has its gain, and above +12 dB all are lowered alike', () => {
  for (const [gains, expectedGains] of [[[2.5, 0.5], ['2.50', '0.50']], [[20, 5], ['3.98', '1.00']]]) {
    const clips = gains.map((gain, index) => ({ slot: index + 1, gain }))
    const take = buildReadyTake({ soundMode: 'follow', clips, switches: [{ atFrame: 100, slot: 2 }] })
    for (const { audioItems } of readTimelines(formatTimelines(take))) {
      assert.deepEqual(audioItems.map(({ gain }) => gain.toFixed(2)), expectedGains)
    }
  }
})

test('a project has its takes’ video, audio and markers end to end', () => {
  const markers = [{ id: 'a', atMs: 4000 }]
  const takes = [
    buildReadyTake({ markers, edits: [{ type: 'trimEnd', startFrame: 200, endFrame: 250 }] }),
    buildReadyTake({ number: 2, markers, edits: [{ type: 'trimStart', startFrame: 0, endFrame: 50 }] })
  ]
  const timelines = readTimelines(formatProjectTimelines(takes))
  for (const items of timelines.flatMap(({ videoItems, audioItems }) => [videoItems, audioItems])) {
    assert.deepEqual(items.map((item) => [item.startFrame, item.frameCount, item.sourceStartFrame]),
      [[0, 200, 0], [200, 200, 50]])
  }
  for (const timeline of timelines.slice(0, 2)) {
    assert.deepEqual(timeline.markers, [{ frame: 100, name: 'Marker 1' }, { frame: 250, name: 'Marker 2' }])
  }
})
