// Where samples of one file are, kept in a working file so that memory does not grow with their number.

import { createDataView } from '#core/foundation/common/bytes.js'
import { readExactRange } from '#core/foundation/services/media-store.js'

// The byte offset of each field in a sample's record.
const FIELDS = { offset: 0, startTicks: 8, endTicks: 16, sizeBytes: 24, isSync: 28 }
const RECORD_BYTES = 29
/** The number of samples in one write. A caller should read no more at a time. */
export const BLOCK_SAMPLE_COUNT = 1024

/**
 * @typedef {object} SampleIndex
 * @property {string} path Of the file that holds the samples.
 * @property {number} sampleCount
 * @property {(startIndex: number, endIndex: number) => Promise<(sampleIndex: number) => object>} loadSamples The result
 *   gives any of those Samples (sample-reader.js), without `isReordered`.
 */

function createSampleIndex ({ mediaStore, path, indexPath, sampleCount }) {
  async function loadSamples (startIndex, endIndex) {
    const byteCount = RECORD_BYTES * (endIndex - startIndex)
    const view = createDataView(await readExactRange(mediaStore, indexPath, RECORD_BYTES * startIndex, byteCount))
    const sample = { offset: 0, sizeBytes: 0, isSync: false, startTicks: 0, endTicks: 0 }
    return function getSample (sampleIndex) {
      const recordOffset = RECORD_BYTES * (sampleIndex - startIndex)
      sample.offset = view.getFloat64(recordOffset + FIELDS.offset)
      sample.startTicks = view.getFloat64(recordOffset + FIELDS.startTicks)
      sample.endTicks = view.getFloat64(recordOffset + FIELDS.endTicks)
      sample.sizeBytes = view.getUint32(recordOffset + FIELDS.sizeBytes)
      sample.isSync = view.getUint8(recordOffset + FIELDS.isSync) === 1
      return sample
    }
  }

  return { path, sampleCount, loadSamples }
}

/** The file at `indexPath` must not exist yet, and the caller removes it. */
export function createIndexWriter ({ mediaStore, path, indexPath }) {
  const fullBlocks = []
  let view = null
  let sampleCount = 0

  /** Stores the blocks that `addSample` has filled. */
  async function writeBlocks () {
    while (fullBlocks.length > 0) await mediaStore.append(indexPath, fullBlocks.shift())
  }

  return {
    writeBlocks,

    addSample ({ offset, startTicks, endTicks, sizeBytes, isSync }) {
      const recordOffset = RECORD_BYTES * (sampleCount++ % BLOCK_SAMPLE_COUNT)
      if (recordOffset === 0) view = new DataView(new ArrayBuffer(RECORD_BYTES * BLOCK_SAMPLE_COUNT))
      view.setFloat64(recordOffset + FIELDS.offset, offset)
      view.setFloat64(recordOffset + FIELDS.startTicks, startTicks)
      view.setFloat64(recordOffset + FIELDS.endTicks, endTicks)
      view.setUint32(recordOffset + FIELDS.sizeBytes, sizeBytes)
      view.setUint8(recordOffset + FIELDS.isSync, isSync ? 1 : 0)
      if (sampleCount % BLOCK_SAMPLE_COUNT === 0) fullBlocks.push(new Uint8Array(view.buffer))
    },

    /** @returns {Promise<SampleIndex>} */
    async finishIndex () {
      const byteCount = RECORD_BYTES * (sampleCount % BLOCK_SAMPLE_COUNT)
      if (byteCount > 0) fullBlocks.push(new Uint8Array(view.buffer, 0, byteCount))
      await writeBlocks()
      return createSampleIndex({ mediaStore, path, indexPath, sampleCount })
    }
  }
}
