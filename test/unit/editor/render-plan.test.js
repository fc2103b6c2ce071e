import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { selectRenderPlan } from '#core/editing/editor/editor-selectors.js'
import { findAtOutputFrame } from '#core/editing/editor/timeline.js'
import { convertFrameToUs } from '#core/foundation/timecode/frame-rate.js'
import { buildReadyTake, getClipIndex } from '#test/support/editor-takes.js'

const buildPlan = (fields) => selectRenderPlan(buildReadyTake(fields))
const listVideos = (fields) =>
  buildPlan(fields).video.items.map((item) => [getClipIndex(item.path), item.sourceStartFrame, item.frameCount])
const listItemsAt = ({ tracks }, sample) =>
  tracks.flat().filter((item) => item.outputStartSample <= sample && sample < item.outputStartSample + item.sampleCount)

/** Returns the gain of each audible clip index at each of `seconds`. */
function listGains (fields, seconds) {
  const { audio } = buildPlan(fields)
  return seconds.map((second) =>
    Object.fromEntries(listItemsAt(audio, second * audio.sampleRate)
      .map(({ path, gain }) => [getClipIndex(path), gain])))
}

test('a slot plays each of its clips, and the lowest slot with video fills the gap between them', () => {
  const clips = [{ slot: 4 }, { slot: 2 }, { slot: 3, durationMs: 2000 }, { slot: 3, offsetMs: 6000 }]
  assert.deepEqual(listVideos({ initialSlot: 3, clips }), [[2, 0, 50], [1, 50, 100], [3, 0, 100]])
})

test('a proxy in two files shows the same frames as one file, and crossfades inside their overlap', () => {
  const cases = [
    fc.constantFrom(23.976, 25, 59.94), fc.integer({ min: -900, max: 900 }), fc.integer({ min: -9000, max: 9000 })
  ]
  fc.assert(fc.property(...cases, (fps, offsetMs, skewPpm) => {
    const startFrame = 2 * Math.round(fps)
    const remainderStartMs = convertFrameToUs(startFrame, fps) / 1000
    const buildClipPlan = (partialProxy) => buildPlan({ fps, clips: [{ slot: 1, offsetMs, skewPpm, partialProxy }] })
    const listFrames = ({ video }, shift) => video.items.flatMap(({ path, sourceStartFrame, frameCount }) =>
      Array.from({ length: frameCount }, (_, index) => sourceStartFrame + index + (path === 'partial' ? 0 : shift)))
    const plan = buildClipPlan({ proxyPath: 'partial', remainderStartMs })
    assert.deepEqual(listFrames(plan, startFrame), listFrames(buildClipPlan(), 0))

    const items = plan.audio.tracks.flat().sort((left, right) => left.outputStartSample - right.outputStartSample)
    const index = items.findIndex(({ path }) => path !== 'partial')
    const [before, after] = items.slice(index - 1)
    assert.equal(before.outputStartSample + before.sampleCount - after.outputStartSample, plan.audio.fadeSampleCount)
    assert.ok(Math.abs(after.sourceStartSample - 24_000) < 4000, `sourceStartSample ${after.sourceStartSample}`)
  }), { seed: 1 })
})

test('frames that no camera has are left out', () => {
  const clips = [{ slot: 1, durationMs: 2000 }, { slot: 1, offsetMs: 6000 }]
  assert.deepEqual(listVideos({ clips }), [[0, 0, 50], [1, 0, 100]])
})

test('an uneven start and stop show no flash of another angle, but a long start delay is filled', () => {
  assert.deepEqual(listVideos({ clips: [{ slot: 1, offsetMs: 880, durationMs: 9080 }, { slot: 2 }] }), [[0, 0, 227]])
  assert.deepEqual(listVideos({ clips: [{ slot: 1, offsetMs: 2000 }, { slot: 2 }] }), [[1, 0, 50], [0, 0, 200]])
})

