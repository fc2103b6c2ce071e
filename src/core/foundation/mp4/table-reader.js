// Reads the table boxes of an `stbl` (ISO/IEC 14496-12, 8.6 and 8.7) through a window, so that memory does not grow
// with the file's length. A malformed box throws a RangeError.

import { createDataView } from '#core/foundation/common/bytes.js'

// The number of 32-bit fields in an entry.
const FIELD_COUNTS = { stts: 2, ctts: 2, stss: 1, stsc: 3, stsz: 1, stco: 1, co64: 2 }
// The least number of entries in one read.
const WINDOW_ENTRY_COUNT = 4096

/**
 * @typedef {object} Table
 * @property {number} entryCount
 * @property {(entryIndex?: number, count?: number) => Promise<void>} loadEntries By default, all of them.
 * @property {(entryIndex: number, fieldIndex?: number) => number | null} readField Of a loaded entry. Null past the
 *   last.
 */

async function openTable (reader, { type, bodyOffset, endOffset }) {
  const headerBytes = type === 'stsz' ? 12 : 8
  const header = createDataView(await reader.readBytes(bodyOffset, headerBytes))
  const entryCount = header.getUint32(headerBytes - 4)
  // An `stsz` whose samples all have this size stores no entries.
  const constantValue = type === 'stsz' ? header.getUint32(4) : 0
  const entryBytes = constantValue ? 0 : 4 * FIELD_COUNTS[type]
  if (bodyOffset + headerBytes + entryCount * entryBytes > endOffset) {
    throw new RangeError(`box ${type} is too short for entryCount ${entryCount}`)
  }
  let window = { startIndex: 0, endIndex: constantValue ? entryCount : 0, view: null }

  async function loadEntries (startIndex = 0, count = entryCount) {
    if (startIndex >= window.startIndex && Math.min(startIndex + count, entryCount) <= window.endIndex) return
    const endIndex = Math.min(startIndex + Math.max(count, WINDOW_ENTRY_COUNT), entryCount)
    const offset = bodyOffset + headerBytes + startIndex * entryBytes
    const bytes = await reader.readBytes(offset, (endIndex - startIndex) * entryBytes)
    window = { startIndex, endIndex, view: createDataView(bytes) }
  }

  function readField (entryIndex, fieldIndex = 0) {
    if (entryIndex >= entryCount) return null
    return constantValue || window.view.getUint32((entryIndex - window.startIndex) * entryBytes + 4 * fieldIndex)
  }

  return { entryCount, loadEntries, readField }
}

function createChunkReader (stsc, offsetTable, hasWideOffsets) {
  const chunk = { dataOffset: 0, sampleCount: 0 }
  let chunkIndex = 0
  let entryIndex = 0
  return {
    /** Makes the next `count` chunks readable; by default, all of them. */
    async loadChunks (count) {
      await stsc.loadEntries(entryIndex, count)
      await offsetTable.loadEntries(chunkIndex, count)
    },

    /** Returns the next chunk's `{ dataOffset, sampleCount }` in a reused object, or null after the last. */
    readChunk () {
      const firstField = offsetTable.readField(chunkIndex)
      if (firstField === null) return null
      chunk.dataOffset = hasWideOffsets ? firstField * 2 ** 32 + offsetTable.readField(chunkIndex, 1) : firstField
      if (stsc.readField(entryIndex) === ++chunkIndex) chunk.sampleCount = stsc.readField(entryIndex++, 1)
      return chunk
    }
  }
}

/** Resolves to a Track's Tables by type, of which `ctts` and `stss` can be absent, and the reader of its `chunks`. */
export async function openTables (reader, tableBoxes) {
  const tables = {}
  for (const box of tableBoxes) if (FIELD_COUNTS[box.type]) tables[box.type] = await openTable(reader, box)
  const { stts, ctts, stss, stsc, stsz, stco, co64 } = tables
  const chunkOffsets = co64 ?? stco
  if (!stts || !stsc || !stsz || !chunkOffsets) throw new RangeError(`stbl has only the tables ${Object.keys(tables)}`)
  return { stts, ctts, stss, stsc, stsz, chunks: createChunkReader(stsc, chunkOffsets, Boolean(co64)) }
}
