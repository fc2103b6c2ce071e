// Where samples of one file are, kept in a working file so that memory does not grow with their number.

import { createDataView } from '#core/foundation/common/bytes.js'
import { readExactRange } from '#core/foundation/services/media-store.js'

// The byte offset of each field in a sample's record.
const FIELDS = { offset: 0, startTicks: 8, endTicks: 16, sizeBytes: 24, isSync: 28 }
const RECORD_BYTES = 29

/**
 * @typedef {object} SampleIndex
 * @property {string} path Of the file that holds the samples.
 * @property {(samples: import('./sample-reader.js').Sample[]) => Promise<void>} appendSamples
 * @property {(startIndex: number, endIndex: number) => Promise<object[]>} readSamples Samples without `isReordered`.
 */

/** The file at `indexPath` must not exist yet, and the caller removes it. @returns {SampleIndex} */
export function createSampleIndex ({ mediaStore, path, indexPath }) {
  async function appendSamples (samples) {
    if (samples.length === 0) return
    const bytes = new Uint8Array(RECORD_BYTES * samples.length)
    const view = createDataView(bytes)
    samples.forEach(({ offset, startTicks, endTicks, sizeBytes, isSync }, sampleIndex) => {
      const recordOffset = RECORD_BYTES * sampleIndex
      view.setFloat64(recordOffset + FIELDS.offset, offset)
      view.setFloat64(recordOffset + FIELDS.startTicks, startTicks)
      view.setFloat64(recordOffset + FIELDS.endTicks, endTicks)
      view.setUint32(recordOffset + FIELDS.sizeBytes, sizeBytes)
      view.setUint8(recordOffset + FIELDS.isSync, isSync ? 1 : 0)
    })
    await mediaStore.append(indexPath, bytes)
  }

  async function readSamples (startIndex, endIndex) {
    const bytes =
      await readExactRange(mediaStore, indexPath, RECORD_BYTES * startIndex, RECORD_BYTES * (endIndex - startIndex))
    const view = createDataView(bytes)
    const samples = []
    for (let recordOffset = 0; recordOffset < bytes.length; recordOffset += RECORD_BYTES) {
      samples.push({
        offset: view.getFloat64(recordOffset + FIELDS.offset),
        startTicks: view.getFloat64(recordOffset + FIELDS.startTicks),
        endTicks: view.getFloat64(recordOffset + FIELDS.endTicks),
        sizeBytes: view.getUint32(recordOffset + FIELDS.sizeBytes),
        isSync: view.getUint8(recordOffset + FIELDS.isSync) === 1
      })
    }
    return samples
  }

  return { path, appendSamples, readSamples }
}
