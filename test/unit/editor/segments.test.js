import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { buildSegments } from '#core/editing/editor/segments.js'

const LIVE_TAKE = { frameCount: 100, initialSlot: 1, switches: [{ atFrame: 30, slot: 2 }, { atFrame: 60, slot: 3 }] }

const listRows = (edits) => buildSegments({ ...LIVE_TAKE, edits }).map(Object.values)

test('two switches give an opening segment and two switch segments', () => {
  assert.deepEqual(buildSegments({ ...LIVE_TAKE, edits: [] }), [
    { slot: 1, startFrame: 0, endFrame: 30 },
    { slot: 2, startFrame: 30, endFrame: 60 },
    { slot: 3, startFrame: 60, endFrame: 100 }
  ])
})

test('a cut divides a segment and removes nothing', () => {
  assert.deepEqual(
    listRows([{ type: 'cut', startFrame: 40, endFrame: 40 }]),
    [[1, 0, 30], [2, 30, 40], [2, 40, 60], [3, 60, 100]]
  )
})

test('a re-switch to the slot of a neighbour joins the two segments', () => {
  assert.deepEqual(listRows([{ type: 'reswitch', startFrame: 30, endFrame: 60, slot: 1 }]), [[1, 0, 60], [3, 60, 100]])
})

test('invalid input is refused with the offending value', () => {
  assert.throws(() => buildSegments({ ...LIVE_TAKE, frameCount: 1.5 }), /frameCount 1.5/)
  assert.throws(() => listRows([{ type: 'fade', startFrame: 0, endFrame: 1 }]), /edits\[0\].*fade/)
  assert.throws(() => listRows([{ type: 'reswitch', startFrame: 0, endFrame: 1 }]), /edits\[0\]/)
  assert.throws(() => listRows([{ type: 'delete', startFrame: NaN, endFrame: 1 }]), /edits\[0\]/)
})

test('unsorted, repeated, reversed and out-of-range input matches a frame-by-frame model', () => {
  const frame = fc.integer({ min: -5, max: 45 })
  const slot = fc.integer({ min: 1, max: 4 })
  const type = fc.constantFrom('cut', 'reswitch', 'reswitch', 'delete', 'trimStart', 'trimEnd', 'restore')
  const input = fc.record({
    frameCount: fc.nat(40),
    initialSlot: slot,
    switches: fc.array(fc.record({ atFrame: frame, slot })).map(Object.freeze),
    edits: fc.array(fc.record({ type, startFrame: frame, endFrame: frame, slot })).map(Object.freeze)
  })

  fc.assert(fc.property(input, (take) => {
    const sortedSwitches = take.switches.toSorted((left, right) => left.atFrame - right.atFrame)
    const expectedSlots = Array.from({ length: take.frameCount }, (_, index) => {
      const edits = take.edits
        .filter((edit) => edit.type !== 'cut' && edit.startFrame <= index && index < edit.endFrame)
      if ((edits.findLast(({ type }) => type !== 'reswitch')?.type ?? 'restore') !== 'restore') return null
      const reswitch = edits.findLast(({ type }) => type === 'reswitch')
      return (reswitch ?? sortedSwitches.findLast(({ atFrame }) => atFrame <= index))?.slot ?? take.initialSlot
    })
    const actualSlots = Array(take.frameCount).fill(null)
    let previousEndFrame = 0
    for (const { slot, startFrame, endFrame } of buildSegments(take)) {
      assert.ok(previousEndFrame <= startFrame && startFrame < endFrame && endFrame <= take.frameCount)
      actualSlots.fill(slot, startFrame, endFrame)
      previousEndFrame = endFrame
    }
    assert.deepEqual(actualSlots, expectedSlots)
  }), { seed: 7, numRuns: 1000 })
})
