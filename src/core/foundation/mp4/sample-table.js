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
    /** `otherFields` is null for a table with one field in each entry. */
    addEntry (firstField, otherFields = null) {
      entryCount++
      addField(firstField)
      otherFields?.forEach(addField)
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
      writer.addEntry(count, [lastValue])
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
  let chunkSampleCount = null
  let hasTimeOffsets = false

  /** A table stores only durations, so a gap or an overlap before `startTicks` goes into that of the last sample. */
  function moveEndTo (startTicks) {
    const lastTicks = stts.getLastValue()
    const gapTicks = Math.max(startTicks - totals.startTicks - totals.durationTicks, Math.min(0, 1 - lastTicks))
    stts.replaceLastValue(lastTicks + gapTicks)
    totals.durationTicks += gapTicks
  }

  function addChunk (dataOffset, sampleCount) {
    const [highField, lowField] = splitUint64(dataOffset)
    co64.addEntry(highField, [lowField])
    chunkCount++
    if (sampleCount !== chunkSampleCount) stsc.addEntry(chunkCount, [sampleCount, 1])
    chunkSampleCount = sampleCount
  }

  return {
    totals,

    /** @param {import('./track-runs.js').TrackRun} run */
    addRun ({ dataOffset, startTicks = null, durationTicks, samples }) {
      if (samples.length === 0) return
      if (totals.sampleCount === 0) {
        Object.assign(totals, { startTicks: startTicks ?? 0, firstOffsetTicks: samples[0].offsetTicks })
      } else if (startTicks !== null) {
        moveEndTo(startTicks)
      }
      addChunk(dataOffset, samples.length)
      totals.durationTicks += durationTicks
      for (const sample of samples) {
        stsz.addEntry(sample.sizeBytes)
        stts.addValue(sample.durationTicks)
        ctts.addValue(sample.offsetTicks)
        hasTimeOffsets ||= Boolean(sample.offsetTicks)
        totals.sampleCount++
        if (sample.isSync) stss.addEntry(totals.sampleCount)
      }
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