test('an opening that is switched to a camera that started later shows no flash of the first camera', () => {
  const clips = [{ slot: 1 }, { slot: 2, offsetMs: 400 }]
  const edits = [{ type: 'reswitch', startFrame: 0, endFrame: 250, slot: 2 }]
  assert.deepEqual(listVideos({ clips, edits }), [[1, 0, 240]])
  assert.deepEqual(listVideos({ clips, switches: [{ atFrame: 0, slot: 2 }] }), [[1, 0, 240]])
})

test('a vertical take is 1080×1920, and a landscape angle is fitted into it', () => {
  const clips = [{ slot: 1, width: 360, height: 640 }, { slot: 2 }]
  const { video } = buildPlan({ orientation: 'portrait', clips, switches: [{ atFrame: 10, slot: 2 }] })
  assert.deepEqual([video.width, video.height], [1080, 1920])
  assert.deepEqual(video.items.map(({ rectangle }) => rectangle), [
    { x: 0, y: 0, width: 1080, height: 1920 },
    { x: 0, y: 656, width: 1080, height: 608 }
  ])
})

for (const fps of [23.976, 25, 29.97, 59.94]) {
  test(`76 minutes at ${fps} fps with 50 ppm of skew keep video within half a frame and audio within 2 ms`, () => {
    const clips = [{ slot: 1, offsetMs: -123.4, skewPpm: 50, durationMs: 5e6 }]
    const { video, audio } = buildPlan({ fps, frameCount: Math.round(76 * 60 * fps), clips })
    const frameSeconds = video.frameRate.denominator / video.frameRate.numerator
    for (let frame = 0; frame < video.frameCount; frame += 199) {
      const expectedSeconds = (frame * frameSeconds + 0.1234) / (1 + 50e-6)
      const item = findAtOutputFrame(video.items, frame)
      assert.ok(Math.abs(item.sourceStartFrame + frame - item.outputStartFrame - expectedSeconds / frameSeconds) <= 0.5)
      const sample = frame * frameSeconds * audio.sampleRate
      const [{ sourceStartSample, outputStartSample }] = listItemsAt(audio, sample)
      assert.ok(
        Math.abs((sourceStartSample + sample - outputStartSample) / audio.sampleRate - expectedSeconds) < 0.00202
      )
    }
  })
}

test('single audio prefers the choice, then an external microphone, and fills a gap from another camera', () => {
  const clips = [{ slot: 1 }, { slot: 2, hasExternalMic: true, durationMs: 4000 }, { slot: 3 }]
  assert.deepEqual(listGains({ clips }, [1, 5]), [{ 1: 1 }, { 0: 1 }])
  assert.deepEqual(listGains({ clips, soundCameraSlot: 3 }, [1, 5]), [{ 2: 1 }, { 2: 1 }])
})

test('single audio is one unbroken item across switches', () => {
  assert.equal(buildPlan({ switches: [{ atFrame: 50, slot: 2 }] }).audio.tracks.flat().length, 1)
})

test('follow audio comes from the camera that is really shown', () => {
  const fields = {
    soundMode: 'follow',
    switches: [{ atFrame: 50, slot: 2 }],
    clips: [{ slot: 1 }, { slot: 2, durationMs: 4000 }]
  }
  assert.deepEqual(listGains(fields, [1, 3, 5]), [{ 0: 1 }, { 1: 1 }, { 0: 1 }])
})

for (const soundMode of ['single', 'follow']) {
  test(`${soundMode} audio comes from another camera while a call has the microphone`, () => {
    const clips = [{ slot: 1, audioGaps: [{ startMs: 2000, endMs: 4000 }] }, { slot: 2 }]
    assert.deepEqual(listGains({ soundMode, clips }, [1, 3, 5]), [{ 0: 1 }, { 1: 1 }, { 0: 1 }])
  })
}

