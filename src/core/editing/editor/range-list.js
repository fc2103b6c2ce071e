// A linked list of adjacent ranges that cover a take. An index of evenly spaced nodes finds any frame in a few steps,
// so nothing is sorted or spliced: both are slow on Hermes.

const BUCKET_COUNT = 256

/**
 * @typedef {object} RangeNode It ends where `next` starts. The last node starts at `frameCount`, and is empty.
 * @property {number} startFrame
 * @property {number | null} slot
 * @property {boolean} isRemoved
 * @property {boolean} isSplit The user divided a segment at `startFrame`.
 * @property {RangeNode | null} next
 */

export function createRangeList (frameCount) {
  const bucketFrameCount = Math.ceil((frameCount + 1) / BUCKET_COUNT)
  const bucketNodes = []
  for (let index = 0; index <= Math.ceil(frameCount / bucketFrameCount); index++) {
    const startFrame = Math.min(index * bucketFrameCount, frameCount)
    bucketNodes.push({ startFrame, slot: null, isRemoved: false, isSplit: false, next: null })
    if (index > 0) bucketNodes[index - 1].next = bucketNodes[index]
  }
  let recentNode = bucketNodes[0]

  return {
    firstNode: bucketNodes[0],

    /** Returns the RangeNode that starts at `frame`, clamped to the take. Divides a range if there is none. */
    insertBoundary (frame) {
      const startFrame = frame < 0 ? 0 : frame > frameCount ? frameCount : frame
      let node = bucketNodes[(startFrame / bucketFrameCount) | 0]
      if (recentNode.startFrame <= startFrame && recentNode.startFrame > node.startFrame) node = recentNode
      while (node.startFrame < startFrame) {
        if (node.next.startFrame > startFrame) {
          node.next = { startFrame, slot: node.slot, isRemoved: node.isRemoved, isSplit: false, next: node.next }
        }
        node = node.next
      }
      recentNode = node
      return node
    }
  }
}
