// Reads a file in large blocks whatever the size of its chunks, and reads the next block while one is being sent.

import { clampValue } from '#core/foundation/common/numbers.js'
import { readExactRange } from '#core/foundation/services/media-store.js'

// The size of one read: a multiple of both the batched and the maximum chunk size in chunk-plan.js.
const BLOCK_BYTES = 620 * 1024

export function createBlockReader (mediaStore) {
  let blocks = []

  function startRead ({ path, sizeBytes }, offset) {
    const length = clampValue(sizeBytes - offset, 0, BLOCK_BYTES)
    const bytesPromise = readExactRange(mediaStore, path, offset, length)
    // A failure reaches only the caller that needs this block, and the next call reads it again.
    bytesPromise.catch(() => { blocks = [] })
    return { offset, endOffset: offset + length, bytesPromise }
  }

  return {
    /** Resolves to the bytes from `offset` to the end of its block, and to none at the end of the file. */
    async readBlock (source, offset) {
      const findBlock = (position) => blocks.find((block) => block.offset <= position && position < block.endOffset) ??
        startRead(source, position)
      const block = findBlock(offset)
      blocks = block.endOffset < source.sizeBytes ? [block, findBlock(block.endOffset)] : [block]
      return (await block.bytesPromise).subarray(offset - block.offset)
    }
  }
}
