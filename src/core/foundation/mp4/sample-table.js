// Collects one track's runs into the tables of an `stbl`. Each run becomes a chunk. Entries are encoded as they arrive,
// so a table takes no more memory than its box, and finishing a long file does not block the JavaScript thread.

import { createDataView } from '#core/foundation/common/bytes.js'

import { encodeUint32s, listBoxParts, splitUint64 } from './box-writer.js'

const BLOCK_BYTES = 4096

function createTableWriter (type) {
  const fullBlocks = []
  let block = new Uint8Array(BLOCK_BYTES)
  let view = createDataView(block)
  let blockOffset = 0
  let entryCount = 0

  function addField (value) {
    if (blockOffset === BLOCK_BYTES) {
      fullBlocks.push(block)
      block = new Uint8Array(BLOCK_BYTES)
      view = createDataView(block)
      blockOffset = 0
    }
    view.setUint32(blockOffset, value)
    blockOffset += 4
  }

  return {
    addEntry (firstField, secondField = null, thirdField = null) {
      entryCount++
      addField(firstField)
      if (secondField !== null) addField(secondField)
      if (thirdField !== null) addField(thirdField)
    },
    /** `headerFields` precede the entry count. `lastEntry` is added to this box only. */
    listParts: ({ headerFields = [0], lastEntry = [] } = {}) => listBoxParts(type, [
      encodeUint32s([...headerFields, entryCount + Math.sign(lastEntry.length)]),
      ...fullBlocks,
      block.subarray(0, blockOffset),
      encodeUint32s(lastEntry)
    ])
  }
}

/** A table whose entries are `count, value`. */
function createRunLengthWriter (type) {
  const writer = createTableWriter(type)
  let count = 0
  let lastValue = null

  function addValue (value) {
    if (count > 0 && value !== lastValue) {
      writer.addEntry(count, lastValue)
      count = 0
    }
    lastValue = value
    count++
  }

  return {
    addValue,
    getLastValue: () => lastValue,
    replaceLastValue (value) {
      count--
      addValue(value)
    },
    listParts: () => writer.listParts({ lastEntry: count > 0 ? [count, lastValue] : [] })
  }
}

export function createSampleTable () {
  const [stts, ctts] = ['stts', 'ctts'].map(createRunLengthWriter)
  const [stsc, stsz, co64, stss] = ['stsc', 'stsz', 'co64', 'stss'].map(createTableWriter)
  // `startTicks` is the first sample's decode time, and `firstOffsetTicks` its composition offset.
  const totals = { sampleCount: 0, durationTicks: 0, startTicks: 0, firstOffsetTicks: 0 }
  let chunkCount = 0
  let chunkStartIndex = 0
  let chunkSampleCount = null
  let hasTimeOffsets = false

  /** A table stores only durations, so a gap or an overlap before `startTicks` goes into that of the last sample. */
  function moveEndTo (startTicks) {
    const lastTicks = stts.getLastValue()
    const gapTicks = Math.max(startTicks - totals.startTicks - totals.durationTicks, Math.min(0, 1 - lastTicks))
    stts.replaceLastValue(lastTicks + gapTicks)
    totals.durationTicks += gapTicks
  }

  function startChunk ({ dataOffset, startTicks = null }) {
    if (totals.sampleCount === 0) totals.startTicks = startTicks ?? 0
    else if (startTicks !== null) moveEndTo(startTicks)
    co64.addEntry(...splitUint64(dataOffset))
    chunkStartIndex = totals.sampleCount
  }

  function addSample ({ durationTicks, offsetTicks = 0, sizeBytes, isSync }) {
    if (totals.sampleCount++ === 0) totals.firstOffsetTicks = offsetTicks
    totals.durationTicks += durationTicks
    hasTimeOffsets ||= offsetTicks !== 0
    stsz.addEntry(sizeBytes)
    stts.addValue(durationTicks)
    ctts.addValue(offsetTicks)
    if (isSync) stss.addEntry(totals.sampleCount)
  }

  function endChunk () {
    const sampleCount = totals.sampleCount - chunkStartIndex
    chunkCount++
    if (sampleCount !== chunkSampleCount) stsc.addEntry(chunkCount, sampleCount, 1)
    chunkSampleCount = sampleCount
  }

  return {
    totals,
    // The steps of `addRun`, for a caller that has no list of samples. A chunk needs at least one sample.
    startChunk,
    addSample,
    endChunk,

    /** @param {import('./track-runs.js').TrackRun} run */
    addRun (run) {
      if (run.samples.length === 0) return
      startChunk(run)
      for (const sample of run.samples) addSample(sample)
      endChunk()
    },

    listSyncSampleParts: () => stss.listParts(),
    listTableParts: () => [
      ...stts.listParts(),
      ...hasTimeOffsets ? ctts.listParts() : [],
      ...stsc.listParts(),
      // The second field would be the size that all samples share.
      ...stsz.listParts({ headerFields: [0, 0] }),
      ...co64.listParts()
    ]
  }
}
