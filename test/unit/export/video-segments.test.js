import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { createRunFinder } from '#core/editing/export/assembly/copyable-runs.js'
import { planVideoSegments } from '#core/editing/export/assembly/video-segments.js'

const SIZE = { width: 1920, height: 1080 }
const FRAME_TICKS = 100
const frameRate = { numerator: 2, denominator: 1 }

// Most samples last one frame. Others are early, late, hidden between two midpoints, or followed by dropped frames.
const sample = fc.record({
  durationTicks: fc.oneof({ arbitrary: fc.constant(FRAME_TICKS), weight: 9 }, fc.constantFrom(20, 90, 110, 300)),
  isSync: fc.nat(9).map((value) => value === 0)
})
const shot = fc.record({
  path: fc.constantFrom('a', 'b'), sourceStartFrame: fc.nat(60), frameCount: fc.integer({ min: 1, max: 60 })
})

test('segments show exactly the frames of the plan, and every copy starts at a key frame', () => {
  const arbitraries = [fc.array(sample, { minLength: 150, maxLength: 150 }), fc.array(shot, { minLength: 1 })]
  fc.assert(fc.property(...arbitraries, (samples, shots) => {
    const startTicks = samples.reduce((ticks, { durationTicks }) => [...ticks, ticks.at(-1) + durationTicks], [0])
    let frameCount = 0
    const items = shots.map((item) =>
      ({ ...item, rectangle: SIZE, outputStartFrame: (frameCount += item.frameCount) - item.frameCount }))
    const { copyableRuns, addSample } =
      createRunFinder({ items: items.filter(({ path }) => path === 'a'), timescale: 2 * FRAME_TICKS, frameRate })
    const copiedIndexes = [...samples.keys()].filter((index) =>
      addSample({ isSync: samples[index].isSync, startTicks: startTicks[index], endTicks: startTicks[index + 1] }))
    const segments = planVideoSegments({ ...SIZE, frameRate, items }, new Map([['a', { copyableRuns }]]))

    const listSamples = ({ path, sourceStartFrame, frameCount }) => Array.from({ length: frameCount }, (_, offset) =>
      [path, startTicks.findLastIndex((ticks) => ticks <= (sourceStartFrame + offset + 0.5) * FRAME_TICKS)])
    const shownSamples = []
    for (const { outputStartFrame, frameCount, items, startIndex } of segments) {
      assert.equal(outputStartFrame, shownSamples.length)
      assert.ok(items ? frameCount <= 40 : samples[copiedIndexes[startIndex]].isSync)
      shownSamples.push(
        ...items?.flatMap(listSamples) ??
        copiedIndexes.slice(startIndex, startIndex + frameCount).map((index) => ['a', index])
      )
    }
    assert.deepEqual(shownSamples, items.flatMap(listSamples))
  }), { seed: 1, numRuns: 200 })
})
