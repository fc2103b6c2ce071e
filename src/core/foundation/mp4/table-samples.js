// The samples that an `stbl` lists (ISO/IEC 14496-12, 8.6 and 8.7). A malformed box throws a RangeError.

import { createDataView } from '#core/foundation/common/bytes.js'

import { findBoxes, getBoxView, readUint64 } from './boxes.js'

/** Returns the 32-bit fields of each entry of the table box of `type`, or null if `stbl` has no such box. */
export function listTableEntries (stbl, type, fieldCount) {
  const [view] = findBoxes(stbl, type).map(createDataView)
  if (!view) return null
  return Array.from({ length: view.getUint32(4) }, (_, entryIndex) =>
    Array.from({ length: fieldCount }, (_, index) => view.getUint32(8 + 4 * (entryIndex * fieldCount + index))))
}

export function listChunkOffsets (stbl) {
  const [co64] = findBoxes(stbl, 'co64').map(createDataView)
  const [stco] = findBoxes(stbl, 'stco').map(createDataView)
  return Array.from({ length: (co64 ?? stco)?.getUint32(4) ?? 0 }, (_, index) =>
    co64 ? readUint64(co64, 8 + 8 * index) : stco.getUint32(8 + 4 * index))
}

/** Returns a function that gives the next value of run-length encoded `entries`, each `[count, value]`. */
function createRunLengthReader (entries) {
  let entryIndex = -1
  let remainingCount = 0
  return function readValue () {
    while (remainingCount === 0) {
      if (++entryIndex === entries.length) throw new RangeError(`a table of ${entries.length} entries ends early`)
      remainingCount = entries[entryIndex][0]
    }
    remainingCount--
    return entries[entryIndex][1]
  }
}

/** Calls `onRun({ dataOffset, samples })` for each chunk, with the `samples` of a TrackRun (track-runs.js). */
export function visitTableRuns (stbl, onRun) {
  const stsz = getBoxView(stbl, 'stsz')
  const readDuration = createRunLengthReader(listTableEntries(stbl, 'stts', 2) ?? [])
  const readTimeOffset = createRunLengthReader(listTableEntries(stbl, 'ctts', 2) ?? [[Infinity, 0]])
  // Without this box, every sample is a sync sample.
  const syncEntries = listTableEntries(stbl, 'stss', 1)
  const syncNumbers = syncEntries && new Set(syncEntries.flat())
  const sampleCountsByFirstChunk = new Map(listTableEntries(stbl, 'stsc', 3))
  let chunkSampleCount = 0
  let sampleIndex = 0

  listChunkOffsets(stbl).forEach((dataOffset, chunkIndex) => {
    chunkSampleCount = sampleCountsByFirstChunk.get(chunkIndex + 1) ?? chunkSampleCount
    const samples = []
    for (; samples.length < chunkSampleCount; sampleIndex++) {
      samples.push({
        durationTicks: readDuration(),
        offsetTicks: readTimeOffset() | 0,
        sizeBytes: stsz.getUint32(4) || stsz.getUint32(12 + 4 * sampleIndex),
        isSync: syncNumbers?.has(sampleIndex + 1) ?? true
      })
    }
    onRun({ dataOffset, samples })
  })
}
