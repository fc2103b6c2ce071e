// Turns a take's live switches and later edits into the ranges that remain, each with its chosen slot.
// All frames are take frames, and ends are exclusive. Nothing restores a removed frame but dropping its edit.

import { findFloorIndex } from './sorted-search.js'

const REMOVAL_TYPES = ['delete', 'trimStart', 'trimEnd']
const EDIT_TYPES = ['cut', 'reswitch', ...REMOVAL_TYPES]
const REMOVED_SLOT = null

/**
 * Adjacent ranges of one slot are one segment unless a `cut` divides them. Of several switches on one frame the last
 * counts, and whatever lies outside the take is ignored.
 *
 * @returns {{ slot: number, startFrame: number, endFrame: number }[]}
 */
export function buildSegments ({ frameCount, initialSlot, switches = [], edits = [] }) {
  if (!Number.isInteger(frameCount) || frameCount < 0) {
    throw new RangeError(`frameCount ${frameCount} is not a non-negative integer`)
  }
  edits.forEach(assertValidEdit)

  const slotChanges = [{ atFrame: -Infinity, slot: initialSlot }, ...switches]
    .sort((left, right) => left.atFrame - right.atFrame)
  for (const edit of edits) if (edit.type === 'reswitch') assignSlot(slotChanges, edit, edit.slot)
  for (const edit of edits) if (REMOVAL_TYPES.includes(edit.type)) assignSlot(slotChanges, edit, REMOVED_SLOT)

  const cutFrames = new Set(edits.filter(({ type }) => type === 'cut').flatMap((cut) => [cut.startFrame, cut.endFrame]))
  for (const atFrame of cutFrames) {
    const index = findFloorIndex(slotChanges, 'atFrame', atFrame)
    slotChanges.splice(index + 1, 0, { atFrame, slot: slotChanges[index].slot })
  }
  return collectSegments({ slotChanges, cutFrames, frameCount })
}

function assertValidEdit (edit, index) {
  const hasRange = Number.isInteger(edit.startFrame) && Number.isInteger(edit.endFrame)
  if (hasRange && EDIT_TYPES.includes(edit.type) && (edit.type !== 'reswitch' || Number.isInteger(edit.slot))) return
  throw new RangeError(`edits[${index}] ${JSON.stringify(edit)} is not an EditOp`)
}

function assignSlot (slotChanges, { startFrame, endFrame }, slot) {
  if (startFrame >= endFrame) return
  const firstIndex = findFloorIndex(slotChanges, 'atFrame', startFrame - 1) + 1
  const lastIndex = findFloorIndex(slotChanges, 'atFrame', endFrame)
  const closingChange = { atFrame: endFrame, slot: slotChanges[lastIndex].slot }
  slotChanges.splice(firstIndex, lastIndex + 1 - firstIndex, { atFrame: startFrame, slot }, closingChange)
}

function collectSegments ({ slotChanges, cutFrames, frameCount }) {
  const segments = []
  let previous = null
  slotChanges.forEach(({ atFrame, slot }, index) => {
    const startFrame = Math.max(atFrame, 0)
    const endFrame = Math.min(slotChanges[index + 1]?.atFrame ?? frameCount, frameCount)
    if (slot === REMOVED_SLOT || startFrame >= endFrame) return
    if (previous?.slot === slot && previous.endFrame === startFrame && !cutFrames.has(startFrame)) {
      previous.endFrame = endFrame
    } else {
      previous = { slot, startFrame, endFrame }
      segments.push(previous)
    }
  })
  return segments
}
