// Random edits, undos and redos through the controller, against a model that keeps one entry for each output frame.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { isDeepStrictEqual } from 'node:util'

import fc from 'fast-check'

import { selectRenderPlan } from '#core/editing/editor/editor-selectors.js'
import { getFrameRate } from '#core/foundation/timecode/frame-rate.js'
import { createEditorRig } from '#test/support/editor-rig.js'
import { buildReadyTake } from '#test/support/editor-takes.js'

const FRAME_COUNT = 120

const slotArbitrary = fc.integer({ min: 1, max: 4 })
const frameArbitrary = fc.noBias(fc.nat(FRAME_COUNT - 1))
const switchesArbitrary = fc.array(fc.record({ atFrame: frameArbitrary, slot: slotArbitrary }))
  .map((switches) => switches.map((entry) => ({ ...entry })).sort((left, right) => left.atFrame - right.atFrame))
// The skew is far beyond a real clock's, so that it reaches half a frame within the short take.
const timingArbitrary = fc.record({
  offsetMs: fc.integer({ min: -900, max: -1 }).map((offsetMs) => offsetMs + 0.137),
  skewPpm: fc.integer({ min: -20_000, max: 20_000 })
})
const commandArbitrary = fc.record({
  type: fc.constantFrom('reswitch', 'reswitch', 'cut', 'delete', 'trimStart', 'trimEnd', 'undo', 'undo', 'redo'),
  frame: frameArbitrary,
  anchorFrame: fc.option(frameArbitrary, { freq: 2 }),
  slot: slotArbitrary
})

function isSegmentStart (frames, index) {
  const [previous, current] = [frames[index - 1], frames[index]]
  if (!previous || !current) return true
  return current.isCut || previous.slot !== current.slot || previous.takeFrame + 1 !== current.takeFrame
}

function applyModelEdit (frames, { type, frame, anchorFrame, slot }) {
  let [first, last] = [Math.min(frame, anchorFrame ?? frame), Math.max(frame, anchorFrame ?? frame)]
  if (anchorFrame === null) {
    if (type === 'delete') while (!isSegmentStart(frames, first)) first--
    while (!isSegmentStart(frames, last + 1)) last++
  }
  const isSelected = (index) => index >= first && index <= last
  switch (type) {
    case 'reswitch': return frames.map((entry, index) => isSelected(index) ? { ...entry, slot } : entry)
    case 'delete': return frames.filter((_, index) => !isSelected(index))
    case 'cut': return isSegmentStart(frames, frame) ? frames : frames.with(frame, { ...frames[frame], isCut: true })
    case 'trimStart': return frames.slice(frame)
    case 'trimEnd': return frames.slice(0, frame + 1)
  }
}

function assertMatchesModel (rig, frames) {
  const take = rig.getTake()
  const { numerator, denominator } = getFrameRate(take.fps)
  const frameMs = 1000 * denominator / numerator
  const { durationUs, video } = selectRenderPlan(take)
  const actualFrames = video.items.flatMap((item) => Array.from({ length: item.frameCount }, (_, index) =>
    `${item.outputStartFrame + index} ${item.path} ${item.sourceStartFrame + index}`))
  const expectedFrames = frames.map(({ takeFrame, slot }, index) => {
    const { proxyPath, offsetMs, skewPpm } = take.clips[slot - 1]
    return `${index} ${proxyPath} ${Math.round((takeFrame * frameMs - offsetMs) / (1 + skewPpm / 1e6) / frameMs)}`
  })
  assert.deepEqual(actualFrames, expectedFrames)
  assert.ok(Math.abs(durationUs - frames.length * frameMs * 1000) < 1)
  assert.deepEqual(
    rig.getTimeline().segments.map(({ outputStartFrame }) => outputStartFrame),
    [...frames.keys()].filter((index) => isSegmentStart(frames, index))
  )
}

async function checkCommands ({ fps, switches, timings, commands }) {
  const clips = timings.map((timing, index) => ({ ...timing, slot: index + 1, durationMs: 10_000 }))
  const take = buildReadyTake({ fps, frameCount: FRAME_COUNT, switches, clips })
  const rig = await createEditorRig(take)
  const history = [Array.from({ length: FRAME_COUNT }, (_, takeFrame) =>
    ({ takeFrame, slot: switches.findLast(({ atFrame }) => atFrame <= takeFrame)?.slot ?? 1 }))]
  let historyIndex = 0

  for (const { type, slot, frame, anchorFrame } of commands) {
    if (type === 'undo') {
      await rig.editor.undoEdit(take.id)
      historyIndex = Math.max(0, historyIndex - 1)
    } else if (type === 'redo') {
      await rig.editor.redoEdit(take.id)
      historyIndex = Math.min(history.length - 1, historyIndex + 1)
    } else {
      const frames = history[historyIndex]
      const command = {
        type,
        slot,
        frame: frame % frames.length,
        anchorFrame: anchorFrame && anchorFrame % frames.length
      }
      await rig.editor.applyEdit(take.id, command)
      const nextFrames = applyModelEdit(frames, command)
      if (nextFrames.length > 0 && !isDeepStrictEqual(nextFrames, frames)) {
        history.splice(++historyIndex, Infinity, nextFrames)
      }
    }
    assertMatchesModel(rig, history[historyIndex])
  }
  assert.deepEqual(rig.services.logger.errors, [])
  assertMatchesModel(await createEditorRig(take, rig.services), history[historyIndex])
}

for (const fps of [23.976, 25, 29.97, 59.94]) {
  test(`random edits, undos and redos match a frame-by-frame model at ${fps} fps`, () => fc.assert(fc.asyncProperty(
    fc.record({
      fps: fc.constant(fps),
      switches: switchesArbitrary,
      timings: fc.array(timingArbitrary, { minLength: 4, maxLength: 4 }),
      commands: fc.array(commandArbitrary, { maxLength: 50, size: 'max' })
    }),
    checkCommands
  ), { seed: Math.round(fps * 1000), numRuns: 60 }))
}