test('a mix keeps the ratio of its levels, and a muted camera is heard only in a gap', () => {
  const fields = {
    soundMode: 'mix',
    clips: [{ slot: 1, durationMs: 6000 }, { slot: 2, durationMs: 4000 }, { slot: 3 }]
  }
  assert.deepEqual(
    listGains({ ...fields, mixLevels: { 2: 75, 3: 0 } }, [1, 5, 7]),
    [{ 0: 0.8, 1: 0.6 }, { 0: 1 }, { 2: 1 }]
  )
  assert.deepEqual(listGains({ ...fields, mixLevels: { 1: 30, 2: 20, 3: 0 } }, [1]), [{ 0: 0.3, 1: 0.2 }])
  assert.deepEqual(listGains({ ...fields, mixLevels: { 1: 0, 2: 0, 3: 0 } }, [1]), [{}])
})

test('every plan keeps the guarantees of the transcoder contract, and only a mix exceeds a summed gain of 1', () => {
  const frame = fc.nat(250)
  const slot = fc.integer({ min: 1, max: 4 })
  const clip = fc.record({
    slot,
    offsetMs: fc.integer({ min: -500, max: 3000 }),
    durationMs: fc.nat(12_000),
    skewPpm: fc.integer({ min: -2000, max: 2000 })
  })
  const removal = fc.tuple(frame, fc.nat(20))
    .map(([startFrame, count]) => ({ type: 'delete', startFrame, endFrame: startFrame + count }))
  const takeFields = fc.record({
    fps: fc.constantFrom(23.976, 25, 29.97, 60),
    clips: fc.array(clip),
    switches: fc.array(fc.record({ atFrame: frame, slot })),
    edits: fc.array(removal),
    soundMode: fc.constantFrom('single', 'follow', 'mix'),
    mixLevels: fc.record({ 1: fc.nat(100), 2: fc.nat(100) })
  })

  fc.assert(fc.property(takeFields, (fields) => {
    const plan = buildPlan(fields)
    const { video, audio, audio: { fadeSampleCount } } = plan
    const frameSeconds = video.frameRate.denominator / video.frameRate.numerator
    const getSourceFrameCount = (item) =>
      Math.round(fields.clips[getClipIndex(item.path)].durationMs / 1000 / frameSeconds + 1e-9)
    assert.deepEqual(JSON.parse(JSON.stringify(plan)), plan)

    assert.equal(video.items.reduce((endFrame, item) => {
      assert.equal(item.outputStartFrame, endFrame)
      assert.ok(item.sourceStartFrame >= 0 && item.sourceStartFrame + item.frameCount <= getSourceFrameCount(item))
      return endFrame + item.frameCount
    }, 0), video.frameCount)

    assert.ok(audio.tracks.length <= 8)
    for (const track of audio.tracks) {
      let endSample = 0
      for (const item of track) {
        assert.ok(
          item.outputStartSample >= endSample && item.sourceStartSample >= 0 && item.sampleCount >= 2 * fadeSampleCount
        )
        assert.ok(
          item.sourceStartSample + item.sampleCount < getSourceFrameCount(item) * frameSeconds * audio.sampleRate + 1
        )
        endSample = item.outputStartSample + item.sampleCount
        assert.ok(endSample <= audio.sampleCount)
        // The sum is piecewise linear, so its maximum is at the top of some ramp.
        for (const sample of [item.outputStartSample + fadeSampleCount, endSample - fadeSampleCount]) {
          const gainSum = listItemsAt(audio, sample).reduce((sum, { outputStartSample, sampleCount, gain }) => {
            const edgeDistance = Math.min(sample - outputStartSample, outputStartSample + sampleCount - sample)
            return sum + gain * Math.min(1, edgeDistance / fadeSampleCount)
          }, 0)
          assert.ok(gainSum <= (fields.soundMode === 'mix' ? 2 : 1) + 1e-9, `gainSum ${gainSum} at sample ${sample}`)
        }
      }
    }
  }), { seed: 7, numRuns: 600 })
})
