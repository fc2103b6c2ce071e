// Turns a take's live switches and later edits into the ranges that remain, each with its chosen slot.
// All frames are take frames, and ends are exclusive. A removed frame keeps its slot, so `restore` brings that back.

import { EDIT_TYPES } from '#core/library/takes/take-format.js'

import { createRangeList } from './range-list.js'

/**
 * Adjacent ranges of one slot are one segment unless a `cut` divides them. Of several switches on one frame the last
 * counts, and whatever lies outside the take is ignored.
 *
 * @returns {{ slot: number, startFrame: number, endFrame: number }[]}
 */
export const buildSegments = ({ edits = [], ...liveTake }) => createSegmentBuilder(liveTake)(edits)

/** Returns `buildSegments` as a function of the edits. It applies only those that its last call lacked, if it can. */
export function createSegmentBuilder ({ frameCount, initialSlot, switches = [] }) {
  if (!Number.isInteger(frameCount) || frameCount < 0) {
    throw new RangeError(`frameCount ${frameCount} is not a non-negative integer`)
  }
  let ranges = null
  let appliedEdits = []

  return (edits) => {
    if (!ranges || appliedEdits.some((edit, index) => edit !== edits[index])) {
      ranges = createRangeList(frameCount)
      applySwitches(ranges, initialSlot, switches)
      appliedEdits = []
    }
    for (const edit of edits.slice(appliedEdits.length)) {
      assertValidEdit(edit, appliedEdits.length)
      applyEdit(ranges, edit)
      appliedEdits.push(edit)
    }
    return collectSegments(ranges)
  }
}

function assertValidEdit (edit, index) {
  const hasRange = Number.isInteger(edit.startFrame) && Number.isInteger(edit.endFrame)
  if (hasRange && EDIT_TYPES.includes(edit.type) && (edit.type !== 'reswitch' || Number.isInteger(edit.slot))) return
  throw new RangeError(`edits[${index}] ${JSON.stringify(edit)} is not an EditOp`)
}

function applySwitches ({ firstNode, insertBoundary }, initialSlot, switches) {
  let openingSwitch = { atFrame: -Infinity, slot: initialSlot }
  for (let index = 0; index < switches.length; index++) {
    const change = switches[index]
    if (change.atFrame > 0) insertBoundary(change.atFrame).slot = change.slot
    else if (change.atFrame >= openingSwitch.atFrame) openingSwitch = change
  }
  firstNode.slot = openingSwitch.slot
  for (let node = firstNode; node.next; node = node.next) node.next.slot ??= node.slot
}

function applyEdit ({ insertBoundary }, { type, startFrame, endFrame, slot, switches, replacedCutFrame }) {
  if (replacedCutFrame !== undefined) insertBoundary(replacedCutFrame).isSplit = false
  let node = insertBoundary(startFrame)
  const endNode = insertBoundary(endFrame)
  if (type === 'cut') {
    node.isSplit = endNode.isSplit = true
    return
  }
  const slotsByNode = switches && new Map(switches.map((change) => [insertBoundary(change.atFrame), change.slot]))
  for (; node.startFrame < endNode.startFrame; node = node.next) {
    if (type === 'reswitch') node.slot = slot = slotsByNode?.get(node) ?? slot
    else node.isRemoved = type !== 'restore'
  }
}

function collectSegments ({ firstNode }) {
  const segments = []
  let segment = null
  for (let node = firstNode; node.next; node = node.next) {
    const endFrame = node.next.startFrame
    if (node.isRemoved) segment = null
    else if (segment?.slot === node.slot && !node.isSplit) segment.endFrame = endFrame
    else segments.push(segment = { slot: node.slot, startFrame: node.startFrame, endFrame })
  }
  return segments
}
