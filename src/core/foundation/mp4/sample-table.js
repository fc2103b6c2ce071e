// Collects one track's runs into the tables of an `stbl`. Each run becomes a chunk.

import { buildBox, encodeUint32s, splitUint64 } from './box-writer.js'

const buildTableBox = (type, entries) =>
  buildBox(type, encodeUint32s([0, entries.length]), encodeUint32s(entries.flat()))

/** `entries` are run-length encoded, as `[count, value]`. */
function appendValue (entries, value) {
  const lastEntry = entries[entries.length - 1]
  if (lastEntry && lastEntry[1] === value) lastEntry[0]++
  else entries.push([1, value])
}

export function createSampleTable () {
  const durationEntries = []
  const offsetEntries = []
  const chunkEntries = []
  const chunkOffsets = []
  const syncSampleNumbers = []
  // Encoded run by run, so that finishing a long file does not block the JavaScript thread.
  const encodedSizes = []
  // `startTicks` is the first sample's decode time, and `firstOffsetTicks` its composition offset.
  const totals = { sampleCount: 0, durationTicks: 0, startTicks: 0, firstOffsetTicks: 0 }

  /** A table stores only durations, so a gap or an overlap before `startTicks` goes into that of the last sample. */
  function moveEndTo (startTicks) {
    const lastEntry = durationEntries.at(-1)
    const gapTicks = Math.max(startTicks - totals.startTicks - totals.durationTicks, Math.min(0, 1 - lastEntry[1]))
    if (gapTicks === 0) return
    if (--lastEntry[0] === 0) durationEntries.pop()
    appendValue(durationEntries, lastEntry[1] + gapTicks)
    totals.durationTicks += gapTicks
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
      chunkOffsets.push(splitUint64(dataOffset))
      if (chunkEntries.at(-1)?.[1] !== samples.length) chunkEntries.push([chunkOffsets.length, samples.length, 1])
      encodedSizes.push(encodeUint32s(samples.map(({ sizeBytes }) => sizeBytes)))
      totals.durationTicks += durationTicks
      for (const sample of samples) {
        appendValue(durationEntries, sample.durationTicks)
        appendValue(offsetEntries, sample.offsetTicks)
        totals.sampleCount++
        if (sample.isSync) syncSampleNumbers.push(totals.sampleCount)
      }
    },

    buildSyncSampleBox: () => buildTableBox('stss', syncSampleNumbers),
    buildBoxes: () => [
      buildTableBox('stts', durationEntries),
      ...offsetEntries.some(([, offsetTicks]) => offsetTicks) ? [buildTableBox('ctts', offsetEntries)] : [],
      buildTableBox('stsc', chunkEntries),
      buildBox('stsz', encodeUint32s([0, 0, totals.sampleCount]), ...encodedSizes),
      buildTableBox('co64', chunkOffsets)
    ]
  }
}
