// The samples that the tables of an `stbl` list. A malformed table throws a RangeError.

// The most samples, and the most chunks, that one call reads. Each uses at most one entry of a table.
const BATCH_LENGTH = 1024

/** Reads a run-length encoded table, whose entries are `count, value`. */
function createRunLengthReader (table) {
  let entryIndex = 0
  let usedCount = 0
  return {
    // One more for the current entry, which may be used up.
    loadValues: () => table.loadEntries(entryIndex, BATCH_LENGTH + 1),
    readValue () {
      for (; usedCount === table.readField(entryIndex); entryIndex++) usedCount = 0
      if (entryIndex === table.entryCount) throw new RangeError(`a table of entryCount ${entryIndex} ends early`)
      usedCount++
      return table.readField(entryIndex, 1)
    }
  }
}

/**
 * Each call to the result passes the next samples to `onSample(sample, offset)`, and resolves to false once there are
 * none. `sample` is as in a TrackRun (track-runs.js), and is reused. The first argument is the result of `openTables`.
 */
export function createTableSampleReader ({ stts, ctts, stss, stsz, chunks }, onSample) {
  const durations = createRunLengthReader(stts)
  const timeOffsets = ctts && createRunLengthReader(ctts)
  const sample = { durationTicks: 0, offsetTicks: 0, sizeBytes: 0, isSync: false }
  let syncEntryIndex = 0
  let sampleIndex = 0
  let offset = 0
  let remainingCount = 0

  function readSample () {
    sample.sizeBytes = stsz.readField(sampleIndex++)
    if (sample.sizeBytes === null) throw new RangeError(`stsz ends early, at entryCount ${stsz.entryCount}`)
    sample.durationTicks = durations.readValue()
    sample.offsetTicks = timeOffsets?.readValue() | 0
    // Without `stss`, every sample is a sync sample.
    sample.isSync = !stss || stss.readField(syncEntryIndex) === sampleIndex
    if (sample.isSync) syncEntryIndex++
    onSample(sample, offset)
    offset += sample.sizeBytes
    remainingCount--
  }

  return async function readSamples () {
    await chunks.loadChunks(BATCH_LENGTH)
    await stsz.loadEntries(sampleIndex, BATCH_LENGTH)
    await stss?.loadEntries(syncEntryIndex, BATCH_LENGTH)
    await durations.loadValues()
    await timeOffsets?.loadValues()
    for (let count = 0; count < BATCH_LENGTH; count++) {
      if (remainingCount === 0) {
        const chunk = chunks.readChunk()
        if (!chunk) return count > 0
        offset = chunk.dataOffset
        remainingCount = chunk.sampleCount
      }
      if (remainingCount > 0) readSample()
    }
    return true
  }
}
