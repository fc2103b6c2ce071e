// Turns a take's live switches and later edits into the ranges that remain, each with its chosen slot.
// All frames are take frames, and ends are exclusive. Nothing restores a removed frame but dropping its edit.

import { findFloorIndex } from '#core/foundation/common/sorted-search.js'
import { EDIT_TYPES } from '#core/library/takes/take-format.js'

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

  const slotChanges = [...switches].sort((left, right) => left.atFrame - right.atFrame)
  const openingChange = slotChanges.splice(0, findFloorIndex(slotChanges, 'atFrame', 0) + 1).at(-1)
  slotChanges.unshift({ atFrame: 0, slot: openingChange?.slot ?? initialSlot })

  const cutFrames = new Set()
  const removals = []
  for (const edit of edits) {
    if (edit.type === 'reswitch') assignSlot(slotChanges, edit, edit.slot)
    else if (edit.type === 'cut') cutFrames.add(edit.startFrame).add(edit.endFrame)
    else removals.push(edit)
  }
  for (const removal of removals) assignSlot(slotChanges, removal, REMOVED_SLOT)
  for (const atFrame of cutFrames) {
    const index = findFloorIndex(slotChanges, 'atFrame', atFrame)
    if (index >= 0) slotChanges.splice(index + 1, 0, { atFrame, slot: slotChanges[index].slot })
  }

  slotChanges.length = findFloorIndex(slotChanges, 'atFrame', frameCount) + 1
  slotChanges.push({ atFrame: frameCount, slot: REMOVED_SLOT })
  return collectSegments(slotChanges, cutFrames)
}

function assertValidEdit (edit, index) {
  const hasRange = Number.isInteger(edit.startFrame) && Number.isInteger(edit.endFrame)
  if (hasRange && EDIT_TYPES.includes(edit.type) && (edit.type !== 'reswitch' || Number.isInteger(edit.slot))) return
  throw new RangeError(`edits[${index}] ${JSON.stringify(edit)} is not an EditOp`)
}

function assignSlot (slotChanges, { startFrame, endFrame }, slot) {
  const atFrame = Math.max(0, startFrame)
  if (atFrame >= endFrame) return
  const lastIndex = findFloorIndex(slotChanges, 'atFrame', endFrame)
  let firstIndex = lastIndex + 1
  while (firstIndex > 0 && slotChanges[firstIndex - 1].atFrame >= atFrame) firstIndex--
  const closingChange = { atFrame: endFrame, slot: slotChanges[lastIndex].slot }
  slotChanges.splice(firstIndex, lastIndex + 1 - firstIndex, { atFrame, slot }, closingChange)
}

function collectSegments (slotChanges, cutFrames) {
  const segments = []
  let previous = null
  for (let index = 1; index < slotChanges.length; index++) {
    const { atFrame: startFrame, slot } = slotChanges[index - 1]
    const endFrame = slotChanges[index].atFrame
    if (slot === REMOVED_SLOT || startFrame === endFrame) continue
    if (previous?.slot === slot && previous.endFrame === startFrame && !cutFrames.has(startFrame)) {
      previous.endFrame = endFrame
    } else {
      previous = { slot, startFrame, endFrame }
      segments.push(previous)
    }
  }
  return segments
}
