// The samples that the tables of an `stbl` list. A malformed table throws a RangeError.

// The most samples, and the most chunks, that one call returns. Each uses at most one entry of a table.
const MAX_COUNT = 128

/** Reads a run-length encoded table, whose entries are `count, value`. */
function createRunLengthReader (table) {
  let entryIndex = 0
  let usedCount = 0
  return {
    // One more for the current entry, which may be used up.
    loadValues: () => table.loadEntries(entryIndex, MAX_COUNT + 1),
    readValue () {
      for (; usedCount === table.readField(entryIndex); entryIndex++) usedCount = 0
      if (entryIndex === table.entryCount) throw new RangeError(`a table of entryCount ${entryIndex} ends early`)
      usedCount++
      return table.readField(entryIndex, 1)
    }
  }
}

/**
 * Each call to the result resolves to the next runs, as `{ dataOffset, samples }` of a TrackRun (track-runs.js). After
 * the last there are none. The argument is the result of `openTables`.
 */
export function createTableRunReader ({ stts, ctts, stss, stsz, chunks }) {
  const durations = createRunLengthReader(stts)
  const timeOffsets = ctts && createRunLengthReader(ctts)
  let syncEntryIndex = 0
  let sampleIndex = 0
  // What is still unread of the current chunk.
  let chunk = null

  function readSample () {
    const sizeBytes = stsz.readField(sampleIndex++)
    if (sizeBytes === null) throw new RangeError(`stsz ends early, at entryCount ${stsz.entryCount}`)
    // Without `stss`, every sample is a sync sample.
    const isSync = !stss || stss.readField(syncEntryIndex) === sampleIndex
    if (isSync) syncEntryIndex++
    chunk.dataOffset += sizeBytes
    chunk.sampleCount--
    return { durationTicks: durations.readValue(), offsetTicks: timeOffsets?.readValue() | 0, sizeBytes, isSync }
  }

  return async function readRuns () {
    await chunks.loadChunks(MAX_COUNT)
    await stsz.loadEntries(sampleIndex, MAX_COUNT)
    await stss?.loadEntries(syncEntryIndex, MAX_COUNT)
    await durations.loadValues()
    await timeOffsets?.loadValues()
    const endIndex = sampleIndex + MAX_COUNT
    const runs = []
    while (sampleIndex < endIndex && runs.length < MAX_COUNT) {
      if (!chunk?.sampleCount) chunk = chunks.readChunk()
      if (!chunk) break
      const run = { dataOffset: chunk.dataOffset, samples: [] }
      while (chunk.sampleCount > 0 && sampleIndex < endIndex) run.samples.push(readSample())
      runs.push(run)
    }
    return runs
  }
}
